import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CategoryTile } from '../../components/ppe/CategoryTile';
import { ListRow, Text } from '../../components/ui';
import { getCertificateState } from '../../domain/catalog';
import type { PpeItem } from '../../domain/types';
import { useFormatters } from '../../hooks/useFormatters';
import { selectDueContext, selectQuantitiesInUse, useAppSelector } from '../../store';
import { joinDetails } from '../../utils/joinDetails';
import { PpeItemBadge } from './PpeItemBadge';

export function PpeItemRow({ item, onPress }: { item: PpeItem; onPress: () => void }) {
  const { t } = useTranslation('catalog');
  const { formatNumber } = useFormatters();
  const quantityInUse = useAppSelector(selectQuantitiesInUse).get(item.id) ?? 0;
  const dueContext = useAppSelector(selectDueContext);
  const status = item.archived ? 'none' : getCertificateState(item, dueContext).status;

  return (
    <ListRow
      leading={<CategoryTile category={item.category} dueStatus={status} />}
      title={item.name}
      subtitle={joinDetails(
        item.certificateNo
          ? t('certificate.number', { number: item.certificateNo })
          : t('certificate.none'),
        item.replaceIntervalDays !== null && t('row.interval', { count: item.replaceIntervalDays }),
      )}
      trailing={
        <View style={styles.quantity}>
          <Text variant="bodyStrong">{formatNumber(quantityInUse)}</Text>
          <Text variant="caption" color="textSecondary">
            {t('row.inUse')}
          </Text>
        </View>
      }
      onPress={onPress}
    >
      {(status === 'overdue' || status === 'dueSoon') && (
        <View style={styles.badge}>
          <PpeItemBadge item={item} />
        </View>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  quantity: { alignItems: 'flex-end' },
  badge: { alignItems: 'flex-start' },
});
