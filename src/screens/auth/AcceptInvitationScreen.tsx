import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormCodeField, FormTextField, showFormError } from '../../components/form';
import {
  Button,
  ConfirmationSheet,
  ScreenHeader,
  SegmentedControl,
  showToast,
  usePendingPress,
} from '../../components/ui';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { acceptInvitation, selectCurrentUser, useAppDispatch, useAppSelector } from '../../store';
import { isApiError } from '../../store/api';
import { AuthLayout } from './AuthLayout';
import { createInvitationSchema, type InvitationValues } from './authSchemas';
import { CredentialFields } from './CredentialFields';
import { EMAIL_INPUT_PROPS } from './emailInputProps';

const ACCOUNT_KINDS = ['new', 'existing'] as const;

/** Joins a company with an invitation code. A signed-in user can accept only their own address's. */
export function AcceptInvitationScreen() {
  const { t } = useTranslation('auth');
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const user = useAppSelector(selectCurrentUser);
  const [accountKind, setAccountKind] = useState(ACCOUNT_KINDS[user ? 1 : 0]);
  const isNewAccount = accountKind === 'new';
  const form = useForm<InvitationValues>({
    resolver: zodResolver(createInvitationSchema(t, isNewAccount)),
    defaultValues: { email: user?.email ?? '', code: '', name: '', password: '' },
  });
  const { allowRemoval, discardSheetProps } = useDiscardConfirmation(form.formState.isDirty);

  /** The server says whether the address has an account only after it has verified the code. */
  function showAcceptanceError(error: unknown) {
    if (isApiError(error) && error.code === 'invalid_credentials') {
      setAccountKind('existing');
      const message = t(isNewAccount ? 'invitation.accountExists' : 'invitation.wrongPassword');
      form.setError('password', { message }, { shouldFocus: true });
    } else if (isApiError(error) && !isNewAccount && error.fields?.name !== undefined) {
      setAccountKind('new');
      form.setError('name', { message: t('invitation.accountMissing') });
    } else {
      showFormError(form, error);
    }
  }

  const submission = usePendingPress(
    form.handleSubmit(async ({ name, ...values }) => {
      try {
        await dispatch(acceptInvitation(isNewAccount ? { ...values, name } : values));
      } catch (error) {
        showAcceptanceError(error);
        return;
      }
      if (user) {
        showToast({ tone: 'success', message: t('invitation.accepted') });
        allowRemoval();
        navigation.dispatch(StackActions.popTo('CompanyPicker'));
      }
    }),
  );

  return (
    <AuthLayout
      title={t('invitation.title')}
      subtitle={
        user ? t('invitation.signedInSubtitle', { email: user.email }) : t('invitation.subtitle')
      }
      header={<ScreenHeader onBack={navigation.goBack} />}
      footer={
        <Button
          label={t('invitation.submit')}
          loading={submission.isPending}
          onPress={submission.handlePress}
        />
      }
    >
      {!user && (
        <FormTextField
          {...EMAIL_INPUT_PROPS}
          control={form.control}
          name="email"
          label={t('invitation.email')}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('code')}
        />
      )}
      <FormCodeField control={form.control} name="code" label={t('invitation.code')} />
      {!user && (
        <SegmentedControl
          label={t('invitation.account')}
          options={ACCOUNT_KINDS.map(value => ({
            value,
            label: t(`invitation.accountKind.${value}`),
          }))}
          value={accountKind}
          onChange={setAccountKind}
        />
      )}
      <CredentialFields form={form} isNewAccount={isNewAccount} onSubmit={submission.handlePress} />
      <ConfirmationSheet {...discardSheetProps} />
    </AuthLayout>
  );
}
