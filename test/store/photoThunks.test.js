import { createFakeFiles } from '../../dev/fakes/fakeFiles';
import { createFakeImagePicker } from '../../dev/fakes/fakeImagePicker';
import { createFakeImageProcessor } from '../../dev/fakes/fakeImageProcessor';
import { parseCloudAssetRef } from '../../src/domain/photoPaths';
import { isValidRecord } from '../../src/domain/recordSchemas';
import { selectItemPhotos, selectRemainingPhotoCount } from '../../src/store/photoSelectors';
import { addItemPhotos, deletePhoto, importCodeSourcePhoto } from '../../src/store/photoThunks';
import { deleteReturnItem } from '../../src/store/returnThunks';
import { createSeededStorage, loadStore } from '../support/loadStore';
import { buildPhotos } from '../support/photoFixtures';
import { buildItemPhoto, buildReturnCode, buildReturnItem } from '../support/recordBuilders';

const returnItem = buildReturnItem();
const returnId = returnItem.id;

async function setUpImport({ selection = [{}], itemPhotos = [] } = {}) {
  const files = createFakeFiles();
  const imageProcessor = createFakeImageProcessor(files);
  const imagePicker = createFakeImagePicker(files);
  const storage = createSeededStorage({ returnItems: [returnItem], itemPhotos });
  const store = await loadStore({ files, imageProcessor, storage });
  imagePicker.selectImages(selection);
  const { images } = await imagePicker.pickFromLibrary({ maxCount: selection.length });
  return {
    store,
    files,
    images,
    imageProcessor,
    addPhotos: (onProgress) => store.dispatch(addItemPhotos({ returnId, images, onProgress })),
    importSource: (buildRecords) =>
      store.dispatch(importCodeSourcePhoto({ returnId, image: images[0], buildRecords })),
    getPhotos: () => selectItemPhotos(store.getState(), returnId),
    getFileUris: () => [...files.contents.keys()],
  };
}

describe('addItemPhotos', () => {
  test('saves a valid, pending record that is queued for sync', async () => {
    const { store, addPhotos, getPhotos } = await setUpImport();
    await addPhotos();
    const [photo] = getPhotos();
    expect(isValidRecord('itemPhotos', photo)).toBe(true);
    expect(photo.uploadState).toBe('pending');
    expect(store.getState().syncQueue[photo.id]).toBe('itemPhotos');
  });

  test('stores a PNG as a JPEG of at most 2048 px', async () => {
    const selection = [{ width: 3000, height: 6000, mimeType: 'image/png' }];
    const { addPhotos, getPhotos } = await setUpImport({ selection });
    await addPhotos();
    expect(getPhotos()).toMatchObject([
      { width: 1024, height: 2048, localPath: expect.stringMatching(/^photos\/.*\.jpg$/) },
    ]);
  });

  test('derives cloudAssetRef from the stored file', async () => {
    const { files, addPhotos, getPhotos } = await setUpImport();
    await addPhotos();
    const [photo] = getPhotos();
    const uri = files.getDocumentUri(photo.localPath);
    expect(parseCloudAssetRef(photo.cloudAssetRef)).toMatchObject({
      photoId: photo.id,
      md5: files.getMd5(uri),
      byteCount: files.getByteCount(uri),
    });
  });

  test('leaves no temporary file', async () => {
    const { files, addPhotos, getPhotos, getFileUris } = await setUpImport();
    await addPhotos();
    expect(getFileUris()).toEqual([files.getDocumentUri(getPhotos()[0].localPath)]);
  });

  test('appends in selection order, also after a photo from a device whose clock is ahead', async () => {
    const { addPhotos, getPhotos } = await setUpImport({
      itemPhotos: [buildItemPhoto({ returnId, width: 1, takenAt: Date.UTC(2100, 0) })],
      selection: [2, 3, 4, 5].map((width) => ({ width, height: 1 })),
    });
    await addPhotos();
    expect(getPhotos().map((photo) => photo.width)).toEqual([1, 2, 3, 4, 5]);
  });

  test('reports progress before each image', async () => {
    const { addPhotos } = await setUpImport({ selection: [{}, {}] });
    const onProgress = jest.fn();
    await addPhotos(onProgress);
    expect(onProgress.mock.calls.flat()).toEqual([
      { imageIndex: 0, imageCount: 2 },
      { imageIndex: 1, imageCount: 2 },
    ]);
  });

  test('skips an unreadable image and adds the rest', async () => {
    const { addPhotos } = await setUpImport({ selection: [{}, { isCorrupt: true }, {}] });
    expect(await addPhotos()).toEqual({ addedCount: 2, error: 'unreadable' });
  });

  test('stops at the limit when the picker returns too many images', async () => {
    const { addPhotos, getFileUris } = await setUpImport({
      itemPhotos: buildPhotos(returnId, 9),
      selection: [{}, {}, {}],
    });
    expect(await addPhotos()).toEqual({ addedCount: 1, error: 'limitReached' });
    expect(getFileUris()).toHaveLength(1);
  });

  test('leaves no record and no file on a full disk', async () => {
    const { files, addPhotos, getPhotos, getFileUris } = await setUpImport({ selection: [{}, {}] });
    files.faults.isDiskFull = true;
    expect(await addPhotos()).toEqual({ addedCount: 0, error: 'diskFull' });
    expect([getPhotos(), getFileUris()]).toEqual([[], []]);
  });

  test('does not report a full disk when a write fails with free space', async () => {
    const { files, addPhotos } = await setUpImport();
    jest.spyOn(files, 'moveFile').mockRejectedValue(new Error('EIO'));
    expect(await addPhotos()).toEqual({ addedCount: 0, error: 'writeFailed' });
  });

  test('leaves no record and no file when the move fails', async () => {
    const { files, addPhotos, getPhotos, getFileUris } = await setUpImport();
    jest.spyOn(files, 'moveFile').mockRejectedValue(new Error('ENOSPC'));
    await addPhotos();
    expect([getPhotos(), getFileUris()]).toEqual([[], []]);
  });

  test('leaves no record and no file when the return is deleted during encoding', async () => {
    const { store, imageProcessor, addPhotos, getFileUris } = await setUpImport();
    imageProcessor.beforeEncode = () => store.dispatch(deleteReturnItem(returnId));
    expect(await addPhotos()).toEqual({ addedCount: 0, error: 'returnDeleted' });
    expect([store.getState().itemPhotos, getFileUris()]).toEqual([{}, []]);
  });
});

