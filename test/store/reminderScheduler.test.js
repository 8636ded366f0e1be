/** @jest-environment ./test/support/timeZoneEnvironment.js */
import { createFakeAppState } from '../../dev/fakes/fakeAppState';
import { createFakeNotifications } from '../../dev/fakes/fakeNotifications';
import { addCalendarDays } from '../../src/domain/calendarDates';
import {
  RECONCILE_DELAY_MS,
  RETRY_DELAY_MS,
  startReminderScheduler,
} from '../../src/store/reminderScheduler';
import { selectReminderStatus } from '../../src/store/reminderStatusSlice';
import { deleteReturnItem, updateReturnItem } from '../../src/store/returnThunks';
import { updateSettings } from '../../src/store/settings';
import { changeTables } from '../../src/store/tables';
import { createSeededStorage, loadStore } from '../support/loadStore';
import { buildReturnItem } from '../support/recordBuilders';

const jacket = buildReturnItem({ returnDeadline: '2027-01-20' });
const lamp = buildReturnItem({ title: 'Desk lamp', status: 'sent', sentAt: '2027-01-08' });

let store;
let appState;
let notifications;
let stopScheduler;

const waitForPass = () => jest.advanceTimersByTimeAsync(RECONCILE_DELAY_MS);

const getSchedule = () =>
  [...notifications.remindersById.values()].map(({ date, title }) => `${date} ${title}`).sort();

async function startScheduler(returnItems = [jacket, lamp]) {
  store = await loadStore({ storage: createSeededStorage({ returnItems }), notifications });
  stopScheduler = startReminderScheduler(store, { appState });
  await waitForPass();
  jest.clearAllMocks();
}

function editReturn(returnItem, changes) {
  store.dispatch(updateReturnItem(returnItem.id, changes));
  return waitForPass();
}

function enterForeground() {
  appState.setState('active');
  return waitForPass();
}

beforeEach(() => {
  global.setTimeZone('Asia/Tokyo');
  jest.useFakeTimers({ now: new Date('2027-01-10T12:00') });
  appState = createFakeAppState();
  notifications = createFakeNotifications({ permission: 'granted' });
  ['listScheduled', 'schedule', 'cancel'].forEach((name) => jest.spyOn(notifications, name));
});

afterEach(() => {
  stopScheduler();
  jest.useRealTimers();
});

describe('following changes', () => {
  test('launch schedules the stored returns', async () => {
    await startScheduler();
    expect(getSchedule()).toEqual([
      '2027-01-17 3 days left: Blue jacket',
      '2027-01-20 Last day: Blue jacket',
      '2027-01-22 No refund yet: Desk lamp',
    ]);
  });

  test('a new deadline replaces the previous reminders', async () => {
    await startScheduler([jacket]);
    await editReturn(jacket, { returnDeadline: '2027-01-12' });
    expect(getSchedule()).toEqual(['2027-01-12 Last day: Blue jacket']);
  });

  test('a record from another device is scheduled', async () => {
    await startScheduler([]);
    store.dispatch(changeTables({ returnItems: { [lamp.id]: lamp } }));
    await waitForPass();
    expect(getSchedule()).toEqual(['2027-01-22 No refund yet: Desk lamp']);
  });

  test('a deletion cancels the reminders of that return', async () => {
    await startScheduler();
    store.dispatch(deleteReturnItem(jacket.id));
    await waitForPass();
    expect(getSchedule()).toEqual(['2027-01-22 No refund yet: Desk lamp']);
  });

  test('a time zone change moves every reminder to the new time zone', async () => {
    await startScheduler();
    notifications.system.timeZone = 'Asia/Tokyo';
    await enterForeground();
    const timeZones = [...notifications.remindersById.values()].map(({ timeZone }) => timeZone);
    expect(timeZones).toEqual(['Asia/Tokyo', 'Asia/Tokyo', 'Asia/Tokyo']);
  });

  test('turning reminders off cancels all of them', async () => {
    await startScheduler();
    store.dispatch(updateSettings({ areRemindersEnabled: false }));
    await waitForPass();
    expect(getSchedule()).toEqual([]);
  });

  test('an edit is scheduled at once when the app enters the background', async () => {
    await startScheduler([lamp]);
    store.dispatch(updateReturnItem(lamp.id, { title: 'Floor lamp' }));
    appState.setState('background');
    await jest.advanceTimersByTimeAsync(0);
    expect(getSchedule()).toEqual(['2027-01-22 No refund yet: Floor lamp']);
  });

  test('a sooner reminder displaces the last of 64', async () => {
    const sentReturns = Array.from({ length: 64 }, (_, index) =>
      buildReturnItem({ status: 'sent', sentAt: addCalendarDays('2027-01-01', index % 9) }),
    );
    await startScheduler([...sentReturns, { ...jacket, returnDeadline: null }]);
    await editReturn(jacket, { returnDeadline: '2027-01-11' });
    expect(getSchedule()).toHaveLength(64);
    expect(getSchedule()[0]).toBe('2027-01-11 Last day: Blue jacket');
  });
});

