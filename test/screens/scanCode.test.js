import { act, fireEvent, screen } from '@testing-library/react-native';
import { createFakeCamera } from '../../dev/fakes/fakeCamera';
import { SAMPLE_LABELS } from '../../dev/fakes/sampleLabels';
import { RESCAN_DELAY_MS } from '../../src/screens/ScanCode/useCodeCapture';
import { emitScan, renderReturnWithCodes, startAddingCode } from '../support/codeActions';
import { advanceTime } from '../support/renderApp';
import { getField, pressButton, setAppState, typeText } from '../support/userActions';

const LABEL_EVENT = { type: 'code128', data: 'RET4471902238' };
const LOSSY_EVENT = { type: 'aztec', data: 'null', raw: 'TK\ufffd71' };

async function openScanner({ codes = [], ...cameraOptions } = {}) {
  const camera = createFakeCamera(cameraOptions);
  const app = await renderReturnWithCodes(codes, { services: { camera } });
  await startAddingCode('Scan');
  return { ...app, camera };
}

const queryHeading = (name) => screen.queryByRole('heading', { name });

test('a read shows its text and symbology', async () => {
  await emitScan(await openScanner(), LABEL_EVENT);
  expect(screen.getByText('RET4471902238')).toBeOnTheScreen();
  expect(screen.getByText('Code 128')).toBeOnTheScreen();
});

test('a burst of events opens one sheet for the first code, with one haptic', async () => {
  const { services } = await openScanner();
  await emitScan(services, LABEL_EVENT, LABEL_EVENT, { type: 'qr', data: 'OTHER' });
  expect(screen.getAllByText('RET4471902238')).toHaveLength(1);
  expect(services.haptics.playSuccess).toHaveBeenCalledTimes(1);
});

test.each(['ios', 'android'])('a GS1 label from %s is stored as GS1', async (platform) => {
  const { content, events } = SAMPLE_LABELS.find(({ name }) => name === 'USPS');
  const app = await openScanner();
  await emitScan(app, events[platform]);
  await pressButton('Save');
  expect(app.readStoredRecords('returnCodes')).toMatchObject([{ ...content, origin: 'scanned' }]);
});

test('a double tap on Save stores one code and closes one screen', async () => {
  const app = await openScanner();
  await emitScan(app, LABEL_EVENT);
  const saveButton = screen.getByRole('button', { name: 'Save' });
  await act(async () => [1, 2].forEach(() => fireEvent.press(saveButton)));
  await advanceTime();
  expect(app.readStoredRecords('returnCodes')).toHaveLength(1);
  expect(queryHeading('Codes')).toBeOnTheScreen();
});

test('a label over the limit shows an error and saves nothing', async () => {
  const app = await openScanner();
  await emitScan(app, LABEL_EVENT);
  await typeText('Label (optional)', 'a'.repeat(41));
  await pressButton('Save');
  expect(getField('Label (optional)').getByText(/^Up to 40 characters/)).toBeOnTheScreen();
  expect(app.readStoredRecords('returnCodes')).toEqual([]);
});

test.each([
  ['the same code at once', LABEL_EVENT, 0, false],
  ['the same code after a pause', LABEL_EVENT, RESCAN_DELAY_MS, true],
  ['another code at once', { type: 'qr', data: 'OTHER' }, 0, true],
])('after Scan again, %s', async (_description, event, delayMs, isSheetOpen) => {
  const app = await openScanner();
  await emitScan(app, LABEL_EVENT);
  await pressButton('Scan again');
  await advanceTime(delayMs);
  await emitScan(app, event);
  expect(queryHeading('Code found') !== null).toBe(isSheetOpen);
});

test('a payload that the return has is "Already saved" and has no Save', async () => {
  await emitScan(await openScanner({ codes: [{ payload: 'RET4471902238' }] }), LABEL_EVENT);
  expect(queryHeading('Already saved')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
});

test.each([
  ['lost bytes', LOSSY_EVENT],
  ['an unsupported type', { type: 'code93', data: 'ABC' }],
  ['text that cannot be encoded', { type: 'itf14', data: '12345' }],
  ['more than 2,000 characters', { type: 'qr', data: '1'.repeat(2001) }],
])('a scan with %s offers only a photo', async (_description, event) => {
  await emitScan(await openScanner(), event);
  expect(screen.getByRole('button', { name: 'Take photo' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
});

test.each([
  ['a lossy scan becomes the code', LOSSY_EVENT, { symbology: 'image', payload: '' }],
  [
    'a PDF417 with control characters is kept with it',
    { type: 'org.iso.PDF417', data: 'A\u001dB' },
    { symbology: 'pdf417', payload: 'A\u001dB' },
  ],
])('the photo of %s', async (_description, event, expectedContent) => {
  const app = await openScanner();
  await emitScan(app, event);
  app.services.imagePicker.selectImages([{}]);
  await pressButton('Take photo');
  await pressButton('Save');
  const [photo] = app.readStoredRecords('itemPhotos');
  expect(app.readStoredRecords('returnCodes')).toMatchObject([
    { ...expectedContent, sourcePhotoId: photo.id },
  ]);
});

test('the torch switch turns the torch on', async () => {
  const { camera } = await openScanner();
  await pressButton('Torch', 'switch');
  expect(camera.viewProps.isTorchOn).toBe(true);
});

test('the camera starts when the permission prompt is accepted', async () => {
  const { camera } = await openScanner({ permission: 'prompt' });
  expect(queryHeading('Allow the camera')).toBeOnTheScreen();
  await act(async () => camera.answerPrompt(true));
  expect(camera.viewProps).not.toBeNull();
});

test('the camera starts on foreground when access was allowed in Settings', async () => {
  const { camera, services } = await openScanner({ permission: 'denied' });
  await setAppState(services, 'background');
  camera.permission = 'granted';
  await setAppState(services, 'active');
  expect(camera.viewProps).not.toBeNull();
});

test('Try again starts a camera that was unavailable', async () => {
  const { camera } = await openScanner({ isAvailable: false });
  expect(queryHeading('No camera available')).toBeOnTheScreen();
  camera.isAvailable = true;
  await pressButton('Try again');
  expect(camera.viewProps).not.toBeNull();
});
