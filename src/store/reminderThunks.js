import { hasReminders } from '../domain/reminderPlan';
import { selectReturnItem } from './recordSelectors';
import { selectReminderStatus, setReminderStatus } from './reminderStatusSlice';
import { selectSettings, updateSettings } from './settings';

function requestPermission() {
  return async (dispatch, getState, { services }) => {
    const status = selectReminderStatus(getState());
    if (status.permission === 'granted' || status.isRequestingPermission) {
      return;
    }
    dispatch(setReminderStatus({ isRequestingPermission: true }));
    try {
      const permission = await services.notifications.requestPermission();
      dispatch(setReminderStatus({ permission, isRequestingPermission: false }));
      // Android reports "never asked" and "declined once" alike, so the answer is stored.
      dispatch(updateSettings({ hasDeclinedReminders: permission !== 'granted' }));
    } catch {
      // The switch stays off, and the next save or toggle repeats the request.
      dispatch(setReminderStatus({ isRequestingPermission: false }));
    }
  };
}

/** Call after the user saves or advances a return. Prompts when that return needs reminders. */
export function offerReminders(returnId) {
  return async (dispatch, getState) => {
    const returnItem = selectReturnItem(getState(), returnId);
    const { areRemindersEnabled, hasDeclinedReminders } = selectSettings(getState());
    if (areRemindersEnabled && !hasDeclinedReminders && returnItem && hasReminders(returnItem)) {
      await dispatch(requestPermission());
    }
  };
}

export function setRemindersEnabled(areRemindersEnabled) {
  return async (dispatch) => {
    dispatch(updateSettings({ areRemindersEnabled }));
    if (areRemindersEnabled) {
      await dispatch(requestPermission());
    }
  };
}
