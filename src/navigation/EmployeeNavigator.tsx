import { createStackNavigator } from '@react-navigation/stack';

import { AcceptInvitationScreen } from '../screens/auth/AcceptInvitationScreen';
import { CompanyFormScreen } from '../screens/companies/CompanyFormScreen';
import { CompanyPickerScreen } from '../screens/companies/CompanyPickerScreen';
import { MyDeliveryScreen } from '../screens/myPpe/MyDeliveryScreen';
import { NotificationsScreen } from '../screens/notifications/NotificationsScreen';
import { EmployeeTabs } from './EmployeeTabs';
import { stackOptions } from './stackOptions';
import type { EmployeeStackParams } from './types';
import { SyncQueueScreen } from '../screens/sync/SyncQueueScreen';

const Stack = createStackNavigator<EmployeeStackParams>();

export function EmployeeNavigator() {
  return (
    <Stack.Navigator screenOptions={stackOptions}>
      <Stack.Screen name="EmployeeTabs" component={EmployeeTabs} />
      <Stack.Screen name="MyDelivery" component={MyDeliveryScreen} />
      <Stack.Screen name="Notifications" component={NotificationsScreen} />
      <Stack.Screen name="CompanyPicker" component={CompanyPickerScreen} />
      <Stack.Screen name="CompanyForm" component={CompanyFormScreen} />
      <Stack.Screen name="SyncQueue" component={SyncQueueScreen} />
      <Stack.Screen name="AcceptInvitation" component={AcceptInvitationScreen} />
    </Stack.Navigator>
  );
}
