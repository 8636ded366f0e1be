// The library's JavaScript runs for real. Only its native modules are replaced, with the results
// that their Swift and Kotlin sources produce.
import { waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('expo-localization', () => ({ getCalendars: () => [{ timeZone: 'Asia/Tokyo' }] }));

const isAndroid = Platform.OS === 'android';
const testOnAndroid = isAndroid ? test : () => {};
const testOnIos = isAndroid ? () => {} : test;

const IMPORTANCE_NONE = 2;
const IMPORTANCE_HIGH = 6;
const GRANTED = { status: 'granted', granted: true, canAskAgain: true };

const REMINDER = {
  id: 'return-1:deadlineToday',
  returnId: 'return-1',
  kind: 'deadlineToday',
  date: '2027-03-14',
  hour: 9,
  timeZone: 'America/New_York',
  title: 'Last day: Blue jacket',
  body: 'Send it back today to get your refund.',
};
const NATIVE_REQUEST = {
  identifier: REMINDER.id,
  content: isAndroid ? { dataString: JSON.stringify(REMINDER) } : { data: REMINDER },
};

let lastResponse;

const emitterMethods = { addListener() {}, removeListeners() {} };
const permissions = { getPermissionsAsync: jest.fn(), requestPermissionsAsync: jest.fn() };
const channels = { setNotificationChannelAsync: jest.fn() };
const handler = { ...emitterMethods, handleNotificationAsync: jest.fn() };
const pushTokens = { ...emitterMethods, getDevicePushTokenAsync: jest.fn() };
const scheduler = {
  getAllScheduledNotificationsAsync: async () => [NATIVE_REQUEST],
  scheduleNotificationAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
};

Object.assign(globalThis.expo.modules, {
  ExpoNotificationChannelGroupManager: {},
  ExpoNotificationChannelManager: channels,
  ExpoNotificationPermissionsModule: permissions,
  ExpoNotificationScheduler: scheduler,
  ExpoNotificationsHandlerModule: handler,
  ExpoPushTokenManager: pushTokens,
  ExpoTopicSubscriptionModule: {},
  NotificationsServerRegistrationModule: { getRegistrationInfoAsync: async () => null },
  ExpoNotificationsEmitter: {
    ...emitterMethods,
    getLastNotificationResponse: () => lastResponse,
    clearLastNotificationResponse() {
      lastResponse = null;
    },
  },
});
globalThis.fetch = jest.fn();

// Loaded after the native modules exist.
const { createNotifications } = require('../../src/services/notifications');

function storeResponse() {
  lastResponse = { notification: { request: NATIVE_REQUEST } };
}

function emitResponse() {
  DeviceEventEmitter.emit('onDidReceiveNotificationResponse', {
    notification: { request: NATIVE_REQUEST },
  });
}

let notifications;

beforeEach(() => {
  lastResponse = null;
  [permissions.requestPermissionsAsync, channels.setNotificationChannelAsync].forEach((mock) =>
    mock.mockReset(),
  );
  permissions.requestPermissionsAsync.mockResolvedValue(GRANTED);
  channels.setNotificationChannelAsync.mockResolvedValue({ importance: IMPORTANCE_HIGH });
  notifications = createNotifications();
});

test('importing and using the adapter requests no push token and no URL', async () => {
  await notifications.requestPermission();
  await notifications.schedule(REMINDER);
  expect(pushTokens.getDevicePushTokenAsync).not.toHaveBeenCalled();
  expect(globalThis.fetch).not.toHaveBeenCalled();
});

test('getTimeZone returns the system time zone', () => {
  expect(notifications.getTimeZone()).toBe('Asia/Tokyo');
});

describe('permission', () => {
  const IOS_CASES = [
    [
      'not determined',
      'requestable',
      { status: 'undetermined', granted: false, canAskAgain: true },
    ],
    ['denied', 'denied', { status: 'denied', granted: false, canAskAgain: false }],
  ];
  const ANDROID_CASES = [
    ['never requested', 'requestable', { status: 'denied', granted: false, canAskAgain: true }],
    ['blocked', 'denied', { status: 'denied', granted: false, canAskAgain: false }],
    ['held but switched off', 'denied', { status: 'denied', granted: true, canAskAgain: true }],
  ];

  test.each([['granted', 'granted', GRANTED], ...(isAndroid ? ANDROID_CASES : IOS_CASES)])(
    'a permission that is %s is reported as %s',
    async (_description, expectedPermission, response) => {
      permissions.getPermissionsAsync.mockResolvedValue(response);
      expect(await notifications.getPermission()).toBe(expectedPermission);
    },
  );

  test('getPermission shows no prompt', async () => {
    permissions.getPermissionsAsync.mockResolvedValue(GRANTED);
    await notifications.getPermission();
    expect(permissions.requestPermissionsAsync).not.toHaveBeenCalled();
  });

  testOnIos('requestPermission asks for alerts and sound, without a badge', async () => {
    await notifications.requestPermission();
    expect(permissions.requestPermissionsAsync).toHaveBeenCalledWith({
      allowAlert: true,
      allowSound: true,
    });
  });

  testOnAndroid('the channel is created before the prompt', async () => {
    await notifications.requestPermission();
    expect(channels.setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
      permissions.requestPermissionsAsync.mock.invocationCallOrder[0],
    );
  });

  testOnAndroid('a channel that the user blocked counts as denied', async () => {
    channels.setNotificationChannelAsync.mockResolvedValue({ importance: IMPORTANCE_NONE });
    expect(await notifications.requestPermission()).toBe('denied');
  });

  testOnAndroid('Android 7, which has no channels, counts as granted', async () => {
    channels.setNotificationChannelAsync.mockResolvedValue(null);
    expect(await notifications.requestPermission()).toBe('granted');
  });
});

describe('schedule', () => {
  test('schedule passes the id, the text and a trigger for 9:00 local time', async () => {
    await notifications.schedule(REMINDER);
    const expectedTrigger = isAndroid
      ? { type: 'date', timestamp: Date.parse('2027-03-14T09:00-04:00'), channelId: 'reminders' }
      : { type: 'calendar', year: 2027, month: 3, day: 14, hour: 9, minute: 0, repeats: false };
    expect(scheduler.scheduleNotificationAsync).toHaveBeenLastCalledWith(
      REMINDER.id,
      { title: REMINDER.title, body: REMINDER.body, data: REMINDER },
      expectedTrigger,
    );
  });

  test('listScheduled returns a scheduled reminder unchanged', async () => {
    await notifications.schedule(REMINDER);
    expect(await notifications.listScheduled()).toEqual([
      { id: REMINDER.id, reminder: REMINDER, isStale: false },
    ]);
  });

  test('a request from an earlier launch is stale only on Android', async () => {
    const [{ isStale }] = await notifications.listScheduled();
    expect(isStale).toBe(isAndroid);
  });

  test('cancel removes the request by id', async () => {
    await notifications.cancel(REMINDER.id);
    expect(scheduler.cancelScheduledNotificationAsync).toHaveBeenCalledWith(REMINDER.id);
  });

  test('a reminder that fires in the foreground is shown', async () => {
    DeviceEventEmitter.emit('onHandleNotification', {
      id: REMINDER.id,
      notification: { request: NATIVE_REQUEST },
    });
    await waitFor(() =>
      expect(handler.handleNotificationAsync).toHaveBeenCalledWith(
        REMINDER.id,
        expect.objectContaining({ shouldShowBanner: true, shouldShowList: true }),
      ),
    );
  });
});

describe('taps', () => {
  test('a tap while the app runs reports the return id', () => {
    const listener = jest.fn();
    const unsubscribe = notifications.subscribeToTaps(listener);
    storeResponse();
    emitResponse();
    unsubscribe();
    expect(listener.mock.calls).toEqual([['return-1']]);
  });

  test('the tap that launched the app is reported once, although its event arrives late', () => {
    const listener = jest.fn();
    storeResponse();
    const unsubscribe = notifications.subscribeToTaps(listener);
    emitResponse();
    unsubscribe();
    expect(listener.mock.calls).toEqual([['return-1']]);
  });

  test('a handled tap is not reported to a later subscriber', () => {
    const laterListener = jest.fn();
    storeResponse();
    notifications.subscribeToTaps(() => {})();
    notifications.subscribeToTaps(laterListener)();
    expect(laterListener).not.toHaveBeenCalled();
  });
});
