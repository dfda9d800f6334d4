import { getModel, getSystemName, getSystemVersion, getVersion } from 'react-native-device-info';
import { getCountry, getLocales, getTimeZone } from 'react-native-localize';

import type { DeviceInfo } from '../DeviceInfo';

const NON_ASCII_PATTERN = /[^ -~]/g;

export const nativeDeviceInfo: DeviceInfo = {
  getDeviceDescription() {
    const operatingSystem = `${getSystemName()} ${getSystemVersion()}`;
    const description = `${getModel()}; ${operatingSystem}; Gearproof ${getVersion()}`;
    return description.replace(NON_ASCII_PATTERN, '?');
  },
  getAppVersion: getVersion,
  getLanguageTag: () => getLocales()[0]?.languageTag ?? 'en',
  getCountryCode: getCountry,
  getTimeZone,
};
