import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DeliveredItemList } from '../../components/ppeFile/DeliveredItemList';
import { DisputeBanner } from '../../components/ppeFile/DisputeBanner';
import { Card, SectionHeader, Text } from '../../components/ui';
import type { UnconfirmedDelivery } from '../../domain/types';
import { useFormatters } from '../../hooks/useFormatters';
import { joinDetails } from '../../utils/joinDetails';

interface UnconfirmedDeliverySummaryProps {
  employeeName: string;
  delivery: UnconfirmedDelivery;
  timeZone: string;
}

/** The snapshot's view of a delivery, for when its complete record cannot be loaded. */
export function UnconfirmedDeliverySummary({
  employeeName,
  delivery,
  timeZone,
}: UnconfirmedDeliverySummaryProps) {
  const { t } = useTranslation(['ppeFile', 'common']);
  const { formatTimestamp } = useFormatters();
  return (
    <>
      <View>
        <Text variant="subtitle">{employeeName}</Text>
        <Text variant="secondary" color="textSecondary">
          {joinDetails(formatTimestamp(delivery.deliveredAt, timeZone), delivery.recordedBy.name)}
        </Text>
      </View>
      <DisputeBanner disputeNote={delivery.disputeNote} timeZone={timeZone} />
      <SectionHeader
        title={t('delivery.items')}
        detail={t('common:itemCount', { count: delivery.lines.length })}
      />
      <Card>
        <DeliveredItemList lines={delivery.lines} />
      </Card>
    </>
  );
}
