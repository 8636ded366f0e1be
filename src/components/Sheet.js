import BottomSheet, { BottomSheetBackdrop, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { BackHandler, Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH, SCREEN_MARGIN } from '../constants/theme';
import { useLayoutMode } from '../context/LayoutContext';
import { useTapGuard } from '../context/TapGuardContext';
import { useTheme } from '../context/ThemeContext';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { SHEET_HOST_NAME, useSheetRegistration } from './SheetHost';

const FULL_HEIGHT = ['100%'];
const TOP_GAP = 24;

function DimBackdrop(backdropProps) {
  return (
    <BottomSheetBackdrop
      {...backdropProps}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessible={false}
      accessibilityRole="none"
    />
  );
}

function ClearBackdrop(backdropProps) {
  return <DimBackdrop {...backdropProps} opacity={0} />;
}

// The library's own background and handle are screen reader stops with nothing to operate.
function Background({ style }) {
  const { colors } = useTheme();
  return <View style={[style, styles.background, { backgroundColor: colors.surface }]} />;
}

function Handle() {
  const { colors } = useTheme();
  return <View style={[styles.handle, { backgroundColor: colors.border }]} />;
}

function SheetHeader({ title, accessory, onClose }) {
  const { isLargeText } = useLayoutMode();
  return (
    <View style={styles.header}>
      <View style={[styles.titleGroup, isLargeText && styles.stackedTitleGroup]}>
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        {accessory && <View>{accessory}</View>}
      </View>
      <IconButton
        icon="close"
        color="textSecondary"
        label="Dismiss"
        onPress={onClose}
        style={styles.dismissButton}
      />
    </View>
  );
}

function useCloseOnBackButton(onClose) {
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);
}

/** The sheet renders outside the navigator, so it would stay above the next screen. */
function useCloseOnBlur(onClose) {
  const navigation = useNavigation();
  useEffect(() => navigation.addListener('blur', () => onClose()), [navigation, onClose]);
}

function useBlockTapsOnOpenAndClose() {
  const blockTaps = useTapGuard();
  useEffect(() => {
    blockTaps();
    return blockTaps;
  }, [blockTaps]);
}

/**
 * A bottom sheet that is open while it is mounted; `onClose` must unmount it. It fits and scrolls
 * its content, unless `isFullHeight` leaves the scrolling to a list inside it.
 * `children` render in SheetHost, so a text input's state belongs in a component inside the sheet.
 */
export function Sheet({
  title,
  accessory,
  onClose,
  isFullHeight = false,
  isBackdropClear = false,
  children,
}) {
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  useSheetRegistration();
  useCloseOnBackButton(onClose);
  useCloseOnBlur(onClose);
  useBlockTapsOnOpenAndClose();
  useEffect(() => Keyboard.dismiss(), []);

  const header = <SheetHeader title={title} accessory={accessory} onClose={onClose} />;
  const sideMargin = Math.max(insets.left, insets.right, (width - MAX_CONTENT_WIDTH) / 2);
  return (
    <Portal hostName={SHEET_HOST_NAME}>
      <BottomSheet
        // By default the sheet is one accessibility element that hides its controls.
        accessible={false}
        accessibilityRole="none"
        enablePanDownToClose
        enableDynamicSizing={!isFullHeight}
        snapPoints={isFullHeight ? FULL_HEIGHT : undefined}
        topInset={insets.top + TOP_GAP}
        keyboardBlurBehavior="restore"
        backdropComponent={isBackdropClear ? ClearBackdrop : DimBackdrop}
        backgroundComponent={Background}
        handleComponent={Handle}
        style={{ marginHorizontal: sideMargin }}
        onClose={onClose}
      >
        {isFullHeight ? (
          <View style={[styles.content, styles.fullHeight]}>
            {header}
            {children}
          </View>
        ) : (
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <View style={[styles.content, { paddingBottom: insets.bottom + SCREEN_MARGIN }]}>
              {header}
              {children}
            </View>
          </BottomSheetScrollView>
        )}
      </BottomSheet>
    </Portal>
  );
}

const styles = StyleSheet.create({
  background: { borderTopLeftRadius: 24, borderTopRightRadius: 24, pointerEvents: 'none' },
  handle: { alignSelf: 'center', width: 38, height: 4, marginVertical: 8, borderRadius: 2 },
  content: { gap: 12, paddingHorizontal: 20 },
  fullHeight: { flex: 1 },
  header: { flexDirection: 'row', alignItems: 'center' },
  titleGroup: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
  },
  stackedTitleGroup: { flexDirection: 'column', alignItems: 'stretch' },
  dismissButton: { marginEnd: -12 },
});
