// Each `get…Changes` function returns the fields to write, or null when the action does not apply.
import { STATUS_SEQUENCE, STATUSES } from '../constants/statuses';

export function getNextStatus(status) {
  return status === 'closed' ? undefined : STATUS_SEQUENCE[STATUS_SEQUENCE.indexOf(status) + 1];
}

export function getPreviousStatus(status) {
  return status === 'closed' ? undefined : STATUS_SEQUENCE[STATUS_SEQUENCE.indexOf(status) - 1];
}

export const isSettledStatus = (status) => status === 'refunded' || status === 'closed';

/** The step that the return has reached. For a closed return, the step at which it was closed. */
export function getReachedStatus({ status, statusBeforeClose }) {
  return status === 'closed' ? (statusBeforeClose ?? 'toSend') : status;
}

/** Returns `{ status, date }` of the highest dated step up to `highestStatus`, or null. */
export function findLatestStep(returnItem, highestStatus = getReachedStatus(returnItem)) {
  for (let index = STATUS_SEQUENCE.indexOf(highestStatus); index >= 0; index -= 1) {
    const status = STATUS_SEQUENCE[index];
    const date = returnItem[STATUSES[status].dateField];
    if (date !== null) {
      return { status, date };
    }
  }
  return null;
}

export function deriveStatusFromDates(returnItem) {
  if (returnItem.status === 'closed') {
    return 'closed';
  }
  return findLatestStep(returnItem, 'refunded')?.status ?? 'toSend';
}

/** An actual amount of 0 is a value and stays. */
export function getRefundedAmountMinor(returnItem) {
  return returnItem.actualRefundMinor ?? returnItem.expectedRefundMinor;
}

/** A `status` beyond the next one leaves the skipped steps without a date. */
export function getAdvanceChanges(returnItem, today, status = getNextStatus(returnItem.status)) {
  if (!status) {
    return null;
  }
  const { dateField } = STATUSES[status];
  const changes = { status, [dateField]: returnItem[dateField] ?? today };
  if (status === 'refunded') {
    changes.actualRefundMinor = getRefundedAmountMinor(returnItem);
  }
  return changes;
}

export function getStepBackChanges(returnItem) {
  const status = getPreviousStatus(returnItem.status);
  return status ? { status } : null;
}

export function getCloseChanges({ status }) {
  return status === 'closed' ? null : { status: 'closed', statusBeforeClose: status };
}

export function getReopenChanges(returnItem) {
  if (returnItem.status !== 'closed') {
    return null;
  }
  return { status: getReachedStatus(returnItem), statusBeforeClose: null };
}

/** Returns the values that `changes` replaced, unless a later edit has changed those fields. */
export function getUndoChanges(previousItem, changes, latestItem) {
  const fields = Object.keys(changes);
  if (fields.some((field) => latestItem[field] !== changes[field])) {
    return null;
  }
  return Object.fromEntries(fields.map((field) => [field, previousItem[field]]));
}
