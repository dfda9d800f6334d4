import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { selectSyncStatus, useAppSelector } from '../../store';
import { Banner } from '../ui';
import { useStaleDataNotice } from './useStaleDataNotice';

/** An entry that is sent within this time never appears in the banner. */
const WAITING_NOTICE_DELAY_MS = 3_000;

/** Returns true once `isActive` has been true for `delayMs` without interruption. */
function useDelayedFlag(isActive: boolean, delayMs: number): boolean {
  const [hasElapsed, setHasElapsed] = useState(false);
  useEffect(() => {
    if (isActive) {
      const timer = setTimeout(() => setHasElapsed(true), delayMs);
      return () => {
        clearTimeout(timer);
        setHasElapsed(false);
      };
    }
  }, [isActive, delayMs]);
  return isActive && hasElapsed;
}

/** Says how old the data is when it is stale, and counts the waiting and failed entries. */
export function SyncBanner() {
  const { t } = useTranslation('sync');
  const navigation = useNavigation();
  const { pendingCount, failedCount } = useAppSelector(selectSyncStatus);
  const staleDataNotice = useStaleDataNotice();
  const isSendingSlow = useDelayedFlag(pendingCount > 0, WAITING_NOTICE_DELAY_MS);
  const createAction = (label: string) => ({
    label,
    isShort: true,
    onPress: () => navigation.navigate('SyncQueue'),
  });
  const waitingLabel = t('banner.waitingAction', { count: pendingCount });

  return (
    <>
      {staleDataNotice && (
        <Banner
          {...staleDataNotice}
          action={pendingCount > 0 ? createAction(waitingLabel) : undefined}
        />
      )}
      {!staleDataNotice && isSendingSlow && (
        <Banner
          icon="cloud-upload-outline"
          message={t('banner.waiting', { count: pendingCount })}
          action={createAction(t('banner.view'))}
        />
      )}
      {failedCount > 0 && (
        <Banner
          tone="danger"
          icon="alert-circle-outline"
          message={t('banner.failed', { count: failedCount })}
          action={createAction(t('banner.review'))}
        />
      )}
    </>
  );
}
