import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { ScreenHeader } from '../../components/ScreenHeader';
import { RADII, SCREEN_MARGIN } from '../../constants/theme';
import { useLayoutMode } from '../../context/LayoutContext';
import { useServices } from '../../context/ServicesContext';
import { useTheme } from '../../context/ThemeContext';
import { useSideInsets } from '../../hooks/useSideInsets';
import { HeaderScrim } from './HeaderScrim';
import { ScanFrame } from './ScanFrame';

// Fractions of the window's height, which keep the frame above the sheet.
const FRAME_GAP_FRACTION = 0.09;
const FRAME_HEIGHT_FRACTION = 0.26;

/** The camera with its controls. The camera itself starts once `hasAccess` is true. */
export function Viewfinder({ title, hasAccess, codeCapture, onUnavailable, onTypeInstead }) {
  const { ScannerView } = useServices().camera;
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const sideInsets = useSideInsets();
  const { height } = useWindowDimensions();
  const isFocused = useIsFocused();
  const { isLargeText } = useLayoutMode();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const hasRead = codeCapture.capture !== null;
  const overlayStyle = { backgroundColor: colors.mediaOverlay };

  return (
    <View style={[styles.screen, { backgroundColor: colors.black, paddingBottom: insets.bottom }]}>
      {isFocused && <StatusBar style="light" />}
      {isFocused && hasAccess && (
        <ScannerView
          style={StyleSheet.absoluteFill}
          isTorchOn={isTorchOn}
          onScan={codeCapture.handleScan}
          onUnavailable={onUnavailable}
        />
      )}
      <View style={[{ paddingTop: insets.top }, sideInsets]}>
        <HeaderScrim />
        <ScreenHeader title={title} leading="close" color="white">
          <IconButton
            icon="image-outline"
            label="From screenshot"
            color="white"
            onPress={codeCapture.importScreenshot}
          />
          <IconButton
            icon="flashlight"
            label="Torch"
            role="switch"
            aria-checked={isTorchOn}
            color={isTorchOn ? 'black' : 'white'}
            style={isTorchOn && { backgroundColor: colors.white, borderRadius: RADII.pill }}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        </ScreenHeader>
      </View>
      <ScanFrame
        hasRead={hasRead}
        style={{
          marginTop: isLargeText ? 0 : height * FRAME_GAP_FRACTION,
          height: height * FRAME_HEIGHT_FRACTION,
        }}
      />
      {!hasRead && (
        <ScrollView style={styles.guide} contentContainerStyle={styles.guideContent}>
          {/* At large text sizes, the hint would cover most of the camera's image. */}
          {!isLargeText && (
            <View style={[styles.hint, overlayStyle]}>
              <AppText variant="control" color="white" isCentered>
                Hold the code inside the frame
              </AppText>
            </View>
          )}
          <Button
            role="link"
            variant="text"
            color="white"
            icon="keyboard-outline"
            label="Type it instead"
            style={[styles.link, overlayStyle]}
            onPress={onTypeInstead}
          />
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  guide: { flexGrow: 0 },
  guideContent: { alignItems: 'center', gap: 12, padding: SCREEN_MARGIN },
  hint: { maxWidth: '100%', paddingHorizontal: 14, paddingVertical: 6, borderRadius: 16 },
  link: { gap: 8, paddingHorizontal: 18, borderRadius: 24 },
});
