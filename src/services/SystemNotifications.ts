/** Android has no "undetermined" state: it reports "denied" until the user grants the permission. */
export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

/** Returned unchanged when the user presses the notification. */
export type NotificationData = Record<string, string>;

export interface LocalNotification {
  /** A notification replaces a displayed or scheduled one with the same id. */
  id: string;
  title: string;
  body: string;
  /** The name under which Android's settings list the app's notifications. */
  channelName: string;
  data: NotificationData;
}

export interface ScheduledNotification extends LocalNotification {
  /** Milliseconds since the epoch. Must be in the future. */
  timestamp: number;
}

/** The operating system's notification center. */
export interface SystemNotifications {
  permissionState(): Promise<NotificationPermission>;
  /** Shows the system's dialog if the system still allows it, and resolves to the resulting state. */
  requestPermission(): Promise<NotificationPermission>;
  openSettings(): Promise<void>;
  displayNotification(notification: LocalNotification): Promise<void>;
  /** Schedules `notifications` and cancels the other scheduled ones, except those in `retainedIds`. */
  scheduleNotifications(
    notifications: readonly ScheduledNotification[],
    retainedIds: readonly string[],
  ): Promise<void>;
  /** Removes the displayed and the scheduled notifications. */
  cancelNotifications(): Promise<void>;
  /** Also reports the press that launched the app. Returns the unsubscribe function. */
  onNotificationPress(handler: (data: unknown) => void): () => void;
}
