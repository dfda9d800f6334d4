import { adminLogin, technicianLogin } from '../../dev/seed/testLogins';
import { getButton, getText, signInToUnit } from '../support/app';
import { expect, test } from '../support/fixtures';
import { openKits } from '../support/kits';
import { DISPLAY_VARIANTS } from './support/displayVariants';

for (const [variant, options] of Object.entries(DISPLAY_VARIANTS)) {
  test.describe(variant, () => {
    test.use(options);
    test('coverage, kits and form', async ({ page, saveScreenshot }) => {
      await signInToUnit(page, adminLogin);
      await page.getByTestId('coverage-card').tap();
      await expect(page.getByTestId('coverage-row').first()).toBeInViewport({ ratio: 1 });
      await saveScreenshot(`coverage-${variant}`);
      await getButton(page, /^(Back|Voltar)$/).tap();
      await openKits(page);
      await expect(getButton(page, /^(Review|Revisar)$/)).toBeInViewport({ ratio: 1 });
      await saveScreenshot(`kits-${variant}`);
      await getButton(page, /^Machining/).tap();
      await expect(getButton(page, /^(Save|Salvar) kit$/)).toBeInViewport({ ratio: 1 });
      await saveScreenshot(`kits-form-${variant}`);
    });
  });
}

test('job titles and entry', async ({ page, saveScreenshot }) => {
  await signInToUnit(page, adminLogin);
  await page.getByTestId('coverage-card').tap();
  await page.getByRole('radio', { name: /^No kit/ }).tap();
  await expect(getButton(page, 'Define kits')).toBeInViewport({ ratio: 1 });
  await saveScreenshot('coverage-no-kit');
  await getButton(page, 'Define kits').tap();
  await expect(getButton(page, /^Apprentice/)).toBeInViewport({ ratio: 1 });
  await saveScreenshot('kits-unassigned');
  await getButton(page, /^Apprentice/).tap();
  await expect(getButton(page, 'New kit')).toBeInViewport({ ratio: 1 });
  await saveScreenshot('kits-choose-kit');
  await getButton(page, /^Machining/).tap();
  await getButton(page, /^2 job titles/).tap();
  await page.getByRole('checkbox', { name: /^Assembler/ }).tap();
  await saveScreenshot('kits-job-titles');
  await getButton(page, 'Use 3 job titles').tap();
  await getButton(page, /^Safety goggles/).tap();
  await expect(getButton(page, 'Remove from kit')).toBeInViewport({ ratio: 1 });
  await saveScreenshot('kits-entry');
});

test('technician', async ({ page, saveScreenshot }) => {
  await signInToUnit(page, technicianLogin);
  await page.getByTestId('coverage-card').tap();
  await getButton(page, /Caio Nogueira.*Missing/).tap();
  await expect(page.getByTestId('missing-items')).toBeInViewport({ ratio: 1 });
  await saveScreenshot('coverage-ppe-file');
  await page.reload();
  await openKits(page);
  await getButton(page, /^Machining/).tap();
  await expect(page.getByRole('heading', { name: 'Required PPE' })).toBeInViewport({ ratio: 1 });
  await saveScreenshot('kits-read-only');
});

test('empty', async ({ page, plant, saveScreenshot }) => {
  await signInToUnit(page, plant.admin);
  await openKits(page);
  await expect(getButton(page, 'Define first kit')).toBeInViewport({ ratio: 1 });
  await saveScreenshot('kits-empty');
  await getButton(page, 'Define first kit').tap();
  await getButton(page, 'Save kit').tap();
  await expect(getText(page, 'Enter the kit’s name')).toBeVisible();
  await saveScreenshot('kits-form-errors');
});
