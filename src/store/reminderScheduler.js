import { reconcileReminders } from './reconcileReminders';
import { selectReminderStatus, setReminderStatus } from './reminderStatusSlice';
import { selectSettings } from './settings';
import { selectFormatters } from './viewSlice';

// Keeps planning out of an edit's frame and transition, and combines a burst of changes.
export const RECONCILE_DELAY_MS = 400;
export const RETRY_DELAY_MS = 15_000;

const selectPlanInputs = (state) => [
  state.returnItems,
  selectSettings(state).areRemindersEnabled,
  // Changes when a permission prompt is answered.
  selectReminderStatus(state).isRequestingPermission,
  // Changes with the locale and at midnight.
  selectFormatters(state),
];

/**
 * Keeps the system's pending notifications in line with the loaded `store`, one pass at a time.
 * Returns a function that stops it.
 */
export function startReminderScheduler(store, { appState }) {
  let planInputs = selectPlanInputs(store.getState());
  let delayTimer = null;
  let retryTimer = null;
  let isRunning = false;
  let isPassRequested = false;
  let isStopped = false;

  async function runPass() {
    clearTimeout(retryTimer);
    const hasScheduleError = await store.dispatch(reconcileReminders()).then(
      () => false,
      () => true,
    );
    store.dispatch(setReminderStatus({ hasScheduleError }));
    if (hasScheduleError && !isStopped) {
      retryTimer = setTimeout(requestPass, RETRY_DELAY_MS);
    }
  }

  async function requestPass() {
    clearTimeout(delayTimer);
    delayTimer = null;
    isPassRequested = true;
    if (isRunning) {
      return;
    }
    isRunning = true;
    while (isPassRequested && !isStopped) {
      isPassRequested = false;
      await runPass();
    }
    isRunning = false;
  }

  const unsubscribeFromStore = store.subscribe(() => {
    const previousInputs = planInputs;
    planInputs = selectPlanInputs(store.getState());
    if (planInputs.some((input, index) => input !== previousInputs[index])) {
      delayTimer ??= setTimeout(requestPass, RECONCILE_DELAY_MS);
    }
  });
  // The permission and the time zone change outside the app, and timers stop in the background.
  const unsubscribeFromAppState = appState.subscribe(requestPass);
  requestPass();

  return function stopReminderScheduler() {
    isStopped = true;
    clearTimeout(delayTimer);
    clearTimeout(retryTimer);
    unsubscribeFromStore();
    unsubscribeFromAppState();
  };
}
