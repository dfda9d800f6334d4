import type {
  DeliveryOperation,
  QueueEntry,
  QueueEntryState,
  ReturnOperation,
  SignatureOperation,
} from './queueEntry';
import type {
  Delivery,
  DeliveryLine,
  LineInUse,
  PpeReturn,
  ReturnInput,
  TimelineEntry,
} from './types';

/** The state of a queue entry that the server has not stored. */
export type UnsentState = Exclude<QueueEntryState, { status: 'acknowledged' }>;

interface LocalRecord {
  id: string;
  unsentState?: UnsentState;
  /** The signature on the device, which exists only while `unsentState` is set. */
  signatureFileName?: string;
}

/** A timeline entry from the server, or one built from a queue entry. */
export type HistoryEntry = TimelineEntry & LocalRecord;

/** A signature from the queue. `id` is that of its delivery. */
export interface HistorySignature extends LocalRecord {
  signedAt: string;
}

/** The values of a record that the server copies from its own data. */
export interface HistoryContext {
  unitName: string;
  jobTitle: string;
  /** The lines that a queued delivery can have replaced. */
  knownLines: readonly LineInUse[];
}

function buildReturn(entry: QueueEntry, input: ReturnInput, line: LineInUse): PpeReturn {
  return {
    ...input,
    employeeId: entry.employeeId,
    itemName: line.itemName,
    category: line.category,
    condition: input.reason === 'lost' ? null : (input.condition ?? null),
    recordedAt: entry.recordedAt,
    recordedBy: entry.recordedBy,
    replacementDeliveryId: entry.kind === 'delivery' ? entry.id : null,
    voiding: null,
  };
}

function buildDeliveryLines(
  entry: QueueEntry & DeliveryOperation,
  knownLines: readonly LineInUse[],
): DeliveryLine[] {
  return entry.lines.map((line, index) => {
    const { replacedLine, productExpiry = null } = entry.input.lines[index] ?? {};
    let replacedReturn: PpeReturn | null = null;
    if (replacedLine !== undefined) {
      const { returnId, ...details } = replacedLine;
      const oldLine = knownLines.find(({ id }) => id === details.lineId) ?? line;
      const quantity = details.quantity ?? oldLine.remainingQuantity;
      const input = { ...details, id: returnId, quantity, returnedAt: line.deliveredAt };
      replacedReturn = buildReturn(entry, input, oldLine);
    }
    return {
      ...line,
      quantity: line.remainingQuantity,
      productExpiry,
      state: 'in_use',
      closedAt: null,
      closeReason: null,
      replacedByLineId: null,
      replacedReturn,
    };
  });
}

function buildDelivery(entry: QueueEntry & DeliveryOperation, context: HistoryContext): Delivery {
  const { input } = entry;
  const isSigned = entry.signatureFileName !== null;
  const unsignedState = input.confirmMethod === 'prior_record' ? 'not_required' : 'pending';
  return {
    id: entry.id,
    companyId: entry.companyId,
    employeeId: entry.employeeId,
    unitName: context.unitName,
    jobTitle: context.jobTitle,
    deliveredAt: input.deliveredAt,
    recordedAt: entry.recordedAt,
    byUserId: entry.recordedBy.id,
    recordedBy: entry.recordedBy,
    lat: input.lat ?? null,
    lng: input.lng ?? null,
    locationNote: null,
    confirmMethod: input.confirmMethod,
    confirmState: isSigned ? 'confirmed' : unsignedState,
    confirmChannel: isSigned ? 'signature' : null,
    confirmedAt: isSigned ? (input.signedAt ?? entry.recordedAt) : null,
    signatureFileUrl: null,
    disputeNote: null,
    revision: 1,
    acknowledgement: { version: entry.acknowledgementVersion, text: entry.acknowledgementText },
    disputedAt: null,
    linkIssuedBy: null,
    isBeforeTermination: input.isBeforeTermination ?? false,
    previousRevisions: [],
    voiding: null,
    lines: buildDeliveryLines(entry, context.knownLines),
  };
}

export function getUnsentState({ state }: QueueEntry): UnsentState | undefined {
  return state.status === 'acknowledged' ? undefined : state;
}

/** Returns `entry` in the shape that the server's timeline will give it. */
export function buildHistoryEntry(
  entry: QueueEntry & (DeliveryOperation | ReturnOperation),
  context: HistoryContext,
): HistoryEntry {
  const unsentState = getUnsentState(entry);
  const common = { id: entry.id, kind: entry.kind, unsentState };
  switch (entry.kind) {
    case 'delivery':
      return {
        ...common,
        at: entry.input.deliveredAt,
        delivery: buildDelivery(entry, context),
        signatureFileName: (unsentState && entry.signatureFileName) ?? undefined,
      };
    case 'return':
      return {
        ...common,
        at: entry.input.returnedAt,
        ppeReturn: buildReturn(entry, entry.input, entry.line),
      };
  }
}

export function buildHistorySignature(entry: QueueEntry & SignatureOperation): HistorySignature {
  const unsentState = getUnsentState(entry);
  return {
    id: entry.deliveryId,
    signedAt: entry.input.signedAt,
    unsentState,
    signatureFileName: unsentState && entry.signatureFileName,
  };
}

/** Returns `entry` with the one of `signatures` that belongs to it. A failed one confirms nothing. */
export function applySignatures(
  entry: HistoryEntry,
  signatures: readonly HistorySignature[],
): HistoryEntry {
  const signature = signatures.find(({ id }) => id === entry.id);
  if (signature === undefined || !entry.delivery || entry.delivery.confirmState === 'confirmed') {
    return entry;
  }
  const { signedAt, signatureFileName } = signature;
  const unsentState = entry.unsentState ?? signature.unsentState;
  if (signature.unsentState?.status === 'failed') {
    return { ...entry, unsentState };
  }
  return {
    ...entry,
    unsentState,
    signatureFileName,
    delivery: {
      ...entry.delivery,
      confirmState: 'confirmed',
      confirmChannel: 'signature',
      confirmedAt: signedAt,
    },
  };
}

/**
 * Returns `currentEntries` after the entries of `previousEntries` that have left the queue. Only a
 * failed entry can be discarded, so any other left because the server stored it.
 */
export function retainSentEntries<Entry extends LocalRecord>(
  previousEntries: readonly Entry[],
  currentEntries: readonly Entry[],
): Entry[] {
  const sentEntries = previousEntries
    .filter(entry => entry.unsentState?.status !== 'failed')
    .filter(entry => !currentEntries.some(({ id }) => id === entry.id))
    .map(entry => ({ ...entry, unsentState: undefined, signatureFileName: undefined }));
  return [...sentEntries, ...currentEntries];
}

/** Merges `localEntries` (oldest first) into `serverEntries` (newest first), which win by id. */
export function mergeHistory(
  serverEntries: readonly TimelineEntry[],
  localEntries: readonly HistoryEntry[],
): HistoryEntry[] {
  const serverIds = new Set(serverEntries.map(entry => entry.id));
  const missingEntries = localEntries.filter(entry => !serverIds.has(entry.id)).reverse();
  return [...missingEntries, ...serverEntries].sort(
    (first, second) => Date.parse(second.at) - Date.parse(first.at),
  );
}
