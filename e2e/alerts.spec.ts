import type { Page } from '@playwright/test';
import { createConnection, type ResultSetHeader } from 'mysql2/promise';

import { getButton, getText, openTab, signInToUnit } from './support/app';
import { expect, test } from './support/fixtures';
import type { Plant } from './support/plant';

const getLineRows = (page: Page) => page.getByTestId('due-line-row').filter({ visible: true });
const getCertificateRows = (page: Page) =>
  page.getByTestId('alert-list').getByTestId('certificate-alert-row');

async function openAlerts(page: Page, plant: Plant) {
  await signInToUnit(page, plant.technician);
  await openTab(page, 'Alerts');
}

/** Leaves the state of a company whose lines entered the lead window after its last write. */
async function deleteAlerts(databaseUrl: string, companyId: string): Promise<number> {
  const connection = await createConnection(databaseUrl);
  try {
    const sql = 'DELETE FROM alerts WHERE company_id = ?';
    return (await connection.execute<ResultSetHeader>(sql, [companyId]))[0].affectedRows;
  } finally {
    await connection.end();
  }
}

test.describe('with alerts of each kind', () => {
  test.beforeEach(async ({ page, plant }) => {
    const ana = await plant.addEmployee('Ana Souza');
    await ana.deliverItems(-35, ['nitrileGloves', 'goggles']);
    const bruno = await plant.addEmployee('Bruno Lima');
    await bruno.deliverItems(-355, ['hardHat']);
    await openAlerts(page, plant);
  });

  test('alerts are grouped by kind and ordered by due date', async ({ page }) => {
    await expect(page.getByTestId('alert-list').getByRole('heading')).toHaveText([
      'Expiring certificates',
      'Replacements due',
    ]);
    await expect(getCertificateRows(page)).toHaveText([/Safety goggles.*1 in use.*In 12 days/]);
    await expect(getLineRows(page)).toHaveText([
      /Ana Souza.*5 days overdue/,
      /Bruno Lima.*in 10 days/,
    ]);
    await expect(page.getByRole('radio', { name: 'All 3' })).toBeChecked();
  });

  test('Overdue lists only the alerts past their date', async ({ page }) => {
    await page.getByRole('radio', { name: 'Overdue 1' }).tap();

    await expect(getLineRows(page)).toHaveText([/Ana Souza/]);
    await expect(getCertificateRows(page)).toHaveCount(0);
  });

  test('Due soon lists only the alerts before their date', async ({ page }) => {
    await page.getByRole('radio', { name: 'Due soon 2' }).tap();

    await expect(getLineRows(page)).toHaveText([/Bruno Lima/]);
    await expect(getCertificateRows(page)).toHaveCount(1);
  });

  test('a replacement alert opens the PPE file', async ({ page }) => {
    await getButton(page, /Bruno Lima.*Hard hat/).tap();

    await expect(page.getByRole('heading', { name: 'Bruno Lima' })).toBeVisible();
  });

  test('a certificate alert opens the item with the employees who have it', async ({ page }) => {
    await getCertificateRows(page).tap();

    await expect(page.getByRole('heading', { name: 'Safety goggles' })).toBeVisible();
    await expect(getButton(page, /Ana Souza/)).toBeVisible();
  });
});

test('the alert of a terminated employee offers a return', async ({ page, plant }) => {
  const otavio = await plant.addEmployee('Otávio Melo');
  await otavio.deliverItems(-355, ['hardHat']);
  await otavio.changeStatus(-1, 'terminated', 'Resigned');
  await openAlerts(page, plant);

  await expect(getLineRows(page)).toHaveText([/Hard hat · Not returned/]);
  await expect(getButton(page, 'Return Hard hat from Otávio Melo')).toBeVisible();
});

test('alerts follow a change of the lead days', async ({ page, plant }) => {
  await (await plant.addEmployee('Bruno Lima')).deliverItems(-320, ['hardHat']);
  await openAlerts(page, plant);
  await expect(getText(page, 'No alerts')).toBeVisible();

  await plant.companyApi.patch('', { alertLeadDays: 45 });
  await page.reload();
  await openTab(page, 'Alerts');

  await expect(getLineRows(page)).toHaveText([/Bruno Lima.*in 45 days/]);
});

test('the daily job raises the alert of a line due in 10 days', async ({
  page,
  plant,
  stack,
  runServerCommand,
}) => {
  await (await plant.addEmployee('Bruno Lima')).deliverItems(-355, ['hardHat']);
  expect(await deleteAlerts(String(stack.serverEnv.DATABASE_URL), plant.company.id)).toBe(1);

  await runServerCommand('run-daily-job');
  await openAlerts(page, plant);

  await expect(getLineRows(page)).toHaveText([/Bruno Lima.*in 10 days/]);
});

test('scrolling loads the alerts after the first page', async ({ page, plant }) => {
  const itemKeys = ['hardHat', 'faceShield', 'earMuffs', 'boots', 'apron', 'harness'] as const;
  for (let index = 0; index < 10; index++) {
    await (await plant.addEmployee(`Welder ${index}`)).deliverItems(-360, [...itemKeys]);
  }
  await (await plant.addEmployee('Zélia Prado')).deliverItems(-340, ['hardHat']);
  await openAlerts(page, plant);
  await getLineRows(page).first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(getText(page, 'Zélia Prado')).toBeVisible({ timeout: 500 });
  }).toPass();
});

test('a failed load can be retried', async ({ page, plant }) => {
  await page.route('**/alerts?*', route =>
    route.fulfill({ status: 500, json: { code: 'internal', message: 'Internal error' } }),
  );
  await openAlerts(page, plant);
  await expect(getText(page, 'The alerts could not be loaded')).toBeVisible();
  await page.unrouteAll();
  await getButton(page, 'Try again').tap();

  await expect(getText(page, 'No alerts')).toBeVisible();
});
