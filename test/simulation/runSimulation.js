import { createFakeCloud } from '../../dev/fakes/fakeCloudDriveAccount';
import { DRIVE_PROVIDERS } from '../../src/constants/cloudDrive';
import { createSeededRandom } from '../support/seededRandom';
import { DAY_MS, installVirtualTime, MINUTE_MS, START_AT } from '../sync/support/virtualTime';
import {
  applyCloudFaults,
  chooseDeviceFaults,
  chooseOfflinePeriod,
  clearFaults,
  CLOCK_SKEW_LIMITS_MS,
} from './faults';
import { checkCleanup, checkPhotos, observeCloudPhotos } from './fileChecks';
import { createHistory } from './history';
import { checkConvergence, checkEdits } from './recordChecks';
import { copySystemBackup, createDevice, openApp } from './simulatedDevice';
import { performUserAction } from './userActions';

const DAY_COUNT = 90;
const SESSION_COUNT = 24;
// Enough for a change to reach a device that answers with another, as a surviving return does.
const SETTLE_ROUND_COUNT = 3;

export const FAILURE_TYPES = [
  'diverged',
  'lostEdit',
  'resurrected',
  'lostPhoto',
  'conflict',
  'cleanup',
];

function createWorld(seed, time, reportFailure) {
  const random = createSeededRandom(seed);
  const cloud = createFakeCloud();
  const provider = random.getElement(Object.values(DRIVE_PROVIDERS));
  const world = {
    random,
    time,
    cloud,
    provider,
    reportFailure,
    hasUnknownSizes: provider === DRIVE_PROVIDERS.directory && random.getBoolean(0.5),
    maxClockSkewMs: random.getElement(CLOCK_SKEW_LIMITS_MS),
    history: createHistory(reportFailure),
    cloudPhotoTimes: observeCloudPhotos(cloud),
    foreignFileIds: new Set(),
    backups: [],
  };
  world.devices = ['A', 'B', 'C'].map((name) => createDevice(world, name));
  for (const device of world.devices.filter(() => random.getBoolean(0.5))) {
    device.offlinePeriod = chooseOfflinePeriod(random, START_AT, DAY_COUNT);
  }
  return world;
}

/** A few minutes in which some of the devices are in use at once. */
async function runSession(world) {
  const { random, time, devices } = world;
  const firstDevice = random.getElement(devices);
  const openDevices = devices.filter((device) => device === firstDevice || random.getBoolean(0.4));
  applyCloudFaults(world);
  for (const device of openDevices) {
    if (!device.app && random.getBoolean(0.3)) {
      copySystemBackup(firstDevice, device);
    }
    chooseDeviceFaults(world, device);
    await openApp(world, device);
    device.app.crashAfter(random.getBoolean(0.25) ? random.getInteger(1, 80) : Infinity);
  }

  for (let actionCount = random.getInteger(1, 8); actionCount > 0; actionCount -= 1) {
    // Most gaps end while the sync of the previous edit is running.
    await time.advance(random.getInteger(0, random.getElement([500, 4000, 4000, 25_000])));
    const device = random.getElement(openDevices);
    if (device.app.isAlive()) {
      performUserAction(world, device);
    }
  }
  await time.advance(random.getInteger(0, 10_000));

  for (const { app } of openDevices) {
    app.services.appState.setState('background');
    if (random.getBoolean(0.15)) {
      app.killProcess();
    }
  }
}

/** Lets each of `devices` sync in turn, without faults and with a plain return to the foreground. */
async function syncUntilSettled(world, devices, roundCount) {
  for (let roundIndex = 0; roundIndex < roundCount; roundIndex += 1) {
    for (const device of devices) {
      clearFaults(world, device);
      device.app?.crashAfter(Infinity);
      await openApp(world, device);
      device.app.services.appState.setState('background');
      await world.time.advance(10 * MINUTE_MS);
    }
  }
}

async function runScenario(world) {
  const { random, time, devices } = world;
  const sessionOffsetsMs = Array.from({ length: SESSION_COUNT }, () =>
    random.getInteger(0, DAY_COUNT * DAY_MS),
  ).sort((first, second) => first - second);
  for (const offsetMs of sessionOffsetsMs) {
    await time.advance(Math.max(0, START_AT + offsetMs - Date.now()));
    await runSession(world);
  }

  // A photo whose retries are used up waits for the next launch.
  devices.forEach(({ app }) => app?.killProcess());
  // A file that was late can still be on its way.
  await syncUntilSettled(world, devices, 1);
  await time.advance(6 * DAY_MS);
  await syncUntilSettled(world, devices, SETTLE_ROUND_COUNT);
  checkConvergence(world);

  // The first purge deletes the children of a purged return, and the second purges those.
  for (let purgeIndex = 0; purgeIndex < 2; purgeIndex += 1) {
    await time.advance(31 * DAY_MS + 2 * world.maxClockSkewMs);
    await syncUntilSettled(world, devices, 2);
  }
  checkCleanup(world);

  const newDevice = createDevice(world, 'D');
  devices.push(newDevice);
  await syncUntilSettled(world, [newDevice], 1);
  checkConvergence(world);
  checkEdits(world);
  return checkPhotos(world, newDevice);
}

/** Runs one scenario. The same `seed` gives the same result. Resolves to `{ failures, counts }`. */
export async function runSimulation(seed) {
  const failures = [];
  const time = installVirtualTime();
  try {
    const world = createWorld(seed, time, (type, message) => failures.push({ type, message }));
    const photoCounts = await runScenario(world);
    return { failures, counts: { ...world.history.counts, ...photoCounts } };
  } finally {
    time.uninstall();
  }
}
