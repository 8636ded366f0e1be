import * as fc from 'fast-check';
import { buildMergeChanges } from '../../src/domain/merge';
import {
  compareVersions,
  getLocalVersion,
  getRecordVersion,
} from '../../src/domain/recordVersions';
import { mergeRecords } from '../../src/store/mergeRecords';
import { deleteReturnItem } from '../../src/store/returnThunks';
import { changeTables, tableReducers } from '../../src/store/tables';
import { generateReturns } from '../support/generateReturns';
import { createSeededStorage, loadStore } from '../support/loadStore';
import { buildItemPhoto, buildReturnCode, buildReturnItem } from '../support/recordBuilders';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 300 };
const BASE_RETURN = buildReturnItem();

const buildTombstone = (updatedAt) => ({
  id: BASE_RETURN.id,
  updatedAt,
  deletedAt: updatedAt,
  versionVector: {},
});

// Narrow ranges, so that ties are common.
const timestamps = fc.integer({ min: 1, max: 4 });
const returnVersions = fc.oneof(
  fc
    .record({ updatedAt: timestamps, title: fc.constantFrom('A', 'B', 'Ü') })
    .map((fields) => ({ ...BASE_RETURN, ...fields })),
  timestamps.map(buildTombstone),
);
const versionLists = fc.array(returnVersions, { minLength: 1, maxLength: 6 });

function applyChanges(tables, changes) {
  return Object.fromEntries(
    Object.entries(tableReducers).map(([name, reduceTable]) => [
      name,
      reduceTable(tables[name], changeTables(changes)),
    ]),
  );
}

const createTables = (changes) => applyChanges({}, { settings: { deviceId: 'a' }, ...changes });

function mergeEach(tables, kind, records) {
  return records.reduce(
    (merged, record) =>
      applyChanges(merged, buildMergeChanges(merged, kind, [record], { isFromCloud: true })),
    tables,
  );
}

const mergeReturns = (records) => mergeEach(createTables(), 'returnItems', records).returnItems;
const compareRecords = (first, second) =>
  compareVersions(getRecordVersion(first), getRecordVersion(second));

