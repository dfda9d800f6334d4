import { RefreshControl } from 'react-native';
import { useTheme } from '../../styles';
import { usePendingPress } from './usePendingPress';

/** The refresh indicator stays visible until the returned promise settles. */
export type RefreshHandler = () => unknown;

/** Returns the `refreshControl` of a scroll view, or undefined when `onRefresh` is undefined. */
export function useRefreshControl(onRefresh: RefreshHandler | undefined) {
  const { colors } = useTheme();
  const { isPending, handlePress } = usePendingPress(async () => onRefresh?.());
  return (
    onRefresh && (
      <RefreshControl
        refreshing={isPending}
        onRefresh={handlePress}
        tintColor={colors.primary}
        colors={[colors.primary]}
        progressBackgroundColor={colors.surface}
      />
    )
  );
}
