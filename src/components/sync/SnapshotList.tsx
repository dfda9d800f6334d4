import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRefresh } from '../../hooks/useRefresh';
import { spacing } from '../../styles';
import { CardList, ListSkeleton } from '../ui';
import { SnapshotBoundary } from './SnapshotBoundary';

/** A CardList of snapshot data, with the states of the first load and pull to refresh. */
export function SnapshotList<Item>(props: ComponentProps<typeof CardList<Item>>) {
  const { onRefresh } = useRefresh();
  return (
    <SnapshotBoundary
      skeleton={
        <View style={styles.skeleton}>
          <ListSkeleton />
        </View>
      }
    >
      <CardList {...props} onRefresh={onRefresh} />
    </SnapshotBoundary>
  );
}

const styles = StyleSheet.create({
  skeleton: { paddingHorizontal: spacing.gutter, paddingTop: spacing.xxs },
});
