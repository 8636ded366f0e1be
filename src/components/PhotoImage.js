import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../context/ServicesContext';
import { useTheme } from '../context/ThemeContext';
import { usePhotoFile } from '../hooks/usePhotoFile';
import { Icon } from './Icon';

// iOS decodes to fit inside the view, so a view that is only cropped by its parent stays sharp.
function getCoverStyle({ width, height }) {
  const aspectRatio = width / height;
  return aspectRatio > 1 ? { aspectRatio, height: '100%' } : { aspectRatio, width: '100%' };
}

/**
 * A thumbnail that is decoded at the size of the view, or an icon while the file is missing.
 * `contentFit` is 'contain', or 'cover' for a square. The control around it carries the label.
 */
export function PhotoImage({ photo, contentFit = 'cover', style }) {
  const { colors } = useTheme();
  const { files } = useServices();
  const uri = usePhotoFile(photo);
  const [undecodableUri, setUndecodableUri] = useState();
  const isVisible = uri !== null && uri !== undecodableUri;

  return (
    <View aria-hidden style={[styles.frame, { backgroundColor: colors.surfaceMuted }, style]}>
      {isVisible ? (
        <Image
          testID="photo-thumbnail"
          source={files.getImageSource(uri)}
          contentFit={contentFit}
          // Android downsamples while decoding by default; iOS does so only with this prop.
          enforceEarlyResizing
          // A disk cache would keep a copy of a deleted photo.
          cachePolicy="memory"
          style={contentFit === 'cover' ? getCoverStyle(photo) : StyleSheet.absoluteFill}
          onError={() => setUndecodableUri(uri)}
        />
      ) : (
        <Icon
          name={uri ? 'image-broken-variant' : 'cloud-download-outline'}
          size={26}
          color="textSecondary"
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
