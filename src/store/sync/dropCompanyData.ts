import { api } from '../api/api';
import { membershipLost } from '../slices/activeScope';
import type { SyncContext } from './syncContext';

/** Leaves the active company and deletes every cache, after the server denied access to it. */
export async function dropCompanyData({ dispatch, snapshotStorage }: SyncContext): Promise<void> {
  dispatch(membershipLost());
  dispatch(api.util.resetApiState());
  await snapshotStorage.clearSnapshot();
}
