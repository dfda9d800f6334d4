import type { Page } from '@playwright/test';

import { technicianLogin } from '../../dev/seed/testLogins';
import { getButton, getField, getText, openPpeFile, signInToUnit } from '../support/app';
import { drawSignature, pickItems, signInToPpeFile, startDelivery } from '../support/deliveries';
import { expect, test } from '../support/fixtures';

test.use({ permissions: ['geolocation'], geolocation: { latitude: -23.66, longitude: -46.54 } });

async function openSeededFile(page: Page, employeeName: string): Promise<void> {
  await signInToUnit(page, technicianLogin);
  await openPpeFile(page, employeeName);
}

/** Waits until one sheet is open and has stopped moving. */
async function waitForSheet(page: Page): Promise<void> {
  await expect(page.getByRole('dialog')).toHaveCount(1);
  await page.getByRole('dialog').getByRole('heading').first().tap({ trial: true });
}

const VARIANTS = {
  '': {},
  '-dark': { colorScheme: 'dark' },
  '-pt-BR': { locale: 'pt-BR' },
  '-320': { viewport: { width: 320, height: 640 }, safeAreaInsets: { top: 20, bottom: 0 } },
} as const;

for (const [suffix, options] of Object.entries(VARIANTS)) {
  test.describe(`variant${suffix}`, () => {
    test.use(options);

    test('Replace sheet, form and signature', async ({ page, saveScreenshot }) => {
      const continueButton = getButton(page, /signature$|assinatura$/);
      await openSeededFile(page, 'João Pereira');
      await getButton(page, /^(Replace|Trocar)$/).tap();
      await pickItems(page, ['Nitrile gloves']);
      await waitForSheet(page);
      await saveScreenshot(`returns-replace${suffix}`);

      await page.reload();
      await openPpeFile(page, 'João Pereira');
      await getButton(page, /^(Deliver|Entregar)$/).tap();
      await getButton(page, /^(Add item|Adicionar item)$/).tap();
      await pickItems(page, ['Ear muffs']);
      await saveScreenshot(`deliveries-form${suffix}`);

      await continueButton.tap();
      await drawSignature(page);
      await saveScreenshot(`deliveries-signature${suffix}`);
    });
  });
}

test('sheets and errors of the form', async ({ page, plant, saveScreenshot }) => {
  await plant.addEmployee('João Pereira');
  await signInToPpeFile(page, plant, 'João Pereira');
  await getButton(page, 'Deliver').tap();
  await page.getByRole('checkbox', { name: 'Cut gloves' }).tap();
  await saveScreenshot('deliveries-catalog-picker');

  await pickItems(page, ['Hard hat']);
  await getButton(page, /^Cut gloves/).tap();
  await page.getByRole('radio', { name: '9' }).tap();
  await saveScreenshot('deliveries-line-details');

  await getButton(page, 'Done').tap();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await getField(page, 'Quantity of Hard hat').fill('100');
  await expect(page.getByRole('alert')).toBeVisible();
  await saveScreenshot('deliveries-form-invalid');

  await getField(page, 'Quantity of Hard hat').fill('1');
  await getButton(page, 'Continue to signature').tap();
  await getButton(page, 'Confirm delivery').tap();
  await saveScreenshot('deliveries-signature-blank');
});

test('warnings and success', async ({ page, plant, saveScreenshot }) => {
  const file = await plant.addEmployee('Elisa Nakamura');
  await file.changeStatus(-3, 'on_leave', 'Medical leave');
  await plant.companyApi.post('/ppe-items', {
    name: 'Chemical apron',
    category: 'body',
    certificateNo: '20114',
    certificateExpiry: '2020-01-31',
    replaceIntervalDays: 180,
  });
  await signInToPpeFile(page, plant, 'Elisa Nakamura');
  await startDelivery(page, ['Chemical apron']);
  await saveScreenshot('deliveries-form-warnings');

  await getButton(page, 'Continue to signature').tap();
  await drawSignature(page);
  await getButton(page, 'Confirm delivery').tap();
  await getText(page, /^Delivery saved/).waitFor();
  await saveScreenshot('deliveries-saved');
});

test('terminated employee', async ({ page, plant, saveScreenshot }) => {
  const file = await plant.addEmployee('Otávio Melo');
  await file.deliverItems(-90, ['hardHat', 'cutGloves', 'harness']);
  await file.changeStatus(-1, 'terminated', 'Resigned');
  await signInToUnit(page, plant.technician);
  await getButton(page, 'Deliver PPE').tap();
  await page.getByTestId('employee-picker-search').fill('Otávio');
  await getButton(page, /Otávio Melo/).tap();
  await page.getByRole('alert').tap({ trial: true });
  await saveScreenshot('deliveries-form-terminated');
});

test('returns', async ({ page, saveScreenshot }) => {
  await openSeededFile(page, 'João Pereira');
  await getButton(page, 'Return').tap();
  await page.getByRole('checkbox', { name: 'Nitrile gloves' }).tap();
  await saveScreenshot('returns-line-picker');

  await pickItems(page, ['Hard hat']);
  await waitForSheet(page);
  await saveScreenshot('returns-several');

  await page.reload();
  await openPpeFile(page, 'João Pereira');
  await getButton(page, 'Return').tap();
  await pickItems(page, ['Nitrile gloves']);
  await waitForSheet(page);
  await saveScreenshot('returns-single');
});
