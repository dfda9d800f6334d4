import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DeliveryDetail } from '../../components/ppeFile/DeliveryDetail';
import { SnapshotBoundary } from '../../components/sync/SnapshotBoundary';
import { SyncBanner } from '../../components/sync/SyncBanner';
import { Button, ErrorState, ListSkeleton, Screen, ScreenHeader } from '../../components/ui';
import type { Company, Employee } from '../../domain/types';
import { usePpeFile } from '../../hooks/usePpeFile';
import { useRefresh } from '../../hooks/useRefresh';
import type { StaffScreenProps } from '../../navigation/types';
import { selectActiveCompany, useAppSelector } from '../../store';
import { isApiError, useGetDeliveryQuery, useVoidDeliveryMutation } from '../../store/api';
import { OutsideUnitState } from './OutsideUnitState';
import { useHistory } from './useHistory';
import { VoidSheet } from './VoidSheet';

export function DeliveryDetailScreen({ navigation, route }: StaffScreenProps<'DeliveryDetail'>) {
  const { employeeId, deliveryId } = route.params;
  const { t } = useTranslation('ppeFile');
  const employee = usePpeFile(employeeId)?.employee;
  const company = useAppSelector(selectActiveCompany);
  const { onRefresh } = useRefresh();

  return (
    <Screen
      testID="delivery-detail"
      header={<ScreenHeader title={t('delivery.title')} onBack={navigation.goBack} />}
      banner={<SyncBanner />}
      onRefresh={onRefresh}
    >
      <SnapshotBoundary skeleton={<ListSkeleton />}>
        {employee && company ? (
          <DeliveryContent company={company} employee={employee} deliveryId={deliveryId} />
        ) : (
          <OutsideUnitState />
        )}
      </SnapshotBoundary>
    </Screen>
  );
}

interface DeliveryContentProps {
  company: Company;
  employee: Employee;
  deliveryId: string;
}

function DeliveryContent({ company, employee, deliveryId }: DeliveryContentProps) {
  const { t } = useTranslation('ppeFile');
  const [voidDelivery] = useVoidDeliveryMutation();
  const [isVoidSheetOpen, setIsVoidSheetOpen] = useState(false);
  const deliveryKey = { companyId: company.id, deliveryId };

  // The history holds queued deliveries and works offline. The query covers its unloaded pages.
  const entry = useHistory(employee.id).items.find(({ id }) => id === deliveryId);
  const query = useGetDeliveryQuery(deliveryKey, { skip: entry !== undefined });
  const delivery = entry?.delivery ?? query.currentData;

  if (delivery === undefined) {
    return query.isError ? (
      <ErrorState
        title={t('delivery.loadError')}
        message={isApiError(query.error) ? query.error.message : undefined}
        onRetry={query.refetch}
      />
    ) : (
      <ListSkeleton />
    );
  }
  const canVoid = !company.archived && !entry?.unsentState && delivery.voiding === null;
  return (
    <>
      <DeliveryDetail
        delivery={delivery}
        employee={employee}
        timeZone={company.timeZone}
        unsentState={entry?.unsentState}
        signatureFileName={entry?.signatureFileName}
      />
      {canVoid && (
        <Button
          variant="dangerText"
          icon="cancel"
          label={t('void.delivery.action')}
          onPress={() => setIsVoidSheetOpen(true)}
        />
      )}
      {isVoidSheetOpen && (
        <VoidSheet
          recordKind="delivery"
          onVoid={voidInput => voidDelivery({ ...deliveryKey, voidInput }).unwrap()}
          onClose={() => setIsVoidSheetOpen(false)}
        />
      )}
    </>
  );
}
