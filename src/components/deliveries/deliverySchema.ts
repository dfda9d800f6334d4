import type { TFunction } from 'i18next';
import { z } from 'zod';

import {
  MAX_LINE_COUNT,
  MAX_QUANTITY,
  MIN_QUANTITY,
  type DraftLine,
} from '../../domain/deliveryDraft';
import type { LineClosing } from '../../domain/lineClosing';
import type { PpeItem } from '../../domain/types';

function checkQuantity(
  t: TFunction<'deliveries'>,
  context: z.RefinementCtx,
  path: string[],
  quantity: number,
  max: number,
) {
  // Negated, so that NaN (an empty input) is refused.
  if (!(quantity >= MIN_QUANTITY && quantity <= max)) {
    const message = t('errors.quantity', { min: MIN_QUANTITY, max });
    context.addIssue({ code: 'custom', path, message });
  }
}

export function createQuantitySchema(t: TFunction<'deliveries'>) {
  return z.custom<number>().superRefine((quantity, context) => {
    checkQuantity(t, context, [], quantity, MAX_QUANTITY);
  });
}

export function createClosingSchema(t: TFunction<'deliveries'>) {
  return z.custom<LineClosing>().superRefine(({ quantity, line }, context) => {
    checkQuantity(t, context, ['quantity'], quantity, line.remainingQuantity);
  });
}

export function createDeliverySchema(
  t: TFunction<'deliveries'>,
  itemsById: ReadonlyMap<string, PpeItem>,
) {
  const lineSchema = z.custom<DraftLine>().superRefine((line, context) => {
    checkQuantity(t, context, ['quantity'], line.quantity, MAX_QUANTITY);
    if (line.closing) {
      const { quantity, line: closedLine } = line.closing;
      checkQuantity(t, context, ['closing', 'quantity'], quantity, closedLine.remainingQuantity);
    }
    if (itemsById.get(line.ppeItemId)?.archived) {
      context.addIssue({ code: 'custom', path: ['ppeItemId'], message: t('errors.archivedItem') });
    }
  });
  return z.object({
    lines: z
      .array(lineSchema)
      .min(1, t('errors.noItems'))
      .max(MAX_LINE_COUNT, t('errors.tooManyItems', { max: MAX_LINE_COUNT })),
    date: z.iso.date(),
    confirmMethod: z.enum(['onsite', 'online', 'prior_record']),
  });
}

export type DeliveryValues = z.infer<ReturnType<typeof createDeliverySchema>>;
