import { DEADLINE_WARNING_DAYS, LATE_REFUND_DAYS } from '../constants/limits';
import { MAX_SCHEDULED_REMINDERS, REMINDER_HOUR } from '../constants/reminders';
import { getRefundWaitStartDate } from './attention';
import { addCalendarDays } from './calendarDates';
import { buildDeadlineSoonText, buildDeadlineTodayText, buildLateRefundText } from './reminderText';
import { getDeviceTime } from './zonedTime';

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
  const { date, hour } = getDeviceTime(now);
  return hour < REMINDER_HOUR ? date : addCalendarDays(date, 1);
}

function isSooner(baseDate, returnItem, candidate) {
  return baseDate === candidate.baseDate
    ? returnItem.id < candidate.returnItem.id
    : baseDate < candidate.baseDate;
}

function findInsertionIndex(candidates, baseDate, returnItem) {
  let lowIndex = 0;
  let highIndex = candidates.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if (isSooner(baseDate, returnItem, candidates[middleIndex])) {
      highIndex = middleIndex;
    } else {
      lowIndex = middleIndex + 1;
    }
  }
  return lowIndex;
}

/** Returns one rule's soonest `{ baseDate, returnItem }`, ordered by base date and then id. */
function findSoonestCandidates(returnItems, { getBaseDate, offsetDays }, firstDate) {
  // Date arithmetic is slow, so returns are compared by base date, as text.
  const firstBaseDate = addCalendarDays(firstDate, -offsetDays);
  const candidates = [];
  for (const returnItem of returnItems) {
    const baseDate = getBaseDate(returnItem);
    if (baseDate === null || baseDate < firstBaseDate) {
      continue;
    }
    const lastCandidate = candidates[MAX_SCHEDULED_REMINDERS - 1];
    if (!lastCandidate || isSooner(baseDate, returnItem, lastCandidate)) {
      const index = findInsertionIndex(candidates, baseDate, returnItem);
      candidates.splice(index, 0, { baseDate, returnItem });
      candidates.splice(MAX_SCHEDULED_REMINDERS);
    }
  }
  return candidates;
}

function findSoonestOccurrences(returnItems, rule, firstDate) {
  const datesByBaseDate = {};
  return findSoonestCandidates(returnItems, rule, firstDate).map(({ baseDate, returnItem }) => {
    datesByBaseDate[baseDate] ??= addCalendarDays(baseDate, rule.offsetDays);
    return { rule, date: datesByBaseDate[baseDate], returnItem };
  });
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
  const { date, hour } = getDeviceTime(now);
  return (
    reminder.date === date &&
    hour >= REMINDER_HOUR &&
    rule.getBaseDate(returnItem) === addCalendarDays(reminder.date, -rule.offsetDays)
  );
}
