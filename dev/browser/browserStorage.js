import { createStore, delMany, getMany, keys, setMany } from 'idb-keyval';

/** AsyncStorage on IndexedDB, one database per device. `fault` is 'read', 'write' or undefined. */
export function createBrowserStorage(deviceName, fault) {
  const store = createStore(`boxback-storage-${deviceName}`, 'entries');

  function applyFault(operation) {
    if (fault === operation) {
      throw new Error(`Simulated storage failure (storageFault=${fault})`);
    }
  }

  return {
    getAllKeys: () => keys(store),
    async multiGet(storageKeys) {
      applyFault('read');
      const values = await getMany(storageKeys, store);
      return storageKeys.map((key, index) => [key, values[index] ?? null]);
    },
    async multiSet(entries) {
      applyFault('write');
      await setMany(entries, store);
    },
    multiRemove: (storageKeys) => delMany(storageKeys, store),
  };
}
