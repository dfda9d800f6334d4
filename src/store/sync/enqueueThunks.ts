import {
  getSignatureEntryId,
  PENDING_STATE,
  type EmployeeOperation,
  type QueueEntry,
  type QueueOperation,
} from '../../domain/queueEntry';
import {
  createDeliveryOperation,
  createEmployeeOperation,
  createReturnOperation,
  createSignatureOperation,
} from '../../domain/queueOperations';
import type {
  DeliveryInput,
  PpeFile,
  ReturnInput,
  SnapshotReferenceData,
} from '../../domain/types';
import { selectPpeFile } from '../selectors/ppeFiles';
import { selectQueueEntry } from '../selectors/queue';
import { getCorrectedTime, selectSnapshot } from '../selectors/scope';
import { entriesAdded } from '../slices/syncQueue';
import type { AppThunk } from '../types';
import { mergeSignatureEntry } from './mergeSignatureEntry';
import { replaceFailedEntry } from './queueThunks';

/**
 * Queues an operation for each of `inputs`. An input with the id of a failed entry replaces that
 * entry, which is how an edit is saved. Any other id that is already queued is skipped.
 */
function enqueueOperations<Input extends { id: string }>(
  employee: { id: string; name: string },
  inputs: Input[],
  createOperation: (
    input: Input,
    data: SnapshotReferenceData,
    recordedAt: string,
  ) => QueueOperation,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { session }) => {
    const state = getState();
    const { user } = state.auth;
    const snapshot = selectSnapshot(state);
    if (session === null || user === null || snapshot === null) {
      throw new Error(`No scope is loaded for the entries of employeeId ${employee.id}`);
    }
    const recordedAt = new Date(getCorrectedTime(state)).toISOString();
    const createEntry = (input: Input): QueueEntry => ({
      ...createOperation(input, snapshot.referenceData, recordedAt),
      id: input.id,
      sequence: session.queueStorage.allocateSequence(),
      companyId: snapshot.scope.companyId,
      employeeId: employee.id,
      employeeName: employee.name,
      recordedBy: { id: user.id, name: user.name },
      recordedAt,
      state: PENDING_STATE,
    });

    const newEntries: QueueEntry[] = [];
    for (const input of inputs) {
      const queuedEntry = selectQueueEntry(state, input.id);
      if (queuedEntry === undefined) {
        newEntries.push(createEntry(input));
      } else if (queuedEntry.state.status === 'failed') {
        const replacement = createEntry(input);
        // A signature entry attests to the content before the edit. After the merge, one write
        // replaces the content and the signature together.
        const failedEntry = await mergeSignatureEntry(queuedEntry, {
          ...session,
          dispatch,
          getState,
        });
        await dispatch(replaceFailedEntry(failedEntry, replacement, session));
      }
    }
    await session.queueStorage.addEntries(newEntries);
    if (newEntries.length > 0 && !session.signal.aborted) {
      dispatch(entriesAdded(newEntries));
      session.syncEngine.synchronize();
    }
  };
}

function enqueueFileOperations<Input extends { id: string }>(
  employeeId: string,
  inputs: Input[],
  createOperation: (input: Input, file: PpeFile, data: SnapshotReferenceData) => QueueOperation,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const file = selectPpeFile(getState(), employeeId);
    if (file === undefined) {
      throw new Error(`employeeId ${employeeId} is not in the active scope`);
    }
    await dispatch(
      enqueueOperations(file.employee, inputs, (input, data) => createOperation(input, file, data)),
    );
  };
}

/**
 * Queues a delivery or replacement. Resolves once it is durably stored; on rejection nothing is
 * queued and the caller still owns the signature file. Each line's item name, certificate and
 * size, and the acknowledgement, default to the snapshot's.
 */
export function enqueueDelivery(options: {
  input: DeliveryInput;
  signatureFileName?: string | null;
  /** The text of `input.acknowledgementVersion`, as displayed. */
  acknowledgementText?: string;
}): AppThunk<Promise<void>> {
  const { input, signatureFileName = null, acknowledgementText } = options;
  return enqueueFileOperations(input.employeeId, [input], (delivery, file, referenceData) => ({
    ...createDeliveryOperation(delivery, signatureFileName, file, referenceData),
    ...(acknowledgementText !== undefined && { acknowledgementText }),
  }));
}

/** Queues one entry per return. Resolves once all are durably stored; on rejection none is queued. */
export function enqueueReturns(options: {
  employeeId: string;
  inputs: ReturnInput[];
}): AppThunk<Promise<void>> {
  return enqueueFileOperations(options.employeeId, options.inputs, createReturnOperation);
}

/**
 * Queues the signature of a pending or disputed delivery, which may itself still be queued. On
 * rejection nothing is queued and the caller still owns the signature file.
 */
export function enqueueSignature(options: {
  employeeId: string;
  deliveryId: string;
  /** The revision that the employee saw. */
  revision: number;
  signedAt: string;
  signatureFileName: string;
}): AppThunk<Promise<void>> {
  const { employeeId, deliveryId, revision, signedAt, signatureFileName } = options;
  return enqueueFileOperations(employeeId, [{ id: getSignatureEntryId(deliveryId) }], (_, file) =>
    createSignatureOperation(
      { deliveryId, signatureFileName, input: { revision, signedAt } },
      file,
    ),
  );
}

/** Queues a new employee, who can receive deliveries at once. Resolves once durably stored. */
export function enqueueEmployee({
  input,
}: Pick<EmployeeOperation, 'input'>): AppThunk<Promise<void>> {
  return enqueueOperations(input, [input], (employeeInput, { company }, recordedAt) =>
    createEmployeeOperation(employeeInput, company.id, recordedAt),
  );
}
