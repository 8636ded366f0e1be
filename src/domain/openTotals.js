import { OPEN_STATUSES } from '../constants/statuses';

function addAmount(total, { expectedRefundMinor, fractionDigits }) {
  // Devices disagree on the decimal places of some currencies, so the finer unit is used.
  if (fractionDigits > total.fractionDigits) {
    total.amountMinor *= 10 ** (fractionDigits - total.fractionDigits);
    total.fractionDigits = fractionDigits;
  }
  total.amountMinor += expectedRefundMinor * 10 ** (total.fractionDigits - fractionDigits);
}

/** Sums the expected refunds of open returns per currency, with `defaultCurrency` first. */
export function summarizeOpenReturns(returnItems, defaultCurrency) {
  const totalsByCurrency = {};
  const countsByStatus = Object.fromEntries(OPEN_STATUSES.map((status) => [status, 0]));
  let missingAmountCount = 0;

  for (const returnItem of returnItems) {
    if (returnItem.deletedAt === null && returnItem.status in countsByStatus) {
      const { currency, status } = returnItem;
      countsByStatus[status] += 1;
      if (returnItem.expectedRefundMinor === null) {
        missingAmountCount += 1;
      } else {
        totalsByCurrency[currency] ??= { currency, amountMinor: 0, fractionDigits: 0 };
        addAmount(totalsByCurrency[currency], returnItem);
      }
    }
  }

  const totals = [...new Set([defaultCurrency, ...Object.keys(totalsByCurrency).sort()])]
    .map((currency) => totalsByCurrency[currency])
    .filter(Boolean);
  return { totals, countsByStatus, missingAmountCount };
}
