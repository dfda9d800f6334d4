import type { Coordinates, LocationProvider } from '../../src/services/LocationProvider';

export class FakeLocationProvider implements LocationProvider {
  /** Set to null to simulate a denied permission. */
  coordinates: Coordinates | null = { lat: -23.55, lng: -46.63 };

  async getCurrentCoordinates() {
    return this.coordinates;
  }
}
