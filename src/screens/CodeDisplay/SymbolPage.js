import { ScrollView, StyleSheet } from 'react-native';
import { useSavedEncoding } from '../../hooks/useSavedEncoding';
import { CodeSymbol, isSymbolRotated } from './CodeSymbol';

// Room for the heading above the code and the payload, label and buttons below it.
const TEXTS_HEIGHT = 210;
const PAYLOAD_LINE_HEIGHT = 40;

/** `isTurned` means that the user has reversed the code's automatic orientation. */
export function SymbolPage({ code, size, isCompact, isCurrent, isTurned, heading, texts }) {
  const encoding = useSavedEncoding(code, isCurrent);
  const isRotated = isSymbolRotated(encoding?.symbol, size, isTurned);
  const isCodeFirst = isCompact || isRotated;
  const textsHeight = isRotated ? PAYLOAD_LINE_HEIGHT : TEXTS_HEIGHT;
  const bounds = { width: size.width, height: size.height - (isCompact ? 0 : textsHeight) };

  return (
    <ScrollView contentContainerStyle={styles.content}>
      {!isCodeFirst && heading}
      <CodeSymbol code={code} encoding={encoding} bounds={bounds} isRotated={isRotated} />
      {texts}
      {isCodeFirst && heading}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 8 },
});
