import { deleteReturnItem, updateReturnItem } from '../../src/store/returnThunks';
import { createSeededStorage, loadStore } from '../support/loadStore';
import { buildItemPhoto, buildReturnCode, buildReturnItem } from '../support/recordBuilders';

const NOW = Date.UTC(2027, 0, 10);
const jacket = buildReturnItem();
const code = buildReturnCode({ returnId: jacket.id });
const photo = buildItemPhoto({ returnId: jacket.id });

function loadJacketStore(now = NOW) {
  const records = { returnItems: [jacket], returnCodes: [code], itemPhotos: [photo] };
  return loadStore({ storage: createSeededStorage(records), clock: { now: () => now } });
}

beforeEach(() => jest.useFakeTimers());

test('deleting a return leaves a tombstone without user content', async () => {
  const store = await loadJacketStore();
  store.dispatch(deleteReturnItem(jacket.id));
  expect(store.getState().returnItems[jacket.id]).toEqual({
    id: jacket.id,
    deletedAt: NOW,
    updatedAt: NOW,
    versionVector: expect.any(Object),
  });
});

test('deleting a return leaves cascade tombstones for its codes and photos', async () => {
  const store = await loadJacketStore();
  store.dispatch(deleteReturnItem(jacket.id));
  const tombstone = { returnId: jacket.id, deletedAt: NOW, updatedAt: NOW, isCascadeDelete: true };
  expect(store.getState().returnCodes[code.id]).toEqual({ id: code.id, ...tombstone });
  expect(store.getState().itemPhotos[photo.id]).toEqual({ id: photo.id, ...tombstone });
});

test('an update does not bring a deleted return back', async () => {
  const store = await loadJacketStore();
  store.dispatch(deleteReturnItem(jacket.id));
  store.dispatch(updateReturnItem(jacket.id, { status: 'sent' }));
  expect(store.getState().returnItems[jacket.id].deletedAt).toBe(NOW);
});

test('updatedAt increases when the clock is behind the previous version', async () => {
  const store = await loadJacketStore(jacket.updatedAt - 60_000);
  store.dispatch(updateReturnItem(jacket.id, { notes: 'Note' }));
  expect(store.getState().returnItems[jacket.id].updatedAt).toBe(jacket.updatedAt + 1);
});
