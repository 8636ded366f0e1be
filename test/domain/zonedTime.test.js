import { getZonedTimestamp } from '../../src/domain/zonedTime';

test.each([
  ['UTC', '2027-01-15', '2027-01-15T09:00Z'],
  ['Asia/Kathmandu', '2027-01-15', '2027-01-15T09:00+05:45'],
  ['Pacific/Kiritimati', '2027-01-01', '2027-01-01T09:00+14:00'],
  // 9:00 UTC is local midnight.
  ['America/Anchorage', '2027-01-15', '2027-01-15T09:00-09:00'],
  ['America/Los_Angeles', '2027-03-13', '2027-03-13T09:00-08:00'],
  ['America/Los_Angeles', '2027-03-14', '2027-03-14T09:00-07:00'],
  ['America/Los_Angeles', '2027-11-07', '2027-11-07T09:00-08:00'],
  ['Pacific/Auckland', '2027-04-03', '2027-04-03T09:00+13:00'],
  ['Pacific/Auckland', '2027-04-04', '2027-04-04T09:00+12:00'],
  ['Europe/Berlin', '2028-02-29', '2028-02-29T09:00+01:00'],
])('getZonedTimestamp resolves 9:00 in %s on %s', (timeZone, date, expectedTime) => {
  expect(getZonedTimestamp({ date, hour: 9, timeZone })).toBe(Date.parse(expectedTime));
});
