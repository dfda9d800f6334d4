import { Platform } from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import { requestMultiple } from 'react-native-permissions';

import { nativeLocationProvider } from './nativeLocationProvider';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock('react-native-geolocation-service', () => ({ getCurrentPosition: jest.fn() }));

const EXPECTED_PERMISSIONS = {
  ios: ['ios.permission.LOCATION_WHEN_IN_USE'],
  android: ['android.permission.ACCESS_FINE_LOCATION', 'android.permission.ACCESS_COARSE_LOCATION'],
};

beforeEach(() => {
  requestMultiple.mockReset().mockResolvedValue({ location: 'granted' });
  Geolocation.getCurrentPosition
    .mockReset()
    .mockImplementation(onSuccess => onSuccess({ coords: { latitude: -23.5, longitude: -46.6 } }));
});

it("requests the platform's foreground location permissions", async () => {
  await nativeLocationProvider.getCurrentCoordinates();
  expect(requestMultiple).toHaveBeenCalledWith(EXPECTED_PERMISSIONS[Platform.OS]);
});

it('returns coordinates when the permission is granted', async () => {
  expect(await nativeLocationProvider.getCurrentCoordinates()).toEqual({ lat: -23.5, lng: -46.6 });
});

it('returns coordinates when only the coarse permission is granted', async () => {
  requestMultiple.mockResolvedValue({ fine: 'denied', coarse: 'granted' });
  expect(await nativeLocationProvider.getCurrentCoordinates()).toEqual({ lat: -23.5, lng: -46.6 });
});

it.each(['denied', 'blocked', 'unavailable'])(
  'returns null without a lookup when the permission is %s',
  async status => {
    requestMultiple.mockResolvedValue({ location: status });
    expect(await nativeLocationProvider.getCurrentCoordinates()).toBeNull();
    expect(Geolocation.getCurrentPosition).not.toHaveBeenCalled();
  },
);

it('returns null when the permission request fails', async () => {
  requestMultiple.mockRejectedValue(new Error('No current activity'));
  expect(await nativeLocationProvider.getCurrentCoordinates()).toBeNull();
});

it('returns null when the lookup times out', async () => {
  Geolocation.getCurrentPosition.mockImplementation((_onSuccess, onError) => onError({ code: 3 }));
  expect(await nativeLocationProvider.getCurrentCoordinates()).toBeNull();
});
