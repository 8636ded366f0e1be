/** Local hour of the day at which every reminder is delivered. */
export const REMINDER_HOUR = 9;

/** iOS keeps at most 64 pending notifications per app. */
export const MAX_SCHEDULED_REMINDERS = 64;
