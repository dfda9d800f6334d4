import { useTranslation } from 'react-i18next';

import { selectSyncStatus, useAppSelector } from '../../store';
import { isApiError } from '../../store/api';
import { useRecentTimeFormatter } from './useRecentTimeFormatter';

/** Returns the Banner props that say why the data is stale and how old it is, or null. */
export function useStaleDataNotice() {
  const { t } = useTranslation('sync');
  const formatRecentTime = useRecentTimeFormatter();
  const { isOffline, error, lastSyncedAt } = useAppSelector(selectSyncStatus);
  const isServerFailing = lastSyncedAt !== null && isApiError(error) && error.status >= 500;

  if (!isOffline && !isServerFailing) {
    return null;
  }
  return {
    tone: 'warning',
    icon: isOffline ? 'cloud-off-outline' : 'cloud-alert-outline',
    title: t(isOffline ? 'banner.offline' : 'banner.serverUnavailable'),
    message:
      lastSyncedAt === null
        ? undefined
        : t('banner.dataFrom', { time: formatRecentTime(lastSyncedAt) }),
  } as const;
}
