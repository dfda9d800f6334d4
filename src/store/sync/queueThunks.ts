import {
  findDependentEntries,
  type QueueEntry,
  type QueueEntryState,
  type QueueOperation,
} from '../../domain/queueEntry';
import { createDeliveryOperation, createReturnOperation } from '../../domain/queueOperations';
import type {
  DeliveryInput,
  PpeFile,
  ReturnInput,
  SnapshotReferenceData,
} from '../../domain/types';
import { selectPpeFile } from '../selectors/ppeFiles';
import { selectAllQueueEntries, selectQueueEntry } from '../selectors/queue';
import { getCorrectedTime, selectSnapshot } from '../selectors/scope';
import { entriesAdded, entriesRemoved, entryUpdated } from '../slices/syncQueue';
import type { AppThunk } from '../types';
import { deleteStoredEntries } from './entryPersistence';

const PENDING_STATE: QueueEntryState = { status: 'pending', serverErrorCount: 0 };

/** Queues an operation for each of `inputs`. An id that is already queued is skipped. */
function enqueueOperations<Input extends { id: string }>(
  employeeId: string,
  inputs: Input[],
  createOperation: (input: Input, file: PpeFile, data: SnapshotReferenceData) => QueueOperation,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { session }) => {
    const state = getState();
    const { user } = state.auth;
    const snapshot = selectSnapshot(state);
    const file = selectPpeFile(state, employeeId);
    if (session === null || user === null || snapshot === null || file === undefined) {
      throw new Error(`employeeId ${employeeId} is not in the active scope`);
    }
    const entries = inputs
      .filter(input => selectQueueEntry(state, input.id) === undefined)
      .map((input): QueueEntry => ({
        ...createOperation(input, file, snapshot.referenceData),
        id: input.id,
        sequence: session.queueStorage.allocateSequence(),
        companyId: snapshot.scope.companyId,
        employeeId,
        employeeName: file.employee.name,
        recordedBy: { id: user.id, name: user.name },
        recordedAt: new Date(getCorrectedTime(state)).toISOString(),
        state: PENDING_STATE,
      }));
    await session.queueStorage.addEntries(entries);
    if (!session.signal.aborted) {
      dispatch(entriesAdded(entries));
      session.syncEngine.synchronize();
    }
  };
}

/**
 * Queues a delivery or replacement. Resolves once it is durably stored; on rejection nothing is
 * queued and the caller still owns the signature file. Each line's item name, certificate and
 * size, and the acknowledgement version, default to the snapshot's.
 */
export function enqueueDelivery(options: {
  input: DeliveryInput;
  signatureFileName?: string | null;
}): AppThunk<Promise<void>> {
  const { input, signatureFileName = null } = options;
  return enqueueOperations(input.employeeId, [input], (delivery, file, referenceData) =>
    createDeliveryOperation(delivery, signatureFileName, file, referenceData),
  );
}

/** Queues one entry per return. Resolves once all are durably stored; on rejection none is queued. */
export function enqueueReturns(options: {
  employeeId: string;
  inputs: ReturnInput[];
}): AppThunk<Promise<void>> {
  return enqueueOperations(options.employeeId, options.inputs, createReturnOperation);
}

/** Makes a failed entry, and those that failed because of it, pending. Rejects on a failed write. */
export function retryQueueEntry(entryId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { session }) => {
    const entry = selectQueueEntry(getState(), entryId);
    if (session === null || entry?.state.status !== 'failed') {
      return;
    }
    const dependents = findDependentEntries(entry, selectAllQueueEntries(getState())).filter(
      ({ state }) => state.status === 'failed' && state.failure.reason === 'dependencyFailed',
    );
    for (const failedEntry of [entry, ...dependents]) {
      const pendingEntry = { ...failedEntry, state: PENDING_STATE };
      await session.queueStorage.saveEntry(pendingEntry);
      if (session.signal.aborted) {
        return;
      }
      dispatch(entryUpdated(pendingEntry));
    }
    session.syncEngine.synchronize();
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
      await deleteStoredEntries([entry], session.queueStorage, services);
      dispatch(entriesRemoved([entry.id]));
    }
  };
}

/** Sends the queue, pulls the snapshot and starts a refetch of every query. Never rejects. */
export function refreshData(): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { session }) => session?.syncEngine.refresh();
}
