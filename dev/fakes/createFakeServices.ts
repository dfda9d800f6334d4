import type { AppServices } from '../../src/services/AppServices';
import { FakeBarcodeScanner } from './FakeBarcodeScanner';
import { FakeCameraPermission } from './FakeCameraPermission';
import { FakeDatePicker } from './FakeDatePicker';
import { FakeDocumentUploader } from './FakeDocumentUploader';
import { FakeFileDownloader } from './FakeFileDownloader';
import { FakeFilePicker } from './FakeFilePicker';
import { FakeFileViewer } from './FakeFileViewer';
import { FakeKeyValueStore } from './FakeKeyValueStore';
import { FakeLocationProvider } from './FakeLocationProvider';
import { FakeNetworkMonitor } from './FakeNetworkMonitor';
import { FakePushGateway } from './FakePushGateway';
import { FakeShareService } from './FakeShareService';
import { FakeSignatureStore } from './FakeSignatureStore';
import { FakeTokenStore } from './FakeTokenStore';

export type FakeServices = ReturnType<typeof createFakeServices>;

/** Creates in-memory services. Pass the same object to a second app instance to simulate a restart. */
export function createFakeServices() {
  const signatureStore = new FakeSignatureStore();
  return {
    apiBaseUrl: 'https://gearproof.test',
    tokenStore: new FakeTokenStore(),
    keyValueStore: new FakeKeyValueStore(),
    locationProvider: new FakeLocationProvider(),
    signatureStore,
    fileDownloader: new FakeFileDownloader(),
    fileUploader: signatureStore,
    filePicker: new FakeFilePicker(),
    fileViewer: new FakeFileViewer(),
    documentUploader: new FakeDocumentUploader(),
    deviceInfo: {
      getDeviceDescription: () => 'Test phone; Test OS 1; Gearproof 1.0.0',
      getAppVersion: () => '1.0.0',
      getLanguageTag: () => 'en-US',
      getCountryCode: () => 'BR',
      getTimeZone: () => 'America/Sao_Paulo',
    },
    networkMonitor: new FakeNetworkMonitor(),
    pushGateway: new FakePushGateway(),
    shareService: new FakeShareService(),
    splashScreen: { hide: () => Promise.resolve() },
    cameraPermission: new FakeCameraPermission(),
    BarcodeScanner: FakeBarcodeScanner,
    DatePicker: FakeDatePicker,
  } satisfies AppServices;
}
