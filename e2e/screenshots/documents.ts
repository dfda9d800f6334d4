import { renderPdf } from '../../dev/seed/renderDocument';
import { adminLogin } from '../../dev/seed/testLogins';
import { getButton, getText } from '../support/app';
import { chooseFile, getDocumentRows, openLibrary } from '../support/documents';
import { expect, test } from '../support/fixtures';
import { DISPLAY_VARIANTS } from './support/displayVariants';

const LIST_URL = '**/documents?*';

for (const [variant, options] of Object.entries(DISPLAY_VARIANTS)) {
  test.describe(variant, () => {
    test.use(options);
    test('library and detail', async ({ page, saveScreenshot }) => {
      await openLibrary(page, adminLogin);
      await expect(getDocumentRows(page).first()).toBeInViewport();
      await saveScreenshot(`documents-${variant}`);
      await getDocumentRows(page).filter({ hasText: 'Respirator training' }).tap();
      await expect(page.getByTestId('document-image')).toBeInViewport({ ratio: 1 });
      await saveScreenshot(`documents-detail-${variant}`);
    });
  });
}

test('versions and offline', async ({ page, context, saveScreenshot }) => {
  await openLibrary(page, adminLogin);
  await getDocumentRows(page).filter({ hasText: 'Risk management' }).tap();
  await expect(page.getByTestId('document-version-row').first()).toBeInViewport();
  await saveScreenshot('documents-versions');
  await getButton(page, 'Back').tap();
  await context.setOffline(true);
  await page.getByRole('radio', { name: 'Certificate' }).tap();
  await expect(getText(page, 'Connect to load this')).toBeVisible();
  await saveScreenshot('documents-offline');
});

test('empty and upload', async ({ page, plant, saveScreenshot }) => {
  await openLibrary(page, plant.admin);
  await expect(getText(page, 'No documents yet')).toBeInViewport();
  await saveScreenshot('documents-empty');
  await getButton(page, 'Add document').tap();
  await expect(getButton(page, 'Take photo')).toBeInViewport({ ratio: 1 });
  await saveScreenshot('documents-upload');
  await chooseFile(page, 'Welding course.pdf', renderPdf({ title: 'Welding course', lines: [] }));
  await page.getByRole('radio', { name: 'Training record' }).tap();
  await page.route('**/documents', () => {});
  await getButton(page, 'Upload').tap();
  await expect(getButton(page, 'Cancel upload')).toBeVisible();
  await saveScreenshot('documents-uploading');
});

test('loading', async ({ page, saveScreenshot }) => {
  await page.route(LIST_URL, () => {});
  await openLibrary(page, adminLogin);
  await expect(page.getByTestId('document-list').getByRole('progressbar')).toBeVisible();
  await saveScreenshot('documents-loading');
});

test('error', async ({ page, saveScreenshot }) => {
  await page.route(LIST_URL, route =>
    route.fulfill({ status: 500, json: { code: 'internal', message: 'Something went wrong.' } }),
  );
  await openLibrary(page, adminLogin);
  await expect(getButton(page, 'Try again')).toBeVisible();
  await saveScreenshot('documents-error');
});
