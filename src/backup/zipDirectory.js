// Reads a zip file's central directory (PKWARE APPNOTE 4.3.12 to 4.3.16). fflate has no random
// access: unzipSync needs the whole file in memory, and Unzip ends an entry at the first bytes that
// resemble a data descriptor, which a stored image can contain.
import { BackupError } from './BackupError';

const LOCAL_HEADER = { signature: 0x04034b50, byteCount: 30 };
const DIRECTORY_HEADER = { signature: 0x02014b50, byteCount: 46 };
const END_RECORD = { signature: 0x06054b50, byteCount: 22 };
const ZIP64_LOCATOR = { signature: 0x07064b50, byteCount: 20 };
const ZIP64_END_RECORD = { signature: 0x06064b50, byteCount: 56 };

const ZIP64_EXTRA_ID = 1;
const ZIP64_PLACEHOLDER = 0xffffffff;
// In the order in which the zip64 extra field stores them.
const ZIP64_FIELD_NAMES = ['byteCount', 'packedByteCount', 'headerOffset'];
const ENCRYPTION_FLAG = 1;
const MAX_COMMENT_BYTE_COUNT = 0xffff;
// More than the entries of the largest backup document need.
const MAX_DIRECTORY_BYTE_COUNT = 64_000_000;

const getUint16 = (view, offset) => view.getUint16(offset, true);
const getUint32 = (view, offset) => view.getUint32(offset, true);
const getUint64 = (view, offset) => getUint32(view, offset) + getUint32(view, offset + 4) * 2 ** 32;

function readView(reader, offset, byteCount) {
  reader.seek(offset);
  const bytes = reader.readBytes(byteCount);
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

function hasRecord(view, offset, { signature, byteCount }) {
  return (
    offset >= 0 && offset + byteCount <= view.byteLength && getUint32(view, offset) === signature
  );
}

function assertRecord(view, offset, record) {
  if (!hasRecord(view, offset, record)) {
    throw new BackupError('damagedArchive', `signature=0x${record.signature.toString(16)} missing`);
  }
}

function findEndRecordOffset(tail) {
  for (let offset = tail.byteLength - END_RECORD.byteCount; offset >= 0; offset -= 1) {
    if (tail.getUint32(offset, true) === END_RECORD.signature) {
      return offset;
    }
  }
  return -1;
}

function locateDirectory(reader, archiveByteCount) {
  const tailByteCount = ZIP64_LOCATOR.byteCount + END_RECORD.byteCount + MAX_COMMENT_BYTE_COUNT;
  const tail = readView(reader, Math.max(0, archiveByteCount - tailByteCount), tailByteCount);
  const endOffset = findEndRecordOffset(tail);
  if (endOffset === -1) {
    const head = readView(reader, 0, 4);
    const isZip = head.byteLength === 0 || hasRecord(head, 0, { ...LOCAL_HEADER, byteCount: 4 });
    throw new BackupError(isZip ? 'truncated' : 'notZip', 'end of central directory not found');
  }
  const locatorOffset = endOffset - ZIP64_LOCATOR.byteCount;
  if (!hasRecord(tail, locatorOffset, ZIP64_LOCATOR)) {
    return { byteCount: getUint32(tail, endOffset + 12), offset: getUint32(tail, endOffset + 16) };
  }
  const recordOffset = Math.min(getUint64(tail, locatorOffset + 8), archiveByteCount);
  const record = readView(reader, recordOffset, ZIP64_END_RECORD.byteCount);
  assertRecord(record, 0, ZIP64_END_RECORD);
  return { byteCount: getUint64(record, 40), offset: getUint64(record, 48) };
}

function applyZip64Field(entry, view, startOffset, endOffset) {
  let offset = startOffset;
  while (offset + 4 <= endOffset && getUint16(view, offset) !== ZIP64_EXTRA_ID) {
    offset += 4 + getUint16(view, offset + 2);
  }
  offset += 4;
  for (const name of ZIP64_FIELD_NAMES) {
    if (entry[name] === ZIP64_PLACEHOLDER && offset + 8 <= endOffset) {
      entry[name] = getUint64(view, offset);
      offset += 8;
    }
  }
}

function parseEntry(view, offset) {
  assertRecord(view, offset, DIRECTORY_HEADER);
  const nameOffset = offset + DIRECTORY_HEADER.byteCount;
  const extraOffset = nameOffset + getUint16(view, offset + 28);
  const commentOffset = extraOffset + getUint16(view, offset + 30);
  const nextOffset = commentOffset + getUint16(view, offset + 32);
  if (nextOffset > view.byteLength) {
    throw new BackupError('damagedArchive', `entry at offset=${offset} overruns the directory`);
  }
  const nameBytes = new Uint8Array(
    view.buffer,
    view.byteOffset + nameOffset,
    extraOffset - nameOffset,
  );
  const entry = {
    // Names are only compared, so their encoding is irrelevant. Windows tools write backslashes.
    name: String.fromCharCode.apply(null, nameBytes).replaceAll('\\', '/'),
    isEncrypted: (getUint16(view, offset + 8) & ENCRYPTION_FLAG) !== 0,
    compressionMethod: getUint16(view, offset + 10),
    crc: getUint32(view, offset + 16),
    packedByteCount: getUint32(view, offset + 20),
    byteCount: getUint32(view, offset + 24),
    headerOffset: getUint32(view, offset + 42),
  };
  applyZip64Field(entry, view, extraOffset, commentOffset);
  return { entry, nextOffset };
}

/** Returns the entries of the zip file that `reader` has open. */
export async function readZipEntries(reader, archiveByteCount, task) {
  const directory = locateDirectory(reader, archiveByteCount);
  if (directory.offset + directory.byteCount > archiveByteCount) {
    throw new BackupError('damagedArchive', `directory offset=${directory.offset} is out of range`);
  }
  if (directory.byteCount > MAX_DIRECTORY_BYTE_COUNT) {
    throw new BackupError('foreign', `directory byteCount=${directory.byteCount} is too large`);
  }
  const view = readView(reader, directory.offset, directory.byteCount);
  const entries = [];
  for (let offset = 0; offset < view.byteLength;) {
    const { entry, nextOffset } = parseEntry(view, offset);
    if (entry.headerOffset + entry.packedByteCount > directory.offset) {
      throw new BackupError('damagedArchive', `headerOffset=${entry.headerOffset} is out of range`);
    }
    entries.push(entry);
    offset = nextOffset;
    await task.advance();
  }
  return entries;
}

/** The local header's name and extra field can differ in length from the directory's. */
export function seekEntryData(reader, entry) {
  const header = readView(reader, entry.headerOffset, LOCAL_HEADER.byteCount);
  assertRecord(header, 0, LOCAL_HEADER);
  reader.seek(
    entry.headerOffset + LOCAL_HEADER.byteCount + getUint16(header, 26) + getUint16(header, 28),
  );
}
