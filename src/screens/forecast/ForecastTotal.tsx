import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../../components/ui';
import type { Demand } from '../../domain/forecast';
import { createThemedStyles, radius, spacing } from '../../styles';
import { useDemandDescription } from './useDemandDescription';

interface ForecastTotalProps {
  demand: Demand;
  /** The scope and the last date of the period. */
  overline: string;
}

export function ForecastTotal({ demand, overline }: ForecastTotalProps) {
  const { t } = useTranslation('forecast');
  const describeDemand = useDemandDescription();
  const styles = useStyles();
  return (
    <View accessible testID="forecast-total" style={styles.card}>
      <Text variant="secondary" color="onSummarySecondary">
        {overline}
      </Text>
      <Text variant="title" color="onSummary">
        {t('unitCount', { count: demand.total })}
      </Text>
      <Text variant="secondary" color="onSummarySecondary">
        {describeDemand(demand)}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    gap: spacing.xxs,
    padding: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.summaryBackground,
  },
}));
