import { expect, type Page } from '@playwright/test';

import type { NotificationPermission } from '../../src/services/SystemNotifications';

export const getNotificationRows = (page: Page) => page.getByTestId('notification-row');
export const getPermissionBanner = (page: Page) =>
  page.getByTestId('permission-banner').filter({ visible: true });

export async function openInbox(page: Page): Promise<void> {
  await page.getByTestId('inbox-button').tap();
  await expect(page.getByTestId('notifications')).toBeInViewport({ ratio: 1 });
}

/** Sets the permission that every later page load starts with. */
export async function setInitialPermission(page: Page, permission: NotificationPermission) {
  await page.addInitScript(value => {
    window.initialNotificationPermission = value;
  }, permission);
}

/** Runs `signIn` and waits for the socket's first fetch, after which notifications are displayed. */
export async function signInAndConnect(page: Page, signIn: () => Promise<void>): Promise<void> {
  await Promise.all([page.waitForResponse('**/me/notifications?limit=50'), signIn()]);
}

export function listSystemNotifications(page: Page) {
  return page.evaluate(() => window.systemNotifications.displayedNotifications);
}

/** Waits for a system notification with `title` and returns it. */
export async function waitForSystemNotification(page: Page, title: string) {
  const handle = await page.waitForFunction(
    expectedTitle =>
      window.systemNotifications.displayedNotifications.find(item => item.title === expectedTitle),
    title,
  );
  return handle.jsonValue();
}

export async function pressSystemNotification(page: Page, title: string): Promise<void> {
  const notification = await waitForSystemNotification(page, title);
  await page.evaluate(
    pressed => pressed && window.systemNotifications.pressNotification(pressed),
    notification,
  );
}

/** Reloads the app as if a press on the system notification with `title` had launched it. */
export async function launchFromSystemNotification(page: Page, title: string): Promise<void> {
  const notification = await waitForSystemNotification(page, title);
  // DOMContentLoaded follows the app's script, and precedes its first read from IndexedDB.
  await page.addInitScript(pressed => {
    document.addEventListener(
      'DOMContentLoaded',
      () => pressed && window.systemNotifications.pressNotification(pressed),
    );
  }, notification);
  await page.reload();
}
