import { generateReturns } from '../support/generateReturns';
import {
  answerDialog,
  expect,
  getButton,
  getRow,
  openApp,
  openReturn,
  openSettings,
  pressButton,
  storeRecords,
  swipeRow,
  test,
  typeText,
} from './preview';

async function addJacket(page) {
  await pressButton(page, 'Add');
  await typeText(page, 'Title', 'Blue jacket');
  await typeText(page, 'Expected refund', '59.90');
  await pressButton(page, 'Save');
}

async function doubleTapButton(page, name) {
  await getButton(page, name).hover();
  const { x, y, width, height } = await getButton(page, name).boundingBox();
  const tapControl = () => page.touchscreen.tap(x + width * 0.75, y + height / 2);
  await tapControl();
  await page.waitForTimeout(90);
  await tapControl();
}

test('a double tap on Save does not reach the tab underneath', async ({ page }) => {
  await openApp(page);
  await pressButton(page, 'Add');
  await typeText(page, 'Title', 'Blue jacket');
  await doubleTapButton(page, 'Save');
  await expect(getRow(page, 'Blue jacket')).toBeVisible();
});

test('a double tap on Close return does not reach Reopen underneath', async ({ page }) => {
  await openApp(page, { sampleData: 1 });
  await openReturn(page, 'Wireless earbuds');
  await pressButton(page, 'More actions');
  await doubleTapButton(page, /^Close return/);
  await expect(page.getByText('Wireless earbuds marked Closed')).toBeVisible();
});

test('a return is swiped along and is still there after a reload', async ({ page }) => {
  await openApp(page);
  await addJacket(page);
  await swipeRow(page, 'Blue jacket', 160);
  await expect(getRow(page, 'Blue jacket')).toHaveAccessibleName(/Sent, Sent today/);
  // The snackbar outlasts the write.
  await expect(getButton(page, 'Undo')).toBeHidden();
  await page.reload();
  await expect(getRow(page, 'Blue jacket')).toHaveAccessibleName(/\$59\.90, Sent, Sent today/);
});

test('a trailing swipe reveals Step back', async ({ page }) => {
  await openApp(page, { sampleData: 1 });
  await swipeRow(page, 'Desk lamp', -200);
  await pressButton(page, 'Step back');
  await expect(getRow(page, 'Desk lamp')).toHaveAccessibleName(/To Send/);
});

test('a trailing swipe reveals Delete, which asks first', async ({ page }) => {
  await openApp(page);
  await addJacket(page);
  await swipeRow(page, 'Blue jacket', -200);
  await pressButton(page, 'Delete');
  await answerDialog(page, 'Delete');
  await expect(page.getByText('No returns yet')).toBeVisible();
});

test('a row that is recycled by scrolling does not inherit an open swipe', async ({ page }) => {
  const returnItems = generateReturns(200, 1).map((returnItem, index) => ({
    ...returnItem,
    title: `Item ${index}`,
    status: 'toSend',
    returnDeadline: index === 0 ? '2000-01-01' : null,
  }));
  await storeRecords(page, { returnItems });
  await openApp(page, { cloudFault: 'off' });
  await swipeRow(page, 'Item 0', -200);
  await expect(getButton(page, 'Delete')).toBeVisible();
  await page.getByTestId('returns list').evaluate((list) => list.scrollBy(0, 6000));
  await expect(getRow(page, 'Item 0')).toHaveCount(0);
  await expect(getButton(page, 'Delete')).toHaveCount(0);
  const leftEdges = await getRow(page, 'Item \\d+').evaluateAll((rows) =>
    rows.map((row) => row.getBoundingClientRect().left),
  );
  expect(new Set(leftEdges).size).toBe(1);
});

test('the back button closes a sheet', async ({ page }) => {
  await openApp(page);
  await openSettings(page);
  await pressButton(page, /^Default currency/);
  await expect(page.getByRole('searchbox')).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(page.getByRole('searchbox')).toBeHidden();
});

test('two tabs with different device names sync with each other', async ({ page, context }) => {
  const tablet = await context.newPage();
  await openApp(tablet, { deviceName: 'tablet' });
  await openApp(page, { deviceName: 'phone' });
  await addJacket(page);
  await expect(getRow(tablet, 'Blue jacket')).toBeVisible({ timeout: 60_000 });
});
