import { confirmDelivery, createEmployeeAccount, disputeDelivery } from '../dev/seed/confirmations';
import { getButton, openTab, signInToUnit } from './support/app';
import { expect, test } from './support/fixtures';
import {
  addEmployeeWithAccount,
  deliverPendingItems,
  getPendingCard,
  signInToMyPpe,
} from './support/myPpe';
import {
  getNotificationRows,
  getPermissionBanner,
  launchFromSystemNotification,
  listSystemNotifications,
  openInbox,
  pressSystemNotification,
  setInitialPermission,
  signInAndConnect,
} from './support/notifications';

test('acceptance check 4: the daily job notifies the technician of a replacement due in 10 days', async ({
  page,
  plant,
  runServerCommand,
}) => {
  await signInAndConnect(page, () => signInToUnit(page, plant.technician));
  await (await plant.addEmployee('Bruno Lima')).deliverItems(-355, ['hardHat']);

  await runServerCommand('run-daily-job');

  await pressSystemNotification(page, 'PPE needs attention');
  await expect(page.getByTestId('alert-list').getByTestId('due-line-row')).toHaveText([
    /Bruno Lima.*in 10 days/,
  ]);
  expect(await listSystemNotifications(page)).toMatchObject([{ body: '1 new alert' }]);
});

test('a press in the inbox opens the delivery and marks only that notification as read', async ({
  page,
  plant,
  apiUrl,
  readEmailCode,
}) => {
  const { file, employeeApi } = await addEmployeeWithAccount({ apiUrl, readEmailCode }, plant);
  await confirmDelivery(employeeApi, await file.deliverItems(0, ['hardHat'], { isPending: true }));
  await disputeDelivery(
    employeeApi,
    await file.deliverItems(0, ['boots'], { isPending: true }),
    'Too small',
  );
  await signInToUnit(page, plant.admin);
  await getButton(page, 'Notifications, 2 unread').tap();

  await getButton(page, /^Unread · Problem reported/).tap();
  await expect(page.getByTestId('delivery-detail')).toContainText('Too small');
  await getButton(page, 'Back').tap();
  await expect(getButton(page, /^Unread/)).toHaveText([/Delivery confirmed/]);

  await getButton(page, 'Mark all as read').tap();
  await expect(getButton(page, /^Unread/)).toHaveCount(0);
  await expect(getNotificationRows(page)).toHaveCount(2);
});

test('a press that launches the app opens the delivery in its own unit', async ({
  page,
  plant,
  apiUrl,
  readEmailCode,
}) => {
  const { file, employeeApi } = await addEmployeeWithAccount({ apiUrl, readEmailCode }, plant);
  await plant.companyApi.post('/units', { name: 'Plant 2' });
  await signInAndConnect(page, () => signInToUnit(page, plant.admin, 'Plant 2'));
  await disputeDelivery(employeeApi, await deliverPendingItems(file), 'Too small');

  await launchFromSystemNotification(page, 'Problem reported');

  await expect(page.getByTestId('delivery-detail')).toContainText('Too small');
  expect(await listSystemNotifications(page)).toEqual([]);
});

test('a press switches a technician to their own PPE', async ({
  page,
  plant,
  apiUrl,
  readEmailCode,
}) => {
  const file = await plant.addEmployee(plant.technician.name);
  await createEmployeeAccount({ apiUrl, readEmailCode }, plant.companyApi, file, plant.technician);
  await signInAndConnect(page, () => signInToUnit(page, plant.technician));
  await deliverPendingItems(file);

  await pressSystemNotification(page, 'PPE to confirm');

  await expect(getPendingCard(page)).toBeVisible();
});

test('a press that needs another scope asks before it discards typed text', async ({
  page,
  plant,
  apiUrl,
  readEmailCode,
}) => {
  const { file, employeeApi } = await addEmployeeWithAccount({ apiUrl, readEmailCode }, plant);
  await plant.companyApi.post('/units', { name: 'Plant 2' });
  await signInAndConnect(page, () => signInToUnit(page, plant.admin, 'Plant 2'));
  await openTab(page, 'Employees');
  await getButton(page, /^Add/).first().tap();
  await page.getByRole('textbox').first().fill('Rita');
  await confirmDelivery(employeeApi, await deliverPendingItems(file));

  await pressSystemNotification(page, 'Delivery confirmed');

  await expect(getButton(page, 'Discard')).toBeVisible();
});

test("a delivery appears on the employee's open screen and schedules a reminder", async ({
  page,
  plant,
  apiUrl,
  readEmailCode,
}) => {
  const { file, account } = await addEmployeeWithAccount({ apiUrl, readEmailCode }, plant);
  await signInAndConnect(page, () => signInToMyPpe(page, account));

  await file.deliverItems(0, ['hardHat'], { isPending: true });

  await expect(getPendingCard(page)).toBeVisible();
  await expect(getButton(page, 'Notifications, 1 unread')).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => window.systemNotifications.scheduledNotifications))
    .toMatchObject([{ body: '1 item is due for replacement.' }]);
});

test('the banner for a denied permission shows once, and the alerts still show', async ({
  page,
  plant,
}) => {
  await (await plant.addEmployee('Bruno Lima')).deliverItems(-355, ['hardHat']);
  const alertRows = page.getByTestId('alert-list').getByTestId('due-line-row');
  await setInitialPermission(page, 'denied');
  await signInToUnit(page, plant.technician);
  await openTab(page, 'Alerts');
  await expect(getPermissionBanner(page)).toContainText('Notifications are off');
  await getButton(page, 'Open settings').tap();
  expect(await page.evaluate(() => window.systemNotifications.openSettingsCount)).toBe(1);

  await page.reload();
  await openTab(page, 'Alerts');

  await expect(alertRows).toHaveCount(1);
  await expect(getPermissionBanner(page)).toHaveCount(0);
});

test('the permission is requested from the banner, and Settings shows its state', async ({
  page,
  plant,
}) => {
  await setInitialPermission(page, 'undetermined');
  await signInToUnit(page, plant.technician);
  await openInbox(page);

  await getButton(page, 'Turn on').tap();

  await expect(getPermissionBanner(page)).toHaveCount(0);
  await getButton(page, 'Back').tap();
  await getButton(page, /settings/i).tap();
  await expect(
    page.getByTestId('notification-permission').getByText('On', { exact: true }),
  ).toBeVisible();
});
