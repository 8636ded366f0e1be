import { STATUS_SEQUENCE } from '../constants/statuses';
import { getShortfallMinor } from './attention';
import { getReachedStatus, isSettledStatus } from './status';

const STEP_LINES = [
  ['Item received', 'itemReceivedAt'],
  ['Sent back', 'sentAt'],
  ['Delivered to you', 'sellerReceivedAt'],
  ['Refunded', 'refundedAt'],
];

function getRequest(returnItem) {
  if (getShortfallMinor(returnItem) > 0) {
    return 'The refund was lower than I expected. Could you refund the rest, or explain the difference?';
  }
  return {
    toSend: 'Could you confirm that you will accept this return?',
    sent: 'Could you let me know when I can expect the refund?',
    atSeller: 'Could you let me know when I can expect the refund?',
    refunded: 'The refund has arrived, so this is only for your records.',
    closed: 'Could you confirm the outcome of this return?',
  }[returnItem.status];
}

function listAmountLines(returnItem) {
  const { status, expectedRefundMinor, actualRefundMinor } = returnItem;
  if (!isSettledStatus(status)) {
    return [['Amount owed', expectedRefundMinor]];
  }
  return [
    ['Refund expected', expectedRefundMinor],
    ['Refund received', actualRefundMinor],
    ['Amount owed', getShortfallMinor(returnItem) || null],
  ];
}

/** A message for the seller. It leaves out the shopper's notes and steps not yet reached. */
export function buildSellerMessage(returnItem, { formatDate, formatMoney }) {
  const reachedStepCount = STATUS_SEQUENCE.indexOf(getReachedStatus(returnItem)) + 1;
  const facts = [
    ['Item', returnItem.title],
    ['Order reference', returnItem.orderRef],
    ...STEP_LINES.slice(0, reachedStepCount).map(([label, field]) => [
      label,
      returnItem[field] && formatDate(returnItem[field]),
    ]),
    ['Tracking number', returnItem.trackingNumber],
    ...listAmountLines(returnItem).map(([label, amountMinor]) => [
      label,
      amountMinor === null ? null : formatMoney(amountMinor, returnItem),
    ]),
  ];
  return [
    returnItem.seller ? `Hello ${returnItem.seller},` : 'Hello,',
    'I’m writing about a return.',
    facts
      .filter(([, value]) => value)
      .map(([label, value]) => `${label}: ${value}`)
      .join('\n'),
    getRequest(returnItem),
    'Thank you.',
  ].join('\n\n');
}
