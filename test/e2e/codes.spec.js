import { ENCODABLE_SYMBOLOGIES, SYMBOLOGIES } from '../../src/constants/symbologies';
import { decodeImage } from '../support/barcodeDecoder';
import { buildCodeOverrides, buildReturnWithCodes, SAMPLE_PAYLOADS } from '../support/codeFixtures';
import { captureImage, importEmailScreenshot, startAddingCode } from './codeActions';
import { dragFingers, waitForTapGuard } from './photoActions';
import { expect, openApp, openReturn, pressButton, storeRecords, test } from './preview';

const WHITE = 255;

test.use({ colorScheme: 'dark', deviceScaleFactor: 3 });

async function openDetail(page, codeOverrides) {
  await storeRecords(page, buildReturnWithCodes(codeOverrides));
  await openApp(page);
  await openReturn(page, 'Blue jacket');
}

async function expectScreenToDecode(page, content) {
  await expect
    .poll(async () => decodeImage(await captureImage(page), content.symbology))
    .toMatchObject(content);
}

// The thumbnail in Return Detail is a valid symbol too, so the display must be open first.
async function showCode(page, rowName = 'Show code') {
  await pressButton(page, rowName);
  await page.getByRole('img', { name: / barcode$/ }).waitFor();
  await waitForTapGuard(page);
}

for (const symbology of ENCODABLE_SYMBOLOGIES) {
  test(`a dark-mode screenshot of ${SYMBOLOGIES[symbology].label} decodes`, async ({ page }) => {
    const content = { symbology, payload: SAMPLE_PAYLOADS[symbology] };
    await openDetail(page, [content]);
    await showCode(page);
    await expectScreenToDecode(page, content);
  });
}

test('a 2,000-character QR code decodes from the screen', async ({ page }) => {
  const content = { symbology: 'qr', payload: 'Return 7731/a; '.repeat(134).slice(0, 2000) };
  await openDetail(page, [content]);
  await showCode(page);
  await expectScreenToDecode(page, content);
});

test('a rotated code decodes', async ({ page }) => {
  const content = { symbology: 'code128', payload: 'RET4471902238' };
  await openDetail(page, [content]);
  await showCode(page);
  await pressButton(page, 'Rotate code');
  await expectScreenToDecode(page, content);
});

test.describe('sharpness', () => {
  // Chromium lays out in 1/64 of a point, which represents halves exactly but not thirds.
  test.use({ deviceScaleFactor: 2 });

  for (const symbology of ['qr', 'code128']) {
    test(`${SYMBOLOGIES[symbology].label} has only black and white pixels`, async ({ page }) => {
      await openDetail(page, [{ symbology }]);
      await showCode(page);
      const box = await page.getByRole('img', { name: / barcode$/ }).boundingBox();
      const { data } = await captureImage(page, { clip: { ...box, x: 0, width: 390 } });
      expect(new Set(data)).toEqual(new Set([0, WHITE]));
    });
  }
});

test('a swipe shows the next code', async ({ page }) => {
  await openDetail(page, buildCodeOverrides(2));
  await showCode(page);
  await dragFingers(page, [
    [
      { x: 350, y: 400 },
      { x: 40, y: 400 },
    ],
  ]);
  await expect(page.getByRole('heading', { name: '2 of 2' })).toBeVisible();
  await expectScreenToDecode(page, { symbology: 'qr', payload: 'RMA-2' });
});

test('a pinch zooms an image code and does not change the page', async ({ page }) => {
  await openDetail(page, [{}]);
  await importEmailScreenshot(page, []);
  await pressButton(page, 'Save');
  await pressButton(page, /^Code image, /);
  await waitForTapGuard(page);
  const image = page.getByRole('img', { name: /original image$/ }).locator('img');
  const fittedWidth = (await image.boundingBox()).width;
  const createPoint = (x) => ({ x, y: 400 });
  await dragFingers(page, [
    [createPoint(165), createPoint(45)],
    [createPoint(225), createPoint(345)],
  ]);
  await expect.poll(async () => (await image.boundingBox()).width).toBeGreaterThan(2 * fittedWidth);
  await dragFingers(page, [[createPoint(40), createPoint(350)]]);
  await expect(page.getByRole('heading', { name: '2 of 2' })).toBeVisible();
});

test('the opened code stays on screen when the device rotates', async ({ page }) => {
  await openDetail(page, buildCodeOverrides(3));
  await showCode(page, /^Parcel 2, /);
  await expectScreenToDecode(page, { symbology: 'qr', payload: 'RMA-2' });
  await page.setViewportSize({ width: 740, height: 390 });
  await expectScreenToDecode(page, { symbology: 'qr', payload: 'RMA-2' });
  await expect(page.getByRole('heading', { name: '2 of 3' })).toBeVisible();
});

test('a scanned GS1 label is shown as GS1', async ({ page }) => {
  await openDetail(page, []);
  await startAddingCode(page, 'Scan');
  await pressButton(page, 'USPS');
  await pressButton(page, 'Save');
  await showCode(page);
  const payload = '42010001\u001d9400100000000000000006';
  await expectScreenToDecode(page, { symbology: 'code128', payload, isGs1: true });
});

test('the code chosen from a screenshot is shown', async ({ page }) => {
  const content = { symbology: 'code128', payload: 'RET4471902238' };
  await openDetail(page, []);
  await importEmailScreenshot(page, [{ symbology: 'qr', payload: 'RMA-1' }, content]);
  await pressButton(page, 'RET4471902238, Code 128');
  await pressButton(page, 'Save');
  await showCode(page);
  await expectScreenToDecode(page, content);
});
