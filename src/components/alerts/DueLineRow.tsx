import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { AlertEmployee, CalendarDate, LineInUse } from '../../domain/types';
import { useFormatters } from '../../hooks/useFormatters';
import { selectIsCompanyArchived, useAppSelector } from '../../store';
import { useIsCompactLayout } from '../../styles';
import { CategoryTile } from '../ppe/CategoryTile';
import type { useLineActions } from '../returns/useLineActions';
import { IconButton, ListRow, Text, type RowSelection } from '../ui';
import { useDueDate } from './useDueDate';

interface DueLineRowProps {
  employee: AlertEmployee;
  line: Pick<LineInUse, 'id' | 'itemName' | 'category'>;
  dueDate: CalendarDate;
  actions: Pick<ReturnType<typeof useLineActions>, 'openReplacement' | 'openReturn'>;
  selection?: RowSelection;
}

/** Opens the PPE file. Its button replaces the line, or returns it from a terminated employee. */
export function DueLineRow({ employee, line, dueDate, actions, selection }: DueLineRowProps) {
  const { t } = useTranslation('alerts');
  const navigation = useNavigation();
  const { formatInlineDuePhrase } = useFormatters();
  const isCompact = useIsCompactLayout();
  const isArchived = useAppSelector(selectIsCompanyArchived);
  const { daysLeft, status, tone } = useDueDate(dueDate);
  const isTerminated = employee.status === 'terminated';
  const openAction = isTerminated ? actions.openReturn : actions.openReplacement;
  const names = { itemName: line.itemName, employeeName: employee.name };

  return (
    <ListRow
      testID="due-line-row"
      leading={
        <CategoryTile category={line.category} dueStatus={isTerminated ? 'overdue' : status} />
      }
      title={employee.name}
      subtitle={
        <>
          {line.itemName}
          {isCompact ? '\n' : ' · '}
          <Text variant="secondary" weight="medium" color={isTerminated ? 'danger' : tone}>
            {isTerminated ? t('notReturned') : formatInlineDuePhrase(daysLeft)}
          </Text>
        </>
      }
      onPress={() => navigation.navigate('PpeFile', { employeeId: employee.id })}
      selection={selection}
      trailingAction={
        !isArchived &&
        !selection && (
          <IconButton
            variant="tinted"
            icon={isTerminated ? 'keyboard-return' : 'swap-horizontal'}
            label={t(isTerminated ? 'return' : 'replace', names)}
            onPress={() => openAction({ employeeId: employee.id, lineId: line.id })}
          />
        )
      }
    />
  );
}
