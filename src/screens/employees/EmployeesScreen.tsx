import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BatchSelectionButton } from '../../components/batchDelivery/BatchSelectionButton';
import { BatchSelectionFooter } from '../../components/batchDelivery/BatchSelectionFooter';
import { useBatchSelection } from '../../components/batchDelivery/useBatchSelection';
import { ScanButton } from '../../components/badges/ScanButton';
import { SyncBanner } from '../../components/sync/SyncBanner';
import { Button, ChipGroup, IconButton, Screen, SearchField, TabHeader } from '../../components/ui';
import { getEmployeeTarget } from '../../domain/batchDelivery';
import { countEmployeesByStatus, type StatusFilter } from '../../domain/employeeRoster';
import { useEmployeeSearch } from '../../hooks/useEmployeeSearch';
import type { StaffTabProps } from '../../navigation/types';
import { selectEmployeeCounts, selectIsCompanyArchived, useAppSelector } from '../../store';
import { useIsCompactLayout } from '../../styles';
import { EmployeeList } from './EmployeeList';
import { EmployeeListEmptyState } from './EmployeeListEmptyState';

const STATUS_FILTERS: StatusFilter[] = ['active', 'on_leave', 'terminated', 'all'];

export function EmployeesScreen({ navigation, route }: StaffTabProps<'Employees'>) {
  const { t } = useTranslation('employees');
  const hasEmployees = useAppSelector(selectEmployeeCounts).all > 0;
  const isArchived = useAppSelector(selectIsCompanyArchived);
  const [query, setQuery] = useState('');
  const [selectedStatus, setSelectedStatus] = useState<StatusFilter | null>(null);
  const [appliedParams, setAppliedParams] = useState(route.params);

  // Each navigation with a status passes a new params object, which resets the search and the chips.
  if (route.params !== appliedParams) {
    setAppliedParams(route.params);
    setQuery('');
    setSelectedStatus(null);
  }

  // Until a chip is selected, a search covers every status.
  const defaultStatus = route.params?.status ?? 'active';
  const status = selectedStatus ?? (query.trim() === '' ? defaultStatus : 'all');
  const files = useEmployeeSearch(query, status);
  const matchingFiles = useEmployeeSearch(query, 'all');
  const counts = useMemo(() => countEmployeesByStatus(matchingFiles), [matchingFiles]);
  const selection = useBatchSelection(
    useMemo(() => files.flatMap(file => getEmployeeTarget(file.employee) ?? []), [files]),
  );

  const addProps = {
    icon: 'plus',
    label: t('addAction'),
    onPress: () => navigation.navigate('EmployeeForm'),
  } as const;
  const addButton = useIsCompactLayout() ? (
    <IconButton variant="tinted" {...addProps} />
  ) : (
    <Button size="small" {...addProps} />
  );
  const toolbar = (
    <>
      <SearchField
        testID="employee-search"
        placeholder={t('searchPlaceholder')}
        value={query}
        onChangeText={setQuery}
        trailingAction={
          <ScanButton
            onPress={() => navigation.navigate('BadgeScan', { destination: 'PpeFile' })}
          />
        }
      />
      <ChipGroup
        layout="scroll"
        accessibilityLabel={t('statusFilter')}
        options={STATUS_FILTERS.map(value => ({
          value,
          label: t('filterWithCount', { label: t(`filters.${value}`), total: counts[value] }),
        }))}
        value={status}
        onChange={setSelectedStatus}
      />
    </>
  );

  return (
    <Screen
      scrollable={false}
      header={
        <TabHeader
          title={t('title')}
          action={
            <>
              <BatchSelectionButton isIconOnly selection={selection} />
              {!isArchived && !selection.isActive && addButton}
            </>
          }
        />
      }
      footer={selection.isActive && <BatchSelectionFooter selection={selection} />}
      banner={<SyncBanner />}
      toolbar={hasEmployees && toolbar}
    >
      <EmployeeList
        // A new list starts at its first row.
        key={status}
        files={files}
        selection={selection}
        onSelect={employeeId => navigation.navigate('PpeFile', { employeeId })}
        empty={
          <EmployeeListEmptyState
            query={query}
            status={status === 'all' ? defaultStatus : status}
            onShowAll={counts.all > 0 ? () => setSelectedStatus('all') : undefined}
          />
        }
      />
    </Screen>
  );
}
