import { ScrollView, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { ZoomableImage } from '../../components/ZoomableImage';
import { useTheme } from '../../context/ThemeContext';
import { getCodeName } from '../../domain/codeRules';
import { selectPhoto } from '../../store/photoSelectors';

/**
 * The code's source image. Only the current page decodes it, because it is up to 4096 px. It is
 * outside the scroll view, which on Android would take over a pinch.
 */
export function ImagePage({ code, isCompact, isCurrent, heading, texts, onZoomChange }) {
  const { colors } = useTheme();
  const photo = useSelector((state) => selectPhoto(state, code.sourcePhotoId));
  const frameColors = { backgroundColor: colors.surfaceMuted, borderColor: colors.border };
  return (
    <View style={styles.page}>
      {!isCompact && heading}
      <View style={[styles.frame, frameColors]}>
        {isCurrent && (
          <ZoomableImage
            photo={photo}
            label={`${getCodeName(code)}, original image`}
            onZoomChange={onZoomChange}
          />
        )}
      </View>
      <ScrollView style={styles.texts} contentContainerStyle={styles.textsContent}>
        {texts}
        {isCompact && heading}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, gap: 8 },
  frame: { flex: 1, borderTopWidth: 1, borderBottomWidth: 1 },
  texts: { flexGrow: 0, maxHeight: '25%' },
  textsContent: { gap: 8, paddingBottom: 4 },
});
