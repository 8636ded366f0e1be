import { formatMoney } from '../../src/domain/moneyFormat';
import { summarizeOpenReturns } from '../../src/domain/openTotals';
import { buildReturnItem } from '../support/recordBuilders';

const summarizeFields = (fieldSets) => summarizeOpenReturns(fieldSets.map(buildReturnItem), 'USD');

test('refunded, closed and deleted returns are not counted', () => {
  const { totals } = summarizeFields([
    { status: 'toSend' },
    { status: 'sent' },
    { status: 'atSeller' },
    { status: 'refunded' },
    { status: 'closed' },
    { deletedAt: 1 },
  ]);
  expect(totals).toEqual([{ currency: 'USD', fractionDigits: 2, amountMinor: 3 * 5990 }]);
});

test('each currency has its own total, the default one first', () => {
  const { totals } = summarizeFields([{ currency: 'GBP' }, { currency: 'EUR' }, {}]);
  expect(totals.map(({ currency }) => currency)).toEqual(['USD', 'EUR', 'GBP']);
});

test.each([
  [0, 2],
  [2, 0],
])('amounts with %d and %d decimal places are normalized', (...digitCounts) => {
  const { totals } = summarizeFields(
    digitCounts.map((fractionDigits) => ({
      currency: 'HUF',
      fractionDigits,
      expectedRefundMinor: 1500 * 10 ** fractionDigits,
    })),
  );
  expect(totals).toEqual([{ currency: 'HUF', fractionDigits: 2, amountMinor: 300_000 }]);
});

test('open returns without an amount are counted separately', () => {
  const { missingAmountCount } = summarizeFields([
    { expectedRefundMinor: null },
    { expectedRefundMinor: 0 },
    { expectedRefundMinor: null, status: 'closed' },
  ]);
  expect(missingAmountCount).toBe(1);
});

test.each(['en-US', 'en-CA', 'fr-CA', 'es-MX'])('USD and CAD read differently in %s', (tag) => {
  const formatIn = (currency) => formatMoney(100, { currency, fractionDigits: 2 }, tag);
  expect(formatIn('USD')).not.toBe(formatIn('CAD'));
});
