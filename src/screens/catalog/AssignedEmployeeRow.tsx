import { useTranslation } from 'react-i18next';

import { EmployeeStatusBadge } from '../../components/employees/EmployeeStatusBadge';
import { DUE_TONES } from '../../components/ppe/dueTones';
import { Avatar, Badge, ListRow } from '../../components/ui';
import type { EmployeeLine } from '../../domain/dashboard';
import { getLineDueState } from '../../domain/dueState';
import { useFormatters } from '../../hooks/useFormatters';
import { selectDueContext, useAppSelector } from '../../store';
import { joinDetails } from '../../utils/joinDetails';

export function AssignedEmployeeRow({
  employee,
  line,
  onPress,
}: EmployeeLine & { onPress: () => void }) {
  const { t } = useTranslation('catalog');
  const { formatDuePhrase } = useFormatters();
  const dueState = getLineDueState(line, useAppSelector(selectDueContext));
  const dueBadge = dueState.status !== 'none' && (
    <Badge tone={DUE_TONES[dueState.status]} label={formatDuePhrase(dueState.daysLeft)} />
  );

  return (
    <ListRow
      leading={<Avatar name={employee.name} />}
      title={employee.name}
      subtitle={joinDetails(
        employee.registrationNo,
        t('detail.quantity', { count: line.remainingQuantity }),
        line.size && t('detail.size', { size: line.size }),
      )}
      badge={
        employee.status === 'terminated' ? (
          <EmployeeStatusBadge status={employee.status} />
        ) : (
          dueBadge
        )
      }
      onPress={onPress}
    />
  );
}
