import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showErrorToast } from '../../components/form';
import { Banner, Button, showToast } from '../../components/ui';
import type { Company, UnconfirmedDelivery } from '../../domain/types';
import { selectCurrentUser, selectIsOffline, useAppSelector } from '../../store';
import { useConfirmDeliveryMutation } from '../../store/api';
import { DisputeSheet } from './DisputeSheet';

interface ConfirmationActionsProps {
  company: Pick<Company, 'id' | 'archived'>;
  delivery: Pick<UnconfirmedDelivery, 'id' | 'revision' | 'recordedBy'>;
}

/** Confirms or disputes the displayed revision of a pending delivery, or says why it cannot. */
export function ConfirmationActions({ company, delivery }: ConfirmationActionsProps) {
  const { t } = useTranslation('myPpe');
  const user = useAppSelector(selectCurrentUser);
  const isOffline = useAppSelector(selectIsOffline);
  const [confirmDelivery, confirmation] = useConfirmDeliveryMutation();
  /** The revision that was displayed when the sheet opened, or null while it is closed. */
  const [disputedRevision, setDisputedRevision] = useState<number | null>(null);
  const deliveryKey = { companyId: company.id, deliveryId: delivery.id };
  const { revision } = delivery;

  async function confirmReceipt() {
    try {
      await confirmDelivery({ ...deliveryKey, confirmationInput: { revision } }).unwrap();
      showToast({ tone: 'success', message: t('pending.confirmed') });
    } catch (error) {
      showErrorToast(error);
    }
  }

  if (company.archived) {
    return <Banner tone="neutral" icon="archive-outline" message={t('pending.archivedCompany')} />;
  }
  if (delivery.recordedBy.id === user?.id) {
    return <Banner tone="neutral" icon="draw" message={t('pending.recordedBySelf')} />;
  }
  return (
    <>
      {isOffline && (
        <Banner tone="neutral" icon="cloud-off-outline" message={t('pending.offline')} />
      )}
      <Button
        label={t('pending.confirm')}
        disabled={isOffline || confirmation.isSuccess}
        onPress={confirmReceipt}
      />
      <Button
        variant="secondary"
        size="medium"
        label={t('dispute.action')}
        disabled={isOffline || confirmation.isLoading || confirmation.isSuccess}
        onPress={() => setDisputedRevision(revision)}
      />
      <DisputeSheet
        {...deliveryKey}
        revision={disputedRevision}
        onClose={() => setDisputedRevision(null)}
      />
    </>
  );
}
