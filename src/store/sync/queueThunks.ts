import {
  findDependentEntries,
  getSignatureFileName,
  PENDING_STATE,
  reassignEntry,
  type QueueEntry,
  type QueueFailure,
} from '../../domain/queueEntry';
import { selectExistingEmployee } from '../selectors/ppeFiles';
import {
  selectAllQueueEntries,
  selectEmployeeQueueEntries,
  selectQueueEntry,
} from '../selectors/queue';
import { entriesRemoved, entryUpdated } from '../slices/syncQueue';
import type { AppThunk, Session } from '../types';
import { deleteSignatureFile } from './entryPersistence';

const OUTCOME_TIMEOUT_MS = 4_000;

/**
 * Overwrites the row of `failedEntry` with `replacement`, which has the same id, so a crash leaves
 * exactly one of the two. The entries that failed because of it become pending again. Rejects, with
 * nothing changed, when `replacement` cannot be written.
 */
export function replaceFailedEntry(
  failedEntry: QueueEntry,
  replacement: QueueEntry,
  session: Session,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const { queueStorage, signal } = session;
    const entries = selectAllQueueEntries(getState());
    const dependents = findDependentEntries(failedEntry, entries).filter(
      ({ state }) => state.status === 'failed' && state.failure.reason === 'dependencyFailed',
    );
    // An edit can refer to a line of a later entry, which must then be sent first.
    const needsLaterEntry = entries.some(
      entry =>
        entry.sequence > failedEntry.sequence &&
        findDependentEntries(entry, [replacement]).length > 0,
    );
    async function savePendingEntry(entry: QueueEntry, sequence: number) {
      const pendingEntry = {
        ...entry,
        sequence: needsLaterEntry ? queueStorage.allocateSequence() : sequence,
        state: PENDING_STATE,
      };
      await queueStorage.saveEntry(pendingEntry);
      if (!signal.aborted) {
        dispatch(entryUpdated(pendingEntry));
      }
    }

    await savePendingEntry(replacement, failedEntry.sequence);
    for (const dependent of dependents) {
      // After a failed write the dependent stays visibly failed, with its own retry action.
      await savePendingEntry(dependent, dependent.sequence).catch(console.warn);
    }
    if (getSignatureFileName(failedEntry) !== getSignatureFileName(replacement)) {
      await deleteSignatureFile(failedEntry, services);
    }
    session.syncEngine.synchronize();
  };
}

function resendFailedEntry(
  entryId: string,
  createReplacement: (entry: QueueEntry) => QueueEntry,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { session }) => {
    const entry = selectQueueEntry(getState(), entryId);
    if (session !== null && entry?.state.status === 'failed') {
      await dispatch(replaceFailedEntry(entry, createReplacement(entry), session));
    }
  };
}

/** Makes a failed entry, and those that failed because of it, pending. Rejects on a failed write. */
export function retryQueueEntry(entryId: string): AppThunk<Promise<void>> {
  return resendFailedEntry(entryId, entry => entry);
}

/** As retryQueueEntry, for a delivery that the employee signed before being terminated. */
export function recordBeforeTermination(entryId: string): AppThunk<Promise<void>> {
  return resendFailedEntry(entryId, entry =>
    entry.kind === 'delivery'
      ? { ...entry, input: { ...entry.input, isBeforeTermination: true } }
      : entry,
  );
}

/**
 * Resends the entries of the refused employee entry `entryId` for the result of
 * selectExistingEmployee. Rejects on a failed write. The employee entry is deleted last, so an
 * interrupted call can be repeated.
 */
export function reassignToExistingEmployee(entryId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { session }) => {
    const employee = selectExistingEmployee(getState(), entryId);
    if (session === null || employee === undefined) {
      return;
    }
    for (const entry of selectEmployeeQueueEntries(getState(), entryId)) {
      if (entry.kind !== 'employee') {
        const pendingEntry = { ...reassignEntry(entry, employee), state: PENDING_STATE };
        await session.queueStorage.saveEntry(pendingEntry);
        if (!session.signal.aborted) {
          dispatch(entryUpdated(pendingEntry));
        }
      }
    }
    await dispatch(discardQueueEntry(entryId));
    session.syncEngine.synchronize();
  };
}

/**
 * Waits briefly for the entry to be sent, and not at all while offline. Resolves to its failure,
 * or to null when it is stored or still queued.
 */
export function waitForEntryFailure(entryId: string): AppThunk<Promise<QueueFailure | null>> {
  return async (_dispatch, getState, { session }) => {
    if (session !== null && !getState().connection.isOffline) {
      await new Promise<void>(resolve => {
        const timer = setTimeout(resolve, OUTCOME_TIMEOUT_MS);
        session.syncEngine.synchronize().then(() => {
          clearTimeout(timer);
          resolve();
        });
      });
    }
    const state = selectQueueEntry(getState(), entryId)?.state;
    return state?.status === 'failed' ? state.failure : null;
  };
}

/**
 * Deletes a failed entry and its signature file. A pending entry is left alone, because the server
 * may already have stored it. Rejects on a failed write.
 */
export function discardQueueEntry(entryId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { session, services }) => {
    const entry = selectQueueEntry(getState(), entryId);
    if (session !== null && entry?.state.status === 'failed') {
      // After an interrupted mergeSignatureEntry, two entries refer to the same file.
      const isFileShared = selectAllQueueEntries(getState()).some(
        other => other !== entry && getSignatureFileName(other) === getSignatureFileName(entry),
      );
      await session.queueStorage.removeEntry(entry);
      if (!isFileShared) {
        await deleteSignatureFile(entry, services);
      }
      dispatch(entriesRemoved([entry.id]));
    }
  };
}

/** Sends the queue, pulls the snapshot and starts a refetch of every query. Never rejects. */
export function refreshData(): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { session }) => session?.syncEngine.refresh();
}
