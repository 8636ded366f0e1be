import { screen } from '@testing-library/react-native';
import Papa from 'papaparse';
import { createFakeLocale } from '../../dev/fakes/fakeLocale';
import { generateReturns } from '../support/generateReturns';
import { buildReturnItem } from '../support/recordBuilders';
import { renderApp } from '../support/renderApp';
import { getDialog, openSettings, pressButton } from '../support/userActions';

const CSV_URI = 'file:///cache/temporary/Boxback-returns-2027-01-10.csv';
const ROW_NAME = 'Export as a spreadsheet';

async function openExportRow(options = { returnItems: [buildReturnItem()] }) {
  const app = await renderApp(options);
  await openSettings();
  return { ...app, ...app.services };
}

test('the export opens the share sheet with a CSV file', async () => {
  const { sharing } = await openExportRow();
  await pressButton(ROW_NAME);
  expect(sharing.shareFile).toHaveBeenCalledWith(
    CSV_URI,
    expect.objectContaining({ mimeType: 'text/csv' }),
  );
});

test('the file has one row per return, oldest first', async () => {
  const returnItems = generateReturns(120, 1);
  returnItems[1].createdAt = returnItems[0].createdAt;
  const { files } = await openExportRow({ returnItems });
  await pressButton(ROW_NAME);
  const rows = Papa.parse(await files.readText(CSV_URI), { header: true }).data;
  const expectedItems = returnItems.sort((first, second) => first.createdAt - second.createdAt);
  expect(rows.map((row) => row['Order reference'])).toEqual(
    expectedItems.map(({ orderRef }) => orderRef),
  );
});

test('a device with a decimal comma gets semicolons and decimal commas', async () => {
  const locale = createFakeLocale({ languageTag: 'de-DE', decimalSeparator: ',' });
  const { files } = await openExportRow({ returnItems: [buildReturnItem()], services: { locale } });
  await pressButton(ROW_NAME);
  expect(await files.readText(CSV_URI)).toContain('"USD";"59,90"');
});

test('without returns, the export says what to do', async () => {
  await openExportRow({});
  await pressButton(ROW_NAME);
  expect(getDialog().getByText('Nothing to export yet')).toBeOnTheScreen();
});

test('a full disk is reported and leaves no file', async () => {
  const { files } = await openExportRow();
  files.faults.isDiskFull = true;
  await pressButton(ROW_NAME);
  expect(getDialog().getByText('Not enough space')).toBeOnTheScreen();
  expect(files.hasFile(CSV_URI)).toBe(false);
});

test('the row can be used again after the share sheet failed', async () => {
  const { sharing } = await openExportRow();
  sharing.shareFile.mockRejectedValue(new Error('No activity found'));
  await pressButton(ROW_NAME);
  expect(getDialog().getByText('Couldn’t export')).toBeOnTheScreen();
  await pressButton('OK');
  expect(screen.getByRole('button', { name: ROW_NAME })).not.toBeBusy();
});

test('the next launch deletes the shared file', async () => {
  const { files, restart } = await openExportRow();
  await pressButton(ROW_NAME);
  await restart();
  expect(files.hasFile(CSV_URI)).toBe(false);
});
