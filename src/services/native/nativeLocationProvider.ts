import { Platform } from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import { PERMISSIONS, requestMultiple, RESULTS } from 'react-native-permissions';

import {
  LOCATION_MAX_AGE_MS,
  LOCATION_TIMEOUT_MS,
  type Coordinates,
  type LocationProvider,
} from '../LocationProvider';

// Android 12 and later require both in one request, and the user may grant only the coarse one.
const LOCATION_PERMISSIONS =
  Platform.OS === 'ios'
    ? [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE]
    : [PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION, PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION];

async function requestLocationPermission(): Promise<boolean> {
  const statuses = await requestMultiple(LOCATION_PERMISSIONS);
  return Object.values(statuses).includes(RESULTS.GRANTED);
}

function readCoordinates(): Promise<Coordinates> {
  return new Promise((resolve, reject) => {
    Geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
      reject,
      {
        enableHighAccuracy: true,
        timeout: LOCATION_TIMEOUT_MS,
        maximumAge: LOCATION_MAX_AGE_MS,
        // With location services off, Android would otherwise show a dialog for every delivery.
        showLocationDialog: false,
      },
    );
  });
}

export const nativeLocationProvider: LocationProvider = {
  async getCurrentCoordinates() {
    try {
      return (await requestLocationPermission()) ? await readCoordinates() : null;
    } catch {
      return null;
    }
  },
};
