import type { AlertUrgency, UrgencyCounts } from '../../domain/types';
import { useOpenAlertCounts, useOpenAlerts } from '../../hooks/useOpenAlerts';

export type UrgencyFilter = AlertUrgency | 'all';

function selectCount(counts: UrgencyCounts, filter: UrgencyFilter): number {
  return filter === 'all' ? counts.overdue + counts.upcoming : counts[filter];
}

/** Pages through the certificate, document and replacement alerts, in that order, as one list. */
export function useAlertGroups(filter: UrgencyFilter) {
  const urgency = filter === 'all' ? undefined : filter;
  const certificates = useOpenAlerts({ kind: 'certificate_expiry', urgency });
  const documents = useOpenAlerts({ kind: 'document_expiry', urgency });
  const replacements = useOpenAlerts({ kind: 'replacement_due', urgency });
  const counts = useOpenAlertCounts();
  const lists = [certificates, documents, replacements];
  const lastVisibleList = lists.find(list => list.hasMore) ?? replacements;
  // The groups appear together, so that a late one does not move a button under the user's finger.
  const isLoading = lists.some(list => list.isLoading);

  return {
    isLoading,
    hasError: lists.some(list => list.error !== undefined),
    certificateAlerts: isLoading ? [] : certificates.items,
    documentAlerts: isLoading || certificates.hasMore ? [] : documents.items,
    replacementAlerts: isLoading || lastVisibleList !== replacements ? [] : replacements.items,
    certificateCount: counts && selectCount(counts.certificateExpiry, filter),
    documentCount: counts && selectCount(counts.documentExpiry, filter),
    replacementCount: counts && selectCount(counts.replacementDue, filter),
    getTotalCount: (countedFilter: UrgencyFilter) =>
      counts &&
      selectCount(counts.certificateExpiry, countedFilter) +
        selectCount(counts.documentExpiry, countedFilter) +
        selectCount(counts.replacementDue, countedFilter),
    isLoadingMore: lastVisibleList.isLoadingMore,
    loadMore: lastVisibleList.loadMore,
  };
}
