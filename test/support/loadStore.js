import { randomUUID } from 'node:crypto';
import { createFakeLocale } from '../../dev/fakes/fakeLocale';
import { createFakeStorage } from '../../dev/fakes/fakeStorage';
import { waitUntilLoaded } from '../../dev/waitUntilLoaded';
import { createAppStore } from '../../src/store/createAppStore';
import { buildEntryKey } from '../../src/store/persistence/storageKeys';

/** Returns a fake storage that holds `settings` and the arrays of records in `recordsByKind`. */
export function createSeededStorage({ settings = {}, ...recordsByKind } = {}) {
  const storage = createFakeStorage();
  for (const [name, value] of Object.entries(settings)) {
    storage.values.set(buildEntryKey('settings', name), JSON.stringify(value));
  }
  for (const [kind, records] of Object.entries(recordsByKind)) {
    for (const record of records) {
      storage.values.set(buildEntryKey(kind, record.id), JSON.stringify(record));
    }
  }
  return storage;
}

/** The services that the store itself needs. */
export function createStoreServices(overrides) {
  return {
    storage: createFakeStorage(),
    clock: { now: () => Date.now() },
    ids: { createId: randomUUID },
    locale: createFakeLocale(),
    ...overrides,
  };
}

export { waitUntilLoaded };

/** Returns the real store, with its real persistence, once it has read `services.storage`. */
export async function loadStore(serviceOverrides) {
  const store = createAppStore(createStoreServices(serviceOverrides));
  await waitUntilLoaded(store);
  return store;
}
