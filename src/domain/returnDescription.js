import { STATUSES } from '../constants/statuses';
import { getAttentionNotice } from './attention';
import { findLatestStep, getRefundedAmountMinor } from './status';

/** The texts that summarize a return. `amount`, `step` and `notice` can be null. */
export function describeReturn(returnItem, formatters) {
  const isSettled = returnItem.status === 'refunded' || returnItem.status === 'closed';
  const amountMinor = isSettled
    ? getRefundedAmountMinor(returnItem)
    : returnItem.expectedRefundMinor;
  const latestStep = findLatestStep(returnItem);
  return {
    amount: amountMinor === null ? null : formatters.formatMoney(amountMinor, returnItem),
    step:
      latestStep &&
      `${STATUSES[latestStep.status].dateLabel} ${formatters.formatRelativeDate(latestStep.date)}`,
    notice: getAttentionNotice(returnItem, formatters),
  };
}

/** One sentence for a screen reader, from the result of `describeReturn`. */
export function buildReturnSentence({ title, seller, status }, { amount, step, notice }) {
  const subject = seller ? `${title} from ${seller}` : title;
  return [subject, amount, STATUSES[status].label, step, notice?.text].filter(Boolean).join(', ');
}
