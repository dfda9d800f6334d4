import { useEffect, useRef, useState } from 'react';

import type { Coordinates } from '../../services/LocationProvider';
import { useServices } from '../../services/ServicesContext';

/** The longest that an unfinished location request may delay a save. */
const MAX_LOCATION_DELAY_MS = 3000;

/** Null means that the permission was denied or the lookup failed. */
export type DeliveryLocation = Coordinates | null | 'pending';

/** Requests the device's location on mount, unless `initialLocation` is already settled. */
export function useDeliveryLocation(initialLocation: DeliveryLocation = 'pending') {
  const { locationProvider } = useServices();
  const [location, setLocation] = useState(initialLocation);
  const request = useRef<Promise<Coordinates | null>>(null);

  useEffect(() => {
    request.current ??=
      initialLocation === 'pending'
        ? locationProvider.getCurrentCoordinates()
        : Promise.resolve(initialLocation);
    request.current.then(setLocation);
  }, [initialLocation, locationProvider]);

  /** Resolves to null when the request takes more than another MAX_LOCATION_DELAY_MS. */
  function waitForCoordinates(): Promise<Coordinates | null> {
    return new Promise(resolve => {
      const timer = setTimeout(() => resolve(null), MAX_LOCATION_DELAY_MS);
      request.current?.then(coordinates => {
        clearTimeout(timer);
        resolve(coordinates);
      });
    });
  }

  return { location, waitForCoordinates };
}
