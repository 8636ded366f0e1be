import { stampRecord } from '../domain/records';
import { changeTables } from './tables';

/**
 * Stores local edits and tombstones in one action, stamped and queued for sync.
 * `recordsByKind` is `{ returnItems?, returnCodes?, itemPhotos? }`, each an array of whole records.
 */
export function saveRecords(recordsByKind) {
  return (dispatch, getState, { services }) => {
    const state = getState();
    const now = services.clock.now();
    const changes = { syncQueue: {}, deletionIndex: {} };
    for (const [kind, records] of Object.entries(recordsByKind)) {
      changes[kind] = {};
      for (const record of records) {
        changes[kind][record.id] = stampRecord(kind, record, {
          previousVersion: state[kind][record.id] ?? state.deletionIndex[record.id],
          now,
          deviceId: state.settings.deviceId,
        });
        changes.syncQueue[record.id] = kind;
        changes.deletionIndex[record.id] = undefined;
      }
    }
    dispatch(changeTables(changes));
  };
}
