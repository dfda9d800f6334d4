import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { DeliveryLineInput } from '../../domain/types';
import { spacing } from '../../styles';
import { Text } from '../ui';

export interface DeliveredItemListProps {
  lines: Pick<DeliveryLineInput, 'id' | 'itemName' | 'quantity' | 'size' | 'certificateNo'>[];
}

/** The quantities, items, sizes and certificates that an employee confirms, as children of a Card. */
export function DeliveredItemList({ lines }: DeliveredItemListProps) {
  const { t } = useTranslation('deliveries');
  return lines.map(({ id, quantity, itemName, size, certificateNo }) => (
    <View key={id} accessible style={styles.line}>
      <Text variant="bodyStrong" style={styles.quantity}>
        {quantity} ×
      </Text>
      <Text style={styles.itemName}>
        {size ? t('signature.itemWithSize', { item: itemName, size }) : itemName}
      </Text>
      {certificateNo ? (
        <Text variant="secondary" color="textSecondary" style={styles.certificate}>
          {t('line.certificate', { certificateNo })}
        </Text>
      ) : null}
    </View>
  ));
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  quantity: { fontVariant: ['tabular-nums'] },
  itemName: { flex: 1 },
  certificate: { maxWidth: '40%' },
});
