import { expect, type Page } from '@playwright/test';

import { getButton, getText, openTab, signInToUnit } from './app';
import { drawSignature, pickItems } from './deliveries';
import type { Plant } from './plant';

/** Selects every selectable row of the open tab and opens the review. */
export async function reviewAllRows(page: Page): Promise<void> {
  await getButton(page, 'Select').tap();
  await getButton(page, 'Select all shown').tap();
  await getButton(page, /^Deliver to \d/).tap();
}

export async function signInToEmployees(page: Page, plant: Plant): Promise<void> {
  await signInToUnit(page, plant.technician);
  await openTab(page, 'Employees');
  await expect(page.getByTestId('employee-row').first()).toBeVisible();
}

/** Starts the signing of a batch that delivers `itemName` to every listed employee. */
export async function startBatchSigning(page: Page, itemName: string): Promise<void> {
  await reviewAllRows(page);
  await getButton(page, 'Add item for everyone').tap();
  await pickItems(page, [itemName]);
  await getButton(page, /^Start signing/).tap();
}

/** Signs as the employee that the prompt names, and waits until the delivery is stored. */
export async function signAsEmployee(page: Page, employeeName: string): Promise<void> {
  await expect(getText(page, `Pass the phone to ${employeeName}`)).toBeVisible();
  await getButton(page, /^I am /).tap();
  await drawSignature(page);
  await getButton(page, 'Confirm delivery').tap();
  await expect(page.getByTestId('signature-pad')).toHaveCount(0);
}
