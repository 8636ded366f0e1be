import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useLayoutMode } from '../../context/LayoutContext';
import { useTheme } from '../../context/ThemeContext';

function ActionLabel({ icon, label, tone }) {
  return (
    <>
      <Icon name={icon} size={22} color={tone} />
      <AppText variant="label" color={tone} isCentered>
        {label}
      </AppText>
    </>
  );
}

/** What a swiped row reveals: the side that the sign of `offset` selects. */
export function SwipeActions({ offset, leadingAction, trailingActions, widths, onRun }) {
  const { colors } = useTheme();
  const { isLargeText } = useLayoutMode();
  const leadingStyle = useAnimatedStyle(() => ({ opacity: offset.get() > 0 ? 1 : 0 }));
  const trailingStyle = useAnimatedStyle(() => ({ opacity: offset.get() < 0 ? 1 : 0 }));
  const getTint = ({ tone }) => ({ backgroundColor: colors[`${tone}Tint`] });

  return (
    <>
      {leadingAction && (
        <Animated.View aria-hidden style={[styles.side, getTint(leadingAction), leadingStyle]}>
          <View style={[styles.action, { maxWidth: widths.action }]}>
            <ActionLabel {...leadingAction} label={leadingAction.shortLabel} />
          </View>
        </Animated.View>
      )}
      <Animated.View
        style={[styles.side, styles.trailing, getTint(trailingActions[0]), trailingStyle]}
      >
        <View style={[{ width: widths.trailing }, !isLargeText && styles.actionRow]}>
          {trailingActions.map((action) => (
            <Touchable
              key={action.name}
              aria-label={action.label}
              style={[styles.action, getTint(action)]}
              onPress={() => onRun(action)}
            >
              <ActionLabel {...action} />
            </Touchable>
          ))}
        </View>
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  side: { position: 'absolute', inset: 0, flexDirection: 'row' },
  trailing: { justifyContent: 'flex-end' },
  actionRow: { flexDirection: 'row' },
  action: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
});
