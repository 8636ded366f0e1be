import * as fc from 'fast-check';
import { strFromU8, unzipSync } from 'fflate';
import { deleteReturnItem } from '../../src/store/returnThunks';
import { saveRecords } from '../../src/store/saveRecords';
import {
  backUpDevice,
  buildArchive,
  buildPhotoOfImage,
  buildReturnWithChildren,
  createDevice,
  createTestTask,
  generateImageBytes,
  getDeviceData,
  restoreArchive,
  writeImages,
} from '../support/backupFixtures';
import { generateReturns } from '../support/generateReturns';
import { loadStore } from '../support/loadStore';
import { buildItemPhoto, buildReturnItem } from '../support/recordBuilders';

async function expectExactRestore(data) {
  const target = await createDevice();
  await restoreArchive(target, await buildArchive(data));
  expect(getDeviceData(target)).toEqual(getDeviceData(await createDevice(data)));
}

describe('a restore on an empty device', () => {
  test('reproduces a return, its code and its image', async () => {
    await expectExactRestore(buildReturnWithChildren());
  });

  test('reproduces a document that spans many chunks', async () => {
    await expectExactRestore({ returnItems: generateReturns(400, 1) });
  });

  test('reproduces an image that contains zip signatures', async () => {
    const imageBytes = generateImageBytes(2);
    [
      [7, 8],
      [3, 4],
      [1, 2],
      [5, 6],
    ].forEach((suffix, index) => imageBytes.set([0x50, 0x4b, ...suffix], 39_000 + index * 100));
    await expectExactRestore(buildReturnWithChildren({}, imageBytes));
  });

  test('reproduces any text and unknown fields', async () => {
    await fc.assert(
      fc.asyncProperty(fc.string({ unit: 'binary' }), fc.json(), (notes, json) =>
        expectExactRestore({
          returnItems: [buildReturnItem({ notes: `${notes}},\n{"`, laterField: JSON.parse(json) })],
        }),
      ),
      { seed: 1, numRuns: 40 },
    );
  });

  test('reproduces tombstones', async () => {
    const data = buildReturnWithChildren();
    const source = await createDevice(data);
    source.store.dispatch(deleteReturnItem(data.returnItems[0].id));
    const target = await createDevice();
    await restoreArchive(target, await source.files.readBytes((await backUpDevice(source)).uri));
    expect(getDeviceData(target)).toEqual({ ...getDeviceData(source), md5sByUri: {} });
  });

  test('is durable when it resolves', async () => {
    const data = buildReturnWithChildren();
    const target = await createDevice();
    await restoreArchive(target, await buildArchive(data));
    const relaunchedStore = await loadStore(target.services);
    expect(Object.values(relaunchedStore.getState().itemPhotos)).toEqual(data.itemPhotos);
  });
});

describe('createBackup', () => {
  test('writes a plain JSON document without device-only fields', async () => {
    const data = buildReturnWithChildren();
    const { localPath, uploadState, ...expectedPhoto } = data.itemPhotos[0];
    const entries = unzipSync(await buildArchive(data));
    expect(JSON.parse(strFromU8(entries['backup.json']))).toEqual({
      format: 'boxback-backup',
      formatVersion: 1,
      createdAt: expect.any(Number),
      photoIdsWithoutImage: [],
      returnItems: data.returnItems,
      returnCodes: data.returnCodes,
      itemPhotos: [expectedPhoto],
    });
  });

  test('downloads an image that is not on the device', async () => {
    const data = buildReturnWithChildren();
    const device = await createDevice({ ...data, images: {} });
    const requestPhotoDownload = async () => writeImages(device.files, data);
    const { uri } = await backUpDevice(device, { requestPhotoDownload });
    const entries = unzipSync(await device.files.readBytes(uri));
    expect(entries[data.itemPhotos[0].localPath]).toEqual(generateImageBytes(1));
  });

  test('reports an image that cannot be downloaded', async () => {
    const data = { ...buildReturnWithChildren(), images: {} };
    const { omittedPhotos } = await backUpDevice(await createDevice(data));
    expect(omittedPhotos).toEqual(data.itemPhotos);
  });

  test('does not report the missing image of a hidden photo', async () => {
    const device = await createDevice({ itemPhotos: [buildItemPhoto()] });
    expect((await backUpDevice(device)).omittedPhotos).toEqual([]);
  });

  test('refuses a document above the limit and deletes the file', async () => {
    const returnItems = Array.from({ length: 65 }, () =>
      buildReturnItem({ notes: 'x'.repeat(1e6) }),
    );
    const device = await createDevice();
    device.store.dispatch(saveRecords({ returnItems }));
    await expect(backUpDevice(device)).rejects.toMatchObject({ code: 'tooManyRecords' });
    expect(device.files.contents.size).toBe(0);
  });

  test('omits a damaged image, so that the backup still restores', async () => {
    const data = buildReturnWithChildren();
    data.images[data.itemPhotos[0].id] = generateImageBytes('damaged');
    const summary = await restoreArchive(await createDevice(), await buildArchive(data));
    expect(summary).toMatchObject({ changeCount: 3, photoWithoutImageCount: 1 });
  });

  test('refuses images above the limit before it writes', async () => {
    const device = await createDevice({ itemPhotos: [buildItemPhoto({ byteCount: 4e9 + 1 })] });
    await expect(backUpDevice(device)).rejects.toMatchObject({ code: 'tooManyPhotos' });
  });

  test('passes an image to the file in chunks of at most 32 KiB', async () => {
    const imageBytes = generateImageBytes(3, 200_000);
    const photo = buildPhotoOfImage(imageBytes);
    const device = await createDevice({ itemPhotos: [photo], images: { [photo.id]: imageBytes } });
    const chunkByteCounts = [];
    device.files.openWriter = () => ({
      writeBytes: (bytes) => chunkByteCounts.push(bytes.length),
      close() {},
    });
    await backUpDevice(device);
    expect(Math.max(...chunkByteCounts)).toBe(32 * 1024);
  });

  test('reports a disk that fills up midway and deletes the partial file', async () => {
    const device = await createDevice(buildReturnWithChildren());
    const expectedData = getDeviceData(device);
    const task = createTestTask({ onProgress: () => (device.files.faults.isDiskFull = true) });
    await expect(backUpDevice(device, { task })).rejects.toMatchObject({ code: 'diskFull' });
    expect(getDeviceData(device)).toEqual(expectedData);
  });

  test('deletes the partial file after a cancel', async () => {
    const device = await createDevice(buildReturnWithChildren());
    const expectedData = getDeviceData(device);
    const controller = new AbortController();
    const task = createTestTask({
      signal: controller.signal,
      onProgress: () => controller.abort(),
    });
    await expect(backUpDevice(device, { task })).rejects.toMatchObject({ code: 'canceled' });
    expect(getDeviceData(device)).toEqual(expectedData);
  });

  test('stops waiting for a download after a cancel', async () => {
    const device = await createDevice({ ...buildReturnWithChildren(), images: {} });
    const controller = new AbortController();
    const backup = backUpDevice(device, {
      task: createTestTask({ signal: controller.signal }),
      requestPhotoDownload: () => new Promise(() => setTimeout(() => controller.abort(), 0)),
    });
    await expect(backup).rejects.toMatchObject({ code: 'canceled' });
  });
});
