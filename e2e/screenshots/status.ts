import { technicianLogin } from '../../dev/seed/testLogins';
import { getButton, getField, getText, openPpeFile, openTab, signInToUnit } from '../support/app';
import { signInToPpeFile } from '../support/deliveries';
import { expect, test } from '../support/fixtures';
import { getHistoryEntry, waitForButton } from '../support/ppeFile';
import { getRadio, pickEffectiveDate, scanCode } from '../support/status';
import { DISPLAY_VARIANTS } from './support/displayVariants';

for (const [variant, options] of Object.entries(DISPLAY_VARIANTS)) {
  test.describe(variant, () => {
    test.use(options);
    test('termination with returns', async ({ page, plant, saveScreenshot }) => {
      const file = await plant.addEmployee('João Pereira');
      await file.deliverItems(-20, ['hardHat', 'goggles', 'respirator', 'boots']);
      await signInToPpeFile(page, plant, file.employee.name);
      await getButton(page, /^(Status|Situação)$/).tap();
      const radios = page.getByRole('dialog').getByRole('radio');
      await radios.nth(1).tap();
      await radios.nth(2).tap();
      await saveScreenshot(`status-termination-${variant}`);
      await getButton(page, /^(Terminate|Registrar desligamento)$/).tap();
      await page.getByRole('checkbox').nth(1).tap();
      await saveScreenshot(`status-returns-${variant}`);
    });
  });
}

test('scheduled change', async ({ page, saveScreenshot }) => {
  await signInToUnit(page, technicianLogin);
  await openPpeFile(page, 'Renata Furtado');
  await expect(getHistoryEntry(page).first()).toBeVisible();
  await waitForButton(page, 'Status');
  await saveScreenshot('status-scheduled');
  await getButton(page, 'Status').tap();
  await waitForButton(page, 'Put on leave');
  await saveScreenshot('status-cancels-scheduled');
  await page.context().setOffline(true);
  await expect(getText(page, 'Changing a status needs a connection.')).toBeVisible();
  await saveScreenshot('status-offline');
});

test('detail of a rehire', async ({ page, saveScreenshot }) => {
  await signInToUnit(page, technicianLogin);
  await openPpeFile(page, 'Wagner Tavares');
  await getHistoryEntry(page, 'New contract').tap();
  await waitForButton(page, 'Void status change');
  await saveScreenshot('status-detail');
});

test('not returned, and a scheduled rehire', async ({ page, saveScreenshot }) => {
  await signInToUnit(page, technicianLogin);
  await openTab(page, 'More');
  await getButton(page, /^Not returned/)
    .last()
    .tap();
  await waitForButton(page, 'Back');
  await saveScreenshot('status-not-returned');
  await page.getByTestId('unreturned-line-row').getByRole('button').first().tap();
  await getButton(page, 'Status').tap();
  await pickEffectiveDate(page, 7);
  await getRadio(page, 'New contract').tap();
  await saveScreenshot('status-rehire');
});

test('badge scan', async ({ page, saveScreenshot }) => {
  await signInToUnit(page, technicianLogin);
  await expect(getButton(page, 'Deliver PPE')).toBeVisible();
  await saveScreenshot('badges-home');
  await getButton(page, 'Scan badge').tap();
  await waitForButton(page, 'Turn on flashlight');
  await saveScreenshot('badges-scan');
  await scanCode(page, 'ACME-0000');
  await saveScreenshot('badges-unknown');
  await getButton(page, 'Close').tap();
  await expect(getField(page, 'Simulated code')).toBeHidden();
  await page.evaluate(() => localStorage.setItem('cameraPermission', 'blocked'));
  await getButton(page, 'Scan badge').tap();
  await waitForButton(page, 'Open settings');
  await saveScreenshot('badges-blocked');
});
