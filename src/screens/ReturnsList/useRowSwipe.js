import { useCallback, useLayoutEffect, useState } from 'react';
import { I18nManager } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { TRANSITION_MS } from '../../constants/theme';

const COMMIT_OFFSET = 80;
const ACTIVATION_OFFSET = 12;
// A flick counts as if the finger had kept its velocity for this long.
const FLICK_SECONDS = 0.1;
const TIMING = { duration: TRANSITION_MS };

/**
 * The swipe gesture of one row. A positive offset reveals the leading side, and releasing past
 * COMMIT_OFFSET calls `onCommit`. A negative one opens the trailing side until `closeRow`.
 */
export function useRowSwipe({ rowKey, leadingWidth, trailingWidth, openRowTracker, onCommit }) {
  const direction = I18nManager.isRTL ? -1 : 1;
  const offset = useSharedValue(0);
  const startOffset = useSharedValue(0);
  const startRowKey = useSharedValue(null);
  // 'closed', 'dragging' or 'open'
  const [phase, setPhase] = useState('closed');

  // FlashList reuses this component for other rows.
  const [previousRowKey, setPreviousRowKey] = useState(rowKey);
  if (rowKey !== previousRowKey) {
    setPreviousRowKey(rowKey);
    setPhase('closed');
  }
  useLayoutEffect(() => offset.set(0), [rowKey, offset]);

  const closeRow = useCallback(() => {
    offset.set(withTiming(0, TIMING));
    setPhase('closed');
  }, [offset]);

  function startDrag() {
    openRowTracker.setOpenRow(closeRow);
    setPhase('dragging');
  }

  function endDrag(endOffset, velocity) {
    if (endOffset < 0 && endOffset + velocity * FLICK_SECONDS < -trailingWidth / 2) {
      offset.set(withTiming(-trailingWidth, TIMING));
      setPhase('open');
      return;
    }
    closeRow();
    if (endOffset >= COMMIT_OFFSET) {
      onCommit();
    }
  }

  const gesture = Gesture.Pan()
    .withTestId(`swipe ${rowKey}`)
    .activeOffsetX([-ACTIVATION_OFFSET, ACTIVATION_OFFSET])
    .failOffsetY([-ACTIVATION_OFFSET, ACTIVATION_OFFSET])
    .onStart(() => {
      startOffset.set(offset.get());
      startRowKey.set(rowKey);
      scheduleOnRN(startDrag);
    })
    .onUpdate(({ translationX }) => {
      // The swipe that closes the trailing side must not also advance the return.
      const maxOffset = startOffset.get() < 0 ? 0 : leadingWidth;
      offset.set(clamp(startOffset.get() + translationX * direction, -trailingWidth, maxOffset));
    })
    .onEnd(({ velocityX }, isCompleted) => {
      // A sync can recycle the row under the finger.
      const isValid = isCompleted && startRowKey.get() === rowKey;
      scheduleOnRN(endDrag, isValid ? offset.get() : 0, velocityX * direction);
    });

  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get() * direction }],
  }));

  return { gesture, offset, slideStyle, phase, closeRow };
}
