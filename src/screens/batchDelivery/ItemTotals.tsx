import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CategoryTile } from '../../components/ppe/CategoryTile';
import { Badge, CardGroup, EmptyState, ListRow, SectionHeader, Text } from '../../components/ui';
import type { ItemTotal } from '../../domain/batchDelivery';
import { useFormatters } from '../../hooks/useFormatters';
import { spacing } from '../../styles';

/** The quantities to fetch from the store room, by item and size. */
export function ItemTotals({ totals }: { totals: ItemTotal[] }) {
  const { t } = useTranslation('batchDelivery');
  const { formatNumber } = useFormatters();

  if (totals.length === 0) {
    return (
      <EmptyState
        icon="package-variant"
        title={t('review.noTotalsTitle')}
        message={t('review.noTotalsMessage')}
      />
    );
  }
  return (
    <>
      <SectionHeader title={t('review.totalsTitle')} />
      <CardGroup>
        {totals.map(({ ppeItemId, itemName, category, quantity, sizes }) => (
          <ListRow
            key={ppeItemId}
            testID="item-total"
            title={itemName}
            leading={<CategoryTile category={category} />}
            trailing={<Text variant="subtitle">{formatNumber(quantity)}</Text>}
          >
            {sizes.length > 0 && (
              <View style={styles.sizes}>
                {sizes.map(total => (
                  <Badge
                    key={total.size ?? ''}
                    tone={total.size === null ? 'warning' : 'neutral'}
                    label={
                      total.size === null
                        ? t('review.missingSizeTotal', { quantity: total.quantity })
                        : t('review.sizeTotal', { size: total.size, quantity: total.quantity })
                    }
                  />
                ))}
              </View>
            )}
          </ListRow>
        ))}
      </CardGroup>
    </>
  );
}

const styles = StyleSheet.create({
  sizes: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
