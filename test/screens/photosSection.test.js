import { act, screen } from '@testing-library/react-native';
import { createFakeCloudDrive } from '../../dev/fakes/fakeCloudDrive';
import { createFakeFiles } from '../../dev/fakes/fakeFiles';
import { buildItemPhoto } from '../support/recordBuilders';
import { advanceTime, renderApp } from '../support/renderApp';
import {
  buildReturnPhotos,
  chooseFromLibrary,
  renderDetailWithPhotos,
  returnItem,
  takePhoto,
} from '../support/renderPhotos';
import {
  answerDialog,
  getDialog,
  openReturn,
  openSettings,
  pressButton,
} from '../support/userActions';

const SYNC_POLL_MS = 20_000;

const queryTiles = () => screen.queryAllByRole('button', { name: /^Photo \d+ of \d+/ });
const queryThumbnail = () =>
  screen.queryByTestId('photo-thumbnail', { includeHiddenElements: true });

/** Makes each encoding wait until the returned function is called. */
function pauseEncoding({ imageProcessor }) {
  let resume;
  imageProcessor.beforeEncode = () => new Promise((resolve) => (resume = resolve));
  return async function finishOneImage() {
    await act(async () => resume());
    await advanceTime();
  };
}

test('a camera photo is still there after a restart', async () => {
  const app = await renderDetailWithPhotos([]);
  app.services.imagePicker.selectImages([{}]);
  await takePhoto();
  await app.restart();
  await openReturn(returnItem.title);
  expect(screen.getByRole('button', { name: 'Photo 1 of 1' })).toBeOnTheScreen();
});

test.each([
  ['toSend', /^Photograph the item before it leaves/],
  ['sent', /^Keep your drop-off receipt/],
  ['refunded', /^Keep your drop-off receipt/],
])('the hint of an empty section fits the status %s', async (status, expectedHint) => {
  await renderApp({ returnItems: [{ ...returnItem, status }] });
  await openReturn(returnItem.title);
  expect(screen.getByText(expectedHint)).toBeOnTheScreen();
});

test('the library picker is limited to the remaining count', async () => {
  const { services } = await renderDetailWithPhotos(buildReturnPhotos(7));
  await chooseFromLibrary();
  expect(services.imagePicker.requests).toEqual([{ source: 'library', maxCount: 3 }]);
});

test('progress names the image being added and ends with the last one', async () => {
  const { services } = await renderDetailWithPhotos([]);
  const finishOneImage = pauseEncoding(services);
  services.imagePicker.selectImages([{}, {}]);
  await chooseFromLibrary();
  expect(screen.getByRole('progressbar', { name: 'Adding photo 1 of 2…' })).toBeOnTheScreen();
  await finishOneImage();
  expect(screen.getByRole('progressbar', { name: 'Adding photo 2 of 2…' })).toBeOnTheScreen();
  await finishOneImage();
  expect(screen.queryByRole('progressbar')).toBeNull();
});

test('Add photo is disabled during an import', async () => {
  const { services } = await renderDetailWithPhotos([]);
  pauseEncoding(services);
  services.imagePicker.selectImages([{}]);
  await takePhoto();
  expect(screen.getByRole('button', { name: 'Add photo' })).toBeDisabled();
});

test('an import finishes after the user leaves the return', async () => {
  const app = await renderDetailWithPhotos([]);
  const finishOneImage = pauseEncoding(app.services);
  app.services.imagePicker.selectImages([{}]);
  await takePhoto();
  await pressButton('Back');
  await finishOneImage();
  expect(app.readStoredRecords('itemPhotos')).toHaveLength(1);
});

test('a canceled picker shows no message and adds nothing', async () => {
  await renderDetailWithPhotos([]);
  await chooseFromLibrary();
  expect([screen.queryByTestId('dialog'), queryTiles()]).toEqual([null, []]);
});

test('a denied camera links to Settings', async () => {
  const { services } = await renderDetailWithPhotos([]);
  services.imagePicker.cameraStatus = 'denied';
  await takePhoto();
  expect(getDialog().getByText('Camera access is off')).toBeOnTheScreen();
  await answerDialog('Open Settings');
  expect(services.systemSettings.open).toHaveBeenCalledTimes(1);
});

