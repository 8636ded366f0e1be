import { screen } from '@testing-library/react-native';
import { buildReturnItem } from '../support/recordBuilders';
import { renderApp, TODAY } from '../support/renderApp';
import { swipeRow } from '../support/userActions';

test('a leading swipe moves a To Send return to Sent, dated today', async () => {
  const jacket = buildReturnItem();
  const app = await renderApp({ returnItems: [jacket] });
  await swipeRow(jacket.id, 150);
  expect(screen.getByRole('heading', { name: 'Sent, 1 return' })).toBeOnTheScreen();
  expect(app.readStoredRecords('returnItems')).toMatchObject([{ status: 'sent', sentAt: TODAY }]);
});
