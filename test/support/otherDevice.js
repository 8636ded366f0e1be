import { createFakeAppState } from '../../dev/fakes/fakeAppState';
import { createFakeCloudDrive } from '../../dev/fakes/fakeCloudDrive';
import { createFakeFiles } from '../../dev/fakes/fakeFiles';
import { createAppStore } from '../../src/store/createAppStore';
import { createSyncController } from '../../src/sync/createSyncController';
import { createSeededStorage, createStoreServices } from './loadStore';
import { advanceTime } from './renderApp';

/** Starts a device without screens that syncs with `cloud`, and returns its store. */
export async function startOtherDevice(cloud, storedData) {
  const files = createFakeFiles();
  const services = createStoreServices({
    storage: createSeededStorage(storedData),
    appState: createFakeAppState(),
    cloudDrive: createFakeCloudDrive({ files, cloud }),
    files,
  });
  const store = createAppStore(services);
  await advanceTime();
  createSyncController({ store, services }).start();
  await advanceTime(1000);
  return store;
}
