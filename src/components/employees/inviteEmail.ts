import i18next from 'i18next';
import { z } from 'zod';

import { isApiError } from '../../store/api';
import type { TextFieldProps } from '../ui';

const MAX_EMAIL_LENGTH = 254;

/** Autofill is off because it would offer the address of the phone's owner. */
export const INVITE_EMAIL_INPUT_PROPS = {
  icon: 'email-outline',
  inputMode: 'email',
  autoComplete: 'off',
  autoCapitalize: 'none',
  autoCorrect: false,
  maxLength: MAX_EMAIL_LENGTH,
} satisfies Partial<TextFieldProps>;

export function createInviteEmailSchema() {
  return z
    .string()
    .trim()
    .pipe(z.email(i18next.t('confirmation:access.invalidEmail')));
}

/** Reports a refusal because another employee has the address. */
export function isSharedEmailError(error: unknown): boolean {
  return isApiError(error) && error.code === 'email_used_by_other_employee';
}
