import { Linking, Platform } from 'react-native';
import notifee, {
  AlarmType,
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
} from 'react-native-notify-kit';

import type { KeyValueStore } from '../KeyValueStore';
import type {
  LocalNotification,
  NotificationPermission,
  SystemNotifications,
} from '../SystemNotifications';

const CHANNEL_ID = 'default';
/** A drawable in android/app/src/main/res. */
const SMALL_ICON = 'ic_notification';
const PERMISSION_REQUESTED_KEY = 'notificationPermissionRequested';

const PERMISSIONS_BY_STATUS: Record<AuthorizationStatus, NotificationPermission> = {
  [AuthorizationStatus.NOT_DETERMINED]: 'undetermined',
  [AuthorizationStatus.DENIED]: 'denied',
  [AuthorizationStatus.AUTHORIZED]: 'granted',
  [AuthorizationStatus.PROVISIONAL]: 'granted',
};

/** Also creates Android's channel, or renames it after a change of language. */
async function prepareNotification(notification: LocalNotification): Promise<Notification> {
  const { id, title, body, data, channelName } = notification;
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: channelName,
    importance: AndroidImportance.HIGH,
  });
  return {
    id,
    title,
    // Android parses the body as HTML, and the body contains names that users typed.
    body: Platform.OS === 'android' ? body.replace(/&/g, '&amp;').replace(/</g, '&lt;') : body,
    data,
    android: { channelId: CHANNEL_ID, smallIcon: SMALL_ICON, onlyAlertOnce: true },
    ios: { sound: 'default' },
  };
}

export function createNativeSystemNotifications(storage: KeyValueStore): SystemNotifications {
  return {
    async permissionState() {
      const { authorizationStatus } = await notifee.getNotificationSettings();
      const permission = PERMISSIONS_BY_STATUS[authorizationStatus];
      // Android reports DENIED also before the first request.
      if (Platform.OS === 'android' && permission === 'denied') {
        const wasRequested = (await storage.getItem(PERMISSION_REQUESTED_KEY)) !== null;
        return wasRequested ? 'denied' : 'undetermined';
      }
      return permission;
    },

    async requestPermission() {
      const { authorizationStatus } = await notifee.requestPermission();
      await storage.setItem(PERMISSION_REQUESTED_KEY, 'true');
      return PERMISSIONS_BY_STATUS[authorizationStatus];
    },

    openSettings: () =>
      Platform.OS === 'ios' ? Linking.openSettings() : notifee.openNotificationSettings(),

    async displayNotification(notification) {
      await notifee.displayNotification(await prepareNotification(notification));
    },

    async scheduleNotifications(notifications, retainedIds) {
      const expectedIds = new Set([...retainedIds, ...notifications.map(({ id }) => id)]);
      for (const id of await notifee.getTriggerNotificationIds()) {
        if (!expectedIds.has(id)) {
          await notifee.cancelTriggerNotification(id);
        }
      }
      for (const notification of notifications) {
        await notifee.createTriggerNotification(await prepareNotification(notification), {
          type: TriggerType.TIMESTAMP,
          timestamp: notification.timestamp,
          // An inexact alarm needs no SCHEDULE_EXACT_ALARM permission.
          alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
        });
      }
    },

    cancelNotifications: () => notifee.cancelAllNotifications(),

    onNotificationPress(handler) {
      let isSubscribed = true;
      // Android can report a launching press both as an event and as the initial notification.
      let lastPressedId: string | undefined;
      function reportPress(notification?: Notification) {
        if (isSubscribed && notification !== undefined && notification.id !== lastPressedId) {
          lastPressedId = notification.id;
          handler(notification.data);
        }
      }
      async function handleEvent({ type, detail }: Event) {
        if (type === EventType.PRESS) {
          reportPress(detail.notification);
        }
      }
      // The library keeps one background handler, and cannot remove it.
      notifee.onBackgroundEvent(handleEvent);
      const unsubscribe = notifee.onForegroundEvent(handleEvent);
      // iOS reports the press that launched the app as an event.
      if (Platform.OS === 'android') {
        notifee
          .getInitialNotification()
          .then(initial => reportPress(initial?.notification))
          .catch(console.warn);
      }
      return () => {
        isSubscribed = false;
        unsubscribe();
      };
    },
  };
}
