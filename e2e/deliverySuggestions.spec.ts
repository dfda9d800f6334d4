import { getCalendarDate } from '../dev/seed/dates';
import { getButton, getField, getText, openTab, signInToUnit } from './support/app';
import {
  drawSignature,
  enterPriorRecord,
  getLinesInUse,
  signDelivery,
  signInToPpeFile,
  unlockHandBackStep,
  waitForDeliveries,
} from './support/deliveries';
import { expect, test } from './support/fixtures';

const EMPLOYEE_NAME = 'Elisa Nakamura';

test("delivers a new hire's whole kit in three taps plus the signature", async ({
  page,
  plant,
}) => {
  await plant.createKit();
  const file = await plant.addEmployee(EMPLOYEE_NAME);
  await signInToPpeFile(page, plant, EMPLOYEE_NAME);

  await getButton(page, 'Deliver').tap();
  await expect(getText(page, 'From the Welding kit')).toBeVisible();
  await getButton(page, 'Continue to signature').tap();
  await drawSignature(page);
  await getButton(page, 'Confirm delivery').tap();
  await unlockHandBackStep(page);

  await expect(getButton(page, /Delivered 4 items/)).toBeVisible();
  const [delivery] = await waitForDeliveries(plant, file, 1);
  expect(delivery?.lines).toMatchObject([
    { itemName: 'Welding mask', quantity: 1 },
    { itemName: 'Leather apron', quantity: 1 },
    { itemName: 'Cut gloves', quantity: 2 },
    { itemName: 'Safety boots', quantity: 1 },
  ]);
});

test('suggests missing and due items in their last sizes offline', async ({ page, plant }) => {
  await plant.createKit({ itemKeys: ['boots'] });
  const file = await plant.addEmployee(EMPLOYEE_NAME);
  await file.deliverItems(-35, ['nitrileGloves', 'boots']);
  await file.returnItem(-2, 'boots', 'damaged');
  await signInToPpeFile(page, plant, EMPLOYEE_NAME);
  await page.context().setOffline(true);

  await getButton(page, 'Deliver').tap();
  await signDelivery(page);
  await page.context().setOffline(false);

  const [delivery] = await waitForDeliveries(plant, file, 2);
  expect(delivery?.lines).toMatchObject([
    { itemName: 'Nitrile gloves', size: '8', replacedReturn: { reason: 'expired' } },
    { itemName: 'Safety boots', size: '38', replacedReturn: null },
  ]);
});

test('delivers the suggestions as the technician adjusted them', async ({ page, plant }) => {
  await plant.createKit({
    itemKeys: ['earPlugs', 'apron', 'boots'],
    alternatives: { earPlugs: ['earMuffs'] },
  });
  const file = await plant.addEmployee(EMPLOYEE_NAME);
  await signInToPpeFile(page, plant, EMPLOYEE_NAME);
  await getButton(page, 'Deliver').tap();

  await getButton(page, 'Remove Leather apron').tap();
  await page.getByRole('radio', { name: '37' }).tap();
  await getButton(page, /^Ear plugs/).tap();
  await page.getByRole('radio', { name: 'Ear muffs' }).tap();
  await getButton(page, 'Done').tap();
  await signDelivery(page);

  expect(await waitForDeliveries(plant, file, 1)).toMatchObject([
    { lines: [{ itemName: 'Ear muffs' }, { itemName: 'Safety boots', size: '37' }] },
  ]);
});

test("uses the kit's interval for the due date, as the server does", async ({ page, plant }) => {
  await plant.createKit({ itemKeys: ['apron'], intervalOverrides: { apron: 45 } });
  const file = await plant.addEmployee(EMPLOYEE_NAME);
  const expectedDate = getCalendarDate(45);
  const expectedText = new Date(expectedDate)
    .toUTCString()
    .slice(5, 11)
    .replace(/^0/, '')
    .replace(' ', '\\s');
  await signInToPpeFile(page, plant, EMPLOYEE_NAME);
  await page.context().setOffline(true);

  await getButton(page, 'Deliver').tap();
  await expect(getButton(page, new RegExp(`^Leather apron.*Due\\s${expectedText}`))).toBeVisible();
  await signDelivery(page);
  await expect(getLinesInUse(page)).toContainText(new RegExp(expectedText));
  await page.context().setOffline(false);

  expect(await waitForDeliveries(plant, file, 1)).toMatchObject([
    { lines: [{ dueReplaceDate: expectedDate }] },
  ]);
});

