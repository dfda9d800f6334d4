import { getCalendarDate } from '../dev/seed/dates';
import { getButton, getText, openTab, signInToUnit } from './support/app';
import {
  reviewAllRows,
  signAsEmployee,
  signInToEmployees,
  startBatchSigning,
} from './support/batchDelivery';
import { drawSignature, unlockHandBackStep, waitForDeliveries } from './support/deliveries';
import { expect, test } from './support/fixtures';
import { disconnectApi, reconnectApi } from './support/syncQueue';

test('five employees sign offline, one after a skip, and all are stored on reconnect', async ({
  page,
  plant,
}) => {
  test.slow();
  const names = ['Ana Souza', 'Bruno Lima', 'Carlos Dias', 'Diego Alves', 'Elisa Nunes'];
  const files = await Promise.all(names.map(plant.addEmployee));
  await signInToEmployees(page, plant);
  await disconnectApi(page);
  await startBatchSigning(page, 'Hard hat');

  await signAsEmployee(page, 'Ana Souza');
  await expect(page.getByRole('heading', { name: '2 of 5' })).toBeVisible();
  await getButton(page, 'Skip').tap();
  for (const name of names.slice(2)) {
    await signAsEmployee(page, name);
  }
  await unlockHandBackStep(page);
  await expect(getText(page, '4 of 5 signed')).toBeVisible();
  await expect(page.getByTestId('skipped-entries')).toContainText('Bruno Lima');
  await getButton(page, 'Go back to skipped').tap();
  await signAsEmployee(page, 'Bruno Lima');
  await unlockHandBackStep(page);
  await expect(page.getByTestId('signed-entries').getByText('Queued')).toHaveCount(5);
  await reconnectApi(page);

  const deliveries = (
    await Promise.all(files.map(file => waitForDeliveries(plant, file, 1)))
  ).flat();
  for (const delivery of deliveries) {
    expect(delivery).toMatchObject({
      confirmState: 'confirmed',
      signatureFileUrl: expect.any(String),
      lines: [{ itemName: 'Hard hat', quantity: 1 }],
    });
  }
  expect(new Set(deliveries.map(delivery => delivery.deliveredAt)).size).toBe(5);
});

test('a batch from alerts resolves the selected alerts and no other', async ({ page, plant }) => {
  const ana = await plant.addEmployee('Ana Souza');
  await ana.deliverItems(-400, ['nitrileGloves', 'hardHat', 'boots']);
  const bruno = await plant.addEmployee('Bruno Lima');
  await bruno.deliverItems(-35, ['nitrileGloves', 'goggles']);
  await signInToUnit(page, plant.technician);
  await openTab(page, 'Alerts');

  await getButton(page, 'Select').tap();
  await expect(page.getByRole('checkbox', { name: /Safety goggles/ })).toBeDisabled();
  await getButton(page, 'Select all shown').tap();
  await page.getByRole('checkbox', { name: /Safety boots/ }).tap();
  await getButton(page, 'Deliver to 2 people').tap();
  await getButton(page, /^Start signing/).tap();
  await signAsEmployee(page, 'Ana Souza');
  await signAsEmployee(page, 'Bruno Lima');
  await unlockHandBackStep(page);
  await getButton(page, 'Done').tap();

  await waitForDeliveries(plant, ana, 2);
  await waitForDeliveries(plant, bruno, 2);
  await expect(page.getByTestId('alert-list').getByTestId('due-line-row')).toHaveText([
    /Ana Souza.*Safety boots/,
  ]);
  expect(await plant.companyApi.get('/alerts?kind=replacement_due')).toMatchObject({
    items: [{ itemName: 'Safety boots' }],
  });
});

test.describe('with two employees who are due different items', () => {
  test.beforeEach(async ({ page, plant }) => {
    await (await plant.addEmployee('Ana Souza')).deliverItems(-35, ['nitrileGloves']);
    await (await plant.addEmployee('Bruno Lima')).deliverItems(-400, ['hardHat']);
    await signInToEmployees(page, plant);
    await reviewAllRows(page);
    await getButton(page, /^Start signing/).tap();
  });

  test("the signing steps expose no other employee's data", async ({ page }) => {
    await getButton(page, 'I am Ana').tap();
    await expect(getText(page, /Nitrile gloves/)).toBeVisible();
    await expect(getText(page, /Bruno|Hard hat/)).toHaveCount(0);
    await expect(page.getByRole('tab')).toHaveCount(0);
    await drawSignature(page);
    await getButton(page, 'Confirm delivery').tap();

    await expect(getText(page, 'Pass the phone to Bruno Lima')).toBeVisible();
    await expect(getText(page, /Ana|Nitrile|Hard hat|1002|Welder/)).toHaveCount(0);
    await getButton(page, 'Close').tap();
    await page.getByTestId('hand-back-hold').tap();
    await expect(getText(page, /Ana|Bruno/)).toHaveCount(0);
    await expect(getButton(page, 'Continue signing')).toBeVisible();
  });

  test('a failed write keeps the signature for another attempt', async ({ page }) => {
    await getButton(page, 'I am Ana').tap();
    await drawSignature(page);
    await page.evaluate(`{
      const { put } = IDBObjectStore.prototype;
      IDBObjectStore.prototype.put = function (value, key) {
        if (String(value).includes('signatureFileName')) {
          IDBObjectStore.prototype.put = put;
          throw new DOMException('Storage is full', 'QuotaExceededError');
        }
        return put.call(this, value, key);
      };
    }`);
    await getButton(page, 'Confirm delivery').tap();
    await expect(page.getByTestId('toast')).toBeVisible();
    await expect(getText(page, 'Ana, please sign below')).toBeVisible();

    await getButton(page, 'Confirm delivery').tap();
    await expect(getText(page, 'Pass the phone to Bruno Lima')).toBeVisible();
  });

  test('the next employee gets a blank signature pad', async ({ page }) => {
    await signAsEmployee(page, 'Ana Souza');
    await getButton(page, 'I am Bruno').tap();
    await getButton(page, 'Confirm delivery').tap();
    await expect(getText(page, 'Sign in the box to confirm')).toBeVisible();
  });
});

test('an employee who is terminated during the batch is left out', async ({ page, plant }) => {
  await plant.addEmployee('Ana Souza');
  const { employee } = await plant.addEmployee('Bruno Lima');
  await signInToEmployees(page, plant);
  await startBatchSigning(page, 'Hard hat');

  await plant.companyApi.post(`/employees/${employee.id}/status-changes`, {
    to: 'terminated',
    effectiveDate: getCalendarDate(0),
    reason: 'Contract ended',
  });
  await expect(page.getByRole('heading', { name: '1 of 1' })).toBeVisible();
  await signAsEmployee(page, 'Ana Souza');
  await unlockHandBackStep(page);
  await expect(page.getByTestId('excluded-entries')).toContainText(/Bruno Lima.*Terminated/);
});
