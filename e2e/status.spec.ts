import { format, parseISO } from 'date-fns';

import { getCalendarDate } from '../dev/seed/dates';
import { getButton, getField, getText, openTab } from './support/app';
import { signInToPpeFile } from './support/deliveries';
import { expect, test } from './support/fixtures';
import { getHistoryEntry } from './support/ppeFile';
import { getRadio, pickEffectiveDate } from './support/status';

const NAME = 'João Pereira';

test('acceptance check 8: a status change shows its date, reason and user', async ({
  page,
  plant,
}) => {
  await plant.addEmployee(NAME);
  await signInToPpeFile(page, plant, NAME);
  await getButton(page, 'Status').tap();
  await getRadio(page.getByRole('dialog'), 'On leave').tap();
  await getField(page, 'Reason').fill('Knee surgery');
  await getButton(page, 'Put on leave').tap();

  const today = format(parseISO(getCalendarDate(0)), 'd MMM yyyy');
  await expect(getHistoryEntry(page, 'Active → On leave')).toContainText(
    `Knee surgery${today} · Tiago Ramos`,
  );
});

test('a termination returns the checked lines and lists the rest', async ({ page, plant }) => {
  const file = await plant.addEmployee(NAME);
  await file.deliverItems(-3, ['hardHat', 'goggles', 'respirator', 'earPlugs']);
  await signInToPpeFile(page, plant, NAME);
  await getButton(page, 'Status').tap();
  await getRadio(page, 'Terminated').tap();
  await getRadio(page, 'Resigned').tap();
  await getButton(page, 'Terminate').tap();

  await expect(page.getByRole('dialog').getByRole('checkbox')).toHaveCount(3);
  await page.getByRole('checkbox', { name: 'Return Hard hat' }).tap();
  await getRadio(page.getByRole('radiogroup', { name: /goggles/ }), 'Lost').tap();
  await getButton(page, 'Save 2 returns').tap();
  await expect(page.getByTestId('lines-in-use').getByRole('button')).toHaveText([
    /Hard hat.*Not returned/,
  ]);
  await expect(getHistoryEntry(page, 'Returned Safety goggles')).toContainText('Lost');

  await getButton(page, 'Back').tap();
  await openTab(page, 'Home');
  await getButton(page, /1 item with a terminated employee/).tap();
  await page
    .getByTestId('unreturned-line-row')
    .getByRole('button', { name: /^Return/ })
    .tap();
  await getButton(page, 'Save return').tap();
  await expect(getText(page, 'Everything was returned')).toBeVisible();
});

test('a future date schedules a change, which can be cancelled', async ({ page, plant }) => {
  await plant.addEmployee(NAME);
  await signInToPpeFile(page, plant, NAME);
  await getButton(page, 'Status').tap();
  await pickEffectiveDate(page, 10);
  await getRadio(page, 'Vacation').tap();
  await getButton(page, 'Schedule change').tap();
  await expect(getHistoryEntry(page, 'Vacation')).toContainText('Scheduled');

  await page.getByTestId('scheduled-change').getByRole('button', { name: 'Cancel' }).tap();
  await page.getByPlaceholder('the date moved').fill('Postponed');
  await getButton(page, 'Cancel the change').tap();
  await expect(getHistoryEntry(page, 'Vacation')).toContainText('Cancelled: Postponed');
  await expect(page.getByTestId('scheduled-change')).toBeHidden();
});

test('a refused date is explained under its field', async ({ page, plant }) => {
  await (await plant.addEmployee(NAME)).changeStatus(-2, 'terminated', 'Resigned');
  await signInToPpeFile(page, plant, NAME);
  await getButton(page, 'Status').tap();
  await pickEffectiveDate(page, -5);
  await getRadio(page, 'New contract').tap();
  await getButton(page, 'Rehire').tap();
  await expect(page.getByRole('dialog').getByRole('alert')).toContainText(/before/);
  await expect(getField(page, 'Reason')).toHaveValue('New contract');
});

test('voiding the latest change restores the previous status', async ({ page, plant }) => {
  await (await plant.addEmployee(NAME)).changeStatus(-2, 'on_leave', 'Vacation');
  await signInToPpeFile(page, plant, NAME);
  await getHistoryEntry(page, 'Vacation').tap();
  await getButton(page, 'Void status change').tap();
  await getField(page, 'Reason').fill('Wrong employee');
  await getButton(page, 'Void status change').last().tap();
  await expect(getHistoryEntry(page, 'Vacation')).toContainText('Voided: Wrong employee');
  await expect(page.getByTestId('ppe-file').getByText('Active', { exact: true })).toBeVisible();
});
