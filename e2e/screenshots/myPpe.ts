import type { ServerAccess } from '../../dev/seed/accounts';
import { getButton, getField, getText, openTab } from '../support/app';
import { expect, test } from '../support/fixtures';
import {
  addEmployeeWithAccount,
  deliverPendingItems,
  getPendingCard,
  signInToMyPpe,
} from '../support/myPpe';
import type { Plant } from '../support/plant';
import { getHistoryEntry, waitForButton } from '../support/ppeFile';
import { DISPLAY_VARIANTS } from './support/displayVariants';

async function addEquippedEmployee(server: ServerAccess, plant: Plant) {
  const { file, account } = await addEmployeeWithAccount(server, plant);
  await file.deliverItems(-220, ['boots']);
  await file.deliverItems(-111, ['earPlugs']);
  await file.deliverItems(-100, ['hardHat', 'apron']);
  await file.returnItem(-20, 'apron', 'worn');
  await deliverPendingItems(file);
  return account;
}

for (const [variant, options] of Object.entries(DISPLAY_VARIANTS)) {
  test.describe(variant, () => {
    test.use(options);

    test('my PPE', async ({ page, plant, apiUrl, readEmailCode, saveScreenshot }) => {
      await signInToMyPpe(page, await addEquippedEmployee({ apiUrl, readEmailCode }, plant));
      await expect(getPendingCard(page)).toBeVisible();
      await saveScreenshot(`my-ppe-${variant}`);
    });
  });
}

test('history, settings and a dispute', async ({
  page,
  plant,
  apiUrl,
  readEmailCode,
  saveScreenshot,
}) => {
  await signInToMyPpe(page, await addEquippedEmployee({ apiUrl, readEmailCode }, plant));
  await openTab(page, 'Settings');
  await expect(getText(page, /Welder · Plant 1/)).toBeVisible();
  await saveScreenshot('my-ppe-settings');
  await openTab(page, 'History');
  await expect(getHistoryEntry(page, 'Pending')).toBeVisible();
  await saveScreenshot('my-ppe-history');
  await getHistoryEntry(page, 'Pending').tap();
  await waitForButton(page, 'Back');
  await saveScreenshot('my-ppe-delivery');
  await getButton(page, 'Back').tap();
  await openTab(page, 'My PPE');
  await getPendingCard(page).getByRole('button', { name: 'Report problem' }).tap();
  await getField(page, 'What is wrong?').fill('The gloves are too small');
  await waitForButton(page, 'Send report');
  await saveScreenshot('my-ppe-report-problem');
  await getButton(page, 'Send report').tap();
  await expect(page.getByTestId('disputed-deliveries')).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await saveScreenshot('my-ppe-disputed');
});

test('loading, error, empty and offline', async ({
  page,
  plant,
  apiUrl,
  readEmailCode,
  saveScreenshot,
}) => {
  const { file, account } = await addEmployeeWithAccount({ apiUrl, readEmailCode }, plant);
  const filePattern = `**/employees/${file.employee.id}`;
  await page.route(filePattern, () => {});
  await signInToMyPpe(page, account);
  await saveScreenshot('my-ppe-loading');

  await page.route(filePattern, route =>
    route.fulfill({
      status: 503,
      json: { code: 'unavailable', message: 'Try again in a moment.' },
    }),
  );
  await page.reload();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await saveScreenshot('my-ppe-error');

  await page.unroute(filePattern);
  await page.reload();
  await expect(getText(page, 'No PPE in use')).toBeVisible();
  await saveScreenshot('my-ppe-empty');

  await deliverPendingItems(file);
  await expect(getPendingCard(page)).toBeVisible();
  await page.context().setOffline(true);
  await expect(getPendingCard(page)).toContainText('You need a connection');
  await saveScreenshot('my-ppe-offline');
});

test('invitation code', async ({ page, saveScreenshot }) => {
  await page.goto('/');
  await waitForButton(page, 'Enter your code');
  await saveScreenshot('my-ppe-sign-in');
  await getButton(page, 'Enter your code').tap();
  await getField(page, 'Invited e-mail').fill('gabriela@acme.example');
  await getField(page, 'Invitation code').fill('4821');
  await waitForButton(page, 'Accept invitation');
  await saveScreenshot('my-ppe-invitation');
});
