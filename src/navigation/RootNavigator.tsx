import { NavigationContainer } from '@react-navigation/native';

import { useServices } from '../services/ServicesContext';
import { selectAuthStatus, useAppSelector } from '../store';
import { useTheme } from '../styles';
import { AuthNavigator } from './AuthNavigator';
import { StaffNavigator } from './StaffNavigator';

export function RootNavigator() {
  const { splashScreen } = useServices();
  const { navigationTheme } = useTheme();
  const authStatus = useAppSelector(selectAuthStatus);

  if (authStatus === 'restoring') {
    return null;
  }
  return (
    <NavigationContainer
      key={authStatus}
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
      onReady={() => splashScreen.hide()}
    >
      {authStatus === 'signedIn' ? <StaffNavigator /> : <AuthNavigator />}
    </NavigationContainer>
  );
}
