import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/ui';
import { getEmployeeSummary, type EmployeeSummaryKind } from '../../domain/employeeSummary';
import type { PpeFile } from '../../domain/types';
import { selectDueContext, selectEmployeeKit, useAppSelector } from '../../store';
import type { Tone } from '../../styles';

const SUMMARY_TONES: Record<EmployeeSummaryKind, Tone> = {
  disputed: 'warning',
  notReturned: 'danger',
  overdue: 'danger',
  missing: 'danger',
  pending: 'neutral',
  dueSoon: 'warning',
  upToDate: 'success',
  noPpe: 'neutral',
};

export function EmployeeSummaryBadge({ file }: { file: PpeFile }) {
  const { t } = useTranslation('employees');
  const kit = useAppSelector(state => selectEmployeeKit(state, file.employee.id));
  const { kind, count } = getEmployeeSummary(file, useAppSelector(selectDueContext), kit);
  return (
    <Badge
      label={t(`summary.${kind}`, { count })}
      tone={SUMMARY_TONES[kind]}
      icon={kind === 'upToDate' ? 'check' : undefined}
    />
  );
}
