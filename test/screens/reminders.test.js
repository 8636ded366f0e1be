import { act, screen } from '@testing-library/react-native';
import { createFakeNotifications } from '../../dev/fakes/fakeNotifications';
import { RECONCILE_DELAY_MS, RETRY_DELAY_MS } from '../../src/store/reminderScheduler';
import { buildReturnItem } from '../support/recordBuilders';
import { advanceTime, renderApp } from '../support/renderApp';
import {
  answerDialog,
  openReturn,
  openSettings,
  pressButton,
  setAppState,
  swipeRow,
  toggleSwitch,
  typeText,
} from '../support/userActions';

const jacket = buildReturnItem({ returnDeadline: '2027-01-20', notes: 'Sleeves too short' });
const lamp = buildReturnItem({ title: 'Desk lamp', notes: 'Shade is cracked' });

let notifications;

function launchApp({ permission, promptResult, returnItems = [jacket, lamp] } = {}) {
  notifications = createFakeNotifications({ permission, promptResult });
  return renderApp({ returnItems, services: { notifications } });
}

async function waitForSchedule() {
  await advanceTime(RECONCILE_DELAY_MS);
  return [...notifications.remindersById.values()].map(({ date, title }) => `${date} ${title}`);
}

async function addReturn({ hasDeadline }) {
  await pressButton('Add return');
  await typeText('Title', 'Kettle');
  if (hasDeadline) {
    await pressButton('Deadline 14 days from today');
  }
  await pressButton('Save');
}

async function tapReminder(returnId) {
  await act(async () => notifications.simulateTap(returnId));
  await advanceTime();
}

const querySwitch = () => screen.queryByRole('switch', { name: 'Reminders' });

describe('the permission prompt', () => {
  test('does not appear at launch, although a return has a deadline', async () => {
    await launchApp();
    await advanceTime(RECONCILE_DELAY_MS);
    expect(notifications.system.promptCount).toBe(0);
  });

  test('does not appear for a return without a deadline', async () => {
    await launchApp();
    await addReturn({ hasDeadline: false });
    expect(notifications.system.promptCount).toBe(0);
  });

  test('appears when a deadline is saved, and allowing it schedules that deadline', async () => {
    await launchApp({ returnItems: [lamp] });
    await addReturn({ hasDeadline: true });
    expect(notifications.system.promptCount).toBe(1);
    expect(await waitForSchedule()).toEqual([
      '2027-01-21 3 days left: Kettle',
      '2027-01-24 Last day: Kettle',
    ]);
  });

  test('appears when a return is sent, and allowing it schedules the late refund', async () => {
    await launchApp({ returnItems: [lamp] });
    await swipeRow(lamp.id, 150);
    expect(notifications.system.promptCount).toBe(1);
    expect(await waitForSchedule()).toEqual(['2027-01-24 No refund yet: Desk lamp']);
  });

  test('appears once when two returns are sent before it is answered', async () => {
    await launchApp();
    jest.spyOn(notifications, 'requestPermission').mockReturnValue(new Promise(() => {}));
    await swipeRow(lamp.id, 150);
    await swipeRow(jacket.id, 150);
    expect(notifications.requestPermission).toHaveBeenCalledTimes(1);
  });

  test('does not return after a refusal, even where Android would allow it', async () => {
    const app = await launchApp({ promptResult: 'requestable' });
    await swipeRow(lamp.id, 150);
    await app.restart();
    await addReturn({ hasDeadline: true });
    expect(notifications.system.promptCount).toBe(1);
  });

  test('appears at the next save when the request failed', async () => {
    await launchApp();
    notifications.faults.requestPermission = new Error('No current activity');
    await swipeRow(lamp.id, 150);
    notifications.faults.requestPermission = null;
    await addReturn({ hasDeadline: true });
    expect(notifications.system.promptCount).toBe(1);
  });

  test('does not appear while reminders are turned off', async () => {
    notifications = createFakeNotifications();
    await renderApp({
      returnItems: [lamp],
      settings: { areRemindersEnabled: false },
      services: { notifications },
    });
    await swipeRow(lamp.id, 150);
    expect(notifications.system.promptCount).toBe(0);
  });
});

describe('the schedule', () => {
  test('sending a return replaces its deadline reminders', async () => {
    await launchApp({ permission: 'granted' });
    await swipeRow(jacket.id, 150);
    expect(await waitForSchedule()).toEqual(['2027-01-24 No refund yet: Blue jacket']);
  });

  test('Undo brings the deadline reminders back', async () => {
    await launchApp({ permission: 'granted' });
    await swipeRow(jacket.id, 150);
    await waitForSchedule();
    await pressButton('Undo');
    expect(await waitForSchedule()).toEqual([
      '2027-01-17 3 days left: Blue jacket',
      '2027-01-20 Last day: Blue jacket',
    ]);
  });

  test('a restart schedules nothing again', async () => {
    const app = await launchApp({ permission: 'granted' });
    jest.spyOn(notifications, 'schedule');
    await app.restart();
    expect(await waitForSchedule()).toHaveLength(2);
    expect(notifications.schedule).not.toHaveBeenCalled();
  });
});

