import { RECORD_KINDS } from '../constants/records';
import { buildWriterId } from '../domain/conflicts';
import { isLiveRecord, stampRecord } from '../domain/records';
import { setSyncStatus } from './syncStatusSlice';
import { editTables } from './tables';

function getWriterId() {
  return (dispatch, getState, { services }) => {
    if (getState().syncStatus.writerId === null) {
      const writerId = buildWriterId(getState().settings.deviceId, services.ids.createId());
      dispatch(setSyncStatus({ writerId }));
    }
    return getState().syncStatus.writerId;
  };
}

/** Other devices compare a cascade tombstone's `deletedAt` with their version of the return. */
function linkToReturnTombstone(record, returnTombstone) {
  return !isLiveRecord(record) && record.isCascadeDelete && returnTombstone
    ? { ...record, deletedAt: returnTombstone.updatedAt }
    : record;
}

/**
 * Stores local edits and tombstones in one action, stamped and queued for sync.
 * `recordsByKind` is `{ returnItems?, returnCodes?, itemPhotos? }`, each an array of whole records.
 */
export function saveRecords(recordsByKind) {
  return (dispatch, getState, { services }) => {
    const writerId = dispatch(getWriterId());
    const state = getState();
    const now = services.clock.now();
    const changes = { syncQueue: {}, deletionIndex: {}, conflictVersions: {} };
    for (const kind of RECORD_KINDS) {
      changes[kind] = {};
      for (const record of recordsByKind[kind] ?? []) {
        const previousVersion = state[kind][record.id] ?? state.deletionIndex[record.id];
        changes[kind][record.id] = linkToReturnTombstone(
          stampRecord(kind, record, { previousVersion, now, writerId }),
          changes.returnItems[record.returnId],
        );
        changes.syncQueue[record.id] = kind;
        changes.deletionIndex[record.id] = undefined;
        if (!isLiveRecord(record)) {
          changes.conflictVersions[record.id] = undefined;
        }
      }
    }
    dispatch(editTables(changes));
  };
}
