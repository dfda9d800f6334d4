import type {} from '../dev/browser/testHookTypes';
import type { Delivery, TimelineEntryList } from '../src/domain/types';
import { getButton, getText } from './support/app';
import {
  getLinesInUse,
  signDelivery,
  signInToPpeFile,
  startDelivery,
  waitForDeliveries,
  waitForReturns,
} from './support/deliveries';
import { expect, test } from './support/fixtures';
import { getHistoryEntry, queueSignedDelivery } from './support/ppeFile';

const EMPLOYEE_NAME = 'João Pereira';
const API_PATTERN = '**/api/**';

test('sends 200 signed deliveries that were queued offline before a reload', async ({
  page,
  plant,
}) => {
  test.slow();
  const { employee } = await plant.addEmployee(EMPLOYEE_NAME);
  async function fetchDeliveries(): Promise<Delivery[]> {
    const path = `/employees/${employee.id}/timeline?limit=200`;
    const { items } = await plant.companyApi.get<TimelineEntryList>(path);
    return items.flatMap(entry => entry.delivery ?? []);
  }
  await signInToPpeFile(page, plant, EMPLOYEE_NAME);
  await startDelivery(page, ['Hard hat']);
  // An offline context could not reload the preview itself.
  await page.route(API_PATTERN, route => route.abort());
  await signDelivery(page);
  // An open PPE file would render again after each of the deliveries.
  await getButton(page, 'Back').tap();
  const batchIds = await page.evaluate(
    batch => window.gearproofTestHooks.enqueueSignedDeliveries(batch),
    {
      employeeId: employee.id,
      ppeItemId: plant.catalog.earPlugs.id,
      count: 199,
    },
  );
  await page.reload();
  await expect(getText(page, /Offline/)).toBeVisible();
  expect(await fetchDeliveries()).toEqual([]);

  await page.unroute(API_PATTERN);
  await page.evaluate(() => window.dispatchEvent(new Event('online')));

  await expect.poll(async () => (await fetchDeliveries()).length, { timeout: 180_000 }).toBe(200);
  const deliveries = await fetchDeliveries();
  expect(deliveries.map(({ id }) => id)).toEqual(expect.arrayContaining(batchIds));
  const signatures = new Set<string>();
  for (const { id } of deliveries) {
    signatures.add(
      (await plant.companyApi.download(`/deliveries/${id}/signature`)).toString('base64'),
    );
  }
  expect(signatures.size).toBe(200);
});

test('stays signed in when the response to a token refresh is lost', async ({ page, plant }) => {
  const snapshotRequest = page.waitForRequest(/\/snapshot/);
  const file = await queueSignedDelivery(page, plant);
  const expiredAuthorization = (await snapshotRequest).headers().authorization;
  const refreshStatuses: number[] = [];
  await page.route(API_PATTERN, async route => {
    if (route.request().headers().authorization === expiredAuthorization) {
      await route.fulfill({ status: 401, json: { code: 'unauthorized', message: 'Expired' } });
    } else if (route.request().url().endsWith('/auth/refresh')) {
      const response = await route.fetch();
      refreshStatuses.push(response.status());
      await (refreshStatuses.length === 1 ? route.abort() : route.fulfill({ response }));
    } else {
      await route.continue();
    }
  });

  await page.context().setOffline(false);

  await waitForDeliveries(plant, file, 1);
  expect(refreshStatuses.slice(0, 2)).toEqual([200, 200]);
  await expect(getHistoryEntry(page, 'Signed')).toBeVisible();
});

test('keeps the signed certificate when the catalog was edited meanwhile', async ({
  page,
  plant,
}) => {
  const file = await queueSignedDelivery(page, plant);
  const { id, name, category } = plant.catalog.hardHat;
  await plant.companyApi.put(`/ppe-items/${id}`, { name, category, certificateNo: '99999' });

  await page.context().setOffline(false);

  expect(await waitForDeliveries(plant, file, 1)).toMatchObject([
    { lines: [{ certificateNo: '31469' }] },
  ]);
});

test('refuses the return of a line that another phone closed, and says who did', async ({
  page,
  plant,
}) => {
  const file = await plant.addEmployee(EMPLOYEE_NAME);
  await file.deliverItems(-5, ['hardHat']);
  await signInToPpeFile(page, plant, EMPLOYEE_NAME);
  await getButton(page, 'Return').tap();
  await page.context().setOffline(true);
  await getButton(page, 'Save return').tap();
  await expect(getHistoryEntry(page, 'Queued')).toBeVisible();
  await file.returnItem(-1, 'hardHat', 'damaged');

  await page.context().setOffline(false);

  await expect(getHistoryEntry(page, 'Failed')).toContainText('Carla Mendes already recorded');
  expect(await waitForReturns(plant, file, 1)).toMatchObject([{ reason: 'damaged' }]);
});

test('records the replacement of a line that another phone closed as a delivery', async ({
  page,
  plant,
}) => {
  const file = await plant.addEmployee(EMPLOYEE_NAME);
  await file.deliverItems(-5, ['hardHat']);
  await signInToPpeFile(page, plant, EMPLOYEE_NAME);
  await getButton(page, 'Replace').tap();
  await page.context().setOffline(true);
  await signDelivery(page);
  await file.returnItem(-1, 'hardHat', 'damaged');

  await page.context().setOffline(false);

  const [delivery] = await waitForDeliveries(plant, file, 2);
  expect(delivery).toMatchObject({ confirmState: 'confirmed', lines: [{ replacedReturn: null }] });
  await expect(getLinesInUse(page).getByRole('button')).toHaveText([/Hard hat/]);
});
