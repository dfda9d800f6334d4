import { useTranslation } from 'react-i18next';

import { useLinkOffer } from '../../components/confirmation/useLinkOffer';
import { SnapshotBoundary } from '../../components/sync/SnapshotBoundary';
import { EmptyState, ListSkeleton, Screen, ScreenHeader } from '../../components/ui';
import { usePpeFile } from '../../hooks/usePpeFile';
import type { StaffScreenProps } from '../../navigation/types';
import { selectActiveCompany, selectCatalog, useAppSelector } from '../../store';
import { DeliveryForm } from './DeliveryForm';
import { DraftDeliveryForm } from './DraftDeliveryForm';
import { finishDeliveryFlow } from './finishDeliveryFlow';

export function DeliveryFormScreen({ navigation, route }: StaffScreenProps<'DeliveryForm'>) {
  const { t } = useTranslation('deliveries');
  const { employeeId, draftSource } = route.params;
  const file = usePpeFile(employeeId);
  const company = useAppSelector(selectActiveCompany);
  const hasItems = useAppSelector(selectCatalog).some(item => !item.archived);
  const shouldOfferLink = useLinkOffer();
  const header = <ScreenHeader title={t('title')} backVariant="close" onBack={navigation.goBack} />;

  if (file && hasItems && !company?.archived) {
    const onSaved = (pendingDeliveryId?: string) => {
      if (draftSource?.kind === 'revision') {
        navigation.goBack();
      } else {
        finishDeliveryFlow(
          navigation,
          employeeId,
          shouldOfferLink(employeeId) ? pendingDeliveryId : undefined,
        );
      }
    };
    return draftSource ? (
      <DraftDeliveryForm file={file} source={draftSource} onSaved={onSaved} />
    ) : (
      <DeliveryForm file={file} header={header} onSaved={onSaved} />
    );
  }

  function renderUnavailableState() {
    if (company?.archived) {
      return <EmptyState icon="archive-outline" tone="neutral" title={t('archivedCompany')} />;
    }
    if (!file) {
      return (
        <EmptyState
          icon="account-search-outline"
          title={t('employeeNotFound.title')}
          message={t('employeeNotFound.message')}
        />
      );
    }
    const isAdmin = company?.role === 'admin';
    const addAction = {
      label: t('emptyCatalog.action'),
      onPress: () => navigation.navigate('PpeItemForm'),
    };
    return (
      <EmptyState
        icon="hard-hat"
        satelliteIcons={['safety-goggles', 'hand-back-right']}
        title={t('emptyCatalog.title')}
        message={t(isAdmin ? 'emptyCatalog.adminMessage' : 'emptyCatalog.technicianMessage')}
        action={isAdmin ? addAction : undefined}
      />
    );
  }

  return (
    <Screen header={header}>
      <SnapshotBoundary skeleton={<ListSkeleton />}>{renderUnavailableState()}</SnapshotBoundary>
    </Screen>
  );
}
