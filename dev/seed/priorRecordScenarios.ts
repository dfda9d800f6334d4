import { jobs } from './jobs';
import { addEmployee, type SeedScope } from './workforce';

/** Adds an electrician who already had boots and still lacks the rest of the kit. */
export async function seedPriorRecordScenarios(scope: SeedScope): Promise<void> {
  const file = await addEmployee(scope, {
    name: 'Noemi Quintela',
    registrationNo: 1187,
    job: jobs.electrician,
  });
  await file.addPriorRecord(-120, 'boots');
}
