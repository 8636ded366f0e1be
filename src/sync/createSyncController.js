import { updateSettings } from '../store/settings';
import { selectLastSyncAt } from '../store/syncStatusSlice';
import { createCloudStore } from './cloud/cloudStore';
import { createPhotoDownloader } from './photoDownloader';
import { createPhotoUploader } from './photoUploader';
import { createRecordPusher } from './recordPusher';
import { createSyncEngine } from './syncEngine';
import { createSyncScheduler } from './syncScheduler';

/** The app's interface to sync. It reports its state in the `syncStatus` slice. */
export function createSyncController({ store, services }) {
  const { cloudDrive, files, clock } = services;
  const context = { store, files, clock, cloudStore: createCloudStore(services) };
  const recordPusher = createRecordPusher(context);
  const photoUploader = createPhotoUploader(context);
  const photoDownloader = createPhotoDownloader(context);
  const engine = createSyncEngine({ ...context, recordPusher, photoUploader, photoDownloader });

  // An idle sync writes no storage, so its time is stored when the app leaves the foreground.
  function storeLastSyncTime() {
    store.dispatch(updateSettings({ lastSyncAt: selectLastSyncAt(store.getState()) }));
  }

  const scheduler = createSyncScheduler({
    store,
    services,
    runSync: engine.runSync,
    onBackground: storeLastSyncTime,
  });

  /** Compares every record and retries failed photos. Never rejects. */
  function syncNow() {
    recordPusher.cancelRetryDelays();
    photoUploader.cancelRetryDelays();
    engine.requestFullComparison();
    return scheduler.requestSync();
  }

  /** Copies this device's data into the changed account or directory. Never rejects. */
  async function confirmIdentity() {
    // When this fails, the sync below reports the reason.
    await cloudDrive.acceptIdentity().catch(() => {});
    await syncNow();
  }

  /** Android only. Resolves to false when the user cancels. */
  async function pickDirectory() {
    const isPicked = await cloudDrive.pickDirectory();
    if (isPicked) {
      syncNow();
    }
    return isPicked;
  }

  return {
    /** Call once the store has loaded. */
    start: scheduler.start,
    stop: scheduler.stop,
    syncNow,
    confirmIdentity,
    pickDirectory,
    requestPhotoDownload: photoDownloader.requestDownload,
  };
}
