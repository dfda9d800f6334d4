import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmployeeStatusBadge } from '../../components/employees/EmployeeStatusBadge';
import {
  Avatar,
  CardGroup,
  ListRow,
  ListSkeleton,
  SearchField,
  Sheet,
  Text,
} from '../../components/ui';
import { MAX_NAME_LENGTH } from '../../domain/limits';
import type { Employee } from '../../domain/types';
import { auditApi } from '../../store/api/auditApi';
import { joinDetails } from '../../utils/joinDetails';
import { LoadErrorState } from './LoadErrorState';

const RESULT_LIMIT = 20;

interface EmployeeSearchSheetProps {
  companyId: string;
  onSelect: (employee: Employee) => void;
  onClose: () => void;
}

/** Searches the server, because the snapshot holds only the employees of the active unit. */
export function EmployeeSearchSheet({ companyId, onSelect, onClose }: EmployeeSearchSheetProps) {
  const { t } = useTranslation(['audit', 'common']);
  const [query, setQuery] = useState('');
  const { data, error, refetch } = auditApi.useListEmployeesQuery({
    companyId,
    query: query.trim().slice(0, MAX_NAME_LENGTH) || undefined,
    limit: RESULT_LIMIT,
  });

  function renderResults() {
    if (error) {
      return <LoadErrorState error={error} onRetry={refetch} />;
    }
    if (data === undefined) {
      return <ListSkeleton rowCount={4} />;
    }
    const isEmpty = data.items.length === 0;
    return (
      <>
        {!isEmpty && (
          <CardGroup>
            {data.items.map(employee => (
              <ListRow
                key={employee.id}
                leading={<Avatar name={employee.name} />}
                title={employee.name}
                subtitle={joinDetails(employee.registrationNo, employee.jobTitle)}
                badge={
                  employee.status !== 'active' && <EmployeeStatusBadge status={employee.status} />
                }
                onPress={() => onSelect(employee)}
              />
            ))}
          </CardGroup>
        )}
        {(isEmpty || data.nextCursor !== null) && (
          <Text color="textSecondary" align="center">
            {t(isEmpty ? 'common:field.noOptions' : 'scope.moreEmployees')}
          </Text>
        )}
      </>
    );
  }

  return (
    <Sheet visible title={t('scope.employeeRequired')} onClose={onClose}>
      <SearchField value={query} onChangeText={setQuery} placeholder={t('scope.search')} />
      {renderResults()}
    </Sheet>
  );
}
