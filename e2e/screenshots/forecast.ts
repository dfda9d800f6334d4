import { adminLogin } from '../../dev/seed/testLogins';
import { getButton, getText } from '../support/app';
import { expect, test } from '../support/fixtures';
import { openForecast } from '../support/forecast';
import { DISPLAY_VARIANTS } from './support/displayVariants';

const FORECAST_URL = '**/forecast?*';

for (const [variant, options] of Object.entries(DISPLAY_VARIANTS)) {
  test.describe(variant, () => {
    test.use(options);
    test('chart', async ({ page, saveScreenshot }) => {
      await openForecast(page, adminLogin);
      await expect(page.getByTestId('forecast-chart')).toBeInViewport();
      await saveScreenshot(`forecast-${variant}`);
    });
  });
}

test('list', async ({ page, saveScreenshot }) => {
  await openForecast(page, adminLogin);
  await page.getByRole('radio', { name: '90 days' }).tap();
  await getText(page, 'By item and size').evaluate(element => element.scrollIntoView());
  await expect(page.getByTestId('forecast-item-row').nth(2)).toBeInViewport();
  await saveScreenshot('forecast-list');
});

test('offline', async ({ page, context, saveScreenshot }) => {
  await openForecast(page, adminLogin);
  await expect(page.getByTestId('forecast-chart')).toBeVisible();
  await getButton(page, 'Back').tap();
  await context.setOffline(true);
  await page.getByTestId('forecast-row').tap();
  await expect(getButton(page, 'Connect to share')).toBeDisabled();
  await expect(page.getByTestId('forecast-chart')).toBeInViewport();
  await saveScreenshot('forecast-offline');
});

test('empty', async ({ page, plant, saveScreenshot }) => {
  await openForecast(page, plant.admin);
  await expect(getText(page, 'Nothing to buy')).toBeVisible();
  await saveScreenshot('forecast-empty');
});

test('loading', async ({ page, saveScreenshot }) => {
  await page.route(FORECAST_URL, () => {});
  await openForecast(page, adminLogin);
  await expect(page.getByTestId('forecast-list').getByRole('progressbar')).toBeVisible();
  await saveScreenshot('forecast-loading');
});

test('error', async ({ page, saveScreenshot }) => {
  await page.route(FORECAST_URL, route =>
    route.fulfill({ status: 500, json: { code: 'internal', message: 'Internal error' } }),
  );
  await openForecast(page, adminLogin);
  await expect(getButton(page, 'Try again')).toBeVisible();
  await saveScreenshot('forecast-error');
});
