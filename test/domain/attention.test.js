import { getAttentionNotice } from '../../src/domain/attention';
import { createFormatters } from '../../src/domain/formatters';
import { buildReturnItem } from '../support/recordBuilders';

const formatters = createFormatters('en-US', '2027-01-20');
const getNoticeText = (fields) => getAttentionNotice(buildReturnItem(fields), formatters)?.text;

test.each([
  ['2027-01-19', 'Overdue'],
  ['2027-01-20', 'Due today'],
  ['2027-01-21', 'Due in 1 day'],
  ['2027-01-23', 'Due in 3 days'],
  ['2027-01-24', undefined],
])('a deadline of %s gives %s', (returnDeadline, expectedText) => {
  expect(getNoticeText({ returnDeadline })).toBe(expectedText);
});

test('a deadline applies to To Send only', () => {
  expect(getNoticeText({ status: 'sent', returnDeadline: '2027-01-19' })).toBeUndefined();
});

test.each([
  [{ status: 'sent', sentAt: '2027-01-07' }, undefined],
  [{ status: 'sent', sentAt: '2027-01-06' }, 'No refund after 14 days'],
  [{ status: 'atSeller', sentAt: '2026-12-01', sellerReceivedAt: '2027-01-15' }, undefined],
  [{ status: 'atSeller', sentAt: '2026-12-30' }, 'No refund after 21 days'],
  [{ status: 'sent', itemReceivedAt: '2026-11-01' }, undefined],
  [{ status: 'closed', statusBeforeClose: 'sent', sentAt: '2026-11-01' }, undefined],
])('the late refund notice for %j is %s', (fields, expectedText) => {
  expect(getNoticeText(fields)).toBe(expectedText);
});

test.each([
  [{ status: 'refunded', actualRefundMinor: 5000 }, '$9.90 short'],
  [{ status: 'refunded', actualRefundMinor: 0 }, '$59.90 short'],
  [{ status: 'refunded', actualRefundMinor: 6000 }, undefined],
  [{ status: 'refunded', actualRefundMinor: null }, undefined],
  [{ status: 'refunded', actualRefundMinor: 5000, expectedRefundMinor: null }, undefined],
  [{ status: 'atSeller', actualRefundMinor: 5000 }, undefined],
])('the short refund notice for %j is %s', (fields, expectedText) => {
  expect(getNoticeText(fields)).toBe(expectedText);
});
