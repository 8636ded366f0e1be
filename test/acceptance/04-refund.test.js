import { screen } from '@testing-library/react-native';
import { buildReturnItem } from '../support/recordBuilders';
import { renderApp } from '../support/renderApp';
import { swipeRow } from '../support/userActions';

const jacket = buildReturnItem({ status: 'atSeller', sellerReceivedAt: '2027-01-05' });
const lamp = buildReturnItem({ title: 'Desk lamp', expectedRefundMinor: 12900 });

test('advancing from At Seller refunds the expected amount', async () => {
  const app = await renderApp({ returnItems: [jacket] });
  await swipeRow(jacket.id, 150);
  expect(app.readStoredRecords('returnItems')).toMatchObject([
    { status: 'refunded', actualRefundMinor: 5990 },
  ]);
});

test('a refund leaves the open total', async () => {
  await renderApp({ returnItems: [jacket, lamp] });
  expect(screen.getByLabelText(/^Still owed to you: \$188\.90,/)).toBeOnTheScreen();
  await swipeRow(jacket.id, 150);
  expect(screen.getByLabelText(/^Still owed to you: \$129\.00,/)).toBeOnTheScreen();
});
