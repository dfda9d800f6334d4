import type { Page } from '@playwright/test';

import type { Employee, Unit } from '../src/domain/types';
import { getButton, getField, getText, openPpeFile, openTab, signInToUnit } from './support/app';
import { expect, test } from './support/fixtures';
import type { Plant } from './support/plant';

const getRows = (page: Page) => page.getByTestId('employee-row').filter({ visible: true });

async function fetchEmployees(plant: Plant): Promise<Employee[]> {
  return (await plant.companyApi.get<{ items: Employee[] }>('/employees')).items;
}

async function openEmployees(page: Page, plant: Plant) {
  await signInToUnit(page, plant.technician);
  await openTab(page, 'Employees');
}

async function fillNewEmployee(page: Page, { registrationNo = '0042', phone = '' } = {}) {
  await getButton(page, 'Add').tap();
  await getField(page, 'Name').fill('Elisa Nakamura');
  await getField(page, 'Registration number').fill(registrationNo);
  await getField(page, 'Job title').fill('Electrician');
  await getField(page, 'Phone').fill(phone);
}

async function openEditForm(page: Page, plant: Plant, employeeName: string) {
  await signInToUnit(page, plant.technician);
  await openPpeFile(page, employeeName);
  await getButton(page, /^Edit/).tap();
}

test('search ignores accents and word order', async ({ page, plant }) => {
  await plant.addEmployee('João Pereira');
  await plant.addEmployee('João Dias');
  await openEmployees(page, plant);
  await page.getByTestId('employee-search').fill('PEREIRA joao');

  await expect(getRows(page)).toHaveText([/João Pereira/]);
});

test('search by registration number also finds a terminated employee', async ({ page, plant }) => {
  await plant.addEmployee('Ana Souza');
  await (await plant.addEmployee('Otávio Melo')).changeStatus(-1, 'terminated', 'Resigned');
  await openEmployees(page, plant);
  await page.getByTestId('employee-search').fill('1002');

  await expect(getRows(page)).toHaveText([/Otávio Melo.*Terminated/]);
});

test('a status chip shows its count and filters the list', async ({ page, plant }) => {
  await plant.addEmployee('Ana Souza');
  await (await plant.addEmployee('Paula Reis')).changeStatus(-1, 'on_leave', 'Medical leave');
  await openEmployees(page, plant);
  await page.getByRole('radio', { name: 'On leave 1' }).tap();

  await expect(getRows(page)).toHaveText([/Paula Reis/]);
});

test('the first employee is listed and stored with an E.164 phone', async ({ page, plant }) => {
  await openEmployees(page, plant);
  await expect(getText(page, 'No employees yet — add your first')).toBeVisible();
  await fillNewEmployee(page, { phone: '(11) 98765-4321' });
  await getButton(page, 'Save employee').tap();

  await expect(getRows(page)).toHaveText([/Elisa Nakamura.*0042 · Electrician/]);
  expect(await fetchEmployees(plant)).toMatchObject([{ phone: '+5511987654321' }]);
});

test('a new employee whose response is lost is resent and stored once', async ({ page, plant }) => {
  await openEmployees(page, plant);
  await fillNewEmployee(page);
  await page.route(
    '**/companies/*/employees',
    async route => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  const repeatedResponse = page.waitForResponse('**/companies/*/employees');
  await getButton(page, 'Save employee').tap();

  expect((await repeatedResponse).status()).toBe(200);
  await expect(getRows(page)).toHaveText([/Elisa Nakamura/]);
  expect(await fetchEmployees(plant)).toHaveLength(1);
});

test('an existing job title is suggested', async ({ page, plant }) => {
  await plant.addEmployee('Ana Souza');
  await openEmployees(page, plant);
  await getButton(page, 'Add').tap();
  await getField(page, 'Job title').fill('wel');
  await getButton(page, 'Welder').tap();

  await expect(getField(page, 'Job title')).toHaveValue('Welder');
});

test('a duplicate registration number is refused at its field', async ({ page, plant }) => {
  await plant.addEmployee('Ana Souza');
  await openEmployees(page, plant);
  await fillNewEmployee(page, { registrationNo: ' 1001 ' });
  await getButton(page, 'Save employee').tap();

  await expect(page.getByRole('alert')).toContainText(
    'Another employee has this registration number',
  );
  await expect(getField(page, 'Registration number')).toBeFocused();
  expect(await fetchEmployees(plant)).toMatchObject([{ name: 'Ana Souza' }]);
});

test('an invalid phone is refused at its field', async ({ page, plant }) => {
  await openEmployees(page, plant);
  await fillNewEmployee(page, { phone: '98765' });
  await getButton(page, 'Save employee').tap();

  await expect(page.getByRole('alert')).toContainText('Enter a valid phone number');
  await expect(getField(page, 'Phone')).toBeFocused();
  expect(await fetchEmployees(plant)).toEqual([]);
});

test('closing a filled form asks before discarding it', async ({ page, plant }) => {
  await openEmployees(page, plant);
  await fillNewEmployee(page);
  await getButton(page, 'Close').tap();
  await getButton(page, 'Keep editing').tap();

  await expect(getField(page, 'Name')).toHaveValue('Elisa Nakamura');
});

test('an edit changes only the edited field and shows in the PPE file', async ({ page, plant }) => {
  const { employee } = await plant.addEmployee('Ana Souza');
  await openEditForm(page, plant, 'Ana Souza');
  await getField(page, 'Name').fill('Ana Souza Lima');
  await getButton(page, 'Save employee').tap();

  await expect(page.getByRole('heading', { name: 'Ana Souza Lima' })).toBeVisible();
  expect(await fetchEmployees(plant)).toEqual([{ ...employee, name: 'Ana Souza Lima' }]);
});

test('an employee who moves to another unit leaves the list', async ({ page, plant }) => {
  const unit = await plant.companyApi.post<Unit>('/units', { name: 'Plant 2' });
  await plant.addEmployee('Ana Souza');
  await openEditForm(page, plant, 'Ana Souza');
  await getButton(page, 'Unit: Plant 1').tap();
  await page.getByRole('radio', { name: 'Plant 2' }).tap();
  await getButton(page, 'Save employee').tap();

  await expect(getText(page, 'Ana Souza is now in Plant 2')).toBeVisible();
  await expect(page.getByRole('heading', { name: /^No employees yet/ })).toBeVisible();
  expect(await fetchEmployees(plant)).toMatchObject([{ unitId: unit.id }]);
});
