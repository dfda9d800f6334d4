import { useTranslation } from 'react-i18next';

import type { DraftSource, DraftState } from '../../components/deliveries/draftSource';
import { getFailureMessage } from '../../components/ppeFile/recordTexts';
import { restoreDraftLines } from '../../domain/queueDraft';
import { getSignatureEntryId } from '../../domain/queueEntry';
import type { PpeFile } from '../../domain/types';
import { selectQueueEntry, useAppSelector } from '../../store';

/** Returns the draft of a failed delivery, whose effects `file` does not include. */
export function useQueueEntryDraft(file: PpeFile, source: DraftSource): DraftState {
  const { t } = useTranslation(['sync', 'deliveries']);
  const { t: translatePpeFile } = useTranslation('ppeFile');
  const entry = useAppSelector(state =>
    source.kind === 'queueEntry' ? selectQueueEntry(state, source.entryId) : undefined,
  );
  const isSignedLater = useAppSelector(
    state =>
      entry !== undefined && selectQueueEntry(state, getSignatureEntryId(entry.id)) !== undefined,
  );
  if (entry?.kind !== 'delivery' || entry.state.status !== 'failed') {
    return { failure: { message: t('editUnavailable.notFailed') } };
  }
  const isSignatureRequired = isSignedLater || entry.signatureFileName !== null;
  return {
    draft: {
      source,
      title: t(
        entry.input.confirmMethod === 'prior_record'
          ? 'deliveries:priorRecord.label'
          : 'edit.deliveryTitle',
      ),
      notice: {
        title: t('edit.notSent'),
        message: getFailureMessage(translatePpeFile, entry.state.failure),
      },
      file,
      lines: restoreDraftLines(entry, file),
      deliveredAt: entry.input.deliveredAt,
      confirmMethod: isSignatureRequired ? 'onsite' : entry.input.confirmMethod,
      isSignatureRequired,
    },
  };
}
