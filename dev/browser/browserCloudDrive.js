import { createStore, del, get, set, values } from 'idb-keyval';
import { DRIVE_PROVIDERS, DRIVE_REASONS } from '../../src/constants/cloudDrive';
import { createFakeCloudDrive } from '../fakes/fakeCloudDrive';

/** The interface of `createFakeCloud`, shared by every tab of this origin. */
function createBrowserCloud() {
  const entryStore = createStore('boxback-cloud-entries', 'entries');
  const contentStore = createStore('boxback-cloud-contents', 'contents');
  const channel = new BroadcastChannel('boxback-cloud');

  return {
    listEntries: () => values(entryStore),
    readBytes: (fileId) => get(fileId, contentStore),
    async writeFile(fileId, { name, bytes }) {
      await set(fileId, bytes, contentStore);
      await set(fileId, { fileId, name, byteCount: bytes.length }, entryStore);
      channel.postMessage(null);
    },
    async deleteFile(fileId) {
      await del(fileId, entryStore);
      await del(fileId, contentStore);
      channel.postMessage(null);
    },
    subscribe(listener) {
      channel.addEventListener('message', listener);
      return () => channel.removeEventListener('message', listener);
    },
  };
}

/** `cloudFault` is the preview's query parameter. */
export function createBrowserCloudDrive({ files, cloudFault, provider }) {
  const drive = createFakeCloudDrive({ files, provider, cloud: createBrowserCloud() });
  if (cloudFault === 'off') {
    drive.faults.unavailableReason =
      drive.provider === DRIVE_PROVIDERS.icloud
        ? DRIVE_REASONS.icloudOff
        : DRIVE_REASONS.noDirectory;
  }
  drive.faults.isSlow = cloudFault === 'slow';
  drive.faults.isFull = cloudFault === 'full';
  drive.faults.hasIdentityChanged = cloudFault === 'accountChanged';
  return drive;
}
