import type { Page } from '@playwright/test';

import { getCalendarDate } from '../dev/seed/dates';
import { getButton, getField, getText, signInToUnit } from './support/app';
import {
  confirmSignature,
  drawSignature,
  fetchRecords,
  getLinesInUse,
  getSheet,
  pickDate,
  pickItems,
  signDelivery,
  signInToPpeFile,
  startDelivery,
  unlockHandBackStep,
  waitForDeliveries,
} from './support/deliveries';
import { expect, test } from './support/fixtures';

const EMPLOYEE_NAME = 'Elisa Nakamura';

function getLastFirstOfMarch(): string {
  const today = getCalendarDate(0);
  const year = Number(today.slice(0, 4));
  return `${today >= `${year}-03-01` ? year : year - 1}-03-01`;
}

/** Makes the next write to the key-value store fail, as on a full disk. */
async function failNextStorageWrite(page: Page): Promise<void> {
  await page.evaluate(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = function (...args) {
      if (this.transaction.db.name !== 'gearproof-key-values') {
        return put.apply(this, args);
      }
      IDBObjectStore.prototype.put = put;
      throw new DOMException('The disk is full', 'QuotaExceededError');
    };
  });
}

test('acceptance check 3: gloves delivered on 1 March are due on 31 March', async ({
  page,
  plant,
}) => {
  const file = await plant.addEmployee(EMPLOYEE_NAME);
  const deliveryDate = getLastFirstOfMarch();
  await signInToPpeFile(page, plant, EMPLOYEE_NAME);
  await startDelivery(page, ['Nitrile gloves']);

  await getButton(page, /^Today/).tap();
  await pickDate(page, deliveryDate);
  await expect(getButton(page, /^Nitrile gloves.*due 31 Mar/)).toBeVisible();
  await signDelivery(page);

  await expect(getLinesInUse(page)).toContainText('31 Mar');
  const [delivery] = await waitForDeliveries(plant, file, 1);
  expect(delivery?.lines[0]?.dueReplaceDate).toBe(deliveryDate.replace(/01$/, '31'));
});

test('acceptance check 7: saving is blocked for a terminated employee', async ({ page, plant }) => {
  const file = await plant.addEmployee(EMPLOYEE_NAME);
  await file.changeStatus(-1, 'terminated', 'Resigned');
  await signInToUnit(page, plant.technician);

  await getButton(page, 'Deliver PPE').tap();
  await page.getByTestId('employee-picker-search').fill(EMPLOYEE_NAME);
  await getButton(page, new RegExp(EMPLOYEE_NAME)).tap();

  await expect(page.getByRole('alert')).toContainText('Employee is terminated');
  await expect(getButton(page, 'Continue to signature')).toBeDisabled();
});

test('acceptance check 10: a delivery without location permission is saved with a note', async ({
  page,
  plant,
}) => {
  const file = await plant.addEmployee(EMPLOYEE_NAME);
  await page.context().grantPermissions([]);
  await signInToPpeFile(page, plant, EMPLOYEE_NAME);
  await startDelivery(page, ['Hard hat']);

  await signDelivery(page);

  expect(await waitForDeliveries(plant, file, 1)).toMatchObject([
    { lat: null, lng: null, locationNote: 'Location not captured' },
  ]);
  await getButton(page, /Delivered Hard hat/).tap();
  await expect(getText(page, 'Location not captured').last()).toBeVisible();
});

test('stores the coordinates when location is permitted', async ({ page, plant }) => {
  const file = await plant.addEmployee(EMPLOYEE_NAME);
  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation({ latitude: -23.5, longitude: -46.5 });
  await signInToPpeFile(page, plant, EMPLOYEE_NAME);
  await startDelivery(page, ['Hard hat']);

  await expect(getText(page, 'Location captured')).toBeVisible();
  await signDelivery(page);

  expect(await waitForDeliveries(plant, file, 1)).toMatchObject([{ lat: -23.5, lng: -46.5 }]);
});

test('stores the size, lot and certificate that the employee signed for', async ({
  page,
  plant,
}) => {
  const file = await plant.addEmployee(EMPLOYEE_NAME);
  await signInToPpeFile(page, plant, EMPLOYEE_NAME);
  await startDelivery(page, ['Safety boots']);

  await getButton(page, /^Safety boots/).tap();
  await page.getByRole('radio', { name: '37' }).tap();
  await getField(page, 'Serial or lot').fill('24-118');
  await getField(page, 'Certificate').fill('11111');
  await getButton(page, 'Done').tap();
  await getButton(page, 'Continue to signature').tap();
  await expect(getText(page, 'Safety boots, size 37')).toBeVisible();
  await expect(getText(page, 'Cert. 11111')).toBeVisible();
  await drawSignature(page);
  await confirmSignature(page);

  expect(await waitForDeliveries(plant, file, 1)).toMatchObject([
    { confirmState: 'confirmed', lines: [{ size: '37', lot: '24-118', certificateNo: '11111' }] },
  ]);
});

