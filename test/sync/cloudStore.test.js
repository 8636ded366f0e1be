import { randomUUID } from 'node:crypto';
import { createFakeCloudDrive } from '../../dev/fakes/fakeCloudDrive';
import { createFakeFiles } from '../../dev/fakes/fakeFiles';
import { createCloudStore } from '../../src/sync/cloud/cloudStore';
import { buildItemPhoto, buildReturnItem } from '../support/recordBuilders';
import { setUpSyncTest } from './support/testDevice';

const context = setUpSyncTest();
const MD5_OF_A = '0cc175b9c0f1b6a831c399e269772661';

let files;
let drive;
let cloudStore;

beforeEach(() => {
  files = createFakeFiles();
  drive = createFakeCloudDrive({ files, cloud: context.cloud });
  const ids = { createId: randomUUID };
  cloudStore = createCloudStore({ files, cloudDrive: drive, clock: { now: Date.now }, ids });
});

const pushReturn = (record = buildReturnItem()) =>
  cloudStore.pushRecords([{ kind: 'returnItems', record }]);

async function pullReturns(previousToken) {
  const returnItems = [];
  const { token } = await cloudStore.pullChanges(previousToken, {
    getLocalVersion: () => undefined,
    isQueued: () => false,
    onRecords: (recordsByKind) => returnItems.push(...recordsByKind.returnItems),
  });
  return { token, returnItems };
}

test('isAvailable gives the reason when the drive is off', async () => {
  drive.faults.unavailableReason = 'icloudOff';

  expect(await cloudStore.isAvailable()).toEqual({ ok: false, reason: 'icloudOff' });
});

test('pullChanges delivers a pushed record', async () => {
  const record = buildReturnItem();
  await pushReturn(record);

  expect((await pullReturns(null)).returnItems).toEqual([record]);
});

test('pullChanges delivers nothing for the current token', async () => {
  await pushReturn();
  const { token } = await pullReturns(null);

  expect(await pullReturns(token)).toEqual({ token, returnItems: [] });
});

test('the token does not depend on the order of the listing', async () => {
  await pushReturn();
  await pushReturn();
  const { token } = await pullReturns(null);
  const { entries } = await drive.listFiles();
  drive.listFiles = async () => ({ isComplete: true, entries: [...entries].reverse() });

  expect((await pullReturns(null)).token).toBe(token);
});

test('the token changes when a file finishes uploading', async () => {
  drive.faults.isOffline = true;
  await pushReturn();
  const { token } = await pullReturns(null);
  drive.faults.isOffline = false;

  expect((await pullReturns(token)).token).not.toBe(token);
});

test('an incomplete listing gives no token', async () => {
  drive.faults.isListingIncomplete = true;

  expect((await pullReturns(null)).token).toBeNull();
});

test('a listing object that the drive returns again is not read again', async () => {
  const getEntries = jest.fn(() => []);
  const driveListing = Object.defineProperty({ isComplete: true }, 'entries', { get: getEntries });
  drive.listFiles = async () => driveListing;
  const { token } = await pullReturns(null);
  getEntries.mockClear();

  await pullReturns(token);

  expect(getEntries).not.toHaveBeenCalled();
});

test('pushRecords rejects after 15 s', async () => {
  drive.faults.isSlow = true;

  await expect(context.time.waitFor(pushReturn())).rejects.toThrow(
    'createFile timed out after 15000 ms',
  );
});

test('downloadPhoto gives the content that uploadPhoto stored', async () => {
  const { localPath } = buildItemPhoto({ md5: MD5_OF_A, byteCount: 1 });
  files.writeText(files.getDocumentUri(localPath), 'a');

  const { uri } = await cloudStore.downloadPhoto(await cloudStore.uploadPhoto(localPath));

  expect(await files.readText(uri)).toBe('a');
});

test('downloadPhoto gives no file for a photo that the cloud lacks', async () => {
  expect(await cloudStore.downloadPhoto(buildItemPhoto().cloudAssetRef)).toEqual({
    isPending: false,
  });
});

test('downloadPhoto is pending while the listing is incomplete', async () => {
  drive.faults.isListingIncomplete = true;

  expect(await cloudStore.downloadPhoto(buildItemPhoto().cloudAssetRef)).toEqual({
    isPending: true,
  });
});
