import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, CardGroup, IconTile, ListRow } from '../../components/ui';
import type { Company, Employee } from '../../domain/types';
import { isOfflineError, useListInvitationsQuery } from '../../store/api';
import { InvitationRow } from './InvitationRow';
import { InviteSheet } from './InviteSheet';

/** Whether the employee has an account, an open invitation, or neither. */
export function EmployeeAccessCard({
  company,
  employee,
}: {
  company: Company;
  employee: Employee;
}) {
  const { t } = useTranslation(['confirmation', 'common']);
  const [isInviteSheetOpen, setIsInviteSheetOpen] = useState(false);
  const hasAccount = employee.userId !== null;
  const query = useListInvitationsQuery(
    { companyId: company.id, employeeId: employee.id },
    { skip: hasAccount, refetchOnMountOrArgChange: true },
  );
  const invitation = query.currentData?.items[0];

  function renderRow() {
    if (hasAccount) {
      return (
        <ListRow
          leading={<IconTile icon="account-check-outline" tone="success" />}
          title={t('access.linked')}
          subtitle={t('access.linkedDetail')}
        />
      );
    }
    if (invitation) {
      return <InvitationRow company={company} invitation={invitation} />;
    }
    const canInvite = query.currentData && !company.archived && employee.status !== 'terminated';
    const errorMessage = t(isOfflineError(query.error) ? 'access.offline' : 'access.loadError');
    return (
      <ListRow
        leading={<IconTile icon="cellphone" tone="neutral" />}
        title={t('access.none')}
        subtitle={query.isError ? errorMessage : t('access.noneDetail')}
        trailingAction={
          canInvite && (
            <Button
              variant="text"
              size="small"
              label={t('access.invite')}
              onPress={() => setIsInviteSheetOpen(true)}
            />
          )
        }
      />
    );
  }

  return (
    <>
      <CardGroup testID="employee-access">{renderRow()}</CardGroup>
      {isInviteSheetOpen && (
        <InviteSheet employee={employee} onClose={() => setIsInviteSheetOpen(false)} />
      )}
    </>
  );
}
