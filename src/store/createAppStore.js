import { configureStore } from '@reduxjs/toolkit';
import { persistReducer, persistStore } from 'redux-persist';
import { createTableStorage } from './persistence/tableStorage';
import { rootReducer } from './rootReducer';
import { createDefaultSettings } from './settings';
import { setStorageStatus } from './storageStatusSlice';
import { TABLE_NAMES } from './tables';
import { refreshDateAndLocale } from './viewSlice';

/**
 * Creates the store and starts reading `services.storage`; `selectIsLoaded` reports completion.
 * Thunks receive `{ services, persistence }` as their third argument.
 */
export function createAppStore(services) {
  const tableStorage = createTableStorage({
    storage: services.storage,
    defaultSettings: createDefaultSettings(services),
    // Deferred, because redux-persist calls the storage engine from inside its reducer.
    onStatusChange: (status) => Promise.resolve(setStorageStatus(status)).then(store.dispatch),
  });

  const persistence = {
    retryRead: tableStorage.retryRead,
    async flushWrites() {
      await persistor.flush();
      await tableStorage.flushWrites();
    },
  };

  const persistConfig = {
    key: 'tables',
    storage: tableStorage,
    whitelist: TABLE_NAMES,
    serialize: false,
    deserialize: false,
    timeout: 0,
  };

  const store = configureStore({
    reducer: persistReducer(persistConfig, rootReducer),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: { services, persistence } },
        // Both checks walk every record on every action.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  store.dispatch(refreshDateAndLocale());
  const persistor = persistStore(store);
  return store;
}
