import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SnapshotList } from '../../components/sync/SnapshotList';
import { SyncBanner } from '../../components/sync/SyncBanner';
import { Banner, EmptyState, Screen, ScreenHeader, SegmentedControl } from '../../components/ui';
import type { CoverageRecord } from '../../domain/coverage';
import type { StaffScreenProps } from '../../navigation/types';
import { selectCanAdminister, selectCoverageLists, useAppSelector } from '../../store';
import { CoverageRow } from './CoverageRow';

const STATUSES = ['unequipped', 'no_kit'] as const;

const getEmployeeId = ({ employee }: CoverageRecord) => employee.id;
const renderRow = (record: CoverageRecord) => <CoverageRow {...record} />;

export function CoverageScreen({ navigation }: StaffScreenProps<'Coverage'>) {
  const { t } = useTranslation('coverage');
  const lists = useAppSelector(selectCoverageLists);
  const canAdminister = useAppSelector(selectCanAdminister);
  const [status, setStatus] = useState(
    () => STATUSES.find(candidate => lists[candidate].length > 0) ?? 'unequipped',
  );
  const sections = useMemo(() => [{ key: status, items: lists[status] }], [lists, status]);

  const noKitBanner = status === 'no_kit' && lists.no_kit.length > 0 && (
    <Banner
      message={t('list.noKitNotice')}
      action={
        canAdminister
          ? {
              label: t('list.openKits'),
              onPress: () => navigation.navigate('Kits', { filter: 'unassigned' }),
            }
          : undefined
      }
    />
  );

  return (
    <Screen
      scrollable={false}
      header={<ScreenHeader title={t('list.title')} onBack={navigation.goBack} />}
      banner={<SyncBanner />}
      toolbar={
        <SegmentedControl
          accessibilityLabel={t('list.filter')}
          options={STATUSES.map(value => ({
            value,
            label: t(`list.${value}.label`, { total: lists[value].length }),
          }))}
          value={status}
          onChange={setStatus}
        />
      }
    >
      <SnapshotList
        key={status}
        sections={sections}
        header={noKitBanner}
        getItemKey={getEmployeeId}
        renderItem={renderRow}
        empty={
          <EmptyState
            icon="shield-check-outline"
            tone="success"
            title={t(`list.${status}.emptyTitle`)}
            message={t(`list.${status}.emptyMessage`)}
          />
        }
      />
    </Screen>
  );
}
