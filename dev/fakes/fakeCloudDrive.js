import { DRIVE_ERROR_CODES, DRIVE_PROVIDERS } from '../../src/constants/cloudDrive';
import { createFakeCloud } from './fakeCloudDriveAccount';
import {
  applyWriteFaults,
  createDriveError,
  createDriveFaults,
  getUploadErrorCode,
  getWriteErrorCode,
} from './fakeCloudDriveFaults';

const SLOW_CALL_DURATION_MS = 20_000;

/** True once the delay has passed that `getDelayMs` gave on the first call with `fileId`. */
function hasDelayPassed(readyTimes, fileId, getDelayMs) {
  if (!readyTimes.has(fileId)) {
    readyTimes.set(fileId, Date.now() + getDelayMs());
  }
  return readyTimes.get(fileId) <= Date.now();
}

/**
 * One device's `cloudDrive` service. `files` is that device's files service, and devices that share
 * `cloud` sync with each other. `faults` is described in fakeCloudDriveFaults.js.
 */
export function createFakeCloudDrive({
  files,
  cloud = createFakeCloud(),
  provider = DRIVE_PROVIDERS.icloud,
}) {
  const faults = createDriveFaults();
  const isIcloud = provider === DRIVE_PROVIDERS.icloud;
  // file id → { name, bytes }, written on this device and not uploaded
  const localFiles = new Map();
  const arrivalTimes = new Map();
  const downloadTimes = new Map();
  let arrivedEntries = [];

  async function uploadLocalFiles() {
    for (const [fileId, file] of getUploadErrorCode(faults) ? [] : [...localFiles]) {
      arrivalTimes.set(fileId, 0);
      downloadTimes.set(fileId, 0);
      await cloud.writeFile(fileId, file);
      localFiles.delete(fileId);
    }
  }

  async function startOperation(isSlow = faults.isSlow) {
    if (isSlow) {
      await new Promise((resolve) => setTimeout(resolve, SLOW_CALL_DURATION_MS));
    }
    if (faults.unavailableReason || faults.hasIdentityChanged) {
      throw createDriveError(DRIVE_ERROR_CODES.unavailable);
    }
    if (faults.isOffline && !isIcloud) {
      throw createDriveError(DRIVE_ERROR_CODES.unreachable);
    }
    await uploadLocalFiles();
  }

  async function listEntries() {
    if (!faults.isOffline) {
      arrivedEntries = (await cloud.listEntries()).filter(({ fileId }) =>
        hasDelayPassed(arrivalTimes, fileId, faults.getArrivalDelayMs),
      );
    }
    const uploadedEntries = arrivedEntries.map(({ fileId, name, byteCount }) => ({
      fileId,
      name,
      byteCount: faults.hasUnknownSizes ? undefined : byteCount,
      isUploaded: isIcloud ? true : undefined,
    }));
    const localEntries = Array.from(localFiles, ([fileId, { name, bytes }]) => ({
      fileId,
      name,
      byteCount: bytes.length,
      isUploaded: false,
      uploadErrorCode: getUploadErrorCode(faults),
    }));
    return uploadedEntries.concat(localEntries);
  }

  return {
    provider,
    faults,

    async getDriveStatus() {
      const { unavailableReason, hasIdentityChanged, isLocalDirectory } = faults;
      if (unavailableReason) {
        return { isAvailable: false, reason: unavailableReason, hasIdentityChanged: false };
      }
      const directory = isIcloud ? {} : { directoryName: 'Boxback', isLocalDirectory };
      return { isAvailable: true, hasIdentityChanged, ...directory };
    },

    async acceptIdentity() {
      faults.hasIdentityChanged = false;
    },

    async pickDirectory() {
      faults.unavailableReason = null;
      faults.isLocalDirectory = false;
      return true;
    },

    async listFiles() {
      await startOperation();
      const entries = await listEntries();
      return faults.isListingIncomplete
        ? { isComplete: false, entries: entries.filter((_, index) => index % 2 === 1) }
        : { isComplete: true, entries };
    },

    async createFile(name, sourceUri) {
      const bytes = await files.readBytes(sourceUri);
      await startOperation(faults.isSlow || faults.hasSlowWrites);
      const errorCode = getWriteErrorCode(faults, name);
      if (errorCode) {
        throw createDriveError(errorCode);
      }
      for (const file of applyWriteFaults(faults, name, bytes)) {
        localFiles.set(`id:${file.name}`, file);
      }
      await uploadLocalFiles();
    },

    async copyFileToLocal(fileId, destinationUri) {
      await startOperation();
      const localBytes = localFiles.get(fileId)?.bytes;
      const isDownloaded = () => hasDelayPassed(downloadTimes, fileId, faults.getDownloadDelayMs);
      if (!localBytes && (faults.isOffline || !isDownloaded())) {
        return 'pending';
      }
      const bytes = localBytes ?? (await cloud.readBytes(fileId));
      if (!bytes) {
        return 'missing';
      }
      files.writeBytes(destinationUri, bytes);
      return 'copied';
    },

    async deleteFile(fileId) {
      await startOperation();
      if (faults.isRefused) {
        throw createDriveError(DRIVE_ERROR_CODES.failed);
      }
      localFiles.delete(fileId);
      if (!faults.isOffline) {
        await cloud.deleteFile(fileId);
      }
    },

    // Android's document providers have no change event.
    subscribe: (listener) => (isIcloud ? cloud.subscribe(listener) : () => {}),
  };
}
