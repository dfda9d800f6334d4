import type { Page } from '@playwright/test';

import { signInToUnit } from './app';

/** Signs in and opens the forecast from the More tab. Works in every language. */
export async function openForecast(page: Page, login: Parameters<typeof signInToUnit>[1]) {
  await signInToUnit(page, login);
  await page.getByRole('tab').last().tap();
  await page.getByTestId('forecast-row').tap();
}
