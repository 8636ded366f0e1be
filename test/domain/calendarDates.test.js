/** @jest-environment ./test/support/timeZoneEnvironment.js */
import {
  addCalendarDays,
  countDaysBetween,
  isCalendarDate,
  toCalendarDate,
} from '../../src/domain/calendarDates';
import { createFormatters } from '../../src/domain/formatters';

test.each([
  ['Pacific/Auckland', '2027-01-11'],
  ['UTC', '2027-01-10'],
  ['Pacific/Honolulu', '2027-01-10'],
])('23:00 UTC on 10 January is, in %s, %s', (timeZone, expectedDate) => {
  setTimeZone(timeZone);
  expect(toCalendarDate(Date.UTC(2027, 0, 10, 23))).toBe(expectedDate);
});

test('01:00 UTC is still the previous day west of UTC', () => {
  setTimeZone('America/Los_Angeles');
  expect(toCalendarDate(Date.UTC(2027, 0, 10, 1))).toBe('2027-01-09');
});

// The zone's clocks change between each pair of dates. Santiago skips midnight itself.
describe.each([
  ['America/Los_Angeles', '2027-03-13', '2027-03-15'],
  ['Europe/Berlin', '2027-10-30', '2027-11-01'],
  ['Pacific/Auckland', '2027-04-03', '2027-04-05'],
  ['America/Santiago', '2027-09-04', '2027-09-06'],
])('across a daylight-saving change in %s', (timeZone, dayBefore, dayAfter) => {
  beforeEach(() => setTimeZone(timeZone));

  test('addCalendarDays counts calendar days', () => {
    expect(addCalendarDays(dayBefore, 2)).toBe(dayAfter);
  });

  test('countDaysBetween counts calendar days', () => {
    expect(countDaysBetween(dayBefore, dayAfter)).toBe(2);
  });

  test('formatDate shows the stored day', () => {
    expect(createFormatters('en-GB', dayBefore).formatDate('2027-01-01')).toBe('1 Jan 2027');
  });
});

test.each([
  ['2028-02-29', true],
  ['2027-02-29', false],
  ['2027-13-01', false],
  ['2027-1-1', false],
  ['2027-01-01T00:00:00Z', false],
  [20270101, false],
])('isCalendarDate(%j) is %s', (value, expectedResult) => {
  expect(isCalendarDate(value)).toBe(expectedResult);
});

test.each([
  ['2026-12-09', '9 Dec'],
  ['2026-01-09', '9 Jan 2026'],
])('formatShortDate shows %s as "%s"', (date, expectedText) => {
  expect(createFormatters('en-GB', '2027-01-10').formatShortDate(date)).toBe(expectedText);
});
