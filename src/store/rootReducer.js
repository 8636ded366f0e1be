import { combineReducers } from '@reduxjs/toolkit';
import { reminderStatusReducer } from './reminderStatusSlice';
import { storageStatusReducer } from './storageStatusSlice';
import { symbolsReducer } from './symbolsSlice';
import { syncStatusReducer } from './syncStatusSlice';
import { tableReducers } from './tables';
import { viewReducer } from './viewSlice';

export const rootReducer = combineReducers({
  ...tableReducers,
  reminderStatus: reminderStatusReducer,
  storageStatus: storageStatusReducer,
  symbols: symbolsReducer,
  syncStatus: syncStatusReducer,
  view: viewReducer,
});
