import type { Page } from '@playwright/test';

import { technicianLogin } from '../../dev/seed/testLogins';
import { getButton, getField, getText, openPpeFile, signInToUnit } from '../support/app';
import { expect, test } from '../support/fixtures';
import { getHistoryEntry, waitForButton } from '../support/ppeFile';

const TIMELINE_URL = /\/timeline/;

async function openSeededFile(page: Page, employeeName: string): Promise<void> {
  await signInToUnit(page, technicianLogin);
  await openPpeFile(page, employeeName);
  await expect(page.getByTestId('lines-in-use')).toBeVisible();
}

test('file, line sheet, history and return', async ({ page, saveScreenshot }) => {
  await openSeededFile(page, 'João Pereira');
  await expect(getHistoryEntry(page).first()).toBeVisible();
  await waitForButton(page, 'Deliver');
  await saveScreenshot('ppe-file');
  await getHistoryEntry(page, 'Delivered 3 items').scrollIntoViewIfNeeded();
  await saveScreenshot('ppe-file-history');
  await getHistoryEntry(page, 'Returned').tap();
  await waitForButton(page, 'Void return');
  await saveScreenshot('ppe-file-return');
});

test('line sheet and delivery detail', async ({ page, saveScreenshot }) => {
  await openSeededFile(page, 'João Pereira');
  await page.getByTestId('lines-in-use').getByRole('button').first().tap();
  await waitForButton(page, 'View delivery');
  await saveScreenshot('ppe-file-line');
  await getButton(page, 'View delivery').tap();
  await page.getByAltText(/^Signature of/).waitFor({ state: 'attached' });
  await expect(page.getByRole('dialog')).toBeHidden();
  await waitForButton(page, 'Back');
  await saveScreenshot('ppe-file-delivery');
  await waitForButton(page, 'Void delivery');
  await saveScreenshot('ppe-file-delivery-record');
});

test('refused void', async ({ page, saveScreenshot }) => {
  await openSeededFile(page, 'João Pereira');
  await getHistoryEntry(page, 'Delivered 3 items').tap();
  await getButton(page, 'Void delivery').tap();
  await waitForButton(page, 'Cancel');
  await saveScreenshot('ppe-file-void');
  await getField(page, 'Reason').fill('Wrong employee');
  await page.getByRole('dialog').getByRole('button', { name: 'Void delivery' }).tap();
  await expect(page.getByRole('dialog').getByRole('alert')).toBeVisible();
  await waitForButton(page, 'Cancel');
  await saveScreenshot('ppe-file-void-refused');
});

test('voided delivery', async ({ page, saveScreenshot }) => {
  await openSeededFile(page, 'Bruno Lima');
  await getHistoryEntry(page, 'Location not captured').scrollIntoViewIfNeeded();
  await saveScreenshot('ppe-file-corrections');
  await getHistoryEntry(page, 'Voided').tap();
  await page.getByAltText(/^Signature of/).waitFor({ state: 'attached' });
  await waitForButton(page, 'Back');
  await saveScreenshot('ppe-file-delivery-voided');
});

test('terminated employee', async ({ page, saveScreenshot }) => {
  await openSeededFile(page, 'Otávio Melo');
  await expect(getHistoryEntry(page).first()).toBeAttached();
  await waitForButton(page, 'Return');
  await saveScreenshot('ppe-file-terminated');
});

test('empty file', async ({ page, saveScreenshot }) => {
  await openSeededFile(page, 'Elisa Nakamura');
  await expect(getText(page, 'No history yet')).toBeVisible();
  await waitForButton(page, 'Deliver');
  await saveScreenshot('ppe-file-empty');
});

test('history loading', async ({ page, saveScreenshot }) => {
  await page.route(TIMELINE_URL, () => {});
  await openSeededFile(page, 'João Pereira');
  await waitForButton(page, 'Deliver');
  await saveScreenshot('ppe-file-loading');
});

test('history error', async ({ page, saveScreenshot }) => {
  await page.route(TIMELINE_URL, route =>
    route.fulfill({ status: 500, json: { code: 'internal', message: 'Internal error' } }),
  );
  await openSeededFile(page, 'João Pereira');
  await waitForButton(page, 'Try again');
  await saveScreenshot('ppe-file-error');
});

const VARIANTS = [
  { name: 'dark', employeeName: 'João Pereira', options: { colorScheme: 'dark' } },
  { name: 'pt-br', employeeName: 'João Pereira', options: { locale: 'pt-BR' } },
  {
    name: 'narrow',
    employeeName: 'Maria Aparecida dos Santos',
    options: { viewport: { width: 320, height: 844 } },
  },
] as const;

for (const { name, employeeName, options } of VARIANTS) {
  test.describe(name, () => {
    test.use(options);
    test('file', async ({ page, saveScreenshot }) => {
      await openSeededFile(page, employeeName);
      await expect(getHistoryEntry(page).first()).toBeAttached();
      await page.getByTestId('ppe-file').getByRole('button').first().tap({ trial: true });
      await saveScreenshot(`ppe-file-${name}`);
    });
  });
}
