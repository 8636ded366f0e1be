import { useServices } from '../context/ServicesContext';

const CAMERA_DENIED_PROMPT = {
  title: 'Camera access is off',
  message:
    'Boxback needs the camera to take a photo. Allow it in Settings, or choose a photo from your library.',
  confirmLabel: 'Open Settings',
  cancelLabel: 'Not now',
};

const NO_CAMERA_MESSAGE = {
  title: 'No camera available',
  message: 'Choose a photo from your library instead.',
};

const PICK_FAILED_MESSAGE = {
  title: 'Couldn’t get the image',
  message:
    'Check that this device has free storage and, for a photo kept in the cloud, a connection. Then try again.',
};

/**
 * Returns `pickImages({ source, maxCount })`, where `source` is 'camera' or 'library'. It resolves
 * the picked images, or an empty array after a cancel or after explaining a denial or a failure.
 */
export function useImagePicker() {
  const { dialogs, imagePicker, systemSettings } = useServices();

  return async function pickImages({ source, maxCount }) {
    const pick =
      source === 'camera' ? imagePicker.takePhoto() : imagePicker.pickFromLibrary({ maxCount });
    const { status, images } = await pick.catch(() => ({ status: 'failed', images: [] }));
    if (status === 'failed') {
      await dialogs.showMessage(PICK_FAILED_MESSAGE);
    } else if (status === 'unavailable') {
      await dialogs.showMessage(NO_CAMERA_MESSAGE);
    } else if (status === 'denied' && (await dialogs.confirm(CAMERA_DENIED_PROMPT))) {
      await systemSettings.open();
    }
    return images;
  };
}
