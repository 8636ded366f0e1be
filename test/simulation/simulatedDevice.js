import { createFakeCloudDrive } from '../../dev/fakes/fakeCloudDrive';
import { createFakeFiles } from '../../dev/fakes/fakeFiles';
import { createFakeStorage } from '../../dev/fakes/fakeStorage';
import { createAppProcess } from './appProcess';

/** The parts of a device that outlive a launch. `app` is its current process. */
export function createDevice({ cloud, provider }, name) {
  const files = createFakeFiles();
  return {
    name,
    files,
    storage: createFakeStorage(),
    drive: createFakeCloudDrive({ files, cloud, provider }),
    clockSkewMs: 0,
    offlinePeriod: null,
    app: null,
  };
}

/** A restore of another device's system backup, which includes its `deviceId`. */
export function copySystemBackup(sourceDevice, device) {
  sourceDevice.storage.values.forEach((value, key) => device.storage.values.set(key, value));
  sourceDevice.files.contents.forEach((bytes, uri) => device.files.contents.set(uri, bytes));
}

/** Brings the app to the foreground, launching it when it is not running. */
export async function openApp({ random, time, history }, device) {
  if (device.app?.isAlive()) {
    device.app.services.appState.setState('active');
    return;
  }
  device.app = createAppProcess(device, random);
  await time.waitFor(device.app.loaded);
  history.observeStore(device);
  device.app.controller.start();
}
