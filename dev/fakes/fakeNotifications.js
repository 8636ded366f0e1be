import { MAX_SCHEDULED_REMINDERS } from '../../src/constants/reminders';

/**
 * An in-memory notification center that delivers nothing by itself.
 * `system` is the device's state: change `permission`, `promptResult` or `timeZone` on it.
 * `permission` is 'requestable', 'granted' or 'denied'.
 * Set `faults.METHOD_NAME` to an Error to fail that method.
 */
export function createFakeNotifications({
  permission = 'requestable',
  promptResult = 'granted',
  faults = {},
} = {}) {
  const system = { permission, promptResult, promptCount: 0, timeZone: 'UTC' };
  const remindersById = new Map();
  let tapListener = null;
  let unhandledReturnId = null;

  function applyFault(methodName) {
    if (faults[methodName]) {
      throw faults[methodName];
    }
  }

  function emitTap() {
    if (tapListener && unhandledReturnId) {
      const returnId = unhandledReturnId;
      unhandledReturnId = null;
      tapListener(returnId);
    }
  }

  return {
    system,
    faults,
    remindersById,
    getTimeZone: () => system.timeZone,
    async getPermission() {
      applyFault('getPermission');
      return system.permission;
    },
    async requestPermission() {
      applyFault('requestPermission');
      if (system.permission === 'requestable') {
        system.promptCount += 1;
        system.permission = system.promptResult;
      }
      return system.permission;
    },
    async listScheduled() {
      applyFault('listScheduled');
      return [...remindersById].map(([id, reminder]) => ({ id, reminder, isStale: false }));
    },
    async schedule(reminder) {
      applyFault('schedule');
      // iOS discards requests past its limit without an error.
      if (remindersById.has(reminder.id) || remindersById.size < MAX_SCHEDULED_REMINDERS) {
        remindersById.set(reminder.id, { ...reminder });
      }
    },
    async cancel(id) {
      applyFault('cancel');
      remindersById.delete(id);
    },
    subscribeToTaps(listener) {
      tapListener = listener;
      emitTap();
      return () => {
        tapListener = null;
      };
    },
    /** A tap before the app has subscribed is the tap that launches the app. */
    simulateTap(returnId) {
      unhandledReturnId = returnId;
      emitTap();
    },
  };
}
