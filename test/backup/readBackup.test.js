import * as fc from 'fast-check';
import { strToU8, unzipSync, zipSync } from 'fflate';
import { readBackup } from '../../src/backup/readBackup';
import {
  buildArchive,
  buildReturnWithChildren,
  createDevice,
  createTestTask,
  editArchive,
  editDocument,
  editDocumentText,
  generateImageBytes,
  getDeviceData,
  readArchive,
  restoreArchive,
} from '../support/backupFixtures';

const data = buildReturnWithChildren({ title: 'Crème brûlée torch' }, generateImageBytes(1, 300));
const imageName = data.itemPhotos[0].localPath;
let archive;
let restoredData;
let emptyData;

beforeAll(async () => {
  archive = await buildArchive(data);
  restoredData = getDeviceData(await createDevice(data));
  emptyData = getDeviceData(await createDevice());
});

const renameEntries = (renameEntry) =>
  editArchive(archive, (entries) =>
    Object.fromEntries(Object.entries(entries).map(([name, bytes]) => [renameEntry(name), bytes])),
  );

const addEntries = (addedEntries) =>
  editArchive(archive, (entries) => ({ ...entries, ...addedEntries }));

/** Overwrites a 32-bit field of the central directory header of the entry `name`. */
function patchHeader(bytes, name, fieldOffset, value) {
  const buffer = Buffer.from(bytes);
  buffer.writeUInt32LE(value, buffer.lastIndexOf(name) - 46 + fieldOffset);
  return new Uint8Array(buffer);
}

function replaceText(bytes, text, replacement) {
  const buffer = Buffer.from(bytes);
  buffer.write(replacement, buffer.indexOf(text));
  return new Uint8Array(buffer);
}

test.each([
  ['a top-level directory', () => renameEntries((name) => `Mes données/${name}`)],
  ['backslashes', () => renameEntries((name) => `Backup\\${name.replace('/', '\\')}`)],
  ['names that leave the directory', () => renameEntries((name) => `../../document/${name}`)],
  ['macOS metadata', () => addEntries({ '__MACOSX/._backup.json': strToU8('x') })],
  ['an unrelated entry', () => addEntries({ '../photos/other.jpg': strToU8('x') })],
  ['a byte order mark', () => editDocumentText(archive, (text) => `\uFEFF${text}`)],
  ['CRLF line ends', () => editDocumentText(archive, (text) => text.replaceAll('\n', '\r\n'))],
  ['minified JSON', () => editDocument(archive, () => ({}))],
  [
    'indented JSON',
    () => editDocumentText(archive, (text) => JSON.stringify(JSON.parse(text), null, '\t')),
  ],
])('a backup with %s restores exactly', async (_description, getBytes) => {
  const device = await createDevice();
  await restoreArchive(device, getBytes());
  expect(getDeviceData(device)).toEqual(restoredData);
});

