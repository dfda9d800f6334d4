import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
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
import { createAppStore, type AppStore } from './store';

/**
 * Creates the store. Call it once per process: the screens and the background tasks must share
 * one queue and one token refresh.
 */
export function initializeApp(services: AppServices): AppStore {
  initializeI18n(services.deviceInfo.getLanguageTag());
  return createAppStore(services);
}

/** The app. `services` holds everything that touches the device; `store` comes from initializeApp. */
export function App({ services, store }: { services: AppServices; store: AppStore }) {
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
