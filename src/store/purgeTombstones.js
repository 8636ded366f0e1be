import { RECORD_KINDS } from '../constants/records';
import { buildDeletionIndexEntry, isExpiredTombstone } from '../domain/deletionIndex';
import { createChildTombstone, isLiveRecord } from '../domain/records';
import { saveRecords } from './saveRecords';
import { changeTables } from './tables';
import { forEachInSlices, runAndYield, splitIntoBatches } from './timeSlicing';

const PURGE_BATCH_SIZE = 250;

function purgeBatch(kind, ids, now) {
  return (dispatch, getState) => {
    const changes = { [kind]: {}, deletionIndex: {} };
    for (const id of ids) {
      const record = getState()[kind][id];
      if (record && isExpiredTombstone(record, now)) {
        changes[kind][id] = undefined;
        changes.deletionIndex[id] = buildDeletionIndexEntry(kind, record);
      }
    }
    dispatch(changeTables(changes));
  };
}

function isChildOfPurgedReturn(state, record) {
  const { returnId } = record ?? {};
  return isLiveRecord(record) && !state.returnItems[returnId] && returnId in state.deletionIndex;
}

function deleteChildBatch(kind, ids) {
  return (dispatch, getState) => {
    const state = getState();
    const tombstones = ids
      .map((id) => state[kind][id])
      .filter((child) => isChildOfPurgedReturn(state, child))
      .map((child) => {
        const deletedAt = state.deletionIndex[child.returnId].updatedAt;
        return createChildTombstone(child, { deletedAt, isCascadeDelete: true });
      });
    dispatch(saveRecords({ [kind]: tombstones }));
  };
}

/** Moves expired tombstones to the deletion index, and deletes live children of purged returns. */
export function purgeTombstones() {
  return async (dispatch, getState, { services }) => {
    const now = services.clock.now();
    for (const kind of RECORD_KINDS) {
      const expiredIds = [];
      const orphanIds = [];
      const state = getState();
      await forEachInSlices(Object.values(state[kind]), (record) => {
        if (isExpiredTombstone(record, now)) {
          expiredIds.push(record.id);
        } else if (isChildOfPurgedReturn(state, record)) {
          orphanIds.push(record.id);
        }
      });
      // Each batch checks its records again, because the state may change while this yields.
      for (const ids of splitIntoBatches(expiredIds, PURGE_BATCH_SIZE)) {
        await runAndYield(() => dispatch(purgeBatch(kind, ids, now)));
      }
      for (const ids of splitIntoBatches(orphanIds, PURGE_BATCH_SIZE)) {
        await runAndYield(() => dispatch(deleteChildBatch(kind, ids)));
      }
    }
  };
}
