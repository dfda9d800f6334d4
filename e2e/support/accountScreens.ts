import type { Locator, Page } from '@playwright/test';

import { getButton, getField, openTab } from './app';

export function getRadio(page: Page, name: string): Locator {
  return page.getByRole('radio', { name, exact: true });
}

/** Opens the row of the More tab whose title is `rowTitle`. */
export async function openMoreRow(page: Page, rowTitle: string): Promise<void> {
  await openTab(page, 'More');
  await getButton(page, new RegExp(`^${rowTitle}`)).tap();
}

export async function openCatalogItem(page: Page, itemName: string): Promise<void> {
  await openTab(page, 'Catalog');
  await page.getByTestId('catalog-search').fill(itemName);
  await getButton(page, new RegExp(`^${itemName}`)).tap();
}

/** Opens Create account and requests a code for `email`. */
export async function requestRegistrationCode(page: Page, email: string): Promise<void> {
  await page.goto('/');
  await getButton(page, 'Create an account').tap();
  await getField(page, 'Work e-mail').fill(email);
  await getButton(page, 'Send code').tap();
}
