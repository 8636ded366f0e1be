import { isDiskFull } from '../store/diskSpace';

/** A failure with a known cause. `code` selects the text that the user sees. */
export class BackupError extends Error {
  constructor(code, detail) {
    super(`${code}: ${detail}`);
    this.name = 'BackupError';
    this.code = code;
  }
}

export function toBackupError(error, files) {
  if (error instanceof BackupError) {
    return error;
  }
  const code = isDiskFull(files) ? 'diskFull' : 'failed';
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
