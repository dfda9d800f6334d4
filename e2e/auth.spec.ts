import type { Page } from '@playwright/test';

import { openMoreRow, requestRegistrationCode } from './support/accountScreens';
import {
  createAccountDetails,
  getButton,
  getField,
  getText,
  signIn,
  signInToUnit,
} from './support/app';
import { expect, test } from './support/fixtures';

const { name, password } = createAccountDetails('Marta Lopes');

async function submitRegistration(page: Page, code: string) {
  await getField(page, 'Code').fill(code);
  await getField(page, 'Your name').fill(name);
  await getField(page, 'Choose a password').fill(password);
  await getButton(page, 'Create account').tap();
}

test('registers with the code from the e-mail', async ({ page, readEmailCode }) => {
  const { email } = createAccountDetails(name);
  await requestRegistrationCode(page, email);
  await submitRegistration(page, await readEmailCode(email));

  await expect(getText(page, 'Hello, Marta')).toBeVisible();
  await expect(getButton(page, 'Create company')).toBeVisible();
});

test('refuses a wrong code and keeps the typed name', async ({ page, readEmailCode }) => {
  const { email } = createAccountDetails(name);
  await requestRegistrationCode(page, email);
  await submitRegistration(page, (await readEmailCode(email)) === '000000' ? '111111' : '000000');

  await expect(getText(page, 'This code is wrong or has expired')).toBeVisible();
  await expect(getField(page, 'Your name')).toHaveValue(name);
});

test('asks for a missing e-mail address and password', async ({ page }) => {
  await signIn(page, { email: '', password: '' });

  await expect(page.getByRole('alert')).toContainText([
    'Enter your e-mail address',
    'Enter your password',
  ]);
});

test('shows "Invalid credentials" for a wrong password', async ({ page, plant }) => {
  await signIn(page, { email: plant.admin.email, password: 'wrong password' });

  await expect(page.getByRole('alert')).toContainText('Invalid credentials');
  await expect(page.getByTestId('sign-in-email')).toHaveValue(plant.admin.email);
});

test('shows "No connection" when the server is unreachable', async ({ page }) => {
  await page.route('**/auth/login', route => route.abort());
  await signIn(page, createAccountDetails(name));

  await expect(page.getByRole('alert')).toContainText('No connection');
});

test('keeps the session and the unit after a reload', async ({ page, plant }) => {
  await signInToUnit(page, plant.technician);
  await page.reload();

  await expect(page.getByRole('tablist')).toBeVisible();
  await expect(getText(page, 'Plant 1')).toBeVisible();
});

test('returns to sign-in when the session has expired', async ({ page, plant }) => {
  await signInToUnit(page, plant.technician);
  await page.route(/\/snapshot(\?|$)|\/auth\/refresh$/, route =>
    route.fulfill({ status: 401, json: { code: 'unauthorized', message: 'Unauthorized' } }),
  );
  await page.reload();

  await expect(getText(page, 'Your session has expired')).toBeVisible();
});

test('stays signed out after a reload', async ({ page, plant }) => {
  await signInToUnit(page, plant.technician);
  await openMoreRow(page, 'Settings');
  await Promise.all([page.waitForResponse('**/auth/logout'), getButton(page, 'Sign out').tap()]);
  await page.reload();

  await expect(getText(page, 'Sign in to Gearproof')).toBeVisible();
});
