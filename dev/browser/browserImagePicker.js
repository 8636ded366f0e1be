import { PICKER_CACHE_DIRECTORY } from '../../src/constants/photos';
import { drawSamplePhoto, SAMPLE_SUBJECTS } from './drawSamplePhoto';
import { writeCacheBlob } from './writeCacheBlob';

function chooseFiles(isMultiple) {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    Object.assign(input, { type: 'file', accept: 'image/*', multiple: isMultiple });
    input.addEventListener('change', () => resolve([...input.files]));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

/** The library is the browser's file chooser. The camera returns the sample photos in turn. */
export function createBrowserImagePicker(files, { isCameraDenied }) {
  let shotCount = 0;

  async function toPickResult(blobs) {
    const images = await Promise.all(
      blobs.map(async (blob) => ({
        uri: await writeCacheBlob(files, PICKER_CACHE_DIRECTORY, blob),
        mimeType: blob.type,
      })),
    );
    return { status: images.length > 0 ? 'picked' : 'canceled', images };
  }

  return {
    async pickFromLibrary({ maxCount }) {
      return toPickResult(await chooseFiles(maxCount > 1));
    },
    async takePhoto() {
      if (isCameraDenied) {
        return { status: 'denied', images: [] };
      }
      const subject = SAMPLE_SUBJECTS[shotCount % SAMPLE_SUBJECTS.length];
      shotCount += 1;
      return toPickResult([await drawSamplePhoto(subject)]);
    },
  };
}
