import { FORMAT_VERSION, RECORD_KINDS } from '../constants/records';
import { toCalendarDate } from '../domain/calendarDates';
import { isLiveRecord } from '../domain/records';
import { isValidRecord } from '../domain/recordSchemas';
import { omitDeviceOnlyFields } from '../domain/recordVersions';
import { getTemporaryUri } from '../store/temporaryFiles';
import { forEachInSlices } from '../store/timeSlicing';
import { assertFreeSpace, assertWithinLimit, BackupError } from './BackupError';
import {
  buildImageEntryName,
  DOCUMENT_ENTRY_NAME,
  FORMAT_NAME,
  MAX_ARCHIVE_BYTE_COUNT,
  MAX_DOCUMENT_BYTE_COUNT,
} from './backupFormat';
import { TYPICAL_RECORD_BYTE_COUNT, writeDocument } from './documentJson';
import { downloadMissingImages } from './downloadMissingImages';
import { getImageByteCount, getPhotoUri, hasMatchingImage } from './photoFiles';
import { writeTemporaryFile } from './writeTemporaryFile';
import { createZipWriter } from './zipWriter';

const CHUNK_BYTE_COUNT = 32 * 1024;

/** Resolves to false, and writes nothing, when the file is missing or damaged. */
async function writeImage({ zip, photo, files, task }) {
  const uri = getPhotoUri(files, photo);
  if (!hasMatchingImage(files, uri, photo)) {
    await task.advance(getImageByteCount(photo));
    return false;
  }
  // An open file stays readable when sync deletes its photo.
  const reader = files.openReader(uri);
  try {
    const entry = zip.openEntry(buildImageEntryName(photo));
    await task.advance();
    for (let offset = 0; offset < getImageByteCount(photo); offset += CHUNK_BYTE_COUNT) {
      const chunk = reader.readBytes(CHUNK_BYTE_COUNT);
      entry.writeBytes(chunk);
      await task.advance(chunk.length);
    }
    entry.close();
  } finally {
    reader.close();
  }
  return true;
}

function serializeValidRecord(kind, record) {
  if (!isValidRecord(kind, record)) {
    throw new BackupError('failed', `invalid ${kind} id=${record.id}`);
  }
  return JSON.stringify(omitDeviceOnlyFields(record));
}

async function writeArchive({ writer, recordsByKind, photos, createdAt, files, task }) {
  const zip = createZipWriter(writer);
  const omittedPhotos = [];
  for (const photo of photos) {
    if (!(await writeImage({ zip, photo, files, task }))) {
      omittedPhotos.push(photo);
    }
  }

  const entry = zip.openEntry(DOCUMENT_ENTRY_NAME);
  const textEncoder = new TextEncoder();
  await writeDocument({
    header: {
      format: FORMAT_NAME,
      formatVersion: FORMAT_VERSION,
      createdAt,
      photoIdsWithoutImage: omittedPhotos.map((photo) => photo.id),
    },
    recordsByKind,
    serializeRecord: serializeValidRecord,
    writeText: (text) => entry.writeBytes(textEncoder.encode(text)),
    task,
  });
  assertWithinLimit(entry.close(), MAX_DOCUMENT_BYTE_COUNT, 'tooManyRecords');

  const byteCount = zip.finish();
  assertWithinLimit(byteCount, MAX_ARCHIVE_BYTE_COUNT, 'tooManyPhotos');
  return { byteCount, omittedPhotos };
}

/**
 * Writes every record of `state` and every image to a temporary zip file.
 * `omittedPhotos` are those whose image is not on this device, even after `requestPhotoDownload`.
 */
export async function createBackup(state, { files, clock, requestPhotoDownload }, task) {
  const createdAt = clock.now();
  const recordsByKind = {};
  for (const kind of RECORD_KINDS) {
    recordsByKind[kind] = Object.values(state[kind]);
    await task.advance();
  }
  const photos = recordsByKind.itemPhotos.filter(isLiveRecord);
  let imageByteCount = 0;
  await forEachInSlices(photos, (photo) => {
    imageByteCount += getImageByteCount(photo);
  });
  assertWithinLimit(imageByteCount, MAX_ARCHIVE_BYTE_COUNT, 'tooManyPhotos');
  await downloadMissingImages({ photos, files, clock, requestPhotoDownload, task });

  const recordCount = RECORD_KINDS.reduce((sum, kind) => sum + recordsByKind[kind].length, 0);
  const estimatedByteCount = imageByteCount + recordCount * TYPICAL_RECORD_BYTE_COUNT;
  const fileName = `Boxback-backup-${toCalendarDate(createdAt)}.zip`;
  const uri = getTemporaryUri(files, fileName);
  // An earlier backup of the same day must not count against the free space.
  await files.deleteLargeFile(uri);
  assertFreeSpace(files, estimatedByteCount);
  task.startPhase('writing', estimatedByteCount);
  const { byteCount, omittedPhotos } = await writeTemporaryFile(files, uri, (writer) =>
    writeArchive({ writer, recordsByKind, photos, createdAt, files, task }),
  );
  // The user cannot see a photo whose return is deleted or has not synced yet.
  const isVisible = (photo) => isLiveRecord(state.returnItems[photo.returnId]);
  return { uri, fileName, byteCount, omittedPhotos: omittedPhotos.filter(isVisible) };
}