describe('the Settings row', () => {
  async function launchIntoSettings(options) {
    const app = await launchApp(options);
    await openSettings();
    return app;
  }

  test('is off until the permission is granted', async () => {
    await launchIntoSettings();
    expect(querySwitch()).not.toBeChecked();
  });

  test('turning it on asks for the permission and schedules the reminders', async () => {
    await launchIntoSettings();
    await toggleSwitch('Reminders');
    expect(querySwitch()).toBeChecked();
    expect(await waitForSchedule()).toHaveLength(2);
  });

  test('returns to off when the prompt is dismissed', async () => {
    await launchIntoSettings({ promptResult: 'requestable' });
    await toggleSwitch('Reminders');
    expect(querySwitch()).not.toBeChecked();
  });

  test('turning it off cancels the reminders and lasts through a restart', async () => {
    const app = await launchIntoSettings({ permission: 'granted' });
    await toggleSwitch('Reminders');
    expect(await waitForSchedule()).toEqual([]);
    await app.restart();
    await openSettings();
    expect(querySwitch()).not.toBeChecked();
  });

  test('offers Open Settings in place of the switch after a refusal', async () => {
    const { services } = await launchIntoSettings({ promptResult: 'denied' });
    await toggleSwitch('Reminders');
    expect(querySwitch()).toBeNull();
    await pressButton('Open Settings');
    expect(services.systemSettings.open).toHaveBeenCalledTimes(1);
  });

  test('turns on when the user comes back with the permission granted', async () => {
    const { services } = await launchIntoSettings({ permission: 'denied' });
    notifications.system.permission = 'granted';
    await setAppState(services, 'active');
    expect(querySwitch()).toBeChecked();
    expect(await waitForSchedule()).toHaveLength(2);
  });

  test('notices a permission that was revoked outside the app', async () => {
    const { services } = await launchIntoSettings({ permission: 'granted' });
    notifications.system.permission = 'denied';
    await setAppState(services, 'active');
    expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
  });

  test('reports a scheduling failure until a retry succeeds', async () => {
    await launchIntoSettings();
    notifications.faults.schedule = new Error('Notification service unavailable');
    await toggleSwitch('Reminders');
    await waitForSchedule();
    expect(screen.getByText('Couldn’t be set. Trying again…')).toBeOnTheScreen();
    notifications.faults.schedule = null;
    await advanceTime(RETRY_DELAY_MS);
    expect(querySwitch()).toBeChecked();
  });

  test('can be turned off during a scheduling failure', async () => {
    const { services } = await launchIntoSettings({ permission: 'granted' });
    notifications.faults.listScheduled = new Error('Notification service unavailable');
    await setAppState(services, 'active');
    await pressButton('Turn off reminders');
    expect(querySwitch()).not.toBeChecked();
  });
});

describe('a tap on a reminder', () => {
  test('opens its return from another tab', async () => {
    await launchApp();
    await openSettings();
    await tapReminder(jacket.id);
    expect(screen.getByText(jacket.notes)).toBeOnTheScreen();
  });

  test('opens its return in place of another open return', async () => {
    await launchApp();
    await openReturn('Desk lamp');
    await tapReminder(jacket.id);
    expect(screen.getByText(jacket.notes)).toBeOnTheScreen();
    expect(screen.queryByText(lamp.notes)).toBeNull();
  });

  test('opens its return from a cold start, above the list', async () => {
    notifications = createFakeNotifications();
    notifications.simulateTap(jacket.id);
    await renderApp({ returnItems: [jacket], services: { notifications } });
    expect(screen.getByText(jacket.notes)).toBeOnTheScreen();
    await pressButton(/^(Back|Returns)/);
    expect(screen.getByRole('heading', { name: 'To Send, 1 return' })).toBeOnTheScreen();
  });

  test('says so when its return was deleted', async () => {
    await launchApp({ returnItems: [lamp] });
    await tapReminder(jacket.id);
    expect(
      screen.getByText('That reminder was for a return that has been deleted'),
    ).toBeOnTheScreen();
  });

  describe('while a form has unsaved text', () => {
    beforeEach(async () => {
      await launchApp();
      await pressButton('Add return');
      await typeText('Title', 'Kettle');
      await tapReminder(jacket.id);
    });

    test('keeps the text when the user keeps editing', async () => {
      await answerDialog('Keep editing');
      expect(screen.getByLabelText('Title')).toHaveDisplayValue('Kettle');
    });

    test('opens its return when the user discards the text', async () => {
      await answerDialog('Discard');
      expect(screen.getByText(jacket.notes)).toBeOnTheScreen();
    });
  });
});
