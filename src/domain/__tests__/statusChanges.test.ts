import { findLatestAppliedChange, getTransitionKind } from '../statusChanges';
import type { StatusChange, TimelineEntry } from '../types';
import { NOW } from './builders';

function buildEntry(id: string, overrides: Partial<StatusChange>): TimelineEntry {
  const statusChange: StatusChange = {
    id,
    employeeId: 'joao',
    from: 'active',
    to: 'on_leave',
    effectiveDate: '2026-02-01',
    reason: 'Vacation',
    state: 'applied',
    byUserId: 'tina',
    recordedBy: { id: 'tina', name: 'Tina' },
    at: NOW,
    voiding: null,
    ...overrides,
  };
  return { id, kind: 'status_change', at: NOW, statusChange };
}

it.each([
  ['terminated', 'active', 'rehire'],
  ['on_leave', 'active', 'resumption'],
  ['active', 'on_leave', 'leave'],
  ['on_leave', 'terminated', 'termination'],
] as const)('classifies %s to %s as %s', (from, to, expectedKind) => {
  expect(getTransitionKind(from, to)).toBe(expectedKind);
});

describe('findLatestAppliedChange', () => {
  it('skips scheduled and voided changes', () => {
    const entries = [
      buildEntry('scheduled', { state: 'scheduled', effectiveDate: '2026-04-01' }),
      buildEntry('voided', { state: 'voided', effectiveDate: '2026-02-20' }),
      buildEntry('applied', {}),
    ];
    expect(findLatestAppliedChange(entries)?.id).toBe('applied');
  });

  it('returns the last recorded change of one effective date', () => {
    const entries = [buildEntry('first', {}), buildEntry('second', { at: '2026-03-01T16:00:00Z' })];
    expect(findLatestAppliedChange(entries)?.id).toBe('second');
  });
});
