import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SyncBanner } from '../../components/sync/SyncBanner';
import { Button, EmptyState, Screen, ScreenHeader } from '../../components/ui';
import { groupByCalendarDate } from '../../domain/dates';
import type { AuditEntry } from '../../domain/types';
import { useFormatters } from '../../hooks/useFormatters';
import { usePagedList } from '../../hooks/usePagedList';
import type { StaffScreenProps } from '../../navigation/types';
import { selectTimeZone, selectToday, useAppSelector } from '../../store';
import { auditApi, type AuditLogFilter } from '../../store/api/auditApi';
import { AuditEntryRow } from './AuditEntryRow';
import { AuditLogFilters } from './AuditLogFilters';
import { PagedCardList } from './PagedCardList';
import { useCompanyId } from './useCompanyId';
import { useRecordOpener } from './useRecordOpener';

const getEntryKey = ({ sequence }: AuditEntry) => String(sequence);

export function AuditLogScreen({ navigation }: StaffScreenProps<'AuditLog'>) {
  const { t } = useTranslation(['audit', 'common']);
  const { formatDate } = useFormatters();
  const companyId = useCompanyId();
  const timeZone = useAppSelector(selectTimeZone);
  const today = useAppSelector(selectToday);
  const [filter, setFilter] = useState<AuditLogFilter>({});
  const entries = usePagedList(
    auditApi.useListAuditEntryPagesInfiniteQuery({ companyId, ...filter }),
  );
  const getOpenHandler = useRecordOpener(companyId);

  const sections = useMemo(
    () =>
      Array.from(groupByCalendarDate(entries.items, timeZone), ([date, items]) => ({
        key: date,
        title: date === today ? t('common:today') : formatDate(date),
        items,
      })),
    [entries.items, formatDate, t, timeZone, today],
  );

  return (
    <Screen
      scrollable={false}
      header={<ScreenHeader title={t('log.title')} onBack={navigation.goBack} />}
      banner={<SyncBanner />}
      toolbar={<AuditLogFilters companyId={companyId} filter={filter} onChange={setFilter} />}
      footer={
        <Button
          testID="verify-records"
          icon="shield-check-outline"
          label={t('verification.title')}
          onPress={() => navigation.navigate('AuditVerification')}
        />
      }
    >
      <PagedCardList
        list={entries}
        sections={sections}
        getItemKey={getEntryKey}
        renderItem={entry => (
          <AuditEntryRow entry={entry} timeZone={timeZone} onPress={getOpenHandler(entry.target)} />
        )}
        empty={
          <EmptyState
            icon="text-box-search-outline"
            tone="neutral"
            title={t('log.empty')}
            secondaryAction={{ label: t('log.filter.clear'), onPress: () => setFilter({}) }}
          />
        }
      />
    </Screen>
  );
}
