import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { ZoomableImage } from '../../components/ZoomableImage';
import { useTheme } from '../../context/ThemeContext';
import { getCodeName } from '../../domain/codeRules';
import { selectPhoto } from '../../store/photoSelectors';

/** The code's source image. Only the current page decodes it, because it is up to 4096 px. */
export function CodeImage({ code, size, isCurrent, onZoomChange }) {
  const { colors } = useTheme();
  const photo = useSelector((state) => selectPhoto(state, code.sourcePhotoId));
  // An image that leaves the screen while zoomed must not keep the pager locked.
  useEffect(() => (isCurrent ? () => onZoomChange(false) : undefined), [isCurrent, onZoomChange]);
  return (
    <View
      style={[
        size,
        styles.frame,
        { backgroundColor: colors.surfaceMuted, borderColor: colors.border },
      ]}
    >
      {isCurrent && (
        <ZoomableImage
          photo={photo}
          label={`${getCodeName(code)}, original image`}
          onZoomChange={onZoomChange}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderTopWidth: 1, borderBottomWidth: 1 },
});
