import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SyncBanner } from '../../components/sync/SyncBanner';
import {
  Banner,
  Button,
  EmptyState,
  ErrorState,
  ListSkeleton,
  Screen,
  ScreenHeader,
  SegmentedControl,
} from '../../components/ui';
import type { StaffScreenProps } from '../../navigation/types';
import { selectCanAdminister, useAppSelector } from '../../store';
import { KitList } from './KitList';
import { UnassignedJobTitleList } from './UnassignedJobTitleList';
import { useJobTitleOptions } from './useJobTitleOptions';

const FILTERS = ['kits', 'unassigned'] as const;

export function KitsScreen({ navigation, route }: StaffScreenProps<'Kits'>) {
  const { t } = useTranslation(['kits', 'common']);
  const canAdminister = useAppSelector(selectCanAdminister);
  const { options, isLoaded, isError, refetch } = useJobTitleOptions();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>(route.params?.filter ?? 'kits');
  const unassignedTitles = options.filter(title => !title.kit && title.employeeCount > 0);

  function renderUnassignedEmptyState() {
    if (isLoaded) {
      return (
        <EmptyState
          icon="shield-check-outline"
          tone="success"
          title={t('unassigned.emptyTitle')}
          message={t('unassigned.emptyMessage')}
        />
      );
    }
    return isError ? <ErrorState onRetry={refetch} /> : <ListSkeleton />;
  }

  const unassignedBanner = unassignedTitles.length > 0 && (
    <Banner
      tone="warning"
      icon="alert-outline"
      message={t('unassigned.notice', { count: unassignedTitles.length })}
      action={{
        label: t('unassigned.review'),
        isShort: true,
        onPress: () => setFilter('unassigned'),
      }}
    />
  );
  const addButton = canAdminister && (
    <Button
      size="small"
      icon="plus"
      label={t('common:actions.add')}
      accessibilityLabel={t('list.add')}
      onPress={() => navigation.navigate('Kit', {})}
    />
  );

  return (
    <Screen
      scrollable={false}
      header={<ScreenHeader title={t('title')} onBack={navigation.goBack} action={addButton} />}
      banner={<SyncBanner />}
      toolbar={
        <SegmentedControl
          accessibilityLabel={t('list.filter')}
          options={FILTERS.map(value => ({ value, label: t(`list.filters.${value}`) }))}
          value={filter}
          onChange={setFilter}
        />
      }
    >
      {filter === 'kits' ? (
        <KitList jobTitles={isLoaded ? options : undefined} header={unassignedBanner} />
      ) : (
        <UnassignedJobTitleList jobTitles={unassignedTitles} empty={renderUnassignedEmptyState()} />
      )}
    </Screen>
  );
}
