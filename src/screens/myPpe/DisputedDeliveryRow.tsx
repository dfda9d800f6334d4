import { useTranslation } from 'react-i18next';

import { IconTile, ListRow, Text } from '../../components/ui';
import type { UnconfirmedDelivery } from '../../domain/types';

interface DisputedDeliveryRowProps {
  delivery: UnconfirmedDelivery;
  onPress: () => void;
}

export function DisputedDeliveryRow({ delivery, onPress }: DisputedDeliveryRowProps) {
  const { t } = useTranslation(['myPpe', 'ppeFile']);
  return (
    <ListRow
      leading={<IconTile icon="message-alert-outline" tone="warning" />}
      title={delivery.lines.map(line => line.itemName).join(', ')}
      subtitle={t('ppeFile:history.quote', { text: delivery.disputeNote })}
      subtitleLineCount={2}
      showChevron
      onPress={onPress}
    >
      <Text variant="label" color="warning">
        {t('disputed.waiting')}
      </Text>
    </ListRow>
  );
}
