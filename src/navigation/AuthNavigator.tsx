import { createStackNavigator } from '@react-navigation/stack';

import { AcceptInvitationScreen } from '../screens/auth/AcceptInvitationScreen';
import { CreateAccountScreen } from '../screens/auth/CreateAccountScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { stackOptions } from './stackOptions';
import type { AuthStackParams } from './types';

const Stack = createStackNavigator<AuthStackParams>();

export function AuthNavigator() {
  return (
    <Stack.Navigator screenOptions={stackOptions}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="CreateAccount" component={CreateAccountScreen} />
      <Stack.Screen name="AcceptInvitation" component={AcceptInvitationScreen} />
    </Stack.Navigator>
  );
}
