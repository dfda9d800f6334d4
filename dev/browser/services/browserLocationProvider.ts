import {
  LOCATION_MAX_AGE_MS,
  LOCATION_TIMEOUT_MS,
  type LocationProvider,
} from '../../../src/services/LocationProvider';

export const browserLocationProvider: LocationProvider = {
  getCurrentCoordinates: () =>
    new Promise(resolve => {
      // The `timeout` option does not run while the browser's permission prompt is open.
      setTimeout(() => resolve(null), LOCATION_TIMEOUT_MS);
      navigator.geolocation.getCurrentPosition(
        ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
        () => resolve(null),
        { maximumAge: LOCATION_MAX_AGE_MS },
      );
    }),
};
