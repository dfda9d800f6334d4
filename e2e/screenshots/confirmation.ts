import type { Page } from '@playwright/test';

import { technicianLogin } from '../../dev/seed/testLogins';
import { getButton, getField, getText, openPpeFile, signInToUnit } from '../support/app';
import { expect, test } from '../support/fixtures';
import { getHistoryEntry, waitForButton } from '../support/ppeFile';
import { DISPLAY_VARIANTS } from './support/displayVariants';

async function openSeededFile(page: Page, employeeName: string): Promise<void> {
  await signInToUnit(page, technicianLogin);
  await openPpeFile(page, employeeName);
  await expect(getHistoryEntry(page).first()).toBeAttached();
}

for (const [variant, options] of Object.entries(DISPLAY_VARIANTS)) {
  test.describe(variant, () => {
    test.use(options);

    test('pending delivery and its link', async ({ page, saveScreenshot }) => {
      await openSeededFile(page, 'Paula Reis');
      await page.getByTestId('pending-delivery-row').tap({ trial: true });
      await saveScreenshot(`confirmation-file-${variant}`);
      await page.getByTestId('pending-delivery-row').tap();
      await getButton(page, /QR code/).tap({ trial: true });
      await saveScreenshot(`confirmation-pending-${variant}`);
      await getButton(page, /QR code/).tap();
      await getButton(page, /^(Share|Compartilhar) link/).tap({ trial: true });
      await saveScreenshot(`confirmation-link-${variant}`);
    });
  });
}

test('dispute and edit', async ({ page, saveScreenshot }) => {
  await signInToUnit(page, technicianLogin);
  await getButton(page, /^Pending confirmation/).tap();
  await page.getByRole('radio', { name: /^Disputed/ }).tap();
  await page.getByTestId('disputed-delivery-row').tap({ trial: true });
  await saveScreenshot('confirmation-disputed-list');
  await page.getByTestId('disputed-delivery-row').tap();
  await expect(page.getByTestId('delivery-lines')).toBeVisible();
  await waitForButton(page, 'Edit and resend');
  await saveScreenshot('confirmation-disputed');
  await getButton(page, 'Edit and resend').tap();
  await waitForButton(page, 'Save and resend');
  await saveScreenshot('confirmation-edit');
});

test('offline, from the snapshot alone', async ({ page, saveScreenshot }) => {
  await signInToUnit(page, technicianLogin);
  await getButton(page, /^Pending confirmation/).tap();
  await page.context().setOffline(true);
  await page.getByTestId('pending-delivery-row').first().tap();
  await expect(getText(page, 'Links and edits need a connection.')).toBeVisible();
  await waitForButton(page, 'Sign on this phone');
  await saveScreenshot('confirmation-offline');
});

test('earlier revision', async ({ page, saveScreenshot }) => {
  await openSeededFile(page, 'Marcos Dias');
  await getHistoryEntry(page, 'Edited by').tap({ trial: true });
  await saveScreenshot('confirmation-edited-history');
  await getHistoryEntry(page, 'Edited by').tap();
  await page.getByTestId('previous-revision').tap({ trial: true });
  await saveScreenshot('confirmation-edited');
});

test('signed by link', async ({ page, saveScreenshot }) => {
  await openSeededFile(page, 'Diego Alves');
  await getHistoryEntry(page, 'Signed by link').tap();
  await page.getByAltText(/^Signature of/).waitFor({ state: 'attached' });
  await page
    .getByTestId('delivery-detail')
    .getByText(/^Link issued by/)
    .tap({ trial: true });
  await saveScreenshot('confirmation-signed-by-link');
});

test('open invitation', async ({ page, saveScreenshot }) => {
  await openSeededFile(page, 'Paula Reis');
  await waitForButton(page, 'Revoke');
  await saveScreenshot('confirmation-invited');
});

test('refused invitation', async ({ page, saveScreenshot }) => {
  await openSeededFile(page, 'João Pereira');
  await getButton(page, 'Invite').tap();
  await getField(page, 'E-mail').fill('paula@acme.example');
  await getButton(page, 'Send invitation').tap();
  await getText(page, /by link or QR code/).tap({ trial: true });
  await saveScreenshot('confirmation-invite-refused');
});
