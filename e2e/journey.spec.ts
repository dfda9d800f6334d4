import { getCalendarDate } from '../dev/seed/dates';
import { getButton, openPpeFile, openTab } from './support/app';
import {
  getLinesInUse,
  pickDate,
  pickItems,
  signDelivery,
  signInToPpeFile,
  startDelivery,
  waitForDeliveries,
  waitForReturns,
} from './support/deliveries';
import { expect, test } from './support/fixtures';

test('a technician delivers three items, replaces one from its alert and returns another', async ({
  page,
  plant,
}) => {
  const file = await plant.addEmployee('João Pereira');

  await test.step('deliver and sign, dated so that the gloves are due', async () => {
    await signInToPpeFile(page, plant, 'João Pereira');
    await startDelivery(page, ['Hard hat', 'Nitrile gloves', 'Safety boots']);
    await getButton(page, /^Today/).tap();
    await pickDate(page, getCalendarDate(-28));
    await signDelivery(page);
    await expect(getLinesInUse(page).getByRole('button')).toHaveCount(3);
  });

  await test.step('replace the gloves from their alert', async () => {
    await getButton(page, 'Back').tap();
    await openTab(page, 'Alerts');
    await getButton(page, 'Replace Nitrile gloves for João Pereira').tap();
    await signDelivery(page);
    await expect(page.getByRole('heading', { name: 'No alerts' })).toBeVisible();
  });

  await test.step('return the hard hat', async () => {
    await openPpeFile(page, 'João Pereira');
    await getButton(page, 'Return').tap();
    await pickItems(page, ['Hard hat']);
    await getButton(page, 'Save return').tap();
  });

  await expect(getLinesInUse(page).getByRole('button')).toHaveText([
    /Nitrile gloves/,
    /Safety boots/,
  ]);
  await expect(getButton(page, /^Returned Hard hat/)).toBeVisible();
  await expect(getButton(page, /^Replaced Nitrile gloves/)).toBeVisible();
  await expect(getButton(page, /^Delivered /)).toBeVisible();
  expect(await waitForDeliveries(plant, file, 2)).toMatchObject([
    { confirmState: 'confirmed' },
    { confirmState: 'confirmed' },
  ]);
  expect(await waitForReturns(plant, file, 1)).toMatchObject([{ itemName: 'Hard hat' }]);
});
