import { type Job, jobs } from './jobs';
import { createKit, type KitDetails } from './kits';
import { addEmployee, recordRoutine, type SeedScope } from './workforce';

// prettier-ignore
const scenarioJobs = {
  clerk: { titles: { en: 'Payroll clerk', 'pt-BR': 'Auxiliar administrativo' }, itemKeys: [], weight: 0 },
  apprentice: { titles: { en: 'Apprentice', 'pt-BR': 'Aprendiz' }, itemKeys: ['goggles'], weight: 0 },
  storekeeper: { titles: { en: 'Storekeeper', 'pt-BR': 'Almoxarife' }, itemKeys: ['boots'], weight: 0 },
  weldingHelper: { titles: { en: 'Welding helper', 'pt-BR': 'Ajudante de soldador' }, itemKeys: ['weldingMask', 'cutGloves', 'boots'], weight: 0 },
} satisfies Record<string, Job>;

interface KitTemplate extends Pick<KitDetails, 'alternatives' | 'intervalOverrides'> {
  names: Job['titles'];
  /** The first job supplies the kit's items. */
  kitJobs: [Job, ...Job[]];
}

// prettier-ignore
const kitTemplates: KitTemplate[] = [
  { names: { en: 'Welding', 'pt-BR': 'Solda' }, kitJobs: [jobs.welder, scenarioJobs.weldingHelper] },
  { names: { en: 'Machining', 'pt-BR': 'Usinagem' }, kitJobs: [jobs.machinist], alternatives: { earPlugs: ['earMuffs'], goggles: ['faceShield'] }, intervalOverrides: { goggles: 150 } },
  { names: { en: 'Assembly', 'pt-BR': 'Montagem' }, kitJobs: [jobs.assembler] },
  { names: { en: 'Paint shop', 'pt-BR': 'Pintura' }, kitJobs: [jobs.painter] },
  { names: { en: 'Electrical', 'pt-BR': 'Elétrica' }, kitJobs: [jobs.electrician] },
  { names: { en: 'Logistics', 'pt-BR': 'Logística' }, kitJobs: [jobs.forkliftOperator] },
  { names: { en: 'Maintenance', 'pt-BR': 'Manutenção' }, kitJobs: [jobs.maintenanceTechnician] },
  { names: { en: 'Quality', 'pt-BR': 'Qualidade' }, kitJobs: [jobs.qualityInspector] },
  { names: { en: 'Office', 'pt-BR': 'Escritório' }, kitJobs: [scenarioJobs.clerk] },
];

/** Call it after the history is recorded, because an interval override changes new due dates. */
export async function seedKits(scope: Omit<SeedScope, 'unit'>): Promise<void> {
  const { locale } = scope.company;
  for (const { names, kitJobs, ...details } of kitTemplates) {
    await createKit(scope, {
      ...details,
      name: names[locale],
      jobTitles: kitJobs.map(job => job.titles[locale]),
      itemKeys: kitJobs[0].itemKeys,
    });
  }
}

/** Adds an employee with an empty kit, one with a kit gap, and two whose job titles have no kit. */
export async function seedCoverageScenarios(scope: SeedScope): Promise<void> {
  const employees = [
    { name: 'Helena Prado', registrationNo: 1161, job: scenarioJobs.clerk },
    { name: 'Caio Nogueira', registrationNo: 1162, job: scenarioJobs.weldingHelper },
    { name: 'Igor Tavares', registrationNo: 1163, job: scenarioJobs.apprentice },
    { name: 'Renata Farias', registrationNo: 1164, job: scenarioJobs.storekeeper },
  ];
  for (const details of employees) {
    const file = await addEmployee(scope, details);
    if (details.job.itemKeys.length > 0) {
      await recordRoutine(file, details.job, -30);
    }
  }
}
