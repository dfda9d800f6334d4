import { adminLogin } from '../../dev/seed/testLogins';
import { getButton, getText, signInToUnit } from '../support/app';
import { reviewAllRows, signAsEmployee, signInToEmployees } from '../support/batchDelivery';
import { drawSignature, pickItems, unlockHandBackStep } from '../support/deliveries';
import { expect, test } from '../support/fixtures';
import { disconnectApi } from '../support/syncQueue';
import { DISPLAY_VARIANTS } from './support/displayVariants';

for (const [variant, options] of Object.entries(DISPLAY_VARIANTS)) {
  test.describe(variant, () => {
    test.use(options);
    test('from alerts', async ({ page, saveScreenshot }) => {
      await signInToUnit(page, adminLogin);
      await page.getByRole('tab').nth(2).tap();
      await getButton(page, /^(Select|Selecionar)$/).tap();
      for (const index of [0, 1, 2, 3]) {
        await page.getByRole('checkbox', { disabled: false }).nth(index).tap();
      }
      await saveScreenshot(`batch-delivery-select-alerts-${variant}`);
      await getButton(page, /^(Deliver to|Entregar a) \d/).tap();
      await page.getByTestId('batch-entry').nth(1).getByRole('button').tap();
      await saveScreenshot(`batch-delivery-review-${variant}`);
      await getButton(page, /^(Start signing|Colher)/).tap();
      await expect(getButton(page, /^(I am|Sou) /)).toBeEnabled();
      await saveScreenshot(`batch-delivery-next-signer-${variant}`);
    });
  });
}

test('from employees', async ({ page, plant, saveScreenshot }) => {
  test.slow();
  await (await plant.addEmployee('Ana Souza')).deliverItems(-35, ['nitrileGloves']);
  await (await plant.addEmployee('Bruno Lima')).deliverItems(-400, ['hardHat', 'nitrileGloves']);
  await plant.addEmployee('Carlos Dias');
  await signInToEmployees(page, plant);
  await getButton(page, 'Select').tap();
  await saveScreenshot('batch-delivery-select-employees');
  await getButton(page, 'Cancel').tap();
  await disconnectApi(page);
  await reviewAllRows(page);
  await getButton(page, 'Add item for everyone').tap();
  await pickItems(page, ['Nitrile gloves']);
  await saveScreenshot('batch-delivery-review-warnings');
  await page.getByRole('radio', { name: /^To fetch/ }).tap();
  await saveScreenshot('batch-delivery-totals');
  await getButton(page, /^Start signing/).tap();
  await signAsEmployee(page, 'Ana Souza');
  await getButton(page, 'I am Bruno').tap();
  await drawSignature(page);
  await saveScreenshot('batch-delivery-signature');
  await getButton(page, 'Confirm delivery').tap();
  await getButton(page, 'Skip').tap();
  await unlockHandBackStep(page);
  await expect(getText(page, '2 of 3 signed')).toBeVisible();
  await saveScreenshot('batch-delivery-summary');
});
