import {
  findDependentEntries,
  getRecordId,
  isRefusedWithCode,
  PENDING_STATE,
  type QueueEntry,
  type QueueEntryState,
  type QueueFailure,
} from '../../domain/queueEntry';
import { UnreadableFileError } from '../../services/FileUploader';
import { api } from '../api/api';
import { isApiError, isRefusal, OFFLINE_ERROR } from '../api/requestError';
import { selectAllQueueEntries, selectQueueEntry } from '../selectors/queue';
import { entryUpdated } from '../slices/syncQueue';
import { deleteSignatureFile } from './entryPersistence';
import { mergeSignatureEntry } from './mergeSignatureEntry';
import type { SyncContext } from './syncContext';

const MAX_SERVER_ERROR_COUNT = 5;
const UNTRACKED = { track: false };

async function postEntry(
  entry: QueueEntry,
  { dispatch, services }: SyncContext,
): Promise<{ id: string }> {
  const { createDelivery, createSignedDelivery, createReturn, createEmployee, uploadSignature } =
    api.endpoints;
  const { companyId } = entry;
  switch (entry.kind) {
    case 'delivery': {
      if (entry.signatureFileName === null) {
        const request = { companyId, deliveryInput: entry.input };
        return dispatch(createDelivery.initiate(request, UNTRACKED)).unwrap();
      }
      const body = await services.fileUploader.createMultipartBody({
        jsonPartName: 'delivery',
        json: entry.input,
        filePartName: 'signature',
        fileName: entry.signatureFileName,
      });
      return dispatch(createSignedDelivery.initiate({ companyId, body }, UNTRACKED)).unwrap();
    }
    case 'return': {
      const request = { companyId, returnInput: entry.input };
      return dispatch(createReturn.initiate(request, UNTRACKED)).unwrap();
    }
    case 'signature': {
      const body = await services.fileUploader.createMultipartBody({
        jsonPartName: 'confirmation',
        json: entry.input,
        filePartName: 'signature',
        fileName: entry.signatureFileName,
      });
      const request = { companyId, deliveryId: entry.deliveryId, body };
      return dispatch(uploadSignature.initiate(request, UNTRACKED)).unwrap();
    }
    case 'employee': {
      const request = { companyId, employeeInput: entry.input };
      return dispatch(createEmployee.initiate(request, UNTRACKED)).unwrap();
    }
  }
}

/**
 * Resolves to whether the new state is durable. After a failed write the row stays pending, and
 * the next start repeats an idempotent request, so a full disk does not block the queue.
 */
async function setEntryState(entry: QueueEntry, state: QueueEntryState, context: SyncContext) {
  const updatedEntry = { ...entry, state };
  const isSaved = await context.queueStorage.saveEntry(updatedEntry).then(
    () => true,
    () => false,
  );
  context.dispatch(entryUpdated(updatedEntry));
  return isSaved;
}

/** Resolves to the permanent failure that `error` means, or rethrows it for a retry with backoff. */
async function resolveFailure(
  error: unknown,
  entry: QueueEntry,
  context: SyncContext,
): Promise<QueueFailure> {
  if (error instanceof UnreadableFileError) {
    return { reason: 'unreadableSignature' };
  }
  if (isRefusal(error) && error.status !== 401) {
    const { code, message, fields, recovery } = error;
    return { reason: 'refused', code, message, fields, recovery };
  }
  if (isApiError(error) && error.status === 500 && entry.state.status === 'pending') {
    // During an outage this rejects, and the 500 is not attributed to the entry.
    await context.dispatch(api.endpoints.getReadiness.initiate(undefined, UNTRACKED)).unwrap();
    const serverErrorCount = entry.state.serverErrorCount + 1;
    if (serverErrorCount >= MAX_SERVER_ERROR_COUNT) {
      return { reason: 'serverError' };
    }
    await setEntryState(entry, { status: 'pending', serverErrorCount }, context);
  }
  throw error;
}

async function sendEntry(entry: QueueEntry, context: SyncContext): Promise<void> {
  try {
    const record = await postEntry(entry, context);
    // Only the API echoes the id. Any other successful reply is not an acknowledgement.
    if (record?.id !== getRecordId(entry)) {
      throw OFFLINE_ERROR;
    }
  } catch (error) {
    const failure = await resolveFailure(error, entry, context);
    await setEntryState(entry, { status: 'failed', failure }, context);
    return;
  }
  const snapshotRevision = context.getState().snapshot.snapshot?.revision ?? 0;
  if (await setEntryState(entry, { status: 'acknowledged', snapshotRevision }, context)) {
    await deleteSignatureFile(entry, context.services);
  }
}

async function failDependentEntries(context: SyncContext): Promise<void> {
  const entries = selectAllQueueEntries(context.getState());
  for (const failedEntry of entries.filter(entry => entry.state.status === 'failed')) {
    const failure: QueueFailure = { reason: 'dependencyFailed', entryId: failedEntry.id };
    for (const dependent of findDependentEntries(failedEntry, entries)) {
      if (dependent.state.status === 'pending') {
        await setEntryState(dependent, { status: 'failed', failure }, context);
      }
    }
  }
}

/**
 * The server offers the recovery from employee_terminated only to a request with a signature, so
 * such a delivery is resent with its queued signature. Also completes an interrupted merge.
 */
async function mergeSignatureEntries(context: SyncContext): Promise<void> {
  const signatureEntries = selectAllQueueEntries(context.getState()).filter(
    entry => entry.kind === 'signature',
  );
  for (const { deliveryId } of signatureEntries) {
    const entry = selectQueueEntry(context.getState(), deliveryId);
    if (entry?.kind !== 'delivery') {
      continue;
    }
    if (entry.signatureFileName !== null) {
      await mergeSignatureEntry(entry, context).catch(console.warn);
    } else if (isRefusedWithCode(entry, 'employee_terminated')) {
      await mergeSignatureEntry({ ...entry, state: PENDING_STATE }, context).catch(console.warn);
    }
  }
}

/** Sends the pending entries one at a time, in order. Rejects when one of them needs a retry. */
export async function sendQueue(context: SyncContext): Promise<void> {
  while (true) {
    await mergeSignatureEntries(context);
    await failDependentEntries(context);
    const entries = selectAllQueueEntries(context.getState());
    const nextEntry = entries.find(entry => entry.state.status === 'pending');
    if (nextEntry === undefined) {
      return;
    }
    await sendEntry(nextEntry, context);
  }
}
