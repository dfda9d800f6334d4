import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';

import { FormTextField, showErrorToast, showFormError } from '../../components/form';
import { ConnectionRequiredBanner } from '../../components/sync/ConnectionRequiredBanner';
import { Button, ConfirmationSheet, Screen, ScreenHeader, showToast } from '../../components/ui';
import { MAX_NAME_LENGTH } from '../../domain/limits';
import type { Kit, KitInput } from '../../domain/types';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { useCreateKitMutation, useUpdateKitMutation } from '../../store/api';
import { JobTitlesField } from './JobTitlesField';
import { KitEntriesField } from './KitEntriesField';
import { createKitSchema, getKitValues } from './kitSchema';

interface KitFormProps {
  companyId: string;
  /** Undefined for a new kit. */
  kit: Kit | undefined;
  /** Replaces the form's job titles whenever it changes. */
  pickedJobTitles: string[] | undefined;
}

export function KitForm({ companyId, kit, pickedJobTitles }: KitFormProps) {
  const { t } = useTranslation(['kits', 'common']);
  const navigation = useNavigation();
  const [createKit] = useCreateKitMutation();
  const [updateKit] = useUpdateKitMutation();
  const [id] = useState(() => kit?.id ?? createUuid());
  const form = useForm({
    resolver: zodResolver(createKitSchema(t)),
    defaultValues: getKitValues(kit),
  });
  const { control, setValue } = form;
  const { isDirty, isSubmitting } = form.formState;
  const { allowRemoval, discardSheetProps } = useDiscardConfirmation(isDirty);
  const [isArchiveSheetVisible, setIsArchiveSheetVisible] = useState(false);

  useEffect(() => {
    if (pickedJobTitles) {
      setValue('jobTitles', pickedJobTitles, { shouldDirty: true, shouldValidate: true });
    }
  }, [pickedJobTitles, setValue]);

  async function saveKit(input: KitInput, successMessage: string) {
    const request = { companyId, kitInput: { ...input, id } };
    await (kit ? updateKit({ ...request, kitId: id }) : createKit(request)).unwrap();
    showToast({ tone: 'success', message: successMessage });
    allowRemoval();
    navigation.goBack();
  }

  const submitForm = form.handleSubmit(values =>
    saveKit(values, t('form.saved')).catch(error => showFormError(form, error)),
  );

  async function archiveKit({ name, entries }: Kit) {
    await saveKit({ name, entries, jobTitles: [], archived: true }, t('archive.done')).catch(
      showErrorToast,
    );
    setIsArchiveSheetVisible(false);
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={t(kit ? 'form.editTitle' : 'form.newTitle')}
          backVariant="close"
          onBack={navigation.goBack}
        />
      }
      banner={<ConnectionRequiredBanner />}
      footer={<Button label={t('form.save')} loading={isSubmitting} onPress={() => submitForm()} />}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('form.name')}
        placeholder={t('form.namePlaceholder')}
        maxLength={MAX_NAME_LENGTH}
        returnKeyType="done"
      />
      <JobTitlesField
        control={control}
        kitId={id}
        onPick={jobTitles => navigation.navigate('JobTitlePicker', { kitId: kit?.id, jobTitles })}
      />
      <KitEntriesField control={control} />
      {kit && (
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
            title={t('archive.title', { name: kit.name })}
            message={t('archive.message')}
            confirmLabel={t('archive.confirm')}
            onConfirm={() => archiveKit(kit)}
            onClose={() => setIsArchiveSheetVisible(false)}
          />
        </>
      )}
      <ConfirmationSheet {...discardSheetProps} />
    </Screen>
  );
}
