import { z } from 'zod';
import { addressSchema } from './businesses.ts';
import type { ApiClient } from './client.ts';
import { createPageSchema, latSchema, lngSchema, type Page, type RequestOptions } from './common.ts';

const citySchema = z.object({
  id: z.string(),
  name: z.string(),
  /** What tells cities of one name apart, such as the country. */
  region: z.string(),
  lat: latSchema,
  lng: lngSchema,
});
export type City = z.infer<typeof citySchema>;
const cityPageSchema = createPageSchema(citySchema);

/** Without `query`, the response suggests the cities that have the most listings. */
export const cityQuerySchema = z.object({ query: z.string().trim().max(100).optional() });

export const geocodeBodySchema = z.object({ address: addressSchema });

const geocodedPlaceSchema = z.object({
  id: z.string(),
  formattedAddress: z.string(),
  lat: latSchema,
  lng: lngSchema,
  /** Only a `street` match sets a pin. A `locality` match centers the map on which the user places it. */
  precision: z.enum(['street', 'locality']),
});
export type GeocodedPlace = z.infer<typeof geocodedPlaceSchema>;

const geocodeResultSchema = z.object({ place: geocodedPlaceSchema.nullable() });
export type GeocodeResult = z.infer<typeof geocodeResultSchema>;

export function searchCities(client: ApiClient, query: string, { signal }: RequestOptions = {}): Promise<Page<City>> {
  return client.request(cityPageSchema, { method: 'GET', path: '/places/cities', query: { query }, signal });
}

export function geocodeAddress(client: ApiClient, address: string): Promise<GeocodeResult> {
  return client.request(geocodeResultSchema, { method: 'POST', path: '/places/geocode', body: { address } });
}
