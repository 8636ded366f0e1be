import { EDIT_SYNC_DELAY_MS, POLL_INTERVAL_MS } from '../constants/sync';

/**
 * Calls `runSync` on each trigger, one call at a time. `runSync` resolves to the time at which it
 * needs to run again. `onBackground` runs when the app leaves the foreground.
 */
export function createSyncScheduler({ store, services, runSync, onBackground }) {
  const { appState, clock, cloudDrive } = services;
  let unsubscribers = null;
  let lastSync = Promise.resolve();
  let waitingSync = null;
  let editTimer = null;
  let pollTimer = null;

  function schedulePoll(nextAttemptAt) {
    if (unsubscribers && appState.getState() !== 'background') {
      const delayMs = Math.min(POLL_INTERVAL_MS, Math.max(0, nextAttemptAt - clock.now()));
      pollTimer = setTimeout(requestSync, delayMs);
    }
  }

  function cancelEditTimer() {
    clearTimeout(editTimer);
    editTimer = null;
  }

  /** Resolves after a sync that began after this call. Requests during a sync share the next one. */
  function requestSync() {
    waitingSync ??= lastSync.then(async () => {
      waitingSync = null;
      clearTimeout(pollTimer);
      if (unsubscribers) {
        schedulePoll(await runSync());
      }
    });
    lastSync = waitingSync;
    return lastSync;
  }

  function syncEdits() {
    cancelEditTimer();
    requestSync();
  }

  function subscribeToEdits() {
    let knownEditCount = store.getState().syncStatus.localEditCount;
    return store.subscribe(() => {
      const { localEditCount } = store.getState().syncStatus;
      if (localEditCount !== knownEditCount) {
        knownEditCount = localEditCount;
        cancelEditTimer();
        editTimer = setTimeout(syncEdits, EDIT_SYNC_DELAY_MS);
      }
    });
  }

  function handleAppState(state) {
    if (state === 'active') {
      requestSync();
    } else if (state === 'background') {
      clearTimeout(pollTimer);
      onBackground();
      // The system may suspend the app before the edit delay ends.
      if (editTimer !== null) {
        syncEdits();
      }
    }
  }

  function start() {
    unsubscribers ??= [
      subscribeToEdits(),
      appState.subscribe(handleAppState),
      cloudDrive.subscribe(requestSync),
    ];
    requestSync();
  }

  function stop() {
    unsubscribers?.forEach((unsubscribe) => unsubscribe());
    unsubscribers = null;
    cancelEditTimer();
    clearTimeout(pollTimer);
  }

  return { start, stop, requestSync };
}
