import { importEmailScreenshot, startAddingCode } from '../../e2e/codeActions';
import { getButton, openReturn, pressButton, typeText } from '../../e2e/preview';
import { buildCodeOverrides, buildReturnWithCodes } from '../../support/codeFixtures';

const QR_CODE = { symbology: 'qr', payload: 'RMA-20418-7731' };
const LINEAR_CODE = { symbology: 'code128', payload: 'RET4471902238' };
const TWO_CODES = [QR_CODE, { ...LINEAR_CODE, label: 'Shipping label' }];

function createScene(name, { codes = [], query }, ...steps) {
  return {
    name,
    query,
    records: buildReturnWithCodes(codes),
    async prepare(page) {
      await openReturn(page, 'Blue jacket');
      for (const runStep of steps) {
        await runStep(page);
      }
    },
  };
}

const createPressStep = (name) => (page) => pressButton(page, name);
const waitForText = (text) => (page) => page.getByText(text).waitFor();
const importScreenshot = (contents) => (page) => importEmailScreenshot(page, contents);
const openScanner = (page) => startAddingCode(page, 'Scan');
const openForm = (page) => startAddingCode(page, 'Create');
const showCode = createPressStep('Show code');

const scrollToCodes = (page) =>
  getButton(page, 'Add code').evaluate((button) => button.scrollIntoView({ block: 'center' }));

const enterEan13 = (text) => async (page) => {
  await page.getByRole('radio', { name: 'EAN-13' }).click();
  await typeText(page, 'Code text', text);
};

export const scenes = [
  createScene('codes-empty', {}, scrollToCodes),
  createScene('codes-section', { codes: TWO_CODES }, scrollToCodes),
  createScene('codes-add-sheet', {}, createPressStep('Add code')),
  createScene('codes-limit', { codes: buildCodeOverrides(5) }, createPressStep('Add code')),
  createScene('codes-menu', { codes: TWO_CODES }, createPressStep('Actions for Drop-off')),
  createScene(
    'codes-rename',
    { codes: TWO_CODES },
    createPressStep('Actions for Drop-off'),
    createPressStep('Rename'),
  ),

  createScene('scan-camera', {}, openScanner),
  createScene('scan-found', {}, openScanner, createPressStep('Shipping label')),
  createScene('scan-duplicate', { codes: [QR_CODE] }, openScanner, createPressStep('Drop-off QR')),
  createScene('scan-photo-advised', {}, openScanner, createPressStep('Carrier PDF417')),
  createScene('scan-photo-needed', {}, openScanner, createPressStep('Binary Aztec')),
  createScene('scan-asking', { query: { cameraPermission: 'prompt' } }, openScanner),
  createScene('scan-denied', { query: { cameraPermission: 'denied' } }, openScanner),
  createScene('scan-no-camera', { query: { camera: 'none' } }, openScanner),

  createScene('import-found', {}, importScreenshot([QR_CODE]), waitForText('Code found')),
  createScene('import-choice', {}, importScreenshot(TWO_CODES), waitForText('Choose a code')),
  createScene('import-image', {}, importScreenshot([]), waitForText('Keep the image')),

  createScene('create-code-empty', {}, openForm),
  createScene('create-code-error', {}, openForm, enterEan13('4006381333932')),
  createScene('create-code-preview', {}, openForm, enterEan13('4006381333931')),

  createScene('code-display', { codes: TWO_CODES }, showCode),
  createScene('code-display-linear', { codes: TWO_CODES }, createPressStep(/^Shipping label, /)),
  createScene(
    'code-display-rotated',
    { codes: [LINEAR_CODE] },
    showCode,
    createPressStep('Rotate code'),
  ),
  createScene('code-display-sent', { codes: [QR_CODE] }, showCode, createPressStep('Mark as Sent')),
  createScene(
    'code-display-too-long',
    { codes: [{ ...LINEAR_CODE, payload: 'RETURN-'.repeat(40) }] },
    showCode,
  ),
  createScene(
    'code-display-image',
    {},
    importScreenshot(TWO_CODES),
    createPressStep(/^Use the whole image/),
    createPressStep('Save'),
    showCode,
  ),
];
