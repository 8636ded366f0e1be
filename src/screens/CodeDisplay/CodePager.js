import { useEffect, useRef, useState } from 'react';
import { I18nManager, ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { CodePage } from './CodePage';

// The header, footer and system bars. It sizes the first frame, before the layout is known.
const ESTIMATED_CHROME_HEIGHT = 240;

// iOS and Android disagree on the origin of a right-to-left scroll offset.
const LEFT_TO_RIGHT = { direction: 'ltr' };

/** One page per code, side by side. `getPageProps(code)` returns further props of its CodePage. */
export function CodePager({ codes, currentIndex, onSelectIndex, getPageProps }) {
  const windowSize = useWindowDimensions();
  const [measuredSize, setMeasuredSize] = useState(null);
  const [isZoomed, setIsZoomed] = useState(false);
  const [initialOffset] = useState({ x: currentIndex * windowSize.width, y: 0 });
  const scrollRef = useRef(null);
  const scrolledIndexRef = useRef(currentIndex);
  const pageSize = measuredSize ?? {
    width: windowSize.width,
    height: windowSize.height - ESTIMATED_CHROME_HEIGHT,
  };
  const currentOffset = currentIndex * pageSize.width;

  // A swipe has already moved the pages; a button or sync has not.
  useEffect(() => {
    if (scrolledIndexRef.current !== currentIndex) {
      scrolledIndexRef.current = currentIndex;
      scrollRef.current.scrollTo({ x: currentOffset, animated: false });
    }
  }, [currentIndex, currentOffset]);

  function handleScroll({ nativeEvent: { contentOffset, layoutMeasurement } }) {
    const index = Math.round(contentOffset.x / pageSize.width);
    // While the device rotates, the offset and the page width belong to different layouts.
    const isLayoutSettled = Math.abs(layoutMeasurement.width - pageSize.width) < 1;
    if (isLayoutSettled && index !== scrolledIndexRef.current && index in codes) {
      scrolledIndexRef.current = index;
      onSelectIndex(index);
    }
  }

  return (
    <ScrollView
      ref={scrollRef}
      testID="code-pager"
      horizontal
      pagingEnabled
      scrollEnabled={!isZoomed}
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={16}
      contentOffset={initialOffset}
      style={[styles.pager, I18nManager.isRTL && LEFT_TO_RIGHT]}
      onScroll={handleScroll}
      onLayout={({ nativeEvent: { layout } }) => setMeasuredSize(layout)}
      onContentSizeChange={() => scrollRef.current?.scrollTo({ x: currentOffset, animated: false })}
    >
      {codes.map((code, index) => (
        <CodePage
          key={code.id}
          code={code}
          size={pageSize}
          isCurrent={index === currentIndex}
          isZoomed={isZoomed}
          onZoomChange={setIsZoomed}
          {...getPageProps(code)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1 },
});
