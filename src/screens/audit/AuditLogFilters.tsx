import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Button, Chip, ListSkeleton, OptionList, Sheet } from '../../components/ui';
import { useFormatters } from '../../hooks/useFormatters';
import { selectToday, useAppSelector } from '../../store';
import { auditApi, type AuditLogFilter } from '../../store/api/auditApi';
import { spacing } from '../../styles';
import { DateRangeFields } from './DateRangeFields';
import { AUDIT_ENTITIES, ENTITY_ICONS } from './entityIcons';
import { LoadErrorState } from './LoadErrorState';

const ANY_VALUE = 'any';

interface AuditLogFiltersProps {
  companyId: string;
  filter: AuditLogFilter;
  onChange: (filter: AuditLogFilter) => void;
}

export function AuditLogFilters({ companyId, filter, onChange }: AuditLogFiltersProps) {
  const { userId, entity, fromDate, toDate } = filter;
  const { t } = useTranslation(['audit', 'common']);
  const { formatShortDate } = useFormatters();
  const today = useAppSelector(selectToday);
  const users = auditApi.useListAuditUsersQuery({ companyId });
  const [openSheet, setOpenSheet] = useState<'user' | 'entity' | 'date'>();
  const closeSheet = () => setOpenSheet(undefined);

  function applyFilter(change: AuditLogFilter) {
    closeSheet();
    onChange({ ...filter, ...change });
  }

  function formatDateLabel() {
    const endLabel = formatShortDate(toDate ?? today, today);
    if (fromDate) {
      return `${formatShortDate(fromDate, today)} – ${endLabel}`;
    }
    return toDate ? t('log.filter.untilDate', { date: endLabel }) : t('log.filter.date');
  }

  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.scroll}
        contentContainerStyle={styles.chips}
      >
        <Chip
          icon="account-outline"
          label={users.data?.items.find(({ id }) => id === userId)?.name ?? t('log.filter.user')}
          selected={userId !== undefined}
          onPress={() => setOpenSheet('user')}
        />
        <Chip
          icon="shape-outline"
          label={entity ? t(`log.entity.${entity}`) : t('log.filter.entity')}
          selected={entity !== undefined}
          onPress={() => setOpenSheet('entity')}
        />
        <Chip
          icon="calendar-outline"
          label={formatDateLabel()}
          selected={(fromDate ?? toDate) !== undefined}
          onPress={() => setOpenSheet('date')}
        />
      </ScrollView>
      <Sheet visible={openSheet === 'user'} title={t('log.filter.user')} onClose={closeSheet}>
        {users.isLoading && <ListSkeleton rowCount={3} />}
        {users.isError && <LoadErrorState error={users.error} onRetry={users.refetch} />}
        {users.isSuccess && (
          <OptionList
            options={[
              { value: ANY_VALUE, label: t('log.filter.anyUser') },
              ...users.data.items.map(({ id, name }) => ({ value: id, label: name })),
            ]}
            value={userId ?? ANY_VALUE}
            onChange={value => applyFilter({ userId: value === ANY_VALUE ? undefined : value })}
          />
        )}
      </Sheet>
      <Sheet visible={openSheet === 'entity'} title={t('log.filter.entity')} onClose={closeSheet}>
        <OptionList
          options={[
            { value: ANY_VALUE, label: t('log.filter.anyEntity'), icon: 'shape-outline' },
            ...AUDIT_ENTITIES.map(value => ({
              value,
              label: t(`log.entity.${value}`),
              icon: ENTITY_ICONS[value],
            })),
          ]}
          value={entity ?? ANY_VALUE}
          onChange={value => applyFilter({ entity: value === ANY_VALUE ? undefined : value })}
        />
      </Sheet>
      <Sheet
        visible={openSheet === 'date'}
        title={t('log.filter.date')}
        onClose={closeSheet}
        footer={
          <>
            <Button label={t('common:actions.done')} onPress={closeSheet} />
            <Button
              variant="secondary"
              label={t('period.anyDate')}
              onPress={() => applyFilter({ fromDate: undefined, toDate: undefined })}
            />
          </>
        }
      >
        <DateRangeFields value={filter} onChange={onChange} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, marginHorizontal: -spacing.gutter },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
});
