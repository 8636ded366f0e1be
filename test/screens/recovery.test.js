import { act, fireEvent, screen } from '@testing-library/react-native';
import * as returnDescription from '../../src/domain/returnDescription';
import { buildEntryKey } from '../../src/store/persistence/storageKeys';
import { createSeededStorage } from '../support/loadStore';
import { buildReturnItem } from '../support/recordBuilders';
import { renderApp } from '../support/renderApp';
import { getRow, openReturn, pressButton, swipeRow } from '../support/userActions';

const jacket = buildReturnItem();
const WRITE_ERROR_TEXT = 'Not saved yet. Free up storage.';

test('a failed read shows an error, and Retry opens the returns', async () => {
  const storage = createSeededStorage({ returnItems: [jacket] });
  storage.faults.read = new Error('I/O error');
  await renderApp({ services: { storage } });
  expect(screen.getByText('Couldn’t open your returns')).toBeOnTheScreen();
  storage.faults.read = null;
  await pressButton('Retry');
  expect(getRow('Blue jacket')).toBeOnTheScreen();
});

test('a failed read hides the splash screen', async () => {
  const storage = createSeededStorage();
  storage.faults.read = new Error('I/O error');
  const { services } = await renderApp({ services: { storage } });
  expect(services.splashScreen.hide).toHaveBeenCalled();
});

test('a corrupt record is reported beside the readable ones', async () => {
  const storage = createSeededStorage({ returnItems: [jacket] });
  storage.values.set(buildEntryKey('returnItems', 'corrupt'), '{"id":');
  await renderApp({ services: { storage } });
  expect(screen.getByText(/^1 saved item couldn’t be read/)).toBeOnTheScreen();
  expect(getRow('Blue jacket')).toBeOnTheScreen();
});

test('a failed write is shown until Retry stores the change', async () => {
  const app = await renderApp({ returnItems: [jacket] });
  app.services.storage.faults.write = new Error('database or disk is full');
  await swipeRow(jacket.id, 150);
  expect(screen.getByText(WRITE_ERROR_TEXT)).toBeOnTheScreen();
  app.services.storage.faults.write = null;
  await pressButton('Retry');
  expect(screen.queryByText(WRITE_ERROR_TEXT)).toBeNull();
  expect(app.readStoredRecords('returnItems')).toMatchObject([{ status: 'sent' }]);
});

test('a first sync that cannot be stored does not claim to be still checking', async () => {
  const storage = createSeededStorage();
  storage.faults.write = new Error('database or disk is full');
  await renderApp({ services: { storage } });
  expect(screen.getByText(WRITE_ERROR_TEXT)).toBeOnTheScreen();
  expect(screen.queryByText(/^Checking iCloud/)).toBeNull();
});

test('going to the background writes a pending change without waiting for a timer', async () => {
  const app = await renderApp({ returnItems: [jacket] });
  await openReturn('Blue jacket');
  await act(async () => {
    fireEvent.press(screen.getByRole('button', { name: 'Mark as Sent' }));
    app.services.appState.setState('background');
  });
  expect(app.readStoredRecords('returnItems')).toMatchObject([{ status: 'sent' }]);
});

test('after a render error, the user can go back to the returns', async () => {
  await renderApp({ returnItems: [jacket] });
  const describeReturn = jest.spyOn(returnDescription, 'describeReturn').mockImplementation(() => {
    throw new Error('Simulated render error');
  });
  // React logs the error that the boundary catches.
  console.error.mockImplementationOnce(() => {});
  await openReturn('Blue jacket');
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  describeReturn.mockRestore();
  await pressButton('Back to returns');
  expect(getRow('Blue jacket')).toBeOnTheScreen();
});
