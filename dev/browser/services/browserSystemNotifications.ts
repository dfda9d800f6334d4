import type { NotificationPermission } from '../../../src/services/SystemNotifications';
import { FakeSystemNotifications } from '../../fakes/FakeSystemNotifications';

declare global {
  interface Window {
    /** Lets end-to-end tests and the developer console read and press the notifications. */
    systemNotifications: FakeSystemNotifications;
    /** Set before the page loads to start with a permission other than "granted". */
    initialNotificationPermission?: NotificationPermission;
  }
}

export const browserSystemNotifications = new FakeSystemNotifications();
browserSystemNotifications.permission = window.initialNotificationPermission ?? 'granted';
window.systemNotifications = browserSystemNotifications;
