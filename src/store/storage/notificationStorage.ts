import type { KeyValueStore } from '../../services/KeyValueStore';
import { createVersionedRows } from './versionedRows';

const HANDLED_IDS_KEY = 'handledNotificationIds';
const HANDLED_IDS_VERSION = 1;

/** Stores the ids of the signed-in user's notifications that must not be displayed again. */
export function createNotificationStorage(storage: KeyValueStore) {
  const rows = createVersionedRows<string[]>(storage, HANDLED_IDS_VERSION);
  return {
    /** Resolves to null until the first fetch after a sign-in. */
    loadHandledIds: () => rows.readRow(HANDLED_IDS_KEY),
    saveHandledIds: (ids: string[]) => rows.writeRow(HANDLED_IDS_KEY, ids),
    clearHandledIds: () => storage.removeItem(HANDLED_IDS_KEY),
  };
}
