import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField, showFormError } from '../../components/form';
import { Button, ScreenHeader, usePendingPress } from '../../components/ui';
import { useCreateRegistrationCodeMutation } from '../../store/api';
import { AuthLayout } from './AuthLayout';
import { createEmailSchema } from './authSchemas';
import { EMAIL_INPUT_PROPS } from './emailInputProps';

interface EmailStepProps {
  defaultEmail: string;
  onCodeSent: (email: string) => void;
  onBack: () => void;
}

export function EmailStep({ defaultEmail, onCodeSent, onBack }: EmailStepProps) {
  const { t } = useTranslation('auth');
  const [createRegistrationCode] = useCreateRegistrationCodeMutation();
  const form = useForm({
    resolver: zodResolver(createEmailSchema(t)),
    defaultValues: { email: defaultEmail },
  });

  const submission = usePendingPress(
    form.handleSubmit(async emailInput => {
      try {
        await createRegistrationCode({ emailInput }).unwrap();
        onCodeSent(emailInput.email);
      } catch (error) {
        showFormError(form, error);
      }
    }),
  );

  return (
    <AuthLayout
      title={t('emailStep.title')}
      subtitle={t('emailStep.subtitle')}
      header={<ScreenHeader onBack={onBack} />}
      footer={
        <Button
          label={t('emailStep.submit')}
          loading={submission.isPending}
          onPress={submission.handlePress}
        />
      }
    >
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        control={form.control}
        name="email"
        label={t('emailStep.email')}
        returnKeyType="send"
        onSubmitEditing={submission.handlePress}
      />
    </AuthLayout>
  );
}
