import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { PreferencesProvider } from './components/PreferencesProvider';
import { ErrorBoundary, ToastHost } from './components/ui';
import { initializeI18n } from './i18n';
import { RootNavigator } from './navigation/RootNavigator';
import type { AppServices } from './services/AppServices';
import { ServicesProvider } from './services/ServicesContext';
import { createAppStore } from './store';

/** The app. `services` holds everything that touches the device. */
export function App({ services }: { services: AppServices }) {
  const [store] = useState(() => {
    initializeI18n(services.deviceInfo.getLanguageTag());
    return createAppStore(services);
  });

  return (
    <ServicesProvider services={services}>
      <StoreProvider store={store}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <KeyboardProvider>
              <PreferencesProvider>
                <ErrorBoundary>
                  <BottomSheetModalProvider>
                    <RootNavigator />
                  </BottomSheetModalProvider>
                </ErrorBoundary>
                <ToastHost />
              </PreferencesProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </StoreProvider>
    </ServicesProvider>
  );
}
