import { useTranslation } from 'react-i18next';

import { InboxButton } from '../../components/notifications/InboxButton';
import { PermissionBanner } from '../../components/notifications/PermissionBanner';
import { SyncBanner } from '../../components/sync/SyncBanner';
import { Screen, TabHeader } from '../../components/ui';
import { useRefresh } from '../../hooks/useRefresh';
import type { EmployeeTabProps } from '../../navigation/types';
import { selectCurrentUser, useAppSelector } from '../../store';
import { LoadingState } from './LoadingState';
import { MyPpeContent } from './MyPpeContent';
import { useMyRecord } from './useMyRecord';
import { useMyTimeline } from './useMyTimeline';

export function MyPpeScreen({ navigation }: EmployeeTabProps<'MyPpe'>) {
  const { t } = useTranslation(['myPpe', 'companies']);
  const user = useAppSelector(selectCurrentUser);
  const { record, error, refetch } = useMyRecord();
  const { onRefresh } = useRefresh();
  // Loading the timeline here caches it, so History and the deliveries also open offline.
  useMyTimeline();

  return (
    <Screen
      testID="my-ppe"
      header={
        <TabHeader
          overline={t('companies:picker.greeting', { name: user?.name.split(' ')[0] })}
          title={t('tabs.myPpe')}
          action={<InboxButton />}
        />
      }
      banner={<SyncBanner />}
      onRefresh={onRefresh}
    >
      <PermissionBanner />
      {record ? (
        <MyPpeContent
          {...record}
          onOpenDelivery={deliveryId => navigation.navigate('MyDelivery', { deliveryId })}
        />
      ) : (
        <LoadingState error={error} onRetry={refetch} />
      )}
    </Screen>
  );
}
