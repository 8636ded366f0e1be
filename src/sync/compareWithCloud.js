import { DRIVE_ERROR_CODES } from '../constants/cloudDrive';
import { RECORD_KINDS } from '../constants/records';
import { isLiveRecord } from '../domain/records';
import { compareVersions, getLocalVersion } from '../domain/recordVersions';
import { forEachInSlices } from '../store/timeSlicing';

async function forEachLocalId(tables, visitId) {
  for (const kind of RECORD_KINDS) {
    await forEachInSlices(Object.keys(tables[kind]), (id) => visitId(kind, id));
  }
  await forEachInSlices(Object.keys(tables.deletionIndex), (id) => {
    const { kind } = tables.deletionIndex[id];
    // A crash between two storage writes can leave an id in both tables.
    if (!tables[kind][id]) {
      visitId(kind, id);
    }
  });
}

function getListedUploadState({ isUploaded, uploadErrorCode }) {
  if (isUploaded) {
    return 'synced';
  }
  return uploadErrorCode && uploadErrorCode !== DRIVE_ERROR_CODES.unreachable
    ? 'failed'
    : 'pending';
}

function comparePhotoFile(photo, view, files) {
  const cloudPhoto = view.getPhoto(photo.id);
  if (cloudPhoto) {
    return { uploadState: getListedUploadState(cloudPhoto), needsUpload: false };
  }
  // Only a device that has the file can upload it.
  if (!files.hasFile(files.getDocumentUri(photo.localPath))) {
    return { uploadState: 'synced', needsUpload: false };
  }
  return { uploadState: photo.uploadState === 'failed' ? 'failed' : 'pending', needsUpload: true };
}

// A photo deleted with its return keeps its cloud file until the purge. The return may survive on
// a device that has the photo's record and has never downloaded the file.
function isPhotoFileObsolete(record) {
  return !isLiveRecord(record) && !record?.isCascadeDelete;
}

/**
 * Compares every local version in `tables` with the complete cloud `view`. Resolves to:
 * - `outgoing`: `{ kind, id }` of each version that is newer than the cloud's
 * - `photosToUpload`, `photoIdsToDelete`: the photo files that the cloud lacks or no longer needs
 * - `corrections`: `{ kind, id, isQueued, uploadState }` where the stored values are out of date
 */
export async function compareWithCloud(tables, view, files) {
  const plan = { outgoing: [], photosToUpload: [], photoIdsToDelete: [], corrections: [] };

  await forEachLocalId(tables, (kind, id) => {
    const record = tables[kind][id];
    const cloudDocument = view.getDocument(id);
    const order = cloudDocument
      ? compareVersions(getLocalVersion(tables, kind, id), cloudDocument.version)
      : 1;
    if (order > 0) {
      plan.outgoing.push({ kind, id });
    }

    const isPhoto = kind === 'itemPhotos';
    const photoFile = isPhoto && isLiveRecord(record) ? comparePhotoFile(record, view, files) : {};
    if (photoFile.needsUpload) {
      plan.photosToUpload.push(record);
    }
    if (isPhoto && order >= 0 && view.hasPhotoFiles(id) && isPhotoFileObsolete(record)) {
      plan.photoIdsToDelete.push(id);
    }

    const { uploadState } = photoFile;
    const isQueued =
      order > 0 || !cloudDocument.isUploaded || (uploadState ?? 'synced') !== 'synced';
    if (isQueued !== id in tables.syncQueue || uploadState !== record?.uploadState) {
      plan.corrections.push({ kind, id, isQueued, uploadState });
    }
  });

  await forEachInSlices(Object.keys(tables.syncQueue), (id) => {
    const kind = tables.syncQueue[id];
    if (!tables[kind][id] && !tables.deletionIndex[id]) {
      plan.corrections.push({ kind, id, isQueued: false });
    }
  });
  return plan;
}
