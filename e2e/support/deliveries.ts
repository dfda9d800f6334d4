import { expect, type Locator, type Page } from '@playwright/test';

import type { PpeFileBuilder } from '../../dev/seed/PpeFileBuilder';
import type { TimelineEntryList } from '../../src/domain/types';
import { getButton, openPpeFile, signInToUnit } from './app';
import type { Plant } from './plant';

const STROKE_POINT_COUNT = 32;

export function getSheet(page: Page, title: string): Locator {
  return page.getByRole('dialog', { name: title, exact: true });
}

export function getLinesInUse(page: Page): Locator {
  return page.getByTestId('lines-in-use');
}

/** Signs in as the plant's technician and opens the file of `employeeName`. */
export async function signInToPpeFile(page: Page, plant: Plant, employeeName: string) {
  await signInToUnit(page, plant.technician);
  await openPpeFile(page, employeeName);
}

/** Checks `itemNames` in the open catalog or line picker and confirms. Works in every language. */
export async function pickItems(page: Page, itemNames: string[]): Promise<void> {
  const picker = page.getByRole('dialog');
  for (const name of itemNames) {
    await picker.getByRole('checkbox', { name }).tap();
  }
  await picker.getByRole('button').last().tap();
  await expect(picker.getByRole('checkbox')).toHaveCount(0);
}

/** Opens the delivery form from a PPE file and adds `itemNames`. */
export async function startDelivery(page: Page, itemNames: string[]): Promise<void> {
  await getButton(page, 'Deliver').tap();
  await pickItems(page, itemNames);
}

/** Sets the date in the open date picker. */
export async function pickDate(page: Page, date: string): Promise<void> {
  const input = page.locator('input[type="date"]');
  await input.fill(date);
  await input.press('Enter');
}

/** Opens "Already has it" for the form's line of `itemName` and sets the date, without saving. */
export async function enterPriorRecord(page: Page, itemName: string, date: string): Promise<void> {
  await getButton(page, new RegExp(`^${itemName}`)).tap();
  await getButton(page, 'Already has it').tap();
  await getButton(page, /^Received on/).tap();
  await pickDate(page, date);
}

/**
 * Draws a row of loops on the signature pad. It uses the mouse, because Chromium treats a fast
 * touch stroke as a fling and suppresses the next tap.
 */
export async function drawSignature(page: Page): Promise<void> {
  const pad = page.getByTestId('signature-pad');
  // A trial tap waits until the pad is in view and no sheet or transition covers it.
  await pad.tap({ trial: true });
  const box = await pad.boundingBox();
  if (box === null) {
    throw new Error('The signature pad has no bounding box');
  }
  for (let index = 0; index <= STROKE_POINT_COUNT; index++) {
    const progress = index / STROKE_POINT_COUNT;
    const angle = progress * 8 * Math.PI;
    await page.mouse.move(
      box.x + box.width * (0.18 + 0.64 * progress + 0.06 * Math.sin(angle)),
      box.y + box.height * (0.55 + (0.36 - 0.26 * progress) * Math.cos(angle)),
    );
    if (index === 0) {
      await page.mouse.down();
    }
  }
  await page.mouse.up();
}

/** Holds the button of the "Hand the phone back" step until the step closes. */
export async function unlockHandBackStep(page: Page): Promise<void> {
  const button = page.getByTestId('hand-back-hold');
  await button.hover();
  await page.mouse.down();
  await expect(button).toHaveCount(0);
  await page.mouse.up();
}

/** Confirms the drawn signature and unlocks the hand-back step. */
export async function confirmSignature(page: Page): Promise<void> {
  await getButton(page, 'Confirm delivery').tap();
  await unlockHandBackStep(page);
}

/** Continues from the delivery form or the Replace sheet, signs and confirms. */
export async function signDelivery(page: Page): Promise<void> {
  await getButton(page, 'Continue to signature').tap();
  await drawSignature(page);
  await confirmSignature(page);
}

/** Returns the employee's deliveries and returns as stored by the server, newest first. */
export async function fetchRecords(plant: Plant, { employee }: PpeFileBuilder) {
  const path = `/employees/${employee.id}/timeline`;
  const { items } = await plant.companyApi.get<TimelineEntryList>(path);
  return {
    deliveries: items.flatMap(entry => entry.delivery ?? []),
    returns: items.flatMap(entry => entry.ppeReturn ?? []),
  };
}

/** Polls the server until the employee has exactly `expectedCount` deliveries, and returns them. */
export async function waitForDeliveries(plant: Plant, file: PpeFileBuilder, expectedCount: number) {
  const fetchDeliveries = async () => (await fetchRecords(plant, file)).deliveries;
  await expect.poll(fetchDeliveries).toHaveLength(expectedCount);
  return fetchDeliveries();
}

/** Polls the server until the employee has exactly `expectedCount` returns, and returns them. */
export async function waitForReturns(plant: Plant, file: PpeFileBuilder, expectedCount: number) {
  const fetchReturns = async () => (await fetchRecords(plant, file)).returns;
  await expect.poll(fetchReturns).toHaveLength(expectedCount);
  return fetchReturns();
}