test.each([
  ['an empty file', 'truncated', () => new Uint8Array(0)],
  ['half a backup', 'truncated', () => archive.slice(0, archive.length / 2)],
  ['a backup without its last byte', 'truncated', () => archive.slice(0, -1)],
  ['three bytes of text', 'notZip', () => strToU8('abc')],
  ['a PDF', 'notZip', () => strToU8('%PDF-1.7 return label')],
  ['an empty zip file', 'foreign', () => zipSync({})],
  ['another zip file', 'foreign', () => zipSync({ 'notes.txt': strToU8('x') })],
  ['another app’s backup.json', 'foreign', () => zipSync({ 'backup.json': strToU8('[1]') })],
  ['two backups', 'multipleBackups', () => addEntries({ 'old/backup.json': strToU8('{}') })],
  [
    'a newer format',
    'newerFormat',
    () => editDocument(archive, () => ({ formatVersion: 2, returnItems: {} })),
  ],
  ['cut JSON', 'damagedDocument', () => editDocumentText(archive, (text) => text.slice(0, -9))],
  ['a missing array', 'damagedDocument', () => editDocument(archive, () => ({ returnCodes: 1 }))],
  [
    'an invalid record',
    'damagedDocument',
    () => editDocumentText(archive, (text) => text.replace('"toSend"', '"lost"')),
  ],
  [
    'a duplicate id',
    'damagedDocument',
    () =>
      editDocument(archive, () => ({ returnItems: [...data.returnItems, ...data.returnItems] })),
  ],
  [
    'a path in cloudAssetRef',
    'damagedDocument',
    () => editDocumentText(archive, (text) => text.replace('"photo_', '"../photo_')),
  ],
  ['a changed digit', 'damagedArchive', () => replaceText(archive, ':5990,', ':5991,')],
  [
    'a missing image',
    'missingImage',
    () => zipSync({ 'backup.json': unzipSync(archive)['backup.json'] }),
  ],
  ['a resized image', 'damagedImage', () => addEntries({ [imageName]: generateImageBytes(1, 9) })],
  ['another image', 'damagedImage', () => addEntries({ [imageName]: generateImageBytes(2, 300) })],
  [
    'an unpacked size above 4 GB',
    'unpackedTooLarge',
    () => patchHeader(archive, imageName, 24, 4e9),
  ],
  [
    'a document above 64 MB',
    'documentTooLarge',
    () => patchHeader(archive, 'backup.json', 24, 64_000_001),
  ],
  [
    'an entry that unpacks to more than it declares',
    'damagedArchive',
    () => patchHeader(addEntries({ [imageName]: new Uint8Array(1e6) }), imageName, 24, 300),
  ],
])('%s is refused as %s and changes nothing', async (_description, code, getBytes) => {
  const device = await createDevice();
  await expect(restoreArchive(device, getBytes())).rejects.toMatchObject({ code });
  expect(getDeviceData(device)).toEqual(emptyData);
});

test('any changed byte gives an exact restore, or a named cause and no change', async () => {
  const archives = [archive, addEntries({})];
  const argumentArbitraries = [
    fc.constantFrom(...archives),
    fc.nat(),
    fc.integer({ min: 1, max: 255 }),
  ];
  await fc.assert(
    fc.asyncProperty(...argumentArbitraries, async (original, offset, mask) => {
      const bytes = original.slice();
      bytes[offset % bytes.length] ^= mask;
      const device = await createDevice();
      const { code } = await restoreArchive(device, bytes).catch((error) => error);
      expect(code).not.toBe('failed');
      expect(getDeviceData(device)).toEqual(code ? emptyData : restoredData);
    }),
    { seed: 1, numRuns: 400 },
  );
});

describe('a file that the picker did not copy', () => {
  const pickedDocument = { uri: 'content://drive/42', byteCount: null, isTemporaryCopy: false };

  test('is read and left in place', async () => {
    const { files, services } = await createDevice();
    files.contents.set(pickedDocument.uri, archive);
    const backup = await readBackup(pickedDocument, services, createTestTask());
    expect(backup.returnItems).toEqual(data.returnItems);
    expect(files.contents.get(pickedDocument.uri)).toBe(archive);
  });

  test('can be canceled while it is copied', async () => {
    const { files, services } = await createDevice();
    files.copyFile = () => new Promise(() => {});
    const controller = new AbortController();
    const task = createTestTask({ signal: controller.signal });
    const reading = readBackup(pickedDocument, services, task);
    controller.abort();
    await expect(reading).rejects.toMatchObject({ code: 'canceled' });
  });

  test('is refused above 4 GB before it is copied', async () => {
    const { services } = await createDevice();
    const reading = readBackup(
      { ...pickedDocument, byteCount: 4e9 + 1 },
      services,
      createTestTask(),
    );
    await expect(reading).rejects.toMatchObject({ code: 'archiveTooLarge' });
  });
});

test('a full disk is reported and leaves no file', async () => {
  const device = await createDevice();
  const task = createTestTask({ onProgress: () => (device.files.faults.isDiskFull = true) });
  await expect(readArchive(device, archive, task)).rejects.toMatchObject({ code: 'diskFull' });
  expect(getDeviceData(device)).toEqual(emptyData);
});

test('a cancel while an image is unpacked leaves no file', async () => {
  const device = await createDevice();
  const controller = new AbortController();
  const { openWriter } = device.files;
  device.files.openWriter = (uri) => {
    controller.abort();
    return openWriter(uri);
  };
  const reading = readArchive(device, archive, createTestTask({ signal: controller.signal }));
  await expect(reading).rejects.toMatchObject({ code: 'canceled' });
  expect(getDeviceData(device)).toEqual(emptyData);
});
