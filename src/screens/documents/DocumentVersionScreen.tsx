import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';

import { showFormError } from '../../components/form';
import { Banner, showToast } from '../../components/ui';
import type { DocumentVersionInput } from '../../domain/types';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import type { StaffScreenProps } from '../../navigation/types';
import type { PickedFile } from '../../services/FilePicker';
import { ExpiryField } from './documentFields';
import { DocumentFormLayout } from './DocumentFormLayout';
import { createVersionSchema } from './documentSchemas';
import { FileField } from './FileField';
import { UploadFooter } from './UploadFooter';
import { useCompanyId } from './useCompanyId';
import { useDocumentUpload } from './useDocumentUpload';

export function DocumentVersionScreen({ navigation, route }: StaffScreenProps<'DocumentVersion'>) {
  const { t } = useTranslation('documents');
  const { document } = route.params;
  const url = `/companies/${useCompanyId()}/documents/${document.id}/versions`;
  const [id] = useState(() => createUuid());
  const { startUpload, cancelUpload, progress } = useDocumentUpload();
  const form = useForm({
    resolver: zodResolver(createVersionSchema(t)),
    defaultValues: { file: null, expiryDate: document.expiryDate },
  });
  const { isDirty, isSubmitting, errors } = form.formState;
  const { allowRemoval, discardSheetProps } = useDiscardConfirmation(isDirty);
  const selectedFile = useWatch({ control: form.control, name: 'file' });

  function changeFile(file: PickedFile | null) {
    form.clearErrors('file');
    form.setValue('file', file, { shouldDirty: true, shouldValidate: file !== null });
  }

  const submitForm = form.handleSubmit(async ({ file, expiryDate }) => {
    const json: DocumentVersionInput = { id, expiryDate };
    try {
      if (await startUpload({ url, jsonPartName: 'version', json, file })) {
        showToast({ tone: 'success', message: t('form.versionUploaded') });
        allowRemoval();
        navigation.goBack();
      }
    } catch (error) {
      showFormError(form, error);
    }
  });

  return (
    <DocumentFormLayout
      title={t('form.versionTitle')}
      discardSheetProps={discardSheetProps}
      footer={
        <UploadFooter progress={progress} onSubmit={() => submitForm()} onCancel={cancelUpload} />
      }
    >
      <Banner icon="history" title={document.title} message={t('form.versionNotice')} />
      <FileField
        value={selectedFile}
        error={errors.file?.message}
        disabled={isSubmitting}
        onChange={changeFile}
      />
      <ExpiryField control={form.control} name="expiryDate" />
    </DocumentFormLayout>
  );
}
