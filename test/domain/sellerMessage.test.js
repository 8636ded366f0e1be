import { createFormatters } from '../../src/domain/formatters';
import { buildSellerMessage } from '../../src/domain/sellerMessage';
import { buildReturnItem } from '../support/recordBuilders';

const buildMessage = (fields) =>
  buildSellerMessage(buildReturnItem(fields), createFormatters('en-US', '2027-01-10'));

test('an open return lists its reference, dates, tracking number and amount owed', () => {
  const fields = { status: 'sent', orderRef: 'OS-1', sentAt: '2027-01-03', trackingNumber: '1Z9' };
  expect(buildMessage(fields)).toBe(
    [
      'Hello Outdoor Shop,',
      'I’m writing about a return.',
      'Item: Blue jacket\nOrder reference: OS-1\nSent back: Jan 3, 2027\nTracking number: 1Z9\nAmount owed: $59.90',
      'Could you let me know when I can expect the refund?',
      'Thank you.',
    ].join('\n\n'),
  );
});

test('after a short refund, the amount owed is the difference', () => {
  expect(buildMessage({ status: 'refunded', actualRefundMinor: 5000 })).toContain(
    'Refund received: $50.00\nAmount owed: $9.90',
  );
});

test('after a full refund, nothing is owed', () => {
  expect(buildMessage({ status: 'refunded', actualRefundMinor: 5990 })).not.toContain('owed');
});

test('a date kept after Step back is left out', () => {
  expect(buildMessage({ status: 'toSend', sentAt: '2027-01-03' })).not.toContain('Sent back');
});

test('notes stay private', () => {
  expect(buildMessage({ notes: 'Wore it twice' })).not.toContain('Wore it twice');
});
