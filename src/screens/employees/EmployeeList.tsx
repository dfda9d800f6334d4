import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { BatchSelection } from '../../components/batchDelivery/useBatchSelection';
import { SnapshotList } from '../../components/sync/SnapshotList';
import { Avatar, ListRow } from '../../components/ui';
import { getEmployeeTarget } from '../../domain/batchDelivery';
import type { PpeFile } from '../../domain/types';
import { joinDetails } from '../../utils/joinDetails';
import { EmployeeSummaryBadge } from './EmployeeSummaryBadge';

interface EmployeeListProps {
  files: PpeFile[];
  empty: ReactElement;
  selection?: BatchSelection;
  onSelect: (employeeId: string) => void;
}

const getEmployeeId = (file: PpeFile) => file.employee.id;

export function EmployeeList({ files, empty, selection, onSelect }: EmployeeListProps) {
  const { t } = useTranslation('domain');
  const sections = useMemo(() => [{ key: 'employees', items: files }], [files]);

  function renderRow(file: PpeFile) {
    const { id, name, registrationNo, jobTitle, status } = file.employee;
    const statusLabel = status !== 'active' && t(`employeeStatus.${status}`);
    return (
      <ListRow
        testID="employee-row"
        leading={<Avatar name={name} />}
        title={name}
        subtitle={joinDetails(registrationNo, jobTitle, statusLabel)}
        badge={<EmployeeSummaryBadge file={file} />}
        selection={selection?.getRowSelection(getEmployeeTarget(file.employee))}
        onPress={() => onSelect(id)}
      />
    );
  }

  return (
    <SnapshotList
      sections={sections}
      getItemKey={getEmployeeId}
      renderItem={renderRow}
      empty={empty}
    />
  );
}
