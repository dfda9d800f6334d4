import { useTranslation } from 'react-i18next';

import { SnapshotList } from '../../components/sync/SnapshotList';
import { SyncBanner } from '../../components/sync/SyncBanner';
import { Avatar, EmptyState, ListRow, Screen, ScreenHeader, Text } from '../../components/ui';
import type { EmployeeDelivery } from '../../domain/dashboard';
import { getCalendarDate } from '../../domain/dates';
import { useFormatters } from '../../hooks/useFormatters';
import type { StaffScreenProps } from '../../navigation/types';
import { selectDashboardLists, selectDueContext, useAppSelector } from '../../store';
import { joinDetails } from '../../utils/joinDetails';

const getDeliveryId = ({ delivery }: EmployeeDelivery) => delivery.id;

export function PendingDeliveriesScreen({ navigation }: StaffScreenProps<'PendingDeliveries'>) {
  const { t } = useTranslation('dashboard');
  const { formatShortDate } = useFormatters();
  const { today, timeZone } = useAppSelector(selectDueContext);
  const { pendingDeliveries } = useAppSelector(selectDashboardLists);

  function renderRow({ employee, delivery }: EmployeeDelivery) {
    const params = { employeeId: employee.id, deliveryId: delivery.id };
    return (
      <ListRow
        testID="pending-delivery-row"
        leading={<Avatar name={employee.name} />}
        title={employee.name}
        subtitle={joinDetails(
          formatShortDate(getCalendarDate(delivery.deliveredAt, timeZone), today),
          delivery.lines.map(line => line.itemName).join(', '),
        )}
        subtitleLineCount={2}
        showChevron
        onPress={() => navigation.navigate('DeliveryDetail', params)}
      />
    );
  }

  const countText = pendingDeliveries.length > 0 && (
    <Text variant="secondary" color="textSecondary">
      {t('pending.deliveryCount', { count: pendingDeliveries.length })}
    </Text>
  );

  return (
    <Screen
      scrollable={false}
      header={
        <ScreenHeader title={t('counts.pending')} onBack={navigation.goBack} action={countText} />
      }
      banner={<SyncBanner />}
    >
      <SnapshotList
        sections={[{ key: 'deliveries', items: pendingDeliveries }]}
        getItemKey={getDeliveryId}
        renderItem={renderRow}
        empty={
          <EmptyState
            icon="draw"
            tone="success"
            title={t('pending.emptyTitle')}
            message={t('pending.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
