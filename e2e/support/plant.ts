import { inviteAccount, registerAccount, type ServerAccess } from '../../dev/seed/accounts';
import { seedCatalog } from '../../dev/seed/catalog';
import { SEED_TIME_ZONE } from '../../dev/seed/dates';
import { jobs } from '../../dev/seed/jobs';
import { createKit, type KitDetails } from '../../dev/seed/kits';
import { addEmployee } from '../../dev/seed/workforce';
import type { Company } from '../../src/domain/types';
import { createAccountDetails } from './app';

/** Creates a company of its own for one test: a unit, a catalog, an admin and a technician. */
export async function createPlant(server: ServerAccess) {
  const admin = createAccountDetails('Carla Mendes');
  const technician = createAccountDetails('Tiago Ramos');
  const adminApi = await registerAccount(server, admin);
  const company = await adminApi.post<Company>('/companies', {
    name: 'Acme Metal',
    taxId: '12.345.678/0001-95',
    timeZone: SEED_TIME_ZONE,
    country: 'BR',
    locale: 'en',
    unitNames: ['Plant 1'],
  });
  const [unit] = company.units;
  if (!unit) {
    throw new Error(`Company ${company.id} has no unit`);
  }
  const companyApi = adminApi.forCompany(company.id);
  const [catalog, technicianApi] = await Promise.all([
    seedCatalog(companyApi, 'en'),
    inviteAccount(server, companyApi, technician, { role: 'technician' }),
  ]);
  const scope = { companyApi, company, unit, catalog };
  let nextRegistrationNo = 1001;

  return {
    ...scope,
    admin,
    technician,
    technicianApi,
    /** Adds a kit, by default the welder's. */
    createKit: (details: Partial<KitDetails> = {}) =>
      createKit(scope, {
        name: 'Welding',
        jobTitles: [jobs.welder.titles.en],
        itemKeys: jobs.welder.itemKeys,
        ...details,
      }),
    /** Adds an active welder and returns the builder of their history. */
    addEmployee: (name: string) =>
      addEmployee(scope, { name, registrationNo: nextRegistrationNo++, job: jobs.welder }),
  };
}

export type Plant = Awaited<ReturnType<typeof createPlant>>;
