import type { Page } from '@playwright/test';

import type { AlertList, TimelineEntryList } from '../src/domain/types';
import { getButton, getField, getText, openPpeFile, openTab, signInToUnit } from './support/app';
import {
  fetchRecords,
  getLinesInUse,
  getSheet,
  pickItems,
  signDelivery,
  signInToPpeFile,
  startDelivery,
  waitForDeliveries,
  waitForReturns,
} from './support/deliveries';
import { expect, test } from './support/fixtures';
import type { Plant } from './support/plant';
import { getHistoryEntry } from './support/ppeFile';
import {
  addEmployeeInApp,
  disconnectApi,
  findEmployee,
  getQueueButton,
  getQueueEntries,
  goBack,
  reconnectApi,
} from './support/syncQueue';

const EMPLOYEE_NAME = 'João Pereira';

/** Signs in, waits until the snapshot is stored, and cuts the API off. */
async function startOfflineShift(page: Page, plant: Plant) {
  await signInToUnit(page, plant.technician);
  await expect(getText(page, 'Active employees')).toBeVisible();
  await disconnectApi(page);
}

async function deliverOffline(page: Page, employeeName: string, itemNames: string[]) {
  await openPpeFile(page, employeeName);
  await startDelivery(page, itemNames);
  await signDelivery(page);
}

async function returnOnlyLine(page: Page) {
  await getButton(page, 'Return').tap();
  await getButton(page, 'Save return').tap();
  await expect(getHistoryEntry(page, 'Returned')).toContainText('Queued');
}

test('acceptance check 9: an offline return is queued, then syncs and resolves its alert', async ({
  page,
  plant,
}) => {
  const file = await plant.addEmployee(EMPLOYEE_NAME);
  await file.deliverItems(-370, ['hardHat']);
  const fetchOpenAlerts = async () =>
    (await plant.companyApi.get<AlertList>('/alerts?kind=replacement_due&state=open')).items;
  await signInToPpeFile(page, plant, EMPLOYEE_NAME);
  await page.context().setOffline(true);

  await returnOnlyLine(page);
  expect(await fetchOpenAlerts()).toHaveLength(1);
  await page.context().setOffline(false);

  await expect(getHistoryEntry(page, 'Returned')).not.toContainText('Queued');
  await waitForReturns(plant, file, 1);
  expect(await fetchOpenAlerts()).toEqual([]);
});

test('a shift after an offline restart is stored after reconnecting', async ({ page, plant }) => {
  const ana = await plant.addEmployee('Ana Souza');
  const bruno = await plant.addEmployee('Bruno Lima');
  await bruno.deliverItems(-370, ['hardHat']);
  await startOfflineShift(page, plant);
  await page.reload();

  await openTab(page, 'Alerts');
  await page
    .getByTestId('alert-list')
    .getByRole('button', { name: /^Replace/ })
    .tap();
  await signDelivery(page);
  await deliverOffline(page, 'Ana Souza', ['Hard hat']);
  await page.reload();
  await getButton(page, '2 waiting').tap();
  await expect(getQueueEntries(page)).toHaveText([
    /Replacement for Bruno Lima.*Hard hat · signed.*Queued/,
    /Delivery to Ana Souza.*Hard hat · signed.*Queued/,
  ]);
  await reconnectApi(page);

  await expect(page.getByTestId('sync-queue')).toContainText('Everything has been sent');
  expect(await waitForDeliveries(plant, ana, 1)).toMatchObject([{ confirmState: 'confirmed' }]);
  expect(await waitForDeliveries(plant, bruno, 2)).toMatchObject([
    { confirmState: 'confirmed' },
    { lines: [{ state: 'replaced' }] },
  ]);
});

test('returns a line whose delivery is still queued', async ({ page, plant }) => {
  const file = await plant.addEmployee(EMPLOYEE_NAME);
  await startOfflineShift(page, plant);
  await deliverOffline(page, EMPLOYEE_NAME, ['Hard hat']);
  await returnOnlyLine(page);

  await reconnectApi(page);

  await waitForReturns(plant, file, 1);
  expect((await fetchRecords(plant, file)).deliveries).toMatchObject([
    { lines: [{ state: 'returned' }] },
  ]);
});

