import { act, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { createFakeCloudDrive } from '../../dev/fakes/fakeCloudDrive';
import { createFakeCloud } from '../../dev/fakes/fakeCloudDriveAccount';
import { createFakeFiles } from '../../dev/fakes/fakeFiles';
import { SYNC_PROBLEMS } from '../../src/constants/sync';
import { SYNC_TEXTS } from '../../src/constants/syncTexts';
import { deleteReturnItem, updateReturnItem } from '../../src/store/returnThunks';
import { startOtherDevice } from '../support/otherDevice';
import { buildReturnItem } from '../support/recordBuilders';
import { advanceTime, renderApp } from '../support/renderApp';
import {
  answerDialog,
  getRow,
  openReturn,
  openSettings,
  pressButton,
  swipeRow,
  typeText,
} from '../support/userActions';

const SYNC_ROUND_MS = 25_000;
const jacket = buildReturnItem({ status: 'atSeller', sentAt: '2027-01-05' });

async function renderWithDrive({ provider, faults, cloud = createFakeCloud(), ...storedData }) {
  const files = createFakeFiles();
  const cloudDrive = createFakeCloudDrive({ files, cloud, provider });
  Object.assign(cloudDrive.faults, faults);
  const services = { files, cloudDrive };
  const app = await renderApp({ returnItems: [jacket], ...storedData, services });
  await advanceTime(1000);
  return { ...app, cloud, faults: cloudDrive.faults };
}

describe('banner', () => {
  test.each([
    ['icloud', { unavailableReason: 'icloudOff' }, 'iCloud off – saved on this device only'],
    ['icloud', { isFull: true }, 'iCloud storage full – saved on this device only'],
    ['icloud', { hasDelayedQuotaError: true }, 'iCloud storage full – saved on this device only'],
    ['icloud', { isSlow: true }, 'Can’t reach iCloud – saved on this device for now'],
    ['icloud', { hasIdentityChanged: true }, 'iCloud account changed – sync is paused'],
    ['directory', { unavailableReason: 'noDirectory' }, 'Sync off – saved on this device only'],
    ['directory', { unavailableReason: 'accessRevoked' }, /^Can’t open your folder/],
    ['directory', { isLocalDirectory: true }, /^Your folder is on this device/],
  ])('%s with %j shows "%s"', async (provider, faults, expectedText) => {
    await renderWithDrive({ provider, faults });
    await advanceTime(SYNC_ROUND_MS);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('every sync problem has a text', () => {
    const problemsWithText = Object.values(SYNC_TEXTS).flatMap(({ problems }) =>
      Object.keys(problems),
    );
    expect(problemsWithText).toEqual(expect.arrayContaining(Object.values(SYNC_PROBLEMS)));
  });

  test('no text for Android mentions iCloud', () => {
    expect(JSON.stringify(SYNC_TEXTS.directory)).not.toMatch(/icloud/i);
  });

  test('choosing a folder starts sync', async () => {
    const faults = { unavailableReason: 'noDirectory' };
    const { cloud } = await renderWithDrive({ provider: 'directory', faults });
    await pressButton('Choose folder');
    await advanceTime(1000);
    expect(cloud.files.size).toBe(1);
  });

  test.each([
    ['Sync', 1],
    ['Not now', 0],
  ])('after an account change, "%s" copies %d files', async (answer, expectedFileCount) => {
    const { cloud } = await renderWithDrive({ faults: { hasIdentityChanged: true } });
    await pressButton('Review');
    await answerDialog(answer);
    await advanceTime(SYNC_ROUND_MS);
    expect(cloud.files.size).toBe(expectedFileCount);
  });

  test('a new device shows that it is checking the cloud, and Add stays usable', async () => {
    await renderWithDrive({ faults: { isSlow: true }, returnItems: [] });
    expect(screen.getByText('Checking iCloud for your returns…')).toBeOnTheScreen();
    await pressButton('Add');
    expect(screen.getByLabelText('Title')).toBeOnTheScreen();
  });

  test('pull to refresh syncs at once', async () => {
    const app = await renderWithDrive({ faults: { unavailableReason: 'icloudOff' } });
    app.faults.unavailableReason = null;
    await act(async () => {
      screen.UNSAFE_getByType(RefreshControl).props.onRefresh();
    });
    await advanceTime(1000);
    expect(app.cloud.files.size).toBe(1);
  });
});

describe('Settings', () => {
  test.each([
    ['icloud', /^Synced today at 12:00/],
    ['directory', /^Saved to your folder today at 12:00/],
  ])('%s shows the last sync time', async (provider, expectedText) => {
    await renderWithDrive({ provider });
    await openSettings();
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('it says that the first sync is running', async () => {
    await renderWithDrive({ faults: { isSlow: true } });
    await openSettings();
    expect(screen.getByText('Syncing…')).toBeOnTheScreen();
  });

  test('it shows the reason and the waiting changes until Sync now succeeds', async () => {
    const app = await renderWithDrive({ faults: { unavailableReason: 'icloudOff' } });
    await swipeRow(jacket.id, 150);
    await openSettings();
    expect(screen.getByText(/^iCloud off.*1 change waiting$/)).toBeOnTheScreen();
    app.faults.unavailableReason = null;
    await pressButton('Sync now');
    await advanceTime(1000);
    expect(screen.getByText(/^Synced today at [^w]*$/)).toBeOnTheScreen();
  });
});

describe('with another device', () => {
  async function renderSyncedDevices() {
    const cloud = createFakeCloud();
    const otherStore = await startOtherDevice(cloud, { returnItems: [jacket] });
    return { otherStore, ...(await renderWithDrive({ cloud })) };
  }

  /** This device marks the refund, then a stale device edits a note. */
  async function loseRefundToStaleEdit() {
    const app = await renderSyncedDevices();
    app.faults.isOffline = true;
    await swipeRow(jacket.id, 150);
    app.otherStore.dispatch(updateReturnItem(jacket.id, { notes: 'Called them' }));
    await advanceTime(SYNC_ROUND_MS);
    app.faults.isOffline = false;
    await advanceTime(SYNC_ROUND_MS);
    await pressButton('Review');
    return app;
  }

  test('a losing edit is shown with what it held', async () => {
    await loseRefundToStaleEdit();
    expect(screen.getByText('Status: Refunded')).toBeOnTheScreen();
  });

  test('Restore brings the losing edit back on both devices', async () => {
    const { otherStore } = await loseRefundToStaleEdit();
    await pressButton('Restore');
    await advanceTime(SYNC_ROUND_MS);
    expect(otherStore.getState().returnItems[jacket.id].status).toBe('refunded');
  });

  test('Dismiss removes the banner from the list', async () => {
    await loseRefundToStaleEdit();
    await pressButton('Dismiss');
    await pressButton('Back');
    expect(screen.queryByRole('button', { name: 'Review' })).toBeNull();
  });

  test('Dismiss keeps the winning edit', async () => {
    const app = await loseRefundToStaleEdit();
    await pressButton('Dismiss');
    expect(screen.queryByText('Another device replaced your edit')).toBeNull();
    expect(app.readStoredRecords('returnItems')).toMatchObject([{ notes: 'Called them' }]);
  });

  test('an open detail says that its return was deleted', async () => {
    const { otherStore } = await renderSyncedDevices();
    await openReturn('Blue jacket');
    otherStore.dispatch(deleteReturnItem(jacket.id));
    await advanceTime(SYNC_ROUND_MS);
    await pressButton('Back to returns');
    expect(screen.getByText('No returns yet')).toBeOnTheScreen();
  });

  test('an open form offers to keep a return that was deleted', async () => {
    const { otherStore } = await renderSyncedDevices();
    await openReturn('Blue jacket');
    await pressButton('Edit');
    await typeText('Title', 'Red jacket');
    otherStore.dispatch(deleteReturnItem(jacket.id));
    await advanceTime(SYNC_ROUND_MS);
    expect(
      screen.getByText('Deleted on another device. Its codes and photos are gone.'),
    ).toBeOnTheScreen();
    await pressButton('Keep this return');
    await advanceTime(SYNC_ROUND_MS);
    await pressButton('Back');
    expect(getRow('Red jacket')).toBeOnTheScreen();
  });
});
