import { confirmDelivery, disputeDelivery } from '../../dev/seed/confirmations';
import { getButton, getText, openTab, signInToUnit } from '../support/app';
import { expect, test } from '../support/fixtures';
import {
  addEmployeeWithAccount,
  deliverPendingItems,
  getPendingCard,
  signInToMyPpe,
} from '../support/myPpe';
import {
  getNotificationRows,
  getPermissionBanner,
  openInbox,
  setInitialPermission,
} from '../support/notifications';
import { DISPLAY_VARIANTS } from './support/displayVariants';

const INBOX_URL = '**/me/notifications?*';

test.describe('with notifications', () => {
  test.beforeEach(async ({ page, plant, apiUrl, readEmailCode, runServerCommand }) => {
    const { file, employeeApi } = await addEmployeeWithAccount({ apiUrl, readEmailCode }, plant);
    await (await plant.addEmployee('Bruno Lima')).deliverItems(-35, ['nitrileGloves']);
    await confirmDelivery(
      employeeApi,
      await file.deliverItems(0, ['hardHat'], { isPending: true }),
    );
    await disputeDelivery(employeeApi, await deliverPendingItems(file), 'The gloves are too small');
    await runServerCommand('run-daily-job');
    await signInToUnit(page, plant.admin);
  });

  for (const [variant, options] of Object.entries(DISPLAY_VARIANTS)) {
    test.describe(variant, () => {
      test.use(options);
      test('inbox', async ({ page, saveScreenshot }) => {
        await openInbox(page);
        await expect(getNotificationRows(page).first()).toBeInViewport();
        await saveScreenshot(`notifications-${variant}`);
      });
    });
  }

  test('read and offline', async ({ page, saveScreenshot }) => {
    await expect(getButton(page, /unread$/)).toBeVisible();
    await saveScreenshot('notifications-bell');
    await openInbox(page);
    await getButton(page, 'Mark all as read').tap();
    await expect(getButton(page, /^Unread/)).toHaveCount(0);
    await page.context().setOffline(true);
    await expect(page.getByTestId('notifications')).toContainText('Offline');
    await expect(getNotificationRows(page).first()).toBeInViewport();
    await saveScreenshot('notifications-offline');
  });
});

test('empty', async ({ page, plant, saveScreenshot }) => {
  await signInToUnit(page, plant.admin);
  await openInbox(page);
  await expect(getText(page, 'No notifications')).toBeVisible();
  await saveScreenshot('notifications-empty');
});

test('loading', async ({ page, plant, saveScreenshot }) => {
  await page.route(INBOX_URL, () => {});
  await signInToUnit(page, plant.admin);
  await openInbox(page);
  await expect(page.getByTestId('notifications').getByRole('progressbar')).toBeVisible();
  await saveScreenshot('notifications-loading');
});

test('error', async ({ page, plant, saveScreenshot }) => {
  await page.route(INBOX_URL, route =>
    route.fulfill({ status: 500, json: { code: 'internal', message: 'Internal error' } }),
  );
  await signInToUnit(page, plant.admin);
  await openInbox(page);
  await expect(getText(page, 'Could not load the notifications')).toBeVisible();
  await saveScreenshot('notifications-error');
});

test('permission denied', async ({ page, plant, saveScreenshot }) => {
  await (await plant.addEmployee('Bruno Lima')).deliverItems(-355, ['hardHat']);
  await setInitialPermission(page, 'denied');
  await signInToUnit(page, plant.admin);
  await openTab(page, 'Alerts');
  await expect(getPermissionBanner(page)).toBeVisible();
  await expect(page.getByTestId('alert-list').getByTestId('due-line-row')).toBeVisible();
  await saveScreenshot('notifications-permission-denied');
  await openTab(page, 'Home');
  await getButton(page, /settings/i).tap();
  await expect(page.getByTestId('notification-permission')).toBeInViewport({ ratio: 1 });
  await saveScreenshot('notifications-settings');
});

test('permission offer', async ({ page, plant, apiUrl, readEmailCode, saveScreenshot }) => {
  const { file, account } = await addEmployeeWithAccount({ apiUrl, readEmailCode }, plant);
  await deliverPendingItems(file);
  await setInitialPermission(page, 'undetermined');
  await signInToMyPpe(page, account);
  await expect(getPendingCard(page)).toBeVisible();
  await saveScreenshot('notifications-permission-offer');
});
