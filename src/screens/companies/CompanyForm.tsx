import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField, showFormError } from '../../components/form';
import { ConnectionRequiredBanner } from '../../components/sync/ConnectionRequiredBanner';
import { Button, ConfirmationSheet, Screen, ScreenHeader } from '../../components/ui';
import { MAX_NAME_LENGTH } from '../../domain/limits';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { createCompanySchema, type CompanyFormState, type CompanyValues } from './companySchema';
import { RegionFields } from './RegionFields';
import { UnitFields } from './UnitFields';

/** Rejects with the RequestError that the form displays. */
type SubmitHandler = (values: CompanyValues, form: CompanyFormState) => Promise<void>;

interface CompanyFormProps {
  title: string;
  defaultValues: CompanyValues;
  onSave: SubmitHandler;
  /** Saves the values and archives the company. Omitted for a new company. */
  onArchive?: SubmitHandler;
}

export function CompanyForm({ title, defaultValues, onSave, onArchive }: CompanyFormProps) {
  const { t } = useTranslation(['companies', 'common']);
  const navigation = useNavigation();
  const form = useForm({ resolver: zodResolver(createCompanySchema(t)), defaultValues });
  const { isDirty, isSubmitting } = form.formState;
  const { allowRemoval, discardSheetProps } = useDiscardConfirmation(isDirty);
  const [isArchiveSheetVisible, setIsArchiveSheetVisible] = useState(false);

  const submitForm = (handler: SubmitHandler) =>
    form.handleSubmit(async values => {
      try {
        await handler(values, form);
        allowRemoval();
        navigation.goBack();
      } catch (error) {
        showFormError(form, error);
      }
    })();

  return (
    <Screen
      header={<ScreenHeader title={title} backVariant="close" onBack={navigation.goBack} />}
      banner={<ConnectionRequiredBanner />}
      footer={
        <Button
          label={t('common:actions.save')}
          loading={isSubmitting}
          onPress={() => submitForm(onSave)}
        />
      }
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t('form.name')}
        autoCapitalize="words"
        textContentType="organizationName"
        maxLength={MAX_NAME_LENGTH}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('taxId')}
      />
      <FormTextField
        control={form.control}
        name="taxId"
        label={t('form.taxId')}
        optional
        autoCapitalize="characters"
        autoCorrect={false}
        maxLength={MAX_NAME_LENGTH}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('units.0.name')}
      />
      <UnitFields form={form} />
      <RegionFields form={form} />
      {onArchive && (
        <>
          <Button
            variant="dangerText"
            icon="archive-outline"
            label={t('archive.action')}
            disabled={isSubmitting}
            onPress={() => setIsArchiveSheetVisible(true)}
          />
          <ConfirmationSheet
            visible={isArchiveSheetVisible}
            tone="danger"
            title={t('archive.title', { name: defaultValues.name })}
            message={t('archive.message')}
            confirmLabel={t('archive.confirm')}
            onConfirm={() => submitForm(onArchive).then(() => setIsArchiveSheetVisible(false))}
            onClose={() => setIsArchiveSheetVisible(false)}
          />
        </>
      )}
      <ConfirmationSheet {...discardSheetProps} />
    </Screen>
  );
}
