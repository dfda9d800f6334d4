import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { CategoryTile } from '../../components/ppe/CategoryTile';
import { useLineActions } from '../../components/returns/useLineActions';
import { useLineDescription } from '../../components/returns/useLineDescription';
import { SnapshotList } from '../../components/sync/SnapshotList';
import { SyncBanner } from '../../components/sync/SyncBanner';
import { EmptyState, IconButton, ListRow, Screen, ScreenHeader } from '../../components/ui';
import type { EmployeeLine } from '../../domain/dashboard';
import type { StaffScreenProps } from '../../navigation/types';
import { selectIsCompanyArchived, selectUnreturnedLines, useAppSelector } from '../../store';

const getLineId = ({ line }: EmployeeLine) => line.id;

export function NotReturnedScreen({ navigation }: StaffScreenProps<'NotReturned'>) {
  const { t } = useTranslation(['status', 'common', 'alerts']);
  const { openReturn, lineActionSheets } = useLineActions();
  const describeLine = useLineDescription();
  const isArchived = useAppSelector(selectIsCompanyArchived);
  const groups = useAppSelector(selectUnreturnedLines);
  const sections = useMemo(
    () =>
      groups.map(({ employee, lines }) => ({
        key: employee.id,
        title: employee.name,
        detail: t('common:itemCount', { count: lines.length }),
        items: lines.map(line => ({ employee, line })),
      })),
    [groups, t],
  );

  const renderLine = ({ employee, line }: EmployeeLine) => (
    <ListRow
      testID="unreturned-line-row"
      leading={<CategoryTile category={line.category} dueStatus="overdue" />}
      title={line.itemName}
      subtitle={describeLine(line)}
      onPress={() => navigation.navigate('PpeFile', { employeeId: employee.id })}
      trailingAction={
        !isArchived && (
          <IconButton
            variant="tinted"
            icon="keyboard-return"
            label={t('alerts:return', { itemName: line.itemName, employeeName: employee.name })}
            onPress={() => openReturn({ employeeId: employee.id, lineId: line.id })}
          />
        )
      }
    />
  );

  return (
    <Screen
      scrollable={false}
      header={<ScreenHeader title={t('notReturned.title')} onBack={navigation.goBack} />}
      banner={<SyncBanner />}
    >
      <SnapshotList
        sections={sections}
        getItemKey={getLineId}
        renderItem={renderLine}
        empty={
          <EmptyState
            icon="package-variant-closed-check"
            tone="success"
            title={t('notReturned.emptyTitle')}
            message={t('notReturned.emptyMessage')}
          />
        }
      />
      {lineActionSheets}
    </Screen>
  );
}
