import { rebuildTombstone } from '../domain/deletionIndex';
import { getLocalVersion } from '../domain/recordVersions';
import { mergeRecords } from '../store/mergeRecords';
import { flushWrites } from '../store/storageThunks';
import { setSyncStatus } from '../store/syncStatusSlice';
import { splitIntoBatches } from '../store/timeSlicing';
import { compareWithCloud } from './compareWithCloud';
import { correctSyncQueue } from './syncQueue';

// A transfer that fits in one batch ends too soon to show progress.
const PUSH_BATCH_SIZE = 25;

function reportProgress(store, direction, counts) {
  if (counts.totalCount > PUSH_BATCH_SIZE) {
    store.dispatch(setSyncStatus({ progress: { direction, ...counts } }));
  }
}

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

async function pushOutgoing({ store, cloudStore }, outgoing) {
  let completedCount = 0;
  for (const batch of splitIntoBatches(outgoing, PUSH_BATCH_SIZE)) {
    const state = store.getState();
    await cloudStore.pushRecords(
      batch.map(({ kind, id }) => ({
        kind,
        record: state[kind][id] ?? rebuildTombstone(id, state.deletionIndex[id]),
      })),
    );
    completedCount += batch.length;
    reportProgress(store, 'upload', { completedCount, totalCount: outgoing.length });
  }
}

/**
 * Pulls and pushes once. `context` is `{ store, cloudStore, files, photoUploader }`. Resolves to the
 * result of `pullChanges`, plus `comparedTables` and `photoUploads` after a complete listing, and
 * `isSettled` when another exchange with the same tables and `token` would have nothing to do.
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
  await pushOutgoing(context, outgoing);
  const photoUploads = await context.photoUploader.uploadPhotos(photosToUpload);

  // Only a listing shows whether a write is complete and uploaded.
  const hasWritten = outgoing.length + photoUploads.uploadCount > 0;
  const result = hasWritten ? await pullAndCompare(context, null) : pull;
  const error = result.error ?? deletionError;
  return { ...result, error, photoUploads, isSettled: !hasWritten && !error };
}
