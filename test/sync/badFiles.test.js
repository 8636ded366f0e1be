import { createDriveError } from '../../dev/fakes/fakeCloudDriveFaults';
import { getRecordVersion, serializeRecord } from '../../src/domain/recordVersions';
import { selectReturnItem } from '../../src/store/recordSelectors';
import { selectSyncProblem, selectWaitingChangeCount } from '../../src/store/syncStatusSlice';
import { buildDocumentName } from '../../src/sync/cloud/fileNames';
import { buildReturnItem } from '../support/recordBuilders';
import { setUpSyncedPair } from './support/syncedPair';
import { syncInOrder } from './support/testDevice';
import { DAY_MS, MINUTE_MS } from './support/virtualTime';

const context = setUpSyncedPair();
const getTitle = (device, id = context.returnId) => device.select(selectReturnItem, id)?.title;

function addCloudFile(name, text) {
  context.cloud.files.set(name, { name, bytes: new TextEncoder().encode(text) });
}

function addDocument(record, { id = record.id, suffix = '' } = {}) {
  const text = serializeRecord(record);
  const version = getRecordVersion(record);
  const fields = { kind: 'returnItems', id, version, byteCount: text.length, nonce: '1-a' };
  addCloudFile(buildDocumentName(fields) + suffix, text);
}

/** Pushes the title "Red jacket" and replaces that document's text. */
async function pushDamagedEdit(damageText) {
  context.phone.editReturn(context.returnId, { title: 'Red jacket' });
  await context.phone.sync();
  const file = context.findCloudFile(context.returnId);
  file.bytes = new TextEncoder().encode(damageText(new TextDecoder().decode(file.bytes)));
}

const truncateText = (text) => text.slice(0, 50);

test('a document with the wrong listed size is not read', async () => {
  await pushDamagedEdit(truncateText);
  await context.tablet.sync();

  expect(context.tablet.drive.copyFileToLocal).not.toHaveBeenCalled();
});

test.each([
  ['is truncated', truncateText],
  ['has another hash', (text) => text.replace('Red', 'Rex')],
  ['is not JSON', (text) => 'x'.repeat(text.length)],
])('a new device uses the previous version when the newest document %s', async (_, damageText) => {
  await pushDamagedEdit(damageText);

  const device = await context.launchDevice({ faults: { hasUnknownSizes: true } });

  expect(getTitle(device)).toBe('Blue jacket');
  expect(device.select(selectSyncProblem)).toBeNull();
});

test('a document with invalid UTF-8 is ignored, although iOS refuses to read it as text', async () => {
  const { files } = context.tablet.services;
  files.readText = async (uri) =>
    new TextDecoder('utf-8', { fatal: true }).decode(await files.readBytes(uri));
  await pushDamagedEdit((text) => text);
  context.findCloudFile(context.returnId).bytes.fill(0xff);
  await context.tablet.sync();

  expect(context.tablet.select(selectSyncProblem)).toBeNull();
});

describe('a file that is damaged after its upload', () => {
  const replaceLetter = (text) => text.replace('Red', 'Rex');

  async function readTwice(readFile = context.tablet.sync) {
    await readFile();
    await context.time.advance(5 * MINUTE_MS);
    await readFile();
  }

  test('is written again by a device that holds the document', async () => {
    await pushDamagedEdit(replaceLetter);
    await context.time.advance(DAY_MS);
    await readTwice();
    await syncInOrder(context.phone, context.tablet);

    expect(getTitle(context.tablet)).toBe('Red jacket');
  });

  test('is uploaded again by a device that holds the photo', async () => {
    const { phone, tablet, returnId } = context;
    const photoId = phone.addPhoto(returnId);
    await syncInOrder(phone, tablet);
    const file = context.findCloudFile('.jpg');
    file.bytes = new Uint8Array(file.bytes.length);
    await context.time.advance(DAY_MS);
    await readTwice(() => tablet.downloadPhoto(photoId));
    await syncInOrder(phone, tablet);
    await tablet.downloadPhoto(photoId);

    expect(tablet.hasPhotoFile(photoId)).toBe(true);
  });

  test('is not deleted after one read', async () => {
    await pushDamagedEdit(replaceLetter);
    await context.time.advance(DAY_MS);
    await context.tablet.sync();

    expect(context.getCloudNames(context.returnId)).toHaveLength(2);
  });

  test('is not deleted in its first 24 hours', async () => {
    await pushDamagedEdit(replaceLetter);
    await readTwice();

    expect(context.getCloudNames(context.returnId)).toHaveLength(2);
  });

  test('is not deleted when a provider serves only a part of it', async () => {
    context.tablet.faults.hasUnknownSizes = true;
    await pushDamagedEdit(truncateText);
    await context.time.advance(DAY_MS);
    await readTwice();

    expect(context.getCloudNames(context.returnId)).toHaveLength(2);
  });

  test('is not confused with an intact document that fails the schema', async () => {
    const record = buildReturnItem({ status: 'lost' });
    addDocument(record);
    await readTwice();

    expect(context.getCloudNames(record.id)).toHaveLength(1);
  });
});

