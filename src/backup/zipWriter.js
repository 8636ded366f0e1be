import { loadFflate } from './loadFflate';

/**
 * Streams a zip file to `writer`. Entries are stored: images are already compressed, and
 * deflating in an interpreter is several times slower than storing.
 */
export function createZipWriter(writer) {
  const { Zip, ZipPassThrough } = loadFflate();
  let pendingChunks = [];
  let byteCount = 0;
  const zip = new Zip((error, chunk) => {
    if (error) {
      throw error;
    }
    pendingChunks.push(chunk);
  });

  function writePendingChunks() {
    for (const chunk of pendingChunks) {
      writer.writeBytes(chunk);
      byteCount += chunk.length;
    }
    pendingChunks = [];
  }

  return {
    /** Close each entry before opening the next. */
    openEntry(name) {
      const entry = new ZipPassThrough(name);
      zip.add(entry);
      return {
        writeBytes(bytes) {
          entry.push(bytes);
          writePendingChunks();
        },
        /** Returns the entry's byte count. */
        close() {
          entry.push(new Uint8Array(0), true);
          return entry.size;
        },
      };
    },
    /** Writes the central directory and returns the zip file's byte count. */
    finish() {
      zip.end();
      writePendingChunks();
      return byteCount;
    },
  };
}