test('the library works after a denied camera', async () => {
  const { services } = await renderDetailWithPhotos([]);
  services.imagePicker.cameraStatus = 'denied';
  await takePhoto();
  await answerDialog('Not now');
  services.imagePicker.selectImages([{}]);
  await chooseFromLibrary();
  expect(queryTiles()).toHaveLength(1);
});

test('a device without a camera says so', async () => {
  const { services } = await renderDetailWithPhotos([]);
  services.imagePicker.cameraStatus = 'unavailable';
  await takePhoto();
  expect(getDialog().getByText('No camera available')).toBeOnTheScreen();
});

test('a picker failure shows a message', async () => {
  const { services } = await renderDetailWithPhotos([]);
  services.imagePicker.error = new Error('Failed to read picked image');
  await chooseFromLibrary();
  expect(getDialog().getByText('Couldn’t get the image')).toBeOnTheScreen();
});

test('an unreadable image among others reports how many were added', async () => {
  const { services } = await renderDetailWithPhotos([]);
  services.imagePicker.selectImages([{}, { isCorrupt: true }, {}]);
  await chooseFromLibrary();
  expect(getDialog().getByText('Couldn’t read the image')).toBeOnTheScreen();
  expect(getDialog().getByText(/Added 2 of 3 photos\.$/)).toBeOnTheScreen();
});

test('a full disk shows a message', async () => {
  const { services } = await renderDetailWithPhotos([]);
  services.imageProcessor.beforeEncode = () => (services.files.faults.isDiskFull = true);
  services.imagePicker.selectImages([{}]);
  await takePhoto();
  expect(getDialog().getByText('Not enough storage')).toBeOnTheScreen();
});

test('all photos stay visible when a merge has exceeded the limit', async () => {
  await renderDetailWithPhotos(buildReturnPhotos(12));
  expect(queryTiles()).toHaveLength(12);
});

test('the source image of a code is not in the grid', async () => {
  await renderDetailWithPhotos([
    buildItemPhoto({ returnId: returnItem.id, photoType: 'codeSource' }),
  ]);
  expect(queryTiles()).toEqual([]);
});

test('a thumbnail is decoded at the size of its tile and is not cached on disk', async () => {
  await renderDetailWithPhotos(buildReturnPhotos(1));
  expect(queryThumbnail().props).toMatchObject({
    enforceEarlyResizing: true,
    cachePolicy: 'memory',
  });
});

test('a failed upload is marked on its tile', async () => {
  const files = createFakeFiles();
  const cloudDrive = createFakeCloudDrive({ files });
  cloudDrive.faults.hasPhotoFailure = true;
  const { services } = await renderDetailWithPhotos([], { files, cloudDrive });
  services.imagePicker.selectImages([{}]);
  await takePhoto();
  await advanceTime(SYNC_POLL_MS);
  expect(screen.getByRole('button', { name: 'Photo 1 of 1, not uploaded yet' })).toBeOnTheScreen();
});

test('a missing file shows a placeholder until sync has downloaded it', async () => {
  const files = createFakeFiles();
  const cloudDrive = createFakeCloudDrive({ files });
  const app = await renderDetailWithPhotos([], { files, cloudDrive });
  app.services.imagePicker.selectImages([{}]);
  await takePhoto();
  await advanceTime(SYNC_POLL_MS);

  files.contents.clear();
  cloudDrive.faults.unavailableReason = 'icloudOff';
  await app.restart();
  await openReturn(returnItem.title);
  expect(screen.getByRole('button', { name: /not on this device yet$/ })).toBeOnTheScreen();
  expect(queryThumbnail()).toBeNull();

  cloudDrive.faults.unavailableReason = null;
  await advanceTime(2 * SYNC_POLL_MS);
  expect(queryThumbnail()).not.toBeNull();
});

test('a file that was restored in Settings appears on coming back', async () => {
  const [photo] = buildReturnPhotos(1);
  const files = createFakeFiles();
  await renderDetailWithPhotos([photo], { files });
  await openSettings();
  files.writeText(files.getDocumentUri(photo.localPath), 'restored');
  await pressButton('Returns', 'tab');
  expect(queryThumbnail()).not.toBeNull();
});
