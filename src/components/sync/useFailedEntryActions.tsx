import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { QueueEntry } from '../../domain/queueEntry';
import type { PpeFile } from '../../domain/types';
import {
  reassignToExistingEmployee,
  recordBeforeTermination,
  retryQueueEntry,
  selectActiveCompany,
  selectExistingEmployee,
  selectPpeFile,
  useAppStore,
} from '../../store';
import { showErrorToast } from '../form';
import { ReturnSheet } from '../returns/ReturnSheet';
import { ConfirmationSheet, showToast } from '../ui';
import { DiscardEntrySheet } from './DiscardEntrySheet';

export type FailedEntryHandlers = Record<
  'recordBeforeTermination' | 'reassign' | 'retry' | 'edit' | 'discard',
  (entry: QueueEntry) => unknown
>;

/** Returns the handlers of FailedEntryActions, and the open sheet, which the caller renders. */
export function useFailedEntryActions(onDiscarded?: (entry: QueueEntry) => void) {
  const { t } = useTranslation(['sync', 'confirmation']);
  const navigation = useNavigation();
  const store = useAppStore();
  const [sheet, setSheet] = useState<ReactElement | null>(null);
  const closeSheet = () => setSheet(null);
  const showNotice = (message: string) => showToast({ tone: 'info', message });

  function editFileEntry(entry: QueueEntry, file: PpeFile) {
    const { id: entryId, employeeId } = entry;
    if (entry.kind === 'delivery') {
      const draftSource = { kind: 'queueEntry', entryId } as const;
      navigation.navigate('DeliveryForm', { employeeId, draftSource });
    } else if (entry.kind === 'signature') {
      const delivery = file.unconfirmedDeliveries.find(({ id }) => id === entry.deliveryId);
      if (delivery === undefined) {
        showNotice(t('confirmation:noLongerUnconfirmed'));
      } else {
        navigation.navigate('PendingSignature', { employeeId, delivery });
      }
    } else if (entry.kind === 'return') {
      const line = file.linesInUse.find(({ id }) => id === entry.input.lineId);
      if (line === undefined) {
        showNotice(t('editUnavailable.lineClosed'));
      } else {
        setSheet(
          <ReturnSheet file={file} lines={[line]} failedInput={entry.input} onClose={closeSheet} />,
        );
      }
    }
  }

  function editEntry(entry: QueueEntry) {
    const file = selectPpeFile(store.getState(), entry.employeeId);
    if (entry.companyId !== selectActiveCompany(store.getState())?.id) {
      showNotice(t('editUnavailable.otherCompany'));
    } else if (entry.kind === 'employee') {
      navigation.navigate('EmployeeForm', { failedEntryId: entry.id });
    } else if (file === undefined) {
      showNotice(t('editUnavailable.employeeMissing'));
    } else {
      editFileEntry(entry, file);
    }
  }

  function confirmDiscard(entry: QueueEntry) {
    const handleDiscarded = () => {
      closeSheet();
      onDiscarded?.(entry);
    };
    setSheet(
      <DiscardEntrySheet entry={entry} onDiscarded={handleDiscarded} onClose={closeSheet} />,
    );
  }

  function confirmReassignment({ id, employeeName }: QueueEntry) {
    const employee = selectExistingEmployee(store.getState(), id);
    if (employee === undefined) {
      return;
    }
    const { name, registrationNo } = employee;
    setSheet(
      <ConfirmationSheet
        visible
        title={t('reassign.title')}
        message={t('reassign.message', { name, registrationNo, addedName: employeeName })}
        confirmLabel={t('reassign.action', { name })}
        onConfirm={() =>
          store.dispatch(reassignToExistingEmployee(id)).then(closeSheet, showErrorToast)
        }
        onClose={closeSheet}
      />,
    );
  }

  const handlers: FailedEntryHandlers = {
    recordBeforeTermination: ({ id }) =>
      store.dispatch(recordBeforeTermination(id)).catch(showErrorToast),
    retry: ({ id }) => store.dispatch(retryQueueEntry(id)).catch(showErrorToast),
    reassign: confirmReassignment,
    edit: editEntry,
    discard: confirmDiscard,
  };
  return { handlers, sheet };
}
