import type { QueueEntry } from '../queueEntry';
import { applyQueueEntry, createDeliveryOperation } from '../queueOperations';
import type { DeliveryInput } from '../types';
import { buildDeliveryInput, buildLine, buildPpeFile, buildReferenceData, NOW } from './builders';

const file = buildPpeFile({}, { linesInUse: [buildLine()], lastSizes: { gloves: 'M' } });
const newLine = { id: 'new-line', ppeItemId: 'gloves', quantity: 1 };

function buildEntry(overrides: Partial<DeliveryInput> = {}): QueueEntry {
  return {
    ...createDeliveryOperation(buildDeliveryInput(overrides), null, file, buildReferenceData()),
    id: 'delivery',
    sequence: 1,
    companyId: 'acme',
    employeeId: 'joao',
    employeeName: 'João da Silva',
    recordedBy: { id: 'tina', name: 'Tina' },
    recordedAt: NOW,
    state: { status: 'pending', serverErrorCount: 0 },
  };
}

it('puts the displayed values into the request', () => {
  expect(buildEntry().input).toMatchObject({
    acknowledgementVersion: 2,
    lines: [{ itemName: 'Gloves', certificateNo: '12345', size: 'M' }],
  });
});

it('opens a line with its due date', () => {
  expect(applyQueueEntry(file, buildEntry()).linesInUse).toMatchObject([
    { id: 'line' },
    { id: 'new-line', remainingQuantity: 2, dueReplaceDate: '2026-03-31' },
  ]);
});

it('closes all of a replaced line by default', () => {
  const replacedLine = { returnId: 'return', lineId: 'line', reason: 'worn' as const };
  const entry = buildEntry({ lines: [{ ...newLine, replacedLine }] });
  expect(applyQueueEntry(file, entry).linesInUse).toMatchObject([{ id: 'new-line' }]);
});

it('remembers the delivered size', () => {
  const entry = buildEntry({ lines: [{ ...newLine, size: 'L' }] });
  expect(applyQueueEntry(file, entry).lastSizes).toEqual({ gloves: 'L' });
});

it.each([
  ['online', 1],
  ['onsite', 0],
] as const)('leaves an %s delivery with %i pending confirmations', (confirmMethod, expected) => {
  const { unconfirmedDeliveries } = applyQueueEntry(file, buildEntry({ confirmMethod }));
  expect(unconfirmedDeliveries).toHaveLength(expected);
});

it('ignores a delivery that the file already includes', () => {
  const appliedFile = applyQueueEntry(file, buildEntry());
  expect(applyQueueEntry(appliedFile, buildEntry())).toBe(appliedFile);
});

it('sends an empty size for a line that was displayed without one', () => {
  expect(buildEntry({ lines: [{ ...newLine, size: null }] })).toMatchObject({
    input: { lines: [{ size: '' }] },
    lines: [{ size: null }],
  });
});

it('keeps the last size when a delivery is dated before a line in use', () => {
  const sizedFile = { ...file, linesInUse: [buildLine({ size: 'M' })] };
  const lines = [{ ...newLine, size: 'L' }];
  const entry = buildEntry({ deliveredAt: '2026-01-01T15:00:00Z', lines });
  expect(applyQueueEntry(sizedFile, entry).lastSizes).toEqual({ gloves: 'M' });
});
