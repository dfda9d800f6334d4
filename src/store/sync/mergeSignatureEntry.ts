import { getSignatureEntryId, type QueueEntry } from '../../domain/queueEntry';
import { selectQueueEntry } from '../selectors/queue';
import { entriesRemoved, entryUpdated } from '../slices/syncQueue';
import type { SyncContext } from './syncContext';

/**
 * Stores `entry` as an on-site delivery with the signature of its signature entry, deletes that
 * entry's row, and resolves to the result. Does nothing without a signature entry. Rejects on a
 * failed write. An interruption leaves both rows with the same file, and a second call completes it.
 */
export async function mergeSignatureEntry(
  entry: QueueEntry,
  context: Pick<SyncContext, 'dispatch' | 'getState' | 'queueStorage' | 'signal'>,
): Promise<QueueEntry> {
  const { dispatch, getState, queueStorage, signal } = context;
  const signatureEntry = selectQueueEntry(getState(), getSignatureEntryId(entry.id));
  if (entry.kind !== 'delivery' || signatureEntry?.kind !== 'signature') {
    return entry;
  }
  let signedEntry = entry;
  if (entry.signatureFileName === null) {
    signedEntry = {
      ...entry,
      signatureFileName: signatureEntry.signatureFileName,
      input: { ...entry.input, confirmMethod: 'onsite', signedAt: signatureEntry.input.signedAt },
    };
    await queueStorage.saveEntry(signedEntry);
    if (!signal.aborted) {
      dispatch(entryUpdated(signedEntry));
    }
  }
  await queueStorage.removeEntry(signatureEntry);
  dispatch(entriesRemoved([signatureEntry.id]));
  return signedEntry;
}
