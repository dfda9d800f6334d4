import type { Locator, Page } from '@playwright/test';

import { getButton } from './app';
import { signDelivery, signInToPpeFile, startDelivery } from './deliveries';
import type { Plant } from './plant';

export function getHistoryEntry(page: Page, text = ''): Locator {
  return page.getByTestId('history-entry').filter({ hasText: text });
}

/** Waits until the button has stopped moving, which ends a screen or sheet transition. */
export function waitForButton(page: Page, name: string): Promise<void> {
  return getButton(page, name).last().tap({ trial: true });
}

/** Opens a new employee's file, goes offline and records a signed delivery of a hard hat. */
export async function queueSignedDelivery(page: Page, plant: Plant) {
  const file = await plant.addEmployee('João Pereira');
  await signInToPpeFile(page, plant, file.employee.name);
  await page.getByText('No history yet').waitFor();
  await startDelivery(page, ['Hard hat']);
  await page.context().setOffline(true);
  await signDelivery(page);
  return file;
}
