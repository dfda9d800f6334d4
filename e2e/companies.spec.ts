import type { Page } from '@playwright/test';

import { registerAccount } from '../dev/seed/accounts';
import type { Company } from '../src/domain/types';
import { openMoreRow } from './support/accountScreens';
import {
  createAccountDetails,
  getButton,
  getField,
  getText,
  openTab,
  signIn,
  signInToUnit,
} from './support/app';
import { expect, test } from './support/fixtures';
import { createPlant, type Plant } from './support/plant';

async function openCompanyForm(page: Page, plant: Plant) {
  await signIn(page, plant.admin);
  await getButton(page, 'Edit Acme Metal').tap();
}

async function addUnit(page: Page, unitNumber: number, name: string) {
  await getButton(page, 'Add unit').tap();
  await getField(page, `Unit ${unitNumber}`).fill(name);
}

async function getUnitNames(plant: Plant) {
  const { units } = await plant.companyApi.get<Company>('');
  return units.map(unit => unit.name).sort();
}

test('acceptance check 1: the picker shows the first company and its unit', async ({
  page,
  apiUrl,
  readEmailCode,
}) => {
  const account = createAccountDetails('Marta Lopes');
  await registerAccount({ apiUrl, readEmailCode }, account);
  await signIn(page, account);

  await getButton(page, 'Create company').tap();
  await getField(page, 'Company name').fill('Acme Metal');
  await getField(page, 'Unit 1').fill('Plant 1');
  await getButton(page, 'Save').tap();

  await expect(getText(page, 'Acme Metal')).toBeVisible();
  await expect(getButton(page, /^Plant 1/)).toBeVisible();
});

test('acceptance check 2: a technician is refused an employee of another company', async ({
  page,
  plant,
  apiUrl,
  readEmailCode,
}) => {
  const otherPlant = await createPlant({ apiUrl, readEmailCode });
  await otherPlant.companyApi.patch('', { name: 'Borealis Mining' });
  const { employee } = await otherPlant.addEmployee('Olga Ferraz');
  await plant.addEmployee('Ana Souza');

  await expect(
    plant.technicianApi.forCompany(otherPlant.company.id).get(`/employees/${employee.id}`),
  ).rejects.toThrow(/returned 403: (?!.*Olga)/);

  await signInToUnit(page, plant.technician);
  await openTab(page, 'Employees');
  await expect(getButton(page, /Ana Souza/)).toBeVisible();
  await openMoreRow(page, 'Switch company or unit');
  await expect(getButton(page, /^Plant 1 · Acme Metal/)).toBeVisible();
  await expect(page.getByText(/Olga Ferraz|Borealis Mining/)).toHaveCount(0);
});

test('renames the company and a unit, and adds a unit', async ({ page, plant }) => {
  await openCompanyForm(page, plant);
  await getField(page, 'Company name').fill('Acme Steel');
  await getField(page, 'Unit 1').fill('Foundry');
  await addUnit(page, 2, 'Warehouse');
  await getButton(page, 'Save').tap();

  await expect(getButton(page, 'Foundry · Acme Steel')).toBeVisible();
  await expect(getButton(page, 'Warehouse · Acme Steel')).toBeVisible();
  await expect(getButton(page, 'All units · Acme Steel')).toBeVisible();
});

test('saves again after a lost response without duplicating a unit', async ({ page, plant }) => {
  await openCompanyForm(page, plant);
  await addUnit(page, 2, 'Plant 2');
  await addUnit(page, 3, 'Plant 3');
  await page.route('**/units', route => route.fetch().then(() => route.abort()), { times: 1 });
  await getButton(page, 'Save').tap();
  await expect(getText(page, 'No connection')).toBeVisible();

  await getButton(page, 'Save').tap();

  await expect(getButton(page, /^Plant 3/)).toBeVisible();
  expect(await getUnitNames(plant)).toEqual(['Plant 1', 'Plant 2', 'Plant 3']);
});

test('refuses to archive a unit that has employees', async ({ page, plant }) => {
  await plant.addEmployee('Ana Souza');
  await plant.companyApi.post('/units', { name: 'Plant 2' });
  await openCompanyForm(page, plant);
  await getButton(page, 'Archive Plant 1').tap();
  await getButton(page, 'Save').tap();

  await expect(page.getByRole('alert')).toContainText('employees to another unit');
});

test('archives and restores the company', async ({ page, plant }) => {
  await openCompanyForm(page, plant);
  await getButton(page, 'Archive company').tap();
  await getButton(page, 'Archive').tap();
  await expect(getText(page, 'Read-only')).toBeVisible();

  await getButton(page, 'Edit Acme Metal').tap();
  await getButton(page, 'Restore company').tap();

  await expect(getButton(page, /^Plant 1/)).toBeVisible();
  await expect(page.getByText('Read-only')).toHaveCount(0);
});

test('goes back when the active unit is picked', async ({ page, plant }) => {
  await signInToUnit(page, plant.technician);
  await openMoreRow(page, 'Switch company or unit');
  await getButton(page, 'Plant 1 · Acme Metal · Current').tap();

  await expect(getButton(page, 'Switch company or unit')).toBeVisible();
});

test('shows a technician no company control', async ({ page, plant }) => {
  await signIn(page, plant.technician);

  await expect(getButton(page, /^Plant 1/)).toBeVisible();
  await expect(getButton(page, /Create company|Edit/)).toHaveCount(0);
});
