import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CertificateAlertRow } from '../../components/alerts/CertificateAlertRow';
import { DocumentAlertRow } from '../../components/alerts/DocumentAlertRow';
import { DueLineRow } from '../../components/alerts/DueLineRow';
import { BatchSelectionButton } from '../../components/batchDelivery/BatchSelectionButton';
import { BatchSelectionFooter } from '../../components/batchDelivery/BatchSelectionFooter';
import { useBatchSelection } from '../../components/batchDelivery/useBatchSelection';
import { PermissionBanner } from '../../components/notifications/PermissionBanner';
import { useLineActions } from '../../components/returns/useLineActions';
import { SyncBanner } from '../../components/sync/SyncBanner';
import {
  Banner,
  CardList,
  EmptyState,
  ErrorState,
  ListSkeleton,
  Screen,
  SegmentedControl,
  TabHeader,
} from '../../components/ui';
import { getAlertTarget } from '../../domain/batchDelivery';
import type { Alert } from '../../domain/types';
import { useFormatters } from '../../hooks/useFormatters';
import { useRefresh } from '../../hooks/useRefresh';
import { selectIsCompanyArchived, selectIsOffline, useAppSelector } from '../../store';
import { useAlertGroups, type UrgencyFilter } from './useAlertGroups';

const URGENCY_FILTERS: UrgencyFilter[] = ['all', 'overdue', 'upcoming'];

const getAlertId = (alert: Alert) => alert.id;

export function AlertsScreen() {
  const { t } = useTranslation(['alerts', 'common']);
  const { formatNumber } = useFormatters();
  const { onRefresh } = useRefresh();
  const { lineActionSheets, ...lineActions } = useLineActions();
  const isArchived = useAppSelector(selectIsCompanyArchived);
  const isOffline = useAppSelector(selectIsOffline);
  const [filter, setFilter] = useState<UrgencyFilter>('all');
  const groups = useAlertGroups(filter);
  const selection = useBatchSelection(
    groups.replacementAlerts.flatMap(alert => getAlertTarget(alert) ?? []),
  );
  const hasAlerts =
    groups.certificateAlerts.length +
      groups.documentAlerts.length +
      groups.replacementAlerts.length >
    0;

  const formatCount = (count?: number) => (count === undefined ? undefined : formatNumber(count));
  const filterOptions = URGENCY_FILTERS.map(value => {
    const label = t(`filters.${value}`);
    const total = groups.getTotalCount(value);
    return { value, label: total === undefined ? label : t('filterWithCount', { label, total }) };
  });

  function renderAlert(alert: Alert) {
    const { employee, refId, itemName, category, dueDate } = alert;
    const rowSelection = selection.getRowSelection(getAlertTarget(alert));
    if (alert.document) {
      return <DocumentAlertRow alert={alert} document={alert.document} selection={rowSelection} />;
    }
    return employee === null || itemName === null || category === null ? (
      <CertificateAlertRow alert={alert} selection={rowSelection} />
    ) : (
      <DueLineRow
        employee={employee}
        line={{ id: refId, itemName, category }}
        dueDate={dueDate}
        actions={lineActions}
        selection={rowSelection}
      />
    );
  }

  function renderEmptyState() {
    if (groups.isLoading) {
      return <ListSkeleton />;
    }
    if (groups.hasError) {
      return (
        <ErrorState title={t('loadFailed')} message={t('loadFailedMessage')} onRetry={onRefresh} />
      );
    }
    return (
      <EmptyState
        icon="bell-check-outline"
        satelliteIcons={['hard-hat', 'certificate-outline']}
        tone="success"
        title={t('empty.title')}
        message={t(`empty.${isArchived ? 'archived' : filter}`)}
      />
    );
  }

  const errorBanner = hasAlerts && groups.hasError && !isOffline && (
    <Banner
      tone="danger"
      message={t('incomplete')}
      action={{ label: t('common:actions.retry'), onPress: onRefresh }}
    />
  );

  return (
    <Screen
      scrollable={false}
      header={
        <TabHeader title={t('title')} action={<BatchSelectionButton selection={selection} />} />
      }
      footer={selection.isActive && <BatchSelectionFooter selection={selection} />}
      banner={
        <>
          {errorBanner || <SyncBanner />}
          <PermissionBanner />
        </>
      }
      toolbar={
        <SegmentedControl
          accessibilityLabel={t('urgencyFilter')}
          options={filterOptions}
          value={filter}
          onChange={setFilter}
        />
      }
    >
      <CardList
        // A new list starts at its first row.
        key={filter}
        testID="alert-list"
        sections={[
          {
            key: 'certificates',
            title: t('certificates'),
            detail: formatCount(groups.certificateCount),
            items: groups.certificateAlerts,
          },
          {
            key: 'documents',
            title: t('documents'),
            detail: formatCount(groups.documentCount),
            items: groups.documentAlerts,
          },
          {
            key: 'replacements',
            title: t('replacements'),
            detail: formatCount(groups.replacementCount),
            items: groups.replacementAlerts,
          },
        ]}
        getItemKey={getAlertId}
        renderItem={renderAlert}
        empty={renderEmptyState()}
        footer={groups.isLoadingMore && <ListSkeleton rowCount={2} />}
        onRefresh={onRefresh}
        onEndReached={groups.loadMore}
      />
      {lineActionSheets}
    </Screen>
  );
}
