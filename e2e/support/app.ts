import { randomUUID } from 'node:crypto';

import { expect, type Locator, type Page } from '@playwright/test';

import type { AccountDetails } from '../../dev/seed/accounts';

/** Returns the details of an account that no other test uses. */
export function createAccountDetails(name: string): AccountDetails {
  return { name, email: `${randomUUID()}@acme.example`, password: 'correct horse battery' };
}

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: typeof name === 'string' });
}

/** Matches visible text only, because covered screens of the stack stay in the document. */
export function getText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text).filter({ visible: true });
}

export function getField(page: Page, label: string): Locator {
  return page.getByRole('textbox', { name: label, exact: true });
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name }).tap();
}

export async function signIn(page: Page, { email, password }: Omit<AccountDetails, 'name'>) {
  await page.goto('/');
  await page.getByTestId('sign-in-email').fill(email);
  await page.getByTestId('sign-in-password').fill(password);
  await page.getByTestId('sign-in-submit').tap();
}

/** Signs in and picks `unitName` in the company picker. Works in every language. */
export async function signInToUnit(
  page: Page,
  account: Omit<AccountDetails, 'name'>,
  unitName = 'Plant 1',
): Promise<void> {
  await signIn(page, account);
  await getButton(page, new RegExp(`^${unitName}`)).tap();
  await expect(page.getByRole('tablist')).toBeVisible();
}

export async function openPpeFile(page: Page, employeeName: string): Promise<void> {
  await page.getByRole('tab').nth(1).tap();
  await page.getByTestId('employee-search').fill(employeeName);
  await getButton(page, new RegExp(employeeName)).tap();
}
