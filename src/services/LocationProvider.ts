export interface Coordinates {
  lat: number;
  lng: number;
}

export const LOCATION_TIMEOUT_MS = 10_000;
export const LOCATION_MAX_AGE_MS = 60_000;

export interface LocationProvider {
  /**
   * Requests the location permission if needed. Resolves to null when it is denied, the lookup
   * fails or LOCATION_TIMEOUT_MS elapses. Never rejects.
   */
  getCurrentCoordinates(): Promise<Coordinates | null>;
}
