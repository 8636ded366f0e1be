import { PHOTO_MIME_TYPES } from '../../constants/photos';
import { useServices } from '../../context/ServicesContext';
import { parseCloudAssetRef } from '../../domain/photoPaths';
import { useExclusiveTask } from '../../hooks/useExclusiveTask';
import { usePhotoFile } from '../../hooks/usePhotoFile';
import { ViewerButton } from './ViewerButton';

const UNIFORM_TYPE_IDENTIFIERS = { jpg: 'public.jpeg', png: 'public.png' };

const SHARE_FAILED_MESSAGE = { title: 'Couldn’t share the photo', message: 'Please try again.' };

export function ShareButton({ photo }) {
  const { dialogs, sharing } = useServices();
  const uri = usePhotoFile(photo);
  const runExclusively = useExclusiveTask();

  async function sharePhoto() {
    const { extension } = parseCloudAssetRef(photo.cloudAssetRef);
    try {
      await sharing.shareFile(uri, {
        mimeType: PHOTO_MIME_TYPES[extension],
        uti: UNIFORM_TYPE_IDENTIFIERS[extension],
        title: 'Share photo',
      });
    } catch {
      await dialogs.showMessage(SHARE_FAILED_MESSAGE);
    }
  }

  return (
    <ViewerButton
      icon="share-variant-outline"
      label="Share"
      isDisabled={uri === null}
      onPress={() => runExclusively(sharePhoto)}
    />
  );
}
