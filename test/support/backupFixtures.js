import { createHash } from 'node:crypto';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { storePickedDocument } from '../../dev/fakes/fakeDocumentPicker';
import { createFakeFiles } from '../../dev/fakes/fakeFiles';
import { createBackup } from '../../src/backup/createBackup';
import { discardBackup, readBackup } from '../../src/backup/readBackup';
import { restoreBackup } from '../../src/backup/restoreBackup';
import { createTask } from '../../src/backup/task';
import { createSeededStorage, createStoreServices, loadStore } from './loadStore';
import { buildItemPhoto, buildReturnCode, buildReturnItem } from './recordBuilders';

export function createTestTask({ signal, onProgress = () => {} } = {}) {
  return createTask({ signal, onProgress });
}

/** Incompressible bytes, like a JPEG's, that depend only on the arguments. */
export function generateImageBytes(seed, byteCount = 40_000) {
  const hash = createHash('shake256', { outputLength: byteCount }).update(String(seed));
  return new Uint8Array(hash.digest());
}

export function buildPhotoOfImage(bytes, overrides) {
  const md5 = createHash('md5').update(bytes).digest('hex');
  return buildItemPhoto({ md5, byteCount: bytes.length, ...overrides });
}

/** One return with a code and a photo. `images` maps the photo's id to its bytes. */
export function buildReturnWithChildren(overrides, imageBytes = generateImageBytes(1)) {
  const returnItem = buildReturnItem(overrides);
  const photo = buildPhotoOfImage(imageBytes, { returnId: returnItem.id });
  return {
    returnItems: [returnItem],
    returnCodes: [buildReturnCode({ returnId: returnItem.id })],
    itemPhotos: [photo],
    images: { [photo.id]: imageBytes },
  };
}

export function writeImages(files, { itemPhotos = [], images = {} }) {
  for (const photo of itemPhotos.filter(({ id }) => id in images)) {
    files.writeBytes(files.getDocumentUri(photo.localPath), images[photo.id]);
  }
}

/** Returns the real store and fake services of a device that holds the given data. */
export async function createDevice({ images, ...recordsByKind } = {}, files = createFakeFiles()) {
  const services = createStoreServices({ files, storage: createSeededStorage(recordsByKind) });
  writeImages(files, { ...recordsByKind, images });
  return { services, files, store: await loadStore(services) };
}

export function backUpDevice({ store, services }, { requestPhotoDownload, task } = {}) {
  const dependencies = {
    ...services,
    requestPhotoDownload: requestPhotoDownload ?? (async () => 'unavailable'),
  };
  return createBackup(store.getState(), dependencies, task ?? createTestTask());
}

/** Returns the bytes of a backup of `data`, which has the shape of `createDevice`'s argument. */
export async function buildArchive(data) {
  const device = await createDevice(data);
  return device.files.readBytes((await backUpDevice(device)).uri);
}

export function readArchive({ files, services }, bytes, task = createTestTask()) {
  return readBackup(storePickedDocument(files, { name: 'backup.zip', bytes }), services, task);
}

export async function restoreArchive(device, bytes, { includesDeletedReturns = false } = {}) {
  const backup = await readArchive(device, bytes);
  try {
    return await device.store.dispatch(
      restoreBackup(backup, { includesDeletedReturns }, createTestTask()),
    );
  } finally {
    await discardBackup(backup, device.files);
  }
}

/** `editEntries` maps `{ [name]: bytes }` to the entries of the returned archive. */
export function editArchive(bytes, editEntries) {
  return zipSync(editEntries(unzipSync(bytes)));
}

export function editDocumentText(bytes, editText) {
  return editArchive(bytes, (entries) => ({
    ...entries,
    'backup.json': strToU8(editText(strFromU8(entries['backup.json']))),
  }));
}

export function editDocument(bytes, getChanges) {
  return editDocumentText(bytes, (text) => {
    const backupDocument = JSON.parse(text);
    return JSON.stringify({ ...backupDocument, ...getChanges(backupDocument) });
  });
}

/** The records and the MD5 of every file, temporary ones included. */
export function getDeviceData({ store, files }) {
  const { returnItems, returnCodes, itemPhotos, deletionIndex } = store.getState();
  const md5sByUri = Object.fromEntries(
    [...files.contents.keys()].map((uri) => [uri, files.getMd5(uri)]),
  );
  return { returnItems, returnCodes, itemPhotos, deletionIndex, md5sByUri };
}
