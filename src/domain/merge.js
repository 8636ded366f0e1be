import { hasDiscardedEdit } from './conflicts';
import { buildLocalPath } from './photoPaths';
import { isLiveRecord } from './records';
import { getLocalVersion, getRecordVersion, isNewerVersion } from './recordVersions';

/**
 * Returns the record that replaces `localChild`, or undefined to keep it. A cascade tombstone's
 * `deletedAt` is the `updatedAt` of its return's tombstone, which may not have arrived.
 */
function resolveCascadeDelete(tables, localChild, tombstone) {
  const returnItem = tables.returnItems[localChild.returnId];
  if (!isLiveRecord(returnItem)) {
    return tombstone;
  }
  // An edit on this device can still make the return survive, so wait for the return's tombstone.
  if (returnItem.updatedAt <= tombstone.deletedAt) {
    return undefined;
  }
  // The smallest increment, so that any later edit or deletion of the child still wins.
  return { ...localChild, updatedAt: tombstone.updatedAt + 1 };
}

function addDeviceOnlyFields(photo, localPhoto, defaultUploadState) {
  const isSameFile = localPhoto?.cloudAssetRef === photo.cloudAssetRef;
  return {
    ...photo,
    localPath: buildLocalPath(photo.cloudAssetRef),
    uploadState: isSameFile ? localPhoto.uploadState : defaultUploadState,
  };
}

function resolveRecord(tables, kind, record, isFromCloud) {
  if (!isNewerVersion(getRecordVersion(record), getLocalVersion(tables, kind, record.id))) {
    return undefined;
  }
  const localRecord = tables[kind][record.id];
  if (!isLiveRecord(record) && record.isCascadeDelete && localRecord?.isCascadeDelete === false) {
    return resolveCascadeDelete(tables, localRecord, record);
  }
  if (kind === 'itemPhotos' && isLiveRecord(record)) {
    return addDeviceOnlyFields(record, localRecord, isFromCloud ? 'synced' : 'pending');
  }
  return record;
}

function getConflictVersion(tables, winningReturn) {
  const localReturn = tables.returnItems[winningReturn.id];
  if (hasDiscardedEdit(localReturn, winningReturn, tables.settings.deviceId)) {
    return localReturn;
  }
  return isLiveRecord(winningReturn) ? tables.conflictVersions[winningReturn.id] : undefined;
}

/**
 * Returns the `changeTables` payload that merges `records` into `tables`. They are valid records of
 * one `kind` from the cloud or a backup, with distinct ids. Merge returns before their children.
 */
export function buildMergeChanges(tables, kind, records, { isFromCloud }) {
  const changes = { [kind]: {}, deletionIndex: {}, conflictVersions: {}, syncQueue: {} };
  for (const record of records) {
    const winner = resolveRecord(tables, kind, record, isFromCloud);
    if (!winner) {
      continue;
    }
    const isInCloud = isFromCloud && winner.updatedAt === record.updatedAt;
    changes[kind][record.id] = winner;
    changes.deletionIndex[record.id] = undefined;
    changes.syncQueue[record.id] = isInCloud ? undefined : kind;
    if (kind === 'returnItems') {
      changes.conflictVersions[record.id] = getConflictVersion(tables, winner);
    }
  }
  return changes;
}
