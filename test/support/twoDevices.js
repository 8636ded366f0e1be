import { createFakeCloudDrive } from '../../dev/fakes/fakeCloudDrive';
import { createFakeCloud } from '../../dev/fakes/fakeCloudDriveAccount';
import { createFakeFiles } from '../../dev/fakes/fakeFiles';
import { advanceTime, renderApp } from './renderApp';

export const ONE_MINUTE_MS = 60_000;

function renderDevice(cloud, provider, storedData) {
  const files = createFakeFiles();
  const cloudDrive = createFakeCloudDrive({ files, cloud, provider });
  return renderApp({ ...storedData, services: { files, cloudDrive } });
}

/**
 * Opens two apps on one cloud account and lets `storedData` sync from one to the other.
 * `screen` and the user actions address `activeDevice`; `idleDevice.view` has its own queries.
 */
export async function renderTwoDevices(storedData, provider = 'icloud') {
  const cloud = createFakeCloud();
  const idleDevice = await renderDevice(cloud, provider, storedData);
  const activeDevice = await renderDevice(cloud, provider, {});
  await advanceTime(ONE_MINUTE_MS);
  return { idleDevice, activeDevice };
}
