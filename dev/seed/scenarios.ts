import { jobs } from './jobs';
import { addEmployee, recordRoutine, type SeedScope } from './workforce';

async function seedOverdueReplacement(scope: SeedScope): Promise<void> {
  const details = { name: 'João Pereira', registrationNo: 1015, job: jobs.painter };
  const file = await addEmployee(scope, details);
  await file.deliverItems(-300, ['goggles', 'respirator', 'nitrileGloves']);
  await file.deliverItems(-162, ['goggles'], { replacementReason: 'damaged' });
  await file.returnItem(-130, 'respirator', 'worn');
  await file.changeStatus(-75, 'on_leave', 'Medical leave');
  await file.changeStatus(-41, 'active', 'Back from medical leave');
  await file.deliverItems(-35, ['hardHat', 'nitrileGloves']);
}

async function seedCorrections(scope: SeedScope): Promise<void> {
  const details = { name: 'Bruno Lima', registrationNo: 1077, job: jobs.machinist };
  const file = await addEmployee(scope, details);
  await file.deliverItems(-48, details.job.itemKeys, { hasLocation: false });
  await file.returnItem(-12, 'earPlugs', 'lost', 1);
  const mistake = await file.deliverItems(-4, ['faceShield']);
  await file.voidDelivery(mistake, 'Recorded for the wrong employee');
}

async function seedUnreturnedItems(scope: SeedScope): Promise<void> {
  const details = { name: 'Otávio Melo', registrationNo: 1021, job: jobs.maintenanceTechnician };
  const file = await addEmployee(scope, details);
  await file.deliverItems(-350, details.job.itemKeys);
  await file.returnItem(-6, 'hardHat', 'termination');
  await file.returnItem(-6, 'boots', 'termination');
  await file.changeStatus(-6, 'terminated', 'Resigned');
}

async function seedNewHire(scope: SeedScope): Promise<void> {
  await addEmployee(scope, {
    name: 'Elisa Nakamura',
    registrationNo: 1121,
    job: jobs.electrician,
    hireDayOffset: 0,
  });
}

async function seedLongName(scope: SeedScope): Promise<void> {
  const name = 'Maria Aparecida dos Santos Albuquerque de Vasconcelos Júnior';
  const job = jobs.maintenanceTechnician;
  await recordRoutine(await addEmployee(scope, { name, registrationNo: 1099, job }), job, -340);
}

/** Adds named employees who between them show every state of a PPE file. */
export async function seedScenarios(scope: SeedScope): Promise<void> {
  const scenarios = [
    seedOverdueReplacement,
    seedCorrections,
    seedUnreturnedItems,
    seedNewHire,
    seedLongName,
  ];
  await Promise.all(scenarios.map(seedScenario => seedScenario(scope)));
}
