import { useEffect, useState } from 'react';
import { I18nManager, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { TRANSITION_MS } from '../constants/theme';

const PAGE_GAP = 24;
const MIN_DRAG_DISTANCE = 12;
// A drag that first moves this far vertically belongs to the page's own scroll view.
const MAX_VERTICAL_DISTANCE = 24;
// A released drag counts as far as its velocity would carry it in this time.
const FLING_SECONDS = 0.2;
const PAGE_TIMING = { duration: TRANSITION_MS };

function Page({ record, pageIndex, pageCount, isCurrent, position, onSelectIndex, renderPage }) {
  const [isZoomed, setIsZoomed] = useState(false);
  const pageOffset = (useWindowDimensions().width + PAGE_GAP) * (I18nManager.isRTL ? -1 : 1);
  const minIndex = Math.max(0, pageIndex - 1);
  const maxIndex = Math.min(pageCount - 1, pageIndex + 1);

  const swipe = Gesture.Pan()
    .withTestId(`page ${record.id}`)
    .enabled(isCurrent && !isZoomed && pageCount > 1)
    .maxPointers(1)
    .activeOffsetX([-MIN_DRAG_DISTANCE, MIN_DRAG_DISTANCE])
    .failOffsetY([-MAX_VERTICAL_DISTANCE, MAX_VERTICAL_DISTANCE])
    .onChange(({ changeX }) => {
      const isPastEnd = position.get() < minIndex || position.get() > maxIndex;
      position.set(position.get() - changeX / pageOffset / (isPastEnd ? 3 : 1));
    })
    .onEnd(({ velocityX }) => {
      const nearestIndex = Math.round(position.get() - (velocityX * FLING_SECONDS) / pageOffset);
      const nextIndex = Math.min(maxIndex, Math.max(minIndex, nearestIndex));
      position.set(withTiming(nextIndex, PAGE_TIMING));
      scheduleOnRN(onSelectIndex, nextIndex);
    });

  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (pageIndex - position.get()) * pageOffset }],
  }));

  return (
    <GestureDetector gesture={swipe}>
      <View aria-hidden={!isCurrent} style={[StyleSheet.absoluteFill, !isCurrent && styles.inert]}>
        <Animated.View style={[styles.page, animatedStyle]}>
          {renderPage(record, { pageIndex, isCurrent, onZoomChange: setIsZoomed })}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

/**
 * One full-width page per record, of which only the current one and its neighbors are mounted.
 * `renderPage` receives `(record, { pageIndex, isCurrent, onZoomChange })`. A page cannot be
 * swiped while it reports that it is zoomed.
 */
export function Pager({ records, currentIndex, onSelectIndex, renderPage, onLayout }) {
  // In pages: 1.5 is halfway between the second and the third page.
  const position = useSharedValue(currentIndex);
  useEffect(() => position.set(withTiming(currentIndex, PAGE_TIMING)), [currentIndex, position]);

  return (
    <View style={styles.pager} onLayout={onLayout}>
      {records.map(
        (record, pageIndex) =>
          Math.abs(pageIndex - currentIndex) <= 1 && (
            <Page
              key={record.id}
              record={record}
              pageIndex={pageIndex}
              pageCount={records.length}
              isCurrent={pageIndex === currentIndex}
              position={position}
              onSelectIndex={onSelectIndex}
              renderPage={renderPage}
            />
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1, overflow: 'hidden' },
  page: { flex: 1 },
  inert: { pointerEvents: 'none' },
});
