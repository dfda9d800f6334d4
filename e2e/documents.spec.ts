import { readFile, writeFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { getCalendarDate } from '../dev/seed/dates';
import { addDocument } from '../dev/seed/documents';
import { renderPdf } from '../dev/seed/renderDocument';
import { getButton, getField, getText, openPpeFile, openTab, signInToUnit } from './support/app';
import { chooseFile, getDocumentRows, openLibrary } from './support/documents';
import { expect, test } from './support/fixtures';

const firstPdf = renderPdf({ title: 'Noise survey', lines: ['First revision'] });
const secondPdf = renderPdf({ title: 'Noise survey', lines: ['Second revision'] });
const survey = { title: 'Noise survey', type: 'risk_assessment' } as const;

async function readSharedFile(page: Page, buttonName: string): Promise<Buffer> {
  const download = page.waitForEvent('download');
  await getButton(page, buttonName).tap();
  return readFile(await (await download).path());
}

async function fillUploadForm(page: Page, fileName: string, content: Buffer) {
  await getButton(page, 'Add document').tap();
  await chooseFile(page, fileName, content);
  await page.getByRole('radio', { name: 'Training record' }).tap();
}

test('an uploaded document is found and shared with the same bytes', async ({ page, plant }) => {
  await addDocument(plant.companyApi, survey, secondPdf);
  await openLibrary(page, plant.technician);
  await fillUploadForm(page, 'Welding_course.pdf', firstPdf);
  await getButton(page, 'Upload').tap();
  await expect(getDocumentRows(page)).toHaveCount(2);

  await page.getByTestId('document-search').fill('welding');
  await expect(getDocumentRows(page)).toHaveText([/Welding course/]);
  await getDocumentRows(page).tap();

  expect(await readSharedFile(page, 'Share')).toEqual(firstPdf);
});

test('a new version becomes current and keeps the earlier one', async ({ page, plant }) => {
  await addDocument(plant.companyApi, survey, firstPdf);
  await openLibrary(page, plant.technician);
  await getDocumentRows(page).tap();
  await getButton(page, 'New version').tap();
  await chooseFile(page, 'survey.pdf', secondPdf);
  await getButton(page, 'Upload').tap();

  await expect(getText(page, 'Version 2 · Current')).toBeVisible();
  expect(await readSharedFile(page, 'Share')).toEqual(secondPdf);
  expect(await readSharedFile(page, 'Share version 1')).toEqual(firstPdf);
});

test('an archived document is listed only under the archived filter', async ({ page, plant }) => {
  await addDocument(plant.companyApi, survey, firstPdf);
  await openLibrary(page, plant.technician);
  await getDocumentRows(page).tap();
  await getButton(page, 'Archive').tap();
  await getButton(page, 'Archive document').tap();
  await expect(getButton(page, 'Restore')).toBeVisible();
  await getButton(page, 'Back').tap();
  await expect(getText(page, 'No documents yet')).toBeVisible();

  await getButton(page, 'Filters').tap();
  await page.getByRole('switch', { name: 'Archived documents only' }).tap();
  await getButton(page, 'Show documents').tap();

  await expect(getDocumentRows(page)).toHaveText([/Noise survey/]);
});

test('a text file named .pdf is refused and the input is kept', async ({ page, plant }) => {
  await openLibrary(page, plant.technician);
  await fillUploadForm(page, 'notes.pdf', Buffer.from('Plain text'));
  await getButton(page, 'Upload').tap();

  await expect(page.getByRole('alert').filter({ hasText: /PDF/ })).toBeVisible();
  await expect(getField(page, 'Title')).toHaveValue('notes');
  expect(await plant.companyApi.get('/documents')).toMatchObject({ items: [] });
});

test('a file above 20 MB is refused as soon as it is chosen', async ({ page, plant }) => {
  await openLibrary(page, plant.technician);
  // Playwright sends a buffer through the page, which is too slow at this size.
  const filePath = test.info().outputPath('scan.pdf');
  await writeFile(filePath, Buffer.alloc(20 * 1024 * 1024 + 1));
  await getButton(page, 'Add document').tap();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose file').tap();
  await (await fileChooser).setFiles(filePath);

  await expect(getText(page, 'This file is larger than 20 MB')).toBeVisible();
});

test('a cancelled upload can be sent again', async ({ page, plant }) => {
  await openLibrary(page, plant.technician);
  await fillUploadForm(page, 'Course.pdf', firstPdf);
  let isFirstRequest = true;
  await page.route('**/documents', async route => {
    if (!isFirstRequest) {
      await route.continue();
    }
    isFirstRequest = false;
  });
  const firstRequest = page.waitForRequest('**/documents');
  await getButton(page, 'Upload').tap();
  await firstRequest;
  await getButton(page, 'Cancel upload').tap();
  await getButton(page, 'Upload').tap();

  await expect(getDocumentRows(page)).toHaveText([/Course/]);
});

test('an upload from a PPE file belongs to that employee', async ({ page, plant }) => {
  await plant.addEmployee('Ana Souza');
  await addDocument(plant.companyApi, survey, secondPdf);
  await signInToUnit(page, plant.technician);
  await openPpeFile(page, 'Ana Souza');
  await page.getByTestId('owner-documents-row').tap();
  await fillUploadForm(page, 'Course.pdf', firstPdf);
  await getButton(page, 'Upload').tap();

  await expect(getDocumentRows(page)).toHaveText([/Training record · Ana Souza/]);
});

test('an expiry date raises an alert on an open screen', async ({ page, plant }) => {
  await signInToUnit(page, plant.technician);
  await openTab(page, 'Alerts');
  await expect(getText(page, 'No alerts')).toBeVisible();

  await addDocument(plant.companyApi, { ...survey, expiryDate: getCalendarDate(-1) }, firstPdf);

  await expect(page.getByRole('tab', { name: 'Alerts, 1' })).toBeVisible();
  await page.getByTestId('document-alert-row').tap();
  await expect(getText(page, 'Version 1 · Current')).toBeVisible();
});
