import { createStackNavigator } from '@react-navigation/stack';

import { PpeItemDetailScreen } from '../screens/catalog/PpeItemDetailScreen';
import { PpeItemFormScreen } from '../screens/catalog/PpeItemFormScreen';
import { CompanyFormScreen } from '../screens/companies/CompanyFormScreen';
import { CompanyPickerScreen } from '../screens/companies/CompanyPickerScreen';
import { DueLinesScreen } from '../screens/dashboard/DueLinesScreen';
import { PendingDeliveriesScreen } from '../screens/dashboard/PendingDeliveriesScreen';
import { DeliveryFormScreen } from '../screens/deliveries/DeliveryFormScreen';
import { SignatureScreen } from '../screens/deliveries/SignatureScreen';
import { EmployeeFormScreen } from '../screens/employees/EmployeeFormScreen';
import { EmployeePickerScreen } from '../screens/employees/EmployeePickerScreen';
import { DeliveryDetailScreen } from '../screens/ppeFile/DeliveryDetailScreen';
import { PpeFileScreen } from '../screens/ppeFile/PpeFileScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { selectActiveScope, useAppSelector } from '../store';
import { stackOptions } from './stackOptions';
import { StaffTabs } from './StaffTabs';
import type { StaffStackParams } from './types';

const Stack = createStackNavigator<StaffStackParams>();

export function StaffNavigator() {
  const scope = useAppSelector(selectActiveScope);
  // A change of key closes every open screen, so none shows a record of the previous scope.
  const scopeKey = `${scope?.companyId}/${scope?.unitId}`;

  return (
    <Stack.Navigator screenOptions={stackOptions}>
      {scope && (
        <Stack.Group navigationKey={scopeKey}>
          <Stack.Screen name="Tabs" component={StaffTabs} />
          <Stack.Screen name="DueLines" component={DueLinesScreen} />
          <Stack.Screen name="PendingDeliveries" component={PendingDeliveriesScreen} />
          <Stack.Screen name="EmployeePicker" component={EmployeePickerScreen} />
          <Stack.Screen name="EmployeeForm" component={EmployeeFormScreen} />
          <Stack.Screen name="PpeFile" component={PpeFileScreen} />
          <Stack.Screen name="DeliveryDetail" component={DeliveryDetailScreen} />
          <Stack.Screen name="DeliveryForm" component={DeliveryFormScreen} />
          {/* A stroke that starts at the screen's edge must not swipe back. */}
          <Stack.Screen
            name="Signature"
            component={SignatureScreen}
            options={{ gestureEnabled: false }}
          />
          <Stack.Screen name="PpeItemDetail" component={PpeItemDetailScreen} />
          <Stack.Screen name="PpeItemForm" component={PpeItemFormScreen} />
        </Stack.Group>
      )}
      <Stack.Group navigationKey={scopeKey}>
        <Stack.Screen name="CompanyPicker" component={CompanyPickerScreen} />
        <Stack.Screen name="CompanyForm" component={CompanyFormScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
