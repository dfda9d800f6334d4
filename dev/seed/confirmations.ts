import { randomUUID } from 'node:crypto';

import type { ConfirmationLink, Delivery } from '../../src/domain/types';
import { inviteAccount, type AccountDetails, type ServerAccess } from './accounts';
import type { ApiClient } from './ApiClient';
import type { PpeFileBuilder } from './PpeFileBuilder';
import { renderSignature } from './renderSignature';

/** Gives the employee an account and returns a company client signed in as them. */
export async function createEmployeeAccount(
  server: ServerAccess,
  companyApi: ApiClient,
  { employee }: PpeFileBuilder,
  account: AccountDetails,
): Promise<ApiClient> {
  const membership = { role: 'employee', employeeId: employee.id } as const;
  const api = await inviteAccount(server, companyApi, account, membership);
  return api.forCompany(employee.companyId);
}

export function confirmDelivery(employeeApi: ApiClient, { id, revision }: Delivery) {
  return employeeApi.post<Delivery>(`/deliveries/${id}/confirmation`, { revision });
}

export function disputeDelivery(employeeApi: ApiClient, { id, revision }: Delivery, note: string) {
  return employeeApi.post<Delivery>(`/deliveries/${id}/dispute`, { revision, note });
}

/** Issues a link and submits a signature to it, as its page does. */
export async function signByLink(companyApi: ApiClient, { id }: Delivery, employeeName: string) {
  const { url } = await companyApi.post<ConfirmationLink>(`/deliveries/${id}/confirmation-links`);
  const response = await fetch(`${url}/signature`, {
    method: 'POST',
    headers: { 'Content-Type': 'image/png' },
    body: Uint8Array.from(await renderSignature(employeeName)),
  });
  if (!response.ok) {
    throw new Error(`Signing delivery ${id} by link returned ${response.status}`);
  }
}

/** Resends `delivery`, which must replace no line, with `quantity` on each of its lines. */
export function reviseQuantity(companyApi: ApiClient, delivery: Delivery, quantity: number) {
  const { id, revision, deliveredAt, lines } = delivery;
  return companyApi.post<Delivery>(`/deliveries/${id}/revisions`, {
    revision,
    deliveredAt,
    lines: lines.map(({ ppeItemId, size }) => ({ id: randomUUID(), ppeItemId, size, quantity })),
  });
}
