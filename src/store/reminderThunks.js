import { hasReminders } from '../domain/reminderPlan';
import { selectLiveReturnItems, selectReturnItem } from './recordSelectors';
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

function offerRemindersFor(returnItems) {
  return async (dispatch, getState) => {
    const { areRemindersEnabled, hasDeclinedReminders } = selectSettings(getState());
    if (areRemindersEnabled && !hasDeclinedReminders && returnItems.some(hasReminders)) {
      await dispatch(requestPermission());
    }
  };
}

/** Call after the user saves or advances a return. Prompts when that return needs reminders. */
export function offerReminders(returnId) {
  return (dispatch, getState) =>
    dispatch(offerRemindersFor([selectReturnItem(getState(), returnId)].filter(Boolean)));
}

/** Prompts when any return needs reminders. */
export function offerRemindersAfterRestore() {
  return (dispatch, getState) => dispatch(offerRemindersFor(selectLiveReturnItems(getState())));
}

export function setRemindersEnabled(areRemindersEnabled) {
  return async (dispatch) => {
    dispatch(updateSettings({ areRemindersEnabled }));
    if (areRemindersEnabled) {
      await dispatch(requestPermission());
    }
  };
}
