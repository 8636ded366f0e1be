import { selectReturnItem } from '../../src/store/recordSelectors';
import { updateSettings } from '../../src/store/settings';
import { setUpSyncTest } from './support/testDevice';
import { HOUR_MS } from './support/virtualTime';

const context = setUpSyncTest();

async function launchIdleDevice(options) {
  const device = await context.launchDevice({ appState: 'active', ...options });
  jest.clearAllMocks();
  return device;
}

test('a launch syncs', async () => {
  const device = await context.launchDevice();

  expect(device.drive.listFiles).toHaveBeenCalledTimes(1);
});

test('a return to the foreground syncs', async () => {
  const device = await launchIdleDevice({ appState: 'background' });
  device.services.appState.setState('active');
  await context.time.advance(0);

  expect(device.drive.listFiles).toHaveBeenCalledTimes(1);
});

test('a sync starts 2 s after the last of several edits', async () => {
  const device = await launchIdleDevice();
  const returnId = device.addReturn();
  await context.time.advance(1500);
  device.editReturn(returnId, { title: 'Red jacket' });
  await context.time.advance(1999);
  expect(device.drive.createFile).not.toHaveBeenCalled();

  await context.time.advance(1);

  expect(device.drive.createFile).toHaveBeenCalledTimes(1);
});

test('a settings change starts no sync', async () => {
  const device = await launchIdleDevice();
  device.store.dispatch(updateSettings({ showClosed: true }));
  await context.time.advance(5000);

  expect(device.drive.listFiles).not.toHaveBeenCalled();
});

test('leaving the foreground pushes a waiting edit at once', async () => {
  const device = await launchIdleDevice();
  device.addReturn();
  device.services.appState.setState('background');
  await context.time.advance(0);

  expect(device.drive.createFile).toHaveBeenCalledTimes(1);
});

test("the drive's change event syncs", async () => {
  const tablet = await launchIdleDevice({ provider: 'icloud' });
  const phone = await launchIdleDevice();
  const returnId = phone.addReturn();
  await context.time.advance(2001);

  expect(tablet.select(selectReturnItem, returnId)).toBeDefined();
});

test('the foreground polls every 20 s', async () => {
  const device = await launchIdleDevice();
  await context.time.advance(61_000);

  expect(device.drive.listFiles).toHaveBeenCalledTimes(3);
});

test('the background does not poll', async () => {
  const device = await launchIdleDevice();
  device.services.appState.setState('background');
  await context.time.advance(HOUR_MS);

  expect(device.drive.listFiles).not.toHaveBeenCalled();
});

test('an hour of idle polls transfers no file and writes no storage', async () => {
  const device = await launchIdleDevice();
  device.addPhoto(device.addReturn());
  await context.time.advance(5000);
  jest.clearAllMocks();
  const multiSet = jest.spyOn(device.services.storage, 'multiSet');
  await context.time.advance(HOUR_MS);

  expect(device.drive.createFile).not.toHaveBeenCalled();
  expect(device.drive.copyFileToLocal).not.toHaveBeenCalled();
  expect(multiSet).not.toHaveBeenCalled();
});

test('requests during a sync share one further sync, which starts after it', async () => {
  const device = await launchIdleDevice({ appState: 'background' });
  device.faults.isSlow = true;
  device.controller.syncNow();
  await context.time.advance(1000);
  device.controller.syncNow();
  device.controller.syncNow();
  await context.time.advance(1000);
  expect(device.drive.listFiles).toHaveBeenCalledTimes(1);

  await context.time.advance(HOUR_MS);

  expect(device.drive.listFiles).toHaveBeenCalledTimes(2);
});

test('no trigger syncs after stop', async () => {
  const device = await launchIdleDevice({ provider: 'icloud' });
  device.addReturn();
  device.controller.stop();
  device.services.appState.setState('active');
  await context.cloud.deleteFile('any');
  await context.time.advance(HOUR_MS);

  expect(device.drive.listFiles).not.toHaveBeenCalled();
});

test('start after stop polls again', async () => {
  const device = await launchIdleDevice();
  device.controller.stop();
  device.controller.start();
  await context.time.advance(21_000);

  expect(device.drive.listFiles).toHaveBeenCalledTimes(2);
});
