import { createStackNavigator } from '@react-navigation/stack';

import { CompanyFormScreen } from '../screens/companies/CompanyFormScreen';
import { CompanyPickerScreen } from '../screens/companies/CompanyPickerScreen';
import { MyDeliveryScreen } from '../screens/myPpe/MyDeliveryScreen';
import { EmployeeTabs } from './EmployeeTabs';
import { stackOptions } from './stackOptions';
import type { EmployeeStackParams } from './types';

const Stack = createStackNavigator<EmployeeStackParams>();

export function EmployeeNavigator() {
  return (
    <Stack.Navigator screenOptions={stackOptions}>
      <Stack.Screen name="EmployeeTabs" component={EmployeeTabs} />
      <Stack.Screen name="MyDelivery" component={MyDeliveryScreen} />
      <Stack.Screen name="CompanyPicker" component={CompanyPickerScreen} />
      <Stack.Screen name="CompanyForm" component={CompanyFormScreen} />
    </Stack.Navigator>
  );
}
