import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BadgeCamera } from '../../components/badges/BadgeCamera';
import { SnapshotBoundary } from '../../components/sync/SnapshotBoundary';
import { Banner, Button, ListSkeleton, Screen, ScreenHeader } from '../../components/ui';
import { findEmployeeByCode } from '../../domain/badges';
import type { StaffScreenProps } from '../../navigation/types';
import { selectActiveUnit, selectPpeFiles, useAppSelector } from '../../store';

/** A QR code can hold kilobytes of unrelated text. */
const MAX_DISPLAYED_CODE_LENGTH = 32;

function truncateCode(code: string): string {
  return code.length > MAX_DISPLAYED_CODE_LENGTH
    ? `${code.slice(0, MAX_DISPLAYED_CODE_LENGTH)}…`
    : code;
}

export function BadgeScanScreen({ navigation, route }: StaffScreenProps<'BadgeScan'>) {
  const { destination } = route.params;
  const { t } = useTranslation('badges');
  const files = useAppSelector(selectPpeFiles);
  const unit = useAppSelector(selectActiveUnit);
  const [unknownCode, setUnknownCode] = useState<string>();
  // The camera keeps reading while the screen animates out.
  const hasNavigated = useRef(false);

  function openEmployee(code: string) {
    const employee = findEmployeeByCode(files, code);
    if (employee === undefined) {
      setUnknownCode(truncateCode(code));
    } else if (!hasNavigated.current) {
      hasNavigated.current = true;
      navigation.replace(destination, { employeeId: employee.id });
    }
  }

  function openSearch() {
    if (destination === 'DeliveryForm') {
      navigation.replace('EmployeePicker');
    } else {
      navigation.popTo('Tabs', { screen: 'Employees' });
    }
  }

  const footer = (
    <>
      {unknownCode !== undefined && (
        <Banner
          tone="warning"
          icon="account-question-outline"
          title={t('unknown.title', { code: unknownCode })}
          message={unit ? t('unknown.inUnit', { unitName: unit.name }) : t('unknown.inCompany')}
        />
      )}
      <Button variant="secondary" icon="magnify" label={t('searchByName')} onPress={openSearch} />
    </>
  );

  return (
    <Screen
      header={<ScreenHeader title={t('scan')} backVariant="close" onBack={navigation.goBack} />}
      footer={footer}
    >
      <SnapshotBoundary skeleton={<ListSkeleton />}>
        <BadgeCamera onCodeRead={openEmployee} />
      </SnapshotBoundary>
    </Screen>
  );
}
