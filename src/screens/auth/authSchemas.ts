import type { TFunction } from 'i18next';
import { z } from 'zod';

export const MIN_PASSWORD_LENGTH = 10;
export const MAX_EMAIL_LENGTH = 254;

export function createEmailSchema(t: TFunction<'auth'>) {
  return z.object({
    email: z
      .string()
      .trim()
      .min(1, t('errors.emailRequired'))
      .pipe(z.email({ pattern: z.regexes.html5Email, error: t('errors.emailInvalid') })),
  });
}

export function createSignInSchema(t: TFunction<'auth'>) {
  return createEmailSchema(t).extend({ password: z.string().min(1, t('errors.passwordRequired')) });
}

export function createRegistrationSchema(t: TFunction<'auth'>) {
  return z.object({
    code: z.string().regex(/^\d{6}$/, t('errors.codeIncomplete')),
    name: z.string().trim().min(1, t('errors.nameRequired')),
    password: z
      .string()
      .min(MIN_PASSWORD_LENGTH, t('errors.passwordTooShort', { limit: MIN_PASSWORD_LENGTH })),
  });
}

export interface InvitationValues {
  email: string;
  code: string;
  name: string;
  password: string;
}

/** An existing account gives no name, and its password has no minimum length. */
export function createInvitationSchema(t: TFunction<'auth'>, isNewAccount: boolean) {
  const registration = createRegistrationSchema(t).shape;
  return isNewAccount
    ? createEmailSchema(t).extend(registration)
    : createSignInSchema(t).extend({ code: registration.code, name: z.string() });
}
