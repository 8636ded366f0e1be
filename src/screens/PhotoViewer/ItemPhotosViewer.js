import { useSelector } from 'react-redux';
import { PageButtons } from '../../components/PageButtons';
import { Pager } from '../../components/Pager';
import { ZoomableImage } from '../../components/ZoomableImage';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useCurrentIndex } from '../../hooks/useCurrentIndex';
import { useFormatters } from '../../hooks/useFormatters';
import { useReturnItem } from '../../hooks/useReturnItem';
import { selectItemPhotos } from '../../store/photoSelectors';
import { DeleteButton } from './DeleteButton';
import { ShareButton } from './ShareButton';
import { ViewerFrame } from './ViewerFrame';

export function ItemPhotosViewer({ returnId, initialPhotoId }) {
  const { formatTimestamp } = useFormatters();
  const returnItem = useReturnItem(returnId);
  const photos = useSelector((state) => selectItemPhotos(state, returnId));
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
          noun="photo"
          size={30}
          color="white"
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
      <Pager
        records={photos}
        currentIndex={currentIndex}
        onSelectIndex={selectIndex}
        renderPage={(pagePhoto, { pageIndex, onZoomChange }) => (
          <ZoomableImage
            photo={pagePhoto}
            label={`Photo ${pageIndex + 1} of ${photos.length}`}
            onZoomChange={onZoomChange}
          />
        )}
      />
    </ViewerFrame>
  );
}
