import { suggestDeliveryLines } from '../deliverySuggestions';
import { createDueContext } from '../dueState';
import { createDeliveryOperation } from '../queueOperations';
import type { KitEntry, PpeFile } from '../types';
import {
  buildDeliveryInput,
  buildKit,
  buildKitEntry,
  buildLine,
  buildPpeFile,
  buildPpeItem,
  buildReferenceData,
  buildUnconfirmedDelivery,
  NOW,
} from './builders';

const ppeItems = [
  buildPpeItem(),
  buildPpeItem({ id: 'boots' }),
  buildPpeItem({ id: 'shoes' }),
  buildPpeItem({ id: 'clogs', archived: true }),
];
const itemsById = new Map(ppeItems.map(item => [item.id, item]));
const context = createDueContext({
  today: '2026-03-01',
  timeZone: 'America/Sao_Paulo',
  alertLeadDays: 10,
  ppeItems,
});
const footwear = buildKitEntry({ ppeItemId: 'clogs', alternativePpeItemIds: ['boots', 'shoes'] });

function suggestLines(fileFields: Partial<PpeFile>, entries?: KitEntry[]) {
  const kit = entries && buildKit({ entries });
  return suggestDeliveryLines(buildPpeFile({}, fileFields), kit, itemsById, context);
}

describe('suggestDeliveryLines', () => {
  it("suggests a missing entry in the kit's quantity and the last size", () => {
    expect(
      suggestLines({ lastSizes: { gloves: '9' } }, [buildKitEntry({ quantity: 4 })]),
    ).toMatchObject([{ ppeItemId: 'gloves', quantity: 4, size: '9', closing: null }]);
  });

  it('replaces a due line without a kit', () => {
    expect(suggestLines({ linesInUse: [buildLine()] })).toMatchObject([
      { ppeItemId: 'gloves', quantity: 3, closing: { line: { id: 'line' } } },
    ]);
  });

  it.each([
    ['is not due', buildLine({ dueReplaceDate: '2026-09-01' })],
    ['was delivered today', buildLine({ deliveredAt: NOW })],
  ])('skips an entry whose line %s', (_name, line) => {
    expect(suggestLines({ linesInUse: [line] }, [buildKitEntry()])).toEqual([]);
  });

  it.each([
    ['skips an 8-day line with 7 days left', '2026-02-28', '2026-03-08', 0],
    ['skips an 8-day line with 3 days left', '2026-02-24', '2026-03-04', 0],
    ['replaces an 8-day line with 2 days left', '2026-02-23', '2026-03-03', 1],
    ['replaces an overdue 8-day line', '2026-02-20', '2026-02-28', 1],
    ['skips a 10-day line with 9 days left', '2026-02-28', '2026-03-10', 0],
    ['replaces an 11-day line with 10 days left', '2026-02-28', '2026-03-11', 1],
  ])('%s under a 10-day lead', (_name, deliveryDate, dueReplaceDate, expectedLineCount) => {
    const line = buildLine({ deliveredAt: `${deliveryDate}T15:00:00Z`, dueReplaceDate });

    expect(suggestLines({ linesInUse: [line] })).toHaveLength(expectedLineCount);
  });

  it('prefers the alternative that the employee has used', () => {
    expect(suggestLines({ lastSizes: { shoes: '40' } }, [footwear])).toMatchObject([
      { ppeItemId: 'shoes', size: '40' },
    ]);
  });

  it('replaces an archived item with an alternative', () => {
    const linesInUse = [buildLine({ ppeItemId: 'clogs' })];

    expect(suggestLines({ linesInUse, lastSizes: { clogs: '40' } }, [footwear])).toMatchObject([
      { ppeItemId: 'boots', closing: { line: { ppeItemId: 'clogs' } } },
    ]);
  });

  it('skips an archived item that has no alternative', () => {
    expect(suggestLines({}, [buildKitEntry({ ppeItemId: 'clogs' })])).toEqual([]);
  });

  it('suggests one line for an entry that is both disputed and due', () => {
    const unconfirmedDeliveries = [
      buildUnconfirmedDelivery({ id: 'earlier-delivery', confirmState: 'disputed' }),
    ];

    expect(
      suggestLines({ linesInUse: [buildLine()], unconfirmedDeliveries }, [buildKitEntry()]),
    ).toHaveLength(1);
  });

  it('suggests nothing for a terminated employee', () => {
    const file = buildPpeFile({ status: 'terminated' }, { linesInUse: [buildLine()] });

    expect(suggestDeliveryLines(file, buildKit(), itemsById, context)).toEqual([]);
  });
});

it("queues a line with the kit's interval in its due date", () => {
  const kits = [buildKit({ entries: [buildKitEntry({ replaceIntervalDays: 10 })] })];

  const { lines } = createDeliveryOperation(buildDeliveryInput(), null, buildPpeFile(), {
    ...buildReferenceData(),
    kits,
  });

  expect(lines).toMatchObject([{ dueReplaceDate: '2026-03-11' }]);
});
