import { hasFiredOn, updateReminderHistory } from '../domain/reminderHistory';
import { isReminderDue, planReminders } from '../domain/reminderPlan';
import { selectLiveReturnItems, selectReturnItem } from './recordSelectors';
import { setReminderStatus } from './reminderStatusSlice';
import { selectSettings, updateSettings } from './settings';
import { selectFormatters } from './viewSlice';

const selectHistory = (state) => selectSettings(state).reminderHistory;

function isUpToDate(entry, reminder) {
  return (
    !entry.isStale &&
    Object.keys(reminder).every((field) => entry.reminder[field] === reminder[field])
  );
}

function computeChanges(state, entries, { now, timeZone }) {
  const reminders = planReminders(selectLiveReturnItems(state), {
    now,
    formatters: selectFormatters(state),
  }).map((reminder) => ({ ...reminder, timeZone }));
  const plannedIds = new Set(reminders.map(({ id }) => id));
  const entriesById = new Map(entries.map((entry) => [entry.id, entry]));
  const history = selectHistory(state);

  // Android's inexact alarms can fire after their time, and canceling one would lose its reminder.
  function isAwaitingDelivery({ reminder }) {
    const returnItem = selectReturnItem(state, reminder.returnId);
    return returnItem !== undefined && isReminderDue(reminder, returnItem, now);
  }

  function needsScheduling(reminder) {
    const entry = entriesById.get(reminder.id);
    return entry ? !isUpToDate(entry, reminder) : !hasFiredOn(history, reminder.date, now);
  }

  return {
    entriesToCancel: entries.filter(
      (entry) => !plannedIds.has(entry.id) && !isAwaitingDelivery(entry),
    ),
    remindersToSchedule: reminders.filter(needsScheduling),
    reminderHistory: updateReminderHistory(history, reminders, now),
  };
}

/**
 * Makes the system's pending notifications equal to the plan, changing only those that differ.
 * Rejects with the first error, after it has attempted every change.
 */
export function reconcileReminders() {
  return async (dispatch, getState, { services }) => {
    const { notifications, clock } = services;
    const permission = await notifications.getPermission();
    dispatch(setReminderStatus({ permission }));
    const entries = await notifications.listScheduled();

    const state = getState();
    const isActive = permission === 'granted' && selectSettings(state).areRemindersEnabled;
    const { entriesToCancel, remindersToSchedule, reminderHistory } = isActive
      ? computeChanges(state, entries, { now: clock.now(), timeZone: notifications.getTimeZone() })
      : { entriesToCancel: entries, remindersToSchedule: [], reminderHistory: {} };

    if (JSON.stringify(reminderHistory) !== JSON.stringify(selectHistory(state))) {
      dispatch(updateSettings({ reminderHistory }));
    }

    // Cancellations go first, so that the count never passes the limit of iOS.
    const errors = [];
    for (const { id } of entriesToCancel) {
      await notifications.cancel(id).catch((error) => errors.push(error));
    }
    for (const reminder of remindersToSchedule) {
      await notifications.schedule(reminder).catch((error) => errors.push(error));
    }
    if (errors.length > 0) {
      throw errors[0];
    }
  };
}
