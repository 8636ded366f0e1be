import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The space that a screen keeps clear for the home bar. 0 above the tab bar, which does that. */
export function useBottomInset() {
  const isInsideTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const { bottom } = useSafeAreaInsets();
  return isInsideTabs ? 0 : bottom;
}
