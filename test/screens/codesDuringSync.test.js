import { act, screen } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { deleteCode } from '../../src/store/codeThunks';
import { deleteReturnItem } from '../../src/store/returnThunks';
import { saveRecords } from '../../src/store/saveRecords';
import {
  decodeShownSymbol,
  emitScan,
  renderReturnWithCodes,
  startAddingCode,
} from '../support/codeActions';
import { buildCodeOverrides } from '../support/codeFixtures';
import { buildReturnCode } from '../support/recordBuilders';
import { getDialog, pressButton } from '../support/userActions';

/** Changes the records underneath the open screen, as a sync does. */
async function dispatchInBackground(action) {
  await act(async () => screen.UNSAFE_getByType(Provider).props.store.dispatch(action));
}

function addFifthCode({ returnItems: [{ id }] }) {
  return dispatchInBackground(saveRecords({ returnCodes: [buildReturnCode({ returnId: id })] }));
}

test.each(['Scan', 'Create'])('%s says so when the return is deleted', async (method) => {
  const { returnItems } = await renderReturnWithCodes([]);
  await startAddingCode(method);
  await dispatchInBackground(deleteReturnItem(returnItems[0].id));
  expect(screen.getByRole('heading', { name: 'This return was deleted' })).toBeOnTheScreen();
});

test.each(['Scan', 'Create'])('%s opens on the limit when the return is full', async (method) => {
  const app = await renderReturnWithCodes(buildCodeOverrides(4));
  await pressButton('Add code');
  await addFifthCode(app);
  await pressButton(new RegExp(`^${method}, `));
  expect(screen.getByRole('heading', { name: 'Up to 5 codes per return' })).toBeOnTheScreen();
});

test('Save reports a limit that was reached while the sheet was open', async () => {
  const app = await renderReturnWithCodes(buildCodeOverrides(4));
  await startAddingCode('Scan');
  await emitScan(app.services, { type: 'qr', data: 'NEW' });
  await addFifthCode(app);
  await pressButton('Save');
  expect(getDialog().getByText('Up to 5 codes per return')).toBeOnTheScreen();
});

test('Code Display stays on its code when an earlier code is deleted', async () => {
  const { returnCodes } = await renderReturnWithCodes(buildCodeOverrides(3));
  await pressButton(/^Parcel 2, /);
  await dispatchInBackground(deleteCode(returnCodes[0].id));
  expect((await decodeShownSymbol('QR barcode', 'qr')).payload).toBe('RMA-2');
});

test('Code Display says so and restores the brightness when its last code is deleted', async () => {
  const { returnCodes, services } = await renderReturnWithCodes([{}]);
  await pressButton('Show code');
  await dispatchInBackground(deleteCode(returnCodes[0].id));
  expect(screen.getByRole('heading', { name: 'No code to show' })).toBeOnTheScreen();
  expect(services.brightness.isMaximized).toBe(false);
});
