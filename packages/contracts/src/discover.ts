import { roundBoundingBoxOutward, roundCoordinates, type BoundingBox, type Coordinates } from '@halal/domain/distance';
import { z } from 'zod';
import { businessProfileSchema, businessSummarySchema, categorySchema } from './businesses.ts';
import type { ApiClient } from './client.ts';
import {
  createPageSchema,
  idSchema,
  latSchema,
  lngSchema,
  pageQuerySchema,
  queryNumberSchema,
  type Page,
  type RequestOptions,
} from './common.ts';
import { dealSchema } from './deals.ts';

export const MIN_RADIUS_KM = 1;
export const DEFAULT_RADIUS_KM = 10;
export const MAX_RADIUS_KM = 50;
export const MAX_PIN_COUNT = 300;
export const MAX_SEARCH_LENGTH = 100;

const filtersSchema = z.object({
  category: categorySchema.optional(),
  cuisine: z.string().max(40).optional(),
  certified: z.stringbool().optional(),
  muslimOwned: z.stringbool().optional(),
  openNow: z.stringbool().optional(),
  noAlcohol: z.stringbool().optional(),
  prayerSpace: z.stringbool().optional(),
});
export type DirectoryFilters = z.infer<typeof filtersSchema>;

export const originQuerySchema = filtersSchema.extend({
  ...pageQuerySchema.shape,
  lat: queryNumberSchema.pipe(latSchema),
  lng: queryNumberSchema.pipe(lngSchema),
});
export type OriginQuery = z.infer<typeof originQuerySchema>;

export const areaQuerySchema = originQuerySchema.extend({
  radiusKm: queryNumberSchema.pipe(z.number().min(MIN_RADIUS_KM).max(MAX_RADIUS_KM)).default(DEFAULT_RADIUS_KM),
});
export type AreaQuery = z.infer<typeof areaQuerySchema>;

export const searchQuerySchema = originQuerySchema
  .partial({ lat: true, lng: true })
  .extend({ query: z.string().trim().min(1).max(MAX_SEARCH_LENGTH) })
  .refine(({ lat, lng }) => (lat === undefined) === (lng === undefined), 'lat and lng must be given together');
export type SearchQuery = z.infer<typeof searchQuerySchema>;

const queryLatSchema = queryNumberSchema.pipe(latSchema);
const queryLngSchema = queryNumberSchema.pipe(lngSchema);

export const viewportQuerySchema = filtersSchema.extend({
  bbox: z
    .string()
    .transform((text) => text.split(','))
    .pipe(z.tuple([queryLngSchema, queryLatSchema, queryLngSchema, queryLatSchema]))
    .transform(([west, south, east, north]) => ({ west, south, east, north }))
    .refine(({ south, north }) => south <= north, 'south must not exceed north'),
});
export type ViewportQuery = z.infer<typeof viewportQuerySchema>;

const pinSchema = z.object({
  id: idSchema,
  name: z.string(),
  lat: latSchema,
  lng: lngSchema,
  category: categorySchema,
});
export type Pin = z.infer<typeof pinSchema>;

const clusterSchema = z.object({ lat: latSchema, lng: lngSchema, businessCount: z.int() });
export type Cluster = z.infer<typeof clusterSchema>;

const viewportSchema = z.object({ pins: z.array(pinSchema), clusters: z.array(clusterSchema) });
export type Viewport = z.infer<typeof viewportSchema>;

const nearbyBusinessSchema = businessSummarySchema.extend({ distanceMeters: z.number() });
export type NearbyBusiness = z.infer<typeof nearbyBusinessSchema>;
const nearbyPageSchema = createPageSchema(nearbyBusinessSchema);

const liveDealSchema = dealSchema.pick({
  id: true,
  title: true,
  description: true,
  startsOn: true,
  endsOn: true,
  code: true,
  photo: true,
});
export type LiveDeal = z.infer<typeof liveDealSchema>;

const limitedTimeDealSchema = liveDealSchema.extend({ business: nearbyBusinessSchema });
export type LimitedTimeDeal = z.infer<typeof limitedTimeDealSchema>;
const limitedTimePageSchema = createPageSchema(limitedTimeDealSchema);