describe('changing only what differs', () => {
  test('a reminder that the system lost is scheduled again', async () => {
    await startScheduler([lamp]);
    notifications.remindersById.clear();
    await enterForeground();
    expect(getSchedule()).toEqual(['2027-01-22 No refund yet: Desk lamp']);
  });

  test('an edit of the notes schedules and cancels nothing', async () => {
    await startScheduler();
    await editReturn(jacket, { notes: 'Too small' });
    expect(notifications.schedule).not.toHaveBeenCalled();
    expect(notifications.cancel).not.toHaveBeenCalled();
  });

  test('a new title schedules only that return again', async () => {
    await startScheduler();
    await editReturn(lamp, { title: 'Floor lamp' });
    expect(notifications.schedule.mock.calls).toEqual([
      [expect.objectContaining({ title: 'No refund yet: Floor lamp' })],
    ]);
  });

  test('a stale entry is scheduled again', async () => {
    await startScheduler([lamp]);
    const [entry] = await notifications.listScheduled();
    notifications.listScheduled.mockResolvedValueOnce([{ ...entry, isStale: true }]);
    await enterForeground();
    expect(notifications.schedule.mock.calls).toEqual([[entry.reminder]]);
  });
});

describe('a reminder that is still pending after its time', () => {
  beforeEach(async () => {
    await startScheduler([lamp]);
    jest.setSystemTime(new Date('2027-01-22T09:20'));
  });

  test('stays on its day', async () => {
    await enterForeground();
    expect(getSchedule()).toEqual(['2027-01-22 No refund yet: Desk lamp']);
  });

  test('is canceled when the refund arrives', async () => {
    await editReturn(lamp, { status: 'refunded' });
    expect(getSchedule()).toEqual([]);
  });

  test('is canceled on the next day', async () => {
    jest.setSystemTime(new Date('2027-01-23T08:00'));
    await enterForeground();
    expect(getSchedule()).toEqual([]);
  });
});

describe('after travel from Tokyo to Los Angeles, where 9:00 comes again', () => {
  async function arriveInLosAngeles() {
    global.setTimeZone('America/Los_Angeles');
    notifications.system.timeZone = 'America/Los_Angeles';
    jest.setSystemTime(new Date('2027-01-17T06:00'));
    await enterForeground();
  }

  test('a reminder that fired in Tokyo is not scheduled again', async () => {
    await startScheduler([jacket]);
    jest.setSystemTime(new Date('2027-01-17T09:05'));
    notifications.remindersById.delete(`${jacket.id}:deadlineSoon`);
    await enterForeground();
    await arriveInLosAngeles();
    await enterForeground();
    expect(getSchedule()).toEqual(['2027-01-20 Last day: Blue jacket']);
  });

  test('a reminder that has not fired moves to Los Angeles', async () => {
    await startScheduler([jacket]);
    await arriveInLosAngeles();
    expect(notifications.remindersById.get(`${jacket.id}:deadlineSoon`)).toMatchObject({
      date: '2027-01-17',
      timeZone: 'America/Los_Angeles',
    });
  });
});

describe('passes', () => {
  test('a burst of edits causes one pass, after the frame of the edits', async () => {
    await startScheduler();
    ['A', 'B', 'C'].forEach((title) => store.dispatch(updateReturnItem(lamp.id, { title })));
    await jest.advanceTimersByTimeAsync(16);
    expect(notifications.listScheduled).toHaveBeenCalledTimes(0);
    await waitForPass();
    expect(notifications.listScheduled).toHaveBeenCalledTimes(1);
  });

  test('an edit during a pass waits for that pass and is then applied', async () => {
    await startScheduler([lamp]);
    let finishScheduling;
    notifications.schedule.mockReturnValueOnce(
      new Promise((resolve) => {
        finishScheduling = resolve;
      }),
    );
    await editReturn(lamp, { title: 'Floor lamp' });
    await editReturn(lamp, { title: 'Wall lamp' });
    expect(notifications.listScheduled).toHaveBeenCalledTimes(1);
    finishScheduling();
    await jest.advanceTimersByTimeAsync(0);
    expect(getSchedule()).toEqual(['2027-01-22 No refund yet: Wall lamp']);
  });

  test.each(['getPermission', 'listScheduled', 'schedule', 'cancel'])(
    'a failure of %s is reported and retried',
    async (methodName) => {
      await startScheduler([jacket]);
      notifications.faults[methodName] = new Error('Notification service unavailable');
      await editReturn(jacket, { returnDeadline: '2027-01-12' });
      expect(selectReminderStatus(store.getState()).hasScheduleError).toBe(true);
      notifications.faults[methodName] = null;
      await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);
      expect(selectReminderStatus(store.getState()).hasScheduleError).toBe(false);
      expect(getSchedule()).toEqual(['2027-01-12 Last day: Blue jacket']);
    },
  );

  test('one rejected reminder does not block the others', async () => {
    await startScheduler([]);
    notifications.schedule.mockRejectedValueOnce(new Error('Invalid request'));
    store.dispatch(changeTables({ returnItems: { [jacket.id]: jacket } }));
    await waitForPass();
    expect(getSchedule()).toEqual(['2027-01-20 Last day: Blue jacket']);
  });

  test('a stopped scheduler runs no pass', async () => {
    await startScheduler();
    store.dispatch(deleteReturnItem(jacket.id));
    stopScheduler();
    await enterForeground();
    expect(notifications.listScheduled).not.toHaveBeenCalled();
  });
});
