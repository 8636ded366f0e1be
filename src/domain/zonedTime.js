// Hermes caches the time zone of Date until the process ends, so local Date arithmetic is wrong
// after travel. Intl converts with an explicit time zone.
const formatsByTimeZone = new Map();

function getWallClockFormat(timeZone) {
  if (!formatsByTimeZone.has(timeZone)) {
    const format = new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
      hour12: false,
    });
    formatsByTimeZone.set(timeZone, format);
  }
  return formatsByTimeZone.get(timeZone);
}

function getUtcOffsetMs(timestamp, timeZone) {
  const wallClockText = getWallClockFormat(timeZone).format(timestamp);
  const [month, day, year, hour, minute] = wallClockText.match(/\d+/g).map(Number);
  // With `hour12: false`, some engines write midnight as 24.
  return Date.UTC(year, month - 1, day, hour % 24, minute) - timestamp;
}

/** Returns the timestamp at which clocks in the IANA `timeZone` show `hour`:00 on `date`. */
export function getZonedTimestamp({ date, hour, timeZone }) {
  const [year, month, day] = date.split('-').map(Number);
  const utcTimestamp = Date.UTC(year, month - 1, day, hour);
  // The first estimate can lie on the other side of a daylight-saving change.
  const estimatedTimestamp = utcTimestamp - getUtcOffsetMs(utcTimestamp, timeZone);
  return utcTimestamp - getUtcOffsetMs(estimatedTimestamp, timeZone);
}
