import {
  employeeScopeSelected,
  refreshData,
  scopeSelected,
  selectActiveScope,
  selectEmployeeScope,
  selectSyncStatus,
  signIn,
  signOut,
} from '..';
import { buildPpeFile, buildReferenceData } from '../../domain/__tests__/builders';
import type { Company } from '../../domain/types';
import { api } from '../api/api';
import { createErrorResponse } from './FakeApiServer';
import { advanceTime, SCOPE, StoreHarness } from './StoreHarness';

const EMPLOYEE_SCOPE = { companyId: 'acme', employeeId: 'joao' };
const COMPANY: Company = { ...buildReferenceData().company, role: 'employee', employeeId: 'joao' };

let app: StoreHarness;

beforeEach(async () => {
  app = await StoreHarness.start();
  app.server.interceptors.set('acme', () => Response.json(COMPANY));
  app.server.interceptors.set('joao', () => Response.json(buildPpeFile()));
});

afterEach(async () => {
  await app.dispose();
  jest.restoreAllMocks();
});

async function signInWithCompanies(items: Company[]) {
  app.server.interceptors.set('companies', () => Response.json({ items, nextCursor: null }));
  await app.store.dispatch(signOut());
  await app.store.dispatch(signIn({ email: 'joao', password: 'password' }));
  await advanceTime();
}

async function selectMyPpe() {
  app.store.dispatch(employeeScopeSelected(EMPLOYEE_SCOPE));
  await advanceTime();
}

async function fetchPpeFile() {
  const request = app.store.dispatch(api.endpoints.getEmployee.initiate(EMPLOYEE_SCOPE));
  await advanceTime();
  request.unsubscribe();
  return (await request).data;
}

it('is selected at sign-in when the only membership is as an employee', async () => {
  await signInWithCompanies([COMPANY]);
  expect(selectEmployeeScope(app.state)).toEqual(EMPLOYEE_SCOPE);
});

it.each<[string, Company[]]>([
  ['several memberships', [COMPANY, { ...COMPANY, id: 'other' }]],
  ['a staff role', [{ ...COMPANY, role: 'technician' }]],
])('is not selected at sign-in for a user with %s', async (_name, companies) => {
  await signInWithCompanies(companies);
  expect(selectEmployeeScope(app.state)).toBeNull();
});

it('replaces the staff scope and pulls no snapshot', async () => {
  app.server.requests.length = 0;
  await selectMyPpe();
  expect(selectActiveScope(app.state)).toBeNull();
  expect(app.server.getRequests('snapshot')).toEqual([]);
});

it('ends when a staff scope is selected', async () => {
  await selectMyPpe();
  app.store.dispatch(scopeSelected(SCOPE));
  expect(selectEmployeeScope(app.state)).toBeNull();
});

it('opens offline after a restart, with the time of the last sync', async () => {
  await selectMyPpe();
  await fetchPpeFile();
  app.server.isReachable = false;
  await app.restart();
  expect(await fetchPpeFile()).toEqual(buildPpeFile());
  expect(selectSyncStatus(app.state)).toMatchObject({
    isOffline: true,
    lastSyncedAt: expect.any(String),
  });
});

it.each([
  ['the membership is lost', () => createErrorResponse(403)],
  ['the account is unlinked', () => Response.json({ ...COMPANY, employeeId: null })],
])('is wiped with its cache when %s', async (_name, interceptor) => {
  await selectMyPpe();
  await fetchPpeFile();
  app.server.interceptors.set('acme', interceptor);
  await Promise.all([app.store.dispatch(refreshData()), advanceTime()]);
  await app.restart();
  expect(selectEmployeeScope(app.state)).toBeNull();
  expect([...app.services.keyValueStore.items.values()].join()).not.toContain('João');
});
