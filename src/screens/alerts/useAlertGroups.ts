import type { AlertUrgency, UrgencyCounts } from '../../domain/types';
import { useOpenAlertCounts, useOpenAlerts } from '../../hooks/useOpenAlerts';

export type UrgencyFilter = AlertUrgency | 'all';

function selectCount(counts: UrgencyCounts, filter: UrgencyFilter): number {
  return filter === 'all' ? counts.overdue + counts.upcoming : counts[filter];
}

/** Pages through the certificate alerts and then the replacement alerts, as one list. */
export function useAlertGroups(filter: UrgencyFilter) {
  const urgency = filter === 'all' ? undefined : filter;
  const certificates = useOpenAlerts({ kind: 'certificate_expiry', urgency });
  const replacements = useOpenAlerts({ kind: 'replacement_due', urgency });
  const counts = useOpenAlertCounts();
  const lastVisibleList = certificates.hasMore ? certificates : replacements;
  // The groups appear together, so that a late one does not move a button under the user's finger.
  const isLoading = certificates.isLoading || replacements.isLoading;

  return {
    isLoading,
    hasError: certificates.error !== undefined || replacements.error !== undefined,
    certificateAlerts: isLoading ? [] : certificates.items,
    replacementAlerts: isLoading || certificates.hasMore ? [] : replacements.items,
    certificateCount: counts && selectCount(counts.certificateExpiry, filter),
    replacementCount: counts && selectCount(counts.replacementDue, filter),
    getTotalCount: (countedFilter: UrgencyFilter) =>
      counts &&
      selectCount(counts.certificateExpiry, countedFilter) +
        selectCount(counts.replacementDue, countedFilter),
    isLoadingMore: lastVisibleList.isLoadingMore,
    loadMore: lastVisibleList.loadMore,
  };
}
