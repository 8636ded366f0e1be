import Papa from 'papaparse';
import { STATUSES } from '../constants/statuses';
import { formatDecimalAmount } from './moneyFormat';

// Without a byte order mark, Excel reads UTF-8 as the system's legacy code page.
const BYTE_ORDER_MARK = '\uFEFF';
const ROW_SEPARATOR = '\r\n';

const COLUMN_NAMES = [
  'Title',
  'Seller',
  'Order reference',
  'Tracking number',
  'Status',
  'Currency',
  'Expected refund',
  'Actual refund',
  'Return deadline',
  'Arrived',
  'Sent',
  'Seller received',
  'Refunded',
  'Notes',
];

// Papa's own escapeFormulae misses multi-line text and leading spaces.
const FORMULA_PATTERN = /^(?:[\t\r]|\s*[=+\-@＝＋－＠])/;
// Text that a spreadsheet changes on import: 00123, 12 or more digits, 12E3, 1.50, 3-4, 1/2/27.
const NUMBER_PATTERN =
  /^\s*(?:0\d+|\d{12,}|[\d.]+e[+-]?\d+|\d+(?:[.,]\d+)+|\d{1,4}(?:[-/:]\d{1,4}){1,2})\s*$/i;
// One test for each cell instead of two.
const ESCAPE_PATTERN = new RegExp(`${FORMULA_PATTERN.source}|${NUMBER_PATTERN.source}`, 'i');

/** A leading apostrophe makes a spreadsheet keep the cell as text. Null is an empty cell. */
function formatTextCell(text) {
  if (!text) {
    return null;
  }
  return ESCAPE_PATTERN.test(text) ? `'${text}` : text;
}

function formatAmountCell(amountMinor, fractionDigits, decimalSeparator) {
  return amountMinor === null
    ? null
    : formatDecimalAmount(amountMinor, fractionDigits, decimalSeparator);
}

function buildRow(returnItem, decimalSeparator) {
  return [
    formatTextCell(returnItem.title),
    formatTextCell(returnItem.seller),
    formatTextCell(returnItem.orderRef),
    formatTextCell(returnItem.trackingNumber),
    STATUSES[returnItem.status].label,
    returnItem.currency,
    formatAmountCell(returnItem.expectedRefundMinor, returnItem.fractionDigits, decimalSeparator),
    formatAmountCell(returnItem.actualRefundMinor, returnItem.fractionDigits, decimalSeparator),
    returnItem.returnDeadline,
    returnItem.itemReceivedAt,
    returnItem.sentAt,
    returnItem.sellerReceivedAt,
    returnItem.refundedAt,
    formatTextCell(returnItem.notes),
  ];
}

/**
 * Returns CSV text with one row for each return that is not deleted, in the given order.
 * `hasDecimalComma` gives the dialect that Excel expects in such regions: `59,90` and semicolons.
 * With `hasHeader: false`, the text continues an earlier result.
 */
export function buildReturnsCsv(returnItems, { hasDecimalComma = false, hasHeader = true } = {}) {
  const rows = returnItems
    .filter((returnItem) => returnItem.deletedAt === null)
    .map((returnItem) => buildRow(returnItem, hasDecimalComma ? ',' : '.'));
  if (!hasHeader && rows.length === 0) {
    return '';
  }
  const text = Papa.unparse(hasHeader ? [COLUMN_NAMES, ...rows] : rows, {
    delimiter: hasDecimalComma ? ';' : ',',
    newline: ROW_SEPARATOR,
    // Quotes keep a cell whole in importers that split on both commas and semicolons.
    quotes: true,
  });
  return (hasHeader ? BYTE_ORDER_MARK : ROW_SEPARATOR) + text;
}
