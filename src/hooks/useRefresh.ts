import { useCallback, useState } from 'react';

import { refreshData, useAppDispatch } from '../store';

/** Returns the pull-to-refresh props of a list. `onRefresh` also serves a "Try again" button. */
export function useRefresh() {
  const dispatch = useAppDispatch();
  const [refreshing, setRefreshing] = useState(false);
  const onRefresh = useCallback(async () => {
    setRefreshing(true);
    await dispatch(refreshData());
    setRefreshing(false);
  }, [dispatch]);
  return { refreshing, onRefresh };
}
