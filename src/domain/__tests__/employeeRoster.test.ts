import { listJobTitles, suggestJobTitles } from '../employeeRoster';
import { buildPpeFile } from './builders';

function buildFileWithTitle(jobTitle: string) {
  const file = buildPpeFile();
  return { ...file, employee: { ...file.employee, jobTitle } };
}

it('lists each job title once, the most frequent first', () => {
  const files = ['Painter', 'Welder', 'Assembler', 'Welder'].map(buildFileWithTitle);

  expect(listJobTitles(files)).toEqual(['Welder', 'Assembler', 'Painter']);
});

it('suggests job titles regardless of case and accents', () => {
  expect(suggestJobTitles(['Soldador', 'Mecânico'], 'mecanico')).toEqual(['Mecânico']);
});

it('suggests nothing for an existing job title', () => {
  expect(suggestJobTitles(['Welder', 'Welder II'], 'Welder')).toEqual([]);
});
