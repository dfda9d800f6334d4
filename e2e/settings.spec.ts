import type { Company } from '../src/domain/types';
import { getRadio, openMoreRow } from './support/accountScreens';
import { getButton, getField, getText, signInToUnit } from './support/app';
import { expect, test } from './support/fixtures';

test.describe('as an admin', () => {
  test.beforeEach(async ({ page, plant }) => {
    await signInToUnit(page, plant.admin);
    await openMoreRow(page, 'Settings');
  });

  test('stores the alert lead days', async ({ page, plant }) => {
    await getButton(page, /^Alert lead days/).tap();
    await getRadio(page, '15 days').tap();
    await getButton(page, 'Save').tap();

    await expect(getButton(page, /^Alert lead days/)).toContainText('15 days');
    expect((await plant.companyApi.get<Company>('')).alertLeadDays).toBe(15);
  });

  test('refuses 366 lead days at the field', async ({ page }) => {
    await getButton(page, /^Alert lead days/).tap();
    await getField(page, 'Days in advance').fill('366');
    await getButton(page, 'Save').tap();

    await expect(getText(page, 'Enter a whole number from 0 to 365')).toBeVisible();
  });

  test('changes the language', async ({ page }) => {
    await getRadio(page, 'Português').tap();

    await expect(page.getByRole('heading', { name: 'Configurações' })).toBeVisible();
  });
});

test('shows a technician the lead days as read-only', async ({ page, plant }) => {
  await signInToUnit(page, plant.technician);
  await openMoreRow(page, 'Settings');

  await expect(getText(page, 'Set by your admin')).toBeVisible();
  await expect(getButton(page, /^Alert lead days/)).toHaveCount(0);
});
