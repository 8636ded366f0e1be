import { DEADLINE_WARNING_DAYS, LATE_REFUND_DAYS } from '../constants/limits';
import { MAX_SCHEDULED_REMINDERS, REMINDER_HOUR } from '../constants/reminders';
import { getRefundWaitStartDate } from './attention';
import { addCalendarDays, toCalendarDate } from './calendarDates';
import { buildDeadlineSoonText, buildDeadlineTodayText, buildLateRefundText } from './reminderText';

const getDeadline = ({ status, returnDeadline }) => (status === 'toSend' ? returnDeadline : null);

// A reminder falls `offsetDays` after its base date. On one date, earlier rules have priority.
const RULES = [
  {
    kind: 'deadlineToday',
    getBaseDate: getDeadline,
    offsetDays: 0,
    buildText: buildDeadlineTodayText,
  },
  {
    kind: 'lateRefund',
    getBaseDate: getRefundWaitStartDate,
    offsetDays: LATE_REFUND_DAYS,
    buildText: buildLateRefundText,
  },
  {
    kind: 'deadlineSoon',
    getBaseDate: getDeadline,
    offsetDays: -DEADLINE_WARNING_DAYS,
    buildText: buildDeadlineSoonText,
  },
];

function getFirstFutureDate(now) {
  const today = toCalendarDate(now);
  return new Date(now).getHours() < REMINDER_HOUR ? today : addCalendarDays(today, 1);
}

// Date arithmetic is slow, so returns are compared and grouped by base date as text.
function groupByBaseDate(returnItems, { getBaseDate, offsetDays }, firstDate) {
  const firstBaseDate = addCalendarDays(firstDate, -offsetDays);
  const groups = new Map();
  for (const returnItem of returnItems) {
    const baseDate = getBaseDate(returnItem);
    if (baseDate !== null && baseDate >= firstBaseDate) {
      const returnsById = groups.get(baseDate) ?? new Map();
      groups.set(baseDate, returnsById.set(returnItem.id, returnItem));
    }
  }
  return groups;
}

/** Returns the soonest `{ rule, date, returnItem }` of one rule, ordered by date and then id. */
function findSoonestOccurrences(returnItems, rule, firstDate) {
  const groups = groupByBaseDate(returnItems, rule, firstDate);
  const occurrences = [];
  for (const baseDate of [...groups.keys()].sort()) {
    const date = addCalendarDays(baseDate, rule.offsetDays);
    const returnsById = groups.get(baseDate);
    for (const returnId of [...returnsById.keys()].sort()) {
      occurrences.push({ rule, date, returnItem: returnsById.get(returnId) });
      if (occurrences.length === MAX_SCHEDULED_REMINDERS) {
        return occurrences;
      }
    }
  }
  return occurrences;
}

function compareOccurrences(first, second) {
  if (first.date !== second.date) {
    return first.date < second.date ? -1 : 1;
  }
  const priorityOrder = RULES.indexOf(first.rule) - RULES.indexOf(second.rule);
  return priorityOrder || (first.returnItem.id < second.returnItem.id ? -1 : 1);
}

/**
 * Returns the soonest reminders after the timestamp `now` for the live `returnItems`, as
 * `{ id, returnId, kind, date, hour, title, body }`. `date` and `hour` are local wall-clock time.
 */
export function planReminders(returnItems, { now, formatters }) {
  const firstDate = getFirstFutureDate(now);
  return RULES.flatMap((rule) => findSoonestOccurrences(returnItems, rule, firstDate))
    .sort(compareOccurrences)
    .slice(0, MAX_SCHEDULED_REMINDERS)
    .map(({ rule, date, returnItem }) => ({
      id: `${returnItem.id}:${rule.kind}`,
      returnId: returnItem.id,
      kind: rule.kind,
      date,
      hour: REMINDER_HOUR,
      ...rule.buildText(returnItem, formatters),
    }));
}

/** Whether the return is in a state that produces reminders, whatever the date is now. */
export function hasReminders(returnItem) {
  return RULES.some((rule) => rule.getBaseDate(returnItem) !== null);
}

/** Whether `reminder`'s time passed earlier today and `returnItem` still calls for it. */
export function isReminderDue(reminder, returnItem, now) {
  const rule = RULES.find(({ kind }) => kind === reminder.kind);
  return (
    reminder.date === toCalendarDate(now) &&
    reminder.date < getFirstFutureDate(now) &&
    rule.getBaseDate(returnItem) === addCalendarDays(reminder.date, -rule.offsetDays)
  );
}
