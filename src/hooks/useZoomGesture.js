import { useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { TRANSITION_MS } from '../constants/theme';
import { IDENTITY_TRANSFORM, scaleAround, translateBy } from '../domain/zoomGeometry';

const DOUBLE_TAP_SCALE = 2.5;
const MAX_TAP_DISTANCE = 24;
// A pinch that ends below this scale returns to the fitted size.
const MIN_ZOOMED_SCALE = 1.05;
// A released drag continues as far as its velocity would carry it in this time.
const FLING_SECONDS = 0.15;

const ZOOM_TIMING = { duration: TRANSITION_MS };
const FLING_TIMING = { duration: 2 * TRANSITION_MS, easing: Easing.out(Easing.cubic) };

/**
 * Pinch, pan and double tap for content of `layout.contentSize`, centered in `layout.viewport`.
 * Attach `gesture` to the viewport and `animatedStyle` to a view that fills it.
 */
export function useZoomGesture(layout, onZoomChange) {
  const transform = useSharedValue(IDENTITY_TRANSFORM);
  const [isZoomed, setIsZoomed] = useState(false);

  function reportZoom(nextIsZoomed) {
    setIsZoomed(nextIsZoomed);
    onZoomChange?.(nextIsZoomed);
  }

  function resetZoom() {
    transform.set(IDENTITY_TRANSFORM);
    reportZoom(false);
  }

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      transform.set(scaleAround(transform.get(), scaleChange, { x: focalX, y: focalY }, layout));
    })
    .onEnd(() => {
      const isStillZoomed = transform.get().scale >= MIN_ZOOMED_SCALE;
      if (!isStillZoomed) {
        transform.set(withTiming(IDENTITY_TRANSFORM, ZOOM_TIMING));
      }
      scheduleOnRN(reportZoom, isStillZoomed);
    });

  // Disabled at the fitted size, where a drag belongs to the pager around the image.
  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      transform.set(translateBy(transform.get(), { x: changeX, y: changeY }, layout));
    })
    .onEnd(({ velocityX, velocityY }) => {
      if (transform.get().scale >= MIN_ZOOMED_SCALE) {
        const delta = { x: velocityX * FLING_SECONDS, y: velocityY * FLING_SECONDS };
        transform.set(withTiming(translateBy(transform.get(), delta, layout), FLING_TIMING));
      }
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(MAX_TAP_DISTANCE)
    .onEnd(({ x, y }, isSuccessful) => {
      if (isSuccessful) {
        const scale = isZoomed ? 1 : DOUBLE_TAP_SCALE;
        const target = scaleAround(IDENTITY_TRANSFORM, scale, { x, y }, layout);
        transform.set(withTiming(target, ZOOM_TIMING));
        scheduleOnRN(reportZoom, !isZoomed);
      }
    });

  const animatedStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  const gesture = Gesture.Race(Gesture.Simultaneous(pinch, pan), doubleTap);
  return { gesture, animatedStyle, resetZoom };
}
