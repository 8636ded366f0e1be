import * as fc from 'fast-check';
import { createChildTombstone } from '../../src/domain/records';
import { buildEntryKey } from '../../src/store/persistence/storageKeys';
import { deleteReturnItem } from '../../src/store/returnThunks';
import { saveRecords } from '../../src/store/saveRecords';
import { flushWrites } from '../../src/store/storageThunks';
import { changeTables } from '../../src/store/tables';
import {
  buildArchive,
  buildReturnWithChildren,
  createDevice,
  getDeviceData,
  restoreArchive,
} from '../support/backupFixtures';
import { loadStore } from '../support/loadStore';
import { buildReturnItem } from '../support/recordBuilders';

const INCLUDE_DELETED = { includesDeletedReturns: true };

const buildVersion = (id, { updatedAt, isDeleted, title = `Title ${updatedAt}` }) =>
  isDeleted
    ? { id, updatedAt, deletedAt: updatedAt, versionVector: {} }
    : buildReturnItem({ id, updatedAt, title });

async function mergeVersions(localOptions, backupOptions) {
  const { id } = buildReturnItem();
  const device = await createDevice({ returnItems: [buildVersion(id, localOptions)] });
  const archive = await buildArchive({ returnItems: [buildVersion(id, backupOptions)] });
  const { counts } = await restoreArchive(device, archive);
  return { counts, returnItem: device.store.getState().returnItems[id] };
}

/** A device that deleted the backed-up return, with its code and photo, after the backup. */
async function createDeviceAfterDeletion() {
  const data = buildReturnWithChildren();
  const device = await createDevice({ ...data, images: {} });
  device.store.dispatch(deleteReturnItem(data.returnItems[0].id));
  return { data, device, archive: await buildArchive(data) };
}

function purgeTombstones({ store }) {
  for (const kind of ['returnItems', 'returnCodes', 'itemPhotos']) {
    for (const { id, updatedAt } of Object.values(store.getState()[kind])) {
      const deletionIndex = { [id]: { kind, updatedAt } };
      store.dispatch(changeTables({ [kind]: { [id]: undefined }, deletionIndex }));
    }
  }
}

function expectUndeleted(device, data) {
  const state = device.store.getState();
  for (const kind of ['returnItems', 'returnCodes', 'itemPhotos']) {
    const { updatedAt, versionVector, ...expectedFields } = data[kind][0];
    expect(state[kind][expectedFields.id]).toMatchObject(expectedFields);
  }
  const [photo] = data.itemPhotos;
  expect([...device.files.contents]).toEqual([
    [device.files.getDocumentUri(photo.localPath), data.images[photo.id]],
  ]);
}

test('a newer version in the backup updates the return', async () => {
  const { returnItem, counts } = await mergeVersions({ updatedAt: 1 }, { updatedAt: 2 });
  expect(returnItem.title).toBe('Title 2');
  expect(counts.returnItems).toEqual({ added: 0, updated: 1, removed: 0 });
});

test('a newer local version is kept', async () => {
  const { returnItem } = await mergeVersions({ updatedAt: 3 }, { updatedAt: 2 });
  expect(returnItem.title).toBe('Title 3');
});

test('a newer tombstone in the backup counts as a removal', async () => {
  const { counts } = await mergeVersions({ updatedAt: 1 }, { updatedAt: 2, isDeleted: true });
  expect(counts.returnItems).toEqual({ added: 0, updated: 0, removed: 1 });
});

test('both directions reach the same version, and a repeat changes nothing', async () => {
  const versionArbitrary = fc.record({
    updatedAt: fc.integer({ min: 1, max: 3 }),
    isDeleted: fc.boolean(),
    title: fc.constantFrom('Lamp', 'Kettle'),
  });
  const { id } = buildReturnItem();
  async function restoreTwice(localOptions, backupOptions) {
    const device = await createDevice({ returnItems: [buildVersion(id, localOptions)] });
    const archive = await buildArchive({ returnItems: [buildVersion(id, backupOptions)] });
    await restoreArchive(device, archive);
    const { returnItems } = device.store.getState();
    expect((await restoreArchive(device, archive)).changeCount).toBe(0);
    expect(device.store.getState().returnItems).toBe(returnItems);
    return returnItems;
  }
  await fc.assert(
    fc.asyncProperty(versionArbitrary, versionArbitrary, async (first, second) => {
      expect(await restoreTwice(first, second)).toEqual(await restoreTwice(second, first));
    }),
    { seed: 1, numRuns: 50 },
  );
});

