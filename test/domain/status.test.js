import {
  findLatestStep,
  getAdvanceChanges,
  getCloseChanges,
  getReopenChanges,
  getStepBackChanges,
} from '../../src/domain/status';
import { buildReturnItem } from '../support/recordBuilders';

const TODAY = '2027-01-10';
const getAdvance = (fields) => getAdvanceChanges(buildReturnItem(fields), TODAY);

test.each([
  ['toSend', { status: 'sent', sentAt: TODAY }],
  ['sent', { status: 'atSeller', sellerReceivedAt: TODAY }],
  ['atSeller', { status: 'refunded', refundedAt: TODAY, actualRefundMinor: 5990 }],
  ['refunded', null],
  ['closed', null],
])('advancing from %s gives %j', (status, expectedChanges) => {
  expect(getAdvance({ status })).toEqual(expectedChanges);
});

test('advancing keeps a date that is already set', () => {
  expect(getAdvance({ sentAt: '2027-01-03' }).sentAt).toBe('2027-01-03');
});

test('advancing keeps an actual amount of 0', () => {
  expect(getAdvance({ status: 'atSeller', actualRefundMinor: 0 }).actualRefundMinor).toBe(0);
});

test.each([
  ['toSend', null],
  ['sent', { status: 'toSend' }],
  ['refunded', { status: 'atSeller' }],
  ['closed', null],
])('stepping back from %s gives %j and changes no date', (status, expectedChanges) => {
  expect(getStepBackChanges(buildReturnItem({ status }))).toEqual(expectedChanges);
});

test.each(['toSend', 'sent', 'atSeller', 'refunded'])('reopening restores %s', (status) => {
  const returnItem = buildReturnItem({ status });
  const closedItem = { ...returnItem, ...getCloseChanges(returnItem) };
  expect({ ...closedItem, ...getReopenChanges(closedItem) }).toEqual(returnItem);
});

test('the latest step is never above the status', () => {
  const returnItem = buildReturnItem({ itemReceivedAt: '2027-01-01', sentAt: '2027-01-03' });
  expect(findLatestStep(returnItem)).toEqual({ status: 'toSend', date: '2027-01-01' });
});

test('the latest step skips a step without a date', () => {
  const returnItem = buildReturnItem({ status: 'atSeller', sentAt: '2027-01-03' });
  expect(findLatestStep(returnItem)).toEqual({ status: 'sent', date: '2027-01-03' });
});
