import { Image } from 'expo-image';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useServices } from '../context/ServicesContext';
import { useTheme } from '../context/ThemeContext';
import { fitInside } from '../domain/zoomGeometry';
import { usePhotoFile } from '../hooks/usePhotoFile';
import { useZoomGesture } from '../hooks/useZoomGesture';
import { ScrollContent } from './ScrollContent';
import { StateMessage } from './StateMessage';

const MISSING_MESSAGE = {
  icon: 'cloud-download-outline',
  title: 'Not on this device yet',
  message: 'The image will appear once it has synced. Check your connection and Sync in Settings.',
};

const UNDECODABLE_MESSAGE = {
  icon: 'image-broken-variant',
  title: 'Can’t show this image',
  message: 'Its file is damaged. Delete it and add it again.',
};

function ZoomViewport({ photo, uri, label, onZoomChange, onError }) {
  const { colors } = useTheme();
  const { files } = useServices();
  const [viewport, setViewport] = useState({ width: 0, height: 0 });
  const contentSize = fitInside(photo, viewport);
  const { gesture, animatedStyle, resetZoom } = useZoomGesture(
    { viewport, contentSize },
    onZoomChange,
  );
  // An image that is removed while zoomed must not keep its pager locked.
  useEffect(() => () => onZoomChange?.(false), [onZoomChange]);

  function handleLayout({ nativeEvent: { layout } }) {
    if (layout.width !== viewport.width || layout.height !== viewport.height) {
      setViewport({ width: layout.width, height: layout.height });
      resetZoom();
    }
  }

  // A transparent PNG of a black code would be invisible on a dark screen.
  const backingStyle = photo.localPath.endsWith('.png') && { backgroundColor: colors.white };
  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={label}
        style={styles.viewport}
        onLayout={handleLayout}
      >
        <Animated.View style={[styles.content, animatedStyle]}>
          {viewport.width > 0 && (
            <Image
              testID="zoomable-image"
              source={files.getImageSource(uri)}
              contentFit="contain"
              allowDownscaling={false}
              cachePolicy="none"
              style={[contentSize, backingStyle]}
              onError={onError}
            />
          )}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

/** Fills its parent with `photo` at full resolution. `onZoomChange` receives a boolean. */
export function ZoomableImage({ photo, label, onZoomChange }) {
  const uri = usePhotoFile(photo);
  const [undecodableUri, setUndecodableUri] = useState();
  if (uri === null || uri === undecodableUri) {
    return (
      <ScrollContent>
        <StateMessage {...(uri ? UNDECODABLE_MESSAGE : MISSING_MESSAGE)} />
      </ScrollContent>
    );
  }
  return (
    <ZoomViewport
      key={uri}
      photo={photo}
      uri={uri}
      label={label}
      onZoomChange={onZoomChange}
      onError={() => setUndecodableUri(uri)}
    />
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, alignSelf: 'stretch', overflow: 'hidden' },
  content: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
