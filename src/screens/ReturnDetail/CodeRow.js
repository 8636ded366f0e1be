import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText } from '../../components/AppText';
import { BarcodeSymbol } from '../../components/BarcodeSymbol';
import { IconButton } from '../../components/IconButton';
import { IconTile } from '../../components/IconTile';
import { PhotoImage } from '../../components/PhotoImage';
import { Touchable } from '../../components/Touchable';
import { SYMBOLOGIES } from '../../constants/symbologies';
import { RADII } from '../../constants/theme';
import { useLayoutMode } from '../../context/LayoutContext';
import { useTheme } from '../../context/ThemeContext';
import { getCodeName, isImageCode, isShortPayload, summarizePayload } from '../../domain/codeRules';
import { useSavedEncoding } from '../../hooks/useSavedEncoding';
import { selectPhoto } from '../../store/photoSelectors';

const THUMBNAIL_SIZE = 52;
const SYMBOL_BOUNDS = { width: THUMBNAIL_SIZE - 2, height: THUMBNAIL_SIZE - 2 };

function CodeThumbnail({ code }) {
  const { colors } = useTheme();
  const photo = useSelector((state) => selectPhoto(state, code.sourcePhotoId));
  // A thumbnail is not worth the pause that a long payload takes to encode.
  const symbol = useSavedEncoding(code, isShortPayload(code.payload))?.symbol;
  if (isImageCode(code)) {
    return <PhotoImage photo={photo} style={[styles.thumbnail, { borderColor: colors.border }]} />;
  }
  if (!symbol) {
    const { icon } = SYMBOLOGIES[code.symbology];
    return <IconTile name={icon} size={THUMBNAIL_SIZE} borderRadius={RADII.input} />;
  }
  return (
    <View style={[styles.thumbnail, { backgroundColor: colors.white, borderColor: colors.border }]}>
      <BarcodeSymbol symbol={symbol} bounds={SYMBOL_BOUNDS} />
    </View>
  );
}

function describeContent(code) {
  const { label } = SYMBOLOGIES[code.symbology];
  if (isImageCode(code)) {
    return 'Saved as an image';
  }
  // Without a label of its own, the row's name is already the symbology.
  const summary = summarizePayload(code.payload);
  return code.label === '' ? summary : `${label} · ${summary}`;
}

export function CodeRow({ code, onOpen, onOpenMenu }) {
  const { isLargeText } = useLayoutMode();
  const name = getCodeName(code);
  const description = describeContent(code);
  const rowLabel = `${name}, ${description}`;
  return (
    <View style={styles.row}>
      <Touchable aria-label={rowLabel} style={styles.button} onPress={onOpen}>
        {!isLargeText && <CodeThumbnail code={code} />}
        <View style={styles.texts}>
          <AppText variant="bodyStrong">{name}</AppText>
          <AppText variant="secondary" color="textSecondary">
            {description}
          </AppText>
        </View>
      </Touchable>
      <IconButton
        icon="dots-horizontal"
        label={`Actions for ${code.label || rowLabel}`}
        color="textSecondary"
        style={styles.menuButton}
        onPress={onOpenMenu}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  button: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 12 },
  texts: { flex: 1 },
  menuButton: { marginEnd: -10 },
  thumbnail: {
    alignItems: 'center',
    justifyContent: 'center',
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: RADII.input,
  },
});
