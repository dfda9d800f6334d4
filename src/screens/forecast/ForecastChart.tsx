import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Text } from '../../components/ui';
import { DEMAND_KINDS, type ForecastSummary } from '../../domain/forecast';
import { useFormatters } from '../../hooks/useFormatters';
import { borderWidths, createThemedStyles, radius, sizes, spacing } from '../../styles';
import { joinDetails } from '../../utils/joinDetails';
import { useDemandDescription } from './useDemandDescription';

const MAX_BAR_COUNT = 5;

/** Stacked bars of the items with the largest demand. */
export function ForecastChart({ items }: Pick<ForecastSummary, 'items'>) {
  const { t } = useTranslation('forecast');
  const { formatNumber } = useFormatters();
  const describeDemand = useDemandDescription();
  const styles = useStyles();
  const maxQuantity = items[0]?.demand.total ?? 0;

  return (
    <Card testID="forecast-chart">
      <Text variant="bodyStrong" role="heading">
        {t('chartTitle')}
      </Text>
      {items.slice(0, MAX_BAR_COUNT).map(item => (
        <View
          key={item.ppeItemId}
          accessible
          role="img"
          aria-label={joinDetails(
            item.name,
            t('unitCount', { count: item.demand.total }),
            describeDemand(item.demand),
          )}
          style={styles.item}
        >
          <View style={styles.labels}>
            <Text variant="secondary" style={styles.name}>
              {item.name}
            </Text>
            <Text variant="secondaryStrong">{formatNumber(item.demand.total)}</Text>
          </View>
          <View style={[styles.bar, { width: `${(100 * item.demand.total) / maxQuantity}%` }]}>
            {DEMAND_KINDS.filter(kind => item.demand[kind] > 0).map(kind => (
              <View
                key={kind}
                style={[styles.segment, styles[kind], { flexGrow: item.demand[kind] }]}
              />
            ))}
          </View>
        </View>
      ))}
      <View style={styles.legend}>
        {DEMAND_KINDS.map(kind => (
          <View key={kind} style={styles.legendEntry}>
            <View style={[styles.swatch, styles[kind]]} />
            <Text variant="caption" color="textSecondary">
              {t(`legend.${kind}`)}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  item: { gap: spacing.xs },
  labels: { flexDirection: 'row', gap: spacing.md },
  name: { flex: 1 },
  bar: { flexDirection: 'row', gap: spacing.xxs, height: sizes.chartBar },
  segment: { minWidth: spacing.xs, borderRadius: radius.chartBar },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg, rowGap: spacing.xs },
  legendEntry: { flexDirection: 'row', alignItems: 'center', gap: sizes.fieldGap },
  swatch: { width: sizes.chartBar, height: sizes.chartBar, borderRadius: radius.chartBar },
  overdue: { backgroundColor: colors.danger },
  due: { backgroundColor: colors.primary },
  // The outline gives the yellow its contrast, and tells it apart without color.
  kitGap: {
    backgroundColor: colors.accent,
    borderColor: colors.warning,
    borderWidth: borderWidths.thin,
  },
}));
