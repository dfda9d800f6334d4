import type { DeliveryInput, LineInUse, ReturnInput, UserReference } from './types';

export type QueueFailure =
  /** The server refused the entry. `message` is its sentence for the user. */
  | { reason: 'refused'; code: string; message: string }
  /** The server was ready and still failed on this entry repeatedly. */
  | { reason: 'serverError' }
  | { reason: 'unreadableSignature' }
  /** The entry refers to a record of the failed entry `entryId`. */
  | { reason: 'dependencyFailed'; entryId: string };

export type QueueEntryState =
  | { status: 'pending'; serverErrorCount: number }
  /** Stored by the server. Snapshots with a revision above `snapshotRevision` include it. */
  | { status: 'acknowledged'; snapshotRevision: number }
  | { status: 'failed'; failure: QueueFailure };

export interface DeliveryOperation {
  kind: 'delivery';
  input: DeliveryInput;
  signatureFileName: string | null;
  acknowledgementVersion: number;
  /** The lines that the delivery opens, in the order of `input.lines`. */
  lines: LineInUse[];
}

export interface ReturnOperation {
  kind: 'return';
  input: ReturnInput;
  /** The line as it was before the return. */
  line: LineInUse;
}

/** To add a kind, extend this union; the compiler then lists every switch that must handle it. */
export type QueueOperation = DeliveryOperation | ReturnOperation;

/** A write that the snapshot does not include yet, with the data needed to display it. */
export type QueueEntry = QueueOperation & {
  /** The id of the record that the entry creates. */
  id: string;
  /** Entries are sent and applied in ascending order of `sequence`. */
  sequence: number;
  companyId: string;
  employeeId: string;
  employeeName: string;
  /** The owner of the entry. No other account sees or sends it. */
  recordedBy: UserReference;
  recordedAt: string;
  state: QueueEntryState;
};

export function getSignatureFileName(entry: QueueEntry): string | null {
  return entry.kind === 'delivery' ? entry.signatureFileName : null;
}

function getCreatedIds(entry: QueueEntry): string[] {
  switch (entry.kind) {
    case 'delivery':
      return entry.lines.map(line => line.id);
    case 'return':
      return [];
  }
}

function getReferencedIds(entry: QueueEntry): string[] {
  switch (entry.kind) {
    case 'delivery':
      return entry.input.lines.flatMap(line => line.replacedLine?.lineId ?? []);
    case 'return':
      return [entry.input.lineId];
  }
}

/** Returns the entries that need a record of `entry`, directly or transitively, in queue order. */
export function findDependentEntries(entry: QueueEntry, entries: QueueEntry[]): QueueEntry[] {
  const createdIds = new Set(getCreatedIds(entry));
  const dependents: QueueEntry[] = [];
  for (const candidate of entries) {
    if (getReferencedIds(candidate).some(id => createdIds.has(id))) {
      dependents.push(candidate);
      getCreatedIds(candidate).forEach(id => createdIds.add(id));
    }
  }
  return dependents;
}
