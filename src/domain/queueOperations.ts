import { createKitIndex, findKit, getReplaceIntervalDays } from './kits';
import { calculateDueDate, deductLineQuantity } from './lines';
import type {
  DeliveryOperation,
  EmployeeOperation,
  QueueEntry,
  ReturnOperation,
  SignatureOperation,
} from './queueEntry';
import type {
  DeliveryInput,
  Employee,
  LineInUse,
  PpeFile,
  ReturnInput,
  SnapshotReferenceData,
  UnconfirmedDelivery,
  UserReference,
} from './types';

/** Resolves the defaults and due dates of `input` as the server will. Throws on an unknown item. */
export function createDeliveryOperation(
  input: DeliveryInput,
  signatureFileName: string | null,
  file: PpeFile,
  { company, ppeItems, acknowledgement, kits }: SnapshotReferenceData,
): DeliveryOperation {
  const kit = findKit(createKitIndex(kits), file.employee.jobTitle);
  const resolvedLines = input.lines.map(line => {
    const item = ppeItems.find(({ id }) => id === line.ppeItemId);
    if (item === undefined) {
      throw new Error(`ppeItemId ${line.ppeItemId} is not in the catalog`);
    }
    const displayedValues = {
      itemName: line.itemName ?? item.name,
      certificateNo: line.certificateNo ?? item.certificateNo,
    };
    const size = (line.size === undefined ? file.lastSizes[item.id] : line.size) || null;
    const lineInUse: LineInUse = {
      ...displayedValues,
      size,
      id: line.id,
      deliveryId: input.id,
      deliveredAt: input.deliveredAt,
      ppeItemId: item.id,
      category: item.category,
      remainingQuantity: line.quantity,
      lot: line.lot ?? null,
      dueReplaceDate: calculateDueDate({
        deliveredAt: input.deliveredAt,
        timeZone: company.timeZone,
        replaceIntervalDays: getReplaceIntervalDays(item, kit),
        productExpiry: line.productExpiry,
      }),
    };
    // The request carries the displayed values, because the catalog can change before it is sent.
    return { lineInUse, lineInput: { ...line, ...displayedValues, size: size ?? '' } };
  });
  const acknowledgementVersion = input.acknowledgementVersion ?? acknowledgement.version;
  return {
    kind: 'delivery',
    input: {
      ...input,
      acknowledgementVersion,
      lines: resolvedLines.map(line => line.lineInput),
    },
    signatureFileName,
    acknowledgementVersion,
    acknowledgementText: acknowledgement.text,
    lines: resolvedLines.map(line => line.lineInUse),
  };
}

/** Throws when `input.lineId` is not in use in `file`. */
export function createReturnOperation(input: ReturnInput, file: PpeFile): ReturnOperation {
  const line = file.linesInUse.find(({ id }) => id === input.lineId);
  if (line === undefined) {
    throw new Error(`lineId ${input.lineId} is not in use by employee ${file.employee.id}`);
  }
  return { kind: 'return', input, line };
}

/**
 * The delivery may have left `file` while the employee was signing. The signature is queued
 * regardless, and the server decides.
 */
export function createSignatureOperation(
  signature: Omit<SignatureOperation, 'kind' | 'items'>,
  file: PpeFile,
): SignatureOperation {
  const delivery = file.unconfirmedDeliveries.find(({ id }) => id === signature.deliveryId);
  return { kind: 'signature', ...signature, items: delivery?.lines ?? [] };
}

export function createEmployeeOperation(
  input: EmployeeOperation['input'],
  companyId: string,
  createdAt: string,
): EmployeeOperation {
  const { inviteEmail, phone = null, badgeCode = null, ...fields } = input;
  return {
    kind: 'employee',
    input,
    employee: { ...fields, phone, badgeCode, companyId, createdAt, status: 'active', userId: null },
  };
}

export function createEmptyPpeFile(employee: Employee): PpeFile {
  return { employee, linesInUse: [], unconfirmedDeliveries: [], lastSizes: {} };
}

function createUnconfirmedDelivery(
  { input, lines, acknowledgementVersion, acknowledgementText }: DeliveryOperation,
  recordedBy: UserReference,
): UnconfirmedDelivery {
  return {
    id: input.id,
    deliveredAt: input.deliveredAt,
    confirmState: 'pending',
    revision: 1,
    disputeNote: null,
    acknowledgementVersion,
    acknowledgementText,
    recordedBy,
    lines: lines.map(({ id, ppeItemId, itemName, certificateNo, remainingQuantity, size }) => ({
      id,
      ppeItemId,
      itemName,
      certificateNo,
      quantity: remainingQuantity,
      size,
    })),
  };
}

function applyDelivery(
  file: PpeFile,
  operation: DeliveryOperation,
  recordedBy: UserReference,
): PpeFile {
  const { input, lines } = operation;
  // A delivery that failed with server errors may have been stored and pulled before its retry.
  if (file.linesInUse.some(line => line.deliveryId === input.id)) {
    return file;
  }
  let { linesInUse } = file;
  for (const { replacedLine } of input.lines) {
    if (replacedLine !== undefined) {
      linesInUse = deductLineQuantity(linesInUse, replacedLine.lineId, replacedLine.quantity);
    }
  }
  const lastSizes = { ...file.lastSizes };
  for (const { ppeItemId, size } of lines) {
    const hasLaterSize = file.linesInUse.some(
      line =>
        line.ppeItemId === ppeItemId &&
        line.size !== null &&
        Date.parse(line.deliveredAt) > Date.parse(input.deliveredAt),
    );
    if (size !== null && !hasLaterSize) {
      lastSizes[ppeItemId] = size;
    }
  }
  return {
    ...file,
    linesInUse: [...linesInUse, ...lines],
    unconfirmedDeliveries:
      input.confirmMethod === 'online'
        ? [...file.unconfirmedDeliveries, createUnconfirmedDelivery(operation, recordedBy)]
        : file.unconfirmedDeliveries,
    lastSizes,
  };
}

/** Returns `file` as it will be once the server has stored `entry`. */
export function applyQueueEntry(file: PpeFile, entry: QueueEntry): PpeFile {
  switch (entry.kind) {
    case 'delivery':
      return applyDelivery(file, entry, entry.recordedBy);
    case 'return': {
      const { lineId, quantity } = entry.input;
      return { ...file, linesInUse: deductLineQuantity(file.linesInUse, lineId, quantity) };
    }
    case 'signature':
      return {
        ...file,
        unconfirmedDeliveries: file.unconfirmedDeliveries.filter(
          ({ id }) => id !== entry.deliveryId,
        ),
      };
    case 'employee':
      return file;
  }
}
