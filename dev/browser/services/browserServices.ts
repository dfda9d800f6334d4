import { del, get, keys, set } from 'idb-keyval';

import { version } from '../../../package.json';
import type { AppServices } from '../../../src/services/AppServices';
import type { AuthTokens } from '../../../src/services/TokenStore';
import { BrowserDatePicker } from './BrowserDatePicker';
import { browserLocationProvider } from './browserLocationProvider';
import { browserFileUploader, browserSignatureStore } from './browserSignatureStore';
import { keyValueDatabase, tokenDatabase } from './databases';

const TOKENS_KEY = 'tokens';

export const browserServices: AppServices = {
  // Vite proxies this path to the server, so the server needs no CORS headers.
  apiBaseUrl: `${window.location.origin}/api`,
  tokenStore: {
    loadTokens: async () => (await get<AuthTokens>(TOKENS_KEY, tokenDatabase)) ?? null,
    saveTokens: tokens => set(TOKENS_KEY, tokens, tokenDatabase),
    clearTokens: () => del(TOKENS_KEY, tokenDatabase),
  },
  keyValueStore: {
    getItem: async key => (await get<string>(key, keyValueDatabase)) ?? null,
    setItem: (key, value) => set(key, value, keyValueDatabase),
    removeItem: key => del(key, keyValueDatabase),
    getAllKeys: () => keys<string>(keyValueDatabase),
  },
  locationProvider: browserLocationProvider,
  signatureStore: browserSignatureStore,
  fileUploader: browserFileUploader,
  deviceInfo: {
    getDeviceDescription: () => `Browser preview; Gearproof ${version}`,
    getAppVersion: () => version,
    getLanguageTag: () => navigator.language,
    getCountryCode: () => new Intl.Locale(navigator.language).maximize().region ?? 'US',
    getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
  },
  networkMonitor: {
    onReconnect(listener) {
      window.addEventListener('online', listener);
      return () => window.removeEventListener('online', listener);
    },
  },
  splashScreen: { hide: () => Promise.resolve() },
  DatePicker: BrowserDatePicker,
};
