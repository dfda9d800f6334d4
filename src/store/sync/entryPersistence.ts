import { getSignatureFileName, type QueueEntry } from '../../domain/queueEntry';
import type { AppServices } from '../../services/AppServices';
import type { QueueStorage } from '../storage/queueStorage';

/** A leftover file only occupies space, so a failed deletion is logged and ignored. */
export async function deleteSignatureFile(entry: QueueEntry, services: AppServices): Promise<void> {
  const fileName = getSignatureFileName(entry);
  if (fileName !== null) {
    await services.signatureStore.deleteSignature(fileName).catch(console.warn);
  }
}

/** Deletes each row before its signature file, so that no stored entry lacks its file. */
export async function deleteStoredEntries(
  entries: QueueEntry[],
  queueStorage: QueueStorage,
  services: AppServices,
): Promise<void> {
  for (const entry of entries) {
    await queueStorage.removeEntry(entry);
    await deleteSignatureFile(entry, services);
  }
}
