import { createAppStore } from '../../src/store/createAppStore';
import { saveRecords } from '../../src/store/saveRecords';
import { flushWrites } from '../../src/store/storageThunks';
import { buildSampleRecords } from '../sampleRecords';
import { waitUntilLoaded } from '../waitUntilLoaded';
import { addSamplePhotos } from './addSamplePhotos';

/** Fills an empty storage with sample data, before the app opens it. */
export async function loadSampleData(services) {
  const store = createAppStore(services);
  await waitUntilLoaded(store);
  if (Object.keys(store.getState().returnItems).length > 0) {
    return;
  }
  const { photoSubjectsByReturnId, ...recordsByKind } = buildSampleRecords(services);
  store.dispatch(saveRecords(recordsByKind));
  for (const [returnId, subjects] of Object.entries(photoSubjectsByReturnId)) {
    await store.dispatch(addSamplePhotos(returnId, subjects));
  }
  await store.dispatch(flushWrites());
}
