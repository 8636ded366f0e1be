import { createChildTombstone } from '../../src/domain/records';
import { createAppStore } from '../../src/store/createAppStore';
import { buildEntryKey } from '../../src/store/persistence/storageKeys';
import { startPhotoFileCleanup } from '../../src/store/photoFileCleanup';
import { deletePhoto } from '../../src/store/photoThunks';
import { deleteReturnItem } from '../../src/store/returnThunks';
import { changeTables } from '../../src/store/tables';
import { createSeededStorage, createStoreServices, waitUntilLoaded } from '../support/loadStore';
import { buildPhotos, createFilesWithPhotos, hasPhotoFile } from '../support/photoFixtures';
import { buildReturnItem } from '../support/recordBuilders';

const returnItem = buildReturnItem();
const [photo, otherPhoto] = buildPhotos(returnItem.id, 2);

const buildTombstone = (record) => ({
  ...createChildTombstone(record, { deletedAt: 1, isCascadeDelete: false }),
  updatedAt: record.updatedAt + 1,
});

const seedStorage = (itemPhotos) => createSeededStorage({ returnItems: [returnItem], itemPhotos });

const writePhotos = (records) =>
  changeTables({ itemPhotos: Object.fromEntries(records.map((record) => [record.id, record])) });

function createStore(storage, files) {
  const store = createAppStore(createStoreServices({ storage }));
  startPhotoFileCleanup(store, files);
  return store;
}

async function launchStore(storage, files) {
  const store = createStore(storage, files);
  await waitUntilLoaded(store);
  return store;
}

const waitForTimers = () => new Promise((resolve) => setTimeout(resolve, 0));

describe('after launch', () => {
  let files;
  let store;

  beforeEach(async () => {
    files = createFilesWithPhotos([photo, otherPhoto]);
    store = await launchStore(seedStorage([photo, otherPhoto]), files);
  });

  test('deleting a photo deletes only its file, synchronously', () => {
    store.dispatch(deletePhoto(photo.id));
    expect([hasPhotoFile(files, photo), hasPhotoFile(files, otherPhoto)]).toEqual([false, true]);
  });

  test('deleting a return deletes its files, synchronously', () => {
    store.dispatch(deleteReturnItem(returnItem.id));
    expect(files.contents.size).toBe(0);
  });

  test('a pulled tombstone deletes the file', () => {
    store.dispatch(writePhotos([buildTombstone(photo)]));
    expect(hasPhotoFile(files, photo)).toBe(false);
  });

  test('a removed record deletes the file', () => {
    store.dispatch(changeTables({ itemPhotos: { [photo.id]: undefined } }));
    expect(hasPhotoFile(files, photo)).toBe(false);
  });

  test('an upload state change keeps the file', () => {
    store.dispatch(writePhotos([{ ...photo, uploadState: 'synced' }]));
    expect(hasPhotoFile(files, photo)).toBe(true);
  });

  test('a failed deletion does not fail the dispatch', () => {
    jest.spyOn(files, 'deleteFile').mockImplementation(() => {
      throw new Error('EACCES');
    });
    expect(() => store.dispatch(deletePhoto(photo.id))).not.toThrow();
  });
});

test('a photo that comes back before its deletion batch keeps its file', async () => {
  const photos = buildPhotos(returnItem.id, 20);
  const files = createFilesWithPhotos(photos);
  const store = await launchStore(seedStorage(photos), files);
  store.dispatch(writePhotos(photos.map(buildTombstone)));
  store.dispatch(writePhotos([photos.at(-1)]));
  await waitForTimers();
  expect(photos.filter((record) => hasPhotoFile(files, record))).toEqual([photos.at(-1)]);
});

describe('at launch', () => {
  test('a file without a record is deleted', async () => {
    const files = createFilesWithPhotos([photo, otherPhoto]);
    await launchStore(seedStorage([otherPhoto]), files);
    expect([hasPhotoFile(files, photo), hasPhotoFile(files, otherPhoto)]).toEqual([false, true]);
  });

  test('a file that is written before its record during this run is kept', async () => {
    const files = createFilesWithPhotos([]);
    const store = createStore(seedStorage([]), files);
    files.writeText(files.getDocumentUri(photo.localPath), 'restored');
    await waitUntilLoaded(store);
    store.dispatch(writePhotos([otherPhoto]));
    expect(hasPhotoFile(files, photo)).toBe(true);
  });

  test('with a corrupt record, only the file of a tombstone is deleted', async () => {
    const files = createFilesWithPhotos([photo, otherPhoto]);
    const storage = seedStorage([buildTombstone(otherPhoto)]);
    storage.values.set(buildEntryKey('itemPhotos', photo.id), '{"id":');
    await launchStore(storage, files);
    expect([hasPhotoFile(files, photo), hasPhotoFile(files, otherPhoto)]).toEqual([true, false]);
  });

  test('no photo is deleted while storage is unreadable', async () => {
    const files = createFilesWithPhotos([photo]);
    const storage = seedStorage([photo]);
    storage.faults.read = new Error('Database is locked');
    const store = createStore(storage, files);
    await waitForTimers();
    expect(store.getState().storageStatus.readError).toBe('failed');
    expect(hasPhotoFile(files, photo)).toBe(true);
  });

  test('temporary images are deleted and other cache files are kept', async () => {
    const files = createFilesWithPhotos([]);
    for (const path of ['ImagePicker/a.heic', 'ImageManipulator/b.jpg', 'other/c.json']) {
      files.writeText(files.getCacheUri(path), 'content');
    }
    await launchStore(seedStorage([]), files);
    expect([...files.contents.keys()]).toEqual([files.getCacheUri('other/c.json')]);
  });
});
