import type { QueueEntry } from '../../domain/queueEntry';
import type { KeyValueStore } from '../../services/KeyValueStore';
import { createVersionedRows, listKeys } from './versionedRows';

/** Entries cannot be fetched again: a new version must migrate the rows of the earlier ones. */
const QUEUE_VERSION = 1;

export type QueueStorage = ReturnType<typeof createQueueStorage>;

/** Stores the entries of `userId`, one row each. */
export function createQueueStorage(storage: KeyValueStore, userId: string) {
  const rows = createVersionedRows<QueueEntry>(storage, QUEUE_VERSION);
  const keyPrefix = `queue:${userId}:`;
  let lastSequence = 0;

  const saveEntry = (entry: QueueEntry) => rows.writeRow(keyPrefix + entry.id, entry);
  const removeEntry = (entry: QueueEntry) => storage.removeItem(keyPrefix + entry.id);

  return {
    saveEntry,
    removeEntry,
    allocateSequence: () => ++lastSequence,

    async loadEntries(): Promise<QueueEntry[]> {
      const keys = await listKeys(storage, keyPrefix);
      const entries = (await Promise.all(keys.map(rows.readRow))).filter(entry => entry !== null);
      lastSequence = Math.max(lastSequence, ...entries.map(entry => entry.sequence));
      return entries;
    },

    /** Stores all of `entries`, or rejects after removing those already written. */
    async addEntries(entries: QueueEntry[]): Promise<void> {
      try {
        for (const entry of entries) {
          await saveEntry(entry);
        }
      } catch (error) {
        await Promise.allSettled(entries.map(removeEntry));
        throw error;
      }
    },
  };
}
