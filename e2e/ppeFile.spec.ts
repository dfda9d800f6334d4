import type { Page } from '@playwright/test';

import { getButton, getField, getText } from './support/app';
import { getLinesInUse, signInToPpeFile } from './support/deliveries';
import { expect, test } from './support/fixtures';
import { getHistoryEntry } from './support/ppeFile';

const EMPLOYEE_NAME = 'João Pereira';

async function submitVoid(page: Page, action: string, reason: string): Promise<void> {
  await getButton(page, action).tap();
  const sheet = page.getByRole('dialog', { name: /^Void this/ });
  await getField(page, 'Reason').fill(reason);
  await sheet.getByRole('button', { name: action }).tap();
}

async function closeVoidedDelivery(page: Page): Promise<void> {
  await expect(page.getByTestId('delivery-detail')).toContainText('Voided · Tiago Ramos');
  await page.getByTestId('delivery-detail').getByRole('button', { name: 'Back' }).tap();
}

test('lists every kind of record in the history', async ({ page, plant }) => {
  const file = await plant.addEmployee(EMPLOYEE_NAME);
  await file.deliverItems(-30, ['hardHat', 'goggles'], { hasLocation: false });
  await file.deliverItems(-20, ['goggles'], { isPending: true, replacementReason: 'damaged' });
  await file.returnItem(-10, 'hardHat', 'worn');
  await file.changeStatus(-5, 'on_leave', 'Medical leave');
  const { id, name, registrationNo, unitId, hireDate } = file.employee;
  const update = { name, registrationNo, unitId, hireDate, jobTitle: 'Foreman' };
  await plant.companyApi.put(`/employees/${id}`, update);

  await signInToPpeFile(page, plant, EMPLOYEE_NAME);

  await expect(getHistoryEntry(page, 'Job title changed')).toContainText('Welder → Foreman');
  await expect(getHistoryEntry(page, 'Active → On leave')).toContainText('Medical leave');
  await expect(getHistoryEntry(page, 'Returned Hard hat')).toContainText('Carla Mendes');
  await expect(getHistoryEntry(page, 'Replaced Safety goggles')).toContainText(/Pending.*Damaged/);
  await expect(getHistoryEntry(page, 'Delivered 2 items')).toContainText(
    /Signed.*Hard hat, Safety goggles.*Recorded .*Location not captured/,
  );
});

test('loads older history entries on scroll', async ({ page, plant }) => {
  const file = await plant.addEmployee(EMPLOYEE_NAME);
  await file.deliverItems(-60, ['hardHat']);
  for (let dayOffset = -45; dayOffset < 0; dayOffset++) {
    await file.deliverItems(dayOffset, ['goggles'], { isPending: true });
  }
  await signInToPpeFile(page, plant, EMPLOYEE_NAME);
  await getHistoryEntry(page, 'Replaced Safety goggles').first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(getHistoryEntry(page, 'Delivered Hard hat')).toBeInViewport({ timeout: 500 });
  }).toPass();
});

test('shows the record of a delivery with its signature', async ({ page, plant }) => {
  const file = await plant.addEmployee(EMPLOYEE_NAME);
  const delivery = await file.deliverItems(-3, ['nitrileGloves']);
  await signInToPpeFile(page, plant, EMPLOYEE_NAME);

  await getLinesInUse(page).getByRole('button').tap();
  await getButton(page, 'View delivery').tap();

  await expect(page.getByTestId('delivery-lines')).toContainText(
    /Nitrile gloves × 2.*In use.*Size .*Cert\. 41207.*Replace by/,
  );
  await expect(getText(page, delivery.acknowledgement.text)).toBeVisible();
  await expect(page.getByAltText(`Signature of ${EMPLOYEE_NAME}`)).toHaveJSProperty(
    'naturalWidth',
    660,
  );
  await expect(page.getByTestId('delivery-record')).toContainText(
    /Plant 1.*Welder.*Carla Mendes.*-23\.66290, -46\.53830/,
  );
});

