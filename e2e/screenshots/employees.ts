import { adminLogin } from '../../dev/seed/testLogins';
import { getButton, getField, getText, openPpeFile, openTab, signInToUnit } from '../support/app';
import { expect, test } from '../support/fixtures';
import { DISPLAY_VARIANTS } from './support/displayVariants';

for (const [variant, options] of Object.entries(DISPLAY_VARIANTS)) {
  test.describe(variant, () => {
    test.use(options);
    test('list', async ({ page, saveScreenshot }) => {
      await signInToUnit(page, adminLogin);
      await page.getByRole('tab').nth(1).tap();
      await expect(page.getByTestId('employee-row').nth(3)).toBeVisible();
      await saveScreenshot(`employees-${variant}`);
    });
  });
}

test('search', async ({ page, saveScreenshot }) => {
  await signInToUnit(page, adminLogin);
  await openTab(page, 'Employees');
  await page.getByTestId('employee-search').fill('maria');
  await expect(getText(page, /Maria Aparecida/).last()).toBeVisible();
  await saveScreenshot('employees-search');
  await page.getByTestId('employee-search').fill('Wolfgang');
  await expect(getText(page, 'No employee found')).toBeVisible();
  await saveScreenshot('employees-no-results');
});

test('empty', async ({ page, plant, saveScreenshot }) => {
  await signInToUnit(page, plant.admin);
  await openTab(page, 'Employees');
  await expect(getText(page, /^No employees yet/)).toBeVisible();
  await saveScreenshot('employees-empty');
});

test('loading', async ({ page, saveScreenshot }) => {
  await page.route('**/companies/*/snapshot*', () => {});
  await signInToUnit(page, adminLogin);
  await openTab(page, 'Employees');
  await expect(page.getByRole('heading', { name: 'Employees' })).toBeVisible();
  await saveScreenshot('employees-loading');
});

test('picker', async ({ page, saveScreenshot }) => {
  await signInToUnit(page, adminLogin);
  await getButton(page, 'Deliver PPE').tap();
  await expect(page.getByTestId('employee-row').first()).toBeInViewport({ ratio: 1 });
  await saveScreenshot('employees-picker');
});

test('new employee form', async ({ page, saveScreenshot }) => {
  await signInToUnit(page, adminLogin);
  await getButton(page, 'Add employee').tap();
  await expect(getButton(page, 'Save employee')).toBeInViewport({ ratio: 1 });
  await saveScreenshot('employees-form-new');
  await getField(page, 'Phone').fill('98765');
  await getButton(page, 'Save employee').tap();
  await expect(page.getByRole('alert')).toHaveCount(4);
  await saveScreenshot('employees-form-invalid');
});

test('edit form', async ({ page, saveScreenshot }) => {
  await signInToUnit(page, adminLogin);
  await openPpeFile(page, 'João Pereira');
  await getButton(page, /^Edit/).tap();
  await expect(getButton(page, 'Save employee')).toBeInViewport({ ratio: 1 });
  await saveScreenshot('employees-form-edit');
});
