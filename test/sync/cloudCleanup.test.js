import { selectSyncProblem } from '../../src/store/syncStatusSlice';
import { setUpSyncedPair } from './support/syncedPair';
import { DAY_MS, MINUTE_MS } from './support/virtualTime';

const context = setUpSyncedPair();

async function pushEdit(device = context.phone) {
  device.editReturn(context.returnId, { title: 'Red jacket' });
  await device.sync();
}

async function syncAfter(durationMs, device = context.phone) {
  await context.time.advance(durationMs);
  await device.sync();
}

test('a superseded document stays for 24 hours', async () => {
  await pushEdit();
  await syncAfter(DAY_MS - MINUTE_MS);

  expect(context.getCloudNames()).toHaveLength(2);
});

test('a superseded document is deleted after 24 hours', async () => {
  await pushEdit();
  const newestName = context.getCloudNames()[1];
  await syncAfter(DAY_MS);

  expect(context.getCloudNames()).toEqual([newestName]);
});

test('the 24 hours count from the write, not from the edit', async () => {
  context.phone.faults.isOffline = true;
  await pushEdit();
  await context.time.advance(2 * DAY_MS);
  context.phone.faults.isOffline = false;
  await context.phone.sync();

  expect(context.getCloudNames()).toHaveLength(2);
});

test('a document stays while its successor is not uploaded', async () => {
  const device = await context.launchDevice({ provider: 'icloud' });
  device.faults.hasDelayedQuotaError = true;
  await pushEdit(device);
  await syncAfter(2 * DAY_MS, device);

  expect(device.drive.deleteFile).not.toHaveBeenCalled();
});

test('a document stays when its successor is truncated and no size is listed', async () => {
  const [firstName] = context.getCloudNames();
  await pushEdit();
  context.findCloudFile(context.returnId).bytes = new Uint8Array(5);
  context.phone.faults.hasUnknownSizes = true;
  await syncAfter(2 * DAY_MS);

  expect(context.getCloudNames()).toContain(firstName);
});

test('nothing is deleted while the listing is incomplete', async () => {
  context.phone.faults.isDuplicatingWrites = true;
  await pushEdit();
  await pushEdit();
  context.phone.faults.isListingIncomplete = true;
  await syncAfter(2 * DAY_MS);

  expect(context.phone.drive.deleteFile).not.toHaveBeenCalled();
});

test('one copy of a duplicated document stays', async () => {
  context.phone.faults.isDuplicatingWrites = true;
  await pushEdit();
  await syncAfter(DAY_MS);

  expect(context.getCloudNames()).toHaveLength(1);
});

test('one copy of a duplicated photo stays', async () => {
  context.phone.faults.isDuplicatingWrites = true;
  context.phone.addPhoto(context.returnId);
  await context.phone.sync();
  await syncAfter(DAY_MS);

  expect(context.getCloudNames('.jpg')).toHaveLength(1);
});

describe('two copies of a photo', () => {
  /** Resolves to the names that remain of `copies`, an array of `[fileId, nameSuffix]`. */
  async function cleanUpCopies(copies) {
    const { phone, cloud, returnId } = context;
    phone.addPhoto(returnId);
    await phone.sync();
    const { name, bytes } = context.findCloudFile('.jpg');
    cloud.files.delete(`id:${name}`);
    copies.forEach(([fileId, suffix]) => cloud.files.set(fileId, { name: name + suffix, bytes }));
    await syncAfter(DAY_MS);
    return context.getCloudNames('.jpg').map((cloudName) => cloudName.slice(name.length));
  }

  test.each([
    ['1', '2'],
    ['2', '1'],
  ])('leave the first name when their file ids are %s and %s', async (firstId, secondId) => {
    const copies = [
      [firstId, '.a'],
      [secondId, '.b'],
    ];

    expect(await cleanUpCopies(copies)).toEqual(['.a']);
  });

  test('both stay when they have the same name', async () => {
    const copies = [
      ['1', '.a'],
      ['2', '.a'],
    ];

    expect(await cleanUpCopies(copies)).toEqual(['.a', '.a']);
  });
});

test('a refused cleanup is not a sync problem', async () => {
  await pushEdit();
  await context.time.advance(DAY_MS);
  context.phone.faults.isRefused = true;
  await context.phone.sync();

  expect(context.phone.drive.deleteFile).toHaveBeenCalled();
  expect(context.phone.select(selectSyncProblem)).toBeNull();
});
