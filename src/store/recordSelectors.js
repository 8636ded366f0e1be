import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { isLiveRecord } from '../domain/records';

const NO_RECORDS = [];

/** Keeps only the latest result, so that superseded tables can be collected. */
export function createTableSelector(inputSelectors, computeResult) {
  return createSelector(inputSelectors, computeResult, {
    memoize: lruMemoize,
    argsMemoize: lruMemoize,
  });
}

function groupLiveChildren(table) {
  const childrenByReturnId = new Map();
  for (const child of Object.values(table)) {
    if (child.deletedAt === null) {
      const siblings = childrenByReturnId.get(child.returnId);
      if (siblings) {
        siblings.push(child);
      } else {
        childrenByReturnId.set(child.returnId, [child]);
      }
    }
  }
  return childrenByReturnId;
}

function sortByField(records, fieldName) {
  return [...records].sort(
    (first, second) => first[fieldName] - second[fieldName] || (first.id < second.id ? -1 : 1),
  );
}

const selectCodeGroups = createTableSelector([(state) => state.returnCodes], groupLiveChildren);
const selectPhotoGroups = createTableSelector([(state) => state.itemPhotos], groupLiveChildren);

/** Returns undefined when the return is deleted or unknown. */
export function selectReturnItem(state, returnId) {
  const returnItem = state.returnItems[returnId];
  return isLiveRecord(returnItem) ? returnItem : undefined;
}

export const selectLiveReturnItems = createTableSelector([(state) => state.returnItems], (table) =>
  Object.values(table).filter(isLiveRecord),
);

export const selectHasCodes = (state, returnId) => selectCodeGroups(state).has(returnId);

/** The return's live codes in display order. */
export const selectCodesOfReturn = createSelector(
  [(state, returnId) => selectCodeGroups(state).get(returnId) ?? NO_RECORDS],
  (codes) => sortByField(codes, 'sortIndex'),
);

/** The return's live photos of both photo types, oldest first. */
export const selectPhotosOfReturn = createSelector(
  [(state, returnId) => selectPhotoGroups(state).get(returnId) ?? NO_RECORDS],
  (photos) => sortByField(photos, 'takenAt'),
);
