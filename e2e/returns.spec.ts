import { getButton, getField, openTab, signInToUnit } from './support/app';
import {
  confirmSignature,
  drawSignature,
  getLinesInUse,
  getSheet,
  pickItems,
  signDelivery,
  signInToPpeFile,
  unlockHandBackStep,
  waitForDeliveries,
  waitForReturns,
} from './support/deliveries';
import { expect, test } from './support/fixtures';

const EMPLOYEE_NAME = 'João Pereira';

test('keeps the rest in use after a partial return', async ({ page, plant }) => {
  const file = await plant.addEmployee(EMPLOYEE_NAME);
  await file.deliverItems(-5, ['earPlugs']);
  await signInToPpeFile(page, plant, EMPLOYEE_NAME);

  await getButton(page, 'Return').tap();
  await getField(page, 'Quantity to return').fill('1');
  await getButton(page, 'Save return').tap();

  await expect(getLinesInUse(page)).toContainText('Ear plugs × 3');
  expect(await waitForReturns(plant, file, 1)).toMatchObject([{ quantity: 1 }]);
});

test('refuses to return more than is in use', async ({ page, plant }) => {
  const file = await plant.addEmployee(EMPLOYEE_NAME);
  await file.deliverItems(-5, ['earPlugs']);
  await signInToPpeFile(page, plant, EMPLOYEE_NAME);

  await getButton(page, 'Return').tap();
  await getField(page, 'Quantity to return').fill('5');
  await getButton(page, 'Save return').tap();

  await expect(page.getByRole('alert')).toContainText('Enter a quantity from 1 to 4');
});

test('returns several lines, each with its own reason and condition', async ({ page, plant }) => {
  const file = await plant.addEmployee(EMPLOYEE_NAME);
  await file.deliverItems(-5, ['hardHat', 'boots', 'harness']);
  await signInToPpeFile(page, plant, EMPLOYEE_NAME);

  await getButton(page, 'Return').tap();
  await pickItems(page, ['Hard hat', 'Safety boots']);
  await page.getByRole('group', { name: 'Hard hat' }).getByRole('radio', { name: 'Lost' }).tap();
  await page
    .getByRole('group', { name: 'Safety boots' })
    .getByRole('radio', { name: 'Good' })
    .tap();
  await getButton(page, 'Save 2 returns').tap();

  expect(await waitForReturns(plant, file, 2)).toEqual(
    expect.arrayContaining([
      expect.objectContaining({ itemName: 'Hard hat', reason: 'lost', condition: null }),
      expect.objectContaining({ itemName: 'Safety boots', reason: 'worn', condition: 'good' }),
    ]),
  );
});

test('returns all that a terminated employee owes, with the reason Termination', async ({
  page,
  plant,
}) => {
  const file = await plant.addEmployee(EMPLOYEE_NAME);
  await file.deliverItems(-5, ['hardHat', 'boots', 'earPlugs']);
  await file.changeStatus(-1, 'terminated', 'Resigned');
  await signInToPpeFile(page, plant, EMPLOYEE_NAME);

  await getButton(page, 'Return').tap();
  await getButton(page, 'Select all').tap();
  await getButton(page, 'Continue with 2 items').tap();
  await getButton(page, 'Save 2 returns').tap();

  expect(await waitForReturns(plant, file, 2)).toMatchObject([
    { reason: 'termination' },
    { reason: 'termination' },
  ]);
});

test('replaces several lines in one delivery', async ({ page, plant }) => {
  const file = await plant.addEmployee(EMPLOYEE_NAME);
  await file.deliverItems(-35, ['hardHat', 'nitrileGloves']);
  await signInToPpeFile(page, plant, EMPLOYEE_NAME);

  await getButton(page, 'Replace').tap();
  await pickItems(page, ['Hard hat', 'Nitrile gloves']);
  await signDelivery(page);

  const [replacement] = await waitForDeliveries(plant, file, 2);
  const reasons = replacement?.lines.map(line => [line.itemName, line.replacedReturn?.reason]);
  expect(Object.fromEntries(reasons ?? [])).toEqual({
    'Hard hat': 'worn',
    'Nitrile gloves': 'expired',
  });
});

test('replaces part of a line with another item', async ({ page, plant }) => {
  const file = await plant.addEmployee(EMPLOYEE_NAME);
  await file.deliverItems(-5, ['nitrileGloves']);
  await signInToPpeFile(page, plant, EMPLOYEE_NAME);

  await getButton(page, 'Replace').tap();
  await getButton(page, 'Decrease Quantity to replace').tap();
  await getButton(page, 'Change item').tap();
  await page.getByRole('radio', { name: 'Cut gloves' }).tap();
  await signDelivery(page);

  expect(await waitForDeliveries(plant, file, 2)).toMatchObject([
    { lines: [{ itemName: 'Cut gloves', quantity: 1 }] },
    { lines: [{ state: 'in_use', remainingQuantity: 1 }] },
  ]);
});

test('keeps the Replace sheet’s input after going back from the signature', async ({
  page,
  plant,
}) => {
  const file = await plant.addEmployee(EMPLOYEE_NAME);
  await file.deliverItems(-5, ['hardHat']);
  await signInToPpeFile(page, plant, EMPLOYEE_NAME);
  await getButton(page, 'Replace').tap();
  await page.getByRole('radio', { name: 'Damaged' }).tap();

  await getButton(page, 'Continue to signature').tap();
  await expect(getSheet(page, 'Replace Hard hat')).toBeHidden();
  await getButton(page, 'Back').tap();
  await unlockHandBackStep(page);

  await expect(page.getByRole('radio', { name: 'Damaged' })).toBeChecked();
});

test('replaces from an alert in three taps and a hold, plus the signature', async ({
  page,
  plant,
}) => {
  const file = await plant.addEmployee(EMPLOYEE_NAME);
  await file.deliverItems(-35, ['nitrileGloves']);
  await signInToUnit(page, plant.technician);
  await openTab(page, 'Alerts');

  await getButton(page, `Replace Nitrile gloves for ${EMPLOYEE_NAME}`).tap();
  await getButton(page, 'Continue to signature').tap();
  await drawSignature(page);
  await confirmSignature(page);

  await expect(page.getByRole('heading', { name: 'No alerts' })).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  const [replacement] = await waitForDeliveries(plant, file, 2);
  expect(replacement?.lines).toMatchObject([
    { quantity: 2, replacedReturn: { reason: 'expired' } },
  ]);
});
