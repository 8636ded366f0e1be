import { StyleSheet, View } from 'react-native';
import { TOUCH_TARGET } from '../constants/theme';
import { useTheme } from '../context/ThemeContext';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** A pill inside a full-size touch target, which `isTall` fills. Other props go to Touchable. */
export function Chip({ label, icon, isSelected = false, isTall = false, ...touchableProps }) {
  const { colors } = useTheme();
  const color = isSelected ? 'onPrimary' : 'text';
  const pillColors = isSelected
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.surface, borderColor: colors.border };
  return (
    <Touchable aria-label={label} style={styles.target} {...touchableProps}>
      <View style={[styles.pill, isTall && styles.tall, pillColors]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <AppText variant="control" color={color}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

/** Wraps chips onto as many lines as they need. */
export function ChipRow(viewProps) {
  return <View style={styles.row} {...viewProps} />;
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, maxWidth: '100%', justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginVertical: 4,
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderWidth: 1,
    borderRadius: TOUCH_TARGET / 2,
  },
  tall: { minHeight: TOUCH_TARGET, marginVertical: 0 },
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
});
