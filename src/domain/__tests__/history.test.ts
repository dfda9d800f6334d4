import { buildHistoryEntry, mergeHistory, retainSentEntries, type HistoryEntry } from '../history';
import type { DeliveryOperation, QueueEntry } from '../queueEntry';
import { buildDeliveryInput, buildLine, NOW } from './builders';

const PENDING_STATE = { status: 'pending', serverErrorCount: 0 } as const;
const FAILED_STATE = { status: 'failed', failure: { reason: 'serverError' } } as const;

function buildEntry(id: string, overrides: Partial<HistoryEntry> = {}): HistoryEntry {
  return { id, kind: 'return', at: NOW, ...overrides };
}

describe('mergeHistory', () => {
  it('prefers the server entry with the same id', () => {
    const localEntry = buildEntry('a', { unsentState: PENDING_STATE });
    expect(mergeHistory([buildEntry('a')], [localEntry])).toEqual([buildEntry('a')]);
  });

  it('orders entries by time, and by reverse queue order at equal times', () => {
    const backdatedEntry = buildEntry('backdated', { at: '2026-01-01T12:00:00Z' });
    const localEntries = [buildEntry('first'), buildEntry('second'), backdatedEntry];
    const entries = mergeHistory([buildEntry('server')], localEntries);
    expect(entries.map(entry => entry.id)).toEqual(['second', 'first', 'server', 'backdated']);
  });
});

describe('retainSentEntries', () => {
  it('retains an entry that left the queue, without its queue state', () => {
    const entry = buildEntry('a', { unsentState: PENDING_STATE, signatureFileName: 'a.png' });
    expect(retainSentEntries([entry], [])).toEqual([buildEntry('a')]);
  });

  it('drops a discarded entry', () => {
    expect(retainSentEntries([buildEntry('a', { unsentState: FAILED_STATE })], [])).toEqual([]);
  });

  it('replaces an entry that is still in the queue with its current state', () => {
    const pendingEntry = buildEntry('a', { unsentState: PENDING_STATE });
    const failedEntry = buildEntry('a', { unsentState: FAILED_STATE });
    expect(retainSentEntries([pendingEntry], [failedEntry])).toEqual([failedEntry]);
  });
});

describe('buildHistoryEntry', () => {
  const context = {
    unitName: 'Plant 1',
    jobTitle: 'Welder',
    knownLines: [buildLine({ id: 'old', itemName: 'Latex gloves', remainingQuantity: 3 })],
  };
  const replacedLine = { returnId: 'return', lineId: 'old', reason: 'worn' } as const;
  const replacement: QueueEntry & DeliveryOperation = {
    kind: 'delivery',
    id: 'delivery',
    sequence: 1,
    companyId: 'company',
    employeeId: 'employee',
    employeeName: 'Ana Souza',
    recordedBy: { id: 'user', name: 'Tiago Ramos' },
    recordedAt: NOW,
    state: PENDING_STATE,
    input: buildDeliveryInput({
      lines: [{ id: 'new', ppeItemId: 'item', quantity: 1, replacedLine }],
    }),
    signatureFileName: 'signature.png',
    acknowledgementVersion: 1,
    acknowledgementText: 'I received it.',
    lines: [buildLine({ id: 'new' })],
  };

  it('names the line that a queued delivery replaces', () => {
    expect(buildHistoryEntry(replacement, context).delivery?.lines[0]).toMatchObject({
      replacedReturn: { itemName: 'Latex gloves', quantity: 3, reason: 'worn' },
    });
  });

  it('presents an acknowledged delivery as stored and signed', () => {
    const state = { status: 'acknowledged', snapshotRevision: 1 } as const;
    expect(buildHistoryEntry({ ...replacement, state }, context)).toMatchObject({
      unsentState: undefined,
      signatureFileName: undefined,
      delivery: { confirmState: 'confirmed', confirmChannel: 'signature' },
    });
  });
});
