import { FORMAT_VERSION, RECORD_KINDS } from '../constants/records';
import { isLiveRecord } from '../domain/records';
import { isValidRecord } from '../domain/recordSchemas';
import { getTemporaryUri } from '../store/temporaryFiles';
import { forEachInSlices } from '../store/timeSlicing';
import { assertFreeSpace, assertWithinLimit, BackupError, toBackupError } from './BackupError';
import {
  buildImageEntryName,
  DOCUMENT_ENTRY_NAME,
  FORMAT_NAME,
  MAX_ARCHIVE_BYTE_COUNT,
  MAX_DOCUMENT_BYTE_COUNT,
  MAX_UNPACKED_BYTE_COUNT,
} from './backupFormat';
import { createDocumentParser } from './documentJson';
import { getImageByteCount, hasMatchingImage } from './photoFiles';
import { writeTemporaryFile } from './writeTemporaryFile';
import { readZipEntries } from './zipDirectory';
import { readZipEntry, readZipEntryWithCrc } from './zipReader';

/** A desktop can put the backup in a directory when it zips it again. */
function findDocumentEntry(entries) {
  const documentEntries = entries.filter(
    ({ name }) => name === DOCUMENT_ENTRY_NAME || name.endsWith(`/${DOCUMENT_ENTRY_NAME}`),
  );
  if (documentEntries.length !== 1) {
    const code = documentEntries.length === 0 ? 'foreign' : 'multipleBackups';
    throw new BackupError(code, `${documentEntries.length} entries named ${DOCUMENT_ENTRY_NAME}`);
  }
  return documentEntries[0];
}

function validateHeader(backupDocument) {
  if (backupDocument?.format !== FORMAT_NAME) {
    throw new BackupError('foreign', `format is not ${FORMAT_NAME}`);
  }
  const { formatVersion, createdAt } = backupDocument;
  if (formatVersion > FORMAT_VERSION) {
    throw new BackupError('newerFormat', `formatVersion=${formatVersion} > ${FORMAT_VERSION}`);
  }
  const hasArrays = [...RECORD_KINDS, 'photoIdsWithoutImage'].every((name) =>
    Array.isArray(backupDocument[name]),
  );
  const hasTimestamp = Number.isInteger(createdAt) && !Number.isNaN(new Date(createdAt).getTime());
  if (formatVersion !== FORMAT_VERSION || !hasTimestamp || !hasArrays) {
    throw new BackupError('damagedDocument', 'a top-level field is missing or invalid');
  }
}

async function readDocument(reader, entry, task) {
  assertWithinLimit(entry.byteCount, MAX_DOCUMENT_BYTE_COUNT, 'documentTooLarge');
  const parser = createDocumentParser();
  await readZipEntryWithCrc({ reader, entry, task, onChunk: parser.pushBytes });
  const backupDocument = parser.finish();
  validateHeader(backupDocument);

  const recordIds = new Set();
  for (const kind of RECORD_KINDS) {
    await forEachInSlices(backupDocument[kind], (record) => {
      if (!isValidRecord(kind, record) || recordIds.has(record.id)) {
        throw new BackupError('damagedDocument', `invalid or duplicate ${kind} id=${record?.id}`);
      }
      recordIds.add(record.id);
    });
  }
  return backupDocument;
}

async function extractImage({ files, reader, entry, photo, uri, task }) {
  if (!entry) {
    throw new BackupError('missingImage', `no entry for photo id=${photo.id}`);
  }
  if (entry.byteCount !== getImageByteCount(photo)) {
    throw new BackupError('damagedImage', `byteCount=${entry.byteCount} of photo id=${photo.id}`);
  }
  await writeTemporaryFile(files, uri, (writer) =>
    readZipEntry({ reader, entry, task, onChunk: writer.writeBytes }),
  );
  await task.advance();
  if (!hasMatchingImage(files, uri, photo)) {
    throw new BackupError('damagedImage', `md5 mismatch of photo id=${photo.id}`);
  }
}

async function readArchive({ files, reader, archiveByteCount, addImageUri, task }) {
  const entries = await readZipEntries(reader, archiveByteCount, task);
  const unpackedByteCount = entries.reduce((sum, entry) => sum + entry.byteCount, 0);
  const documentEntry = findDocumentEntry(entries);
  assertWithinLimit(unpackedByteCount, MAX_UNPACKED_BYTE_COUNT, 'unpackedTooLarge');

  task.startPhase('checking', unpackedByteCount);
  const backupDocument = await readDocument(reader, documentEntry, task);
  assertFreeSpace(files, unpackedByteCount);

  const entriesByName = new Map(entries.map((entry) => [entry.name, entry]));
  const directoryPrefix = documentEntry.name.slice(0, -DOCUMENT_ENTRY_NAME.length);
  const photoIdsWithoutImage = new Set(backupDocument.photoIdsWithoutImage);
  for (const photo of backupDocument.itemPhotos) {
    if (isLiveRecord(photo) && !photoIdsWithoutImage.has(photo.id)) {
      const entry = entriesByName.get(directoryPrefix + buildImageEntryName(photo));
      await extractImage({ files, reader, entry, photo, uri: addImageUri(photo), task });
    }
  }
  return backupDocument;
}

/** A content URI may be a stream, and the zip directory needs random access. */
async function copyToCache(pickedDocument, archiveUri, files) {
  assertWithinLimit(pickedDocument.byteCount, MAX_ARCHIVE_BYTE_COUNT, 'archiveTooLarge');
  if (pickedDocument.isTemporaryCopy) {
    await files.moveFile(pickedDocument.uri, archiveUri);
  } else {
    assertFreeSpace(files, pickedDocument.byteCount);
    await files.copyFile(pickedDocument.uri, archiveUri);
  }
}

/** Deletes the unpacked images of a result of `readBackup`. */
export function discardBackup({ imageUris }, files) {
  return forEachInSlices(imageUris.values(), files.deleteFile);
}

/**
 * Validates the result of `documentPicker.pickDocument` and unpacks its images into the cache,
 * without changing the user's data. Resolves to the document's fields and `imageUris`, which maps
 * a photo id to its unpacked file. Pass the result to `discardBackup` afterwards.
 */
export async function readBackup(pickedDocument, { files, ids }, task) {
  const fileNamePrefix = ids.createId();
  const archiveUri = getTemporaryUri(files, `${fileNamePrefix}.zip`);
  const imageUris = new Map();
  // The path comes from a validated UUID and never from an entry name.
  function addImageUri(photo) {
    imageUris.set(photo.id, getTemporaryUri(files, `${fileNamePrefix}_${photo.id}`));
    return imageUris.get(photo.id);
  }

  let reader;
  try {
    task.startPhase('opening');
    await task.waitFor(copyToCache(pickedDocument, archiveUri, files));
    const archiveByteCount = files.getByteCount(archiveUri);
    assertWithinLimit(archiveByteCount, MAX_ARCHIVE_BYTE_COUNT, 'archiveTooLarge');
    reader = files.openReader(archiveUri);
    const backupDocument = await readArchive({
      files,
      reader,
      archiveByteCount,
      addImageUri,
      task,
    });
    return { ...backupDocument, imageUris };
  } catch (error) {
    const backupError = toBackupError(error, files);
    await discardBackup({ imageUris }, files);
    throw backupError;
  } finally {
    reader?.close();
    await files.deleteLargeFile(archiveUri);
    if (pickedDocument.isTemporaryCopy) {
      await files.deleteLargeFile(pickedDocument.uri);
    }
  }
}
