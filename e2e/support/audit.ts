import { readFile } from 'node:fs/promises';
import type { Locator, Page } from '@playwright/test';
import { createConnection } from 'mysql2/promise';
import { extractText } from 'unpdf';

import type { Stack } from '../../dev/stack/startStack';
import { signInToUnit } from './app';

/** Signs in and opens a row of the More tab. Works in every language. */
export async function openAuditScreen(
  page: Page,
  login: Parameters<typeof signInToUnit>[1],
  screen: 'acknowledgement' | 'audit-exports' | 'audit-log',
): Promise<void> {
  await signInToUnit(page, login);
  await page.getByRole('tab').last().tap();
  await page.getByTestId(`${screen}-row`).tap();
}

/** Taps `button` and returns the file that the app shares. */
export async function readSharedFile(button: Locator) {
  const [download] = await Promise.all([button.page().waitForEvent('download'), button.tap()]);
  return {
    name: download.suggestedFilename(),
    content: Uint8Array.from(await readFile(await download.path())),
  };
}

/** Taps `button` and returns the text of the shared PDF, with single spaces between words. */
export async function readSharedPdfText(button: Locator): Promise<string> {
  const { content } = await readSharedFile(button);
  const { text } = await extractText(content, { mergePages: true });
  return text.replace(/\s+/g, ' ');
}

/** Changes a line in the database of the test stack, which writes no audit entry. */
export async function setLineQuantityBySql(
  stack: Stack,
  line: { companyId: string; lineId: string; quantity: number },
): Promise<void> {
  const connection = await createConnection(String(stack.serverEnv.DATABASE_URL));
  try {
    await connection.execute(
      'UPDATE delivery_lines SET quantity = ? WHERE company_id = ? AND id = ?',
      [line.quantity, line.companyId, line.lineId],
    );
  } finally {
    await connection.end();
  }
}
