import { createSelector } from '@reduxjs/toolkit';
import { hasSameContent } from '../domain/conflicts';
import { selectReturnItem } from './recordSelectors';
import { saveRecords } from './saveRecords';
import { changeTables } from './tables';

/** This device's version that lost to a concurrent edit, while it differs from the live return. */
export function selectConflictVersion(state, returnId) {
  const conflictVersion = state.conflictVersions[returnId];
  const returnItem = selectReturnItem(state, returnId);
  return conflictVersion && returnItem && !hasSameContent(conflictVersion, returnItem)
    ? conflictVersion
    : undefined;
}

/** The live returns that have a `selectConflictVersion`. */
export const selectConflictedReturns = createSelector(
  [(state) => state.conflictVersions, (state) => state.returnItems],
  (conflictVersions, returnItems) =>
    Object.keys(conflictVersions)
      .filter((returnId) => selectConflictVersion({ conflictVersions, returnItems }, returnId))
      .map((returnId) => returnItems[returnId]),
);

export function dismissConflictVersion(returnId) {
  return changeTables({ conflictVersions: { [returnId]: undefined } });
}

/** Saves the kept version as a new edit. Does nothing when none is kept. */
export function restoreConflictVersion(returnId) {
  return (dispatch, getState) => {
    const conflictVersion = selectConflictVersion(getState(), returnId);
    if (conflictVersion) {
      dispatch(saveRecords({ returnItems: [conflictVersion] }));
      dispatch(dismissConflictVersion(returnId));
    }
  };
}
