import { nativeDeviceInfo } from './nativeDeviceInfo';

jest.mock('react-native-localize', () => require('react-native-localize/mock/jest'));
jest.mock('react-native-device-info', () => ({
  getModel: () => 'Moto G⁵',
  getSystemName: () => 'Android',
  getSystemVersion: () => '14',
  getVersion: () => '1.2.0',
}));

it('describes the device in ASCII only', () => {
  expect(nativeDeviceInfo.getDeviceDescription()).toBe('Moto G?; Android 14; Gearproof 1.2.0');
});
