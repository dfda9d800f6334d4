import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconTile, ListRow } from '../../components/ui';
import { selectSyncStatus, useAppSelector } from '../../store';
import { joinDetails } from '../../utils/joinDetails';

export function SyncQueueRow() {
  const { t } = useTranslation('sync');
  const navigation = useNavigation();
  const { pendingCount, failedCount } = useAppSelector(selectSyncStatus);
  const counts = joinDetails(
    failedCount > 0 ? t('banner.failed', { count: failedCount }) : undefined,
    pendingCount > 0 ? t('banner.waitingAction', { count: pendingCount }) : undefined,
  );
  return (
    <ListRow
      leading={
        <IconTile icon="cloud-upload-outline" tone={failedCount > 0 ? 'danger' : 'primary'} />
      }
      title={t('queue.title')}
      subtitle={counts || t('queue.emptyTitle')}
      showChevron
      onPress={() => navigation.navigate('SyncQueue')}
    />
  );
}
