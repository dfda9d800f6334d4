import { applySnapshotPages, isSameScope, type Scope } from '../../domain/snapshot';
import type { SnapshotPage } from '../../domain/types';
import { api, MAX_PAGE_SIZE } from '../api/api';
import { isApiError, OFFLINE_ERROR } from '../api/requestError';
import { selectAllQueueEntries } from '../selectors/queue';
import { selectActiveScope, selectSnapshot } from '../selectors/scope';
import { snapshotPulled } from '../slices/snapshot';
import { dropCompanyData } from './dropCompanyData';
import { deleteStoredEntries } from './entryPersistence';
import type { SyncContext } from './syncContext';

/** Resolves to null when the pull is abandoned: the scope changed or the membership is lost. */
async function fetchPages(scope: Scope, context: SyncContext): Promise<SnapshotPage[] | null> {
  const { dispatch, getState } = context;
  const pages: SnapshotPage[] = [];
  const filter = { companyId: scope.companyId, unitId: scope.unitId ?? undefined };
  let cursor = selectSnapshot(getState())?.cursor;
  while (true) {
    const request = { ...filter, cursor, limit: MAX_PAGE_SIZE };
    const { data: page, error } = await dispatch(
      api.endpoints.getSnapshot.initiate(request, { track: false }),
    );
    if (!isSameScope(scope, selectActiveScope(getState()))) {
      return null;
    }
    if (isApiError(error) && error.status === 403) {
      await dropCompanyData(context);
      return null;
    }
    if (typeof page?.cursor !== 'string') {
      throw error ?? OFFLINE_ERROR;
    }
    pages.push(page);
    if (!page.hasMore) {
      return pages;
    }
    cursor = page.cursor;
  }
}

/**
 * Fetches every change of `scope`, applies them in one action, and stores the result. Must not run
 * while the server may hold an entry that is still pending, or that entry would be applied twice.
 */
export async function pullSnapshot(scope: Scope, context: SyncContext): Promise<void> {
  const { dispatch, getState, snapshotStorage } = context;
  const pages = await fetchPages(scope, context);
  const serverTime = pages?.at(-1)?.serverTime;
  if (pages === null || serverTime === undefined) {
    return;
  }
  const previous = getState().snapshot.snapshot;
  const synced = {
    clockOffsetMs: Date.parse(serverTime) - Date.now(),
    lastSyncedAt: serverTime,
    snapshot: applySnapshotPages(previous, scope, pages),
  };
  const includedEntries = selectAllQueueEntries(getState()).filter(
    entry => entry.state.status === 'acknowledged',
  );

  dispatch(snapshotPulled(synced));
  if (synced.snapshot !== previous || includedEntries.length > 0) {
    dispatch(api.util.invalidateTags(['Alert', 'History', 'JobTitle']));
  }
  if (synced.snapshot.referenceData !== previous?.referenceData) {
    dispatch(api.util.invalidateTags(['Company']));
  }

  if (!snapshotStorage.isSaved(synced.snapshot)) {
    await snapshotStorage.saveSnapshot(synced);
  }
  await deleteStoredEntries(includedEntries, context.queueStorage, context.services);
}
