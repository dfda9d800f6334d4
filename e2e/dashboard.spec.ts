import { getButton, getText, openTab, signInToUnit } from './support/app';
import { expect, test } from './support/fixtures';
import type { Plant } from './support/plant';

/** Nitrile gloves are due after 30 days, a hard hat after 365. */
async function arrangeWorkforce(plant: Plant) {
  const ana = await plant.addEmployee('Ana Souza');
  await ana.deliverItems(-35, ['nitrileGloves']);
  await ana.deliverItems(-335, ['hardHat']);
  const bruno = await plant.addEmployee('Bruno Lima');
  await bruno.deliverItems(-334, ['hardHat']);
  await bruno.deliverItems(-30, ['nitrileGloves'], { isPending: true });
  const camila = await plant.addEmployee('Camila Rocha');
  await camila.deliverItems(-10, ['nitrileGloves']);
  await camila.changeStatus(-1, 'on_leave', 'Medical leave');
}

test.describe('with a workforce', () => {
  test.beforeEach(async ({ page, plant }) => {
    await arrangeWorkforce(plant);
    await signInToUnit(page, plant.technician);
  });

  test('the active count opens its employees, whatever the list was filtered by', async ({
    page,
  }) => {
    for (const query of ['camila', 'bruno']) {
      await openTab(page, 'Employees');
      await page.getByRole('radio', { name: /^On leave/ }).tap();
      await page.getByTestId('employee-search').fill(query);
      await openTab(page, 'Home');
      await getButton(page, 'Active employees: 2').tap();

      await expect(page.getByTestId('employee-search')).toHaveValue('');
      await expect(page.getByTestId('employee-row').filter({ visible: true })).toHaveText([
        /Ana Souza/,
        /Bruno Lima/,
      ]);
    }
  });

  test('the pending count opens its deliveries', async ({ page }) => {
    await getButton(page, 'Pending confirmation: 1').tap();

    await expect(page.getByTestId('pending-delivery-row')).toHaveText([
      /Bruno Lima.*Nitrile gloves/,
    ]);
  });

  test('the due count opens the lines due from today to day 30', async ({ page }) => {
    await getButton(page, 'Due in 30 days: 3').tap();

    await expect(page.getByTestId('due-line-row')).toHaveText([
      /Bruno Lima.*due today/,
      /Camila Rocha.*in 20 days/,
      /Ana Souza.*in 30 days/,
    ]);
  });

  test('the overdue count opens its lines', async ({ page }) => {
    await getButton(page, 'Overdue: 1').tap();

    await expect(page.getByTestId('due-line-row')).toHaveText([/Ana Souza.*5 days overdue/]);
    await expect(getButton(page, 'Replace Nitrile gloves for Ana Souza')).toBeVisible();
  });

  test('an overdue line needs attention and opens the PPE file', async ({ page }) => {
    await getButton(page, /Ana Souza.*5 days overdue/).tap();

    await expect(page.getByRole('heading', { name: 'PPE file' })).toBeVisible();
  });

  test('the delivery form of the picked employee replaces the picker', async ({ page }) => {
    await getButton(page, 'Deliver PPE').tap();
    await page.getByTestId('employee-picker-search').fill('lima');
    await getButton(page, /Bruno Lima/).tap();

    await expect(getText(page, 'New delivery')).toBeVisible();
    await expect(page.getByTestId('employee-picker-search')).toHaveCount(0);
  });
});

test('an archived company offers no delivery and no new employee', async ({ page, plant }) => {
  await signInToUnit(page, plant.admin);
  await plant.companyApi.patch('', { archived: true });
  await page.reload();

  await expect(getText(page, 'this company is read-only')).toBeVisible();
  await expect(getButton(page, /Deliver PPE|Add employee/)).toHaveCount(0);
});
