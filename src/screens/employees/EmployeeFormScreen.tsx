import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SnapshotBoundary } from '../../components/sync/SnapshotBoundary';
import { EmptyState, ListSkeleton, Screen, ScreenHeader } from '../../components/ui';
import type { StaffScreenProps } from '../../navigation/types';
import {
  selectActiveCompany,
  selectPpeFile,
  selectQueueEntry,
  useAppSelector,
  useAppStore,
} from '../../store';
import { EmployeeForm } from './EmployeeForm';

export function EmployeeFormScreen({ navigation, route }: StaffScreenProps<'EmployeeForm'>) {
  const { t } = useTranslation('employees');
  const store = useAppStore();
  const company = useAppSelector(selectActiveCompany);
  const { employeeId, failedEntryId } = route.params ?? {};
  const [failedInput] = useState(() => {
    const entry =
      failedEntryId === undefined ? undefined : selectQueueEntry(store.getState(), failedEntryId);
    return entry?.kind === 'employee' ? entry.input : undefined;
  });
  // Read once: a move to another unit removes the employee from the snapshot before the form closes.
  const [employee] = useState(() =>
    employeeId === undefined ? undefined : selectPpeFile(store.getState(), employeeId)?.employee,
  );

  function closeForm({ isInActiveScope }: { isInActiveScope: boolean }) {
    if (employee && !isInActiveScope) {
      // The PPE file under this screen is no longer in the snapshot.
      navigation.popToTop();
    } else {
      navigation.goBack();
    }
  }

  if (company !== null && employee?.id === employeeId) {
    return (
      <EmployeeForm
        company={company}
        employee={employee}
        failedInput={failedInput}
        onSaved={closeForm}
      />
    );
  }
  return (
    <Screen header={<ScreenHeader backVariant="close" onBack={navigation.goBack} />}>
      <SnapshotBoundary skeleton={<ListSkeleton />}>
        <EmptyState
          icon="account-search-outline"
          tone="neutral"
          title={t('form.notFoundTitle')}
          message={t('form.notFoundMessage')}
        />
      </SnapshotBoundary>
    </Screen>
  );
}
