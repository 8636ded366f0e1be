import { act, fireEvent, screen } from '@testing-library/react-native';
import { unzipSync } from 'fflate';
import { createFakeCloudDrive } from '../../dev/fakes/fakeCloudDrive';
import { createFakeCloud } from '../../dev/fakes/fakeCloudDriveAccount';
import { createFakeFiles } from '../../dev/fakes/fakeFiles';
import {
  buildArchive,
  buildReturnWithChildren,
  editDocument,
  writeImages,
} from '../support/backupFixtures';
import { buildReturnItem } from '../support/recordBuilders';
import { advanceTime, renderApp } from '../support/renderApp';
import { getRow, openSettings, pressButton, toggleSwitch } from '../support/userActions';

const BACKUP_URI = 'file:///cache/temporary/Boxback-backup-2027-01-10.zip';

const jacket = buildReturnWithChildren();
const [returnItem] = jacket.returnItems;
const [photo] = jacket.itemPhotos;
const laterTimestamp = returnItem.updatedAt + 1;
const tombstone = {
  id: returnItem.id,
  updatedAt: laterTimestamp,
  deletedAt: laterTimestamp,
  versionVector: {},
};
let archive;

beforeAll(async () => {
  archive = await buildArchive(jacket);
});

async function openBackupScreen({ images, cloud, ...records } = {}) {
  const files = createFakeFiles();
  writeImages(files, { ...records, images });
  const cloudDrive = createFakeCloudDrive({ files, cloud });
  const app = await renderApp({ ...records, services: { files, cloudDrive } });
  await openSettings();
  await pressButton('Back up or restore');
  return { ...app, ...app.services };
}

async function chooseFile(app, bytes) {
  app.documentPicker.selectDocument({ name: 'My backup.zip', bytes });
  await pressButton('Choose backup file');
}

/** Runs another device until it has uploaded `data` to `cloud`. */
async function uploadToCloud(cloud, data) {
  const { view } = await openBackupScreen({ ...data, cloud });
  await advanceTime(3000);
  view.unmount();
}

const getHeading = (name) => screen.getByRole('heading', { name });
const listTemporaryFiles = ({ files }) =>
  ['temporary', 'Inbox'].flatMap((directory) => files.listFileNames(files.getCacheUri(directory)));

