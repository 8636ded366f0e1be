import { createDriveFaults } from '../../dev/fakes/fakeCloudDriveFaults';
import { DRIVE_PROVIDERS, DRIVE_REASONS } from '../../src/constants/cloudDrive';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../sync/support/virtualTime';

// After an edit by a clock that is far ahead, concurrent edits have the same updatedAt.
export const CLOCK_SKEW_LIMITS_MS = [MINUTE_MS, 36 * HOUR_MS, 25 * DAY_MS];
const MAX_OFFLINE_DAYS = 55;

const FOREIGN_FILE_NAMES = [
  'Tax return 2026.pdf',
  'notes.json',
  'boxback-v1_returnItems_.json',
  'boxback-backup.zip',
];

export function clearFaults(world, device) {
  Object.assign(device.drive.faults, createDriveFaults(), {
    hasUnknownSizes: world.hasUnknownSizes,
  });
}

export function chooseOfflinePeriod(random, startAt, dayCount) {
  const fromAt = startAt + random.getInteger(0, dayCount / 2) * DAY_MS;
  return { fromAt, untilAt: fromAt + random.getInteger(1, MAX_OFFLINE_DAYS) * DAY_MS };
}

function chooseDelayMs(random) {
  return random.getInteger(0, random.getElement([0, 0, 0, MINUTE_MS, HOUR_MS, 5 * DAY_MS]));
}

/** Sets the faults of one period in the foreground. */
export function chooseDeviceFaults(world, device) {
  const { random, provider, maxClockSkewMs } = world;
  const isIcloud = provider === DRIVE_PROVIDERS.icloud;
  const { fromAt, untilAt } = device.offlinePeriod ?? {};
  const unavailableReason = isIcloud ? DRIVE_REASONS.icloudOff : DRIVE_REASONS.accessRevoked;

  clearFaults(world, device);
  Object.assign(device.drive.faults, {
    isOffline: (Date.now() >= fromAt && Date.now() < untilAt) || random.getBoolean(0.1),
    unavailableReason: random.getBoolean(0.05) ? unavailableReason : null,
    isSlow: random.getBoolean(0.03),
    hasSlowWrites: random.getBoolean(0.08),
    isRefused: random.getBoolean(0.03),
    isFull: random.getBoolean(0.03),
    hasDelayedQuotaError: isIcloud && random.getBoolean(0.05),
    hasPhotoFailure: random.getBoolean(0.1),
    isTruncatingWrites: random.getBoolean(0.05),
    isDuplicatingWrites: random.getBoolean(0.08),
    isListingIncomplete: random.getBoolean(0.05),
    getArrivalDelayMs: () => chooseDelayMs(random),
    getDownloadDelayMs: () => (isIcloud ? chooseDelayMs(random) : 0),
  });
  if (random.getBoolean(0.3)) {
    device.clockSkewMs = random.getInteger(-maxClockSkewMs, maxClockSkewMs);
  }
}

/** What the user or another app does to the cloud directory. */
export function applyCloudFaults({ random, cloud, history, foreignFileIds }) {
  if (random.getBoolean(0.02)) {
    cloud.files.clear();
    foreignFileIds.clear();
    history.recordEmptiedCloud();
  }
  if (random.getBoolean(0.05)) {
    const name = random.getElement(FOREIGN_FILE_NAMES);
    cloud.files.set(name, { name, bytes: Uint8Array.of(123) });
    foreignFileIds.add(name);
  }
}
