import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { isLiveRecord } from '../domain/records';
import { listChangedKeys } from '../domain/tableChanges';

const NO_RECORDS = [];

/** Keeps only the latest result, so that superseded tables can be collected. */
export function createTableSelector(inputSelectors, computeResult) {
  return createSelector(inputSelectors, computeResult, {
    memoize: lruMemoize,
    argsMemoize: lruMemoize,
  });
}

/**
 * Returns a selector of a return's live records in `tableName`, sorted by `sortField`. Its index
 * follows the table's changes, so that an edit regroups only the return that it belongs to.
 */
function createChildrenSelector(tableName, sortField) {
  const childrenByReturnId = new Map();
  let indexedTable = {};

  const getChildren = (returnId) => childrenByReturnId.get(returnId) ?? NO_RECORDS;
  const compareChildren = (first, second) =>
    first[sortField] - second[sortField] || (first.id < second.id ? -1 : 1);

  function removeChild({ id, returnId }) {
    const siblings = getChildren(returnId).filter((child) => child.id !== id);
    childrenByReturnId.set(returnId, siblings);
  }

  function insertChild(child) {
    const children = [...getChildren(child.returnId), child].sort(compareChildren);
    childrenByReturnId.set(child.returnId, children);
  }

  return function selectChildren(state, returnId) {
    const table = state[tableName];
    if (table !== indexedTable) {
      const changedIds = listChangedKeys(indexedTable, table);
      changedIds
        .map((id) => indexedTable[id])
        .filter(isLiveRecord)
        .forEach(removeChild);
      changedIds
        .map((id) => table[id])
        .filter(isLiveRecord)
        .forEach(insertChild);
      indexedTable = table;
    }
    return getChildren(returnId);
  };
}

/** Returns undefined when the return is deleted or unknown. */
export function selectReturnItem(state, returnId) {
  const returnItem = state.returnItems[returnId];
  return isLiveRecord(returnItem) ? returnItem : undefined;
}

export const selectLiveReturnItems = createTableSelector([(state) => state.returnItems], (table) =>
  Object.values(table).filter(isLiveRecord),
);

/** The return's live codes in display order. */
export const selectCodesOfReturn = createChildrenSelector('returnCodes', 'sortIndex');

/** The return's live photos of both photo types, oldest first. */
export const selectPhotosOfReturn = createChildrenSelector('itemPhotos', 'takenAt');

export const selectHasCodes = (state, returnId) => selectCodesOfReturn(state, returnId).length > 0;
