import { fireEvent, screen } from '@testing-library/react-native';
import { createFakeCloudDrive } from '../../dev/fakes/fakeCloudDrive';
import { createFakeCloud } from '../../dev/fakes/fakeCloudDriveAccount';
import { createFakeFiles } from '../../dev/fakes/fakeFiles';
import { deletePhoto } from '../../src/store/photoThunks';
import { deleteReturnItem } from '../../src/store/returnThunks';
import { createSyncController } from '../../src/sync/createSyncController';
import { createFakeServices } from '../support/createFakeServices';
import { loadStore } from '../support/loadStore';
import { createFilesWithPhotos, hasPhotoFile } from '../support/photoFixtures';
import { buildItemPhoto, buildReturnCode } from '../support/recordBuilders';
import { advanceTime, renderApp } from '../support/renderApp';
import { buildReturnPhotos, renderDetailWithPhotos, returnItem } from '../support/renderPhotos';
import { answerDialog, getDialog, openReturn, pressButton } from '../support/userActions';

const SYNC_POLL_MS = 20_000;

const photos = buildReturnPhotos(3);

async function openViewer(photoNumber, { storedPhotos = photos, services } = {}) {
  const app = await renderDetailWithPhotos(storedPhotos, services);
  await pressButton(new RegExp(`^Photo ${photoNumber} of`));
  return app;
}

const queryTitle = () => screen.queryByRole('heading', { name: /^\d+ of \d+$/ });

async function deleteCurrentPhoto() {
  await pressButton('Delete photo');
  await answerDialog('Delete');
}

async function getSharedUri({ services }) {
  await pressButton('Share');
  return services.sharing.shareFile.mock.lastCall[0];
}

test('the viewer opens on the tapped photo', async () => {
  await openViewer(2);
  expect(screen.getByRole('img', { name: /^Photo/ })).toHaveAccessibleName('Photo 2 of 3');
});

test('Next photo moves forward and is disabled on the last photo', async () => {
  await openViewer(2);
  await pressButton('Next photo');
  expect(queryTitle()).toHaveTextContent('3 of 3');
  expect(screen.getByRole('button', { name: 'Next photo' })).toBeDisabled();
});

test('Share sends the file of the current photo', async () => {
  const { services } = await openViewer(2);
  await pressButton('Previous photo');
  await pressButton('Share');
  expect(services.sharing.shareFile).toHaveBeenCalledWith(
    services.files.getDocumentUri(photos[0].localPath),
    expect.objectContaining({ mimeType: 'image/jpeg', uti: 'public.jpeg' }),
  );
});

test('a failed share shows a message', async () => {
  const { services } = await openViewer(1);
  services.sharing.shareFile.mockRejectedValue(new Error('Sharing failed'));
  await pressButton('Share');
  expect(getDialog().getByText('Couldn’t share the photo')).toBeOnTheScreen();
});

test('a missing file shows a placeholder and cannot be shared', async () => {
  await openViewer(1, { services: { files: createFakeFiles() } });
  expect(screen.getByText('Not on this device yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Share' })).toBeDisabled();
});

test('a file that cannot be decoded shows a message', async () => {
  await openViewer(1, { storedPhotos: [photos[0]] });
  const viewport = screen.getByRole('img', { name: 'Photo 1 of 1' });
  fireEvent(viewport, 'layout', { nativeEvent: { layout: { width: 390, height: 600 } } });
  fireEvent(screen.getByTestId('zoomable-image'), 'error', { nativeEvent: { error: 'Invalid' } });
  expect(screen.getByText('Can’t show this image')).toBeOnTheScreen();
});

test('canceling the confirmation keeps the photo', async () => {
  const { services } = await openViewer(1);
  await pressButton('Delete photo');
  await answerDialog('Cancel');
  expect(hasPhotoFile(services.files, photos[0])).toBe(true);
});

test('a double tap on Delete photo asks once', async () => {
  await openViewer(1);
  await pressButton('Delete photo');
  await deleteCurrentPhoto();
  expect(screen.queryByTestId('dialog')).toBeNull();
});

test('Delete removes only the file of the current photo', async () => {
  const { services } = await openViewer(2);
  await deleteCurrentPhoto();
  expect(photos.map((photo) => hasPhotoFile(services.files, photo))).toEqual([true, false, true]);
});

test.each([
  [2, 'next', 2],
  [3, 'previous', 1],
])('deleting photo %i of 3 shows the %s one', async (photoNumber, _direction, expectedIndex) => {
  const app = await openViewer(photoNumber);
  await deleteCurrentPhoto();
  expect(await getSharedUri(app)).toContain(photos[expectedIndex].id);
});

test('deleting the only photo returns to Return Detail', async () => {
  await openViewer(1, { storedPhotos: [photos[0]] });
  await deleteCurrentPhoto();
  expect(screen.getByText('0 of 10')).toBeOnTheScreen();
});

describe('Show original', () => {
  async function openOriginal({ hasSourceRecord }) {
    const sourcePhoto = buildItemPhoto({
      returnId: returnItem.id,
      photoType: 'codeSource',
      extension: 'png',
    });
    const itemPhotos = hasSourceRecord ? [...photos, sourcePhoto] : photos;
    const app = await renderApp({
      returnItems: [returnItem],
      returnCodes: [buildReturnCode({ returnId: returnItem.id, sourcePhotoId: sourcePhoto.id })],
      itemPhotos,
      services: { files: createFilesWithPhotos(itemPhotos) },
    });
    await openReturn(returnItem.title);
    await pressButton(/^Actions for/);
    await pressButton('Show original');
    return app;
  }

  test('has neither paging nor Delete', async () => {
    await openOriginal({ hasSourceRecord: true });
    expect(screen.getByRole('img', { name: 'Original image of the code' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^(Next|Delete) photo$/ })).toBeNull();
  });

  test('shares a PNG with its own MIME type', async () => {
    const { services } = await openOriginal({ hasSourceRecord: true });
    await pressButton('Share');
    expect(services.sharing.shareFile.mock.lastCall[1].mimeType).toBe('image/png');
  });

  test('shows a placeholder while the record of the image has not arrived', async () => {
    await openOriginal({ hasSourceRecord: false });
    expect(screen.getByText('Not on this device yet')).toBeOnTheScreen();
  });
});

describe('with a second device', () => {
  async function openViewerAndEditRemotely(photoNumber, remoteEdit) {
    const cloud = createFakeCloud();
    const createDrive = (files) => ({ files, cloudDrive: createFakeCloudDrive({ files, cloud }) });
    const app = await openViewer(photoNumber, {
      services: createDrive(createFilesWithPhotos(photos)),
    });
    const services = createFakeServices(createDrive(createFakeFiles()));
    const store = await loadStore(services);
    const syncController = createSyncController({ store, services });
    syncController.start();
    await advanceTime(SYNC_POLL_MS);
    store.dispatch(remoteEdit);
    await advanceTime(2 * SYNC_POLL_MS);
    syncController.stop();
    return app;
  }

  test('the viewer stays on its photo when an earlier one is deleted', async () => {
    const app = await openViewerAndEditRemotely(2, deletePhoto(photos[0].id));
    expect(queryTitle()).toHaveTextContent('1 of 2');
    expect(await getSharedUri(app)).toContain(photos[1].id);
  });

  test('the viewer closes when its return is deleted', async () => {
    await openViewerAndEditRemotely(2, deleteReturnItem(returnItem.id));
    expect(screen.queryByRole('button', { name: 'Close' })).toBeNull();
  });
});
