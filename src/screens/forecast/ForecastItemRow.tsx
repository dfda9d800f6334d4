import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CategoryTile } from '../../components/ppe/CategoryTile';
import { Badge, ListRow, Text } from '../../components/ui';
import type { ItemDemand } from '../../domain/forecast';
import { useFormatters } from '../../hooks/useFormatters';
import { createThemedStyles, spacing } from '../../styles';
import { useDemandDescription } from './useDemandDescription';

export function ForecastItemRow({ item }: { item: ItemDemand }) {
  const { t } = useTranslation('forecast');
  const { formatNumber } = useFormatters();
  const describeDemand = useDemandDescription();
  const styles = useStyles();
  return (
    <ListRow
      testID="forecast-item-row"
      leading={<CategoryTile category={item.category} />}
      title={item.name}
      subtitle={describeDemand(item.demand)}
      trailing={<Text variant="heading">{formatNumber(item.demand.total)}</Text>}
    >
      {item.hasSizes && (
        <View style={styles.sizes}>
          {item.sizes.map(({ size, quantity }) => (
            <Badge
              key={size ?? ''}
              tone={size === null ? 'warning' : 'neutral'}
              label={t('sizeQuantity', { size: size ?? t('unknownSize'), quantity })}
            />
          ))}
        </View>
      )}
    </ListRow>
  );
}

const useStyles = createThemedStyles(() => ({
  sizes: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, paddingTop: spacing.xs },
}));
