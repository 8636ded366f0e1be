import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { ContentColumn } from '../../components/ContentColumn';
import { useLayoutMode } from '../../context/LayoutContext';
import { useServices } from '../../context/ServicesContext';
import { useSnackbar } from '../../context/SnackbarContext';
import { formatPayload, isImageCode, isShortPayload } from '../../domain/codeRules';
import { useSavedEncoding } from '../../hooks/useSavedEncoding';
import { CodeImage } from './CodeImage';
import { CodeSymbol, isSymbolRotated } from './CodeSymbol';

// Room for the heading above the code and the payload, label and buttons below it.
const TEXTS_HEIGHT = 210;
const IMAGE_TEXTS_HEIGHT = 120;
const MIN_HEIGHT_WITH_TEXTS = 480;

function ReturnHeading({ returnItem }) {
  return (
    <ContentColumn style={styles.heading}>
      {returnItem.seller !== '' && (
        <AppText variant="overline" color="textSecondary" isCentered>
          {returnItem.seller}
        </AppText>
      )}
      <AppText role="heading" variant="heading" isCentered>
        {returnItem.title}
      </AppText>
    </ContentColumn>
  );
}

function CodeTexts({ code, isShowingImage, onToggleOriginal }) {
  const { clipboard } = useServices();
  const { showSnackbar } = useSnackbar();

  async function copyPayload() {
    await clipboard.copyText(code.payload);
    showSnackbar('Code copied');
  }

  return (
    <ContentColumn style={styles.texts}>
      {isImageCode(code) && (
        <AppText variant="secondary" color="textSecondary" isCentered>
          Pinch or double-tap to zoom
        </AppText>
      )}
      {!isImageCode(code) && (
        <AppText
          variant="monospace"
          isCentered
          style={isShortPayload(code.payload) && styles.shortPayload}
        >
          {formatPayload(code.payload)}
        </AppText>
      )}
      {code.label !== '' && (
        <AppText color="textSecondary" isCentered>
          {code.label}
        </AppText>
      )}
      {!isImageCode(code) && (
        <View style={styles.actions}>
          <Chip isTall icon="content-copy" label="Copy" onPress={copyPayload} />
          {code.sourcePhotoId !== null && (
            <Chip
              isTall
              icon={isShowingImage ? 'qrcode' : 'image-outline'}
              label={isShowingImage ? 'Show code' : 'Show original'}
              onPress={onToggleOriginal}
            />
          )}
        </View>
      )}
    </ContentColumn>
  );
}

/** `isTurned` means that the user has reversed the code's automatic orientation. */
export function CodePage({
  code,
  returnItem,
  size,
  isCurrent,
  isTurned,
  isShowingImage,
  isZoomed,
  onToggleOriginal,
  onZoomChange,
}) {
  const { isLargeText } = useLayoutMode();
  const encoding = useSavedEncoding(code, isCurrent);
  const isRotated = !isShowingImage && isSymbolRotated(encoding?.symbol, size, isTurned);
  // When the texts do not fit too, the code comes first, so that it never needs scrolling.
  const isCodeFirst = isLargeText || isRotated || size.height < MIN_HEIGHT_WITH_TEXTS;
  const textsHeight = isImageCode(code) ? IMAGE_TEXTS_HEIGHT : TEXTS_HEIGHT;
  const bounds = { width: size.width, height: size.height - (isCodeFirst ? 0 : textsHeight) };

  return (
    <View aria-hidden={!isCurrent} style={{ width: size.width, height: size.height }}>
      <ScrollView scrollEnabled={!isZoomed} contentContainerStyle={styles.content}>
        {!isCodeFirst && <ReturnHeading returnItem={returnItem} />}
        {isShowingImage ? (
          <CodeImage code={code} size={bounds} isCurrent={isCurrent} onZoomChange={onZoomChange} />
        ) : (
          <CodeSymbol code={code} encoding={encoding} bounds={bounds} isRotated={isRotated} />
        )}
        <CodeTexts
          code={code}
          isShowingImage={isShowingImage}
          onToggleOriginal={onToggleOriginal}
        />
        {isCodeFirst && <ReturnHeading returnItem={returnItem} />}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 8 },
  heading: { gap: 2 },
  texts: { gap: 4 },
  shortPayload: { fontSize: 18, lineHeight: 25, fontWeight: '700' },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: 8,
    paddingVertical: 8,
  },
});
