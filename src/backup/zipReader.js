import { BackupError } from './BackupError';
import { loadFflate } from './loadFflate';
import { seekEntryData } from './zipDirectory';

const STORE_METHOD = 0;
const DEFLATE_METHOD = 8;
const STORED_CHUNK_BYTE_COUNT = 32 * 1024;
// Deflate expands its input up to 1,032 times, so a small input bounds each step's output.
const DEFLATED_CHUNK_BYTE_COUNT = 4 * 1024;

/** Returns a function that maps each packed chunk to the bytes that it unpacks to. */
function createInflater() {
  const { Inflate } = loadFflate();
  let output;
  const stream = new Inflate((bytes) => {
    output = bytes;
  });
  return function inflateChunk(chunk, isFinal) {
    try {
      stream.push(chunk, isFinal);
    } catch (error) {
      throw new BackupError('damagedArchive', `inflate failed: ${error.message}`);
    }
    return output;
  };
}

function assertSupported({ isEncrypted, compressionMethod }) {
  if (isEncrypted) {
    throw new BackupError('encrypted', 'entry has the encryption flag');
  }
  if (compressionMethod !== STORE_METHOD && compressionMethod !== DEFLATE_METHOD) {
    throw new BackupError('unsupportedCompression', `compressionMethod=${compressionMethod}`);
  }
}

/** Passes the unpacked bytes to `onChunk`, and never more than the entry declares. */
export async function readZipEntry({ reader, entry, task, onChunk }) {
  assertSupported(entry);
  const inflateChunk = entry.compressionMethod === DEFLATE_METHOD ? createInflater() : null;
  const chunkByteCount = inflateChunk ? DEFLATED_CHUNK_BYTE_COUNT : STORED_CHUNK_BYTE_COUNT;
  seekEntryData(reader, entry);

  let unpackedByteCount = 0;
  for (let offset = 0; offset < entry.packedByteCount; offset += chunkByteCount) {
    const remainingByteCount = entry.packedByteCount - offset;
    const packedChunk = reader.readBytes(Math.min(chunkByteCount, remainingByteCount));
    const isFinal = remainingByteCount <= chunkByteCount;
    const chunk = inflateChunk ? inflateChunk(packedChunk, isFinal) : packedChunk;
    unpackedByteCount += chunk.length;
    if (unpackedByteCount > entry.byteCount) {
      break;
    }
    onChunk(chunk);
    await task.advance(chunk.length);
  }
  if (unpackedByteCount !== entry.byteCount) {
    throw new BackupError(
      'damagedArchive',
      `unpackedByteCount=${unpackedByteCount} differs from byteCount=${entry.byteCount}`,
    );
  }
}

/** `readZipEntry` for an entry that has no other checksum than the zip file's CRC-32. */
export async function readZipEntryWithCrc({ onChunk, ...options }) {
  // fflate exposes its CRC-32 only through this class.
  const { ZipPassThrough } = loadFflate();
  const crcStream = new ZipPassThrough(options.entry.name);
  crcStream.ondata = (_error, chunk) => onChunk(chunk);
  await readZipEntry({ ...options, onChunk: (chunk) => crcStream.push(chunk) });
  crcStream.push(new Uint8Array(0), true);
  if (crcStream.crc >>> 0 !== options.entry.crc) {
    throw new BackupError('damagedArchive', `content does not match crc=${options.entry.crc}`);
  }
}
