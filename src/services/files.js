// A method returns a promise only when its native call is asynchronous.
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { deleteAsync } from 'expo-file-system/legacy';

function prepareDestination(uri) {
  const file = new File(uri);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

function openWriter(uri) {
  const file = prepareDestination(uri);
  // iOS cannot open a handle to a file that does not exist.
  file.create({ overwrite: true });
  const handle = file.open(FileMode.WriteOnly);
  return { writeBytes: (bytes) => handle.writeBytes(bytes), close: () => handle.close() };
}

export const files = {
  getDocumentUri: (relativePath) => Paths.join(Paths.document, relativePath),
  getCacheUri: (relativePath) => Paths.join(Paths.cache, relativePath),
  getImageSource: (uri) => ({ uri }),
  getFreeByteCount: () => Paths.availableDiskSpace,

  hasFile: (uri) => new File(uri).exists,
  /** Null when the file is missing. */
  getByteCount: (uri) => new File(uri).size,
  /** Lowercase hexadecimal, or null when the file is missing. */
  getMd5: (uri) => new File(uri).md5,

  // Directory.list would create a native object for each entry.
  listFileNames: (directoryUri) => new Directory(directoryUri).info().files ?? [],

  readText: (uri) => new File(uri).text(),
  readBytes: (uri) => new File(uri).bytes(),

  openReader(uri) {
    const handle = new File(uri).open(FileMode.ReadOnly);
    return {
      /** Returns an empty array at the end of the file. */
      readBytes: (maxByteCount) => handle.readBytes(maxByteCount),
      seek(offset) {
        handle.offset = offset;
      },
      close: () => handle.close(),
    };
  },

  openWriter,
  writeText: (uri, text) => prepareDestination(uri).write(text),

  // On Android, File.write ignores a short write of bytes to a full disk; a handle throws.
  writeBytes(uri, bytes) {
    const writer = openWriter(uri);
    try {
      writer.writeBytes(bytes);
    } finally {
      writer.close();
    }
  },

  async copyFile(sourceUri, destinationUri) {
    await new File(sourceUri).copy(prepareDestination(destinationUri), { overwrite: true });
  },

  async moveFile(sourceUri, destinationUri) {
    await new File(sourceUri).move(prepareDestination(destinationUri), { overwrite: true });
  },

  /** `File.delete` blocks the JavaScript thread for longer than a frame at 100 MB. */
  deleteLargeFile: (uri) => deleteAsync(uri, { idempotent: true }),

  deleteFile(uri) {
    const file = new File(uri);
    if (file.exists) {
      file.delete();
    }
  },
};
