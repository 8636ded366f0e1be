import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { JPEG_QUALITY } from '../constants/photos';
import { limitLongestEdge } from '../domain/imageSizes';
import { files } from './files';

// `trailer` is the end of every complete file: JPEG's EOI marker, and the CRC of PNG's IEND chunk.
const FORMATS = {
  jpg: { format: SaveFormat.JPEG, trailer: [0xff, 0xd9] },
  png: { format: SaveFormat.PNG, trailer: [0xae, 0x42, 0x60, 0x82] },
};

// The size comes from the decoded image, because only that one has its EXIF orientation applied.
async function renderWithinEdge(context, maxEdge) {
  const image = await context.renderAsync();
  if (Math.max(image.width, image.height) <= maxEdge) {
    return image;
  }
  const size = limitLongestEdge(image, maxEdge);
  image.release();
  return context.resize(size).renderAsync();
}

function hasTrailer(uri, trailer) {
  const reader = files.openReader(uri);
  try {
    reader.seek(Math.max(0, files.getByteCount(uri) - trailer.length));
    const bytes = reader.readBytes(trailer.length);
    return trailer.every((byte, index) => bytes[index] === byte);
  } finally {
    reader.close();
  }
}

async function saveImage(image, extension) {
  const { format, trailer } = FORMATS[extension];
  const { uri, width, height } = await image.saveAsync({ format, compress: JPEG_QUALITY });
  // On a full disk, Android's Bitmap.compress returns false and the library reports success.
  if (!hasTrailer(uri, trailer)) {
    files.deleteFile(uri);
    throw new Error(`The encoded image is truncated (uri=${uri})`);
  }
  return { uri, width, height };
}

export const imageProcessor = {
  /**
   * Writes the pixels of `sourceUri`, upright and without metadata, to a new cache file.
   * Resolves `{ uri, width, height }`, or null when the source cannot be decoded. Rejects when
   * the file cannot be written. `extension` is 'jpg' or 'png'.
   */
  async encodeImage(sourceUri, { maxEdge, extension }) {
    const context = ImageManipulator.manipulate(sourceUri);
    const image = await renderWithinEdge(context, maxEdge).catch(() => null);
    // A decoded photo holds tens of megabytes that the JavaScript collector does not see.
    context.release();
    try {
      return image && (await saveImage(image, extension));
    } finally {
      image?.release();
    }
  },
};
