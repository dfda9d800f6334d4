import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { UnconfirmedDeliveryRow } from '../../components/confirmation/UnconfirmedDeliveryRow';
import { SnapshotList } from '../../components/sync/SnapshotList';
import { SyncBanner } from '../../components/sync/SyncBanner';
import { EmptyState, Screen, ScreenHeader, SegmentedControl } from '../../components/ui';
import type { EmployeeDelivery } from '../../domain/dashboard';
import type { StaffScreenProps } from '../../navigation/types';
import { selectDashboardLists, useAppSelector } from '../../store';

const STATES = ['pending', 'disputed'] as const;

const getDeliveryId = ({ delivery }: EmployeeDelivery) => delivery.id;
const renderRow = (item: EmployeeDelivery) => (
  <UnconfirmedDeliveryRow {...item} heading="employee" />
);

export function PendingDeliveriesScreen({ navigation }: StaffScreenProps<'PendingDeliveries'>) {
  const { t } = useTranslation('confirmation');
  const { pendingDeliveries, disputedDeliveries } = useAppSelector(selectDashboardLists);
  const [state, setState] = useState<(typeof STATES)[number]>('pending');
  const deliveriesByState = { pending: pendingDeliveries, disputed: disputedDeliveries };

  return (
    <Screen
      scrollable={false}
      header={<ScreenHeader title={t('list.title')} onBack={navigation.goBack} />}
      banner={<SyncBanner />}
      toolbar={
        <SegmentedControl
          accessibilityLabel={t('list.filter')}
          options={STATES.map(value => ({
            value,
            label: t(`list.${value}.label`, { count: deliveriesByState[value].length }),
          }))}
          value={state}
          onChange={setState}
        />
      }
    >
      <SnapshotList
        key={state}
        sections={[{ key: state, items: deliveriesByState[state] }]}
        getItemKey={getDeliveryId}
        renderItem={renderRow}
        empty={
          <EmptyState
            icon={state === 'pending' ? 'draw' : 'message-check-outline'}
            tone="success"
            title={t(`list.${state}.emptyTitle`)}
            message={t(`list.${state}.emptyMessage`)}
          />
        }
      />
    </Screen>
  );
}
