import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ScanButton } from '../../components/badges/ScanButton';
import { SyncBanner } from '../../components/sync/SyncBanner';
import { Screen, ScreenHeader, SearchField } from '../../components/ui';
import { useEmployeeSearch } from '../../hooks/useEmployeeSearch';
import type { StaffScreenProps } from '../../navigation/types';
import { EmployeeList } from './EmployeeList';
import { EmployeeListEmptyState } from './EmployeeListEmptyState';

export function EmployeePickerScreen({ navigation }: StaffScreenProps<'EmployeePicker'>) {
  const { t } = useTranslation('employees');
  const [query, setQuery] = useState('');
  // A search covers every status, so that the delivery form can explain a warning or a refusal.
  const files = useEmployeeSearch(query, query.trim() === '' ? 'active' : 'all');

  return (
    <Screen
      scrollable={false}
      header={
        <ScreenHeader title={t('picker.title')} backVariant="close" onBack={navigation.goBack} />
      }
      banner={<SyncBanner />}
      toolbar={
        <SearchField
          testID="employee-picker-search"
          placeholder={t('searchPlaceholder')}
          value={query}
          onChangeText={setQuery}
          trailingAction={
            <ScanButton
              onPress={() => navigation.replace('BadgeScan', { destination: 'DeliveryForm' })}
            />
          }
        />
      }
    >
      <EmployeeList
        files={files}
        onSelect={employeeId => navigation.replace('DeliveryForm', { employeeId })}
        empty={<EmployeeListEmptyState query={query} status="active" />}
      />
    </Screen>
  );
}
