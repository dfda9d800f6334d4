import type { TFunction } from 'i18next';
import { z } from 'zod';

import type { AuditExportInput } from '../../domain/types';

export const SCOPE_KINDS = ['all', 'units', 'employee'] as const;

/** Its output is the request without `id`, holding only the selection of the chosen scope kind. */
export function createAuditExportSchema(t: TFunction<'audit'>) {
  return z
    .object({
      scopeKind: z.enum(SCOPE_KINDS),
      unitIds: z.array(z.string()),
      employee: z.object({ id: z.string(), name: z.string() }).nullable(),
      period: z.object({ fromDate: z.string(), toDate: z.string() }),
      includeStatusReasons: z.boolean(),
    })
    .refine(({ scopeKind, unitIds }) => scopeKind !== 'units' || unitIds.length > 0, {
      path: ['unitIds'],
      message: t('scope.unitsRequired'),
    })
    .refine(({ scopeKind, employee }) => scopeKind !== 'employee' || employee !== null, {
      path: ['employee'],
      message: t('scope.employeeRequired'),
    })
    .refine(({ period }) => period.fromDate <= period.toDate, {
      path: ['period'],
      message: t('period.reversed'),
    })
    .transform(
      ({ scopeKind, unitIds, employee, period, includeStatusReasons }): AuditExportRequest => ({
        scope: {
          ...period,
          unitIds: scopeKind === 'units' ? unitIds : undefined,
          employeeId: scopeKind === 'employee' ? employee?.id : undefined,
        },
        includeStatusReasons,
      }),
    );
}

export type AuditExportRequest = Omit<AuditExportInput, 'id'>;
export type AuditExportValues = z.input<ReturnType<typeof createAuditExportSchema>>;
