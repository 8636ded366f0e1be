import { useSelector } from 'react-redux';
import { ZoomableImage } from '../../components/ZoomableImage';
import { useReturnItem } from '../../hooks/useReturnItem';
import { selectPhoto } from '../../store/photoSelectors';
import { ShareButton } from './ShareButton';
import { ViewerFrame } from './ViewerFrame';

/** The image that a code came from. It has no Delete, because it goes with its code. */
export function CodeSourceViewer({ returnId, photoId }) {
  const returnItem = useReturnItem(returnId);
  const photo = useSelector((state) => selectPhoto(state, photoId));
  const hasRecord = useSelector((state) => photoId in state.itemPhotos);
  return (
    <ViewerFrame
      title="Original"
      caption={photo && 'Pinch or double-tap to zoom'}
      controls={<ShareButton photo={photo} />}
      isEmpty={!returnItem || (hasRecord && !photo)}
    >
      <ZoomableImage photo={photo} label="Original image of the code" />
    </ViewerFrame>
  );
}