describe('compareVersions', () => {
  test('a later edit is newer than a tombstone', () => {
    expect(compareRecords({ ...BASE_RETURN, updatedAt: 2 }, buildTombstone(1))).toBeGreaterThan(0);
  });

  test('a tombstone is newer than an edit with the same updatedAt', () => {
    expect(compareRecords(buildTombstone(1), { ...BASE_RETURN, updatedAt: 1 })).toBeGreaterThan(0);
  });

  test('different content with the same updatedAt is not equal', () => {
    expect(compareRecords(BASE_RETURN, { ...BASE_RETURN, title: 'Lamp' })).not.toBe(0);
  });

  test('the order of keys does not matter', () => {
    const reordered = Object.fromEntries(Object.entries(BASE_RETURN).reverse());

    expect(compareRecords(BASE_RETURN, reordered)).toBe(0);
  });

  test('device-only photo fields do not matter', () => {
    const photo = buildItemPhoto();

    expect(compareRecords(photo, { ...photo, uploadState: 'failed', localPath: 'x' })).toBe(0);
  });

  test('a deletion index entry equals the tombstone that it replaced', () => {
    const { id } = BASE_RETURN;
    const tables = createTables({ deletionIndex: { [id]: { kind: 'returnItems', updatedAt: 3 } } });
    const version = getLocalVersion(tables, 'returnItems', id);

    expect(compareVersions(version, getRecordVersion(buildTombstone(3)))).toBe(0);
  });

  // A change here makes every document in existing clouds fail validation.
  test('the content hash of format version 1 is fixed', () => {
    const record = { updatedAt: 1, deletedAt: null, title: 'Größe 👟' };

    expect(getRecordVersion(record).contentHash).toBe('a6990868');
  });

  test('is antisymmetric', () => {
    fc.assert(
      fc.property(returnVersions, returnVersions, (first, second) => {
        expect(Math.sign(compareRecords(first, second) + compareRecords(second, first))).toBe(0);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('is transitive', () => {
    fc.assert(
      fc.property(returnVersions, returnVersions, returnVersions, (first, second, third) => {
        fc.pre(compareRecords(first, second) >= 0 && compareRecords(second, third) >= 0);
        expect(compareRecords(first, third)).toBeGreaterThanOrEqual(0);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('merging versions of one return', () => {
  test('gives the same result in any order', () => {
    const orderPairs = versionLists.chain((records) =>
      fc.tuple(fc.constant(records), fc.shuffledSubarray(records, { minLength: records.length })),
    );
    fc.assert(
      fc.property(orderPairs, ([records, shuffledRecords]) => {
        expect(mergeReturns(shuffledRecords)).toEqual(mergeReturns(records));
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('changes nothing when repeated', () => {
    fc.assert(
      fc.property(versionLists, (records) => {
        const tables = mergeEach(createTables(), 'returnItems', records);
        expect(mergeEach(tables, 'returnItems', records).returnItems).toBe(tables.returnItems);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('stores a version with the latest updatedAt, unchanged', () => {
    fc.assert(
      fc.property(versionLists, (records) => {
        const winner = mergeReturns(records)[BASE_RETURN.id];
        expect(records).toContain(winner);
        expect(winner.updatedAt).toBe(Math.max(...records.map(({ updatedAt }) => updatedAt)));
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('replaces a deletion index entry only with a later version', () => {
    fc.assert(
      fc.property(timestamps, returnVersions, (updatedAt, record) => {
        const deletionIndex = { [record.id]: { kind: 'returnItems', updatedAt } };
        const tables = mergeEach(createTables({ deletionIndex }), 'returnItems', [record]);
        expect(record.id in tables.returnItems).toBe(record.updatedAt > updatedAt);
        expect(record.id in tables.deletionIndex).toBe(record.updatedAt <= updatedAt);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('a cascade tombstone of a deletion at time 10', () => {
  const code = buildReturnCode({ returnId: BASE_RETURN.id, updatedAt: 1 });
  const { id, returnId } = code;
  const tombstone = { id, returnId, updatedAt: 12, deletedAt: 10, isCascadeDelete: true };

  function mergeTombstone(returnItem) {
    const tables = createTables({
      returnItems: { [returnId]: returnItem },
      returnCodes: { [id]: code },
    });
    return mergeEach(tables, 'returnCodes', [tombstone]);
  }

  test('applies when the return is deleted', () => {
    expect(mergeTombstone(buildTombstone(10)).returnCodes[id]).toBe(tombstone);
  });

  test("waits for the return's tombstone when the live return is not newer", () => {
    expect(mergeTombstone({ ...BASE_RETURN, updatedAt: 10 }).returnCodes[id]).toBe(code);
  });

  test('makes the child newer and queues it when the live return is newer', () => {
    const tables = mergeTombstone({ ...BASE_RETURN, updatedAt: 11 });

    expect(tables.returnCodes[id]).toEqual({ ...code, updatedAt: 13 });
    expect(tables.syncQueue).toEqual({ [id]: 'returnCodes' });
  });
});

test("a cascade tombstone's deletedAt is the return's updatedAt when the clock is behind", async () => {
  const code = buildReturnCode({ returnId: BASE_RETURN.id });
  const storage = createSeededStorage({ returnItems: [BASE_RETURN], returnCodes: [code] });
  const store = await loadStore({ storage, clock: { now: () => 5 } });

  store.dispatch(deleteReturnItem(BASE_RETURN.id));

  expect(store.getState().returnCodes[code.id].deletedAt).toBe(BASE_RETURN.updatedAt + 1);
});

describe('mergeRecords from a backup', () => {
  test('resolves to the records that won', async () => {
    const store = await loadStore({ storage: createSeededStorage({ returnItems: [BASE_RETURN] }) });
    const newReturn = buildReturnItem();
    const returnItems = [{ ...BASE_RETURN, updatedAt: 1 }, newReturn];

    const storedRecords = await store.dispatch(mergeRecords({ returnItems }));

    expect(storedRecords).toEqual({ returnItems: [newReturn], returnCodes: [], itemPhotos: [] });
  });

  test('queues every record of several batches', async () => {
    const store = await loadStore();

    await store.dispatch(mergeRecords({ returnItems: generateReturns(600, 1) }));

    expect(Object.keys(store.getState().syncQueue)).toHaveLength(600);
  });

  test("ignores a photo's foreign localPath and uploadState", async () => {
    const store = await loadStore();
    const photo = buildItemPhoto();
    const itemPhotos = [{ ...photo, localPath: '../secret', uploadState: 'synced' }];

    await store.dispatch(mergeRecords({ itemPhotos }));

    expect(store.getState().itemPhotos[photo.id]).toEqual(photo);
  });
});
