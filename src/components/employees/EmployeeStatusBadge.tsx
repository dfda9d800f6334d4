import { useTranslation } from 'react-i18next';

import type { EmployeeStatus } from '../../domain/types';
import type { Tone } from '../../styles';
import { Badge } from '../ui';

const STATUS_TONES: Record<EmployeeStatus, Tone> = {
  active: 'success',
  on_leave: 'warning',
  terminated: 'neutral',
};

export function EmployeeStatusBadge({ status }: { status: EmployeeStatus }) {
  const { t } = useTranslation('domain');
  return <Badge label={t(`employeeStatus.${status}`)} tone={STATUS_TONES[status]} />;
}
