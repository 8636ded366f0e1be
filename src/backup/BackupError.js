/** A failure with a known cause. `code` selects the text that the user sees. */
export class BackupError extends Error {
  constructor(code, detail) {
    super(`${code}: ${detail}`);
    this.name = 'BackupError';
    this.code = code;
  }
}

// With less free space than this after a failed write, the disk is the likely cause.
const LOW_FREE_BYTE_COUNT = 20_000_000;

/** The platforms report a full disk with different, localized messages, so this measures it. */
export function toBackupError(error, files) {
  if (error instanceof BackupError) {
    return error;
  }
  const code = files.getFreeByteCount() < LOW_FREE_BYTE_COUNT ? 'diskFull' : 'failed';
  return new BackupError(code, error.message);
}

export function assertFreeSpace(files, requiredByteCount) {
  const freeByteCount = files.getFreeByteCount();
  if (freeByteCount < requiredByteCount) {
    throw new BackupError(
      'diskFull',
      `requiredByteCount=${requiredByteCount} exceeds freeByteCount=${freeByteCount}`,
    );
  }
}

export function assertWithinLimit(byteCount, maxByteCount, errorCode) {
  if (byteCount > maxByteCount) {
    throw new BackupError(errorCode, `byteCount=${byteCount} exceeds ${maxByteCount}`);
  }
}
