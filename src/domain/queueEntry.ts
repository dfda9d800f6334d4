import type {
  ApiError,
  DeliveredItem,
  DeliveryInput,
  Employee,
  EmployeeInput,
  LineInUse,
  ReturnInput,
  SignatureConfirmationInput,
  UserReference,
} from './types';

export type QueueFailure =
  /** The server refused the entry. `message` is its sentence for the user. */
  | ({ reason: 'refused' } & ApiError)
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
  /** The text that the employee saw. The company can change it before the entry is sent. */
  acknowledgementText: string;
  /** The lines that the delivery opens, in the order of `input.lines`. */
  lines: LineInUse[];
}

export interface ReturnOperation {
  kind: 'return';
  input: ReturnInput;
  /** The line as it was before the return. */
  line: LineInUse;
}

/** The on-site signature of a pending or disputed delivery. */
export interface SignatureOperation {
  kind: 'signature';
  deliveryId: string;
  input: SignatureConfirmationInput;
  signatureFileName: string;
  items: DeliveredItem[];
}

export interface EmployeeOperation {
  kind: 'employee';
  input: EmployeeInput & { id: string };
  /** The employee as the server will store it. */
  employee: Employee;
}

/** To add a kind, extend this union; the compiler then lists every switch that must handle it. */
export type QueueOperation =
  DeliveryOperation | ReturnOperation | SignatureOperation | EmployeeOperation;

/** A write that the snapshot does not include yet, with the data needed to display it. */
export type QueueEntry = QueueOperation & {
  /** The id of the record that the entry creates, or the result of getSignatureEntryId. */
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

export const PENDING_STATE: QueueEntryState = { status: 'pending', serverErrorCount: 0 };

/** A delivery has at most one signature entry, so a new signature replaces a failed one. */
export function getSignatureEntryId(deliveryId: string): string {
  return `${deliveryId}-signature`;
}

/** Returns the id of the record with which the server answers `entry`. */
export function getRecordId(entry: QueueEntry): string {
  return entry.kind === 'signature' ? entry.deliveryId : entry.id;
}

export function getSignatureFileName(entry: QueueEntry): string | null {
  return 'signatureFileName' in entry ? entry.signatureFileName : null;
}

/** Reports whether the server refused `entry` with the error code `code`. */
export function isRefusedWithCode({ state }: QueueEntry, code: string): boolean {
  return (
    state.status === 'failed' && state.failure.reason === 'refused' && state.failure.code === code
  );
}

/** Returns `entry` as an entry of `employee`. */
export function reassignEntry(entry: QueueEntry, employee: Employee): QueueEntry {
  const fields = { employeeId: employee.id, employeeName: employee.name };
  return entry.kind === 'delivery'
    ? { ...entry, ...fields, input: { ...entry.input, employeeId: employee.id } }
    : { ...entry, ...fields };
}

/** Reports whether the server offered to record `entry` as delivered before the termination. */
export function canRecordBeforeTermination({ kind, state }: QueueEntry): boolean {
  return (
    kind === 'delivery' &&
    state.status === 'failed' &&
    state.failure.reason === 'refused' &&
    state.failure.recovery === 'before_termination'
  );
}

function getCreatedIds(entry: QueueEntry): string[] {
  switch (entry.kind) {
    case 'delivery':
      return [entry.id, ...entry.lines.map(line => line.id)];
    case 'employee':
      return [entry.id];
    case 'signature':
    case 'return':
      return [];
  }
}

function getReferencedIds(entry: QueueEntry): string[] {
  switch (entry.kind) {
    case 'delivery':
      return [
        entry.employeeId,
        ...entry.input.lines.flatMap(line => line.replacedLine?.lineId ?? []),
      ];
    case 'return':
      return [entry.input.lineId];
    case 'signature':
      return [entry.deliveryId];
    case 'employee':
      return [];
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
