import type { ServerAccess } from './accounts';
import {
  confirmDelivery,
  createEmployeeAccount,
  disputeDelivery,
  reviseQuantity,
  signByLink,
} from './confirmations';
import { type Job, jobs } from './jobs';
import { employeeLogin } from './testLogins';
import { addEmployee, recordRoutine, type SeedScope } from './workforce';

const PENDING_OPTIONS = { isPending: true, replacementReason: 'worn' } as const;

async function addEquippedEmployee(
  scope: SeedScope,
  name: string,
  registrationNo: number,
  job: Job,
) {
  const file = await addEmployee(scope, { name, registrationNo, job });
  await recordRoutine(file, job, -215, -10);
  return file;
}

async function seedEmployeeLogin(scope: SeedScope, server: ServerAccess): Promise<void> {
  const file = await addEquippedEmployee(scope, employeeLogin.name, 1130, jobs.qualityInspector);
  const employeeApi = await createEmployeeAccount(server, scope.companyApi, file, employeeLogin);
  await confirmDelivery(employeeApi, await file.deliverItems(-8, ['earPlugs'], PENDING_OPTIONS));
  await file.deliverItems(0, ['boots', 'cutGloves'], PENDING_OPTIONS);
}

async function seedDispute(scope: SeedScope, server: ServerAccess): Promise<void> {
  const account = { ...employeeLogin, name: 'Ana Souza', email: 'ana@acme.example' };
  const file = await addEquippedEmployee(scope, account.name, 1042, jobs.welder);
  const employeeApi = await createEmployeeAccount(server, scope.companyApi, file, account);
  const delivery = await file.deliverItems(-1, ['boots', 'cutGloves'], PENDING_OPTIONS);
  await disputeDelivery(employeeApi, delivery, 'Boots are too small');
}

async function seedRevision(scope: SeedScope, server: ServerAccess): Promise<void> {
  const account = { ...employeeLogin, name: 'Marcos Dias', email: 'marcos@acme.example' };
  const file = await addEquippedEmployee(scope, account.name, 1058, jobs.machinist);
  const employeeApi = await createEmployeeAccount(server, scope.companyApi, file, account);
  const delivery = await file.deliverItems(-2, ['cutGloves'], PENDING_OPTIONS);
  await disputeDelivery(employeeApi, delivery, 'I only got one pair');
  await reviseQuantity(scope.companyApi, delivery, 1);
}

async function seedLinkConfirmation(scope: SeedScope): Promise<void> {
  const file = await addEquippedEmployee(scope, 'Diego Alves', 1071, jobs.forkliftOperator);
  const delivery = await file.deliverItems(-1, ['boots'], PENDING_OPTIONS);
  await signByLink(scope.companyApi, delivery, file.employee.name);
}

async function seedOpenInvitation(scope: SeedScope): Promise<void> {
  const file = await addEquippedEmployee(scope, 'Paula Reis', 1064, jobs.assembler);
  await file.deliverItems(-3, ['boots', 'cutGloves'], PENDING_OPTIONS);
  await scope.companyApi.post('/invitations', {
    email: 'paula@acme.example',
    role: 'employee',
    employeeId: file.employee.id,
  });
}

/** Adds named employees who between them show every state of a confirmation and an invitation. */
export async function seedConfirmationScenarios(
  scope: SeedScope,
  server: ServerAccess,
): Promise<void> {
  const scenarios = [
    seedEmployeeLogin,
    seedDispute,
    seedRevision,
    seedLinkConfirmation,
    seedOpenInvitation,
  ];
  await Promise.all(scenarios.map(seedScenario => seedScenario(scope, server)));
}
