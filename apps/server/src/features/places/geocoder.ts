import type { Geocoder } from '../../infrastructure/geocoder.ts';

export function createGazetteerGeocoder(): Geocoder {
  return { lookup: () => Promise.reject(new Error('data/places.json is not generated')) };
}
