import { createContext, useContext, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { LARGE_TEXT_MIN_SCALE, TABLET_MIN_WIDTH } from '../constants/theme';

const LayoutContext = createContext({ fontScale: 1, isLargeText: false, isTablet: false });

/** One subscription to the window, so that a resize re-renders only when the mode changes. */
export function LayoutProvider({ children }) {
  const { width, fontScale } = useWindowDimensions();
  const isTablet = width >= TABLET_MIN_WIDTH;
  const layoutMode = useMemo(
    () => ({ fontScale, isLargeText: fontScale >= LARGE_TEXT_MIN_SCALE, isTablet }),
    [fontScale, isTablet],
  );
  return <LayoutContext value={layoutMode}>{children}</LayoutContext>;
}

export function useLayoutMode() {
  return useContext(LayoutContext);
}
