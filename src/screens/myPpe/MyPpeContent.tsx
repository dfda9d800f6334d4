import { useTranslation } from 'react-i18next';

import { LineRow } from '../../components/ppeFile/LineRow';
import { CardGroup, EmptyState, SectionHeader } from '../../components/ui';
import { getCalendarDate } from '../../domain/dates';
import { createDueContext } from '../../domain/dueState';
import { sortLinesByDueDate } from '../../domain/lines';
import { selectReferenceTime, useAppSelector } from '../../store';
import { DisputedDeliveryRow } from './DisputedDeliveryRow';
import { PendingDeliveryCard } from './PendingDeliveryCard';
import type { MyRecord } from './useMyRecord';

interface MyPpeContentProps extends MyRecord {
  onOpenDelivery: (deliveryId: string) => void;
}

export function MyPpeContent({ company, file, onOpenDelivery }: MyPpeContentProps) {
  const { t } = useTranslation(['myPpe', 'ppeFile', 'common']);
  const { timeZone, alertLeadDays } = company;
  const today = getCalendarDate(useAppSelector(selectReferenceTime), timeZone);
  // An employee cannot read the catalog, so the company's lead days apply to every line.
  const dueContext = createDueContext({ today, timeZone, alertLeadDays, ppeItems: [] });
  const deliveries = file.unconfirmedDeliveries;
  const pendingDeliveries = deliveries.filter(({ confirmState }) => confirmState === 'pending');
  const disputedDeliveries = deliveries.filter(({ confirmState }) => confirmState === 'disputed');
  const lines = file.linesInUse.filter(
    line => !deliveries.some(({ id }) => id === line.deliveryId),
  );

  if (deliveries.length === 0 && lines.length === 0) {
    return (
      <EmptyState
        icon="hard-hat"
        satelliteIcons={['safety-goggles', 'hand-back-right']}
        title={t('empty.title')}
        message={t('empty.message', { name: company.name })}
      />
    );
  }
  return (
    <>
      {pendingDeliveries.map(delivery => (
        <PendingDeliveryCard key={delivery.id} {...{ company, delivery, today }} />
      ))}
      {disputedDeliveries.length > 0 && (
        <>
          <SectionHeader title={t('disputed.title')} />
          <CardGroup testID="disputed-deliveries">
            {disputedDeliveries.map(delivery => (
              <DisputedDeliveryRow
                key={delivery.id}
                delivery={delivery}
                onPress={() => onOpenDelivery(delivery.id)}
              />
            ))}
          </CardGroup>
        </>
      )}
      {lines.length > 0 && (
        <>
          <SectionHeader
            title={t('ppeFile:inUse.title')}
            detail={t('common:itemCount', { count: lines.length })}
          />
          <CardGroup testID="lines-in-use">
            {sortLinesByDueDate(lines).map(line => (
              <LineRow
                key={line.id}
                line={line}
                dueContext={dueContext}
                onPress={() => onOpenDelivery(line.deliveryId)}
              />
            ))}
          </CardGroup>
        </>
      )}
    </>
  );
}
