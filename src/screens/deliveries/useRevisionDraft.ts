import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import type { DraftSource, DraftState } from '../../components/deliveries/draftSource';
import { createRevisionDraft } from '../../domain/deliveryRevision';
import type { DeliveryInput, PpeFile } from '../../domain/types';
import { useTimeline } from '../../hooks/useTimeline';
import { isOfflineError, useReviseDeliveryMutation } from '../../store/api';

/** Loads an unconfirmed delivery, and the lines that it replaced, from the timeline. */
export function useRevisionDraft(file: PpeFile, source: DraftSource): DraftState {
  const { t } = useTranslation('confirmation');
  const { id: employeeId, companyId } = file.employee;
  const timeline = useTimeline(employeeId);
  const [reviseDelivery] = useReviseDeliveryMutation();

  const unconfirmedDelivery = file.unconfirmedDeliveries.find(
    ({ id }) => source.kind === 'revision' && id === source.deliveryId,
  );
  const deliveries = timeline.items.flatMap(entry => entry.delivery ?? []);
  // A cached timeline can hold an earlier revision than the snapshot.
  const delivery = deliveries.find(
    ({ id, revision }) =>
      id === unconfirmedDelivery?.id && revision >= unconfirmedDelivery.revision,
  );
  const revisionDraft = delivery && createRevisionDraft(delivery, file, deliveries);

  const needsNextPage = unconfirmedDelivery && !revisionDraft && timeline.error === undefined;
  useEffect(() => {
    if (needsNextPage) {
      timeline.loadMore();
    }
  }, [needsNextPage, timeline]);

  if (unconfirmedDelivery === undefined) {
    return { failure: { message: t('noLongerUnconfirmed') } };
  }
  if (delivery === undefined || revisionDraft === undefined) {
    const message = t(isOfflineError(timeline.error) ? 'revise.offline' : 'revise.loadError');
    return timeline.error === undefined ? {} : { failure: { message, retry: timeline.retry } };
  }

  const { id: deliveryId, revision, disputeNote } = delivery;
  async function saveRevision({ deliveredAt, acknowledgementVersion, lines }: DeliveryInput) {
    const deliveryRevisionInput = { revision, deliveredAt, acknowledgementVersion, lines };
    await reviseDelivery({ companyId, deliveryId, deliveryRevisionInput }).unwrap();
    return deliveryId;
  }

  return {
    draft: {
      ...revisionDraft,
      source,
      title: t('revise.title'),
      notice: disputeNote
        ? { title: t('dispute.title'), message: t('dispute.quote', { note: disputeNote }) }
        : undefined,
      deliveredAt: delivery.deliveredAt,
      confirmMethod: 'online',
      serverAction: {
        label: t('revise.submit'),
        offlineMessage: t('revise.offline'),
        savedMessage: t('revise.saved'),
        save: saveRevision,
      },
    },
  };
}
