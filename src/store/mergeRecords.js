import { RECORD_KINDS } from '../constants/records';
import { buildMergeChanges } from '../domain/merge';
import { getLocalVersion, getRecordVersion } from '../domain/recordVersions';
import { changeTables, editTables } from './tables';
import { forEachInSlices, runAndYield, splitIntoBatches } from './timeSlicing';

const MERGE_BATCH_SIZE = 250;

/**
 * Stores each record that is newer than the local version, without stamping it. `recordsByKind` is
 * `{ returnItems?, returnCodes?, itemPhotos? }`: valid records with distinct ids. Records that are
 * not `isFromCloud` are queued for sync. Resolves to the stored records, in the same shape.
 */
export function mergeRecords(recordsByKind, { isFromCloud = false, onProgress } = {}) {
  return async (dispatch, getState) => {
    const storedRecords = { returnItems: [], returnCodes: [], itemPhotos: [] };
    const createAction = isFromCloud ? changeTables : editTables;
    let comparedCount = 0;

    for (const kind of RECORD_KINDS) {
      for (const batch of splitIntoBatches(recordsByKind[kind] ?? [], MERGE_BATCH_SIZE)) {
        // Hashing takes most of the time. Its results are cached for the atomic step below.
        await forEachInSlices(batch, (record) => {
          getRecordVersion(record);
          getLocalVersion(getState(), kind, record.id);
        });
        await runAndYield(() => {
          const changes = buildMergeChanges(getState(), kind, batch, { isFromCloud });
          dispatch(createAction(changes));
          storedRecords[kind].push(...Object.values(changes[kind]));
        });
        comparedCount += batch.length;
        onProgress?.(comparedCount);
      }
    }
    return storedRecords;
  };
}
