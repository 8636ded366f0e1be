import { createChildTombstone } from '../../src/domain/records';
import {
  selectPhotoDownloadCount,
  selectSyncProblem,
  selectWaitingChangeCount,
} from '../../src/store/syncStatusSlice';
import { setUpSyncedPair } from './support/syncedPair';
import { syncInOrder } from './support/testDevice';
import { DAY_MS, HOUR_MS } from './support/virtualTime';

const context = setUpSyncedPair();
const getPhoto = (device, id) => device.getState().itemPhotos[id];

function deletePhoto(device, id) {
  const options = { deletedAt: Date.now(), isCascadeDelete: false };
  device.saveRecord('itemPhotos', createChildTombstone(getPhoto(device, id), options));
}

async function addSyncedPhoto(fields) {
  const photoId = context.phone.addPhoto(context.returnId, fields);
  await syncInOrder(context.phone, context.tablet);
  return photoId;
}

describe('upload', () => {
  test('an uploaded photo becomes synced and leaves the queue', async () => {
    const photoId = await addSyncedPhoto();

    expect(getPhoto(context.phone, photoId).uploadState).toBe('synced');
    expect(context.phone.select(selectWaitingChangeCount)).toBe(0);
  });

  test('an upload changes neither updatedAt nor the document', async () => {
    const { phone, returnId } = context;
    const photoId = phone.addPhoto(returnId);
    const { updatedAt } = getPhoto(phone, photoId);
    await syncInOrder(phone, phone);

    expect(getPhoto(phone, photoId).updatedAt).toBe(updatedAt);
    expect(context.getCloudNames('_itemPhotos_')).toHaveLength(1);
  });

  test('localPath and uploadState do not leave the device', async () => {
    await addSyncedPhoto();

    const text = new TextDecoder().decode(context.findCloudFile('_itemPhotos_').bytes);
    expect(text).not.toMatch(/localPath|uploadState/);
  });

  test.each(['icloud', 'directory'])('a photo stays pending offline (%s)', async (provider) => {
    const device = await context.launchDevice({ provider });
    device.faults.isOffline = true;
    const photoId = device.addPhoto(context.returnId);
    await device.sync();

    expect(getPhoto(device, photoId).uploadState).toBe('pending');
  });

  test('a delayed quota error marks the photo failed', async () => {
    const device = await context.launchDevice({ provider: 'icloud' });
    device.faults.hasDelayedQuotaError = true;
    const photoId = device.addPhoto(context.returnId);
    await device.sync();

    expect(getPhoto(device, photoId).uploadState).toBe('failed');
  });

  test('a photo that is missing from the cloud is uploaded again', async () => {
    await addSyncedPhoto();
    context.cloud.files.clear();
    await context.phone.sync();

    expect(context.getCloudNames('.jpg')).toHaveLength(1);
  });

  test('a damaged local file is not uploaded', async () => {
    const { phone, returnId } = context;
    const { files } = phone.services;
    const photoId = phone.addPhoto(returnId);
    files.writeText(files.getDocumentUri(getPhoto(phone, photoId).localPath), 'damaged');
    await phone.sync();

    expect(context.getCloudNames('.jpg')).toEqual([]);
  });

  test('more photos than one sync takes are uploaded without waiting for the poll', async () => {
    const device = await context.launchDevice({ appState: 'active' });
    Array.from({ length: 45 }, () => device.addPhoto(context.returnId));
    await context.time.advance(3000);

    expect(context.getCloudNames('.jpg')).toHaveLength(45);
  });
});

describe('a failed upload', () => {
  let device;
  let photoId;
  let attemptTimes;

  beforeEach(async () => {
    device = await context.launchDevice({ appState: 'active', faults: { hasPhotoFailure: true } });
    attemptTimes = [];
    const { files } = device.services;
    const { readBytes } = files;
    files.readBytes = (uri) => {
      attemptTimes.push(...(uri.endsWith('.jpg') ? [Date.now()] : []));
      return readBytes(uri);
    };
    photoId = device.addPhoto(context.returnId);
    await context.time.advance(3000);
  });

  test('marks the photo failed and keeps it queued, without a banner', () => {
    expect(getPhoto(device, photoId).uploadState).toBe('failed');
    expect(device.select(selectWaitingChangeCount)).toBe(1);
    expect(device.select(selectSyncProblem)).toBeNull();
  });

  test('is retried after 30 s, 2 min and 10 min, and then no more', async () => {
    await context.time.advance(HOUR_MS);

    const delaysMs = attemptTimes.slice(1).map((time, index) => time - attemptTimes[index]);
    expect(delaysMs).toEqual([30_000, 120_000, 600_000]);
  });

  test('is retried at the next launch', async () => {
    await context.time.advance(HOUR_MS);
    device.faults.hasPhotoFailure = false;

    expect(getPhoto(await device.relaunch(), photoId).uploadState).toBe('synced');
  });

  test('is retried by syncNow', async () => {
    device.faults.hasPhotoFailure = false;
    await device.sync();

    expect(getPhoto(device, photoId).uploadState).toBe('synced');
  });
});

