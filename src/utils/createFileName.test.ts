import { createFileName } from './createFileName';

it.each([
  ['Previsão de EPI', 'Previsão de EPI.xlsx'],
  ['../../Plant 1/2: "A"\n', 'Plant 1 2 A.xlsx'],
  ['///', 'Gearproof.xlsx'],
  ['🦺'.repeat(100), `${'🦺'.repeat(60)}.xlsx`],
])('names the file of %j', (title, expectedName) => {
  expect(createFileName(title, 'xlsx')).toBe(expectedName);
});
