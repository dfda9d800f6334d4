import type { TFunction } from 'i18next';

import type { QueueFailure } from '../../domain/queueEntry';

/** Returns "Nitrile gloves × 2", or the name alone when `quantity` is 1. */
export function formatItemLabel(t: TFunction<'ppeFile'>, name: string, quantity: number): string {
  return quantity === 1 ? name : t('line.withQuantity', { name, quantity });
}

export function getFailureMessage(t: TFunction<'ppeFile'>, failure: QueueFailure): string {
  return failure.reason === 'refused' ? failure.message : t(`queue.${failure.reason}`);
}
