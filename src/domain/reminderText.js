import { DEADLINE_WARNING_DAYS, LATE_REFUND_DAYS } from '../constants/limits';
import { findLatestStep } from './status';

function describeRefund(returnItem, { formatMoney }) {
  const amountMinor = returnItem.expectedRefundMinor;
  return amountMinor ? `your ${formatMoney(amountMinor, returnItem)} refund` : 'your refund';
}

function buildDeadlineBody(returnItem, whenText, formatters) {
  const sellerText = returnItem.seller ? ` to ${returnItem.seller}` : '';
  return `Send it back${sellerText} ${whenText} to get ${describeRefund(returnItem, formatters)}.`;
}

export function buildDeadlineSoonText(returnItem, formatters) {
  const whenText = `by ${formatters.formatDate(returnItem.returnDeadline)}`;
  return {
    title: `${DEADLINE_WARNING_DAYS} days left: ${returnItem.title}`,
    body: buildDeadlineBody(returnItem, whenText, formatters),
  };
}

export function buildDeadlineTodayText(returnItem, formatters) {
  return {
    title: `Last day: ${returnItem.title}`,
    body: buildDeadlineBody(returnItem, 'today', formatters),
  };
}

export function buildLateRefundText(returnItem, formatters) {
  const stepText = findLatestStep(returnItem).status === 'sent' ? 'you sent it' : 'they got it';
  const sellerText = returnItem.seller || 'the seller';
  const refundText = describeRefund(returnItem, formatters);
  return {
    title: `No refund yet: ${returnItem.title}`,
    body: `Time to ask ${sellerText} about ${refundText}. It’s been ${LATE_REFUND_DAYS} days since ${stepText}.`,
  };
}
