import { getLocalVersion } from '../domain/recordVersions';
import { mergeRecords } from '../store/mergeRecords';
import { flushWrites } from '../store/storageThunks';
import { compareWithCloud } from './compareWithCloud';
import { correctSyncQueue } from './syncQueue';
import { reportProgress } from './transferProgress';

/** Pulls, and compares the result with a complete listing. `plan` is absent otherwise. */
async function pullAndCompare({ store, cloudStore, files }, previousToken) {
  const pull = await cloudStore.pullChanges(previousToken, {
    getLocalVersion: (kind, id) => getLocalVersion(store.getState(), kind, id),
    isQueued: (id) => id in store.getState().syncQueue,
    async onRecords(recordsByKind, counts) {
      await store.dispatch(mergeRecords(recordsByKind, { isFromCloud: true }));
      reportProgress(store, 'download', counts);
    },
  });
  if (!pull.view?.isComplete) {
    return pull;
  }
  const comparedTables = store.getState();
  const plan = await compareWithCloud(comparedTables, pull.view, files);
  await correctSyncQueue(store, comparedTables, plan.corrections);
  // A device whose storage is full still pushes, which is then the only way to keep its edits.
  const isDurable = await store.dispatch(flushWrites()).then(
    () => true,
    () => false,
  );
  return { ...pull, token: isDurable ? pull.token : null, comparedTables, plan, isDurable };
}

/**
 * Pulls and pushes once. Resolves to the result of `pullChanges`. After a complete listing it also
 * has `comparedTables`, `photoUploads` and `isSettled`, which is true when another exchange with the
 * same tables and `token` would have nothing to do.
 */
export async function exchangeChanges(context, previousToken) {
  const pull = await pullAndCompare(context, previousToken);
  if (!pull.plan) {
    return pull;
  }
  const { outgoing, photosToUpload, photoIdsToDelete } = pull.plan;

  // Deletions go first, because a full cloud accepts the writes only after them.
  let deletionError;
  for (const photoId of pull.isDurable ? photoIdsToDelete : []) {
    deletionError ??= await context.cloudStore.deletePhoto(photoId).catch((error) => error);
  }
  const writeCount = await context.recordPusher.pushRecords(outgoing);
  const photoUploads = await context.photoUploader.uploadPhotos(photosToUpload);

  // Only a listing shows whether a write is complete and uploaded.
  const hasWritten = writeCount + photoUploads.uploadCount > 0;
  const result = hasWritten ? await pullAndCompare(context, null) : pull;
  const error = result.error ?? deletionError;
  return {
    ...result,
    error,
    photoUploads,
    isSettled: !hasWritten && !error && outgoing.length === 0,
  };
}
