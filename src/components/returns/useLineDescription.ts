import { useTranslation } from 'react-i18next';

import { getCalendarDate } from '../../domain/dates';
import type { LineInUse } from '../../domain/types';
import { useFormatters } from '../../hooks/useFormatters';
import { selectDueContext, useAppSelector } from '../../store';
import { joinDetails } from '../../utils/joinDetails';

/** Returns a function that describes a line as "Size 9 · 2 in use since 7 Dec". */
export function useLineDescription() {
  const { t } = useTranslation(['returns', 'deliveries']);
  const { formatShortDate } = useFormatters();
  const { today, timeZone } = useAppSelector(selectDueContext);
  return ({ size, remainingQuantity, deliveredAt }: LineInUse) =>
    joinDetails(
      size !== null && t('deliveries:line.size', { size }),
      t('inUseSince', {
        quantity: remainingQuantity,
        date: formatShortDate(getCalendarDate(deliveredAt, timeZone), today),
      }),
    );
}
