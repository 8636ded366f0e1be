import { screen } from '@testing-library/react-native';
import { buildReturnItem } from '../support/recordBuilders';
import { renderApp } from '../support/renderApp';
import { answerDialog, openReturn, pressButton } from '../support/userActions';

const lamp = buildReturnItem({
  title: 'Desk lamp',
  orderRef: 'BR-55102',
  trackingNumber: '1Z999',
  notes: 'Arrived dented',
  status: 'sent',
  itemReceivedAt: '2027-01-02',
  sentAt: '2027-01-07',
  returnDeadline: '2027-02-01',
});

async function openLamp(overrides) {
  const app = await renderApp({ returnItems: [{ ...lamp, ...overrides }] });
  await openReturn('Desk lamp');
  return app;
}

async function chooseFromMenu(actionName) {
  await pressButton('More actions');
  await pressButton(new RegExp(`^${actionName}`));
}

const readStatus = (app) => app.readStoredRecords('returnItems')[0].status;

test('the stepper shows each step with its state and date', async () => {
  await openLamp();
  expect(screen.getAllByRole('listitem').map((step) => step.props['aria-label'])).toEqual([
    'To Send, done, Arrived Jan 2',
    'Sent, current step, Jan 7',
    'At Seller, not yet',
    'Refunded, not yet',
  ]);
});

test.each(['BR-55102', '1Z999', 'Feb 1, 2027', 'USD', 'Arrived dented'])(
  'the details show "%s"',
  async (expectedText) => {
    await openLamp();
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

test('a short refund shows the missing amount', async () => {
  await openLamp({ status: 'refunded', actualRefundMinor: 5000 });
  expect(screen.getByLabelText('Missing: $9.90')).toBeOnTheScreen();
});

test('the tracking number can be copied', async () => {
  const { services } = await openLamp();
  await pressButton('Copy Tracking number: 1Z999');
  expect(services.clipboard.copyText).toHaveBeenCalledWith('1Z999');
});

test('Share summary shares the message for the seller', async () => {
  const { services } = await openLamp();
  await chooseFromMenu('Share summary');
  expect(services.sharing.shareText).toHaveBeenCalledWith(
    expect.stringContaining('Tracking number: 1Z999\nAmount owed: $59.90'),
  );
});

test('a late refund offers to share the message for the seller', async () => {
  const { services } = await openLamp({ itemReceivedAt: null, sentAt: '2026-12-20' });
  await pressButton('Ask the seller');
  expect(services.sharing.shareText).toHaveBeenCalledWith(expect.stringContaining('Amount owed'));
});

test('a double tap on the main button advances one step', async () => {
  const app = await openLamp();
  await pressButton('Mark as At Seller');
  await pressButton('Mark as Refunded');
  expect(readStatus(app)).toBe('atSeller');
});

test('a refund that arrives before the delivery leaves the delivery undated', async () => {
  const app = await openLamp();
  await chooseFromMenu('Mark as Refunded');
  expect(app.readStoredRecords('returnItems')).toMatchObject([
    {
      status: 'refunded',
      sellerReceivedAt: null,
      refundedAt: '2027-01-10',
      actualRefundMinor: 5990,
    },
  ]);
});

test('Step back lowers the status', async () => {
  const app = await openLamp();
  await chooseFromMenu('Step back');
  expect(readStatus(app)).toBe('toSend');
});

test('Reopen returns to the step at which the return was closed', async () => {
  const app = await openLamp();
  await chooseFromMenu('Close return');
  expect(readStatus(app)).toBe('closed');
  await pressButton('Reopen');
  expect(readStatus(app)).toBe('sent');
});

test('a confirmed Delete goes back to the list', async () => {
  await openLamp();
  await chooseFromMenu('Delete');
  await answerDialog('Delete');
  expect(screen.getByText('No returns yet')).toBeOnTheScreen();
});
