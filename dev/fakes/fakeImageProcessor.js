import { PROCESSOR_CACHE_DIRECTORY } from '../../src/constants/photos';
import { limitLongestEdge } from '../../src/domain/imageSizes';

/**
 * Encodes the JSON "images" of the fake image picker; an empty file is undecodable.
 * `beforeEncode`, when set, is awaited first, so that a test can act during an import.
 */
export function createFakeImageProcessor(files) {
  let fileCount = 0;

  const processor = {
    beforeEncode: null,
    async encodeImage(sourceUri, { maxEdge, extension }) {
      await processor.beforeEncode?.();
      const text = await files.readText(sourceUri);
      if (text === '') {
        return null;
      }
      const size = limitLongestEdge(JSON.parse(text), maxEdge);
      fileCount += 1;
      const uri = files.getCacheUri(`${PROCESSOR_CACHE_DIRECTORY}/${fileCount}.${extension}`);
      try {
        files.writeText(uri, JSON.stringify(size));
      } catch (error) {
        files.deleteFile(uri);
        throw error;
      }
      return { uri, ...size };
    },
  };
  return processor;
}
