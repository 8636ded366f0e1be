import { PNG } from 'pngjs';
import { renderBarcodeSvg } from '../../src/domain/barcodeEncoder';
import { pressButton } from './preview';

/** `method` is 'Scan', 'From screenshot' or 'Create'. */
export async function startAddingCode(page, method) {
  await pressButton(page, 'Add code');
  await pressButton(page, new RegExp(`^${method}, `));
}

export async function captureImage(page, screenshotOptions) {
  return PNG.sync.read(await page.screenshot(screenshotOptions));
}

/** Picks a screenshot of an email that shows a code for each of `contents`. */
export async function importEmailScreenshot(page, contents) {
  const emailPage = await page.context().newPage();
  const symbols = contents.map((content) => `<p>${renderBarcodeSvg(content)}</p>`).join('');
  await emailPage.setContent(
    `<meta name="viewport" content="width=720"><body style="font: 32px sans-serif; padding: 24px">
     <h1>Your return is ready</h1><p>Show this at the drop-off point.</p>${symbols}</body>`,
  );
  const buffer = await emailPage.screenshot();
  await emailPage.close();

  const fileChooser = page.waitForEvent('filechooser');
  await startAddingCode(page, 'From screenshot');
  await (await fileChooser).setFiles({ name: 'email.png', mimeType: 'image/png', buffer });
}
