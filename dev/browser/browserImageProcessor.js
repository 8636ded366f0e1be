import {
  JPEG_QUALITY,
  PHOTO_MIME_TYPES,
  PROCESSOR_CACHE_DIRECTORY,
} from '../../src/constants/photos';
import { limitLongestEdge } from '../../src/domain/imageSizes';
import { writeCacheBlob } from './writeCacheBlob';

export function createBrowserImageProcessor(files) {
  return {
    async encodeImage(sourceUri, { maxEdge, extension }) {
      const sourceBlob = new Blob([await files.readBytes(sourceUri)]);
      const bitmap = await createImageBitmap(sourceBlob).catch(() => null);
      if (!bitmap) {
        return null;
      }
      const { width, height } = limitLongestEdge(bitmap, maxEdge);
      const canvas = new OffscreenCanvas(width, height);
      canvas.getContext('2d').drawImage(bitmap, 0, 0, width, height);
      bitmap.close();
      const type = PHOTO_MIME_TYPES[extension];
      const blob = await canvas.convertToBlob({ type, quality: JPEG_QUALITY });
      return { uri: await writeCacheBlob(files, PROCESSOR_CACHE_DIRECTORY, blob), width, height };
    },
  };
}
