import type { GeocodedPlace } from '@halal/contracts/places';

export interface Geocoder {
  /** Resolves with null when `address` matches nothing. */
  lookup: (address: string) => Promise<GeocodedPlace | null>;
}
