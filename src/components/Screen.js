import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH, SCREEN_MARGIN } from '../constants/theme';
import { useTheme } from '../context/ThemeContext';
import { useBottomInset } from '../hooks/useBottomInset';
import { useSideInsets } from '../hooks/useSideInsets';
import { Snackbar } from './Snackbar';
import { WriteErrorBanner } from './WriteErrorBanner';

function FocusedSnackbar() {
  return useIsFocused() ? <Snackbar /> : null;
}

/**
 * The frame of every screen: safe areas, `header`, a pinned `footer`, and app-wide messages.
 * `isSidePane` leaves the messages to the screen beside it.
 */
export function Screen({
  header,
  footer,
  floatingAction,
  background = 'background',
  isSidePane = false,
  children,
}) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const sideInsets = useSideInsets();
  const frameStyle = { backgroundColor: colors[background], paddingTop: insets.top };
  return (
    <View style={[styles.fill, frameStyle, sideInsets]}>
      {header}
      {!isSidePane && <WriteErrorBanner />}
      <View style={styles.fill}>
        {children}
        <View style={[styles.overlay, { bottom: footer ? 0 : bottomInset }]}>
          <View style={styles.overlayColumn}>
            {floatingAction}
            {!isSidePane && <FocusedSnackbar />}
          </View>
        </View>
      </View>
      {footer}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  overlay: {
    position: 'absolute',
    top: 0,
    start: 0,
    end: 0,
    alignItems: 'center',
    padding: SCREEN_MARGIN,
    pointerEvents: 'box-none',
  },
  overlayColumn: {
    flex: 1,
    justifyContent: 'flex-end',
    gap: 12,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    pointerEvents: 'box-none',
  },
});
