import type { Locator, Page } from '@playwright/test';

import { getCalendarDate } from '../../dev/seed/dates';
import { getButton, getField } from './app';

export function getRadio(scope: Page | Locator, name: string): Locator {
  return scope.getByRole('radio', { name, exact: true });
}

/** Sets the date of the open Change status sheet to `dayOffset` days from today. */
export async function pickEffectiveDate(page: Page, dayOffset: number): Promise<void> {
  await getButton(page, /^Effective date/).tap();
  await page.locator('input[type=date]').fill(getCalendarDate(dayOffset));
  await getButton(page, 'Done').tap();
}

/** Supplies `code` to the open scanner, as if the camera had read it. */
export async function scanCode(page: Page, code: string): Promise<void> {
  await getField(page, 'Simulated code').fill(code);
  await getField(page, 'Simulated code').press('Enter');
}
