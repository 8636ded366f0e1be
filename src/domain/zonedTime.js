// Hermes caches the time zone of Date until the process ends, so local Date arithmetic is wrong
// after travel. These conversions go through Intl, which asks the system.
const formatsByTimeZone = new Map();

/** An undefined `timeZone` means the device's zone at the time of this call. */
function createWallClockFormat(timeZone) {
  return new Intl.DateTimeFormat('en-US', {
    timeZone,
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
    hour12: false,
  });
}

/** Returns the Date whose UTC fields are what the clocks of `format` show at `timestamp`. */
function readWallClock(format, timestamp) {
  const [month, day, year, hour, minute] = format.format(timestamp).match(/\d+/g).map(Number);
  // With `hour12: false`, some engines write midnight as 24.
  return new Date(Date.UTC(year, month - 1, day, hour % 24, minute));
}

/** Returns the calendar `date` and the `hour` of `timestamp` in the device's current time zone. */
export function getDeviceTime(timestamp) {
  const wallClock = readWallClock(createWallClockFormat(), timestamp);
  return { date: wallClock.toISOString().slice(0, 10), hour: wallClock.getUTCHours() };
}

function findTimestamp(format, { date, hour }) {
  const getUtcOffsetMs = (timestamp) => readWallClock(format, timestamp) - timestamp;
  const [year, month, day] = date.split('-').map(Number);
  const utcTimestamp = Date.UTC(year, month - 1, day, hour);
  // The first estimate can lie on the other side of a daylight-saving change.
  const estimatedTimestamp = utcTimestamp - getUtcOffsetMs(utcTimestamp);
  return utcTimestamp - getUtcOffsetMs(estimatedTimestamp);
}

/** Returns the timestamp at which clocks in the IANA `timeZone` show `hour`:00 on `date`. */
export function getZonedTimestamp({ date, hour, timeZone }) {
  if (!formatsByTimeZone.has(timeZone)) {
    formatsByTimeZone.set(timeZone, createWallClockFormat(timeZone));
  }
  return findTimestamp(formatsByTimeZone.get(timeZone), { date, hour });
}

/** Returns `getZonedTimestamp` for the device's time zone at the time of this call. */
export function createDeviceTimestampGetter() {
  const format = createWallClockFormat();
  return (dateAndHour) => findTimestamp(format, dateAndHour);
}
