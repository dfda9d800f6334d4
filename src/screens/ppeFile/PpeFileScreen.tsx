import { useTranslation } from 'react-i18next';

import { ConfirmationLinkSheet } from '../../components/confirmation/ConfirmationLinkSheet';
import { SnapshotBoundary } from '../../components/sync/SnapshotBoundary';
import { SyncBanner } from '../../components/sync/SyncBanner';
import { IconButton, ListSkeleton, Screen, ScreenHeader } from '../../components/ui';
import { usePpeFile } from '../../hooks/usePpeFile';
import type { StaffScreenProps } from '../../navigation/types';
import { selectActiveCompany, useAppSelector } from '../../store';
import { OutsideUnitState } from './OutsideUnitState';
import { PpeFileContent } from './PpeFileContent';

export function PpeFileScreen({ navigation, route }: StaffScreenProps<'PpeFile'>) {
  const { employeeId, linkDeliveryId } = route.params;
  const { t } = useTranslation('ppeFile');
  const file = usePpeFile(employeeId);
  const company = useAppSelector(selectActiveCompany);

  const editButton = file && !company?.archived && (
    <IconButton
      icon="pencil-outline"
      label={t('editEmployee')}
      onPress={() => navigation.navigate('EmployeeForm', { employeeId })}
    />
  );

  return (
    <Screen
      testID="ppe-file"
      scrollable={file === undefined}
      header={<ScreenHeader title={t('title')} onBack={navigation.goBack} action={editButton} />}
      banner={<SyncBanner />}
    >
      <SnapshotBoundary skeleton={<ListSkeleton />}>
        {file && company ? (
          <PpeFileContent key={employeeId} file={file} company={company} />
        ) : (
          <OutsideUnitState />
        )}
      </SnapshotBoundary>
      {file && linkDeliveryId !== undefined && (
        <ConfirmationLinkSheet
          file={file}
          deliveryId={linkDeliveryId}
          onClose={() => navigation.setParams({ linkDeliveryId: undefined })}
        />
      )}
    </Screen>
  );
}
