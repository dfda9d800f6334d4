import { StyleSheet, View } from 'react-native';

import { Card, ListSkeleton, Skeleton } from '../../components/ui';
import { sizes, spacing } from '../../styles';

function CountRowSkeleton() {
  const card = (
    <Card style={styles.card}>
      <Skeleton width={sizes.tile} height={sizes.tile} shape="tile" />
      <Skeleton width="70%" />
    </Card>
  );
  return (
    <View style={styles.row}>
      {card}
      {card}
    </View>
  );
}

export function DashboardSkeleton() {
  return (
    <>
      <Skeleton height={sizes.progressRing.diameter + 2 * spacing.lg} shape="card" />
      <CountRowSkeleton />
      <CountRowSkeleton />
      <Skeleton height={sizes.button.medium} />
      <ListSkeleton rowCount={4} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  card: { flex: 1 },
});
