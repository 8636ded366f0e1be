import { buildReturnItem } from '../support/recordBuilders';
import { advanceTime } from '../support/renderApp';
import { ONE_MINUTE_MS, renderTwoDevices } from '../support/twoDevices';
import { answerDialog, openReturn, pressButton } from '../support/userActions';

test.each(['icloud', 'directory'])(
  'a deleted return disappears from an open, idle device (%s)',
  async (provider) => {
    const { idleDevice } = await renderTwoDevices({ returnItems: [buildReturnItem()] }, provider);
    expect(idleDevice.view.getByText('Blue jacket')).toBeTruthy();

    await openReturn('Blue jacket');
    await pressButton('More actions');
    await pressButton('Delete');
    await answerDialog('Delete');
    await advanceTime(ONE_MINUTE_MS);

    expect(idleDevice.view.queryByText('Blue jacket')).toBeNull();
    expect(idleDevice.view.getByText('No returns yet')).toBeTruthy();
  },
);
