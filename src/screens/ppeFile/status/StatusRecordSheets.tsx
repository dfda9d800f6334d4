import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusChangeDetailSheet } from '../../../components/status/StatusChangeDetailSheet';
import { Button, Text } from '../../../components/ui';
import type { Company, Employee, StatusChange } from '../../../domain/types';
import { VoidStatusChangeSheet } from './VoidStatusChangeSheet';

interface StatusRecordSheetsProps {
  company: Company;
  employee: Employee;
  change: StatusChange;
  isLatestApplied: boolean;
  onClose: () => void;
}

/** The detail sheet of a status change, which leads to the sheet that voids or cancels it. */
export function StatusRecordSheets(props: StatusRecordSheetsProps) {
  const { company, employee, change, isLatestApplied, onClose } = props;
  const { t } = useTranslation(['ppeFile', 'status']);
  const [voidedKind, setVoidedKind] = useState<'statusChange' | 'scheduledChange'>();

  function renderFooter() {
    if (company.archived || change.state === 'cancelled' || change.state === 'voided') {
      return null;
    }
    if (change.state === 'applied' && !isLatestApplied) {
      return (
        <Text variant="secondary" color="textSecondary" align="center">
          {t('status:detail.notLatest')}
        </Text>
      );
    }
    const recordKind = change.state === 'scheduled' ? 'scheduledChange' : 'statusChange';
    return (
      <Button
        variant="dangerText"
        size="medium"
        icon="cancel"
        label={t(`void.${recordKind}.action`)}
        onPress={() => setVoidedKind(recordKind)}
      />
    );
  }

  return voidedKind ? (
    <VoidStatusChangeSheet
      employee={employee}
      statusChangeId={change.id}
      recordKind={voidedKind}
      onClose={onClose}
    />
  ) : (
    <StatusChangeDetailSheet
      change={change}
      timeZone={company.timeZone}
      footer={renderFooter()}
      onClose={onClose}
    />
  );
}
