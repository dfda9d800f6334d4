import { registerAccount } from '../../dev/seed/accounts';
import { adminLogin } from '../../dev/seed/testLogins';
import { openMoreRow } from '../support/accountScreens';
import {
  createAccountDetails,
  getButton,
  getField,
  getText,
  openTab,
  signIn,
  signInToUnit,
} from '../support/app';
import { expect, test } from '../support/fixtures';

test('picker and company form', async ({ page, saveScreenshot }) => {
  await signInToUnit(page, adminLogin);
  await openMoreRow(page, 'Switch company or unit');
  await expect(getButton(page, /Current$/)).toBeVisible();
  await saveScreenshot('companies-picker');
  await getButton(page, 'Edit Acme Metal').tap();
  await expect(getField(page, 'Unit 2')).toBeVisible();
  await saveScreenshot('companies-edit');
  await getButton(page, 'Archive company').scrollIntoViewIfNeeded();
  await saveScreenshot('companies-edit-region');
});

test('first use', async ({ page, apiUrl, readEmailCode, saveScreenshot }) => {
  const account = createAccountDetails('Marta Lopes');
  await registerAccount({ apiUrl, readEmailCode }, account);
  await signIn(page, account);
  await expect(getText(page, 'No companies yet')).toBeVisible();
  await saveScreenshot('companies-empty');
  await getButton(page, 'Create company').tap();
  await getButton(page, 'Save').tap();
  await expect(getText(page, 'Enter the unit’s name')).toBeVisible();
  await saveScreenshot('companies-form-errors');
  await getField(page, 'Company name').fill('Acme Metal');
  await getField(page, 'Unit 1').fill('Plant 1');
  await getButton(page, 'Save').tap();
  await getButton(page, /^Plant 1/).tap();
  await openTab(page, 'Catalog');
  await expect(getText(page, 'No PPE in catalog')).toBeVisible();
  await expect(getText(page, 'Company created')).toBeHidden();
  await saveScreenshot('catalog-empty');
});

test('archived company', async ({ page, plant, saveScreenshot }) => {
  await plant.companyApi.patch('', { archived: true });
  await signIn(page, plant.admin);
  await expect(getText(page, 'Read-only')).toBeVisible();
  await saveScreenshot('companies-picker-archived');
  await getButton(page, 'Edit Acme Metal').tap();
  await expect(getButton(page, 'Restore company')).toBeVisible();
  await saveScreenshot('companies-archived');
});

test('loading and error', async ({ page, plant, saveScreenshot }) => {
  const companiesUrl = /\/companies\?limit=200/;
  // A handler that never responds keeps the request pending.
  await page.route(companiesUrl, () => {});
  await signIn(page, plant.admin);
  await expect(getText(page, 'Hello, Carla')).toBeVisible();
  await saveScreenshot('companies-loading');
  await page.route(companiesUrl, route => route.abort());
  await page.reload();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await saveScreenshot('companies-error');
});
