// Local notifications only. The library registers for push only after a token request.
import { getCalendars } from 'expo-localization';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { getZonedTimestamp } from '../domain/zonedTime';

const CHANNEL_ID = 'reminders';

const FOREGROUND_BEHAVIOR = {
  shouldShowBanner: true,
  shouldShowList: true,
  // Android shows no banner for a silent notification.
  shouldPlaySound: true,
  shouldSetBadge: false,
};

const isAndroid = () => Platform.OS === 'android';

/** Creating an existing channel keeps the user's choices. Resolves to null without channels. */
async function createChannel() {
  if (!isAndroid()) {
    return null;
  }
  return Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Reminders',
    description: 'Return deadlines and late refunds',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function resolvePermission(fetchResponse) {
  // Android 13 needs a channel before it shows the permission prompt.
  const channel = await createChannel();
  const { status, granted, canAskAgain } = await fetchResponse();
  if (status === 'granted') {
    return channel?.importance === Notifications.AndroidImportance.NONE ? 'denied' : 'granted';
  }
  // Android 13 reports status "denied" before the first prompt, and reports `granted` with status
  // "denied" when the permission is held but the app's notifications are switched off.
  return canAskAgain && !granted ? 'requestable' : 'denied';
}

function buildTrigger({ date, hour, timeZone }) {
  const { CALENDAR, DATE } = Notifications.SchedulableTriggerInputTypes;
  if (isAndroid()) {
    // Android has no calendar trigger.
    return { type: DATE, date: getZonedTimestamp({ date, hour, timeZone }), channelId: CHANNEL_ID };
  }
  // iOS turns a date trigger into a fixed interval; a calendar trigger follows the wall clock.
  const [year, month, day] = date.split('-').map(Number);
  return { type: CALENDAR, year, month, day, hour, minute: 0 };
}

export function createNotifications() {
  const idsScheduledSinceLaunch = new Set();
  Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });

  return {
    getTimeZone: () => getCalendars()[0].timeZone,

    /** Resolves to 'granted', 'requestable' (a prompt can appear) or 'denied'. */
    getPermission: () => resolvePermission(Notifications.getPermissionsAsync),

    requestPermission: () =>
      resolvePermission(() =>
        Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }),
      ),

    /** Resolves to `[{ id, reminder, isStale }]`. A stale entry must be scheduled again. */
    async listScheduled() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map(({ identifier, content }) => ({
        id: identifier,
        reminder: content.data,
        // A force stop on Android removes the alarms and leaves their requests in this list.
        isStale: isAndroid() && !idsScheduledSinceLaunch.has(identifier),
      }));
    },

    /** Replaces the pending notification that has the same `reminder.id`. */
    async schedule(reminder) {
      await Notifications.scheduleNotificationAsync({
        identifier: reminder.id,
        content: { title: reminder.title, body: reminder.body, data: reminder },
        trigger: buildTrigger(reminder),
      });
      idsScheduledSinceLaunch.add(reminder.id);
    },

    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),

    /** Calls `listener(returnId)` once per tap, including the tap that launched the app. */
    subscribeToTaps(listener) {
      // Both platforms store a response before they emit it. Reading only the stored one handles
      // a tap once, even when it arrives between the subscription and the first read.
      function consumeResponse() {
        const response = Notifications.getLastNotificationResponse();
        if (response) {
          Notifications.clearLastNotificationResponse();
          listener(response.notification.request.content.data.returnId);
        }
      }
      const subscription = Notifications.addNotificationResponseReceivedListener(consumeResponse);
      consumeResponse();
      return () => subscription.remove();
    },
  };
}