describe('importCodeSourcePhoto', () => {
  test('keeps a PNG as PNG at up to 4096 px', async () => {
    const selection = [{ width: 2000, height: 8192, mimeType: 'image/png' }];
    const { importSource } = await setUpImport({ selection });
    const { photo } = await importSource();
    expect(photo).toMatchObject({ photoType: 'codeSource', width: 1000, height: 4096 });
    expect(photo.localPath).toMatch(/\.png$/);
  });

  test('stores a GIF as PNG', async () => {
    const { importSource } = await setUpImport({ selection: [{ mimeType: 'image/gif' }] });
    expect((await importSource()).photo.localPath).toMatch(/\.png$/);
  });

  test('is allowed at the photo limit', async () => {
    const { importSource } = await setUpImport({ itemPhotos: buildPhotos(returnId, 10) });
    expect(await importSource()).toHaveProperty('photo');
  });

  test('does not count toward the photo limit', async () => {
    const { store, importSource } = await setUpImport();
    await importSource();
    expect(selectRemainingPhotoCount(store.getState(), returnId)).toBe(10);
  });

  test('never shows a state that has the photo without its code', async () => {
    const { store, importSource } = await setUpImport();
    const countDifferences = new Set();
    store.subscribe(() => {
      const { itemPhotos, returnCodes } = store.getState();
      countDifferences.add(Object.keys(itemPhotos).length - Object.keys(returnCodes).length);
    });
    await importSource((photo) => ({
      returnCodes: [buildReturnCode({ returnId, sourcePhotoId: photo.id })],
    }));
    expect([...countDifferences]).toEqual([0]);
  });

  test('deletes the stored file when buildRecords throws', async () => {
    const { images, importSource, getFileUris } = await setUpImport();
    const buildRecords = () => {
      throw new Error('Duplicate code');
    };
    await expect(importSource(buildRecords)).rejects.toThrow('Duplicate code');
    expect(getFileUris()).toEqual([images[0].uri]);
  });
});

test('deletePhoto leaves a tombstone without user content', async () => {
  const photo = buildItemPhoto({ returnId });
  const { store } = await setUpImport({ itemPhotos: [photo] });
  store.dispatch(deletePhoto(photo.id));
  expect(store.getState().itemPhotos[photo.id]).toEqual({
    id: photo.id,
    returnId,
    isCascadeDelete: false,
    deletedAt: expect.any(Number),
    updatedAt: expect.any(Number),
  });
});

test('selectRemainingPhotoCount is 0 when a merge has exceeded the limit', async () => {
  const { store } = await setUpImport({ itemPhotos: buildPhotos(returnId, 12) });
  expect(selectRemainingPhotoCount(store.getState(), returnId)).toBe(0);
});