test('"Already has it" queues a prior record, and the untouched form then closes', async ({
  page,
  plant,
}) => {
  await plant.createKit();
  const file = await plant.addEmployee(EMPLOYEE_NAME);
  await signInToPpeFile(page, plant, EMPLOYEE_NAME);
  await page.context().setOffline(true);
  await getButton(page, 'Deliver').tap();

  await enterPriorRecord(page, 'Safety boots', getCalendarDate(-100));
  await page
    .getByRole('dialog', { name: 'Already has it' })
    .getByRole('radio', { name: '37' })
    .tap();
  await page
    .getByRole('dialog', { name: 'Already has it' })
    .getByRole('textbox', { name: 'Certificate' })
    .fill('11111');
  await getButton(page, 'Save prior record').tap();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await getButton(page, 'Close').tap();

  await expect(getLinesInUse(page)).toContainText('Safety boots');
  await page.context().setOffline(false);
  expect(await waitForDeliveries(plant, file, 1)).toMatchObject([
    {
      confirmMethod: 'prior_record',
      confirmState: 'not_required',
      lines: [{ size: '37', certificateNo: '11111', dueReplaceDate: getCalendarDate(265) }],
    },
  ]);
  await getButton(page, /Already had Safety boots.*Prior record/).tap();
  await expect(page.getByTestId('delivery-record')).toBeVisible();
  await expect(page.getByTestId('delivery-detail')).not.toContainText(/Confirmation|Location/);
});

test('saves the edit of a failed prior record as a prior record', async ({ page, plant }) => {
  await plant.createKit({ itemKeys: ['apron'] });
  const file = await plant.addEmployee(EMPLOYEE_NAME);
  await signInToPpeFile(page, plant, EMPLOYEE_NAME);
  const json = { code: 'validation_failed', message: 'Check the quantity' };
  await page.route('**/deliveries', route => route.fulfill({ status: 422, json }), { times: 1 });
  await getButton(page, 'Deliver').tap();
  await enterPriorRecord(page, 'Leather apron', getCalendarDate(-100));
  await getButton(page, 'Save prior record').tap();

  await getButton(page, /Already had Leather apron.*Check the quantity/).tap();
  await page.getByTestId('delivery-detail').getByRole('button', { name: /^Edit/ }).tap();
  await getField(page, 'Quantity of Leather apron').fill('2');
  await getButton(page, 'Save prior record').tap();

  expect(await waitForDeliveries(plant, file, 1)).toMatchObject([
    { confirmMethod: 'prior_record', lines: [{ quantity: 2 }] },
  ]);
});

test('refuses a prior record with an empty quantity at the field', async ({ page, plant }) => {
  await plant.createKit({ itemKeys: ['apron'] });
  const file = await plant.addEmployee(EMPLOYEE_NAME);
  await signInToPpeFile(page, plant, EMPLOYEE_NAME);
  await getButton(page, 'Deliver').tap();
  await getField(page, 'Quantity of Leather apron').fill('');
  await enterPriorRecord(page, 'Leather apron', getCalendarDate(-100));

  await getButton(page, 'Save prior record').tap();
  await expect(page.getByRole('dialog').getByRole('alert')).toContainText(
    'Enter a quantity from 1 to 99',
  );
  await getField(page, 'Quantity received').fill('2');
  await getButton(page, 'Save prior record').tap();

  expect(await waitForDeliveries(plant, file, 1)).toMatchObject([{ lines: [{ quantity: 2 }] }]);
});

test.describe('a signature opened from Alerts', () => {
  test.beforeEach(async ({ page, plant }) => {
    const file = await plant.addEmployee(EMPLOYEE_NAME);
    await file.deliverItems(-35, ['nitrileGloves']);
    await signInToUnit(page, plant.technician);
    await openTab(page, 'Alerts');
    await getButton(page, `Replace Nitrile gloves for ${EMPLOYEE_NAME}`).tap();
    await getButton(page, 'Continue to signature').tap();
    await drawSignature(page);
  });

  test('goes back only after a hold, not a tap', async ({ page }) => {
    await getButton(page, 'Back').tap();
    await getButton(page, 'Technician: press and hold').tap();
    await getButton(page, 'Back to signature').tap();
    await getButton(page, 'Back').tap();

    await unlockHandBackStep(page);

    await expect(getButton(page, 'Continue to signature')).toBeVisible();
  });

  test('closes after signing through the alternative to the hold', async ({ page }) => {
    await getButton(page, 'Confirm delivery').tap();

    await getButton(page, 'Continue without holding').tap();
    await getButton(page, 'Yes, I have the phone').tap();

    await expect(page.getByRole('heading', { name: 'No alerts' })).toBeVisible();
  });
});
