import {
  chooseFromLibrary,
  createPngFile,
  DAMAGED_FILE,
  dragFingers,
  returnItem,
  takePhotos,
  waitForDatabaseWrites,
  waitForTapGuard,
} from './photoActions';
import {
  answerDialog,
  expect,
  getButton,
  openApp,
  openReturn,
  pressButton,
  storeRecords,
  test,
} from './preview';

const SCREEN_WIDTH = 390;
const createPoint = (x) => ({ x, y: 400 });
const SWIPE_LEFT = [[createPoint(340), createPoint(60)]];

const getViewport = (page) => page.getByRole('img', { name: /^Photo \d+ of \d+$/ });
const getImageBox = (page) => getViewport(page).locator('img').boundingBox();
const pollImageWidth = (page) => expect.poll(async () => (await getImageBox(page)).width);
const getNaturalSize = (image) => [image.naturalWidth, image.naturalHeight];

async function openViewer(page, photoCount) {
  await takePhotos(page, photoCount);
  await pressButton(page, `Photo 1 of ${photoCount}`);
  await pollImageWidth(page).toBeCloseTo(SCREEN_WIDTH, 0);
  await waitForTapGuard(page);
}

async function zoomByDoubleTap(page) {
  await getViewport(page).dblclick();
  await pollImageWidth(page).toBeCloseTo(2.5 * SCREEN_WIDTH, 0);
}

test.beforeEach(async ({ page }) => {
  await storeRecords(page, { returnItems: [returnItem] });
  await openApp(page);
  await openReturn(page, returnItem.title);
});

test('library photos are limited to 2048 px, never upscaled, and survive a reload', async ({
  page,
}) => {
  await chooseFromLibrary(page, [createPngFile(1000, 4096), createPngFile(300, 200)]);
  await getButton(page, 'Photo 2 of 2').waitFor();
  await waitForDatabaseWrites(page);
  await openApp(page);
  await openReturn(page, returnItem.title);
  const pollSize = (name) =>
    expect.poll(() => getButton(page, name).locator('img').evaluate(getNaturalSize));
  await pollSize('Photo 1 of 2').toEqual([500, 2048]);
  await pollSize('Photo 2 of 2').toEqual([300, 200]);
});

test('a damaged file is refused with a message', async ({ page }) => {
  await chooseFromLibrary(page, [DAMAGED_FILE]);
  await expect(page.getByRole('alertdialog', { name: 'Couldn’t read the image' })).toBeVisible();
});

test('a second double tap zooms out again', async ({ page }) => {
  await openViewer(page, 1);
  await zoomByDoubleTap(page);
  await getViewport(page).dblclick();
  await pollImageWidth(page).toBeCloseTo(SCREEN_WIDTH, 0);
});

test('a pinch zooms in', async ({ page }) => {
  await openViewer(page, 2);
  await dragFingers(page, [
    [createPoint(165), createPoint(45)],
    [createPoint(225), createPoint(345)],
  ]);
  await pollImageWidth(page).toBeGreaterThan(2 * SCREEN_WIDTH);
});

test('a swipe moves to the next photo', async ({ page }) => {
  await openViewer(page, 3);
  await dragFingers(page, SWIPE_LEFT);
  await expect(page.getByRole('heading', { name: '2 of 3' })).toBeVisible();
  await expect.poll(async () => (await getImageBox(page)).x).toBeCloseTo(0, 0);
});

test('a swipe on a zoomed photo pans to its edge and does not change the photo', async ({
  page,
}) => {
  await openViewer(page, 2);
  await zoomByDoubleTap(page);
  await dragFingers(page, SWIPE_LEFT);
  await dragFingers(page, SWIPE_LEFT);
  await expect.poll(async () => (await getImageBox(page)).x).toBeCloseTo(-1.5 * SCREEN_WIDTH, 0);
  await expect(page.getByRole('heading', { name: '1 of 2' })).toBeVisible();
});

test('deleting the only photo empties the grid', async ({ page }) => {
  await openViewer(page, 1);
  await pressButton(page, 'Delete photo');
  await answerDialog(page, 'Delete');
  await expect(page.getByText('0 of 10')).toBeVisible();
});
