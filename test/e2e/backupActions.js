import { openSettings, pressButton } from './preview';

export async function openBackupScreen(page) {
  await openSettings(page);
  await pressButton(page, 'Back up or restore');
}

export async function chooseBackupFile(page, bytes) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose backup file');
  const name = 'Boxback-backup-2027-01-10.zip';
  await (
    await fileChooser
  ).setFiles({ name, mimeType: 'application/zip', buffer: Buffer.from(bytes) });
}

export function waitForHeading(page, name) {
  return page.getByRole('heading', { name }).waitFor();
}
