import type { PpeItemList } from '../src/domain/types';
import { getRadio, openCatalogItem } from './support/accountScreens';
import { getButton, getField, getText, openTab, signInToUnit } from './support/app';
import { expect, test } from './support/fixtures';

test.describe('as an admin', () => {
  test.beforeEach(({ page, plant }) => signInToUnit(page, plant.admin));

  test('adds an item with presets and the suggested lead days', async ({ page, plant }) => {
    await openTab(page, 'Catalog');
    await getButton(page, 'Add item').tap();
    await getField(page, 'Item name').fill('Arc gloves');
    await getRadio(page, 'Hands').tap();
    await getField(page, 'Certificate number').fill('12345');
    await getRadio(page, '30 days').tap();
    await getButton(page, 'Use 7 days').tap();
    await getRadio(page, '7 to 11').tap();
    await getButton(page, 'Save').tap();

    await expect(getButton(page, /^Arc gloves/)).toContainText('Cert. 12345 · every 30 days');
    const { items } = await plant.companyApi.get<PpeItemList>('/ppe-items');
    expect(items.find(item => item.name === 'Arc gloves')).toMatchObject({
      category: 'hands',
      alertLeadDays: 7,
      sizes: ['7', '8', '9', '10', '11'],
    });
  });

  test('shows each validation error at its field', async ({ page }) => {
    await openTab(page, 'Catalog');
    await getButton(page, 'Add item').tap();
    await getField(page, 'Replacement interval').fill('0');
    await getButton(page, 'Save').tap();

    await expect(page.getByRole('alert')).toContainText([
      'Enter the item’s name',
      'Choose a category',
      'Enter a whole number from 1 to 36,500',
    ]);
  });

  test('edits an item', async ({ page }) => {
    await openCatalogItem(page, 'Hard hat');
    await getButton(page, 'Edit item').tap();
    await getField(page, 'Replacement interval').fill('400');
    await getButton(page, 'Save').tap();

    await expect(getText(page, /^400 days$/)).toBeVisible();
  });

  test('moves an archived item to the Archived filter', async ({ page }) => {
    await openCatalogItem(page, 'Hard hat');
    await getButton(page, 'Edit item').tap();
    await getButton(page, 'Archive item').tap();
    await getButton(page, 'Archive').tap();
    await getButton(page, 'Back').tap();
    await expect(getText(page, 'No matching items')).toBeVisible();

    await getRadio(page, 'Archived').tap();

    await expect(getButton(page, /^Hard hat/)).toBeVisible();
  });

  test('restores an archived item', async ({ page }) => {
    await openTab(page, 'Catalog');
    await getRadio(page, 'Archived').tap();
    await getButton(page, /^Latex gloves/).tap();
    await getButton(page, 'Edit item').tap();
    await getButton(page, 'Restore item').tap();

    await expect(getText(page, 'Item restored')).toBeVisible();
    await expect(page.getByText('Archived', { exact: true })).toHaveCount(0);
  });
});

test('opens the PPE file of an employee who has the item', async ({ page, plant }) => {
  await (await plant.addEmployee('Ana Souza')).deliverItems(-10, ['goggles']);
  await signInToUnit(page, plant.technician);
  await openCatalogItem(page, 'Safety goggles');
  await getButton(page, /Ana Souza/).tap();

  await expect(page.getByRole('heading', { name: 'PPE file' })).toBeVisible();
});

test('shows a technician no catalog control', async ({ page, plant }) => {
  await signInToUnit(page, plant.technician);
  await openCatalogItem(page, 'Hard hat');

  await expect(getText(page, 'Certificate number')).toBeVisible();
  await expect(page.getByLabel(/Add item|Edit item/)).toHaveCount(0);
});
