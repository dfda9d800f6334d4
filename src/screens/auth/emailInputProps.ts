import type { TextFieldProps } from '../../components/ui';
import { MAX_EMAIL_LENGTH } from './authSchemas';

export const EMAIL_INPUT_PROPS = {
  icon: 'email-outline',
  inputMode: 'email',
  autoComplete: 'email',
  textContentType: 'username',
  autoCapitalize: 'none',
  autoCorrect: false,
  maxLength: MAX_EMAIL_LENGTH,
} satisfies Partial<TextFieldProps>;
