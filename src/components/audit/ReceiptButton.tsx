import { useTranslation } from 'react-i18next';

import { getUnsentState } from '../../domain/history';
import { getSignatureEntryId } from '../../domain/queueEntry';
import type { Employee } from '../../domain/types';
import { useFileSharing } from '../../hooks/useFileSharing';
import { selectIsOffline, selectQueueEntry, useAppSelector } from '../../store';
import { Button, showToast } from '../ui';

interface ReceiptButtonProps {
  employee: Employee;
  deliveryId: string;
}

/** A header action. Renders nothing until the server has the delivery and its signature. */
export function ReceiptButton({ employee, deliveryId }: ReceiptButtonProps) {
  const { t } = useTranslation('audit');
  const { shareFile } = useFileSharing();
  const isOffline = useAppSelector(selectIsOffline);
  const isUnsent = useAppSelector(state =>
    [deliveryId, getSignatureEntryId(deliveryId)]
      .map(entryId => selectQueueEntry(state, entryId))
      .some(entry => entry && getUnsentState(entry)),
  );

  const shareReceipt = () =>
    isOffline
      ? showToast({ tone: 'warning', message: t('pdf.connectionRequired') })
      : shareFile({
          url: `/companies/${employee.companyId}/deliveries/${deliveryId}/receipt.pdf`,
          title: t('pdf.receiptFileName', { name: employee.name }),
          extension: 'pdf',
        });

  return (
    !isUnsent && (
      <Button
        variant="secondary"
        size="small"
        icon="file-pdf-box"
        label={t('pdf.receipt')}
        onPress={shareReceipt}
      />
    )
  );
}
