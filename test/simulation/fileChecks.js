import { RECORD_KINDS } from '../../src/constants/records';
import { TOMBSTONE_RETENTION_MS } from '../../src/constants/sync';
import { isLiveRecord } from '../../src/domain/records';
import { getSurvivingChildren, isDirectDeletion } from './recordChecks';
import { getVisibleRecords } from './userActions';

const UUID_PATTERN = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/;

const isPhotoName = (name) => name.endsWith('.jpg');

/** Returns a map from photo id to the last time that the cloud had an intact file of the photo. */
export function observeCloudPhotos(cloud) {
  const lastSeenTimes = new Map();
  const { writeFile, deleteFile } = cloud;
  function markSeen(file) {
    const photoId = file && isPhotoName(file.name) && UUID_PATTERN.exec(file.name)[0];
    if (photoId && file.bytes.length === photoId.length) {
      lastSeenTimes.set(photoId, Date.now());
    }
  }
  cloud.writeFile = (fileId, file) => {
    markSeen(file);
    return writeFile(fileId, file);
  };
  cloud.deleteFile = (fileId) => {
    markSeen(cloud.files.get(fileId));
    return deleteFile(fileId);
  };
  return lastSeenTimes;
}

/**
 * True when a user's deletion removed the last copy of the file: the user deleted the photo, or
 * deleted its return and the cloud's copy did not exist, was emptied or reached its purge.
 */
function wasDeletedByUser({ history, cloudPhotoTimes, maxClockSkewMs }, photo) {
  const edits = history.editsById.get(photo.id);
  if (edits.some(isDirectDeletion)) {
    return true;
  }
  const tombstones = history.cascadeTombstonesById.get(photo.id);
  const isHeldBySurvivor = getSurvivingChildren(history, photo.returnId).some(
    ({ id, hasFile }) => id === photo.id && hasFile,
  );
  if (!tombstones || isHeldBySurvivor) {
    return false;
  }
  const purgeAt =
    Math.min(...tombstones.map(({ updatedAt }) => updatedAt)) + TOMBSTONE_RETENTION_MS;
  const lastSeenAt = cloudPhotoTimes.get(photo.id);
  return (
    lastSeenAt === undefined ||
    lastSeenAt >= purgeAt - maxClockSkewMs ||
    history.emptiedCloudTimes.some((emptiedAt) => emptiedAt >= lastSeenAt)
  );
}

/** Checks that `device` can download each visible photo. Resolves to the photo counts. */
export async function checkPhotos(world, { app, files }) {
  const photos = getVisibleRecords(app.store.getState(), 'itemPhotos');
  let deletedFileCount = 0;
  for (const photo of photos) {
    const result = await world.time.waitFor(app.controller.requestPhotoDownload(photo.id));
    const isDownloaded = result === 'downloaded';
    if (
      isDownloaded &&
      (await files.readText(files.getDocumentUri(photo.localPath))) === photo.id
    ) {
      continue;
    }
    if (!isDownloaded && wasDeletedByUser(world, photo)) {
      deletedFileCount += 1;
    } else {
      world.reportFailure('lostPhoto', `a photo has no file (${photo.id})`);
    }
  }
  return { photoCount: photos.length, deletedFileCount };
}

/** Checks the cloud and the devices once every retention period has passed. */
export function checkCleanup({ cloud, devices, foreignFileIds, reportFailure }) {
  const state = devices[0].app.store.getState();
  const documentIds = new Set();
  for (const [fileId, { name }] of cloud.files) {
    if (foreignFileIds.has(fileId)) {
      continue;
    }
    const [id] = UUID_PATTERN.exec(name);
    if (isPhotoName(name)) {
      if (!isLiveRecord(state.itemPhotos[id])) {
        reportFailure('cleanup', `a deleted photo is still in the cloud (${name})`);
      }
    } else if (documentIds.has(id)) {
      reportFailure('cleanup', `a superseded document is still in the cloud (${id})`);
    } else {
      documentIds.add(id);
    }
  }
  for (const { name, app } of devices) {
    const tables = app.store.getState();
    const hasHiddenRecords = (kind) =>
      getVisibleRecords(tables, kind).length !== Object.keys(tables[kind]).length;
    if (RECORD_KINDS.some(hasHiddenRecords)) {
      reportFailure('cleanup', `${name} still has a tombstone or a child of a purged return`);
    }
  }
  if ([...foreignFileIds].some((fileId) => !cloud.files.has(fileId))) {
    reportFailure('cleanup', 'a file that is not ours was deleted');
  }
}
