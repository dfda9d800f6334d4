import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import type { Delivery } from '../src/domain/types';
import { openMoreRow } from './support/accountScreens';
import {
  createAccountDetails,
  getButton,
  getField,
  getText,
  openTab,
  signInToUnit,
} from './support/app';
import { getLinesInUse, signInToPpeFile } from './support/deliveries';
import { expect, test as baseTest } from './support/fixtures';
import {
  addEmployeeWithAccount,
  deliverPendingItems,
  EMPLOYEE_NAME,
  getPendingCard,
  inviteEmployee,
  reportProblem,
  signInToMyPpe,
} from './support/myPpe';
import { getHistoryEntry } from './support/ppeFile';

const test = baseTest.extend<{
  employee: Awaited<ReturnType<typeof addEmployeeWithAccount>>;
  /** A second phone, with its own storage. */
  technicianPage: Page;
}>({
  employee: async ({ apiUrl, readEmailCode, plant }, use) =>
    use(await addEmployeeWithAccount({ apiUrl, readEmailCode }, plant)),
  technicianPage: async ({ browser }, use) => {
    const context = await browser.newContext();
    await use(await context.newPage());
    await context.close();
  },
});

function formatTime(timestamp: string | null, timeZone: string): string {
  return new Date(String(timestamp)).toLocaleTimeString('en-GB', { timeZone, timeStyle: 'short' });
}

test('acceptance check 5: a confirmed delivery shows its timestamp to both people', async ({
  page,
  technicianPage,
  plant,
  employee,
}) => {
  const { id } = await deliverPendingItems(employee.file);
  await signInToPpeFile(technicianPage, plant, EMPLOYEE_NAME);
  await getHistoryEntry(technicianPage, 'Pending').tap();
  await signInToMyPpe(page, employee.account);

  await getButton(page, 'Confirm receipt').tap();

  await expect(getLinesInUse(page)).toContainText('Safety goggles');
  const { confirmedAt } = await plant.companyApi.get<Delivery>(`/deliveries/${id}`);
  const expectedText = new RegExp(
    `Confirmed.*${EMPLOYEE_NAME} · .*, ${formatTime(confirmedAt, plant.company.timeZone)}`,
  );
  await expect(technicianPage.getByTestId('delivery-detail')).toContainText(expectedText);
  await openTab(page, 'History');
  await getHistoryEntry(page, 'Confirmed').tap();
  await expect(page.getByTestId('my-delivery')).toContainText(expectedText);
});

test('acceptance check 6: a disputed delivery shows its note in the timeline', async ({
  page,
  technicianPage,
  plant,
  employee,
}) => {
  await deliverPendingItems(employee.file);
  await signInToPpeFile(technicianPage, plant, EMPLOYEE_NAME);
  await expect(getHistoryEntry(technicianPage, 'Pending')).toBeVisible();
  await signInToMyPpe(page, employee.account);

  await reportProblem(page, 'The gloves are too small');

  await expect(page.getByTestId('disputed-deliveries')).toContainText(
    'Waiting for your technician',
  );
  await expect(getHistoryEntry(technicianPage, 'Disputed')).toContainText(
    'The gloves are too small',
  );
  await openTab(page, 'History');
  await expect(getHistoryEntry(page, 'Disputed')).toContainText('The gloves are too small');
});

test('shows a changed revision again instead of confirming it', async ({
  page,
  plant,
  employee,
}) => {
  const { id, deliveredAt } = await deliverPendingItems(employee.file);
  await signInToMyPpe(page, employee.account);
  await page.route(/\/confirmation$/, async route => {
    await employee.employeeApi.post(`/deliveries/${id}/dispute`, {
      revision: 1,
      note: 'Wrong item',
    });
    const lines = [{ id: randomUUID(), ppeItemId: plant.catalog.hardHat.id, quantity: 1 }];
    await plant.companyApi.post(`/deliveries/${id}/revisions`, { revision: 1, deliveredAt, lines });
    await route.continue();
  });
  const response = page.waitForResponse(/\/confirmation$/);

  await getButton(page, 'Confirm receipt').tap();

  expect((await response).status()).toBe(409);
  await expect(getPendingCard(page)).toContainText(/Check the items again.*Hard hat/);
});

test('opens offline after a restart and says that confirming needs a connection', async ({
  page,
  employee,
}) => {
  await deliverPendingItems(employee.file);
  await signInToMyPpe(page, employee.account);
  await expect(getPendingCard(page)).toBeVisible();
  await openTab(page, 'Settings');
  await expect(getText(page, /Welder · Plant 1/)).toBeVisible();

  await page.route('**/api/**', route => route.abort());
  await page.reload();

  await expect(getText(page, /Offline.*showing data from/)).toBeVisible();
  await expect(getPendingCard(page)).toContainText('You need a connection');
  await expect(getButton(page, 'Confirm receipt')).toBeDisabled();
  await openTab(page, 'History');
  await expect(getHistoryEntry(page, 'Pending')).toBeVisible();
});

test('accepts an invitation with a new account and lands on My PPE', async ({
  page,
  plant,
  apiUrl,
  readEmailCode,
}) => {
  const { name, email, password } = createAccountDetails(EMPLOYEE_NAME);
  const file = await plant.addEmployee(name);
  const code = await inviteEmployee({ apiUrl, readEmailCode }, plant, file, email);
  await page.goto('/');

  await getButton(page, 'Enter your code').tap();
  await getField(page, 'Invited e-mail').fill(email);
  await getField(page, 'Invitation code').fill(code);
  await getField(page, 'Your name').fill(name);
  await getField(page, 'Choose a password').fill(password);
  await getButton(page, 'Accept invitation').tap();

  await expect(page.getByTestId('my-ppe')).toContainText('No PPE in use');
});

test('lets linked staff open My PPE, but not confirm their own record', async ({
  page,
  plant,
  apiUrl,
  readEmailCode,
}) => {
  const { admin } = plant;
  const file = await plant.addEmployee(admin.name);
  await deliverPendingItems(file);
  const code = await inviteEmployee({ apiUrl, readEmailCode }, plant, file, admin.email);
  await signInToUnit(page, admin);

  await openMoreRow(page, 'Enter an invitation code');
  await getField(page, 'Invitation code').fill(code);
  await getField(page, 'Password').fill(admin.password);
  await getButton(page, 'Accept invitation').tap();
  await getButton(page, /^My PPE/).tap();

  await expect(getPendingCard(page)).toContainText('You recorded this delivery');
  await expect(getButton(page, 'Confirm receipt')).toHaveCount(0);
  await openTab(page, 'Settings');
  await getButton(page, /^Switch company/).tap();
  await getButton(page, /^Plant 1/).tap();
  await expect(getButton(page, 'Deliver PPE')).toBeVisible();
});
