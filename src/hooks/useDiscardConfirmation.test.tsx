import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { act, renderHook } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { initializeI18n } from '../i18n';
import { useDiscardConfirmation } from './useDiscardConfirmation';

type Routes = { List: undefined; Form: undefined };

const Stack = createStackNavigator<Routes>();
const navigation = createNavigationContainerRef<Routes>();

function FormRoute({ children }: { children: ReactNode }) {
  return (
    <NavigationContainer
      ref={navigation}
      initialState={{ routes: [{ name: 'List' }, { name: 'Form' }] }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false, animation: 'none' }}>
        <Stack.Screen name="List">{() => null}</Stack.Screen>
        <Stack.Screen name="Form">{() => children}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>
  );
}

function renderForm(isDirty: boolean) {
  initializeI18n('en');
  return renderHook(() => useDiscardConfirmation(isDirty), { wrapper: FormRoute }).result;
}

beforeEach(() => jest.useFakeTimers());

it('leaves an unchanged form without confirmation', () => {
  renderForm(false);

  act(() => navigation.goBack());

  expect(navigation.getCurrentRoute()?.name).toBe('List');
});

it('leaves a changed form only after confirmation', () => {
  const result = renderForm(true);

  act(() => navigation.goBack());
  expect(navigation.getCurrentRoute()?.name).toBe('Form');
  expect(result.current.discardSheetProps.visible).toBe(true);

  act(() => result.current.discardSheetProps.onConfirm());
  expect(navigation.getCurrentRoute()?.name).toBe('List');
});

it('leaves a changed form without confirmation after allowRemoval', () => {
  const result = renderForm(true);

  act(() => {
    result.current.allowRemoval();
    navigation.goBack();
  });

  expect(navigation.getCurrentRoute()?.name).toBe('List');
});