test('a document that is never readable does not block one that failed once', async () => {
  const { phone, tablet, returnId, cloud } = context;
  phone.editReturn(returnId, { title: 'Red jacket' });
  const lampId = phone.addReturn({ title: 'Lamp' });
  await phone.sync();
  // Android reports every failed read as unreachable.
  tablet.drive.copyFileToLocal.mockRejectedValue(createDriveError('unreachable'));
  await syncInOrder(tablet, tablet);
  tablet.drive.copyFileToLocal.mockImplementation(async (fileId, uri) => {
    if (fileId.includes(returnId)) {
      throw createDriveError('unreachable');
    }
    tablet.services.files.writeBytes(uri, cloud.files.get(fileId).bytes);
    return 'copied';
  });
  await syncInOrder(tablet, tablet);

  expect(getTitle(tablet, lampId)).toBe('Lamp');
});

test('a document that fails the schema is ignored', async () => {
  const record = buildReturnItem({ status: 'lost' });
  addDocument(record);
  await context.tablet.sync();

  expect(context.tablet.getState().returnItems[record.id]).toBeUndefined();
});

test("a document whose id differs from its name's is ignored", async () => {
  const record = buildReturnItem();
  addDocument(record, { id: buildReturnItem().id });
  await context.tablet.sync();

  expect(Object.keys(context.tablet.getState().returnItems)).toEqual([context.returnId]);
});

test('a document that the provider renamed is read', async () => {
  const record = buildReturnItem({ title: 'Lamp' });
  addDocument(record, { suffix: ' (1).txt' });
  await context.tablet.sync();

  expect(getTitle(context.tablet, record.id)).toBe('Lamp');
});

test.each([
  ['lists sizes', false],
  ['lists no sizes', true],
])('a truncated write is repeated when the provider %s', async (_, hasUnknownSizes) => {
  const { phone, tablet, returnId } = context;
  Object.assign(phone.faults, { hasUnknownSizes, isTruncatingWrites: true });
  phone.editReturn(returnId, { title: 'Red jacket' });
  await phone.sync();
  expect(phone.select(selectWaitingChangeCount)).toBe(1);

  phone.faults.isTruncatingWrites = false;
  await syncInOrder(phone, tablet);

  expect(getTitle(tablet)).toBe('Red jacket');
});

test('a drive that truncates every write gets at most one write a minute', async () => {
  const device = await context.launchDevice({ provider: 'icloud', appState: 'active' });
  device.faults.isTruncatingWrites = true;
  device.addReturn();
  await context.time.advance(2 * MINUTE_MS);

  expect(device.drive.createFile).toHaveBeenCalledTimes(2);
});

describe.each([
  ['throws', () => Promise.reject(createDriveError('failed')), 'refused'],
  ['never ends', () => new Promise(() => {}), 'unreachable'],
])('a document whose read %s', (_, failRead, expectedProblem) => {
  let lampId;

  beforeEach(async () => {
    const { phone, tablet, returnId, cloud } = context;
    phone.editReturn(returnId, { title: 'Red jacket' });
    lampId = phone.addReturn({ title: 'Lamp' });
    await phone.sync();
    tablet.drive.copyFileToLocal.mockImplementation(async (fileId, uri) => {
      await (fileId.includes(returnId) && failRead());
      tablet.services.files.writeBytes(uri, cloud.files.get(fileId).bytes);
      return 'copied';
    });
  });

  test('blocks no other document', async () => {
    await syncInOrder(context.tablet, context.tablet);

    expect(getTitle(context.tablet, lampId)).toBe('Lamp');
  });

  test('blocks no push', async () => {
    const kettleId = context.tablet.addReturn();
    await context.tablet.sync();

    expect(context.getCloudNames(kettleId)).toHaveLength(1);
  });

  test(`is reported as ${expectedProblem}`, async () => {
    await context.tablet.sync();

    expect(context.tablet.select(selectSyncProblem)).toBe(expectedProblem);
  });
});

describe('a file in a newer format', () => {
  const getName = () => `boxback-v2_returnItems_${context.returnId}_1_live.json`;
  beforeEach(() => addCloudFile(getName(), '{}'));

  test('is reported as newerFormat', async () => {
    await context.phone.sync();

    expect(context.phone.select(selectSyncProblem)).toBe('newerFormat');
  });

  test('is neither read nor deleted', async () => {
    await context.time.advance(2 * DAY_MS);
    await context.phone.sync();

    expect(context.phone.drive.copyFileToLocal).not.toHaveBeenCalled();
    expect(context.getCloudNames()).toContain(getName());
  });

  test('does not stop other records from syncing', async () => {
    context.phone.editReturn(context.returnId, { title: 'Red jacket' });
    await syncInOrder(context.phone, context.tablet);

    expect(getTitle(context.tablet)).toBe('Red jacket');
  });
});

test.each(['v2_final.json', 'boxback-backup.zip', 'boxback-v1_returnItems_.json'])(
  "the user's own file %s causes no problem",
  async (name) => {
    addCloudFile(name, 'text');
    await context.phone.sync();

    expect(context.phone.select(selectSyncProblem)).toBeNull();
  },
);
