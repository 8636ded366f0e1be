import { createSlice } from '@reduxjs/toolkit';

const storageStatusSlice = createSlice({
  name: 'storageStatus',
  initialState: {
    // null, 'failed', 'slow' or 'newerFormat'
    readError: null,
    // { kind, id } of each record that could not be read at launch
    corruptRecords: [],
    hasWriteError: false,
  },
  reducers: {
    setStorageStatus(state, action) {
      Object.assign(state, action.payload);
    },
  },
});

export const storageStatusReducer = storageStatusSlice.reducer;
export const { setStorageStatus } = storageStatusSlice.actions;

export const selectStorageStatus = (state) => state.storageStatus;
export const selectIsLoaded = (state) => state._persist?.rehydrated === true;

/** The number of corrupt records that no sync or restore has replaced yet. */
export function selectUnrepairedRecordCount(state) {
  return state.storageStatus.corruptRecords.filter(
    ({ kind, id }) => !(id in state[kind] || id in state.deletionIndex),
  ).length;
}
