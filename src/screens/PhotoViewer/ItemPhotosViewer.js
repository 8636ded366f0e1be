import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import { IconButton } from '../../components/IconButton';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFormatters } from '../../hooks/useFormatters';
import { useReturnItem } from '../../hooks/useReturnItem';
import { selectItemPhotos } from '../../store/photoSelectors';
import { DeleteButton } from './DeleteButton';
import { PhotoPager } from './PhotoPager';
import { ShareButton } from './ShareButton';
import { ViewerFrame } from './ViewerFrame';

/** Follows the photo when sync reorders the list. After its deletion, the next one is current. */
function useCurrentIndex(photos, initialPhotoId) {
  const findIndex = (photoId) => photos.findIndex((photo) => photo.id === photoId);
  const [selection, setSelection] = useState({
    photoId: initialPhotoId,
    index: Math.max(0, findIndex(initialPhotoId)),
  });
  const foundIndex = findIndex(selection.photoId);
  const currentIndex = foundIndex >= 0 ? foundIndex : Math.min(selection.index, photos.length - 1);
  return [currentIndex, (index) => setSelection({ photoId: photos[index]?.id, index })];
}

function PageButtons({ currentIndex, pageCount, onSelectIndex }) {
  return (
    <View style={styles.pageButtons}>
      <IconButton
        icon="chevron-left"
        size={30}
        color="white"
        label="Previous photo"
        isDisabled={currentIndex === 0}
        onPress={() => onSelectIndex(currentIndex - 1)}
      />
      <IconButton
        icon="chevron-right"
        size={30}
        color="white"
        label="Next photo"
        isDisabled={currentIndex === pageCount - 1}
        onPress={() => onSelectIndex(currentIndex + 1)}
      />
    </View>
  );
}

export function ItemPhotosViewer({ returnId, initialPhotoId }) {
  const { formatTimestamp } = useFormatters();
  const returnItem = useReturnItem(returnId);
  const photos = useSelector((state) => selectItemPhotos(state, returnId), shallowEqual);
  const [currentIndex, selectIndex] = useCurrentIndex(photos, initialPhotoId);
  const photo = returnItem && photos[currentIndex];
  const title = photo && `${currentIndex + 1} of ${photos.length}`;
  useAnnouncement(title);

  if (!photo) {
    return <ViewerFrame isEmpty />;
  }
  const uploadNote = photo.uploadState === 'failed' ? ' · Not uploaded yet' : '';
  const controls = (
    <>
      <ShareButton photo={photo} />
      {photos.length > 1 && (
        <PageButtons
          currentIndex={currentIndex}
          pageCount={photos.length}
          onSelectIndex={selectIndex}
        />
      )}
      <DeleteButton photoId={photo.id} />
    </>
  );
  return (
    <ViewerFrame
      title={title}
      caption={`Added ${formatTimestamp(photo.takenAt)}${uploadNote}`}
      controls={controls}
    >
      <PhotoPager photos={photos} currentIndex={currentIndex} onSelectIndex={selectIndex} />
    </ViewerFrame>
  );
}

const styles = StyleSheet.create({
  pageButtons: { flexDirection: 'row', gap: 16 },
});
