import { buildEntryKey } from '../../src/store/persistence/storageKeys';
import { setUpSyncedPair } from './support/syncedPair';

const context = setUpSyncedPair();

test.each([
  ['returnItems', () => context.returnId],
  ['returnCodes', () => context.phone.addCode(context.returnId)],
  ['itemPhotos', () => context.phone.addPhoto(context.returnId)],
])('sync repairs a corrupt stored record of %s', async (kind, getRecordId) => {
  const { phone, time } = context;
  const { values } = phone.services.storage;
  const storageKey = buildEntryKey(kind, getRecordId());
  await time.advance(5000);
  const expectedRecord = JSON.parse(values.get(storageKey));
  values.set(storageKey, '{"id":');

  await phone.relaunch();
  await time.advance(100);

  expect(JSON.parse(values.get(storageKey))).toEqual(expectedRecord);
});

test("a photo's file outlasts its corrupt record", async () => {
  const { phone, time, returnId } = context;
  const photoId = phone.addPhoto(returnId);
  await time.advance(5000);
  phone.services.storage.values.set(buildEntryKey('itemPhotos', photoId), '{"id":');

  const device = await phone.relaunch();

  expect(device.hasPhotoFile(photoId)).toBe(true);
});
