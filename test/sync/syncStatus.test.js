import { saveRecords } from '../../src/store/saveRecords';
import {
  selectIsCheckingCloud,
  selectIsSyncRunning,
  selectLastSyncAt,
  selectSyncDirectory,
  selectSyncProblem,
  selectSyncProgress,
  selectWaitingChangeCount,
} from '../../src/store/syncStatusSlice';
import { generateReturns } from '../support/generateReturns';
import { setUpSyncTest } from './support/testDevice';
import { MINUTE_MS } from './support/virtualTime';

const context = setUpSyncTest();

describe.each([
  ['icloudOff', 'icloud', { unavailableReason: 'icloudOff' }],
  ['noDirectory', 'directory', { unavailableReason: 'noDirectory' }],
  ['accessRevoked', 'directory', { unavailableReason: 'accessRevoked' }],
  ['moduleMissing', 'icloud', { unavailableReason: 'moduleMissing' }],
  ['identityChanged', 'icloud', { hasIdentityChanged: true }],
  ['storageFull', 'directory', { isFull: true }],
  ['storageFull', 'icloud', { hasDelayedQuotaError: true }],
  ['unreachable', 'directory', { isOffline: true }],
  ['unreachable', 'icloud', { isOffline: true }],
  ['refused', 'directory', { isRefused: true }],
])('%s on %s with %j', (expectedProblem, provider, faults) => {
  let device;

  beforeEach(async () => {
    device = await context.launchDevice({ provider, appState: 'active' });
    Object.assign(device.faults, faults);
    device.addReturn();
    await context.time.advance(MINUTE_MS);
  });

  test('is reported and keeps the change queued', () => {
    expect(device.select(selectSyncProblem)).toBe(expectedProblem);
    expect(device.select(selectWaitingChangeCount)).toBe(1);
    expect(context.getCloudNames()).toEqual([]);
  });

  test('does not advance the last sync time', () => {
    expect(device.select(selectLastSyncAt)).toBeLessThanOrEqual(Date.now() - MINUTE_MS);
  });

  test('ends at the first poll after the fault', async () => {
    Object.keys(faults).forEach((name) => Object.assign(device.faults, { [name]: null }));
    await context.time.advance(20_000);

    expect(device.select(selectSyncProblem)).toBeNull();
    expect(device.select(selectWaitingChangeCount)).toBe(0);
    expect(context.getCloudNames()).toHaveLength(1);
  });
});

test('a slow call fails after 15 s', async () => {
  const device = await context.launchDevice({ faults: { isSlow: true } });
  await context.time.advance(14_999);
  expect(device.select(selectIsSyncRunning)).toBe(true);

  await context.time.advance(1);

  expect(device.select(selectIsSyncRunning)).toBe(false);
  expect(device.select(selectSyncProblem)).toBe('unreachable');
});

test('storageFull stays reported while a photo waits for its retry', async () => {
  const device = await context.launchDevice({ appState: 'active' });
  device.addPhoto(device.addReturn());
  const unsubscribe = context.cloud.subscribe(() => {
    device.faults.isFull = context.getCloudNames().length === 2;
  });
  await context.time.advance(25_000);
  unsubscribe();

  expect(device.select(selectSyncProblem)).toBe('storageFull');
});

test('confirmIdentity copies the data into the new account', async () => {
  const device = await context.launchDevice();
  device.addReturn();
  await device.sync();
  context.cloud.files.clear();
  device.faults.hasIdentityChanged = true;
  await device.sync();
  expect(context.getCloudNames()).toEqual([]);

  await context.time.waitFor(device.controller.confirmIdentity());

  expect(context.getCloudNames()).toHaveLength(1);
});

test('pickDirectory starts a sync', async () => {
  const device = await context.launchDevice({ faults: { unavailableReason: 'noDirectory' } });

  expect(await device.controller.pickDirectory()).toBe(true);
  await context.time.advance(0);

  expect(device.select(selectSyncProblem)).toBeNull();
});

test('a local directory is reported', async () => {
  const device = await context.launchDevice({ faults: { isLocalDirectory: true } });

  expect(device.select(selectSyncDirectory)).toEqual({ name: 'Boxback', isLocal: true });
});

test('an idle poll advances the last sync time', async () => {
  const device = await context.launchDevice({ appState: 'active' });
  await context.time.advance(20_000);

  expect(device.select(selectLastSyncAt)).toBe(Date.now());
});

test('the time of an idle poll is stored when the app leaves the foreground', async () => {
  const device = await context.launchDevice({ appState: 'active' });
  await context.time.advance(20_000);
  const expectedTime = Date.now();
  device.services.appState.setState('background');
  device.faults.isOffline = true;

  expect((await device.relaunch()).select(selectLastSyncAt)).toBe(expectedTime);
});

describe('a new device', () => {
  beforeEach(async () => {
    const phone = await context.launchDevice();
    phone.store.dispatch(saveRecords({ returnItems: generateReturns(250, 1) }));
    await phone.sync();
  });

  test('is checking the cloud until every document has downloaded', async () => {
    const faults = { getDownloadDelayMs: () => 10_000 };
    const device = await context.launchDevice({ appState: 'active', faults });
    expect(device.select(selectIsCheckingCloud)).toBe(true);

    await context.time.advance(20_000);

    expect(device.select(selectIsCheckingCloud)).toBe(false);
  });

  test('is not checking the cloud when the cloud is unreachable', async () => {
    const device = await context.launchDevice({ faults: { isOffline: true } });

    expect(device.select(selectIsCheckingCloud)).toBe(false);
  });

  test('reports its progress after each batch and clears it at the end', async () => {
    const device = await context.launchDevice({ faults: { isOffline: true } });
    const progressValues = new Set();
    device.store.subscribe(() => progressValues.add(device.select(selectSyncProgress)));
    device.faults.isOffline = false;
    await device.sync();

    expect([...progressValues].filter(Boolean)).toEqual(
      [100, 200, 250].map((completedCount) => ({
        direction: 'download',
        completedCount,
        totalCount: 250,
      })),
    );
    expect(device.select(selectSyncProgress)).toBeNull();
  });
});