describe('backup', () => {
  test('is disabled without returns', async () => {
    await openBackupScreen();
    expect(screen.getByRole('button', { name: 'Create backup' })).toBeDisabled();
  });

  test('opens the share sheet with a zip file that holds the image', async () => {
    const { sharing, files } = await openBackupScreen(jacket);
    await pressButton('Create backup');
    expect(sharing.shareFile.mock.calls).toEqual([
      [BACKUP_URI, expect.objectContaining({ mimeType: 'application/zip' })],
    ]);
    const entries = unzipSync(await files.readBytes(BACKUP_URI));
    expect(entries[photo.localPath]).toEqual(jacket.images[photo.id]);
  });

  test('runs once after a double tap', async () => {
    const { sharing } = await openBackupScreen(jacket);
    const button = screen.getByRole('button', { name: 'Create backup' });
    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    await advanceTime();
    expect(sharing.shareFile).toHaveBeenCalledTimes(1);
  });

  test.each(['Done', 'Back'])('keeps its file for the receiving app on %s', async (buttonName) => {
    const { files } = await openBackupScreen(jacket);
    await pressButton('Create backup');
    await pressButton(buttonName);
    expect(files.hasFile(BACKUP_URI)).toBe(true);
  });

  test('deletes its file at the next launch', async () => {
    const { files, view } = await openBackupScreen(jacket);
    await pressButton('Create backup');
    view.unmount();
    await renderApp({ services: { files } });
    expect(files.hasFile(BACKUP_URI)).toBe(false);
  });

  test('fetches a photo that is only in the cloud', async () => {
    const cloud = createFakeCloud();
    await uploadToCloud(cloud, jacket);
    const { files } = await openBackupScreen({ cloud });
    files.deleteFile(files.getDocumentUri(photo.localPath));
    await pressButton('Create backup');
    const entries = unzipSync(await files.readBytes(BACKUP_URI));
    expect(entries[photo.localPath]).toEqual(jacket.images[photo.id]);
  });

  describe('while iCloud is still downloading a photo', () => {
    async function startBackup(downloadDelayMs) {
      const cloud = createFakeCloud();
      await uploadToCloud(cloud, jacket);
      const { cloudDrive } = await openBackupScreen({ cloud });
      cloudDrive.faults.getDownloadDelayMs = () => downloadDelayMs;
      await pressButton('Create backup');
    }

    test('waits for the photo', async () => {
      await startBackup(10_000);
      await advanceTime(12_000);
      expect(getHeading('Your backup is ready')).toBeOnTheScreen();
    });

    test('leaves the photo out after 30 s without progress', async () => {
      await startBackup(Infinity);
      await advanceTime(32_000);
      expect(getHeading('1 photo left out')).toBeOnTheScreen();
    });
  });

  test('names the return of an omitted photo before anything is shared', async () => {
    const { sharing } = await openBackupScreen({ ...jacket, images: {} });
    await pressButton('Create backup');
    expect(getHeading('1 photo left out')).toBeOnTheScreen();
    expect(screen.getByText('“Blue jacket”')).toBeOnTheScreen();
    expect(sharing.shareFile).not.toHaveBeenCalled();
  });

  test('can be canceled while it shows progress', async () => {
    const { cloudDrive, files } = await openBackupScreen(jacket);
    await advanceTime(25_000);
    files.deleteFile(files.getDocumentUri(photo.localPath));
    cloudDrive.faults.isSlow = true;
    await pressButton('Create backup');
    expect(screen.getByRole('progressbar', { name: '0% done' })).toBeOnTheScreen();
    await pressButton('Cancel');
    expect(screen.getByRole('button', { name: 'Create backup' })).toBeEnabled();
  });

  test('succeeds on Try again after a full disk', async () => {
    const { files } = await openBackupScreen(jacket);
    files.faults.isDiskFull = true;
    await pressButton('Create backup');
    expect(getHeading('Not enough space')).toBeOnTheScreen();
    files.faults.isDiskFull = false;
    await pressButton('Try again');
    expect(getHeading('Your backup is ready')).toBeOnTheScreen();
  });

  test('reports a share sheet that fails to open', async () => {
    const { sharing } = await openBackupScreen(jacket);
    sharing.shareFile.mockRejectedValue(new Error('Another share request is being processed'));
    await pressButton('Create backup');
    expect(screen.getByText('Couldn’t open the share sheet. Try again.')).toBeOnTheScreen();
  });
});

