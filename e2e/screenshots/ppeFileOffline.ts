import type { Unit } from '../../src/domain/types';
import { getText, openPpeFile, signInToUnit } from '../support/app';
import { signInToPpeFile } from '../support/deliveries';
import { expect, test } from '../support/fixtures';
import { getHistoryEntry, queueSignedDelivery, waitForButton } from '../support/ppeFile';

test('queued and failed delivery', async ({ page, plant, saveScreenshot }) => {
  const file = await queueSignedDelivery(page, plant);
  await waitForButton(page, 'Deliver');
  await saveScreenshot('ppe-file-queued');
  await getHistoryEntry(page, 'Queued').tap();
  await page.getByAltText(/^Signature of/).waitFor({ state: 'attached' });
  await waitForButton(page, 'Back');
  await saveScreenshot('ppe-file-delivery-queued');
  await page.getByTestId('delivery-detail').getByRole('button', { name: 'Back' }).tap();
  await file.changeStatus(-1, 'terminated', 'Resigned');
  await page.context().setOffline(false);
  await expect(getHistoryEntry(page, 'Failed')).toBeVisible();
  await expect(getHistoryEntry(page, 'Resigned')).toBeVisible();
  await waitForButton(page, 'Deliver');
  await saveScreenshot('ppe-file-failed');
});

test('history offline', async ({ page, plant, saveScreenshot }) => {
  const file = await plant.addEmployee('João Pereira');
  await file.deliverItems(-20, ['hardHat', 'nitrileGloves']);
  const snapshotResponse = page.waitForResponse(/\/snapshot/);
  await signInToUnit(page, plant.technician);
  await (await snapshotResponse).finished();
  await page.context().setOffline(true);
  await openPpeFile(page, file.employee.name);
  await waitForButton(page, 'Try again');
  await saveScreenshot('ppe-file-offline');
});

test('employee outside the unit', async ({ page, plant, saveScreenshot }) => {
  const { id, name, registrationNo, jobTitle, hireDate } = (await plant.addEmployee('Ana Souza'))
    .employee;
  await signInToPpeFile(page, plant, name);
  await expect(getText(page, 'No history yet')).toBeVisible();
  await page.context().setOffline(true);
  const unit = await plant.companyApi.post<Unit>('/units', { name: 'Plant 2' });
  const update = { name, registrationNo, jobTitle, hireDate, unitId: unit.id };
  await plant.companyApi.put(`/employees/${id}`, update);
  await page.context().setOffline(false);
  await waitForButton(page, 'Switch unit');
  await saveScreenshot('ppe-file-outside-unit');
});
