import { NavigationContainer } from '@react-navigation/native';

import { useServices } from '../services/ServicesContext';
import { selectAuthStatus, selectEmployeeScope, useAppSelector } from '../store';
import { useTheme } from '../styles';
import { AuthNavigator } from './AuthNavigator';
import { EmployeeNavigator } from './EmployeeNavigator';
import { NotificationOpener } from './NotificationOpener';
import { StaffNavigator } from './StaffNavigator';

export function RootNavigator() {
  const { splashScreen } = useServices();
  const { navigationTheme } = useTheme();
  const authStatus = useAppSelector(selectAuthStatus);
  const employeeScope = useAppSelector(selectEmployeeScope);
  const SignedInNavigator = employeeScope ? EmployeeNavigator : StaffNavigator;

  if (authStatus === 'restoring') {
    return null;
  }
  return (
    <NavigationContainer
      // A change of key discards the routes of the previous navigator or employee record.
      key={`${authStatus}/${employeeScope?.employeeId}`}
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
      onReady={() => splashScreen.hide()}
    >
      {authStatus === 'signedIn' ? <SignedInNavigator /> : <AuthNavigator />}
      {authStatus === 'signedIn' && <NotificationOpener />}
    </NavigationContainer>
  );
}
