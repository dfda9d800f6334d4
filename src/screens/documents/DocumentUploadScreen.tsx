import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useRef, useState } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { v4 as createUuid } from 'uuid';

import { showFormError } from '../../components/form';
import { showToast } from '../../components/ui';
import { getDefaultTitle, getOwnerFields } from '../../domain/documents';
import type { DocumentInput } from '../../domain/types';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import type { StaffScreenProps } from '../../navigation/types';
import type { PickedFile } from '../../services/FilePicker';
import { ExpiryField, TitleField, TypeField } from './documentFields';
import { DocumentFormLayout } from './DocumentFormLayout';
import { createUploadSchema } from './documentSchemas';
import { FileField } from './FileField';
import { OwnerField } from './OwnerField';
import { UploadFooter } from './UploadFooter';
import { useCompanyId } from './useCompanyId';
import { useDocumentUpload } from './useDocumentUpload';

export function DocumentUploadScreen({ navigation, route }: StaffScreenProps<'DocumentUpload'>) {
  const { t } = useTranslation('documents');
  const companyId = useCompanyId();
  const [id] = useState(() => createUuid());
  const { startUpload, cancelUpload, progress } = useDocumentUpload();
  const form = useForm({
    resolver: zodResolver(createUploadSchema(t)),
    defaultValues: {
      file: null,
      title: '',
      type: route.params.owner?.kind === 'ppe_item' ? 'certificate' : '',
      owner: route.params.owner ?? { kind: 'company', id: '', name: '' },
      expiryDate: null,
    },
  });
  const { control, setValue } = form;
  const { isDirty, isSubmitting, errors } = form.formState;
  const { allowRemoval, discardSheetProps } = useDiscardConfirmation(isDirty);
  const selectedFile = useWatch({ control, name: 'file' });
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const suggestedTitle = useRef('');

  // The file field cannot take the focus, which is what scrolls a text field's error into view.
  useEffect(() => {
    if (errors.file) {
      scrollRef.current?.scrollTo({ y: 0 });
    }
  }, [errors.file]);

  function changeFile(file: PickedFile | null) {
    setValue('file', file, { shouldDirty: true, shouldValidate: file !== null });
    if (file === null) {
      form.clearErrors('file');
    } else if (['', suggestedTitle.current].includes(form.getValues('title'))) {
      suggestedTitle.current = getDefaultTitle(file.name ?? '');
      setValue('title', suggestedTitle.current, { shouldValidate: suggestedTitle.current !== '' });
    }
  }

  const submitForm = form.handleSubmit(async ({ file, owner, ...details }) => {
    const json: DocumentInput = { id, ...details, ...getOwnerFields(owner) };
    const url = `/companies/${companyId}/documents`;
    try {
      if (await startUpload({ url, jsonPartName: 'document', json, file })) {
        showToast({ tone: 'success', message: t('form.uploaded') });
        allowRemoval();
        navigation.goBack();
      }
    } catch (error) {
      showFormError(form, error);
    }
  });

  return (
    <DocumentFormLayout
      title={t('add')}
      scrollRef={scrollRef}
      discardSheetProps={discardSheetProps}
      footer={
        <UploadFooter progress={progress} onSubmit={() => submitForm()} onCancel={cancelUpload} />
      }
    >
      <FileField
        value={selectedFile}
        error={errors.file?.message}
        disabled={isSubmitting}
        onChange={changeFile}
      />
      <TitleField control={control} name="title" />
      <TypeField control={control} name="type" />
      <Controller
        control={control}
        name="owner"
        render={({ field, fieldState }) => (
          <OwnerField
            value={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      <ExpiryField control={control} name="expiryDate" />
    </DocumentFormLayout>
  );
}
