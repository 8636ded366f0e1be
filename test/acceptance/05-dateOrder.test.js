import { buildReturnItem } from '../support/recordBuilders';
import { renderApp } from '../support/renderApp';
import { getField, openReturn, pickDate, pressButton } from '../support/userActions';

test('a sent date before the arrival blocks saving, with an error under the sent date', async () => {
  const jacket = buildReturnItem({ itemReceivedAt: '2026-05-10' });
  const app = await renderApp({ returnItems: [jacket] });
  await openReturn('Blue jacket');
  await pressButton('Edit');
  await pickDate('Sent', '2026-05-05');
  await pressButton('Save');
  expect(
    getField('Sent').getByText('Can’t be before the item arrived (May 10, 2026)'),
  ).toBeOnTheScreen();
  expect(app.readStoredRecords('returnItems')).toEqual([jacket]);
});
