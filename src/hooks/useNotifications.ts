import { api } from '../store/api/api';
import { usePagedList } from './usePagedList';

/** Returns the user's inbox, newest first. */
export function useNotifications() {
  const query = api.useListNotificationPagesInfiniteQuery();
  return { ...usePagedList(query), unreadCount: query.currentData?.pages[0]?.unreadCount ?? 0 };
}
