import { getButton, getField, getText, signInToUnit } from './support/app';
import { signInToPpeFile } from './support/deliveries';
import { expect, test } from './support/fixtures';
import { scanCode } from './support/status';

const NAME = 'João Pereira';

test('a code scanned into the form opens the employee offline', async ({ page, plant }) => {
  await plant.addEmployee(NAME);
  await signInToPpeFile(page, plant, NAME);
  await getButton(page, 'Edit employee').tap();
  await getButton(page, 'Scan badge').tap();
  await scanCode(page, 'ACME-7F31');
  await expect(getField(page, 'Badge code')).toHaveValue('ACME-7F31');
  await getButton(page, /^Save/).tap();
  await getButton(page, 'Back').tap();

  await page.context().setOffline(true);
  await getButton(page, 'Scan badge').tap();
  await scanCode(page, 'ACME-0000');
  await expect(getText(page, 'Unknown code “ACME-0000”')).toBeVisible();
  await scanCode(page, 'ACME-7F31');
  await expect(page.getByTestId('ppe-file').getByRole('heading', { name: NAME })).toBeVisible();
});

test('a registration number scanned in the picker starts a delivery', async ({ page, plant }) => {
  const { employee } = await plant.addEmployee(NAME);
  await signInToUnit(page, plant.technician);
  await getButton(page, 'Deliver PPE').tap();
  await expect(page.getByTestId('employee-picker-search')).toBeVisible();
  await getButton(page, 'Scan badge').last().tap();
  await scanCode(page, employee.registrationNo);
  await expect(page.getByRole('heading', { name: 'New delivery' })).toBeVisible();
  await expect(getText(page, NAME).last()).toBeVisible();
});
