import { expect, type Locator, type Page } from '@playwright/test';

import type { Employee } from '../../src/domain/types';
import { getButton, getField, getText, openTab } from './app';
import type { Plant } from './plant';

const isApiUrl = (url: URL) => url.pathname.startsWith('/api/');

export function getQueueEntries(page: Page): Locator {
  return page.getByTestId('sync-queue').getByTestId('queue-entry');
}

export function getQueueButton(page: Page, name: string): Locator {
  return page.getByTestId('sync-queue').getByRole('button', { name, exact: true });
}

/** Fails every API request. Unlike setOffline, it lets the preview's own files load. */
export async function disconnectApi(page: Page): Promise<void> {
  await page.route(isApiUrl, route => route.abort());
  await page.evaluate("window.dispatchEvent(new Event('offline'))");
  await expect(getText(page, /^Offline · /).first()).toBeVisible();
}

export async function reconnectApi(page: Page): Promise<void> {
  await page.unroute(isApiUrl);
  await page.evaluate("window.dispatchEvent(new Event('online'))");
}

/** Closes the screen that covers the tabs. Works in every language. */
export async function goBack(page: Page): Promise<void> {
  await getButton(page, /^(Back|Voltar)$/)
    .last()
    .tap();
}

export async function addEmployeeInApp(page: Page, name: string, registrationNo: string) {
  await openTab(page, 'Employees');
  await getButton(page, 'Add').tap();
  await getField(page, 'Name').fill(name);
  await getField(page, 'Registration number').fill(registrationNo);
  await getField(page, 'Job title').fill('Electrician');
  await getButton(page, /^Save/).tap();
}

export async function findEmployee(plant: Plant, name: string): Promise<Employee | undefined> {
  const { items } = await plant.companyApi.get<{ items: Employee[] }>('/employees');
  return items.find(employee => employee.name === name);
}
