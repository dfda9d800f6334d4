import { applySnapshotPages, type Snapshot } from '../snapshot';
import type { SnapshotPage } from '../types';
import { buildPpeFile, buildReferenceData, buildSnapshotPage } from './builders';

const scope = { companyId: 'acme', unitId: null };
const buildFiles = (...names: string[]) => names.map(name => buildPpeFile({ id: name, name }));
const getNames = (snapshot: Snapshot) => snapshot.ppeFiles.map(file => file.employee.name);
const initial = applySnapshotPages(null, scope, [
  buildSnapshotPage({
    isReset: true,
    referenceData: buildReferenceData(),
    ppeFiles: buildFiles('Zoe', 'Érica', 'bruno'),
  }),
]);
const applyPages = (...pages: Partial<SnapshotPage>[]) =>
  applySnapshotPages(initial, scope, pages.map(buildSnapshotPage));

it('orders files by name regardless of case and accents', () => {
  expect(getNames(initial)).toEqual(['bruno', 'Érica', 'Zoe']);
});

it('merges added and renamed employees into the order', () => {
  const ppeFiles = [...buildFiles('Zuleide', 'Carla'), buildPpeFile({ id: 'Zoe', name: 'Ana' })];
  expect(getNames(applyPages({ ppeFiles }))).toEqual(['Ana', 'bruno', 'Carla', 'Érica', 'Zuleide']);
});

it('removes employees who left the scope', () => {
  expect(getNames(applyPages({ removedEmployeeIds: ['Zoe'] }))).toEqual(['bruno', 'Érica']);
});

it('drops everything before a reset page', () => {
  const pages = [{ ppeFiles: buildFiles('Ana') }, { isReset: true, ppeFiles: buildFiles('Caio') }];
  expect(getNames(applyPages(...pages))).toEqual(['Caio']);
});

it('returns the same snapshot for a pull without changes', () => {
  expect(applyPages({})).toBe(initial);
});
