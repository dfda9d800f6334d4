import { adminLogin } from '../../dev/seed/testLogins';
import { getButton, getText, signInToUnit } from '../support/app';
import { expect, test } from '../support/fixtures';
import { DISPLAY_VARIANTS } from './support/displayVariants';

const LISTS = [
  {
    name: 'pending',
    count: /^Pending confirmation/,
    rowTestId: 'pending-delivery-row',
    emptyTitle: 'No pending confirmations',
  },
  {
    name: 'due',
    count: /^Due in 30 days/,
    rowTestId: 'due-line-row',
    emptyTitle: 'Nothing is due in 30 days',
  },
  {
    name: 'overdue',
    count: /^Overdue/,
    rowTestId: 'due-line-row',
    emptyTitle: 'Nothing is overdue',
  },
];

for (const [variant, options] of Object.entries(DISPLAY_VARIANTS)) {
  test.describe(variant, () => {
    test.use(options);
    test('dashboard', async ({ page, saveScreenshot }) => {
      await signInToUnit(page, adminLogin);
      await expect(page.getByTestId('certificate-alert-row')).toBeVisible();
      await saveScreenshot(`dashboard-${variant}`);
    });
  });
}

test('lists of the counts', async ({ page, saveScreenshot }) => {
  await signInToUnit(page, adminLogin);
  for (const { name, count, rowTestId } of LISTS) {
    await getButton(page, count).tap();
    await expect(page.getByTestId(rowTestId).first()).toBeInViewport({ ratio: 1 });
    await saveScreenshot(`dashboard-${name}`);
    await getButton(page, 'Back').tap();
  }
});

test('empty', async ({ page, plant, saveScreenshot }) => {
  await signInToUnit(page, plant.admin);
  await expect(getText(page, 'Nothing needs attention')).toBeVisible();
  await saveScreenshot('dashboard-empty');
  for (const { name, count, emptyTitle } of LISTS) {
    await getButton(page, count).tap();
    await expect(getText(page, emptyTitle)).toBeInViewport({ ratio: 1 });
    await saveScreenshot(`dashboard-${name}-empty`);
    await getButton(page, 'Back').tap();
  }
});

test('loading', async ({ page, saveScreenshot }) => {
  await page.route('**/companies/*/snapshot*', () => {});
  await signInToUnit(page, adminLogin);
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await saveScreenshot('dashboard-loading');
});

test('error', async ({ page, saveScreenshot }) => {
  await page.route('**/companies/*/snapshot*', route => route.abort());
  await signInToUnit(page, adminLogin);
  await expect(getButton(page, 'Try again')).toBeVisible();
  await saveScreenshot('dashboard-error');
});

test('offline', async ({ page, saveScreenshot }) => {
  await signInToUnit(page, adminLogin);
  await expect(page.getByTestId('certificate-alert-row')).toBeVisible();
  await page.route('**/companies/*/{snapshot,alerts}**', route => route.abort());
  await page.getByRole('tab', { name: 'Alerts' }).tap();
  await page.getByRole('tab', { name: 'Home' }).tap();
  await expect(getText(page, /^Offline ·/).first()).toBeVisible();
  await saveScreenshot('dashboard-offline');
});
