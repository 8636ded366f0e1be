// A calendar date is a local date as `YYYY-MM-DD` text, so text order is chronological order.
import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

const CALENDAR_DATE_PATTERN = /^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/;

export function isCalendarDate(value) {
  if (typeof value !== 'string' || !CALENDAR_DATE_PATTERN.test(value)) {
    return false;
  }
  // Parsing is slow, and every month has 28 days.
  return value.slice(8) <= '28' || !Number.isNaN(parseCalendarDate(value).getTime());
}

/** Returns the local calendar date of a Date or a timestamp in milliseconds. */
export function toCalendarDate(dateOrTimestamp) {
  return formatISO(dateOrTimestamp, { representation: 'date' });
}

/** Returns the Date at the local start of `calendarDate`. */
export function parseCalendarDate(calendarDate) {
  return parseISO(calendarDate);
}

export function addCalendarDays(calendarDate, dayCount) {
  return toCalendarDate(addDays(parseCalendarDate(calendarDate), dayCount));
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate, endDate) {
  return differenceInCalendarDays(parseCalendarDate(endDate), parseCalendarDate(startDate));
}

export function getNextMidnightTimestamp(timestamp) {
  return parseCalendarDate(addCalendarDays(toCalendarDate(timestamp), 1)).getTime();
}
