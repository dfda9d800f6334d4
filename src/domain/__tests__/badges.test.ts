import { findEmployeeByCode } from '../badges';
import { buildPpeFile } from './builders';

const FILES = [
  buildPpeFile({ id: 'ana', registrationNo: '1001', badgeCode: null }),
  buildPpeFile({ id: 'bruno', registrationNo: '0A7', badgeCode: '1001' }),
];

it('prefers a badge code to an equal registration number', () => {
  expect(findEmployeeByCode(FILES, '1001')?.id).toBe('bruno');
});

it('matches a registration number regardless of case', () => {
  expect(findEmployeeByCode(FILES, '0a7')?.id).toBe('bruno');
});

it('does not match a part of a code', () => {
  expect(findEmployeeByCode(FILES, 'A7')).toBeUndefined();
});
