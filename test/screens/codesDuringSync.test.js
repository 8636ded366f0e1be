import { screen } from '@testing-library/react-native';
import { createFakeCloudDrive } from '../../dev/fakes/fakeCloudDrive';
import { createFakeCloud } from '../../dev/fakes/fakeCloudDriveAccount';
import { createFakeFiles } from '../../dev/fakes/fakeFiles';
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
import { startOtherDevice } from '../support/otherDevice';
import { buildReturnCode } from '../support/recordBuilders';
import { advanceTime } from '../support/renderApp';
import { getDialog, pressButton } from '../support/userActions';

const SYNC_WAIT_MS = 30_000;

/** Opens a return with `codeCount` codes that a second device has too. */
async function renderSyncedReturn(codeCount) {
  const cloud = createFakeCloud();
  const files = createFakeFiles();
  const services = { files, cloudDrive: createFakeCloudDrive({ files, cloud }) };
  const app = await renderReturnWithCodes(buildCodeOverrides(codeCount), { services });
  return { ...app, otherStore: await startOtherDevice(cloud) };
}

/** Dispatches `action` on the second device and waits until the change has synced. */
async function dispatchElsewhere({ otherStore }, action) {
  otherStore.dispatch(action);
  await advanceTime(SYNC_WAIT_MS);
}

function addFifthCode(app) {
  const code = buildReturnCode({ returnId: app.returnItems[0].id });
  return dispatchElsewhere(app, saveRecords({ returnCodes: [code] }));
}

test.each(['Scan', 'Create'])('%s says so when the return is deleted', async (method) => {
  const app = await renderSyncedReturn(0);
  await startAddingCode(method);
  await dispatchElsewhere(app, deleteReturnItem(app.returnItems[0].id));
  expect(screen.getByRole('heading', { name: 'This return was deleted' })).toBeOnTheScreen();
});

test.each(['Scan', 'Create'])('%s opens on the limit when the return is full', async (method) => {
  const app = await renderSyncedReturn(4);
  await pressButton('Add code');
  await addFifthCode(app);
  await pressButton(new RegExp(`^${method}, `));
  expect(screen.getByRole('heading', { name: 'Up to 5 codes per return' })).toBeOnTheScreen();
});

test('Save reports a limit that was reached while the sheet was open', async () => {
  const app = await renderSyncedReturn(4);
  await startAddingCode('Scan');
  await emitScan(app.services, { type: 'qr', data: 'NEW' });
  await addFifthCode(app);
  await pressButton('Save');
  expect(getDialog().getByText('Up to 5 codes per return')).toBeOnTheScreen();
});

test('Code Display stays on its code when an earlier code is deleted', async () => {
  const app = await renderSyncedReturn(3);
  await pressButton(/^Parcel 2, /);
  await dispatchElsewhere(app, deleteCode(app.returnCodes[0].id));
  expect((await decodeShownSymbol('QR barcode', 'qr')).payload).toBe('RMA-2');
});

test('Code Display says so and restores the brightness when its last code is deleted', async () => {
  const app = await renderSyncedReturn(1);
  await pressButton('Show code');
  await dispatchElsewhere(app, deleteCode(app.returnCodes[0].id));
  expect(screen.getByRole('heading', { name: 'No code to show' })).toBeOnTheScreen();
  expect(app.services.brightness.isMaximized).toBe(false);
});
