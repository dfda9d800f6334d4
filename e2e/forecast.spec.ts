import { readSheet } from 'read-excel-file/node';

import { getButton } from './support/app';
import { expect, test } from './support/fixtures';
import { openForecast } from './support/forecast';

test('shares a spreadsheet with the quantities on the screen', async ({ page, plant }) => {
  const ana = await plant.addEmployee('Ana Souza');
  const delivery = await ana.deliverItems(-35, ['nitrileGloves']);
  const size = delivery.lines[0]?.size;
  await openForecast(page, plant.technician);
  await page.getByRole('radio', { name: '90 days' }).tap();
  await expect(
    page.getByRole('img', { name: 'Nitrile gloves · 8 pieces · 2 overdue · 6 due' }),
  ).toBeVisible();
  await expect(page.getByTestId('forecast-item-row')).toContainText(`${size} × 8`);

  const downloading = page.waitForEvent('download');
  await getButton(page, 'Share spreadsheet').tap();
  const download = await downloading;

  expect(download.suggestedFilename()).toMatch(/^PPE forecast \d{4}-\d\d-\d\d Plant 1\.xlsx$/);
  const [header, ...rows] = await readSheet(await download.path());
  expect(header?.at(-1)).toBe('Total for 90 days');
  expect(rows).toEqual([['Nitrile gloves', '41207', size, 2, 0, 2, 4, 6, 4, 6, 8]]);
});
