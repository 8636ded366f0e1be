import { DRIVE_ERROR_CODES } from '../../src/constants/cloudDrive';

/** Returns the fault switches of one device's drive, all off. */
export function createDriveFaults() {
  return {
    // One of DRIVE_REASONS.
    unavailableReason: null,
    hasIdentityChanged: false,
    isLocalDirectory: false,
    // iCloud keeps writes on the device and reports the error in the listing. A directory throws.
    isOffline: false,
    // Every file operation, or only createFile, takes effect after the sync timeout.
    isSlow: false,
    hasSlowWrites: false,
    isRefused: false,
    isFull: false,
    // A write succeeds, stays on the device and is listed with a quota error.
    hasDelayedQuotaError: false,
    hasPhotoFailure: false,
    isTruncatingWrites: false,
    isDuplicatingWrites: false,
    hasUnknownSizes: false,
    // The listing has every second file.
    isListingIncomplete: false,
    // Called once per file of another device. Unequal arrival delays reorder the files.
    getArrivalDelayMs: () => 0,
    getDownloadDelayMs: () => 0,
  };
}

export function createDriveError(code) {
  return Object.assign(new Error(`Fake drive fault (code=${code})`), { code });
}

/** Returns the code of the error that creating `name` throws, or undefined. */
export function getWriteErrorCode(faults, name) {
  if (faults.isFull) {
    return DRIVE_ERROR_CODES.storageFull;
  }
  const isPhoto = !name.endsWith('.json');
  return faults.isRefused || (faults.hasPhotoFailure && isPhoto)
    ? DRIVE_ERROR_CODES.failed
    : undefined;
}

/** Returns the code of the error that keeps written files on the device, or undefined. */
export function getUploadErrorCode(faults) {
  if (faults.isOffline) {
    return DRIVE_ERROR_CODES.unreachable;
  }
  return faults.hasDelayedQuotaError ? DRIVE_ERROR_CODES.storageFull : undefined;
}

/** Returns the `{ name, bytes }` files that a write of `bytes` produces. */
export function applyWriteFaults(faults, name, bytes) {
  const storedBytes = faults.isTruncatingWrites ? bytes.slice(0, bytes.length >> 1) : bytes;
  const names = faults.isDuplicatingWrites ? [name, name.replace(/\.\w+$/, ' (1)$&')] : [name];
  return names.map((storedName) => ({ name: storedName, bytes: storedBytes }));
}