test('restored records are queued for sync', async () => {
  const device = await createDevice();
  await restoreArchive(device, await buildArchive(buildReturnWithChildren()));
  expect(Object.values(device.store.getState().syncQueue).sort()).toEqual([
    'itemPhotos',
    'returnCodes',
    'returnItems',
  ]);
});

test('a missing file of an unchanged photo is restored', async () => {
  const data = buildReturnWithChildren();
  const device = await createDevice({ ...data, images: {} });
  const { counts } = await restoreArchive(device, await buildArchive(data));
  expect(counts.itemPhotos.added).toBe(1);
  expect(getDeviceData(device)).toEqual(getDeviceData(await createDevice(data)));
});

test('a code that was deleted from a live return stays deleted', async () => {
  const data = buildReturnWithChildren();
  const device = await createDevice(data);
  const options = { deletedAt: Date.now(), isCascadeDelete: false };
  device.store.dispatch(
    saveRecords({ returnCodes: [createChildTombstone(data.returnCodes[0], options)] }),
  );
  const expectedData = getDeviceData(device);
  await restoreArchive(device, await buildArchive(data), INCLUDE_DELETED);
  expect(getDeviceData(device)).toEqual(expectedData);
});

test('a return that is newer than its tombstone gets its code and photo back', async () => {
  const { data, device } = await createDeviceAfterDeletion();
  const returnItems = [{ ...data.returnItems[0], updatedAt: Date.now() + 60_000 }];
  await restoreArchive(device, await buildArchive({ ...data, returnItems }));
  expectUndeleted(device, data);
});

describe.each([
  ['a tombstone', () => {}],
  ['a deletion index entry', purgeTombstones],
])('a return that was deleted since the backup and has %s', (_description, prepareDevice) => {
  let fixture;
  beforeEach(async () => {
    fixture = await createDeviceAfterDeletion();
    prepareDevice(fixture.device);
  });

  test('stays deleted by default', async () => {
    const expectedData = getDeviceData(fixture.device);
    await restoreArchive(fixture.device, fixture.archive);
    expect(getDeviceData(fixture.device)).toEqual(expectedData);
  });

  test('comes back with its code and photo when chosen', async () => {
    await restoreArchive(fixture.device, fixture.archive, INCLUDE_DELETED);
    expectUndeleted(fixture.device, fixture.data);
  });

  test('is stamped newer than its deletion even when the clock is behind', async () => {
    const { device, archive, data } = fixture;
    const [{ id }] = data.returnItems;
    const { returnItems, deletionIndex } = device.store.getState();
    device.services.clock.now = () => 1;
    await restoreArchive(device, archive, INCLUDE_DELETED);
    expect(device.store.getState().returnItems[id].updatedAt).toBe(
      (returnItems[id] ?? deletionIndex[id]).updatedAt + 1,
    );
  });

  test('is unchanged by a second restore', async () => {
    await restoreArchive(fixture.device, fixture.archive, INCLUDE_DELETED);
    const expectedData = getDeviceData(fixture.device);
    await restoreArchive(fixture.device, fixture.archive, INCLUDE_DELETED);
    expect(getDeviceData(fixture.device)).toEqual(expectedData);
  });
});

test('a failed move stores no record and leaves no file', async () => {
  const device = await createDevice();
  const expectedData = getDeviceData(device);
  const { moveFile } = device.files;
  device.files.moveFile = (sourceUri, destinationUri) =>
    destinationUri.includes('/photos/')
      ? Promise.reject(new Error('EIO'))
      : moveFile(sourceUri, destinationUri);
  const restore = restoreArchive(device, await buildArchive(buildReturnWithChildren()));
  await expect(restore).rejects.toMatchObject({ code: 'failed' });
  expect(getDeviceData(device)).toEqual(expectedData);
});

test('a restore repairs a corrupt stored record', async () => {
  const returnItem = buildReturnItem();
  const { store, services, files } = await createDevice();
  await store.dispatch(flushWrites());
  const storageKey = buildEntryKey('returnItems', returnItem.id);
  services.storage.values.set(storageKey, '{"id":');
  const device = { services, files, store: await loadStore(services) };

  await restoreArchive(device, await buildArchive({ returnItems: [returnItem] }));

  expect(JSON.parse(services.storage.values.get(storageKey))).toEqual(returnItem);
});

test("a code's source image is not counted as a photo", async () => {
  const data = buildReturnWithChildren();
  data.itemPhotos[0].photoType = 'codeSource';
  data.returnCodes[0].sourcePhotoId = data.itemPhotos[0].id;

  const { counts } = await restoreArchive(await createDevice(), await buildArchive(data));

  expect([counts.returnCodes.added, counts.itemPhotos.added]).toEqual([1, 0]);
});
