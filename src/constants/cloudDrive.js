// The Swift and Kotlin sources in modules/cloud-drive use the same strings.

export const DRIVE_PROVIDERS = { icloud: 'icloud', directory: 'directory' };

/** Values of `reason` in the status of an unavailable drive. */
export const DRIVE_REASONS = {
  icloudOff: 'icloudOff',
  noDirectory: 'noDirectory',
  accessRevoked: 'accessRevoked',
  moduleMissing: 'moduleMissing',
};

/** Values of a thrown error's `code` and of a listing entry's `uploadErrorCode`. */
export const DRIVE_ERROR_CODES = {
  storageFull: 'storageFull',
  unavailable: 'unavailable',
  unreachable: 'unreachable',
  failed: 'failed',
};
