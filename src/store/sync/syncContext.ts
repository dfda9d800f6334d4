import type { AppServices } from '../../services/AppServices';
import type { QueueStorage } from '../storage/queueStorage';
import type { SnapshotStorage } from '../storage/snapshotStorage';
import type { AppDispatch, RootState } from '../types';

/** The dependencies of the sync engine and its steps. */
export interface SyncContext {
  dispatch: AppDispatch;
  getState(): RootState;
  services: AppServices;
  queueStorage: QueueStorage;
  snapshotStorage: SnapshotStorage;
  /** Aborted when the session ends. */
  signal: AbortSignal;
}
