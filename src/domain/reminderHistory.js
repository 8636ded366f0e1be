// After westward travel, 9:00 on a date can come twice. The history maps each planned date to the
// timestamp of its reminders, so that a date whose reminders have fired is not scheduled again.
import { createDeviceTimestampGetter } from './zonedTime';

// Longer than the largest difference between two time zones.
const RETENTION_MS = 2 * 24 * 60 * 60 * 1000;

export function hasFiredOn(history, date, now) {
  return date in history && history[date] <= now;
}

/** Returns the history that follows `history` once `reminders` are planned at `now`. */
export function updateReminderHistory(history, reminders, now) {
  const getTimestamp = createDeviceTimestampGetter();
  const nextHistory = {};
  for (const { date, hour } of reminders) {
    nextHistory[date] ??= getTimestamp({ date, hour });
  }
  for (const [date, timestamp] of Object.entries(history)) {
    if (timestamp <= now && now - timestamp < RETENTION_MS) {
      nextHistory[date] = timestamp;
    }
  }
  return nextHistory;
}
