import { ImageManipulator } from 'expo-image-manipulator';
import { files } from '../../src/services/files';
import { imageProcessor } from '../../src/services/imageProcessor';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

const OUTPUT_URI = files.getCacheUri('ImageManipulator/output');
const COMPLETE_JPEG = [0xff, 0xd8, 0x00, 0xff, 0xd9];
const COMPLETE_PNG = [0x89, 0x50, 0xae, 0x42, 0x60, 0x82];

/** Mocks a manipulator whose source decodes to `size`, or fails to decode when `size` is null. */
function mockManipulator({ size, outputBytes = COMPLETE_JPEG, saveError }) {
  const native = { unreleasedCount: 0, saveOptions: null };
  let currentSize = size;

  function createSharedObject(members) {
    native.unreleasedCount += 1;
    return { ...members, release: () => (native.unreleasedCount -= 1) };
  }

  async function saveAsync(options) {
    if (saveError) {
      throw saveError;
    }
    native.saveOptions = options;
    files.writeBytes(OUTPUT_URI, Uint8Array.from(outputBytes));
    return { uri: OUTPUT_URI, ...currentSize, base64: null };
  }

  const context = createSharedObject({
    resize(nextSize) {
      currentSize = nextSize;
      return context;
    },
    async renderAsync() {
      if (!currentSize) {
        throw new Error('Loading bitmap failed');
      }
      return createSharedObject({ ...currentSize, saveAsync });
    },
  });
  ImageManipulator.manipulate.mockReturnValue(context);
  return native;
}

const encodeImage = (extension = 'jpg') =>
  imageProcessor.encodeImage('file:///source', { maxEdge: 2048, extension });

const CAMERA_SIZE = { width: 4032, height: 3024 };

test.each([
  [4032, 3024, 2048, 1536],
  [3024, 4032, 1536, 2048],
  [2049, 2049, 2048, 2048],
  [20000, 4, 2048, 1],
  [2048, 100, 2048, 100],
  [640, 480, 640, 480],
])('encodeImage turns %i × %i into %i × %i', async (width, height, ...expectedEdges) => {
  mockManipulator({ size: { width, height } });
  const result = await encodeImage();
  expect([result.width, result.height]).toEqual(expectedEdges);
});

test('encodeImage re-encodes an image that needs no resizing as JPEG at quality 0.8', async () => {
  const native = mockManipulator({ size: { width: 640, height: 480 } });
  expect((await encodeImage()).uri).toBe(OUTPUT_URI);
  expect(native.saveOptions).toEqual({ format: 'jpeg', compress: 0.8 });
});

test('encodeImage writes PNG for the png extension', async () => {
  const native = mockManipulator({ size: CAMERA_SIZE, outputBytes: COMPLETE_PNG });
  await encodeImage('png');
  expect(native.saveOptions.format).toBe('png');
});

test('encodeImage resolves null for an undecodable source', async () => {
  mockManipulator({ size: null });
  expect(await encodeImage()).toBeNull();
});

test.each([
  ['a truncated', COMPLETE_JPEG.slice(0, -1)],
  ['an empty', []],
])('encodeImage rejects and deletes %s output file', async (_description, outputBytes) => {
  mockManipulator({ size: CAMERA_SIZE, outputBytes });
  await expect(encodeImage()).rejects.toThrow('truncated');
  expect(files.hasFile(OUTPUT_URI)).toBe(false);
});

test.each([
  ['success', { size: CAMERA_SIZE }],
  ['a decode failure', { size: null }],
  ['a write failure', { size: CAMERA_SIZE, saveError: new Error('No space left on device') }],
])('encodeImage releases every native object after %s', async (_description, scenario) => {
  const native = mockManipulator(scenario);
  await Promise.allSettled([encodeImage()]);
  expect(native.unreleasedCount).toBe(0);
});
