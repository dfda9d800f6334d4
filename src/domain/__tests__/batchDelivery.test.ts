import {
  addItemLines,
  addTargets,
  calculateItemTotals,
  createBatchEntries,
  reconcileClosings,
  type BatchTarget,
} from '../batchDelivery';
import { createDraftLine } from '../deliveryDraft';
import { createDueContext } from '../dueState';
import type { Kit } from '../types';
import { buildKit, buildKitEntry, buildLine, buildPpeFile, buildPpeItem } from './builders';

const gloves = buildPpeItem({ sizes: ['8', '9', '10'] });
const boots = buildPpeItem({ id: 'boots', name: 'Boots' });
const itemsById = new Map([gloves, boots].map(item => [item.id, item]));
const context = createDueContext({
  today: '2026-03-01',
  timeZone: 'UTC',
  alertLeadDays: 10,
  ppeItems: [],
});
const file = buildPpeFile(
  {},
  { linesInUse: ['first', 'second', 'third'].map(id => buildLine({ id })) },
);

const createEntries = (targets: BatchTarget[]) =>
  createBatchEntries(targets, {
    getFile: employeeId => (employeeId === 'joao' ? file : undefined),
    getKit: () => undefined,
    suggestLines: () => [createDraftLine(boots, file, null)],
    itemsById,
    context,
  });
const createReplacement = () =>
  createEntries([{ employeeId: 'joao', lineId: 'first' }]).flatMap(entry => entry.lines);

describe('addTargets', () => {
  const fullSelection = Array.from({ length: 50 }, (_, index) => ({ employeeId: `${index}` }));

  it('refuses a 51st employee', () => {
    expect(addTargets(fullSelection, [{ employeeId: 'joao' }])).toHaveLength(50);
  });

  it('accepts another line of a selected employee at the limit', () => {
    expect(addTargets(fullSelection, [{ employeeId: '0', lineId: 'first' }])).toHaveLength(51);
  });

  it('does not repeat a selected target', () => {
    expect(addTargets([{ employeeId: 'joao' }], [{ employeeId: 'joao' }])).toHaveLength(1);
  });
});

describe('createBatchEntries', () => {
  it('replaces exactly the targeted lines, in one entry per employee', () => {
    const entries = createEntries(
      ['second', 'third'].map(lineId => ({ employeeId: 'joao', lineId })),
    );
    expect(entries.map(({ lines }) => lines.map(line => line.closing?.line.id))).toEqual([
      ['second', 'third'],
    ]);
  });

  it('uses the suggested lines for an employee target', () => {
    expect(createEntries([{ employeeId: 'joao' }])).toMatchObject([
      { lines: [{ itemName: 'Boots' }] },
    ]);
  });

  it('suggests nothing in place of a targeted line that is closed', () => {
    expect(createEntries([{ employeeId: 'joao', lineId: 'closed' }])).toMatchObject([
      { lines: [] },
    ]);
  });
});

describe('createBatchEntries with a targeted line of an archived item', () => {
  const createArchivedItemEntries = (kit?: Kit) =>
    createBatchEntries([{ employeeId: 'joao', lineId: 'first' }], {
      getFile: () => file,
      getKit: () => kit,
      suggestLines: () => [],
      itemsById: new Map(itemsById).set(gloves.id, { ...gloves, archived: true }),
      context,
    });

  it("uses the kit's alternative", () => {
    const kit = buildKit({ entries: [buildKitEntry({ alternativePpeItemIds: ['boots'] })] });
    expect(createArchivedItemEntries(kit)).toMatchObject([
      { lines: [{ ppeItemId: 'boots', closing: { line: { id: 'first' } } }] },
    ]);
  });

  it('creates no line without an alternative', () => {
    expect(createArchivedItemEntries()).toMatchObject([{ lines: [] }]);
  });
});

describe('addItemLines', () => {
  it('adds only the items that the lines lack', () => {
    const lines = addItemLines(createReplacement(), [gloves, boots], file, context);
    expect(lines.map(line => line.itemName)).toEqual(['Gloves', 'Boots']);
  });
});

describe('reconcileClosings', () => {
  it('turns the replacement of a closed line into a plain delivery', () => {
    expect(reconcileClosings(createReplacement(), buildPpeFile())).toMatchObject([
      { quantity: 3, closing: null },
    ]);
  });

  it('closes only what remains after a partial return', () => {
    const linesInUse = [buildLine({ id: 'first', remainingQuantity: 1 })];
    expect(reconcileClosings(createReplacement(), { ...file, linesInUse })).toMatchObject([
      { closing: { quantity: 1 } },
    ]);
  });
});

describe('calculateItemTotals', () => {
  it('sums by item and size, in the catalog order of sizes', () => {
    const lines = [
      ...['10', null, '9', '10'].map(size => ({ ...createDraftLine(gloves, file, null), size })),
      createDraftLine(boots, file, null),
    ];
    expect(calculateItemTotals(lines, itemsById)).toMatchObject([
      { itemName: 'Boots', quantity: 1, sizes: [] },
      {
        itemName: 'Gloves',
        quantity: 4,
        sizes: [
          { size: '9', quantity: 1 },
          { size: '10', quantity: 2 },
          { size: null, quantity: 1 },
        ],
      },
    ]);
  });
});
