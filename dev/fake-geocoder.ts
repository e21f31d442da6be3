import type { GeocodedPlace } from '@halal/contracts/places';
import { normalizeName } from '@halal/domain/names';
import type { Geocoder } from '@halal/server/infrastructure/geocoder';

/** The first entry whose `keyword` occurs in the address is the result. */
const FIXED_RESULTS: { keyword: string; place: GeocodedPlace }[] = [
  {
    keyword: '12 sample r',
    place: { id: 'sample', formattedAddress: '12 Sample Road, London E1', lat: 51.52, lng: -0.06, precision: 'street' },
  },
  {
    keyword: 'london',
    place: {
      id: 'london',
      formattedAddress: 'London, United Kingdom',
      lat: 51.515,
      lng: -0.072,
      precision: 'locality',
    },
  },
];

/** "12 Sample Road" matches at street level, any other address in London as a locality, and the rest not at all. */
export const fakeGeocoder: Geocoder = {
  lookup(address) {
    const result = FIXED_RESULTS.find(({ keyword }) => normalizeName(address).includes(keyword));
    return Promise.resolve(result?.place ?? null);
  },
};
