import { test as baseTest, expect } from '@playwright/test';
import { buildEntryKey } from '../../src/store/persistence/storageKeys';

export { expect };

/** Playwright's `test`, which also fails on any console warning or uncaught error. */
export const test = baseTest.extend({
  async context({ context }, runTest) {
    const problems = [];
    context.on('weberror', (webError) => problems.push(webError.error().stack));
    context.on('console', (message) => {
      if (['warning', 'error'].includes(message.type())) {
        problems.push(message.text());
      }
    });
    await runTest(context);
    expect(problems).toEqual([]);
  },
});

/** Writes arrays of records by kind into the device's storage before the app starts. */
export async function storeRecords(page, recordsByKind, deviceName = 'default') {
  const entries = Object.entries(recordsByKind).flatMap(([kind, records]) =>
    records.map((record) => [buildEntryKey(kind, record.id), JSON.stringify(record)]),
  );
  // IndexedDB belongs to an origin, so the page needs a document there.
  await page.route('**/blank', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
  await page.goto('/blank');
  await page.evaluate(
    ([databaseName, storageEntries]) =>
      new Promise((resolve) => {
        const request = indexedDB.open(databaseName);
        request.onupgradeneeded = () => {
          const store = request.result.createObjectStore('entries');
          storageEntries.forEach(([key, value]) => store.put(value, key));
        };
        request.onsuccess = () => resolve(request.result.close());
      }),
    [`boxback-storage-${deviceName}`, entries],
  );
}

/** Opens the preview with `query` parameters and waits for its first screen. */
export async function openApp(page, query = {}) {
  await page.goto(`/?${new URLSearchParams(query)}`);
  await page
    .getByRole('tab', { name: 'Returns' })
    .or(getButton(page, 'Retry'))
    .first()
    .waitFor({ timeout: 90_000 });
}

export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

export async function pressButton(page, name) {
  await getButton(page, name).click();
}

export async function typeText(page, label, text) {
  await page.getByRole('textbox', { name: label, exact: true }).fill(text);
}

export async function answerDialog(page, buttonName) {
  await pressButton(page.getByRole('alertdialog'), buttonName);
}

export function getRow(page, title) {
  return getButton(page, new RegExp(`^${title}( from |, )`));
}

/** Scrolls the virtualized list until the row exists, then brings it into view. */
export async function findRow(page, title) {
  const row = getRow(page, title);
  await expect(async () => {
    if ((await row.count()) === 0) {
      await page.getByRole('heading', { name: 'Returns', exact: true }).evaluate((heading) => {
        heading.closest('[data-testid="returns list"]').scrollBy(0, 400);
      });
    }
    await row.scrollIntoViewIfNeeded({ timeout: 1000 });
  }).toPass({ intervals: [100] });
  return row;
}

export async function openReturn(page, title) {
  await (await findRow(page, title)).click();
  await getButton(page, 'More actions').waitFor();
}

export async function openSettings(page) {
  await page.getByRole('tab', { name: 'Settings' }).click();
}

/** Drags a row horizontally with the mouse. `isReleased: false` holds it there. */
export async function swipeRow(page, title, distance, { isReleased = true } = {}) {
  await (await findRow(page, title)).hover();
  const box = await getRow(page, title).boundingBox();
  const startX = distance > 0 ? box.x + 40 : box.x + box.width - 70;
  const y = Math.max(box.y + 24, Math.min(box.y + box.height / 2, 200));
  await page.mouse.move(startX, y);
  await page.mouse.down();
  await page.mouse.move(startX + distance, y, { steps: 12 });
  if (isReleased) {
    await page.mouse.up();
  }
}
