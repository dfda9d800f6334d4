import type { TextFieldProps } from '../../components/ui';
import { MAX_NAME_LENGTH } from '../../domain/limits';

export const NAME_INPUT_PROPS = {
  icon: 'account-outline',
  autoComplete: 'name',
  autoCapitalize: 'words',
  maxLength: MAX_NAME_LENGTH,
  returnKeyType: 'next',
  submitBehavior: 'submit',
} satisfies Partial<TextFieldProps>;