describe('download', () => {
  test('an item photo is not downloaded before it is requested', async () => {
    expect(context.tablet.hasPhotoFile(await addSyncedPhoto())).toBe(false);
  });

  test('a request stores the file at localPath and signals it', async () => {
    const { tablet } = context;
    const { files } = tablet.services;
    const photoId = await addSyncedPhoto();

    expect(await tablet.downloadPhoto(photoId)).toBe('downloaded');
    const uri = files.getDocumentUri(getPhoto(tablet, photoId).localPath);
    expect(await files.readText(uri)).toBe(photoId);
    expect(tablet.select(selectPhotoDownloadCount, photoId)).toBe(1);
  });

  test('repeated requests download once', async () => {
    const { tablet } = context;
    const photoId = await addSyncedPhoto();
    tablet.drive.copyFileToLocal.mockClear();
    tablet.controller.requestPhotoDownload(photoId);
    await tablet.downloadPhoto(photoId);
    await tablet.downloadPhoto(photoId);

    expect(tablet.drive.copyFileToLocal).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['byte count', 5],
    ['md5', 36],
  ])('a file with the wrong %s is not stored', async (_, byteCount) => {
    context.tablet.faults.hasUnknownSizes = true;
    const photoId = await addSyncedPhoto();
    context.findCloudFile('.jpg').bytes = new Uint8Array(byteCount);

    expect(await context.tablet.downloadPhoto(photoId)).toBe('unavailable');
    expect([...context.tablet.services.files.contents.keys()]).toEqual([]);
  });

  test('a request made offline is fulfilled after the next sync', async () => {
    const { tablet, time } = context;
    const photoId = await addSyncedPhoto();
    tablet.faults.isOffline = true;
    expect(await tablet.downloadPhoto(photoId)).toBe('unavailable');

    tablet.faults.isOffline = false;
    await tablet.sync();
    await time.advance(0);

    expect(tablet.hasPhotoFile(photoId)).toBe(true);
  });

  test('a photo deleted during its download leaves no file', async () => {
    const { tablet } = context;
    const { files } = tablet.services;
    const photoId = await addSyncedPhoto();
    const { moveFile } = files;
    files.moveFile = (...uris) => {
      deletePhoto(tablet, photoId);
      return moveFile(...uris);
    };

    expect(await tablet.downloadPhoto(photoId)).toBe('unavailable');
    expect(tablet.hasPhotoFile(photoId)).toBe(false);
  });

  test.each([
    ['toSend', true],
    ['refunded', false],
  ])('the code image of a %s return is downloaded in advance: %s', async (status, isExpected) => {
    const { phone, tablet, returnId, time } = context;
    phone.editReturn(returnId, { status });
    const sourcePhotoId = phone.addPhoto(returnId, { photoType: 'codeSource' });
    phone.addCode(returnId, { symbology: 'image', payload: '', sourcePhotoId });
    await syncInOrder(phone, tablet);
    await time.advance(0);

    expect(tablet.hasPhotoFile(sourcePhotoId)).toBe(isExpected);
  });
});

describe('cloud deletion', () => {
  test("a deleted photo's file is deleted with its tombstone", async () => {
    deletePhoto(context.phone, await addSyncedPhoto());
    await context.phone.sync();

    expect(context.getCloudNames('.jpg')).toEqual([]);
  });

  test("a deleted photo's file is deleted when the cloud is full", async () => {
    deletePhoto(context.phone, await addSyncedPhoto());
    context.phone.faults.isFull = true;
    await context.phone.sync();

    expect(context.getCloudNames('.jpg')).toEqual([]);
  });

  test("a deleted return's photo file is deleted at the purge", async () => {
    const { phone, returnId, time } = context;
    await addSyncedPhoto();
    phone.deleteReturn(returnId);
    await time.advance(31 * DAY_MS);
    await syncInOrder(phone, phone);

    expect(context.getCloudNames('.jpg')).toEqual([]);
  });
});
