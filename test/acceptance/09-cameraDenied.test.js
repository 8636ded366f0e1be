import { screen } from '@testing-library/react-native';
import { createFakeCamera } from '../../dev/fakes/fakeCamera';
import { renderReturnWithCodes, startAddingCode, waitForEncoding } from '../support/codeActions';
import { pressButton, typeText } from '../support/userActions';

async function openDeniedScanner() {
  const camera = createFakeCamera({ permission: 'denied' });
  const app = await renderReturnWithCodes([], { services: { camera } });
  await startAddingCode('Scan');
  return app;
}

test('Scan Code explains that camera access is off', async () => {
  await openDeniedScanner();
  expect(screen.getByRole('heading', { name: 'Camera access is off' })).toBeOnTheScreen();
});

test('Open Settings opens the system settings', async () => {
  const { services } = await openDeniedScanner();
  await pressButton('Open Settings');
  expect(services.systemSettings.open).toHaveBeenCalledTimes(1);
});

test('"Type it instead" saves a code without the camera', async () => {
  await openDeniedScanner();
  await pressButton('Type it instead', 'link');
  await typeText('Code text', 'RMA-1');
  await waitForEncoding();
  await pressButton('Save');
  expect(screen.getByRole('button', { name: 'QR, RMA-1' })).toBeOnTheScreen();
});

test('the rest of the app keeps working', async () => {
  const { readStoredRecords } = await openDeniedScanner();
  await pressButton('Close');
  await pressButton('Mark as Sent');
  expect(readStoredRecords('returnItems')).toMatchObject([{ status: 'sent' }]);
});
