import { getCalendarDate } from '../../dev/seed/dates';
import { getButton, openTab, signInToUnit } from '../support/app';
import { drawSignature, enterPriorRecord, signInToPpeFile } from '../support/deliveries';
import { expect, test } from '../support/fixtures';
import { DISPLAY_VARIANTS } from './support/displayVariants';

const EMPLOYEE_NAME = 'Elisa Nakamura';

test.use({ permissions: ['geolocation'], geolocation: { latitude: -23.66, longitude: -46.54 } });

for (const [variant, options] of Object.entries(DISPLAY_VARIANTS)) {
  test.describe(variant, () => {
    test.use(options);

    test('prefilled form', async ({ page, plant, saveScreenshot }) => {
      await plant.createKit({ itemKeys: ['insulatingGloves', 'boots', 'earPlugs'] });
      const file = await plant.addEmployee(EMPLOYEE_NAME);
      await file.deliverItems(-181, ['insulatingGloves']);
      await signInToPpeFile(page, plant, EMPLOYEE_NAME);
      await getButton(page, /^(Deliver|Entregar)$/).tap();
      await getButton(page, /signature$|assinatura$/).tap({ trial: true });
      await saveScreenshot(`deliveries-suggested-${variant}`);
    });
  });
}

test('prior record', async ({ page, plant, saveScreenshot }) => {
  await plant.createKit({
    itemKeys: ['cutGloves'],
    alternatives: { cutGloves: ['nitrileGloves'] },
  });
  await plant.addEmployee(EMPLOYEE_NAME);
  await signInToPpeFile(page, plant, EMPLOYEE_NAME);
  await getButton(page, 'Deliver').tap();
  await getButton(page, /^Cut gloves/).tap();
  await getButton(page, 'Already has it').tap({ trial: true });
  await saveScreenshot('deliveries-line-alternatives');

  await getButton(page, 'Done').tap();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await enterPriorRecord(page, 'Cut gloves', getCalendarDate(-40));
  await saveScreenshot('deliveries-prior-record-sheet');

  await getButton(page, 'Save prior record').tap();
  const historyRow = getButton(page, /Already had Cut gloves.*Prior record/);
  await historyRow.tap({ trial: true });
  await saveScreenshot('deliveries-prior-record-timeline');

  await historyRow.tap();
  await page.getByTestId('delivery-lines').tap({ trial: true });
  await saveScreenshot('deliveries-prior-record-detail');
});

test('hand-back step', async ({ page, plant, saveScreenshot }) => {
  const file = await plant.addEmployee(EMPLOYEE_NAME);
  await file.deliverItems(-35, ['nitrileGloves']);
  await signInToUnit(page, plant.technician);
  await openTab(page, 'Alerts');
  await getButton(page, /^Replace Nitrile gloves/).tap();
  await getButton(page, 'Continue to signature').tap();
  await drawSignature(page);
  await getButton(page, 'Back').tap();
  await saveScreenshot('deliveries-hand-back-unsigned');

  await getButton(page, 'Back to signature').tap();
  await drawSignature(page);
  await getButton(page, 'Confirm delivery').tap();
  await page.getByTestId('hand-back').waitFor();
  await saveScreenshot('deliveries-hand-back');
});
