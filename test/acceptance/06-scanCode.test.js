import { screen } from '@testing-library/react-native';
import {
  decodeShownSymbol,
  emitScan,
  renderReturnWithCodes,
  startAddingCode,
} from '../support/codeActions';
import { pressButton, typeText } from '../support/userActions';

const CODE_ROW_NAME = 'Drop-off, Code 128 · RET4471902238';

async function scanDropOffLabel() {
  const { services } = await renderReturnWithCodes([]);
  await startAddingCode('Scan');
  await emitScan(services, { type: 'code128', data: 'RET4471902238' });
  await typeText('Label (optional)', 'Drop-off');
  await pressButton('Save');
}

test('a scanned label appears in the Codes section', async () => {
  await scanDropOffLabel();
  expect(screen.getByRole('button', { name: CODE_ROW_NAME })).toBeOnTheScreen();
});

test('Code Display draws a symbol that decodes to the scanned text', async () => {
  await scanDropOffLabel();
  await pressButton(CODE_ROW_NAME);
  expect((await decodeShownSymbol('Code 128 barcode', 'code128')).payload).toBe('RET4471902238');
});

test('Code Display draws the symbol on white', async () => {
  await scanDropOffLabel();
  await pressButton(CODE_ROW_NAME);
  expect(screen.getByRole('img', { name: 'Code 128 barcode' })).toHaveStyle({
    backgroundColor: '#FFFFFF',
  });
});
