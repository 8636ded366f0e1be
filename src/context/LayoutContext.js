import { createContext, useContext, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { LARGE_TEXT_MIN_SCALE, TABLET_MIN_WIDTH } from '../constants/theme';

// A phone in landscape is below this height.
const SHORT_WINDOW_HEIGHT = 500;

const LayoutContext = createContext({
  fontScale: 1,
  isLargeText: false,
  isTablet: false,
  isShortWindow: false,
});

/** One subscription to the window, so that a resize re-renders only when the mode changes. */
export function LayoutProvider({ children }) {
  const { width, height, fontScale } = useWindowDimensions();
  const isTablet = width >= TABLET_MIN_WIDTH;
  const isShortWindow = height < SHORT_WINDOW_HEIGHT;
  const layoutMode = useMemo(
    () => ({ fontScale, isLargeText: fontScale >= LARGE_TEXT_MIN_SCALE, isTablet, isShortWindow }),
    [fontScale, isTablet, isShortWindow],
  );
  return <LayoutContext value={layoutMode}>{children}</LayoutContext>;
}

export function useLayoutMode() {
  return useContext(LayoutContext);
}
