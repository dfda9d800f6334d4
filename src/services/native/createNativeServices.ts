import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import BootSplash from 'react-native-bootsplash';

import type { AppServices } from '../AppServices';
import { createPushGateway } from '../push/createPushGateway';
import { AndroidDatePicker } from './AndroidDatePicker';
import { createNativeSystemNotifications } from './createNativeSystemNotifications';
import { IosDatePicker } from './IosDatePicker';
import { keychainTokenStore } from './keychainTokenStore';
import { NativeBarcodeScanner } from './NativeBarcodeScanner';
import { nativeCameraPermission } from './nativeCameraPermission';
import { nativeDeviceInfo } from './nativeDeviceInfo';
import { nativeDocumentUploader } from './nativeDocumentUploader';
import { nativeFileDownloader } from './nativeFileDownloader';
import { nativeFilePicker } from './nativeFilePicker';
import { nativeFileUploader } from './nativeFileUploader';
import { nativeFileViewer } from './nativeFileViewer';
import { nativeLocationProvider } from './nativeLocationProvider';
import { nativeNetworkMonitor } from './nativeNetworkMonitor';
import { nativeShareService } from './nativeShareService';
import { nativeSignatureStore } from './nativeSignatureStore';

export function createNativeServices(serverUrl: string): AppServices {
  const apiBaseUrl = serverUrl.replace(/\/+$/, '');
  const keyValueStore = createAsyncStorage('gearproof');
  return {
    apiBaseUrl,
    tokenStore: keychainTokenStore,
    keyValueStore,
    locationProvider: nativeLocationProvider,
    signatureStore: nativeSignatureStore,
    fileDownloader: nativeFileDownloader,
    fileUploader: nativeFileUploader,
    filePicker: nativeFilePicker,
    fileViewer: nativeFileViewer,
    documentUploader: nativeDocumentUploader,
    deviceInfo: nativeDeviceInfo,
    networkMonitor: nativeNetworkMonitor,
    shareService: nativeShareService,
    pushGateway: createPushGateway(apiBaseUrl, createNativeSystemNotifications(keyValueStore)),
    splashScreen: { hide: () => BootSplash.hide({ fade: true }) },
    cameraPermission: nativeCameraPermission,
    BarcodeScanner: NativeBarcodeScanner,
    DatePicker: Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker,
  };
}