const curatedListPreviewSchema = z.object({
  id: idSchema,
  title: z.string(),
  businesses: z.array(nearbyBusinessSchema),
});
export type CuratedListPreview = z.infer<typeof curatedListPreviewSchema>;

/** The first items of every Discover list, so that the screen needs one round trip. */
const feedSchema = z.object({
  /** Cuisines within the radius, most common first. The `cuisine` filter does not narrow them. */
  cuisines: z.array(z.string()),
  trending: z.array(nearbyBusinessSchema),
  limitedTime: z.array(limitedTimeDealSchema),
  curatedLists: z.array(curatedListPreviewSchema),
});
export type Feed = z.infer<typeof feedSchema>;

export const businessDetailSchema = businessProfileSchema.extend({
  deals: z.array(liveDealSchema),
  acceptsPayments: z.boolean(),
  /** Present when `acceptsPayments` is true. */
  merchantCode: z.string().optional(),
});
export type BusinessDetail = z.infer<typeof businessDetailSchema>;

export interface DirectoryRequest {
  origin: Coordinates;
  filters: DirectoryFilters;
  radiusKm?: number;
  query?: string;
}

/** Every request that carries a position goes through here, so an exact position never leaves the phone. */
function requestAroundOrigin<Body>(
  client: ApiClient,
  responseSchema: z.ZodType<Body>,
  path: string,
  { origin, filters, radiusKm, query }: DirectoryRequest,
  { cursor, signal }: RequestOptions = {},
): Promise<Body> {
  const parameters = { ...roundCoordinates(origin), ...filters, radiusKm, query, cursor };
  return client.request(responseSchema, { method: 'GET', path, query: parameters, signal });
}

export function getViewport(
  client: ApiClient,
  box: BoundingBox,
  filters: DirectoryFilters,
  { signal }: RequestOptions = {},
): Promise<Viewport> {
  const { west, south, east, north } = roundBoundingBoxOutward(box);
  const query = { bbox: [west, south, east, north].join(','), ...filters };
  return client.request(viewportSchema, { method: 'GET', path: '/businesses', query, signal });
}

export function getFeed(client: ApiClient, request: DirectoryRequest, options?: RequestOptions): Promise<Feed> {
  return requestAroundOrigin(client, feedSchema, '/discover', request, options);
}

export function listNearby(
  client: ApiClient,
  request: DirectoryRequest,
  options?: RequestOptions,
): Promise<Page<NearbyBusiness>> {
  return requestAroundOrigin(client, nearbyPageSchema, '/businesses/nearby', request, options);
}

export function searchBusinesses(
  client: ApiClient,
  request: DirectoryRequest,
  options?: RequestOptions,
): Promise<Page<NearbyBusiness>> {
  return requestAroundOrigin(client, nearbyPageSchema, '/businesses/search', request, options);
}

export function listTrending(
  client: ApiClient,
  request: DirectoryRequest,
  options?: RequestOptions,
): Promise<Page<NearbyBusiness>> {
  return requestAroundOrigin(client, nearbyPageSchema, '/businesses/trending', request, options);
}

export function listLimitedTimeDeals(
  client: ApiClient,
  request: DirectoryRequest,
  options?: RequestOptions,
): Promise<Page<LimitedTimeDeal>> {
  return requestAroundOrigin(client, limitedTimePageSchema, '/deals/limited-time', request, options);
}

export function listCuratedBusinesses(
  client: ApiClient,
  listId: string,
  request: DirectoryRequest,
  options?: RequestOptions,
): Promise<Page<NearbyBusiness>> {
  return requestAroundOrigin(client, nearbyPageSchema, `/curated-lists/${listId}/businesses`, request, options);
}

export function getBusinessDetail(client: ApiClient, businessId: string): Promise<BusinessDetail> {
  return client.request(businessDetailSchema, { method: 'GET', path: `/businesses/${encodeURIComponent(businessId)}` });
}
