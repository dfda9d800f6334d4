import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '../../components/form';
import { MIN_PASSWORD_LENGTH, type InvitationValues } from './authSchemas';
import { NAME_INPUT_PROPS } from './nameInputProps';

interface CredentialFieldsProps {
  form: UseFormReturn<InvitationValues>;
  isNewAccount: boolean;
  onSubmit: () => void;
}

/** A name and a new password, or the password of an existing account. */
export function CredentialFields({ form, isNewAccount, onSubmit }: CredentialFieldsProps) {
  const { t } = useTranslation('auth');
  return (
    <>
      {isNewAccount && (
        <FormTextField
          {...NAME_INPUT_PROPS}
          control={form.control}
          name="name"
          label={t('registration.name')}
          onSubmitEditing={() => form.setFocus('password')}
        />
      )}
      <FormTextField
        control={form.control}
        name="password"
        label={t(isNewAccount ? 'registration.password' : 'password')}
        hint={
          isNewAccount ? t('registration.passwordHint', { limit: MIN_PASSWORD_LENGTH }) : undefined
        }
        icon="lock-outline"
        secureTextEntry
        autoComplete={isNewAccount ? 'new-password' : 'current-password'}
        returnKeyType="go"
        onSubmitEditing={onSubmit}
      />
    </>
  );
}
