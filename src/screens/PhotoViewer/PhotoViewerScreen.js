import { useState } from 'react';
import { useSelector } from 'react-redux';
import { selectPhoto } from '../../store/photoSelectors';
import { CodeSourceViewer } from './CodeSourceViewer';
import { ItemPhotosViewer } from './ItemPhotosViewer';

export function PhotoViewerScreen({ route }) {
  const { returnId, photoId } = route.params;
  const photoType = useSelector((state) => selectPhoto(state, photoId)?.photoType);
  // Kept from the first render: a tombstone has no photoType. A record that has not arrived is
  // always a code's source, since only a code can refer to one.
  const [isItemPhoto] = useState(photoType === 'item');
  return isItemPhoto ? (
    <ItemPhotosViewer returnId={returnId} initialPhotoId={photoId} />
  ) : (
    <CodeSourceViewer returnId={returnId} photoId={photoId} />
  );
}
