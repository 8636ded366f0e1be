// The storage engine that redux-persist uses. With its defaults, redux-persist writes the whole
// state under one key, starts empty after a failed read and never retries a write.
import { FORMAT_VERSION } from '../../constants/records';
import { listChangedKeys } from '../../domain/tableChanges';
import { TABLE_NAMES } from '../tables';
import { NewerFormatError, readTables } from './readTables';
import { buildEntryKey, FORMAT_VERSION_KEY } from './storageKeys';
import { createWriteQueue } from './writeQueue';

const SLOW_READ_MS = 10_000;

/** `onStatusChange` receives changed fields of the storageStatus slice. */
export function createTableStorage({ storage, defaultSettings, onStatusChange }) {
  const writeQueue = createWriteQueue(storage, (hasWriteError) =>
    onStatusChange({ hasWriteError }),
  );
  // The tables as last read or enqueued. Null until a read succeeds.
  let knownTables = null;
  let resolveRead;
  const successfulRead = new Promise((resolve) => {
    resolveRead = resolve;
  });

  function completeRead({ tables, corruptRecords, hasFormatVersion }) {
    // A slow read and its retry can both succeed.
    if (knownTables) {
      return;
    }
    knownTables = { ...tables };
    if (!hasFormatVersion) {
      writeQueue.enqueueValue(FORMAT_VERSION_KEY, FORMAT_VERSION);
    }
    onStatusChange({ corruptRecords });
    resolveRead({ ...tables, settings: { ...defaultSettings, ...tables.settings } });
  }

  async function startRead() {
    onStatusChange({ readError: null });
    const slowReadTimer = setTimeout(() => onStatusChange({ readError: 'slow' }), SLOW_READ_MS);
    try {
      completeRead(await readTables(storage));
    } catch (error) {
      onStatusChange({ readError: error instanceof NewerFormatError ? 'newerFormat' : 'failed' });
    } finally {
      clearTimeout(slowReadTimer);
    }
  }

  function enqueueDifferences(tableName, previousTable, nextTable) {
    for (const key of listChangedKeys(previousTable, nextTable)) {
      if (nextTable[key] === undefined) {
        writeQueue.enqueueRemoval(buildEntryKey(tableName, key));
      } else {
        writeQueue.enqueueValue(buildEntryKey(tableName, key), nextTable[key]);
      }
    }
  }

  return {
    retryRead: startRead,
    flushWrites: writeQueue.flush,

    /** Stays pending until a read succeeds. redux-persist writes nothing before that. */
    getItem() {
      startRead();
      return successfulRead;
    },

    async setItem(_rootKey, state) {
      for (const tableName of TABLE_NAMES) {
        if (state[tableName] !== knownTables[tableName]) {
          enqueueDifferences(tableName, knownTables[tableName], state[tableName]);
          knownTables[tableName] = state[tableName];
        }
      }
      writeQueue.startWriting();
    },
  };
}
