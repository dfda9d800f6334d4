import { createSelector } from '@reduxjs/toolkit';
import { useMemo, useState } from 'react';

import {
  buildHistoryEntry,
  mergeHistory,
  retainSentEntries,
  type HistoryEntry,
} from '../../domain/history';
import type { PagedList } from '../../hooks/usePagedList';
import { useTimeline } from '../../hooks/useTimeline';
import {
  selectAcknowledgement,
  selectActiveCompany,
  selectEmployeeQueueEntries,
  selectPpeFile,
  selectQueueClosedLines,
  useAppSelector,
} from '../../store';

const selectQueuedHistory = createSelector(
  [
    selectEmployeeQueueEntries,
    selectPpeFile,
    selectQueueClosedLines,
    selectActiveCompany,
    selectAcknowledgement,
  ],
  (entries, file, closedLines, company, acknowledgement): HistoryEntry[] => {
    if (file === undefined || acknowledgement === null) {
      return [];
    }
    const queuedLines = entries.flatMap(entry => (entry.kind === 'delivery' ? entry.lines : []));
    const context = {
      unitName: company?.units.find(unit => unit.id === file.employee.unitId)?.name ?? '',
      jobTitle: file.employee.jobTitle,
      acknowledgement,
      knownLines: [...file.linesInUse, ...closedLines, ...queuedLines],
    };
    return entries.map(entry => buildHistoryEntry(entry, context));
  },
);

/** Returns the server's timeline of an employee with this device's queue entries, newest first. */
export function useHistory(employeeId: string): PagedList<HistoryEntry> {
  const timeline = useTimeline(employeeId);
  const queuedEntries = useAppSelector(state => selectQueuedHistory(state, employeeId));

  // An entry leaves the queue before the timeline is refetched. Retaining it covers that interval.
  const [local, setLocal] = useState({ queuedEntries, entries: queuedEntries });
  if (local.queuedEntries !== queuedEntries) {
    setLocal({ queuedEntries, entries: retainSentEntries(local.entries, queuedEntries) });
  }

  const items = useMemo(
    () => mergeHistory(timeline.items, local.entries),
    [timeline.items, local.entries],
  );
  return { ...timeline, items };
}