test('removes the lines of a voided delivery from In use', async ({ page, plant }) => {
  const file = await plant.addEmployee(EMPLOYEE_NAME);
  await file.deliverItems(-3, ['hardHat']);
  await signInToPpeFile(page, plant, EMPLOYEE_NAME);

  await getHistoryEntry(page, 'Delivered Hard hat').tap();
  await submitVoid(page, 'Void delivery', 'Wrong employee');
  await closeVoidedDelivery(page);

  await expect(getLinesInUse(page)).toContainText('No PPE in use');
  await expect(getHistoryEntry(page, 'Delivered Hard hat')).toContainText('Voided: Wrong employee');
});

test('reopens the replaced line when a replacement is voided', async ({ page, plant }) => {
  const file = await plant.addEmployee(EMPLOYEE_NAME);
  await file.deliverItems(-35, ['nitrileGloves']);
  await file.deliverItems(-1, ['nitrileGloves']);
  await signInToPpeFile(page, plant, EMPLOYEE_NAME);
  await expect(getLinesInUse(page)).toContainText('In 29 days');

  await getHistoryEntry(page, 'Replaced Nitrile gloves').tap();
  await submitVoid(page, 'Void delivery', 'Not handed over');
  await closeVoidedDelivery(page);

  await expect(getLinesInUse(page).getByRole('button')).toHaveText([/5 days overdue/]);
});

test('reopens the line when a return is voided', async ({ page, plant }) => {
  const file = await plant.addEmployee(EMPLOYEE_NAME);
  await file.deliverItems(-9, ['hardHat']);
  await file.returnItem(-2, 'hardHat', 'worn');
  await signInToPpeFile(page, plant, EMPLOYEE_NAME);

  await getHistoryEntry(page, 'Returned Hard hat').tap();
  await submitVoid(page, 'Void return', 'Wrong item');

  await expect(getLinesInUse(page)).toContainText('Hard hat');
  await expect(getHistoryEntry(page, 'Returned Hard hat')).toContainText('Voided: Wrong item');
});

test('shows the refusal to void a delivery that has a later return', async ({ page, plant }) => {
  const file = await plant.addEmployee(EMPLOYEE_NAME);
  await file.deliverItems(-9, ['hardHat']);
  await file.returnItem(-2, 'hardHat', 'worn');
  await signInToPpeFile(page, plant, EMPLOYEE_NAME);

  await getHistoryEntry(page, 'Delivered Hard hat').tap();
  await submitVoid(page, 'Void delivery', 'Wrong employee');

  await expect(page.getByRole('dialog').getByRole('alert')).toContainText(/void.*first/i);
  await expect(getField(page, 'Reason')).toHaveValue('Wrong employee');
});

test('requires a reason to void', async ({ page, plant }) => {
  const file = await plant.addEmployee(EMPLOYEE_NAME);
  await file.deliverItems(-3, ['hardHat']);
  await signInToPpeFile(page, plant, EMPLOYEE_NAME);

  await getHistoryEntry(page, 'Delivered Hard hat').tap();
  await submitVoid(page, 'Void delivery', '  ');

  await expect(getText(page, 'Say why this record is a mistake')).toBeVisible();
});

test('disables voiding once a request finds no connection', async ({ page, plant }) => {
  const file = await plant.addEmployee(EMPLOYEE_NAME);
  await file.deliverItems(-3, ['hardHat']);
  await signInToPpeFile(page, plant, EMPLOYEE_NAME);
  await getHistoryEntry(page, 'Delivered Hard hat').tap();
  await getButton(page, 'Void delivery').tap();
  await page.getByAltText(/^Signature of/).waitFor({ state: 'attached' });
  await getField(page, 'Reason').fill('Wrong employee');
  const sheet = page.getByRole('dialog');

  await page.context().setOffline(true);

  await expect(sheet).toContainText('Voiding needs a connection.');
  await expect(sheet.getByRole('button', { name: 'Void delivery' })).toBeDisabled();
});

test('marks the lines of a terminated employee as not returned', async ({ page, plant }) => {
  const file = await plant.addEmployee(EMPLOYEE_NAME);
  await file.deliverItems(-9, ['hardHat', 'earPlugs']);
  await file.changeStatus(-1, 'terminated', 'Resigned');

  await signInToPpeFile(page, plant, EMPLOYEE_NAME);

  await expect(getLinesInUse(page).getByRole('button')).toHaveText([/Hard hat.*Not returned/]);
});
