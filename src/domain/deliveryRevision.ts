import { v4 as createUuid } from 'uuid';

import type { DraftLine } from './deliveryDraft';
import type { LineClosing } from './lineClosing';
import type { Delivery, DeliveryLine, PpeFile, PpeReturn } from './types';

type DeliveryContent = Pick<Delivery, 'id' | 'deliveredAt' | 'lines'>;

/** The starting point of an edit: the delivery's lines, and the file as if it were undone. */
export interface RevisionDraft {
  lines: DraftLine[];
  file: PpeFile;
}

function findReplacedLine(lineId: string, deliveries: readonly DeliveryContent[]) {
  for (const { lines, deliveredAt } of deliveries) {
    const line = lines.find(({ id }) => id === lineId);
    if (line !== undefined) {
      return { ...line, deliveredAt };
    }
  }
}

function restoreClosing(
  ppeReturn: PpeReturn,
  deliveries: readonly DeliveryContent[],
): LineClosing | null {
  const { lineId, quantity, reason, condition } = ppeReturn;
  const line = findReplacedLine(lineId, deliveries);
  if (line === undefined) {
    return null;
  }
  return {
    returnId: createUuid(),
    line: { ...line, remainingQuantity: line.remainingQuantity + quantity },
    quantity,
    reason,
    condition: condition ?? 'worn',
  };
}

function restoreDraftLine(line: DeliveryLine, deliveries: readonly DeliveryContent[]): DraftLine {
  const { ppeItemId, itemName, category, certificateNo, quantity, size, productExpiry } = line;
  return {
    id: createUuid(),
    ppeItemId,
    itemName,
    category,
    certificateNo,
    quantity,
    size,
    lot: line.lot ?? '',
    productExpiry,
    closing: line.replacedReturn && restoreClosing(line.replacedReturn, deliveries),
  };
}

/**
 * Returns the draft of an edit of `delivery`, with new line and return ids. Returns undefined
 * while `knownDeliveries` lacks a line that `delivery` replaced.
 */
export function createRevisionDraft(
  delivery: DeliveryContent,
  file: PpeFile,
  knownDeliveries: readonly DeliveryContent[],
): RevisionDraft | undefined {
  const lines = delivery.lines.map(line => restoreDraftLine(line, knownDeliveries));
  const reopenedLines = lines.flatMap(line => line.closing?.line ?? []);
  if (reopenedLines.length < delivery.lines.filter(line => line.replacedReturn).length) {
    return undefined;
  }
  const otherLines = file.linesInUse.filter(
    line => line.deliveryId !== delivery.id && !reopenedLines.some(({ id }) => id === line.id),
  );
  return { lines, file: { ...file, linesInUse: [...otherLines, ...reopenedLines] } };
}
