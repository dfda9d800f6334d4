import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';

import {
  findDependentEntries,
  getSignatureFileName,
  type QueueEntry,
} from '../../domain/queueEntry';
import {
  discardQueueEntry,
  selectUnsentQueueEntries,
  useAppDispatch,
  useAppSelector,
} from '../../store';
import { showErrorToast } from '../form';
import { Banner, CardGroup, ConfirmationSheet, showToast, Text } from '../ui';
import { getEntryTitle } from './entryTexts';
import { QueueEntryRow } from './QueueEntryRow';

interface DiscardEntrySheetProps {
  entry: QueueEntry;
  onDiscarded: () => void;
  onClose: () => void;
}

/** Confirms the deletion of a failed entry. Its dependents stay in the queue, failed. */
export function DiscardEntrySheet({ entry, onDiscarded, onClose }: DiscardEntrySheetProps) {
  const { t } = useTranslation('sync');
  const dispatch = useAppDispatch();
  const dependents = useAppSelector(
    state => findDependentEntries(entry, selectUnsentQueueEntries(state)),
    shallowEqual,
  );

  async function discardEntry() {
    try {
      await dispatch(discardQueueEntry(entry.id));
    } catch (error) {
      showErrorToast(error);
      return;
    }
    showToast({ tone: 'info', message: t('discard.done') });
    onDiscarded();
  }

  return (
    <ConfirmationSheet
      visible
      tone="danger"
      title={t('discard.title')}
      message={t('discard.message', { title: getEntryTitle(t, entry) })}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.keep')}
      onConfirm={discardEntry}
      onClose={onClose}
    >
      {getSignatureFileName(entry) !== null && (
        <Banner
          tone="warning"
          icon="draw"
          message={t('discard.signed', { name: entry.employeeName })}
        />
      )}
      {dependents.length > 0 && (
        <>
          <Text variant="secondaryStrong">
            {t('discard.dependents', { count: dependents.length })}
          </Text>
          <CardGroup>
            {dependents.map(dependent => (
              <QueueEntryRow key={dependent.id} entry={dependent} />
            ))}
          </CardGroup>
        </>
      )}
    </ConfirmationSheet>
  );
}
