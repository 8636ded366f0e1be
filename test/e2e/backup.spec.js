import fs from 'node:fs';
import { strFromU8, unzipSync } from 'fflate';
import { buildReturnCode } from '../support/recordBuilders';
import { chooseBackupFile, openBackupScreen, waitForHeading } from './backupActions';
import { returnItem, takePhotos } from './photoActions';
import {
  expect,
  openApp,
  openReturn,
  openSettings,
  pressButton,
  storeRecords,
  test,
} from './preview';

async function downloadFile(page, buttonName) {
  const download = page.waitForEvent('download');
  await pressButton(page, buttonName);
  return fs.readFileSync(await (await download).path());
}

function readContent(archive) {
  const { 'backup.json': documentBytes, ...images } = unzipSync(archive);
  const { createdAt, ...backupDocument } = JSON.parse(strFromU8(documentBytes));
  return { backupDocument, images };
}

test('a backup restored on an empty device reproduces every record and image', async ({ page }) => {
  const returnCodes = [buildReturnCode({ returnId: returnItem.id })];
  await storeRecords(page, { returnItems: [returnItem], returnCodes });
  // With the cloud off, the file is the only way between the two devices.
  await openApp(page, { cloudFault: 'off' });
  await openReturn(page, returnItem.title);
  await takePhotos(page, 2);
  await openBackupScreen(page);
  const archive = await downloadFile(page, 'Create backup');

  await openApp(page, { cloudFault: 'off', deviceName: 'second' });
  await waitForHeading(page, 'No returns yet');
  await openBackupScreen(page);
  await chooseBackupFile(page, archive);
  await expect(page.getByText('1 return, 1 code, 2 photos')).toBeVisible();
  await pressButton(page, 'Restore');
  await waitForHeading(page, 'Backup restored');

  await openApp(page, { cloudFault: 'off', deviceName: 'second' });
  await openBackupScreen(page);
  const { backupDocument, images } = readContent(await downloadFile(page, 'Create backup'));
  const expected = readContent(archive);
  expect(Object.keys(images)).toHaveLength(2);
  expect(images).toEqual(expected.images);
  expect(backupDocument).toEqual({
    ...expected.backupDocument,
    itemPhotos: expect.arrayContaining(expected.backupDocument.itemPhotos),
  });
});

test('the spreadsheet downloads as UTF-8 with a byte order mark', async ({ page }) => {
  await storeRecords(page, { returnItems: [{ ...returnItem, title: 'Crème pot' }] });
  await openApp(page);
  await openSettings(page);
  const bytes = await downloadFile(page, 'Export as a spreadsheet');
  expect(bytes.toString('utf8')).toMatch(/^\uFEFF"Title",.*\r\n"Crème pot",.*"59\.90"/);
});
