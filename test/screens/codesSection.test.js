import { screen } from '@testing-library/react-native';
import { PICKER_CACHE_DIRECTORY } from '../../src/constants/photos';
import { renderReturnWithCodes, startAddingCode, waitForEncoding } from '../support/codeActions';
import { buildCodeOverrides } from '../support/codeFixtures';
import { answerDialog, getDialog, pressButton, typeText } from '../support/userActions';

const QR_EVENT = { type: 256, data: 'RMA-1', raw: 'RMA-1' };
const CODE_128_EVENT = { type: 1, data: 'RET2', raw: 'RET2' };

async function pickScreenshot(events, imageOverrides) {
  const app = await renderReturnWithCodes([]);
  app.services.camera.imageEvents = events;
  app.services.imagePicker.selectImages([{ mimeType: 'image/png', ...imageOverrides }]);
  await startAddingCode('From screenshot');
  return app;
}

function listPickerFiles({ files }) {
  return files.listFileNames(files.getCacheUri(PICKER_CACHE_DIRECTORY));
}

test('at 5 codes, Add code explains the limit', async () => {
  await renderReturnWithCodes(buildCodeOverrides(5));
  await pressButton('Add code');
  expect(getDialog().getByText('Up to 5 codes per return')).toBeOnTheScreen();
});

test('Rename changes the label', async () => {
  await renderReturnWithCodes([{}]);
  await pressButton('Actions for Drop-off');
  await pressButton('Rename');
  await typeText('Label (optional)', 'Locker');
  await pressButton('Save');
  expect(screen.getByRole('button', { name: /^Locker, QR/ })).toBeOnTheScreen();
});

test.each([
  ['Delete', 0],
  ['Cancel', 1],
])('answering %s to "Delete code" leaves %i codes', async (answer, codeCount) => {
  await renderReturnWithCodes([{}]);
  await pressButton('Actions for Drop-off');
  await pressButton('Delete code');
  await answerDialog(answer);
  expect(screen.getByText(`${codeCount} of 5`)).toBeOnTheScreen();
});

describe('From screenshot', () => {
  test('stores the decoded code with its image', async () => {
    const { readStoredRecords } = await pickScreenshot([QR_EVENT]);
    await pressButton('Save');
    const [photo] = readStoredRecords('itemPhotos');
    expect(readStoredRecords('returnCodes')).toMatchObject([
      { origin: 'imported', symbology: 'qr', payload: 'RMA-1', sourcePhotoId: photo.id },
    ]);
  });

  test('does not count the image as a photo of the item', async () => {
    await pickScreenshot([QR_EVENT]);
    await pressButton('Save');
    expect(screen.getByText('0 of 10')).toBeOnTheScreen();
  });

  test('lets the user choose among several codes', async () => {
    const { readStoredRecords } = await pickScreenshot([QR_EVENT, CODE_128_EVENT]);
    await pressButton('RET2, Code 128');
    await waitForEncoding();
    await pressButton('Save');
    expect(readStoredRecords('returnCodes')).toMatchObject([{ payload: 'RET2' }]);
  });

  test('lets the user keep the image when the only code found is the wrong one', async () => {
    const { readStoredRecords } = await pickScreenshot([QR_EVENT]);
    await pressButton('Use image');
    await pressButton('Save');
    expect(readStoredRecords('returnCodes')).toMatchObject([{ symbology: 'image' }]);
  });

  test('makes an image without a readable code the code', async () => {
    await pickScreenshot([]);
    await pressButton('Save');
    await pressButton(/^Code image, /);
    expect(screen.getByRole('img', { name: 'Code image, original image' })).toBeOnTheScreen();
  });

  test('Code Display shows the original on request', async () => {
    await pickScreenshot([QR_EVENT]);
    await pressButton('Save');
    await pressButton('QR, RMA-1');
    await pressButton('Show original');
    expect(screen.getByRole('img', { name: 'QR, original image' })).toBeOnTheScreen();
  });

  test.each(['Save', 'Cancel'])('%s deletes the picked file', async (buttonName) => {
    const { services } = await pickScreenshot([QR_EVENT]);
    expect(listPickerFiles(services)).toHaveLength(1);
    await pressButton(buttonName);
    expect(listPickerFiles(services)).toEqual([]);
  });

  test('reports a damaged image and stores nothing', async () => {
    const { readStoredRecords } = await pickScreenshot([], { isCorrupt: true });
    await pressButton('Save');
    expect(getDialog().getByText('Couldn’t read the image')).toBeOnTheScreen();
    expect(readStoredRecords('returnCodes')).toEqual([]);
  });

  test('can save again after a full disk', async () => {
    const { services, readStoredRecords } = await pickScreenshot([QR_EVENT]);
    services.files.faults.isDiskFull = true;
    await pressButton('Save');
    await answerDialog('OK');
    services.files.faults.isDiskFull = false;
    await pressButton('Save');
    expect(readStoredRecords('returnCodes')).toHaveLength(1);
  });

  test('deleting the code leaves no file behind', async () => {
    const { services } = await pickScreenshot([QR_EVENT]);
    await pressButton('Save');
    await pressButton('Actions for QR, RMA-1');
    await pressButton('Delete code');
    await answerDialog('Delete');
    expect([...services.files.contents.keys()]).toEqual([]);
  });
});
