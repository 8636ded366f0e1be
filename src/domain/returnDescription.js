import { STATUSES } from '../constants/statuses';
import { getAttentionNotice } from './attention';
import { findLatestStep, getRefundedAmountMinor, isSettledStatus } from './status';

/** The texts that summarize a return. `amount`, `step` and `notice` can be null. */
export function describeReturn(returnItem, formatters) {
  const amountMinor = isSettledStatus(returnItem.status)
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
