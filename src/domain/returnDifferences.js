import { STATUSES } from '../constants/statuses';

function formatFields(returnItem, { formatDate, formatMoney }) {
  const formatOptionalDate = (date) => date && formatDate(date);
  const formatAmount = (amountMinor) =>
    amountMinor === null ? null : formatMoney(amountMinor, returnItem);
  return {
    Status: STATUSES[returnItem.status].label,
    Title: returnItem.title,
    Seller: returnItem.seller,
    'Order reference': returnItem.orderRef,
    'Tracking number': returnItem.trackingNumber,
    Currency: returnItem.currency,
    'Expected refund': formatAmount(returnItem.expectedRefundMinor),
    'Actual refund': formatAmount(returnItem.actualRefundMinor),
    'Return deadline': formatOptionalDate(returnItem.returnDeadline),
    Arrived: formatOptionalDate(returnItem.itemReceivedAt),
    Sent: formatOptionalDate(returnItem.sentAt),
    'Seller received': formatOptionalDate(returnItem.sellerReceivedAt),
    Refunded: formatOptionalDate(returnItem.refundedAt),
    Notes: returnItem.notes,
  };
}

/** Returns `{ label, text }` for each field of `version` that reads differently in `returnItem`. */
export function listReturnDifferences(version, returnItem, formatters) {
  const currentTexts = formatFields(returnItem, formatters);
  return Object.entries(formatFields(version, formatters))
    .filter(([label, text]) => text !== currentTexts[label])
    .map(([label, text]) => ({ label, text: text || 'None' }));
}
