import { countDaysBetween, toCalendarDate } from './calendarDates';
import { formatMoney } from './moneyFormat';

// Within this distance from today, a date without its year is unambiguous.
const YEARLESS_DAY_COUNT = 180;

/** Returns the display formatters for one locale and one value of `today`. */
export function createFormatters(languageTag, today) {
  // An Intl.DateTimeFormat keeps the time zone in which it was constructed. A calendar date has no
  // time zone, so it is parsed and formatted in the same fixed one.
  const dateOptions = { day: 'numeric', month: 'short', timeZone: 'UTC' };
  const yearlessFormat = new Intl.DateTimeFormat(languageTag, dateOptions);
  const fullFormat = new Intl.DateTimeFormat(languageTag, { ...dateOptions, year: 'numeric' });

  const formatDate = (calendarDate) => fullFormat.format(new Date(calendarDate));

  function formatShortDate(calendarDate) {
    const isNear = Math.abs(countDaysBetween(today, calendarDate)) <= YEARLESS_DAY_COUNT;
    return (isNear ? yearlessFormat : fullFormat).format(new Date(calendarDate));
  }

  const formatRelativeDate = (calendarDate) =>
    calendarDate === today ? 'today' : formatShortDate(calendarDate);

  function formatTimestamp(timestamp) {
    const timeOptions = { hour: 'numeric', minute: '2-digit' };
    const time = new Date(timestamp).toLocaleTimeString(languageTag, timeOptions);
    return `${formatRelativeDate(toCalendarDate(timestamp))} at ${time}`;
  }

  return {
    today,
    formatDate,
    formatShortDate,
    formatRelativeDate,
    formatTimestamp,
    formatMoney: (amountMinor, unit) => formatMoney(amountMinor, unit, languageTag),
    formatCount: (count) => count.toLocaleString(languageTag),
  };
}
