import type { User } from '../../domain/types';
import type { KeyValueStore } from '../../services/KeyValueStore';
import { createVersionedRows } from './versionedRows';

const USER_KEY = 'user';
const USER_VERSION = 1;

/** Stores the signed-in user, so that the app opens offline. */
export function createUserStorage(storage: KeyValueStore) {
  const rows = createVersionedRows<User>(storage, USER_VERSION);
  return {
    loadUser: () => rows.readRow(USER_KEY),
    saveUser: (user: User) => rows.writeRow(USER_KEY, user),
    clearUser: () => storage.removeItem(USER_KEY),
  };
}
