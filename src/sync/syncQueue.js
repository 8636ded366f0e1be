import { changeTables } from '../store/tables';
import { runAndYield, splitIntoBatches } from '../store/timeSlicing';

const CORRECTION_BATCH_SIZE = 250;

function buildChanges(state, comparedTables, corrections) {
  const changes = { syncQueue: {}, itemPhotos: {} };
  for (const { kind, id, isQueued, uploadState } of corrections) {
    const record = state[kind][id];
    // An edit made since the comparison stays queued.
    if (record === comparedTables[kind][id]) {
      changes.syncQueue[id] = isQueued ? kind : undefined;
      if (uploadState && uploadState !== record.uploadState) {
        changes.itemPhotos[id] = { ...record, uploadState };
      }
    }
  }
  return changes;
}

/** Writes the queue entries and upload states that `compareWithCloud` found for `comparedTables`. */
export async function correctSyncQueue(store, comparedTables, corrections) {
  for (const batch of splitIntoBatches(corrections, CORRECTION_BATCH_SIZE)) {
    await runAndYield(() =>
      store.dispatch(changeTables(buildChanges(store.getState(), comparedTables, batch))),
    );
  }
}
