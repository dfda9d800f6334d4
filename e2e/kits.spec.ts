import type { KitList } from '../src/domain/types';
import { getButton, getField, getText, openTab, signInToUnit } from './support/app';
import { getSheet, signDelivery } from './support/deliveries';
import { expect, test } from './support/fixtures';
import { addJobTitles, openKits } from './support/kits';
import type { Plant } from './support/plant';

async function fetchKits(plant: Plant) {
  return (await plant.companyApi.get<KitList>('/kits')).items;
}

test('an admin defines a kit for several job titles', async ({ page, plant }) => {
  await addJobTitles(plant, ['MIG welder', 'TIG Welder', 'tig welder', 'Painter']);
  await plant.createKit({ name: 'Legacy', jobTitles: ['MIG welder'] });
  await signInToUnit(page, plant.admin);
  await openKits(page);
  await getButton(page, 'Add kit').tap();
  await getField(page, 'Kit name').fill('Welding');

  await getButton(page, /^Choose job titles/).tap();
  await page.getByTestId('job-title-search').fill('welder');
  await page.getByRole('checkbox', { name: 'Select all 2' }).tap();
  await expect(page.getByRole('checkbox', { name: /welder/i })).toHaveText([
    /TIG welder.*2 employees/i,
    /MIG welder.*1 employee · will move from Legacy/,
  ]);
  await page.getByTestId('job-title-search').fill('Brazer');
  await getButton(page, /^Add “Brazer”/).tap();
  await getButton(page, 'Use 3 job titles').tap();

  await getButton(page, 'Add items').tap();
  await page.getByRole('checkbox', { name: 'Ear plugs' }).tap();
  await getButton(page, 'Add 1 item').tap();
  await getButton(page, /^Increase.*Ear plugs/).tap();
  await getButton(page, /^Ear plugs/).tap();
  await getButton(page, 'Add alternative').tap();
  const alternativePicker = getSheet(page, 'Alternatives to Ear plugs');
  await alternativePicker.getByRole('checkbox', { name: 'Ear muffs' }).tap();
  await alternativePicker.getByRole('button', { name: 'Add 1 item' }).tap();
  await page.getByRole('radio', { name: '90 days' }).tap();
  await getButton(page, 'Done').tap();
  await getButton(page, 'Save kit').tap();

  await expect(getButton(page, /^Welding.*3 people/)).toBeVisible();
  await expect(getText(page, '1 job title has no kit')).toBeVisible();
  const [legacyKit, weldingKit] = await fetchKits(plant);
  expect(legacyKit?.jobTitles).toEqual([]);
  expect(weldingKit).toMatchObject({
    jobTitles: ['Brazer', 'MIG welder', expect.stringMatching(/^tig welder$/i)],
    entries: [
      {
        ppeItemId: plant.catalog.earPlugs.id,
        alternativePpeItemIds: [plant.catalog.earMuffs.id],
        quantity: 2,
        replaceIntervalDays: 90,
      },
    ],
  });
});

test('an empty kit needs "No PPE required"', async ({ page, plant }) => {
  await addJobTitles(plant, ['Clerk']);
  await signInToUnit(page, plant.admin);
  await getButton(page, /^See who is unprotected/).tap();
  await page.getByRole('radio', { name: 'Titles without a kit' }).tap();
  await getButton(page, /^Clerk/).tap();
  await getField(page, 'Kit name').fill('Office');
  await getButton(page, 'Save kit').tap();
  await expect(getText(page, /^Add an item, or turn on/)).toBeVisible();

  await page.getByRole('switch', { name: 'No PPE required' }).tap();
  await getButton(page, 'Save kit').tap();

  await expect(getText(page, 'No job title lacks a kit')).toBeVisible();
  expect(await fetchKits(plant)).toMatchObject([{ jobTitles: ['Clerk'], entries: [] }]);
});

test('a restored kit keeps its items and has no job titles', async ({ page, plant }) => {
  const kit = await plant.createKit();
  await signInToUnit(page, plant.admin);
  await openKits(page);
  await getButton(page, /^Welding/).tap();
  await getButton(page, 'Archive kit').tap();
  await getButton(page, 'Archive').tap();
  await expect(page.getByRole('heading', { name: 'Archived' })).toBeVisible();
  await getButton(page, /^Welding/).tap();
  await getButton(page, 'Restore kit').tap();

  await expect(getButton(page, /^Choose job titles/)).toBeVisible();
  expect(await fetchKits(plant)).toEqual([{ ...kit, jobTitles: [] }]);
});

test('a technician can read a kit but not edit it', async ({ page, plant }) => {
  await plant.createKit();
  await signInToUnit(page, plant.technician);
  await openKits(page);
  await expect(getButton(page, /^Welding/)).toBeVisible();
  await expect(getButton(page, 'Add kit')).toHaveCount(0);
  await getButton(page, /^Welding/).tap();

  await expect(getText(page, 'Cut gloves × 2')).toBeVisible();
  await expect(getButton(page, /Save kit|Archive kit/)).toHaveCount(0);
});

test.describe('coverage', () => {
  test.beforeEach(async ({ page, plant }) => {
    await plant.createKit({ jobTitles: ['WELDER'], itemKeys: ['hardHat'] });
    await (await plant.addEmployee('Ana Souza')).deliverItems(-5, ['hardHat']);
    await plant.addEmployee('Bruno Lima');
    await (await plant.addEmployee('Camila Rocha')).deliverItems(-370, ['hardHat']);
    await addJobTitles(plant, ['Painter']);
    await signInToUnit(page, plant.technician);
  });

  test('the ring equals its lists', async ({ page }) => {
    const card = page.getByTestId('coverage-card');
    await expect(card).toHaveText(
      /25%.*1 of 4 fully equipped.*2 with missing or overdue PPE\s1 without a kit/,
    );
    await card.tap();

    const rows = page.getByTestId('coverage-row');
    await expect(rows).toHaveText([
      /Bruno Lima.*\sMissing: Hard hat/,
      /Camila Rocha.*\sOverdue: Hard hat/,
    ]);
    await page.getByRole('radio', { name: 'No kit 1' }).tap();
    await expect(rows).toHaveText([/Painter/]);
  });

  test('a gap shows as a badge and in the PPE file', async ({ page }) => {
    await openTab(page, 'Employees');
    await getButton(page, /Bruno Lima.*1 missing/).tap();

    await expect(page.getByTestId('missing-items')).toHaveText(/Hard hat/);
  });

  test('an unsent delivery moves the ring', async ({ page }) => {
    await page.getByTestId('coverage-card').tap();
    await page.route('**/companies/*/deliveries', route => route.abort());
    await getButton(page, 'Deliver PPE to Bruno Lima').tap();
    await signDelivery(page);

    await expect(page.getByTestId('coverage-row')).toHaveText([/Camila Rocha/]);
    await expect(page.getByTestId('coverage-card')).toHaveText(/50%.*2 of 4 fully equipped/);
  });
});
