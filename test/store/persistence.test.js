import { createFakeStorage } from '../../dev/fakes/fakeStorage';
import { createAppStore } from '../../src/store/createAppStore';
import { buildEntryKey, FORMAT_VERSION_KEY } from '../../src/store/persistence/storageKeys';
import { updateReturnItem } from '../../src/store/returnThunks';
import { updateSettings } from '../../src/store/settings';
import {
  selectIsLoaded,
  selectStorageStatus,
  selectUnrepairedRecordCount,
} from '../../src/store/storageStatusSlice';
import { flushWrites, retryRead } from '../../src/store/storageThunks';
import { changeTables } from '../../src/store/tables';
import { generateReturns } from '../support/generateReturns';
import { createSeededStorage, createStoreServices, loadStore } from '../support/loadStore';
import { buildReturnItem } from '../support/recordBuilders';

const jacket = buildReturnItem();
const jacketKey = buildEntryKey('returnItems', jacket.id);
const readStoredTitle = (storage) => JSON.parse(storage.values.get(jacketKey)).title;

beforeEach(() => jest.useFakeTimers());

describe('reading', () => {
  function createStoreWithFaults(faults) {
    const storage = createSeededStorage({ returnItems: [jacket] });
    Object.assign(storage.faults, faults);
    return { storage, store: createAppStore(createStoreServices({ storage })) };
  }

  test.each([
    ['failed', { read: new Error('I/O error') }],
    ['slow', { readDelayMs: 600_000 }],
  ])('a %s read reports an error and writes nothing', async (expectedError, faults) => {
    const { storage, store } = createStoreWithFaults(faults);
    const expectedValues = new Map(storage.values);
    store.dispatch(updateSettings({ showClosed: true }));
    await jest.advanceTimersByTimeAsync(60_000);
    expect(selectStorageStatus(store.getState()).readError).toBe(expectedError);
    expect(storage.values).toEqual(expectedValues);
  });

  test('retryRead loads the records after a failed read', async () => {
    const { storage, store } = createStoreWithFaults({ read: new Error('I/O error') });
    await jest.advanceTimersByTimeAsync(0);
    storage.faults.read = null;
    store.dispatch(retryRead());
    await jest.advanceTimersByTimeAsync(0);
    expect(store.getState().returnItems).toEqual({ [jacket.id]: jacket });
  });

  test('a slow read that ends after its retry does not revert later edits', async () => {
    const { storage, store } = createStoreWithFaults({ readDelayMs: 20_000 });
    await jest.advanceTimersByTimeAsync(11_000);
    storage.faults.readDelayMs = 0;
    await store.dispatch(retryRead());
    await jest.advanceTimersByTimeAsync(0);
    store.dispatch(updateReturnItem(jacket.id, { title: 'Red jacket' }));
    await jest.advanceTimersByTimeAsync(60_000);
    expect(readStoredTitle(storage)).toBe('Red jacket');
  });

  test.each(['{"id":', 'null', '{"id":"x"}', JSON.stringify(buildReturnItem({ status: 'lost' }))])(
    'corrupt record %# is counted and hides no other record',
    async (corruptText) => {
      const storage = createSeededStorage({ returnItems: [jacket] });
      storage.values.set(buildEntryKey('returnItems', 'corrupt'), corruptText);
      const state = (await loadStore({ storage })).getState();
      expect(state.returnItems).toEqual({ [jacket.id]: jacket });
      expect(selectUnrepairedRecordCount(state)).toBe(1);
    },
  );

  test('a corrupt record is no longer counted once it is replaced', async () => {
    const storage = createFakeStorage(new Map([[buildEntryKey('returnItems', jacket.id), '{']]));
    const store = await loadStore({ storage });
    store.dispatch(changeTables({ returnItems: { [jacket.id]: jacket } }));
    expect(selectUnrepairedRecordCount(store.getState())).toBe(0);
  });

  test.each([
    ['syncQueue', '5'],
    ['deletionIndex', 'null'],
    ['deletionIndex', '{"kind":"returnItems"}'],
    ['conflictVersions', '{}'],
  ])('the %s entry %s is skipped', async (tableName, corruptText) => {
    const storage = createFakeStorage(new Map([[buildEntryKey(tableName, 'id'), corruptText]]));
    expect((await loadStore({ storage })).getState()[tableName]).toEqual({});
  });

  test('a corrupt record stays in storage after an edit', async () => {
    const storage = createSeededStorage({ returnItems: [jacket] });
    storage.values.set(buildEntryKey('returnItems', 'corrupt'), '{"id":');
    const store = await loadStore({ storage });
    store.dispatch(updateReturnItem(jacket.id, { title: 'Red jacket' }));
    await store.dispatch(flushWrites());
    expect(storage.values.get(buildEntryKey('returnItems', 'corrupt'))).toBe('{"id":');
  });

  test('data in a newer format is not loaded', async () => {
    const storage = createFakeStorage(new Map([[FORMAT_VERSION_KEY, '2']]));
    const store = createAppStore(createStoreServices({ storage }));
    await jest.advanceTimersByTimeAsync(0);
    expect(selectStorageStatus(store.getState()).readError).toBe('newerFormat');
    expect(selectIsLoaded(store.getState())).toBe(false);
  });

  test('5,000 returns with 2,000-character notes load within the per-value limit', async () => {
    const returnItems = Object.fromEntries(
      generateReturns(5000, 1).map((item) => [item.id, { ...item, notes: '返'.repeat(2000) }]),
    );
    const storage = createFakeStorage();
    const store = await loadStore({ storage });
    store.dispatch(changeTables({ returnItems }));
    await store.dispatch(flushWrites());
    expect((await loadStore({ storage })).getState().returnItems).toEqual(returnItems);
  });

  test('the fake storage rejects a value above the per-value limit', async () => {
    const storage = createFakeStorage(new Map([['large', 'x'.repeat(2_200_000)]]));
    await expect(storage.multiGet(['large'])).rejects.toThrow('Row too big');
  });
});

