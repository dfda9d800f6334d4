import { expect, type Locator, type Page } from '@playwright/test';

import { inviteAccount, type AccountDetails, type ServerAccess } from '../../dev/seed/accounts';
import type { PpeFileBuilder } from '../../dev/seed/PpeFileBuilder';
import type { Delivery } from '../../src/domain/types';
import { createAccountDetails, getButton, getField, signIn } from './app';
import type { Plant } from './plant';

export const EMPLOYEE_NAME = 'Gabriela Nunes';

export function getPendingCard(page: Page): Locator {
  return page.getByTestId('pending-delivery');
}

/** Adds an employee who has accepted an invitation. */
export async function addEmployeeWithAccount(server: ServerAccess, plant: Plant) {
  const file = await plant.addEmployee(EMPLOYEE_NAME);
  const account = createAccountDetails(EMPLOYEE_NAME);
  const membership = { role: 'employee', employeeId: file.employee.id } as const;
  const api = await inviteAccount(server, plant.companyApi, account, membership);
  return { file, account, employeeApi: api.forCompany(plant.company.id) };
}

/** Invites `email` as the employee of `file`, and resolves to the code. */
export async function inviteEmployee(
  server: ServerAccess,
  plant: Plant,
  file: PpeFileBuilder,
  email: string,
) {
  await plant.companyApi.post('/invitations', {
    email,
    role: 'employee',
    employeeId: file.employee.id,
  });
  return server.readEmailCode(email);
}

export function deliverPendingItems(file: PpeFileBuilder): Promise<Delivery> {
  return file.deliverItems(0, ['goggles', 'cutGloves'], { isPending: true });
}

export async function signInToMyPpe(page: Page, account: AccountDetails): Promise<void> {
  await signIn(page, account);
  await expect(page.getByTestId('my-ppe')).toBeVisible();
}

export async function reportProblem(page: Page, note: string): Promise<void> {
  await getButton(page, 'Report problem').tap();
  await getField(page, 'What is wrong?').fill(note);
  await getButton(page, 'Send report').tap();
}
