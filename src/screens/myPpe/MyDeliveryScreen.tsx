import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';

import { ReceiptButton } from '../../components/audit/ReceiptButton';
import { DeliveryDetail } from '../../components/ppeFile/DeliveryDetail';
import { SyncBanner } from '../../components/sync/SyncBanner';
import { Screen, ScreenHeader } from '../../components/ui';
import { useRefresh } from '../../hooks/useRefresh';
import type { EmployeeScreenProps } from '../../navigation/types';
import { useGetDeliveryQuery } from '../../store/api';
import { ConfirmationActions } from './ConfirmationActions';
import { LoadingState } from './LoadingState';
import { useMyRecord } from './useMyRecord';
import { useMyTimeline } from './useMyTimeline';

export function MyDeliveryScreen({ navigation, route }: EmployeeScreenProps<'MyDelivery'>) {
  const { deliveryId } = route.params;
  const { t } = useTranslation('ppeFile');
  const { record, error } = useMyRecord();
  const { onRefresh } = useRefresh();

  // The timeline is cached for offline use. The query covers its unloaded pages.
  const entry = useMyTimeline().items.find(({ id }) => id === deliveryId);
  const query = useGetDeliveryQuery(
    record && !entry ? { companyId: record.company.id, deliveryId } : skipToken,
  );
  const delivery = entry?.delivery ?? query.currentData;
  const isPending = delivery?.confirmState === 'pending' && delivery.voiding === null;

  return (
    <Screen
      testID="my-delivery"
      header={
        <ScreenHeader
          title={t('delivery.title')}
          onBack={navigation.goBack}
          action={
            record && <ReceiptButton employee={record.file.employee} deliveryId={deliveryId} />
          }
        />
      }
      banner={<SyncBanner />}
      footer={
        record && isPending && <ConfirmationActions company={record.company} delivery={delivery} />
      }
      onRefresh={onRefresh}
    >
      {record && delivery ? (
        <DeliveryDetail
          delivery={delivery}
          employee={record.file.employee}
          timeZone={record.company.timeZone}
        />
      ) : (
        <LoadingState error={error ?? query.error} onRetry={onRefresh} />
      )}
    </Screen>
  );
}