describe('writing', () => {
  async function loadJacketStore() {
    const storage = createSeededStorage({ returnItems: [jacket, buildReturnItem()] });
    const store = await loadStore({ storage });
    await store.dispatch(flushWrites());
    return { storage, store };
  }

  test('the first write stores the format version', async () => {
    const { storage } = await loadJacketStore();
    expect(storage.values.get(FORMAT_VERSION_KEY)).toBe('1');
  });

  test('an edit writes only its record and its sync queue entry', async () => {
    const { storage, store } = await loadJacketStore();
    const multiSet = jest.spyOn(storage, 'multiSet');
    store.dispatch(updateReturnItem(jacket.id, { title: 'Red jacket' }));
    await jest.advanceTimersByTimeAsync(100);
    const writtenKeys = multiSet.mock.calls.flatMap(([entries]) => entries.map(([key]) => key));
    expect(writtenKeys).toEqual([jacketKey, buildEntryKey('syncQueue', jacket.id)]);
  });

  test('a removed entry leaves storage', async () => {
    const { storage, store } = await loadJacketStore();
    store.dispatch(changeTables({ returnItems: { [jacket.id]: undefined } }));
    await store.dispatch(flushWrites());
    expect(storage.values.has(jacketKey)).toBe(false);
  });

  test('an edit keeps unknown fields', async () => {
    const storage = createSeededStorage({ returnItems: [{ ...jacket, carrier: 'DHL' }] });
    const store = await loadStore({ storage });
    store.dispatch(updateReturnItem(jacket.id, { title: 'Red jacket' }));
    await store.dispatch(flushWrites());
    expect(JSON.parse(storage.values.get(jacketKey)).carrier).toBe('DHL');
  });

  test('flushWrites rejects when a write fails', async () => {
    const { storage, store } = await loadJacketStore();
    storage.faults.write = new Error('database or disk is full');
    store.dispatch(updateReturnItem(jacket.id, { title: 'Red jacket' }));
    await expect(store.dispatch(flushWrites())).rejects.toThrow('disk is full');
  });

  test('a failed write is retried until it succeeds', async () => {
    const { storage, store } = await loadJacketStore();
    storage.faults.write = new Error('database or disk is full');
    store.dispatch(updateReturnItem(jacket.id, { title: 'Red jacket' }));
    await jest.advanceTimersByTimeAsync(20_000);
    expect(selectStorageStatus(store.getState()).hasWriteError).toBe(true);
    storage.faults.write = null;
    await jest.advanceTimersByTimeAsync(5000);
    expect(readStoredTitle(storage)).toBe('Red jacket');
    expect(selectStorageStatus(store.getState()).hasWriteError).toBe(false);
  });

  test('an edit made during a write is written too', async () => {
    const { storage, store } = await loadJacketStore();
    const { multiSet } = storage;
    jest.spyOn(storage, 'multiSet').mockImplementation(async (entries) => {
      await new Promise((resolve) => setTimeout(resolve, 1000));
      await multiSet(entries);
    });
    store.dispatch(updateReturnItem(jacket.id, { title: 'Red jacket' }));
    await jest.advanceTimersByTimeAsync(500);
    store.dispatch(updateReturnItem(jacket.id, { title: 'Green jacket' }));
    await jest.advanceTimersByTimeAsync(5000);
    expect(readStoredTitle(storage)).toBe('Green jacket');
  });
});
