import type { Company, CompanyInput, Unit } from '../../src/domain/types';
import { inviteAccount, registerAccount, type ServerAccess } from './accounts';
import type { ApiClient } from './ApiClient';
import { seedCatalog } from './catalog';
import { seedConfirmationScenarios } from './confirmationScenarios';
import { SEED_TIME_ZONE } from './dates';
import { seedDocumentScenarios } from './documentScenarios';
import { seedCoverageScenarios, seedKits } from './kitScenarios';
import { seedPriorRecordScenarios } from './priorRecordScenarios';
import { seedScenarios } from './scenarios';
import { seedStatusScenarios } from './statusScenarios';
import { adminLogin, technicianLogin } from './testLogins';
import { seedWorkforce } from './workforce';

export { testLogins } from './testLogins';

function getUnit(company: Company, unitName: string): Unit {
  const unit = company.units.find(({ name }) => name === unitName);
  if (!unit) {
    throw new Error(`Company ${company.name} has no unit named ${unitName}`);
  }
  return unit;
}

async function createCompany(admin: ApiClient, input: Omit<CompanyInput, 'timeZone' | 'country'>) {
  const company = await admin.post<Company>('/companies', {
    ...input,
    timeZone: SEED_TIME_ZONE,
    country: 'BR',
  });
  const companyApi = admin.forCompany(company.id);
  return { company, companyApi, catalog: await seedCatalog(companyApi, company.locale) };
}

async function seedMetalworks(server: ServerAccess, admin: ApiClient): Promise<void> {
  const seeded = await createCompany(admin, {
    name: 'Acme Metal',
    taxId: '12.345.678/0001-95',
    locale: 'en',
    unitNames: ['Plant 1', 'Plant 2'],
  });
  const { company, companyApi } = seeded;
  const technician = await inviteAccount(server, companyApi, technicianLogin, {
    role: 'technician',
  });
  const technicianScope = { ...seeded, companyApi: technician.forCompany(company.id) };
  await seedScenarios({ ...seeded, unit: getUnit(company, 'Plant 1') });
  await seedDocumentScenarios({ ...seeded, unit: getUnit(company, 'Plant 1') });
  await seedConfirmationScenarios({ ...seeded, unit: getUnit(company, 'Plant 1') }, server);
  await seedStatusScenarios(
    { ...seeded, unit: getUnit(company, 'Plant 1') },
    getUnit(company, 'Plant 2'),
  );
  await seedPriorRecordScenarios({ ...technicianScope, unit: getUnit(company, 'Plant 1') });
  await seedWorkforce({ ...technicianScope, unit: getUnit(company, 'Plant 1') }, 1200, 96);
  await seedWorkforce({ ...technicianScope, unit: getUnit(company, 'Plant 2') }, 2001, 25);
  await seedCoverageScenarios({ ...seeded, unit: getUnit(company, 'Plant 1') });
  await seedKits(seeded);
}

async function seedConstructionCompany(admin: ApiClient): Promise<void> {
  const seeded = await createCompany(admin, {
    name: 'Construtora Horizonte',
    taxId: '98.765.432/0001-98',
    locale: 'pt-BR',
    unitNames: ['Obra Jardim das Flores'],
  });
  const unit = getUnit(seeded.company, 'Obra Jardim das Flores');
  await seedWorkforce({ ...seeded, unit }, 5001, 20);
  await seedKits(seeded);
}

/** Fills an empty server, through its API, with two companies and a year of history. */
export async function seedDevelopmentData(server: ServerAccess): Promise<void> {
  const admin = await registerAccount(server, adminLogin);
  await Promise.all([seedMetalworks(server, admin), seedConstructionCompany(admin)]);
}
