import { useCallback, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import type { PpeFile } from '../../domain/types';
import { selectIsOffline, selectQueueEntry, useAppSelector } from '../../store';
import { useCreateConfirmationLinkMutation, useLazyGetDeliveryQuery } from '../../store/api';
import { showToast } from '../ui';

/**
 * Issues a link once the server has stored the delivery. Calls `onSettled` when the delivery is
 * no longer pending.
 */
export function useConfirmationLink(file: PpeFile, deliveryId: string, onSettled: () => void) {
  const { t } = useTranslation('confirmation');
  const { companyId, name } = file.employee;
  const [createLink, { data: link, error }] = useCreateConfirmationLinkMutation();
  const [fetchDelivery] = useLazyGetDeliveryQuery();
  const isOffline = useAppSelector(selectIsOffline);
  const isQueued = useAppSelector(
    state => selectQueueEntry(state, deliveryId)?.state.status === 'pending',
  );
  const isPending = file.unconfirmedDeliveries.some(
    ({ id, confirmState }) => id === deliveryId && confirmState === 'pending',
  );

  const requestLink = useCallback(() => {
    createLink({ companyId, deliveryId });
  }, [createLink, companyId, deliveryId]);

  const needsLink = link === undefined && isPending && !isQueued && !isOffline;
  useEffect(() => {
    if (needsLink) {
      requestLink();
    }
  }, [needsLink, requestLink]);

  const reportOutcome = useEffectEvent(async () => {
    // The snapshot does not tell a confirmed delivery from a voided one.
    const { data: delivery } = await fetchDelivery({ companyId, deliveryId });
    onSettled();
    if (delivery?.confirmState === 'confirmed') {
      showToast({ tone: 'success', message: t('link.confirmed', { name }) });
    } else if (delivery?.confirmState === 'disputed') {
      showToast({ tone: 'info', message: t('link.disputed', { name }) });
    }
  });
  useEffect(() => {
    if (!isPending) {
      reportOutcome();
    }
  }, [isPending]);

  return { link, error, isOffline, requestLink };
}