for (const quantity of ['0', '100']) {
  test(`refuses quantity ${quantity} at the field`, async ({ page, plant }) => {
    const file = await plant.addEmployee(EMPLOYEE_NAME);
    await signInToPpeFile(page, plant, EMPLOYEE_NAME);
    await startDelivery(page, ['Hard hat']);

    await getField(page, 'Quantity of Hard hat').fill(quantity);
    await page.getByRole('radio', { name: 'Send online request' }).tap();
    await getButton(page, 'Save and request confirmation').tap();

    await expect(page.getByRole('alert')).toContainText('Enter a quantity from 1 to 99');
    expect((await fetchRecords(plant, file)).deliveries).toEqual([]);
  });
}

test('refuses a delivery whose only item was removed', async ({ page, plant }) => {
  await plant.addEmployee(EMPLOYEE_NAME);
  await signInToPpeFile(page, plant, EMPLOYEE_NAME);
  await startDelivery(page, ['Hard hat']);

  await getButton(page, /^Hard hat/).tap();
  await getButton(page, 'Remove from delivery').tap();
  await getButton(page, 'Continue to signature').tap();

  await expect(page.getByRole('alert')).toContainText('Add at least one item');
});

test('refuses a blank signature at the pad', async ({ page, plant }) => {
  const file = await plant.addEmployee(EMPLOYEE_NAME);
  await signInToPpeFile(page, plant, EMPLOYEE_NAME);
  await startDelivery(page, ['Hard hat']);

  await getButton(page, 'Continue to signature').tap();
  await getButton(page, 'Confirm delivery').tap();

  await expect(page.getByRole('alert')).toContainText('Sign in the box to confirm');
  expect((await fetchRecords(plant, file)).deliveries).toEqual([]);
});

test('stores one delivery after a double tap', async ({ page, plant }) => {
  const file = await plant.addEmployee(EMPLOYEE_NAME);
  await signInToPpeFile(page, plant, EMPLOYEE_NAME);
  await startDelivery(page, ['Hard hat']);
  await getButton(page, 'Continue to signature').tap();
  await drawSignature(page);

  await getButton(page, 'Confirm delivery').dblclick();
  await unlockHandBackStep(page);

  await expect(getButton(page, /Delivered Hard hat.*Signed/)).toHaveCount(1);
  expect(await waitForDeliveries(plant, file, 1)).toHaveLength(1);
});

test('keeps the signature after a failed write, for another attempt', async ({ page, plant }) => {
  const file = await plant.addEmployee(EMPLOYEE_NAME);
  await signInToPpeFile(page, plant, EMPLOYEE_NAME);
  await startDelivery(page, ['Hard hat']);
  await getButton(page, 'Continue to signature').tap();
  await drawSignature(page);

  await failNextStorageWrite(page);
  await getButton(page, 'Confirm delivery').tap();
  await expect(page.getByTestId('toast')).toContainText('This could not be saved');
  await confirmSignature(page);

  expect(await waitForDeliveries(plant, file, 1)).toMatchObject([{ confirmState: 'confirmed' }]);
});

test('saves an online request from the dashboard as pending and ends on the PPE file', async ({
  page,
  plant,
}) => {
  const file = await plant.addEmployee(EMPLOYEE_NAME);
  await signInToUnit(page, plant.technician);
  await getButton(page, 'Deliver PPE').tap();
  await getButton(page, new RegExp(EMPLOYEE_NAME)).tap();
  await pickItems(page, ['Hard hat']);

  await page.getByRole('radio', { name: 'Send online request' }).tap();
  await getButton(page, 'Save and request confirmation').tap();

  await expect(getLinesInUse(page)).toContainText('Hard hat');
  expect(await waitForDeliveries(plant, file, 1)).toMatchObject([{ confirmState: 'pending' }]);
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).tap();
  await getButton(page, 'Back').tap();
  await expect(getButton(page, 'Deliver PPE')).toBeVisible();
});

test('queues a signed delivery offline and sends it after reconnecting', async ({
  page,
  plant,
}) => {
  const file = await plant.addEmployee(EMPLOYEE_NAME);
  await signInToPpeFile(page, plant, EMPLOYEE_NAME);
  await page.context().setOffline(true);
  await startDelivery(page, ['Hard hat']);

  await signDelivery(page);
  await expect(getButton(page, /Delivered Hard hat.*Queued/)).toBeVisible();
  await page.context().setOffline(false);

  expect(await waitForDeliveries(plant, file, 1)).toMatchObject([{ confirmState: 'confirmed' }]);
});

test('replaces the due line of the same item by default', async ({ page, plant }) => {
  const file = await plant.addEmployee(EMPLOYEE_NAME);
  await file.deliverItems(-35, ['nitrileGloves']);
  await signInToPpeFile(page, plant, EMPLOYEE_NAME);
  await getButton(page, 'Deliver').tap();

  await expect(page.getByRole('checkbox', { name: /^Replaces the one from/ })).toBeChecked();
  await signDelivery(page);

  const [, earlierDelivery] = await waitForDeliveries(plant, file, 2);
  expect(earlierDelivery?.lines).toMatchObject([{ state: 'replaced', closeReason: 'expired' }]);
});

test('asks before discarding the chosen items', async ({ page, plant }) => {
  await plant.addEmployee(EMPLOYEE_NAME);
  await signInToPpeFile(page, plant, EMPLOYEE_NAME);
  await startDelivery(page, ['Hard hat']);

  await getButton(page, 'Close').tap();

  await expect(getSheet(page, 'Discard changes?')).toBeVisible();
});
