import { createSlice } from '@reduxjs/toolkit';
import { createTableSelector } from './recordSelectors';
import { isLocalEdit } from './tables';

const syncStatusSlice = createSlice({
  name: 'syncStatus',
  initialState: {
    isRunning: false,
    // True while a device that has never synced is reading the cloud.
    isCheckingCloud: false,
    // null, or { direction: 'download' | 'upload', completedCount, totalCount }
    progress: null,
    // null, or one of SYNC_PROBLEMS
    problem: null,
    // Android: null, or { name, isLocal } for the directory that the user picked
    directory: null,
    // More recent than settings.lastSyncAt, which an idle sync does not write.
    lastSyncAt: null,
    // photo id → number of times its file was downloaded since launch
    photoDownloadCounts: {},
    // The scheduler starts a sync when this changes.
    localEditCount: 0,
    // This launch's key in version vectors. Null until the first edit.
    writerId: null,
  },
  reducers: {
    setSyncStatus(state, action) {
      Object.assign(state, action.payload);
    },
    reportPhotoDownload(state, { payload: photoId }) {
      state.photoDownloadCounts[photoId] = (state.photoDownloadCounts[photoId] ?? 0) + 1;
    },
  },
  extraReducers: (builder) => {
    builder.addMatcher(isLocalEdit, (state) => {
      state.localEditCount += 1;
    });
  },
});

export const syncStatusReducer = syncStatusSlice.reducer;
export const { setSyncStatus, reportPhotoDownload } = syncStatusSlice.actions;

export const selectIsSyncRunning = (state) => state.syncStatus.isRunning;
export const selectIsCheckingCloud = (state) => state.syncStatus.isCheckingCloud;
export const selectSyncProgress = (state) => state.syncStatus.progress;
export const selectSyncProblem = (state) => state.syncStatus.problem;
export const selectSyncDirectory = (state) => state.syncStatus.directory;
export const selectLastSyncAt = (state) => state.syncStatus.lastSyncAt ?? state.settings.lastSyncAt;
export const selectPhotoDownloadCount = (state, photoId) =>
  state.syncStatus.photoDownloadCounts[photoId] ?? 0;

/** The number of records whose latest change has not been seen as uploaded. */
export const selectWaitingChangeCount = createTableSelector(
  [(state) => state.syncQueue],
  (syncQueue) => Object.keys(syncQueue).length,
);
