import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { showFormError } from '../../components/form';
import { Button, showToast } from '../../components/ui';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import type { StaffScreenProps } from '../../navigation/types';
import { ExpiryField, TitleField, TypeField } from './documentFields';
import { DocumentFormLayout } from './DocumentFormLayout';
import { createDetailsSchema } from './documentSchemas';
import { useDocumentUpdate } from './useDocumentUpdate';

export function DocumentEditScreen({ navigation, route }: StaffScreenProps<'DocumentEdit'>) {
  const { t } = useTranslation(['documents', 'common']);
  const { title, type, expiryDate } = route.params.document;
  const updateDocument = useDocumentUpdate(route.params.document);
  const form = useForm({
    resolver: zodResolver(createDetailsSchema(t)),
    defaultValues: { title, type, expiryDate },
  });
  const { allowRemoval, discardSheetProps } = useDiscardConfirmation(form.formState.isDirty);

  const submitForm = form.handleSubmit(async details => {
    try {
      await updateDocument(details);
      showToast({ tone: 'success', message: t('form.saved') });
      allowRemoval();
      navigation.goBack();
    } catch (error) {
      showFormError(form, error);
    }
  });

  return (
    <DocumentFormLayout
      title={t('form.editTitle')}
      discardSheetProps={discardSheetProps}
      footer={<Button label={t('common:actions.save')} onPress={() => submitForm()} />}
    >
      <TitleField control={form.control} name="title" />
      <TypeField control={form.control} name="type" />
      <ExpiryField control={form.control} name="expiryDate" />
    </DocumentFormLayout>
  );
}
