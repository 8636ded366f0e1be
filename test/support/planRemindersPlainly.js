import { getRefundWaitStartDate } from '../../src/domain/attention';
import { addCalendarDays } from '../../src/domain/calendarDates';
import {
  buildDeadlineSoonText,
  buildDeadlineTodayText,
  buildLateRefundText,
} from '../../src/domain/reminderText';

// In priority order.
const TEXT_BUILDERS = {
  deadlineToday: buildDeadlineTodayText,
  lateRefund: buildLateRefundText,
  deadlineSoon: buildDeadlineSoonText,
};
const KINDS = Object.keys(TEXT_BUILDERS);

function listOccurrences(returnItem) {
  const deadline = returnItem.status === 'toSend' ? returnItem.returnDeadline : null;
  const waitStartDate = getRefundWaitStartDate(returnItem);
  return [
    { kind: 'deadlineToday', date: deadline },
    { kind: 'lateRefund', date: waitStartDate && addCalendarDays(waitStartDate, 14) },
    { kind: 'deadlineSoon', date: deadline && addCalendarDays(deadline, -3) },
  ]
    .filter(({ date }) => date !== null)
    .map(({ kind, date }) => ({ returnItem, kind, date, time: new Date(`${date}T09:00`) }));
}

/** The reference for `planReminders`: computes the time of every reminder and sorts them all. */
export function planRemindersPlainly(returnItems, { now, formatters }) {
  return returnItems
    .flatMap(listOccurrences)
    .filter(({ time }) => time > now)
    .sort(
      (first, second) =>
        first.time - second.time ||
        KINDS.indexOf(first.kind) - KINDS.indexOf(second.kind) ||
        (first.returnItem.id < second.returnItem.id ? -1 : 1),
    )
    .slice(0, 64)
    .map(({ returnItem, kind, date }) => ({
      id: `${returnItem.id}:${kind}`,
      returnId: returnItem.id,
      kind,
      date,
      hour: 9,
      ...TEXT_BUILDERS[kind](returnItem, formatters),
    }));
}
