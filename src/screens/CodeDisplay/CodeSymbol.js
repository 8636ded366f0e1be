import { ActivityIndicator, PixelRatio, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { BarcodeSymbol } from '../../components/BarcodeSymbol';
import { ContentColumn } from '../../components/ContentColumn';
import { SYMBOLOGIES } from '../../constants/symbologies';
import { useTheme } from '../../context/ThemeContext';
import { fitSymbol, isRotationNeeded, rotateSize } from '../../domain/symbolLayout';

export function isSymbolRotated(symbol, bounds, isTurned) {
  return symbol !== undefined && isRotationNeeded(symbol, bounds) !== isTurned;
}

function Warning({ message }) {
  return (
    <ContentColumn style={styles.warning}>
      <Banner icon="alert-outline" message={message} />
    </ContentColumn>
  );
}

/** The saved code's symbol, the progress of its first encoding, or why there is none. */
export function CodeSymbol({ code, encoding, bounds, isRotated }) {
  const { colors } = useTheme();
  if (!encoding) {
    return (
      <View style={[styles.progress, { minHeight: Math.min(bounds.width, bounds.height) }]}>
        <ActivityIndicator size="large" color={colors.primary} aria-hidden />
        <AppText color="textSecondary" isCentered>
          Drawing the code…
        </AppText>
      </View>
    );
  }
  const { symbol, error } = encoding;
  if (error) {
    return <Warning message={`${error}. Ask the staff to type the text below.`} />;
  }
  const { isSharp } = fitSymbol(isRotated ? rotateSize(symbol) : symbol, bounds, PixelRatio.get());
  if (!isSharp) {
    return (
      <Warning message="This code is too long to scan at this size. Use the printed label or the text below." />
    );
  }
  return (
    <BarcodeSymbol
      symbol={symbol}
      bounds={bounds}
      isRotated={isRotated}
      label={`${SYMBOLOGIES[code.symbology].label} barcode`}
    />
  );
}

const styles = StyleSheet.create({
  progress: { alignItems: 'center', justifyContent: 'center', gap: 12 },
  warning: { paddingVertical: 12 },
});
