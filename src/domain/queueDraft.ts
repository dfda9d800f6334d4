import type { DraftLine } from './deliveryDraft';
import type { LineClosing } from './lineClosing';
import type { DeliveryOperation } from './queueEntry';
import type { LineInUse, PpeFile, ReplacedLineInput } from './types';

/** Returns the form values of a failed closing of `line`, limited to what is still in use. */
export function restoreClosing(input: ReplacedLineInput, line: LineInUse): LineClosing {
  return {
    returnId: input.returnId,
    line,
    quantity: Math.min(input.quantity ?? line.remainingQuantity, line.remainingQuantity),
    reason: input.reason,
    condition: input.condition ?? 'worn',
  };
}

/**
 * Returns the form's lines for an edit of a failed delivery. They keep their ids, so the entries
 * that refer to them stay valid. A replaced line that has left `file` is no longer replaced.
 */
export function restoreDraftLines({ input, lines }: DeliveryOperation, file: PpeFile): DraftLine[] {
  return lines.map(({ id, ppeItemId, itemName, category, certificateNo, ...line }, index) => {
    const { replacedLine, productExpiry = null } = input.lines[index] ?? {};
    const oldLine = file.linesInUse.find(lineInUse => lineInUse.id === replacedLine?.lineId);
    return {
      id,
      ppeItemId,
      itemName,
      category,
      certificateNo,
      quantity: line.remainingQuantity,
      size: line.size,
      lot: line.lot ?? '',
      productExpiry,
      closing: replacedLine && oldLine ? restoreClosing(replacedLine, oldLine) : null,
    };
  });
}
