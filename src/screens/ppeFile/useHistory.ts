import { createSelector } from '@reduxjs/toolkit';
import { useMemo, useState } from 'react';

import {
  applySignatures,
  buildHistoryEntry,
  buildHistorySignature,
  mergeHistory,
  retainSentEntries,
  type HistoryEntry,
} from '../../domain/history';
import type { PagedList } from '../../hooks/usePagedList';
import { useTimeline } from '../../hooks/useTimeline';
import {
  selectActiveCompany,
  selectEmployeeQueueEntries,
  selectPpeFile,
  selectQueueClosedLines,
  useAppSelector,
} from '../../store';

const selectQueuedHistory = createSelector(
  [selectEmployeeQueueEntries, selectPpeFile, selectQueueClosedLines, selectActiveCompany],
  (entries, file, closedLines, company) => {
    if (file === undefined) {
      return { entries: [], signatures: [] };
    }
    const queuedLines = entries.flatMap(entry => (entry.kind === 'delivery' ? entry.lines : []));
    const context = {
      unitName: company?.units.find(unit => unit.id === file.employee.unitId)?.name ?? '',
      jobTitle: file.employee.jobTitle,
      knownLines: [...file.linesInUse, ...closedLines, ...queuedLines],
    };
    return {
      entries: entries
        .filter(entry => entry.kind === 'delivery' || entry.kind === 'return')
        .map(entry => buildHistoryEntry(entry, context)),
      signatures: entries.filter(entry => entry.kind === 'signature').map(buildHistorySignature),
    };
  },
);

/** Returns the server's timeline of an employee with this device's queue entries, newest first. */
export function useHistory(employeeId: string): PagedList<HistoryEntry> {
  const timeline = useTimeline(employeeId);
  const queued = useAppSelector(state => selectQueuedHistory(state, employeeId));

  // An entry leaves the queue before the timeline is refetched. Retaining it covers that interval.
  const [local, setLocal] = useState({ queued, ...queued });
  if (local.queued !== queued) {
    setLocal({
      queued,
      entries: retainSentEntries(local.entries, queued.entries),
      signatures: retainSentEntries(local.signatures, queued.signatures),
    });
  }

  const items = useMemo(
    () =>
      mergeHistory(timeline.items, local.entries).map(entry =>
        applySignatures(entry, local.signatures),
      ),
    [timeline.items, local],
  );
  return { ...timeline, items };
}
