import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

// At quality 1 the picker copies the file untouched, so a code is decoded from the original.
const PICKER_OPTIONS = { mediaTypes: ['images'], quality: 1 };

const STATUS_BY_ANDROID_ERROR_CODE = {
  // Android 9 and earlier also ask for the storage permission when the camera opens.
  ERR_USER_REJECTED_PERMISSIONS: 'denied',
  ERR_MISSING_ACTIVITY_TO_HANDLE_INTENT: 'unavailable',
};

function toPickResult({ canceled, assets }) {
  if (canceled) {
    return { status: 'canceled', images: [] };
  }
  // Android returns a file of unknown type as the URI of the user's original, not of a copy.
  const images = assets
    .filter((asset) => asset.type === 'image')
    .map(({ uri, mimeType }) => ({ uri, mimeType }));
  if (images.length === 0) {
    throw new Error(`The picker returned no image (assetCount=${assets.length})`);
  }
  return { status: 'picked', images };
}

/**
 * Both methods resolve `{ status, images }`, where `status` is 'picked', 'canceled', 'denied' or
 * 'unavailable'. Each `image.uri` is a cache file that the caller deletes.
 */
export const imagePicker = {
  // PHPicker and Android's photo picker run outside the app and need no permission.
  async pickFromLibrary({ maxCount }) {
    const result = await launchImageLibraryAsync({
      ...PICKER_OPTIONS,
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
      orderedSelection: true,
    });
    return toPickResult(result);
  },

  async takePhoto() {
    const { granted } = await requestCameraPermissionsAsync();
    if (!granted) {
      return { status: 'denied', images: [] };
    }
    try {
      return toPickResult(await launchCameraAsync(PICKER_OPTIONS));
    } catch (error) {
      const status = STATUS_BY_ANDROID_ERROR_CODE[error.code];
      if (!status) {
        throw error;
      }
      return { status, images: [] };
    }
  },
};
