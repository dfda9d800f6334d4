import { createRevisionDraft } from '../deliveryRevision';
import type { DeliveryLine, PpeReturn } from '../types';
import { buildLine, buildPpeFile, NOW } from './builders';

const replacedReturn: PpeReturn = {
  id: 'return',
  employeeId: 'employee',
  lineId: 'old-line',
  itemName: 'Gloves',
  category: 'hands',
  quantity: 2,
  reason: 'lost',
  condition: null,
  returnedAt: NOW,
  recordedAt: NOW,
  recordedBy: { id: 'user', name: 'Tiago Ramos' },
  replacementDeliveryId: 'delivery',
  voiding: null,
};

function buildDeliveryLine(overrides: Partial<DeliveryLine>): DeliveryLine {
  return {
    ...buildLine(),
    quantity: 3,
    productExpiry: null,
    state: 'in_use',
    closedAt: null,
    closeReason: null,
    replacedByLineId: null,
    replacedReturn: null,
    ...overrides,
  };
}

const oldLine = buildDeliveryLine({ id: 'old-line', remainingQuantity: 1 });
const newLine = buildDeliveryLine({
  id: 'new-line',
  deliveryId: 'delivery',
  lot: 'A7',
  replacedReturn,
});
const earlierDelivery = {
  id: 'earlier-delivery',
  deliveredAt: '2026-02-01T15:00:00Z',
  lines: [oldLine],
};
const delivery = { id: 'delivery', deliveredAt: NOW, lines: [newLine] };
const file = {
  ...buildPpeFile(),
  linesInUse: [
    buildLine({ id: 'other-line' }),
    buildLine({ id: 'old-line', remainingQuantity: 1 }),
    buildLine({ id: 'new-line', deliveryId: 'delivery' }),
  ],
};

describe('createRevisionDraft', () => {
  it('copies each line and its replacement under new ids', () => {
    const draft = createRevisionDraft(delivery, file, [earlierDelivery]);

    expect(draft?.lines).toMatchObject([
      {
        quantity: 3,
        lot: 'A7',
        closing: { quantity: 2, reason: 'lost', line: { id: 'old-line' } },
      },
    ]);
    expect(draft?.lines[0]?.id).not.toBe('new-line');
    expect(draft?.lines[0]?.closing?.returnId).not.toBe('return');
  });

  it('removes the delivery’s lines from the file and restores the replaced quantity', () => {
    const draft = createRevisionDraft(delivery, file, [earlierDelivery]);

    expect(draft?.file.linesInUse).toMatchObject([
      { id: 'other-line' },
      { id: 'old-line', remainingQuantity: 3 },
    ]);
  });

  it('returns undefined while a replaced line is not loaded', () => {
    expect(createRevisionDraft(delivery, file, [])).toBeUndefined();
  });
});
