import { adminLogin } from '../../dev/seed/testLogins';
import type { AuditExport, AuditExportList } from '../../src/domain/types';
import { getButton, getField, getText, openPpeFile, signInToUnit } from '../support/app';
import { openAuditScreen, setLineQuantityBySql } from '../support/audit';
import { expect, test } from '../support/fixtures';
import { waitForButton } from '../support/ppeFile';
import { DISPLAY_VARIANTS } from './support/displayVariants';

const EXPORTS_URL = /\/companies\/[^/]+\/exports(\?|$)/;

for (const [variant, options] of Object.entries(DISPLAY_VARIANTS)) {
  test.describe(variant, () => {
    test.use(options);

    test('new pack', async ({ page, saveScreenshot }) => {
      await openAuditScreen(page, adminLogin, 'audit-exports');
      await page.getByTestId('new-audit-export').tap();
      await expect(page.getByTestId('finding-summary')).toBeVisible();
      await page.getByRole('radio').first().tap();
      await saveScreenshot(`audit-pack-form-${variant}`);
    });
  });
}

test('findings', async ({ page, saveScreenshot }) => {
  await openAuditScreen(page, adminLogin, 'audit-exports');
  await getButton(page, 'New audit pack').tap();
  await page.getByRole('radio', { name: 'One employee' }).tap();
  await getButton(page, /^Employee:/).tap();
  await page.getByRole('dialog').getByRole('button').first().tap({ trial: true });
  await saveScreenshot('audit-pack-employee-search');
  await getButton(page, 'Dismiss').tap({ position: { x: 20, y: 20 } });
  await page.getByRole('radio', { name: 'Some units' }).tap();
  await getButton(page, /Overdue replacements/).waitFor();
  await saveScreenshot('audit-pack-units');
  await getButton(page, /Overdue replacements/).tap();
  await page.getByTestId('finding').first().tap({ trial: true });
  await saveScreenshot('audit-findings');
});

test('packs', async ({ page, plant, saveScreenshot }) => {
  await plant.addEmployee('Ana Souza');
  await openAuditScreen(page, plant.admin, 'audit-exports');
  await expect(getText(page, 'No audit packs yet')).toBeVisible();
  await waitForButton(page, 'New audit pack');
  await saveScreenshot('audit-packs-empty');
  await getButton(page, 'New audit pack').tap();
  await expect(getText(page, 'All clear')).toBeVisible();
  await waitForButton(page, 'Build pack');
  await saveScreenshot('audit-pack-all-clear');

  const states: Partial<AuditExport>[] = [
    { state: 'running', progressPercent: 62, unitNames: ['Plant 1', 'Plant 2'] },
    {},
    { state: 'failed', employeeName: 'Ana Souza' },
    { state: 'expired' },
  ];
  await page.route(EXPORTS_URL, async route => {
    if (route.request().method() !== 'GET') {
      return route.continue();
    }
    const list: AuditExportList = await (await route.fetch()).json();
    const items = states.map((state, index) => ({ ...list.items[0], ...state, id: String(index) }));
    return route.fulfill({ json: { ...list, items } });
  });
  await getButton(page, 'Build pack').tap();
  await waitForButton(page, 'Share ZIP');
  await expect(getButton(page, 'Build pack')).toHaveCount(0);
  await saveScreenshot('audit-packs');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});

test('packs without a connection', async ({ page, saveScreenshot }) => {
  await page.route(EXPORTS_URL, route => route.abort());
  await openAuditScreen(page, adminLogin, 'audit-exports');
  await expect(getButton(page, 'Try again')).toBeInViewport({ ratio: 1 });
  await saveScreenshot('audit-packs-offline');
});

test('log', async ({ page, saveScreenshot }) => {
  await openAuditScreen(page, adminLogin, 'audit-log');
  await page.getByTestId('audit-entry').first().tap({ trial: true });
  await saveScreenshot('audit-log');
  await getButton(page, 'Date').tap();
  await waitForButton(page, 'Done');
  await saveScreenshot('audit-log-dates');
  await getButton(page, 'Done').tap();
  await getButton(page, 'Verify records').tap();
  await getText(page, 'All records match').tap({ trial: true });
  await saveScreenshot('audit-verification-passed');
});

test('failed verification', async ({ page, plant, stack, saveScreenshot }) => {
  const ana = await plant.addEmployee('Ana Souza');
  const lineId = String((await ana.deliverItems(-2, ['hardHat'])).lines[0]?.id);
  await setLineQuantityBySql(stack, { companyId: plant.company.id, lineId, quantity: 5 });
  await openAuditScreen(page, plant.admin, 'audit-log');
  await page.route('**/audit-log/verification*', async route => {
    await getText(page, 'Verifying records').tap({ trial: true });
    await saveScreenshot('audit-verification-running');
    await route.continue();
  });
  await getButton(page, 'Verify records').tap();
  await waitForButton(page, 'Open record');
  await saveScreenshot('audit-verification-failed');
});

test('acknowledgement', async ({ page, plant, saveScreenshot }) => {
  await openAuditScreen(page, plant.admin, 'acknowledgement');
  await getButton(page, 'Edit acknowledgement').tap();
  const field = getField(page, 'Text');
  await field.fill(`${await field.inputValue()} I will report any loss on the same day.`);
  await waitForButton(page, 'Publish new version');
  await saveScreenshot('audit-acknowledgement-form');
  await getButton(page, 'Publish new version').tap();
  await getButton(page, /^Version 1/).tap({ trial: true });
  await saveScreenshot('audit-acknowledgement');
  await getButton(page, 'Back').tap();
  await page.getByTestId('acknowledgement-row').tap({ trial: true });
  await saveScreenshot('audit-menu');
});

test('export sheet', async ({ page, plant, saveScreenshot }) => {
  const ana = await plant.addEmployee('Ana Souza');
  await ana.deliverItems(-20, ['hardHat', 'boots']);
  await ana.changeStatus(-3, 'on_leave', 'Medical leave');
  await signInToUnit(page, plant.technician);
  await openPpeFile(page, 'Ana Souza');
  await getButton(page, 'Export PDF').tap();
  await waitForButton(page, 'Share PDF');
  await saveScreenshot('audit-export-sheet');
});
