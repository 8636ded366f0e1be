import { createSlice } from '@reduxjs/toolkit';

const storageStatusSlice = createSlice({
  name: 'storageStatus',
  initialState: {
    // null, 'failed', 'slow' or 'newerFormat'
    readError: null,
    corruptRecordCount: 0,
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
