import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';

import { FormChipGroup, FormDateField, FormTextField, showFormError } from '../../components/form';
import { CATEGORY_ICONS } from '../../components/ppe/categoryIcons';
import { ConnectionRequiredBanner } from '../../components/sync/ConnectionRequiredBanner';
import {
  Banner,
  Button,
  ConfirmationSheet,
  Screen,
  ScreenHeader,
  SectionHeader,
  showToast,
} from '../../components/ui';
import { PPE_CATEGORIES } from '../../domain/catalog';
import { MAX_NAME_LENGTH } from '../../domain/limits';
import type { Company, PpeItem } from '../../domain/types';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { useCreatePpeItemMutation, useUpdatePpeItemMutation } from '../../store/api';
import { createPpeItemSchema, getPpeItemValues, MAX_CERTIFICATE_NO_LENGTH } from './ppeItemSchema';
import { ReplacementFields } from './ReplacementFields';
import { SizesField } from './SizesField';

interface PpeItemFormProps {
  company: Company;
  /** Undefined for a new item. */
  item: PpeItem | undefined;
  onClose: () => void;
}

export function PpeItemForm({ company, item, onClose }: PpeItemFormProps) {
  const { t } = useTranslation(['catalog', 'common', 'domain']);
  const [createPpeItem] = useCreatePpeItemMutation();
  const [updatePpeItem] = useUpdatePpeItemMutation();
  const [id] = useState(() => item?.id ?? createUuid());
  const form = useForm({
    resolver: zodResolver(createPpeItemSchema(t)),
    defaultValues: getPpeItemValues(item),
  });
  const { control } = form;
  const { isDirty, isSubmitting } = form.formState;
  const { allowRemoval, discardSheetProps } = useDiscardConfirmation(isDirty);
  const [isArchiveSheetVisible, setIsArchiveSheetVisible] = useState(false);

  const saveItem = (archived: boolean, successMessage: string) =>
    form.handleSubmit(async values => {
      const request = { companyId: company.id, ppeItemInput: { ...values, id, archived } };
      try {
        await (
          item ? updatePpeItem({ ...request, ppeItemId: item.id }) : createPpeItem(request)
        ).unwrap();
        showToast({ tone: 'success', message: successMessage });
        allowRemoval();
        onClose();
      } catch (error) {
        showFormError(form, error);
      }
    })();

  return (
    <Screen
      header={
        <ScreenHeader
          title={t(item ? 'editItem' : 'form.newTitle')}
          backVariant="close"
          onBack={onClose}
        />
      }
      banner={<ConnectionRequiredBanner />}
      footer={
        <Button
          label={t('common:actions.save')}
          loading={isSubmitting}
          onPress={() => saveItem(item?.archived ?? false, t('form.saved'))}
        />
      }
    >
      {item?.archived && (
        <>
          <Banner tone="neutral" icon="archive-outline" message={t('archive.notice')} />
          <Button
            variant="secondary"
            size="medium"
            icon="restore"
            label={t('archive.restore')}
            disabled={isSubmitting}
            onPress={() => saveItem(false, t('archive.restored'))}
          />
        </>
      )}
      <FormTextField
        control={control}
        name="name"
        label={t('fields.name')}
        placeholder={t('form.namePlaceholder')}
        maxLength={MAX_NAME_LENGTH}
        returnKeyType="done"
      />
      <FormChipGroup
        control={control}
        name="category"
        label={t('fields.category')}
        options={PPE_CATEGORIES.map(value => ({
          value,
          label: t(`domain:category.${value}`),
          icon: CATEGORY_ICONS[value],
        }))}
      />
      <FormTextField
        control={control}
        name="certificateNo"
        label={t('fields.certificateNo')}
        optional
        autoCapitalize="characters"
        autoCorrect={false}
        maxLength={MAX_CERTIFICATE_NO_LENGTH}
        returnKeyType="done"
      />
      <FormDateField
        control={control}
        name="certificateExpiry"
        label={t('fields.certificateExpiry')}
        optional
        clearable
      />
      <ReplacementFields control={control} companyLeadDays={company.alertLeadDays} />
      <SectionHeader title={t('form.details')} />
      <SizesField control={control} />
      <FormTextField
        control={control}
        name="manufacturer"
        label={t('fields.manufacturer')}
        optional
        autoCapitalize="words"
        maxLength={MAX_NAME_LENGTH}
        returnKeyType="done"
      />
      {item && !item.archived && (
        <Button
          variant="dangerText"
          icon="archive-outline"
          label={t('archive.action')}
          disabled={isSubmitting}
          onPress={() => setIsArchiveSheetVisible(true)}
        />
      )}
      <ConfirmationSheet
        visible={isArchiveSheetVisible}
        tone="danger"
        title={t('archive.title', { name: item?.name })}
        message={t('archive.message')}
        confirmLabel={t('archive.confirm')}
        onConfirm={() =>
          saveItem(true, t('archive.done')).then(() => setIsArchiveSheetVisible(false))
        }
        onClose={() => setIsArchiveSheetVisible(false)}
      />
      <ConfirmationSheet {...discardSheetProps} />
    </Screen>
  );
}
