import type { TFunction } from 'i18next';
import type { Control } from 'react-hook-form';
import { z } from 'zod';

import { createDaysSchema } from '../../components/form';
import { PPE_CATEGORIES } from '../../domain/catalog';
import { LEAD_DAYS_RANGE, REPLACE_INTERVAL_DAYS_RANGE } from '../../domain/limits';
import type { PpeItem } from '../../domain/types';

export const MAX_CERTIFICATE_NO_LENGTH = 50;
const MAX_SIZE_LENGTH = 20;
const MAX_SIZE_COUNT = 50;

const optionalTextSchema = z
  .string()
  .trim()
  .transform(text => text || null);

/** Splits a list separated by commas or semicolons, without blanks and duplicates. */
function parseSizes(text: string): string[] {
  return [...new Set(text.split(/[,;]/).map(size => size.trim()))].filter(Boolean);
}

export function createPpeItemSchema(t: TFunction<'catalog'>) {
  return z.object({
    name: z.string().trim().min(1, t('errors.nameRequired')),
    category: z.string().pipe(z.enum(PPE_CATEGORIES, t('errors.categoryRequired'))),
    manufacturer: optionalTextSchema,
    certificateNo: z.string().trim(),
    certificateExpiry: z.string().nullable(),
    replaceIntervalDays: optionalTextSchema.pipe(
      createDaysSchema(REPLACE_INTERVAL_DAYS_RANGE).nullable(),
    ),
    alertLeadDays: optionalTextSchema.pipe(createDaysSchema(LEAD_DAYS_RANGE).nullable()),
    sizes: z
      .string()
      .transform(parseSizes)
      .refine(
        sizes => sizes.length <= MAX_SIZE_COUNT,
        t('errors.tooManySizes', { limit: MAX_SIZE_COUNT }),
      )
      .refine(
        sizes => sizes.every(size => size.length <= MAX_SIZE_LENGTH),
        t('errors.sizeTooLong', { limit: MAX_SIZE_LENGTH }),
      ),
    disposable: z.boolean(),
  });
}

type PpeItemSchema = ReturnType<typeof createPpeItemSchema>;
type PpeItemValues = z.input<PpeItemSchema>;
export type PpeItemControl = Control<PpeItemValues, unknown, z.output<PpeItemSchema>>;

/** Returns the form values of `item`, or those of a new item. */
export function getPpeItemValues(item?: PpeItem): PpeItemValues {
  return {
    name: item?.name ?? '',
    category: item?.category ?? '',
    manufacturer: item?.manufacturer ?? '',
    certificateNo: item?.certificateNo ?? '',
    certificateExpiry: item?.certificateExpiry ?? null,
    replaceIntervalDays: String(item?.replaceIntervalDays ?? ''),
    alertLeadDays: String(item?.alertLeadDays ?? ''),
    sizes: item?.sizes.join(', ') ?? '',
    disposable: item?.disposable ?? false,
  };
}
