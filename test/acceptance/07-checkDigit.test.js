import { screen } from '@testing-library/react-native';
import {
  decodeShownSymbol,
  renderReturnWithCodes,
  startAddingCode,
  waitForEncoding,
} from '../support/codeActions';
import { getField, pressButton, typeText } from '../support/userActions';

async function enterInvalidEan13() {
  await renderReturnWithCodes([]);
  await startAddingCode('Create');
  await pressButton('EAN-13', 'radio');
  await typeText('Code text', '4006381333932');
}

test('a wrong check digit shows an error and disables Save', async () => {
  await enterInvalidEan13();
  expect(getField('Code text').getByText('Invalid check digit')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('correcting the check digit shows a valid preview and enables Save', async () => {
  await enterInvalidEan13();
  await typeText('Code text', '4006381333931');
  await waitForEncoding();
  expect((await decodeShownSymbol('EAN-13 preview', 'ean13')).payload).toBe('4006381333931');
  expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
});
