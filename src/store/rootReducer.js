import { combineReducers } from '@reduxjs/toolkit';
import { storageStatusReducer } from './storageStatusSlice';
import { syncStatusReducer } from './syncStatusSlice';
import { tableReducers } from './tables';
import { viewReducer } from './viewSlice';

export const rootReducer = combineReducers({
  ...tableReducers,
  storageStatus: storageStatusReducer,
  syncStatus: syncStatusReducer,
  view: viewReducer,
});
