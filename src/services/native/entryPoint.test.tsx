import { render, screen, waitFor } from '@testing-library/react-native';
import { AppRegistry, Platform } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';
import BootSplash from 'react-native-bootsplash';

jest.mock('@dr.pogodin/react-native-fs', () => ({ DocumentDirectoryPath: '/documents' }));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('@react-native-documents/viewer', () => ({}));
jest.mock('react-native-background-fetch', () => ({
  configure: jest.fn().mockResolvedValue(2),
  finish: jest.fn(),
  registerHeadlessTask: jest.fn(),
}));
jest.mock('react-native-bootsplash', () => ({ hide: jest.fn().mockResolvedValue() }));
jest.mock('react-native-camera-kit', () => ({}));
jest.mock('react-native-device-info', () =>
  require('react-native-device-info/jest/react-native-device-info-mock'),
);
jest.mock('react-native-geolocation-service', () => ({}));
jest.mock('react-native-image-picker', () => ({}));
jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {},
  STORAGE_TYPE: {},
  getGenericPassword: async () => false,
  resetGenericPassword: async () => true,
}));
jest.mock('react-native-localize', () => require('react-native-localize/mock/jest'));
jest.mock('react-native-notify-kit', () => require('react-native-notify-kit/jest-mock'));
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock('react-native-share', () => ({}));
jest.mock('react-native-view-shot', () => ({}));

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
require('../../../index');
const [appName, getRootComponent] = registerComponent.mock.lastCall;

describe(`index.js on ${Platform.OS}`, () => {
  it('registers the name that the native projects load', () => {
    expect(appName).toBe('Gearproof');
  });

  it('finishes a headless background fetch without a mounted screen', async () => {
    const [runHeadlessTask] = BackgroundFetch.registerHeadlessTask.mock.lastCall;
    await runHeadlessTask({ taskId: 'fetch', timeout: false });
    expect(BackgroundFetch.finish).toHaveBeenCalledWith('fetch');
  });

  it('boots to the sign-in screen and hides the splash screen', async () => {
    const RootComponent = getRootComponent();
    render(<RootComponent />);
    expect(
      await screen.findByRole('button', { name: 'Sign in' }, { timeout: 20_000 }),
    ).toBeOnTheScreen();
    await waitFor(() => expect(BootSplash.hide).toHaveBeenCalled());
  });
});
