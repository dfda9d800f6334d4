import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ReceiptButton } from '../../components/audit/ReceiptButton';
import { ConfirmationLinkSheet } from '../../components/confirmation/ConfirmationLinkSheet';
import { DeliveryDetail } from '../../components/ppeFile/DeliveryDetail';
import { FailedEntryActions } from '../../components/sync/FailedEntryActions';
import { SnapshotBoundary } from '../../components/sync/SnapshotBoundary';
import { SyncBanner } from '../../components/sync/SyncBanner';
import { useFailedEntryActions } from '../../components/sync/useFailedEntryActions';
import {
  Button,
  EmptyState,
  ErrorState,
  ListSkeleton,
  Screen,
  ScreenHeader,
} from '../../components/ui';
import { getSignatureEntryId } from '../../domain/queueEntry';
import type { Company, Employee, UnconfirmedDelivery } from '../../domain/types';
import { usePpeFile } from '../../hooks/usePpeFile';
import { useRefresh } from '../../hooks/useRefresh';
import type { StaffScreenProps } from '../../navigation/types';
import {
  selectActiveCompany,
  selectFailedEntry,
  selectQueueEntry,
  useAppSelector,
} from '../../store';
import { isApiError, useGetDeliveryQuery, useVoidDeliveryMutation } from '../../store/api';
import { ConfirmationActions } from './ConfirmationActions';
import { OutsideUnitState } from './OutsideUnitState';
import { UnconfirmedDeliverySummary } from './UnconfirmedDeliverySummary';
import { useHistory } from './useHistory';
import { VoidSheet } from './VoidSheet';

export function DeliveryDetailScreen({ navigation, route }: StaffScreenProps<'DeliveryDetail'>) {
  const { employeeId, deliveryId } = route.params;
  const { t } = useTranslation('ppeFile');
  const file = usePpeFile(employeeId);
  const company = useAppSelector(selectActiveCompany);
  const { onRefresh } = useRefresh();
  const [isLinkSheetOpen, setIsLinkSheetOpen] = useState(false);
  const unconfirmedDelivery = file?.unconfirmedDeliveries.find(({ id }) => id === deliveryId);
  const failedEntry = useAppSelector(state => selectFailedEntry(state, deliveryId));
  const { handlers, sheet } = useFailedEntryActions(({ kind }) => {
    // A discarded signature leaves its delivery on the screen.
    if (kind === 'delivery') {
      navigation.goBack();
    }
  });

  const actions = unconfirmedDelivery && !company?.archived && (
    <ConfirmationActions
      employeeId={employeeId}
      delivery={unconfirmedDelivery}
      onLinkPress={() => setIsLinkSheetOpen(true)}
    />
  );

  return (
    <Screen
      testID="delivery-detail"
      header={
        <ScreenHeader
          title={t('delivery.title')}
          onBack={navigation.goBack}
          action={file && <ReceiptButton employee={file.employee} deliveryId={deliveryId} />}
        />
      }
      banner={<SyncBanner />}
      footer={
        failedEntry ? <FailedEntryActions entry={failedEntry} handlers={handlers} /> : actions
      }
      onRefresh={onRefresh}
    >
      <SnapshotBoundary skeleton={<ListSkeleton />}>
        {file && company ? (
          <DeliveryContent
            company={company}
            employee={file.employee}
            deliveryId={deliveryId}
            unconfirmedDelivery={unconfirmedDelivery}
          />
        ) : (
          <OutsideUnitState />
        )}
      </SnapshotBoundary>
      {sheet}
      {file && isLinkSheetOpen && (
        <ConfirmationLinkSheet
          file={file}
          deliveryId={deliveryId}
          onClose={() => setIsLinkSheetOpen(false)}
        />
      )}
    </Screen>
  );
}

interface DeliveryContentProps {
  company: Company;
  employee: Employee;
  deliveryId: string;
  unconfirmedDelivery: UnconfirmedDelivery | undefined;
}

function DeliveryContent({
  company,
  employee,
  deliveryId,
  unconfirmedDelivery,
}: DeliveryContentProps) {
  const { t } = useTranslation('ppeFile');
  const [voidDelivery] = useVoidDeliveryMutation();
  const [isVoidSheetOpen, setIsVoidSheetOpen] = useState(false);
  const deliveryKey = { companyId: company.id, deliveryId };

  // The history holds queued deliveries and works offline. The query covers its unloaded pages.
  const entry = useHistory(employee.id).items.find(({ id }) => id === deliveryId);
  const query = useGetDeliveryQuery(deliveryKey, { skip: entry !== undefined });
  const delivery = entry?.delivery ?? query.currentData;
  const hasQueuedSignature = useAppSelector(
    state => selectQueueEntry(state, getSignatureEntryId(deliveryId))?.state.status === 'pending',
  );

  // A cached record can be older than the snapshot, whose revision is the one that gets signed.
  const isOutdated =
    delivery === undefined
      ? query.isError
      : delivery.revision < (unconfirmedDelivery?.revision ?? 0);
  if (unconfirmedDelivery && isOutdated) {
    return (
      <UnconfirmedDeliverySummary
        employeeName={employee.name}
        delivery={unconfirmedDelivery}
        timeZone={company.timeZone}
      />
    );
  }
  if (delivery === undefined && hasQueuedSignature) {
    return (
      <EmptyState
        icon="draw"
        tone="success"
        title={t('mark.signed')}
        message={t('queue.pending')}
      />
    );
  }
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
