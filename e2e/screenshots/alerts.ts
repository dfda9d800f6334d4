import { adminLogin } from '../../dev/seed/testLogins';
import { getButton, getText, openTab, signInToUnit } from '../support/app';
import { expect, test } from '../support/fixtures';
import { DISPLAY_VARIANTS } from './support/displayVariants';

for (const [variant, options] of Object.entries(DISPLAY_VARIANTS)) {
  test.describe(variant, () => {
    test.use(options);
    test('list', async ({ page, saveScreenshot }) => {
      await signInToUnit(page, adminLogin);
      await page.getByRole('tab').nth(2).tap();
      await expect(page.getByTestId('due-line-row').first()).toBeVisible();
      await saveScreenshot(`alerts-${variant}`);
    });
  });
}

test('due soon', async ({ page, saveScreenshot }) => {
  await signInToUnit(page, adminLogin);
  await openTab(page, 'Alerts');
  await page.getByRole('radio', { name: /^Due soon \d/ }).tap();
  await expect(page.getByTestId('due-line-row').first()).toContainText(/due today|in \d/);
  await saveScreenshot('alerts-due-soon');
});

test('empty', async ({ page, plant, saveScreenshot }) => {
  await signInToUnit(page, plant.admin);
  await openTab(page, 'Alerts');
  await expect(getText(page, 'No alerts')).toBeVisible();
  await saveScreenshot('alerts-empty');
});

test('loading', async ({ page, saveScreenshot }) => {
  await page.route('**/alerts?*', () => {});
  await signInToUnit(page, adminLogin);
  await openTab(page, 'Alerts');
  await expect(page.getByTestId('alert-list').getByRole('progressbar')).toBeVisible();
  await saveScreenshot('alerts-loading');
});

test('error', async ({ page, saveScreenshot }) => {
  await page.route('**/alerts?*', route =>
    route.fulfill({ status: 500, json: { code: 'internal', message: 'Internal error' } }),
  );
  await signInToUnit(page, adminLogin);
  await openTab(page, 'Alerts');
  await expect(getButton(page, 'Try again')).toBeVisible();
  await saveScreenshot('alerts-error');
});
