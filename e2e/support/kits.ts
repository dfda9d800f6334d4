import type { Page } from '@playwright/test';

import { jobs } from '../../dev/seed/jobs';
import { addEmployee } from '../../dev/seed/workforce';
import { getButton } from './app';
import type { Plant } from './plant';

/** Opens the kits from the More tab. Works in every language. */
export async function openKits(page: Page): Promise<void> {
  await page.getByRole('tab').last().tap();
  await getButton(page, /^Kits/).tap();
}

/** Adds one active employee per element of `jobTitles`. Call it once per test. */
export async function addJobTitles(plant: Plant, jobTitles: string[]): Promise<void> {
  for (const [index, title] of jobTitles.entries()) {
    const job = { ...jobs.welder, titles: { en: title, 'pt-BR': title } };
    await addEmployee(plant, { name: `Employee ${index}`, registrationNo: 3000 + index, job });
  }
}