describe('restore', () => {
  test('shows what will be added and stores nothing yet', async () => {
    const app = await openBackupScreen();
    await chooseFile(app, archive);
    expect(screen.getByText('Will be added')).toBeOnTheScreen();
    expect(screen.getByText('1 return, 1 code, 1 photo')).toBeOnTheScreen();
    expect(app.readStoredRecords('returnItems')).toEqual([]);
  });

  test('shows what will be updated', async () => {
    const app = await openBackupScreen({
      ...jacket,
      returnItems: [{ ...returnItem, updatedAt: 1 }],
    });
    await chooseFile(app, archive);
    expect(screen.getByText('Will be updated')).toBeOnTheScreen();
    expect(screen.getByText('1 return')).toBeOnTheScreen();
  });

  describe('of a backup that deletes a return', () => {
    let app;

    beforeEach(async () => {
      app = await openBackupScreen({ returnItems: [returnItem] });
      await chooseFile(
        app,
        editDocument(archive, () => ({ returnItems: [tombstone] })),
      );
    });

    test('names the return', () => {
      expect(screen.getByText(/^1 return “Blue jacket” Deleted on the device/)).toBeOnTheScreen();
    });

    test('asks before it deletes', async () => {
      await pressButton('Restore');
      expect(screen.getByText('Delete 1 return?')).toBeOnTheScreen();
      expect(app.readStoredRecords('returnItems')).toEqual([returnItem]);
    });

    test('deletes the return once confirmed', async () => {
      await pressButton('Restore');
      await pressButton('Delete and restore');
      expect(app.readStoredRecords('returnItems')).toEqual([tombstone]);
    });
  });

  test('adds the return to the list', async () => {
    const app = await openBackupScreen();
    await chooseFile(app, archive);
    await pressButton('Restore');
    expect(getHeading('Backup restored')).toBeOnTheScreen();
    await pressButton('Returns', 'tab');
    expect(getRow('Blue jacket')).toBeOnTheScreen();
  });

  test('asks for notifications when a restored return has a deadline', async () => {
    const app = await openBackupScreen();
    const returnItems = [buildReturnItem({ returnDeadline: '2027-01-20' })];
    await chooseFile(
      app,
      editDocument(archive, () => ({ returnItems })),
    );
    await pressButton('Restore');
    expect(app.notifications.system.promptCount).toBe(1);
  });

  test('has nothing to do the second time', async () => {
    const app = await openBackupScreen();
    await chooseFile(app, archive);
    await pressButton('Restore');
    await pressButton('Done');
    await chooseFile(app, archive);
    expect(getHeading('Nothing to restore')).toBeOnTheScreen();
  });

  test.each(['Restore', 'Cancel', 'Back'])('deletes its files on %s', async (buttonName) => {
    const app = await openBackupScreen();
    await chooseFile(app, archive);
    await pressButton(buttonName);
    expect(listTemporaryFiles(app)).toEqual([]);
  });

  test('leaves a deleted return out by default', async () => {
    await chooseFile(await openBackupScreen({ returnItems: [tombstone] }), archive);
    expect(screen.getByRole('button', { name: 'Restore' })).toBeDisabled();
  });

  test('brings a deleted return back when chosen, and it survives the next sync', async () => {
    const app = await openBackupScreen({ returnItems: [tombstone] });
    await chooseFile(app, archive);
    await toggleSwitch('Bring back 1 deleted return');
    await pressButton('Restore');
    await advanceTime(25_000);
    expect(app.readStoredRecords('returnItems')).toMatchObject([{ title: 'Blue jacket' }]);
    expect(app.readStoredRecords('itemPhotos')).toMatchObject([{ uploadState: 'synced' }]);
  });

  test('syncs first, so that it sees a deletion from another device', async () => {
    const otherCloud = createFakeCloud();
    await uploadToCloud(otherCloud, { returnItems: [tombstone] });
    const cloud = createFakeCloud();
    const app = await openBackupScreen({ returnItems: [returnItem], cloud });
    // Written without a change event, so only a new sync finds it.
    otherCloud.files.forEach((file, fileId) => cloud.files.set(`other-${fileId}`, file));
    await chooseFile(app, archive);
    expect(screen.getByRole('switch', { name: 'Bring back 1 deleted return' })).toBeOnTheScreen();
  });

  test('stays on the start screen when the picker is canceled', async () => {
    await openBackupScreen({ returnItems: [buildReturnItem()] });
    await pressButton('Choose backup file');
    expect(screen.getByRole('button', { name: 'Create backup' })).toBeOnTheScreen();
  });

  test.each([
    ['This file is incomplete', () => archive.slice(0, 1000)],
    ['Not a Boxback backup', () => new TextEncoder().encode('%PDF-1.7')],
    ['Update Boxback first', () => editDocument(archive, () => ({ formatVersion: 2 }))],
    ['This backup is damaged', () => editDocument(archive, () => ({ returnItems: [{}] }))],
  ])('says "%s"', async (title, getBytes) => {
    await chooseFile(await openBackupScreen(), getBytes());
    expect(getHeading(title)).toBeOnTheScreen();
    expect(screen.getByText(/Nothing was changed\.$/)).toBeOnTheScreen();
  });

  test('states the limit for an oversized file', async () => {
    const { documentPicker } = await openBackupScreen();
    documentPicker.pickDocument = async () => ({ uri: 'content://drive/42', byteCount: 5e9 });
    await pressButton('Choose backup file');
    expect(screen.getByText(/^A backup can be up to 4 GB\./)).toBeOnTheScreen();
  });

  test('does not report success while storage refuses the records', async () => {
    const app = await openBackupScreen();
    await chooseFile(app, archive);
    app.storage.faults.write = new Error('database or disk is full');
    await pressButton('Restore');
    expect(getHeading('Not saved yet')).toBeOnTheScreen();
  });

  test('keeps the screen open while records are written', async () => {
    const app = await openBackupScreen();
    await chooseFile(app, archive);
    app.files.moveFile = () => new Promise(() => {});
    await pressButton('Restore');
    await pressButton('Back');
    expect(getHeading('Restoring')).toBeOnTheScreen();
  });
});
