import { md5 } from '@noble/hashes/legacy.js';
import { bytesToHex, concatBytes } from '@noble/hashes/utils.js';

const FREE_BYTE_COUNT = 8 * 1024 ** 3;
const NO_BYTES = new Uint8Array(0);

const textEncoder = new TextEncoder();
const textDecoder = new TextDecoder();

/**
 * An in-memory `files` service. `contents` maps a URI to a Uint8Array that is never mutated.
 * With `faults.isDiskFull`, a write throws and leaves an empty file, as on a device.
 */
export function createFakeFiles(contents = new Map()) {
  const faults = { isDiskFull: false };

  function getContent(uri) {
    const bytes = contents.get(uri);
    if (!bytes) {
      throw new Error(`ENOENT: no such file (uri=${uri})`);
    }
    return bytes;
  }

  function assertFreeSpace(uri) {
    if (faults.isDiskFull) {
      throw new Error(`ENOSPC: no space left on device (uri=${uri})`);
    }
  }

  function setContent(uri, bytes) {
    contents.set(uri, faults.isDiskFull ? NO_BYTES : bytes);
    assertFreeSpace(uri);
  }

  function openReader(uri) {
    const bytes = getContent(uri);
    let currentOffset = 0;
    return {
      readBytes(maxByteCount) {
        const chunk = bytes.slice(currentOffset, currentOffset + maxByteCount);
        currentOffset += chunk.length;
        return chunk;
      },
      seek(offset) {
        currentOffset = offset;
      },
      close() {},
    };
  }

  function openWriter(uri) {
    const chunks = [];
    contents.set(uri, NO_BYTES);
    return {
      writeBytes(bytes) {
        assertFreeSpace(uri);
        chunks.push(Uint8Array.from(bytes));
      },
      close() {
        // Writing to the handle of a deleted file does not recreate the file.
        if (contents.has(uri)) {
          contents.set(uri, concatBytes(...chunks));
        }
      },
    };
  }

  return {
    contents,
    faults,
    getDocumentUri: (relativePath) => `file:///document/${relativePath}`,
    getCacheUri: (relativePath) => `file:///cache/${relativePath}`,
    getImageSource: (uri) => ({ uri }),
    getFreeByteCount: () => (faults.isDiskFull ? 0 : FREE_BYTE_COUNT),
    hasFile: (uri) => contents.has(uri),
    getByteCount: (uri) => contents.get(uri)?.length ?? null,
    getMd5: (uri) => (contents.has(uri) ? bytesToHex(md5(contents.get(uri))) : null),
    listFileNames(directoryUri) {
      const prefix = directoryUri.endsWith('/') ? directoryUri : `${directoryUri}/`;
      return [...contents.keys()]
        .filter((uri) => uri.startsWith(prefix) && !uri.includes('/', prefix.length))
        .map((uri) => uri.slice(prefix.length));
    },
    readText: async (uri) => textDecoder.decode(getContent(uri)),
    readBytes: async (uri) => getContent(uri).slice(),
    openReader,
    openWriter,
    writeText: (uri, text) => setContent(uri, textEncoder.encode(text)),
    writeBytes: (uri, bytes) => setContent(uri, Uint8Array.from(bytes)),
    copyFile: async (sourceUri, destinationUri) =>
      setContent(destinationUri, getContent(sourceUri)),
    async moveFile(sourceUri, destinationUri) {
      const bytes = getContent(sourceUri);
      contents.delete(sourceUri);
      contents.set(destinationUri, bytes);
    },
    async deleteLargeFile(uri) {
      contents.delete(uri);
    },
    deleteFile(uri) {
      contents.delete(uri);
    },
  };
}
