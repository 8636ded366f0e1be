import { PICKER_CACHE_DIRECTORY } from '../../src/constants/photos';

/**
 * `selectImages([{ width, height, mimeType, name, isCorrupt }])` sets what the next pick returns;
 * without it the user cancels. Each file holds the JSON that the fake image processor reads.
 * Set `cameraStatus` to 'denied' or 'unavailable', or `error` to make a pick reject.
 */
export function createFakeImagePicker(files) {
  let selection = [];
  let fileCount = 0;

  function writeImage({ name = 'photo', mimeType = 'image/jpeg', isCorrupt, ...size }) {
    fileCount += 1;
    const uri = files.getCacheUri(`${PICKER_CACHE_DIRECTORY}/${fileCount}-${name}`);
    files.writeText(uri, isCorrupt ? '' : JSON.stringify({ width: 4032, height: 3024, ...size }));
    return { uri, mimeType };
  }

  function openPicker(source, maxCount) {
    picker.requests.push({ source, maxCount });
    if (picker.error) {
      throw picker.error;
    }
    const images = selection.slice(0, maxCount).map(writeImage);
    selection = [];
    return { status: images.length > 0 ? 'picked' : 'canceled', images };
  }

  const picker = {
    cameraStatus: 'granted',
    error: null,
    requests: [],
    selectImages(images) {
      selection = images;
    },
    pickFromLibrary: async ({ maxCount }) => openPicker('library', maxCount),
    takePhoto: async () =>
      picker.cameraStatus === 'granted'
        ? openPicker('camera', 1)
        : { status: picker.cameraStatus, images: [] },
  };
  return picker;
}
