import { useTranslation } from 'react-i18next';

import { getCalendarDate } from '../../domain/dates';
import { useFormatters } from '../../hooks/useFormatters';
import { selectSyncStatus, selectTimeZone, selectToday, useAppSelector } from '../../store';
import { Banner } from '../ui';

/** Says that the screen shows cached data, and how old it is. Renders nothing while online. */
export function SyncBanner() {
  const { t } = useTranslation('sync');
  const { formatTime, formatTimestamp } = useFormatters();
  const { isOffline, lastSyncedAt } = useAppSelector(selectSyncStatus);
  const timeZone = useAppSelector(selectTimeZone);
  const today = useAppSelector(selectToday);

  if (!isOffline) {
    return null;
  }
  let message: string | undefined;
  if (lastSyncedAt !== null) {
    const isToday = getCalendarDate(lastSyncedAt, timeZone) === today;
    const time = (isToday ? formatTime : formatTimestamp)(lastSyncedAt, timeZone);
    message = t('banner.dataFrom', { time });
  }
  return (
    <Banner tone="warning" icon="cloud-off-outline" title={t('banner.offline')} message={message} />
  );
}
