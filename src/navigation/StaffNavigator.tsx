import { createStackNavigator } from '@react-navigation/stack';

import { AcknowledgementScreen } from '../screens/audit/AcknowledgementScreen';
import { AcknowledgementFormScreen } from '../screens/audit/AcknowledgementFormScreen';
import { AuditExportFormScreen } from '../screens/audit/AuditExportFormScreen';
import { AuditExportsScreen } from '../screens/audit/AuditExportsScreen';
import { AuditLogScreen } from '../screens/audit/AuditLogScreen';
import { AuditVerificationScreen } from '../screens/audit/AuditVerificationScreen';
import { FindingsScreen } from '../screens/audit/FindingsScreen';
import { AcceptInvitationScreen } from '../screens/auth/AcceptInvitationScreen';
import { BatchDeliveryScreen } from '../screens/batchDelivery/BatchDeliveryScreen';
import { BadgeScanScreen } from '../screens/badges/BadgeScanScreen';
import { PpeItemDetailScreen } from '../screens/catalog/PpeItemDetailScreen';
import { PpeItemFormScreen } from '../screens/catalog/PpeItemFormScreen';
import { CompanyFormScreen } from '../screens/companies/CompanyFormScreen';
import { CompanyPickerScreen } from '../screens/companies/CompanyPickerScreen';
import { CoverageScreen } from '../screens/dashboard/CoverageScreen';
import { DueLinesScreen } from '../screens/dashboard/DueLinesScreen';
import { PendingDeliveriesScreen } from '../screens/dashboard/PendingDeliveriesScreen';
import { DeliveryFormScreen } from '../screens/deliveries/DeliveryFormScreen';
import { PendingSignatureScreen } from '../screens/deliveries/PendingSignatureScreen';
import { SignatureScreen } from '../screens/deliveries/SignatureScreen';
import { DocumentDetailScreen } from '../screens/documents/DocumentDetailScreen';
import { DocumentEditScreen } from '../screens/documents/DocumentEditScreen';
import { DocumentsScreen } from '../screens/documents/DocumentsScreen';
import { DocumentUploadScreen } from '../screens/documents/DocumentUploadScreen';
import { DocumentVersionScreen } from '../screens/documents/DocumentVersionScreen';
import { EmployeeFormScreen } from '../screens/employees/EmployeeFormScreen';
import { EmployeePickerScreen } from '../screens/employees/EmployeePickerScreen';
import { JobTitlePickerScreen } from '../screens/kits/JobTitlePickerScreen';
import { KitScreen } from '../screens/kits/KitScreen';
import { KitsScreen } from '../screens/kits/KitsScreen';
import { ForecastScreen } from '../screens/forecast/ForecastScreen';
import { NotificationsScreen } from '../screens/notifications/NotificationsScreen';
import { DeliveryDetailScreen } from '../screens/ppeFile/DeliveryDetailScreen';
import { PpeFileScreen } from '../screens/ppeFile/PpeFileScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { NotReturnedScreen } from '../screens/status/NotReturnedScreen';
import { selectActiveScope, useAppSelector } from '../store';
import { stackOptions } from './stackOptions';
import { StaffTabs } from './StaffTabs';
import type { StaffStackParams } from './types';
import { SyncQueueScreen } from '../screens/sync/SyncQueueScreen';
import { useFailureToast } from '../components/sync/useFailureToast';

const Stack = createStackNavigator<StaffStackParams>();

export function StaffNavigator() {
  useFailureToast();
  const scope = useAppSelector(selectActiveScope);
  // A change of key closes every open screen, so none shows a record of the previous scope.
  const scopeKey = `${scope?.companyId}/${scope?.unitId}`;

  return (
    <Stack.Navigator screenOptions={stackOptions}>
      {scope && (
        <Stack.Group navigationKey={scopeKey}>
          <Stack.Screen name="Tabs" component={StaffTabs} />
          <Stack.Screen name="Notifications" component={NotificationsScreen} />
          <Stack.Screen name="DueLines" component={DueLinesScreen} />
          <Stack.Screen name="PendingDeliveries" component={PendingDeliveriesScreen} />
          <Stack.Screen name="NotReturned" component={NotReturnedScreen} />
          <Stack.Screen name="BadgeScan" component={BadgeScanScreen} />
          <Stack.Screen name="Forecast" component={ForecastScreen} />
          <Stack.Screen name="EmployeePicker" component={EmployeePickerScreen} />
          <Stack.Screen name="EmployeeForm" component={EmployeeFormScreen} />
          <Stack.Screen name="PpeFile" component={PpeFileScreen} />
          <Stack.Screen name="DeliveryDetail" component={DeliveryDetailScreen} />
          <Stack.Screen name="DeliveryForm" component={DeliveryFormScreen} />
          {/* A stroke that starts at the screen's edge must not swipe back. */}
          <Stack.Group screenOptions={{ gestureEnabled: false }}>
            <Stack.Screen name="Signature" component={SignatureScreen} />
            <Stack.Screen name="PendingSignature" component={PendingSignatureScreen} />
            <Stack.Screen name="BatchDelivery" component={BatchDeliveryScreen} />
          </Stack.Group>
          <Stack.Screen name="Acknowledgement" component={AcknowledgementScreen} />
          <Stack.Screen name="AcknowledgementForm" component={AcknowledgementFormScreen} />
          <Stack.Screen name="AuditExports" component={AuditExportsScreen} />
          <Stack.Screen name="AuditExportForm" component={AuditExportFormScreen} />
          <Stack.Screen name="Findings" component={FindingsScreen} />
          <Stack.Screen name="AuditLog" component={AuditLogScreen} />
          <Stack.Screen name="AuditVerification" component={AuditVerificationScreen} />
          <Stack.Screen name="Coverage" component={CoverageScreen} />
          <Stack.Screen name="Kits" component={KitsScreen} />
          <Stack.Screen name="Kit" component={KitScreen} />
          <Stack.Screen name="JobTitlePicker" component={JobTitlePickerScreen} />
          <Stack.Screen name="DocumentDetail" component={DocumentDetailScreen} />
          <Stack.Screen name="DocumentEdit" component={DocumentEditScreen} />
          <Stack.Screen name="Documents" component={DocumentsScreen} />
          <Stack.Screen name="DocumentUpload" component={DocumentUploadScreen} />
          <Stack.Screen name="DocumentVersion" component={DocumentVersionScreen} />
          <Stack.Screen name="PpeItemDetail" component={PpeItemDetailScreen} />
          <Stack.Screen name="PpeItemForm" component={PpeItemFormScreen} />
        </Stack.Group>
      )}
      <Stack.Group navigationKey={scopeKey}>
        <Stack.Screen name="CompanyPicker" component={CompanyPickerScreen} />
        <Stack.Screen name="CompanyForm" component={CompanyFormScreen} />
        <Stack.Screen name="SyncQueue" component={SyncQueueScreen} />
        <Stack.Screen name="AcceptInvitation" component={AcceptInvitationScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
