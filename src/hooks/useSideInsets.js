import { I18nManager } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/**
 * The padding style that clears a notch or system bar at the side. The insets are physical, and
 * React Native mirrors `paddingLeft` and `paddingRight` in a right-to-left layout.
 */
export function useSideInsets() {
  const { left, right } = useSafeAreaInsets();
  return I18nManager.isRTL
    ? { paddingStart: right, paddingEnd: left }
    : { paddingStart: left, paddingEnd: right };
}
