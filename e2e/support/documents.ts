import type { Page } from '@playwright/test';

import type { AccountDetails } from '../../dev/seed/accounts';
import { getButton, signInToUnit } from './app';

export const getDocumentRows = (page: Page) =>
  page.getByTestId('document-row').filter({ visible: true });

/** Works in every language. */
export async function openLibrary(page: Page, account: Omit<AccountDetails, 'name'>) {
  await signInToUnit(page, account);
  await page.getByRole('tab').last().tap();
  await page.getByTestId('documents-row').tap();
}

export async function chooseFile(
  page: Page,
  name: string,
  buffer: Buffer,
  mimeType = 'application/pdf',
) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose file').tap();
  await (await fileChooser).setFiles({ name, mimeType, buffer });
}
