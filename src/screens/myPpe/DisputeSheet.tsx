import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormTextField, getErrorMessage, showErrorToast } from '../../components/form';
import { Button, Sheet, showToast, Text } from '../../components/ui';
import { MAX_NOTE_LENGTH } from '../../domain/limits';
import { isApiError, useDisputeDeliveryMutation } from '../../store/api';

interface DisputeSheetProps {
  companyId: string;
  deliveryId: string;
  /** Null closes the sheet. The note is kept for the next time it opens. */
  revision: number | null;
  onClose: () => void;
}

export function DisputeSheet({ companyId, deliveryId, revision, onClose }: DisputeSheetProps) {
  const { t } = useTranslation('myPpe');
  const [disputeDelivery] = useDisputeDeliveryMutation();
  const form = useForm({
    resolver: zodResolver(z.object({ note: z.string().trim().min(1, t('dispute.noteRequired')) })),
    defaultValues: { note: '' },
  });

  const submitNote = form.handleSubmit(async ({ note }) => {
    if (revision === null) {
      return;
    }
    try {
      await disputeDelivery({ companyId, deliveryId, disputeInput: { revision, note } }).unwrap();
      showToast({ tone: 'success', message: t('dispute.sent') });
      onClose();
    } catch (error) {
      if (isApiError(error) && error.status === 409) {
        // The delivery changed, and the sheet would cover its new content.
        showErrorToast(error);
        onClose();
      } else {
        form.setError('note', { message: getErrorMessage(error) });
      }
    }
  });

  return (
    <Sheet
      visible={revision !== null}
      title={t('dispute.action')}
      onClose={onClose}
      footer={<Button label={t('dispute.submit')} onPress={submitNote} />}
    >
      <Text color="textSecondary">{t('dispute.explanation')}</Text>
      <FormTextField
        control={form.control}
        name="note"
        label={t('dispute.note')}
        placeholder={t('dispute.placeholder')}
        maxLength={MAX_NOTE_LENGTH}
        multiline
      />
    </Sheet>
  );
}
