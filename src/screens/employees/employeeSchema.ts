import type { TFunction } from 'i18next';
import { z } from 'zod';

import { createInviteEmailSchema } from '../../components/employees/inviteEmail';
import { parsePhone } from '../../domain/phone';

const MAX_NAME_LENGTH = 200;
const MAX_REGISTRATION_NO_LENGTH = 50;
const MAX_BADGE_CODE_LENGTH = 200;

/** The output's phone is E.164, or null for a blank input. `country` applies to national numbers. */
export function createEmployeeSchema(t: TFunction<'employees'>, country: string) {
  const createTextSchema = (requiredMessage: string, maxLength: number) =>
    z
      .string()
      .trim()
      .min(1, requiredMessage)
      .max(maxLength, t('form.errors.tooLong', { maxLength }));

  return z.object({
    name: createTextSchema(t('form.errors.name'), MAX_NAME_LENGTH),
    registrationNo: createTextSchema(t('form.errors.registrationNo'), MAX_REGISTRATION_NO_LENGTH),
    jobTitle: createTextSchema(t('form.errors.jobTitle'), MAX_NAME_LENGTH),
    unitId: z.string().min(1, t('form.errors.unit')),
    phone: z
      .string()
      .trim()
      .refine(text => text === '' || parsePhone(text, country) !== null, t('form.errors.phone'))
      .transform(text => parsePhone(text, country)),
    hireDate: z.iso.date(t('form.errors.hireDate')),
    badgeCode: z
      .string()
      .trim()
      .max(MAX_BADGE_CODE_LENGTH, t('form.errors.tooLong', { maxLength: MAX_BADGE_CODE_LENGTH }))
      .transform(text => text || null),
    inviteEmail: z
      .string()
      .trim()
      .transform(text => text || null)
      .pipe(createInviteEmailSchema().nullable()),
  });
}

type EmployeeSchema = ReturnType<typeof createEmployeeSchema>;
export type EmployeeFormValues = z.input<EmployeeSchema>;
export type EmployeeFormOutput = z.output<EmployeeSchema>;
