import { SUPERSEDED_FILE_RETENTION_MS } from '../../constants/sync';
import { isValidRecord } from '../../domain/recordSchemas';
import { compareVersions, getRecordVersion, hashText } from '../../domain/recordVersions';

// A provider may serve a file before it has all of its content, so a bad file is read again.
const BAD_FILE_RETRY_DELAY_MS = 5 * 60 * 1000;

function parseRecord(file, text) {
  try {
    const record = JSON.parse(text);
    const isIntact =
      isValidRecord(file.kind, record) &&
      record.id === file.id &&
      compareVersions(getRecordVersion(record), file.version) === 0;
    return isIntact ? record : undefined;
  } catch {
    return undefined;
  }
}

/**
 * Reads and validates listed files, and remembers the results until the next launch.
 * A read resolves to `{ status: 'valid', content }`, `{ status: 'pending' }` or `{ status: 'bad' }`.
 */
export function createFileReader({ drive, files, clock, createTransferUri }) {
  const retryTimesByFileId = new Map();
  const verifiedFileIds = new Set();
  const damagedFileIds = new Set();

  /** A device that holds the content never reads the file, but writes it again once it is gone. */
  async function deleteWhenDamagedTwice(file) {
    const isEstablished = clock.now() - file.createdAt >= SUPERSEDED_FILE_RETENTION_MS;
    if (isEstablished && damagedFileIds.has(file.fileId)) {
      // After a failure, the next read tries again.
      await drive.deleteFile(file.fileId).catch(() => {});
    }
    damagedFileIds.add(file.fileId);
  }

  /** `loadContent` resolves to `{ content }` for a valid file, and otherwise to `{ isDamaged }`. */
  async function readFile(file, uri, loadContent) {
    const copyResult = await drive.copyFileToLocal(file.fileId, uri);
    if (copyResult === 'pending') {
      return { status: 'pending' };
    }
    const hasExpectedSize =
      copyResult === 'copied' && files.getByteCount(uri) === file.expectedByteCount;
    const { content, isDamaged } = hasExpectedSize ? await loadContent(file, uri) : {};
    if (isDamaged) {
      await deleteWhenDamagedTwice(file);
    }
    if (content === undefined) {
      retryTimesByFileId.set(file.fileId, clock.now() + BAD_FILE_RETRY_DELAY_MS);
      return { status: 'bad' };
    }
    verifiedFileIds.add(file.fileId);
    return { status: 'valid', content };
  }

  async function loadDocument(file, uri) {
    // On iOS, readText throws for invalid UTF-8, which would look like a failure of the drive.
    const text = new TextDecoder().decode(await files.readBytes(uri));
    const content = parseRecord(file, text);
    return content ? { content } : { isDamaged: hashText(text) !== file.version.contentHash };
  }

  function loadPhoto(file, uri) {
    return files.getMd5(uri) === file.md5 ? { content: uri } : { isDamaged: true };
  }

  /** The content is the record. */
  async function readDocument(file) {
    const uri = createTransferUri();
    try {
      return await readFile(file, uri, loadDocument);
    } finally {
      files.deleteFile(uri);
    }
  }

  /** The content is the URI of a temporary file, which the caller moves or deletes. */
  async function readPhoto(file) {
    const uri = createTransferUri();
    let result;
    try {
      result = await readFile(file, uri, loadPhoto);
      return result;
    } finally {
      if (result?.status !== 'valid') {
        files.deleteFile(uri);
      }
    }
  }

  /** True when any known size matches the name and no recent read has failed. */
  function isValid(file) {
    const retryAt = retryTimesByFileId.get(file.fileId);
    return (
      (file.byteCount ?? file.expectedByteCount) === file.expectedByteCount &&
      (retryAt === undefined || retryAt <= clock.now())
    );
  }

  /** Without a listed size, only a read shows that a file is not truncated. */
  const isVerified = (file) => file.byteCount !== null || verifiedFileIds.has(file.fileId);

  async function verifyFile(file) {
    const result = await (file.cloudAssetRef ? readPhoto(file) : readDocument(file));
    if (file.cloudAssetRef && result.status === 'valid') {
      files.deleteFile(result.content);
    }
    return result.status;
  }

  /** Resolves to the first of `listedFiles` that is valid and verified, or to undefined. */
  async function findVerifiedFile(listedFiles) {
    for (const file of listedFiles.filter(isValid)) {
      const status = isVerified(file) ? 'valid' : await verifyFile(file);
      if (status !== 'bad') {
        return status === 'valid' ? file : undefined;
      }
    }
    return undefined;
  }

  return { readDocument, readPhoto, isValid, isVerified, findVerifiedFile };
}
