import { createFakeAppState } from '../../dev/fakes/fakeAppState';
import { createFakeLocale } from '../../dev/fakes/fakeLocale';
import { createAppStore } from '../../src/store/createAppStore';
import { startPhotoFileCleanup } from '../../src/store/photoFileCleanup';
import { createSyncController } from '../../src/sync/createSyncController';
import { waitUntilLoaded } from '../support/loadStore';

const DRIVE_METHOD_NAMES = ['listFiles', 'createFile', 'copyFileToLocal', 'deleteFile'];
const FILE_WRITE_METHOD_NAMES = ['writeText', 'writeBytes', 'moveFile', 'deleteFile'];
const MAX_DRIVE_LATENCY_MS = 400;
const MAX_STORAGE_LATENCY_MS = 20;

const waitForever = () => new Promise(() => {});

function wrapMethods(service, methodNames, wrapMethod) {
  const entries = methodNames.map((name) => [name, wrapMethod(service[name])]);
  return { ...service, ...Object.fromEntries(entries) };
}

/**
 * One launch of the real store and sync controller on `device`. After a crash, the process can no
 * longer reach the device's storage, files or drive.
 */
export function createAppProcess(device, random) {
  const appState = createFakeAppState();
  let isAlive = true;
  let remainingStepCount = Infinity;

  function killProcess() {
    isAlive = false;
    controller.stop();
  }

  /** Returns false when the process has crashed. */
  function takeStep() {
    remainingStepCount -= 1;
    if (isAlive && remainingStepCount <= 0) {
      killProcess();
    }
    return isAlive;
  }

  const wrapAsync =
    (maxLatencyMs) =>
    (method) =>
    async (...parameters) => {
      await new Promise((resolve) => setTimeout(resolve, random.getInteger(0, maxLatencyMs)));
      const result = await (takeStep() ? method(...parameters) : waitForever());
      return takeStep() ? result : waitForever();
    };

  // A crash can interrupt a batch between two keys.
  const writeEachKey = (method) => async (elements) => {
    for (const element of elements) {
      await (takeStep() ? method([element]) : waitForever());
    }
  };

  const storageWriters = ['multiSet', 'multiRemove'];
  const services = {
    appState,
    locale: createFakeLocale(),
    clock: { now: () => Date.now() + device.clockSkewMs },
    ids: { createId: random.getUuid },
    storage: wrapMethods(device.storage, storageWriters, (method) =>
      wrapAsync(MAX_STORAGE_LATENCY_MS)(writeEachKey(method)),
    ),
    files: wrapMethods(
      device.files,
      FILE_WRITE_METHOD_NAMES,
      (method) =>
        (...parameters) =>
          takeStep() ? method(...parameters) : undefined,
    ),
    cloudDrive: {
      ...wrapMethods(device.drive, DRIVE_METHOD_NAMES, wrapAsync(MAX_DRIVE_LATENCY_MS)),
      // A suspended app receives no event.
      subscribe: (listener) =>
        device.drive.subscribe(() => appState.getState() === 'active' && listener()),
    },
  };

  const store = createAppStore(services);
  const controller = createSyncController({ store, services });
  startPhotoFileCleanup(store, services.files);

  return {
    store,
    services,
    controller,
    loaded: waitUntilLoaded(store),
    isAlive: () => isAlive,
    killProcess,
    crashAfter(stepCount) {
      remainingStepCount = stepCount;
    },
  };
}
