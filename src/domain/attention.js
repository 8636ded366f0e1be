// What needs the shopper's attention: a near deadline, a late refund or a short refund.
import { DEADLINE_WARNING_DAYS, LATE_REFUND_DAYS } from '../constants/limits';
import { countDaysBetween } from './calendarDates';
import { findLatestStep, isSettledStatus } from './status';

/** The date of a Sent or At Seller return's latest step. Null for any other return. */
export function getRefundWaitStartDate(returnItem) {
  if (returnItem.status !== 'sent' && returnItem.status !== 'atSeller') {
    return null;
  }
  const latestStep = findLatestStep(returnItem);
  return latestStep && latestStep.status !== 'toSend' ? latestStep.date : null;
}

/** How much a settled return's actual refund is below the expected one. 0 when it is not. */
export function getShortfallMinor({ status, expectedRefundMinor, actualRefundMinor }) {
  if (!isSettledStatus(status) || expectedRefundMinor === null || actualRefundMinor === null) {
    return 0;
  }
  return Math.max(0, expectedRefundMinor - actualRefundMinor);
}

function getDeadlineNotice({ status, returnDeadline }, today) {
  if (status !== 'toSend' || returnDeadline === null) {
    return null;
  }
  const dayCount = countDaysBetween(today, returnDeadline);
  if (dayCount > DEADLINE_WARNING_DAYS) {
    return null;
  }
  if (dayCount < 0) {
    return { type: 'overdue', text: 'Overdue' };
  }
  const dayText = dayCount === 1 ? '1 day' : `${dayCount} days`;
  return { type: 'dueSoon', text: dayCount === 0 ? 'Due today' : `Due in ${dayText}` };
}

function getLateRefundNotice(returnItem, today) {
  const startDate = getRefundWaitStartDate(returnItem);
  const dayCount = startDate ? countDaysBetween(startDate, today) : 0;
  if (dayCount < LATE_REFUND_DAYS) {
    return null;
  }
  return { type: 'lateRefund', text: `No refund after ${dayCount} days` };
}

function getShortRefundNotice(returnItem, formatMoney) {
  const shortfallMinor = getShortfallMinor(returnItem);
  if (shortfallMinor === 0) {
    return null;
  }
  return { type: 'shortRefund', text: `${formatMoney(shortfallMinor, returnItem)} short` };
}

/** Returns `{ type, text }`, or null. The three notices apply to different statuses. */
export function getAttentionNotice(returnItem, { today, formatMoney }) {
  return (
    getDeadlineNotice(returnItem, today) ??
    getLateRefundNotice(returnItem, today) ??
    getShortRefundNotice(returnItem, formatMoney)
  );
}
