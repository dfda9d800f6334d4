import type {
  LocalNotification,
  NotificationPermission,
  ScheduledNotification,
  SystemNotifications,
} from '../../src/services/SystemNotifications';

/** Records notifications in place of showing them. Its methods are bound, so it can be spread. */
export class FakeSystemNotifications implements SystemNotifications {
  permission: NotificationPermission = 'granted';
  /** The user's answer to the system's dialog. */
  requestResult: NotificationPermission = 'granted';
  displayedNotifications: LocalNotification[] = [];
  scheduledNotifications: readonly ScheduledNotification[] = [];
  openSettingsCount = 0;
  private readonly pressHandlers = new Set<(data: unknown) => void>();

  permissionState = async () => this.permission;

  requestPermission = async () => {
    this.permission = this.requestResult;
    return this.permission;
  };

  openSettings = async () => {
    this.openSettingsCount += 1;
  };

  displayNotification = async (notification: LocalNotification) => {
    if (this.permission === 'granted') {
      this.displayedNotifications.push(notification);
    }
  };

  scheduleNotifications = async (
    notifications: readonly ScheduledNotification[],
    retainedIds: readonly string[],
  ) => {
    this.scheduledNotifications = [
      ...this.scheduledNotifications.filter(({ id }) => retainedIds.includes(id)),
      ...notifications,
    ];
  };

  cancelNotifications = async () => {
    this.displayedNotifications = [];
    this.scheduledNotifications = [];
  };

  onNotificationPress = (handler: (data: unknown) => void) => {
    this.pressHandlers.add(handler);
    return () => {
      this.pressHandlers.delete(handler);
    };
  };

  pressNotification({ data }: Pick<LocalNotification, 'data'>) {
    this.pressHandlers.forEach(handler => handler(data));
  }
}
