import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FormCodeField, FormTextField, showErrorToast, showFormError } from '../../components/form';
import {
  Button,
  ConfirmationSheet,
  ScreenHeader,
  showToast,
  usePendingPress,
} from '../../components/ui';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { register, useAppDispatch } from '../../store';
import { useCreateRegistrationCodeMutation } from '../../store/api';
import { spacing } from '../../styles';
import { AuthLayout } from './AuthLayout';
import { createRegistrationSchema, MIN_PASSWORD_LENGTH } from './authSchemas';
import { NAME_INPUT_PROPS } from './nameInputProps';

interface RegistrationStepProps {
  email: string;
  onChangeEmail: () => void;
  onBack: () => void;
}

export function RegistrationStep({ email, onChangeEmail, onBack }: RegistrationStepProps) {
  const { t } = useTranslation('auth');
  const dispatch = useAppDispatch();
  const [createRegistrationCode] = useCreateRegistrationCodeMutation();
  const form = useForm({
    resolver: zodResolver(createRegistrationSchema(t)),
    defaultValues: { code: '', name: '', password: '' },
  });
  const { discardSheetProps } = useDiscardConfirmation(form.formState.isDirty);

  const submission = usePendingPress(
    form.handleSubmit(async values => {
      try {
        await dispatch(register({ email, ...values }));
      } catch (error) {
        showFormError(form, error);
      }
    }),
  );

  async function resendCode() {
    try {
      await createRegistrationCode({ emailInput: { email } }).unwrap();
      form.resetField('code');
      showToast({ tone: 'success', message: t('registration.codeResent') });
    } catch (error) {
      showErrorToast(error);
    }
  }

  return (
    <AuthLayout
      title={t('registration.title')}
      subtitle={t('registration.subtitle', { email })}
      header={<ScreenHeader onBack={onBack} />}
      footer={
        <Button
          label={t('registration.submit')}
          loading={submission.isPending}
          onPress={submission.handlePress}
        />
      }
    >
      <View>
        <FormCodeField
          control={form.control}
          name="code"
          label={t('registration.code')}
          autoFocus
        />
        <View style={styles.links}>
          <Button
            variant="text"
            size="small"
            label={t('registration.resend')}
            onPress={resendCode}
          />
          <Button
            variant="text"
            size="small"
            label={t('registration.changeEmail')}
            onPress={onChangeEmail}
          />
        </View>
      </View>
      <FormTextField
        {...NAME_INPUT_PROPS}
        control={form.control}
        name="name"
        label={t('registration.name')}
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormTextField
        control={form.control}
        name="password"
        label={t('registration.password')}
        hint={t('registration.passwordHint', { limit: MIN_PASSWORD_LENGTH })}
        icon="lock-outline"
        secureTextEntry
        autoComplete="new-password"
        returnKeyType="go"
        onSubmitEditing={submission.handlePress}
      />
      <ConfirmationSheet {...discardSheetProps} />
    </AuthLayout>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
  },
});
