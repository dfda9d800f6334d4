import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import BootSplash from 'react-native-bootsplash';

import type { AppServices } from '../AppServices';
import { AndroidDatePicker } from './AndroidDatePicker';
import { IosDatePicker } from './IosDatePicker';
import { keychainTokenStore } from './keychainTokenStore';
import { nativeDeviceInfo } from './nativeDeviceInfo';
import { nativeFileUploader } from './nativeFileUploader';
import { nativeLocationProvider } from './nativeLocationProvider';
import { nativeNetworkMonitor } from './nativeNetworkMonitor';
import { nativeSignatureStore } from './nativeSignatureStore';

export function createNativeServices(apiBaseUrl: string): AppServices {
  return {
    apiBaseUrl: apiBaseUrl.replace(/\/+$/, ''),
    tokenStore: keychainTokenStore,
    keyValueStore: createAsyncStorage('gearproof'),
    locationProvider: nativeLocationProvider,
    signatureStore: nativeSignatureStore,
    fileUploader: nativeFileUploader,
    deviceInfo: nativeDeviceInfo,
    networkMonitor: nativeNetworkMonitor,
    splashScreen: { hide: () => BootSplash.hide({ fade: true }) },
    DatePicker: Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker,
  };
}
