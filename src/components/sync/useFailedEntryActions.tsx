import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { QueueEntry } from '../../domain/queueEntry';
import type { PpeFile } from '../../domain/types';
import {
  recordBeforeTermination,
  retryQueueEntry,
  selectActiveCompany,
  selectPpeFile,
  useAppStore,
} from '../../store';
import { showErrorToast } from '../form';
import { ReturnSheet } from '../returns/ReturnSheet';
import { showToast } from '../ui';
import { DiscardEntrySheet } from './DiscardEntrySheet';

export type FailedEntryHandlers = Record<
  'recordBeforeTermination' | 'retry' | 'edit' | 'discard',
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

  const handlers: FailedEntryHandlers = {
    recordBeforeTermination: ({ id }) =>
      store.dispatch(recordBeforeTermination(id)).catch(showErrorToast),
    retry: ({ id }) => store.dispatch(retryQueueEntry(id)).catch(showErrorToast),
    edit: editEntry,
    discard: confirmDiscard,
  };
  return { handlers, sheet };
}
