import { REWRITE_DELAY_MS } from '../constants/sync';
import { rebuildTombstone } from '../domain/deletionIndex';
import { splitIntoBatches } from '../store/timeSlicing';
import { reportProgress } from './transferProgress';

const PUSH_BATCH_SIZE = 25;

export function createRecordPusher({ store, cloudStore, clock }) {
  // record id → { updatedAt, pushedAt } of the last write
  const lastPushes = new Map();

  function getOutgoingRecord({ kind, id }) {
    const state = store.getState();
    return { kind, record: state[kind][id] ?? rebuildTombstone(id, state.deletionIndex[id]) };
  }

  function isDue({ record }) {
    const lastPush = lastPushes.get(record.id);
    return (
      lastPush?.updatedAt !== record.updatedAt ||
      Math.abs(clock.now() - lastPush.pushedAt) >= REWRITE_DELAY_MS
    );
  }

  /** Writes the current version of each `{ kind, id }`. Resolves to the number of writes. */
  async function pushRecords(outgoing) {
    let completedCount = 0;
    let writeCount = 0;
    for (const batch of splitIntoBatches(outgoing, PUSH_BATCH_SIZE)) {
      const records = batch.map(getOutgoingRecord).filter(isDue);
      completedCount += batch.length;
      if (records.length > 0) {
        await cloudStore.pushRecords(records);
        for (const { record } of records) {
          lastPushes.set(record.id, { updatedAt: record.updatedAt, pushedAt: clock.now() });
        }
        writeCount += records.length;
        reportProgress(store, 'upload', { completedCount, totalCount: outgoing.length });
      }
    }
    return writeCount;
  }

  return { pushRecords, cancelRetryDelays: () => lastPushes.clear() };
}
