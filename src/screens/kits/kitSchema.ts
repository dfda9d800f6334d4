import type { TFunction } from 'i18next';
import type { Control } from 'react-hook-form';
import { z } from 'zod';

import { MAX_QUANTITY, MIN_QUANTITY } from '../../domain/deliveryDraft';
import { KIT_LIMITS } from '../../domain/limits';
import type { Kit, KitEntry } from '../../domain/types';

export function createKitSchema(t: TFunction<'kits'>) {
  const { jobTitleCount } = KIT_LIMITS;
  const quantityError = t('errors.quantity', { min: MIN_QUANTITY, max: MAX_QUANTITY });
  return z
    .object({
      name: z.string().trim().min(1, t('errors.name')),
      jobTitles: z
        .array(z.string())
        .max(jobTitleCount, t('errors.tooManyJobTitles', { max: jobTitleCount })),
      /** While true, `entries` stays in the form but is neither validated nor saved. */
      requiresNoPpe: z.boolean(),
      entries: z.array(z.custom<KitEntry>()),
    })
    .superRefine(({ requiresNoPpe, entries }, context) => {
      if (requiresNoPpe) {
        return;
      }
      if (entries.length === 0) {
        context.addIssue({ code: 'custom', path: ['entries'], message: t('errors.noEntries') });
      }
      entries.forEach(({ quantity }, index) => {
        // Negated, so that NaN (an empty input) is refused.
        if (!(quantity >= MIN_QUANTITY && quantity <= MAX_QUANTITY)) {
          context.addIssue({
            code: 'custom',
            path: ['entries', index, 'quantity'],
            message: quantityError,
          });
        }
      });
    })
    .transform(({ requiresNoPpe, entries, ...fields }) => ({
      ...fields,
      entries: requiresNoPpe ? [] : entries,
    }));
}

type KitSchema = ReturnType<typeof createKitSchema>;
export type KitControl = Control<z.input<KitSchema>, unknown, z.output<KitSchema>>;

/** Returns the form values of `kit`, or those of a new kit. */
export function getKitValues(kit?: Kit): z.input<KitSchema> {
  return {
    name: kit?.name ?? '',
    jobTitles: kit?.jobTitles ?? [],
    requiresNoPpe: kit?.entries.length === 0,
    entries: kit?.entries ?? [],
  };
}