test.describe('an employee added offline and delivered to', () => {
  async function waitForSignedDelivery(plant: Plant) {
    const fetchTimeline = async () => {
      const employee = await findEmployee(plant, 'Elisa Nakamura');
      const path = `/employees/${employee?.id}/timeline`;
      return employee && (await plant.companyApi.get<TimelineEntryList>(path)).items;
    };
    await expect.poll(fetchTimeline).toMatchObject([{ delivery: { confirmState: 'confirmed' } }]);
  }

  test.beforeEach(async ({ page, plant }) => {
    await plant.addEmployee(EMPLOYEE_NAME);
    await startOfflineShift(page, plant);
    await addEmployeeInApp(page, 'Elisa Nakamura', '1002');
    await deliverOffline(page, 'Elisa Nakamura', ['Hard hat']);
  });

  test('is stored with the delivery', async ({ page, plant }) => {
    await reconnectApi(page);

    await waitForSignedDelivery(plant);
    await expect(getLinesInUse(page)).toContainText('Hard hat');
  });

  test('keeps the delivery through an edit of a refused registration number', async ({
    page,
    plant,
  }) => {
    await plant.addEmployee('Ana Souza');
    await reconnectApi(page);
    await getButton(page, 'Review').tap();

    await getQueueButton(page, 'Edit').first().tap();
    await getField(page, 'Registration number').fill('2000');
    await getButton(page, /^Save/).tap();

    await waitForSignedDelivery(plant);
  });
});

test('records a delivery that was signed before the termination', async ({ page, plant }) => {
  const file = await plant.addEmployee(EMPLOYEE_NAME);
  await startOfflineShift(page, plant);
  await deliverOffline(page, EMPLOYEE_NAME, ['Hard hat']);
  await file.changeStatus(0, 'terminated', 'Resigned');
  await reconnectApi(page);

  await expect(page.getByTestId('toast')).toContainText('Not sent: Delivery to João Pereira');
  await getButton(page, 'Review').tap();
  await expect(page.getByTestId('sync-queue')).toContainText('Employee is terminated');
  await getButton(page, 'Record as delivered before termination').tap();

  expect(await waitForDeliveries(plant, file, 1)).toMatchObject([
    { confirmState: 'confirmed', isBeforeTermination: true },
  ]);
});

test('Edit replaces a refused delivery with a newly signed one', async ({ page, plant }) => {
  const file = await plant.addEmployee(EMPLOYEE_NAME);
  await startOfflineShift(page, plant);
  await deliverOffline(page, EMPLOYEE_NAME, ['Hard hat']);
  await file.changeStatus(0, 'terminated', 'Recorded by mistake');
  await reconnectApi(page);
  await getHistoryEntry(page, 'Failed').tap();
  await file.changeStatus(0, 'active', 'Correction');

  await getButton(page, 'Edit').tap();
  await getButton(page, 'Add item').tap();
  await pickItems(page, ['Safety goggles']);
  await signDelivery(page);

  expect(await waitForDeliveries(plant, file, 1)).toMatchObject([
    {
      confirmState: 'confirmed',
      lines: [{ itemName: 'Hard hat' }, { itemName: 'Safety goggles' }],
    },
  ]);
  await expect(getHistoryEntry(page, 'Failed')).toHaveCount(0);
});

test('Edit lowers the quantity of a refused return', async ({ page, plant }) => {
  const file = await plant.addEmployee(EMPLOYEE_NAME);
  await file.deliverItems(-5, ['earPlugs']);
  await startOfflineShift(page, plant);
  await openPpeFile(page, EMPLOYEE_NAME);
  await returnOnlyLine(page);
  await file.returnItem(-1, 'earPlugs', 'worn', 1);
  await reconnectApi(page);
  await expect(getLinesInUse(page)).toContainText('Ear plugs × 3');

  await getHistoryEntry(page, 'Failed').tap();
  await getButton(page, 'Edit').tap();
  await getButton(page, 'Save return').tap();

  expect(await waitForReturns(plant, file, 2)).toMatchObject([{ quantity: 3 }, { quantity: 1 }]);
});

test('Discard warns of the signature and names the dependent records', async ({ page, plant }) => {
  const file = await plant.addEmployee(EMPLOYEE_NAME);
  await startOfflineShift(page, plant);
  await deliverOffline(page, EMPLOYEE_NAME, ['Hard hat']);
  await returnOnlyLine(page);
  await file.changeStatus(-1, 'terminated', 'Resigned');
  await reconnectApi(page);
  await goBack(page);
  await openTab(page, 'More');
  await getButton(page, /^Waiting to send.*2 records failed/).tap();

  await getQueueButton(page, 'Discard').first().tap();
  await expect(getSheet(page, 'Discard this record?')).toContainText(
    /João Pereira signed it.*Return from João Pereira/,
  );
  await getButton(page, 'Discard record').tap();

  await expect(getQueueEntries(page)).toHaveText([/Return from João Pereira.*Failed/]);
  expect(await fetchRecords(plant, file)).toEqual({ deliveries: [], returns: [] });
});
