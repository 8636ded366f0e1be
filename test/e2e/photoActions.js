import { PNG } from 'pngjs';
import { buildReturnItem } from '../support/recordBuilders';
import { getButton, pressButton } from './preview';

export const returnItem = buildReturnItem();

/** A gray PNG, as the file chooser takes it. */
export function createPngFile(width, height) {
  const png = new PNG({ width, height });
  png.data.fill(200);
  return { name: 'photo.png', mimeType: 'image/png', buffer: PNG.sync.write(png) };
}

export const DAMAGED_FILE = { name: 'a.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('text') };

export async function chooseFromLibrary(page, files) {
  await pressButton(page, 'Add photo');
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, /^Choose from library/);
  await (await fileChooser).setFiles(files);
}

export async function pressTakePhoto(page) {
  await pressButton(page, 'Add photo');
  await pressButton(page, 'Take a photo');
}

/** Adds `photoCount` camera photos to a return that has none. */
export async function takePhotos(page, photoCount) {
  for (let count = 1; count <= photoCount; count += 1) {
    await pressTakePhoto(page);
    await getButton(page, new RegExp(`^Photo ${count} of ${count}`)).waitFor();
  }
}

/** A reload aborts the preview's IndexedDB writes. A read finishes only after earlier writes. */
export function waitForDatabaseWrites(page) {
  return page.evaluate(async () => {
    const getResult = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    for (const { name } of await indexedDB.databases()) {
      const database = await getResult(indexedDB.open(name));
      for (const storeName of database.objectStoreNames) {
        await getResult(database.transaction(storeName).objectStore(storeName).count());
      }
    }
  });
}

/** The app ignores input just after a screen opens. `hover` waits for that, a raw touch does not. */
export const waitForTapGuard = (page) => getButton(page, 'Close').hover();

/** Drags one finger for each `[start, end]` pair of `{ x, y }` points, all at the same time. */
export async function dragFingers(page, paths) {
  const STEP_COUNT = 10;
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= STEP_COUNT; step += 1) {
    const touchPoints = paths.map(([start, end], id) => ({
      id,
      x: start.x + ((end.x - start.x) * step) / STEP_COUNT,
      y: start.y + ((end.y - start.y) * step) / STEP_COUNT,
    }));
    const type = step === 0 ? 'touchStart' : 'touchMove';
    await session.send('Input.dispatchTouchEvent', { type, touchPoints });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
