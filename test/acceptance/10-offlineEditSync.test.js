import { buildReturnItem } from '../support/recordBuilders';
import { advanceTime } from '../support/renderApp';
import { ONE_MINUTE_MS, renderTwoDevices } from '../support/twoDevices';
import { openReturn, pressButton, typeText } from '../support/userActions';

test.each(['icloud', 'directory'])(
  'an offline edit reaches an open, idle device within a minute of reconnecting (%s)',
  async (provider) => {
    const storedData = { returnItems: [buildReturnItem()] };
    const { idleDevice, activeDevice } = await renderTwoDevices(storedData, provider);
    const { faults } = activeDevice.services.cloudDrive;

    faults.isOffline = true;
    await openReturn('Blue jacket');
    await pressButton('Edit');
    await typeText('Title', 'Red jacket');
    await pressButton('Save');
    await advanceTime(5 * ONE_MINUTE_MS);
    expect(idleDevice.view.getByText('Blue jacket')).toBeTruthy();

    faults.isOffline = false;
    await advanceTime(ONE_MINUTE_MS);
    expect(idleDevice.view.getByText('Red jacket')).toBeTruthy();
  },
);
