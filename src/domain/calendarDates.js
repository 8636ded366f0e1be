// A calendar date is a local date as `YYYY-MM-DD` text, so text order is chronological order.
import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { getDeviceTime } from './zonedTime';

const CALENDAR_DATE_PATTERN = /^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/;

export function isCalendarDate(value) {
  if (typeof value !== 'string' || !CALENDAR_DATE_PATTERN.test(value)) {
    return false;
  }
  // Parsing is slow, and every month has 28 days.
  return value.slice(8) <= '28' || !Number.isNaN(parseCalendarDate(value).getTime());
}

/** Returns the calendar date of a Date or timestamp in the device's current time zone. */
export function toCalendarDate(dateOrTimestamp) {
  return getDeviceTime(dateOrTimestamp).date;
}

/** Returns local noon, which is on `calendarDate` in nearby time zones too. */
export function parseCalendarDate(calendarDate) {
  return parseISO(`${calendarDate}T12:00`);
}

export function addCalendarDays(calendarDate, dayCount) {
  return formatISO(addDays(parseCalendarDate(calendarDate), dayCount), { representation: 'date' });
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate, endDate) {
  return differenceInCalendarDays(parseCalendarDate(endDate), parseCalendarDate(startDate));
}
