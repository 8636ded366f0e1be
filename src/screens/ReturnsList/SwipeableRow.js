import { Pressable, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { RADII } from '../../constants/theme';
import { useLayoutMode } from '../../context/LayoutContext';
import { useServices } from '../../context/ServicesContext';
import { SwipeActions } from './SwipeActions';
import { useRowSwipe } from './useRowSwipe';

const ACTION_WIDTH = 88;
const LARGE_TEXT_ACTION_WIDTH = 190;
const LEADING_OVERDRAG = 32;

export function SwipeableRow({ rowKey, leadingAction, trailingActions, openRowTracker, children }) {
  const { haptics } = useServices();
  const { isLargeText } = useLayoutMode();
  // At large text sizes the trailing actions stack.
  const widths = isLargeText
    ? { action: LARGE_TEXT_ACTION_WIDTH, trailing: LARGE_TEXT_ACTION_WIDTH }
    : { action: ACTION_WIDTH, trailing: ACTION_WIDTH * trailingActions.length };

  const { gesture, offset, slideStyle, phase, closeRow } = useRowSwipe({
    rowKey,
    leadingWidth: leadingAction ? widths.action + LEADING_OVERDRAG : 0,
    trailingWidth: widths.trailing,
    openRowTracker,
    onCommit() {
      haptics.playImpact();
      leadingAction?.run();
    },
  });

  function runTrailingAction(action) {
    closeRow();
    action.run();
  }

  return (
    <View style={styles.row}>
      {phase !== 'closed' && (
        <SwipeActions
          offset={offset}
          leadingAction={leadingAction}
          trailingActions={trailingActions}
          widths={widths}
          onRun={runTrailingAction}
        />
      )}
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <Animated.View style={slideStyle}>
          {children}
          {phase === 'open' && (
            <Pressable
              role="button"
              aria-label="Hide actions"
              style={StyleSheet.absoluteFill}
              onPress={closeRow}
            />
          )}
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { marginBottom: 8, borderRadius: RADII.card, overflow: 'hidden' },
});
