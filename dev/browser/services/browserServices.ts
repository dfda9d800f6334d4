import { del, get, keys, set } from 'idb-keyval';

import { version } from '../../../package.json';
import type { AppServices } from '../../../src/services/AppServices';
import { createPushGateway } from '../../../src/services/push/createPushGateway';
import type { AuthTokens } from '../../../src/services/TokenStore';
import { BrowserBarcodeScanner } from './BrowserBarcodeScanner';
import { browserCameraPermission } from './browserCameraPermission';
import { BrowserDatePicker } from './BrowserDatePicker';
import {
  browserDocumentUploader,
  browserFilePicker,
  browserFileViewer,
} from './browserDocumentServices';
import { browserFileDownloader } from './browserFileDownloader';
import { browserLocationProvider } from './browserLocationProvider';
import { browserShareService } from './browserShareService';
import { browserFileUploader, browserSignatureStore } from './browserSignatureStore';
import { browserSystemNotifications } from './browserSystemNotifications';
import { keyValueDatabase, tokenDatabase } from './databases';

const TOKENS_KEY = 'tokens';
// Vite proxies this path to the server, so the server needs no CORS headers.
const API_BASE_URL = `${window.location.origin}/api`;

export const browserServices: AppServices = {
  apiBaseUrl: API_BASE_URL,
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
  fileDownloader: browserFileDownloader,
  fileUploader: browserFileUploader,
  filePicker: browserFilePicker,
  fileViewer: browserFileViewer,
  documentUploader: browserDocumentUploader,
  deviceInfo: {
    getDeviceDescription: () => `Browser preview; Gearproof ${version}`,
    getAppVersion: () => version,
    getLanguageTag: () => navigator.language,
    getCountryCode: () => new Intl.Locale(navigator.language).maximize().region ?? 'US',
    getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
  },
  networkMonitor: {
    onDisconnect(listener) {
      window.addEventListener('offline', listener);
      return () => window.removeEventListener('offline', listener);
    },
    onReconnect(listener) {
      window.addEventListener('online', listener);
      return () => window.removeEventListener('online', listener);
    },
  },
  pushGateway: createPushGateway(API_BASE_URL, browserSystemNotifications),
  shareService: browserShareService,
  splashScreen: { hide: () => Promise.resolve() },
  cameraPermission: browserCameraPermission,
  BarcodeScanner: BrowserBarcodeScanner,
  DatePicker: BrowserDatePicker,
};
