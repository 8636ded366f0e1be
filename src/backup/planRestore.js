import { isLiveRecord } from '../domain/records';
import { getLocalVersion, getRecordVersion, isNewerVersion } from '../domain/recordVersions';
import { forEachInSlices } from '../store/timeSlicing';
import { getPhotoUri, hasMatchingImage } from './photoFiles';

const mapKinds = (createValue) => ({
  returnItems: createValue(),
  returnCodes: createValue(),
  itemPhotos: createValue(),
});

function createChangeSet() {
  return {
    // Newer than the local version: stored as they are.
    mergedRecords: mapKinds(() => []),
    // Older than a local tombstone: stored with a new updatedAt.
    undeletedRecords: mapKinds(() => []),
    // Photos whose image file is taken from the backup.
    copiedPhotos: [],
    // What the user will see change.
    counts: mapKinds(() => ({ added: 0, updated: 0, removed: 0 })),
    removedReturns: [],
    photoWithoutImageCount: 0,
  };
}

function isNewerThanLocal(state, kind, record) {
  const isKnown = record.id in state[kind] || record.id in state.deletionIndex;
  return (
    !isKnown || isNewerVersion(getRecordVersion(record), getLocalVersion(state, kind, record.id))
  );
}

function wasDeletedWithReturn(state, kind, id) {
  return state[kind][id]?.isCascadeDelete || state.deletionIndex[id]?.returnDeletedAt !== undefined;
}

/** Returns the key in `counts` for replacing `localRecord` with `record`, or null. */
function getChangeType(localRecord, record) {
  if (isLiveRecord(record)) {
    return isLiveRecord(localRecord) ? 'updated' : 'added';
  }
  return isLiveRecord(localRecord) && !record.isCascadeDelete ? 'removed' : null;
}

/**
 * Compares a result of `readBackup` with `state`, and changes nothing. Resolves to two change sets:
 * `changes`, and `deletedReturnChanges` for the returns that were deleted since the backup.
 */
export async function planRestore(state, backup, files) {
  const changes = createChangeSet();
  const deletedReturnChanges = createChangeSet();
  const deletedReturnIds = new Set();
  const mergedReturns = new Map();
  // The user sees a code and its source image as one thing.
  const countedSourcePhotoIds = new Set();

  function addRecord(changeSet, listName, kind, record, isVisible) {
    changeSet[listName][kind].push(record);
    const changeType = getChangeType(state[kind][record.id], record);
    if (changeType && isVisible && !countedSourcePhotoIds.has(record.id)) {
      changeSet.counts[kind][changeType] += 1;
      countedSourcePhotoIds.add(record.sourcePhotoId ?? state[kind][record.id]?.sourcePhotoId);
    }
  }

  function planReturn(returnItem) {
    if (isNewerThanLocal(state, 'returnItems', returnItem)) {
      mergedReturns.set(returnItem.id, returnItem);
      addRecord(changes, 'mergedRecords', 'returnItems', returnItem, true);
      if (getChangeType(state.returnItems[returnItem.id], returnItem) === 'removed') {
        changes.removedReturns.push(state.returnItems[returnItem.id]);
      }
    } else if (isLiveRecord(returnItem) && !isLiveRecord(state.returnItems[returnItem.id])) {
      deletedReturnIds.add(returnItem.id);
      addRecord(deletedReturnChanges, 'undeletedRecords', 'returnItems', returnItem, true);
    }
  }

  function planImage(changeSet, photo, isVisible) {
    if (hasMatchingImage(files, getPhotoUri(files, photo), photo)) {
      return;
    }
    const isAdded = !isLiveRecord(state.itemPhotos[photo.id]);
    if (!backup.imageUris.has(photo.id)) {
      changeSet.photoWithoutImageCount += isAdded && isVisible ? 1 : 0;
      return;
    }
    changeSet.copiedPhotos.push(photo);
    // The record is already here, and only its file is missing or damaged.
    changeSet.counts.itemPhotos.added += !isAdded && isVisible ? 1 : 0;
  }

  function planChild(kind, child) {
    const isReturnDeleted = deletedReturnIds.has(child.returnId);
    const changeSet = isReturnDeleted ? deletedReturnChanges : changes;
    const returnItem = mergedReturns.get(child.returnId) ?? state.returnItems[child.returnId];
    const isVisible = isReturnDeleted || isLiveRecord(returnItem);

    if (isNewerThanLocal(state, kind, child)) {
      addRecord(changeSet, 'mergedRecords', kind, child, isVisible);
    } else if (isLiveRecord(child) && !isLiveRecord(state[kind][child.id])) {
      // A code or photo that the user deleted from a return that still exists stays deleted.
      if (!isReturnDeleted && !(isVisible && wasDeletedWithReturn(state, kind, child.id))) {
        return;
      }
      addRecord(changeSet, 'undeletedRecords', kind, child, isVisible);
    }
    if (kind === 'itemPhotos' && isLiveRecord(child)) {
      planImage(changeSet, child, isVisible);
    }
  }

  await forEachInSlices(backup.returnItems, planReturn);
  await forEachInSlices(backup.returnCodes, (code) => planChild('returnCodes', code));
  await forEachInSlices(backup.itemPhotos, (photo) => planChild('itemPhotos', photo));
  return { changes, deletedReturnChanges };
}

/** Adds up the counts of the change sets that the user chose. */
export function summarizeChanges(changeSets) {
  const counts = mapKinds(() => ({ added: 0, updated: 0, removed: 0 }));
  let changeCount = 0;
  let photoWithoutImageCount = 0;
  for (const changeSet of changeSets) {
    for (const [kind, countsByType] of Object.entries(changeSet.counts)) {
      for (const [changeType, count] of Object.entries(countsByType)) {
        counts[kind][changeType] += count;
        changeCount += count;
      }
    }
    photoWithoutImageCount += changeSet.photoWithoutImageCount;
  }
  const removedReturns = changeSets.flatMap((changeSet) => changeSet.removedReturns);
  return { counts, changeCount, removedReturns, photoWithoutImageCount };
}

export function getChosenChanges({ changes, deletedReturnChanges }, includesDeletedReturns) {
  return includesDeletedReturns ? [changes, deletedReturnChanges] : [changes];
}
