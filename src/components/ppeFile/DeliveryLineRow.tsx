import { useTranslation } from 'react-i18next';

import type { DeliveryLine } from '../../domain/types';
import { useFormatters } from '../../hooks/useFormatters';
import { joinDetails } from '../../utils/joinDetails';
import { CategoryTile } from '../ppe/CategoryTile';
import { Badge, ListRow, Text } from '../ui';
import { formatItemLabel } from './recordTexts';

interface DeliveryLineRowProps {
  line: DeliveryLine;
  timeZone: string;
  /** False for a voided or failed delivery, whose lines have no state. */
  isEffective: boolean;
}

export function DeliveryLineRow({ line, timeZone, isEffective }: DeliveryLineRowProps) {
  const { t } = useTranslation('ppeFile');
  const { t: translateDomain } = useTranslation('domain');
  const { formatDate, formatTimestampDate } = useFormatters();
  const { size, lot, certificateNo, quantity, remainingQuantity, replacedReturn } = line;
  const isInUse = line.state === 'in_use';

  const subtitle = joinDetails(
    size && t('line.size', { size }),
    lot && t('line.lot', { lot }),
    certificateNo && t('line.certificate', { certificateNo }),
  );
  const details = [
    line.productExpiry && t('line.productExpiry', { date: formatDate(line.productExpiry) }),
    line.dueReplaceDate && t('line.replaceBy', { date: formatDate(line.dueReplaceDate) }),
    replacedReturn &&
      joinDetails(
        t('line.replaces', {
          item: formatItemLabel(t, replacedReturn.itemName, replacedReturn.quantity),
        }),
        translateDomain(`returnReason.${replacedReturn.reason}`),
      ),
    isEffective &&
      line.closedAt &&
      joinDetails(
        t(line.state === 'replaced' ? 'line.replacedOn' : 'line.returnedOn', {
          date: formatTimestampDate(line.closedAt, timeZone),
        }),
        line.closeReason && translateDomain(`returnReason.${line.closeReason}`),
      ),
  ].filter(Boolean);
  const stateLabel =
    isInUse && remainingQuantity < quantity
      ? t('line.remaining', { remainingQuantity, quantity })
      : translateDomain(`lineState.${line.state}`);

  return (
    <ListRow
      title={formatItemLabel(t, line.itemName, quantity)}
      subtitle={subtitle}
      leading={<CategoryTile category={line.category} />}
      badge={isEffective && <Badge tone={isInUse ? 'primary' : 'neutral'} label={stateLabel} />}
    >
      {details.length > 0 && <Text variant="secondary">{details.join('\n')}</Text>}
    </ListRow>
  );
}
