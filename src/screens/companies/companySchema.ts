import type { TFunction } from 'i18next';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { normalizeSearchText } from '../../domain/search';
import type { Company } from '../../domain/types';

export function createCompanySchema(t: TFunction<'companies'>) {
  const unitSchema = z.object({
    /** Null until the unit is stored. useFieldArray reserves the key `id`. */
    unitId: z.string().nullable(),
    name: z.string().trim().min(1, t('errors.unitNameRequired')),
    archived: z.boolean(),
  });
  return z.object({
    name: z.string().trim().min(1, t('errors.nameRequired')),
    taxId: z.string().trim(),
    country: z.string(),
    timeZone: z.string(),
    locale: z.enum(['en', 'pt-BR']),
    units: z.array(unitSchema).superRefine((units, context) => {
      const names = units.map(unit => normalizeSearchText(unit.name));
      names.forEach((name, index) => {
        if (name !== '' && names.indexOf(name) < index) {
          context.addIssue({
            code: 'custom',
            path: [index, 'name'],
            message: t('errors.unitNameDuplicate'),
          });
        }
      });
    }),
  });
}

export type CompanyValues = z.infer<ReturnType<typeof createCompanySchema>>;
export type CompanyFormState = UseFormReturn<CompanyValues, unknown, CompanyValues>;

export const EMPTY_UNIT = { unitId: null, name: '', archived: false };

export function getCompanyValues({
  name,
  taxId,
  country,
  timeZone,
  locale,
  units,
}: Company): CompanyValues {
  return {
    name,
    taxId,
    country,
    timeZone,
    locale,
    units: units.map(unit => ({ unitId: unit.id, name: unit.name, archived: unit.archived })),
  };
}
