import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import type { HistoryEntry } from '../../domain/history';
import type {
  AssignmentChange,
  Delivery,
  PpeReturn,
  StatusChange,
  UserReference,
  Voiding,
} from '../../domain/types';
import { useFormatters } from '../../hooks/useFormatters';
import { joinDetails } from '../../utils/joinDetails';
import { StatusChangeBadge } from '../status/StatusChangeBadge';
import type { TimelineEntry } from '../ui';
import { formatItemLabel } from './recordTexts';
import { useConfirmationDetails } from './useConfirmationDetails';

type RowContent = Pick<
  ComponentProps<typeof TimelineEntry>,
  'icon' | 'tone' | 'title' | 'details' | 'badge'
> & { voiding?: Voiding | null };

/** Returns the icon and texts of `entry`, or undefined when it holds no known kind of record. */
export function useHistoryRowContent(
  entry: HistoryEntry,
  timeZone: string,
): RowContent | undefined {
  const { t } = useTranslation('ppeFile');
  const { t: translateShared } = useTranslation(['common', 'domain', 'deliveries']);
  const { formatDate, formatTimestampDate } = useFormatters();
  const listConfirmationDetails = useConfirmationDetails(timeZone);

  const formatItems = (items: { itemName: string; quantity: number }[]) =>
    items.map(item => formatItemLabel(t, item.itemName, item.quantity)).join(', ');

  /** Returns the line with `date` and the user, and a second line if it was recorded another day. */
  function formatAuthorship(date: string, recordedAt: string, recordedBy: UserReference) {
    const recordedDate = formatTimestampDate(recordedAt, timeZone);
    return [
      joinDetails(date, recordedBy.name),
      recordedDate === date ? null : t('history.recordedOn', { date: recordedDate }),
    ];
  }

  function describeDeliveryLines({ lines, confirmMethod }: Delivery): RowContent {
    const replacedReturns = lines.flatMap(line => line.replacedReturn ?? []);
    const isReplacement = replacedReturns.length === lines.length;
    const singleItem = (isReplacement ? replacedReturns : lines)[0];
    const item =
      lines.length === 1 && singleItem
        ? formatItems([singleItem])
        : translateShared('itemCount', { count: lines.length });
    const items = formatItems(lines);

    if (confirmMethod === 'prior_record') {
      return {
        icon: 'history',
        tone: 'neutral',
        title: translateShared('deliveries:priorRecord.historyTitle', { item }),
        details: [lines.length > 1 ? items : null],
      };
    }
    if (isReplacement) {
      const reasons = new Set(
        replacedReturns.map(({ reason }) => translateShared(`domain:returnReason.${reason}`)),
      );
      const newItems = lines.length > 1 ? items : t('history.replacedWith', { item: items });
      return {
        icon: 'swap-horizontal',
        tone: 'warning',
        title: t('history.replaced', { item }),
        details: [joinDetails([...reasons].join(', '), items !== item && newItems)],
      };
    }
    return {
      icon: 'package-variant-closed-check',
      title: t('history.delivered', { item }),
      details: [
        lines.length > 1 ? items : null,
        replacedReturns.length > 0
          ? t('history.includesReplacement', { items: formatItems(replacedReturns) })
          : null,
      ],
    };
  }

  function describeDelivery(delivery: Delivery): RowContent {
    const { details = [], ...content } = describeDeliveryLines(delivery);
    const date = formatTimestampDate(delivery.deliveredAt, timeZone);
    return {
      ...content,
      voiding: delivery.voiding,
      details: [
        ...details,
        ...formatAuthorship(date, delivery.recordedAt, delivery.recordedBy),
        delivery.lat === null && delivery.confirmMethod !== 'prior_record'
          ? t('locationNotCaptured')
          : null,
        ...listConfirmationDetails(delivery),
      ],
    };
  }

  function describeReturn(ppeReturn: PpeReturn): RowContent {
    const date = formatTimestampDate(ppeReturn.returnedAt, timeZone);
    return {
      icon: 'keyboard-return',
      title: t('history.returned', { item: formatItems([ppeReturn]) }),
      voiding: ppeReturn.voiding,
      details: [
        translateShared(`domain:returnReason.${ppeReturn.reason}`),
        ...formatAuthorship(date, ppeReturn.recordedAt, ppeReturn.recordedBy),
      ],
    };
  }

  function describeStatusChange(change: StatusChange): RowContent {
    return {
      icon: 'account-switch-outline',
      tone: 'neutral',
      title: t('history.transition', {
        from: translateShared(`domain:employeeStatus.${change.from}`),
        to: translateShared(`domain:employeeStatus.${change.to}`),
      }),
      voiding: change.voiding,
      badge: <StatusChangeBadge change={change} />,
      details: [
        change.reason,
        ...formatAuthorship(formatDate(change.effectiveDate), change.at, change.recordedBy),
      ],
    };
  }

  function describeAssignmentChange(change: AssignmentChange): RowContent {
    const formatTransition = (from: string, to: string) =>
      from === to ? null : t('history.transition', { from, to });
    const unit = formatTransition(change.fromUnitName, change.toUnitName);
    const jobTitle = formatTransition(change.fromJobTitle, change.toJobTitle);
    const unitTitle = t(jobTitle ? 'history.unitAndJobTitleChanged' : 'history.unitChanged');
    return {
      icon: 'badge-account-horizontal-outline',
      tone: 'neutral',
      title: unit ? unitTitle : t('history.jobTitleChanged'),
      details: [
        unit,
        jobTitle,
        joinDetails(formatTimestampDate(change.at, timeZone), change.recordedBy.name),
      ],
    };
  }

  switch (entry.kind) {
    case 'delivery':
      return entry.delivery && describeDelivery(entry.delivery);
    case 'return':
      return entry.ppeReturn && describeReturn(entry.ppeReturn);
    case 'status_change':
      return entry.statusChange && describeStatusChange(entry.statusChange);
    case 'assignment_change':
      return entry.assignmentChange && describeAssignmentChange(entry.assignmentChange);
  }
}
