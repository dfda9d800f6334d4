import { adminLogin } from '../../dev/seed/testLogins';
import { getRadio, openCatalogItem } from '../support/accountScreens';
import { getButton, getField, getText, openTab, signInToUnit } from '../support/app';
import { expect, test } from '../support/fixtures';

test.beforeEach(({ page }) => signInToUnit(page, adminLogin));

test('list and new item', async ({ page, saveScreenshot }) => {
  await openTab(page, 'Catalog');
  await expect(getButton(page, /^Cut gloves/)).toBeVisible();
  await saveScreenshot('catalog-list');
  await page.getByTestId('catalog-search').fill('umbrella');
  await expect(getText(page, 'No matching items')).toBeVisible();
  await saveScreenshot('catalog-no-results');
  await getButton(page, 'Add item').tap();
  await getField(page, 'Item name').fill('Arc gloves');
  await getRadio(page, 'Hands').tap();
  await saveScreenshot('catalog-form');
  await getRadio(page, '30 days').tap();
  await getField(page, 'Manufacturer').scrollIntoViewIfNeeded();
  await saveScreenshot('catalog-form-lead-suggestion');
});

test('item detail', async ({ page, saveScreenshot }) => {
  await openCatalogItem(page, 'Safety goggles');
  await expect(getText(page, 'Who has it')).toBeVisible();
  await saveScreenshot('catalog-detail');
});

test.describe(() => {
  test.use({ colorScheme: 'dark', locale: 'pt-BR', viewport: { width: 320, height: 640 } });

  test('list in dark, in Portuguese, at 320 points', async ({ page, saveScreenshot }) => {
    await openTab(page, 'Catálogo');
    await getRadio(page, 'Olhos e face').tap();
    await expect(getButton(page, /^Safety goggles/)).toBeVisible();
    await saveScreenshot('catalog-dark-pt-narrow');
  });
});
