// Polyfills for Hermes. They must load before uuid and i18next.
import 'react-native-get-random-values';
import 'intl-pluralrules';

import { useEffect } from 'react';
import { AppRegistry, Platform } from 'react-native';

import { name as appName } from './app.json';
import { App, initializeApp } from './src/App';
import {
  registerHeadlessFetch,
  scheduleBackgroundFetch,
} from './src/services/native/backgroundFetch';
import { createNativeServices } from './src/services/native/createNativeServices';
import { runBackgroundSync } from './src/store';

// The development machine, as seen from the Android emulator and from the iOS simulator.
const DEBUG_API_URL = Platform.select({
  android: 'http://10.0.2.2:8080',
  ios: 'http://localhost:8080',
});

// Babel inlines GEARPROOF_API_URL, and fails a release build that lacks it.
const services = createNativeServices(process.env.GEARPROOF_API_URL || DEBUG_API_URL);
const store = initializeApp(services);
const runBackgroundTask = () => store.dispatch(runBackgroundSync());

function Root() {
  useEffect(() => scheduleBackgroundFetch(runBackgroundTask), []);
  return <App services={services} store={store} />;
}

AppRegistry.registerComponent(appName, () => Root);
registerHeadlessFetch(runBackgroundTask);
