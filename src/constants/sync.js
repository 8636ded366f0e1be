import { DRIVE_REASONS } from './cloudDrive';

/** The values of `syncStatus.problem`. */
export const SYNC_PROBLEMS = {
  ...DRIVE_REASONS,
  identityChanged: 'identityChanged',
  storageFull: 'storageFull',
  unreachable: 'unreachable',
  refused: 'refused',
  newerFormat: 'newerFormat',
};

export const SYNC_TIMEOUT_MS = 15_000;
export const EDIT_SYNC_DELAY_MS = 2000;
export const POLL_INTERVAL_MS = 20_000;
export const PHOTO_RETRY_DELAYS_MS = [30_000, 120_000, 600_000];
/** A written file may be listed late or truncated. It is not written again before this delay. */
export const REWRITE_DELAY_MS = 60_000;
export const SUPERSEDED_FILE_RETENTION_MS = 24 * 60 * 60 * 1000;
export const TOMBSTONE_RETENTION_MS = 30 * 24 * 60 * 60 * 1000;
