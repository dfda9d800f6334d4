import { useTranslation } from 'react-i18next';

import { getCalendarDate } from '../../domain/dates';
import { getLineDueState, type DueContext } from '../../domain/dueState';
import type { LineInUse } from '../../domain/types';
import { useFormatters } from '../../hooks/useFormatters';
import { joinDetails } from '../../utils/joinDetails';
import { CategoryTile } from '../ppe/CategoryTile';
import { DUE_TONES } from '../ppe/dueTones';
import { Badge, ListRow, ProgressBar } from '../ui';
import { formatItemLabel } from './recordTexts';

interface LineRowProps {
  line: LineInUse;
  dueContext: DueContext;
  /** For a terminated employee: shows "Not returned" instead of the due state. */
  isNotReturned?: boolean;
  onPress?: () => void;
}

/** A line in use, with its due badge and the elapsed part of its service life. */
export function LineRow({ line, dueContext, isNotReturned = false, onPress }: LineRowProps) {
  const { t } = useTranslation('ppeFile');
  const { formatShortDate, formatDuePhrase } = useFormatters();
  const { today, timeZone } = dueContext;
  const dueState = getLineDueState(line, dueContext);
  const { certificateNo } = line;
  const certificate = certificateNo !== '' && t('line.certificate', { certificateNo });
  const rowProps = { title: formatItemLabel(t, line.itemName, line.remainingQuantity), onPress };

  if (isNotReturned || dueState.status === 'none') {
    const date = formatShortDate(getCalendarDate(line.deliveredAt, timeZone), today);
    return (
      <ListRow
        {...rowProps}
        subtitle={
          isNotReturned
            ? t('line.deliveredOn', { date })
            : joinDetails(certificate, t('line.since', { date }))
        }
        leading={
          <CategoryTile category={line.category} dueStatus={isNotReturned ? 'overdue' : 'none'} />
        }
        badge={isNotReturned && <Badge tone="danger" label={t('inUse.notReturned')} />}
      />
    );
  }
  const tone = DUE_TONES[dueState.status];
  const date = formatShortDate(dueState.dueDate, today);
  return (
    <ListRow
      {...rowProps}
      subtitle={joinDetails(certificate, t('line.due', { date }))}
      leading={<CategoryTile category={line.category} dueStatus={dueState.status} />}
      badge={<Badge tone={tone} label={formatDuePhrase(dueState.daysLeft)} />}
    >
      <ProgressBar progress={dueState.lifeUsedFraction} tone={tone} />
    </ListRow>
  );
}
