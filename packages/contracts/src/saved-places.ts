import { z } from 'zod';
import { businessSummarySchema } from './businesses.ts';
import type { ApiClient } from './client.ts';
import {
  createPageSchema,
  idSchema,
  queryNumberSchema,
  timestampSchema,
  type Page,
  type RequestOptions,
} from './common.ts';

export const MAX_SYNC_CHANGE_COUNT = 500;

/** Times are by the device's clock. */
const savedPlaceChangeSchema = z.object({
  /** Distinguishes two changes that are otherwise equal. Without it, the second one is a replay. */
  id: idSchema.optional(),
  businessId: idSchema.toLowerCase(),
  updatedAt: timestampSchema,
  favorite: z.boolean().optional(),
  reacted: z.boolean().optional(),
  visitedAt: timestampSchema.nullish(),
});
export type SavedPlaceChange = z.infer<typeof savedPlaceChangeSchema>;

export const syncBodySchema = z.object({
  deviceTime: timestampSchema,
  /** Declares that this device sends its changes in the order in which they were made. */
  deviceId: idSchema.toLowerCase().optional(),
  changes: z
    .array(savedPlaceChangeSchema)
    .max(MAX_SYNC_CHANGE_COUNT, `A sync batch holds at most ${MAX_SYNC_CHANGE_COUNT} changes`),
});
export type SyncBody = z.infer<typeof syncBodySchema>;

const savedPlaceSchema = z.object({
  businessId: idSchema,
  favorite: z.boolean(),
  favoriteUpdatedAt: timestampSchema.nullable(),
  reacted: z.boolean(),
  reactedUpdatedAt: timestampSchema.nullable(),
  /** The time of the latest visit. */
  visitedAt: timestampSchema.nullable(),
  visitCount: z.int(),
  business: businessSummarySchema,
});
export type SavedPlace = z.infer<typeof savedPlaceSchema>;
const savedPlacePageSchema = createPageSchema(savedPlaceSchema);

const rejectionCodeSchema = z.enum(['business_not_found', 'business_unavailable', 'visit_too_old']);
export type RejectionCode = z.infer<typeof rejectionCodeSchema>;

const syncResultSchema = z.object({
  /** The merged state of the businesses that the changes named. */
  items: z.array(savedPlaceSchema),
  /** Changes that no retry can apply. `index` is the position in `changes`. */
  rejections: z.array(z.object({ index: z.int(), businessId: idSchema, code: rejectionCodeSchema })),
  pointsAwarded: z.int(),
});
export type SyncResult = z.infer<typeof syncResultSchema>;

export const deltaQuerySchema = z.object({ sinceVersion: queryNumberSchema.pipe(z.int32().min(0)).default(0) });

const savedPlacesDeltaSchema = z.object({
  /** Entries changed after `sinceVersion`, oldest change first. An entry with nothing set has been removed. */
  items: z.array(savedPlaceSchema),
  /** The `sinceVersion` of the next request. */
  version: z.int(),
  hasMore: z.boolean(),
  /** On the last page, every saved business that is suspended. A suspension does not change the version. */
  unavailableBusinessIds: z.array(idSchema),
});
export type SavedPlacesDelta = z.infer<typeof savedPlacesDeltaSchema>;

export function syncSavedPlaces(client: ApiClient, body: SyncBody): Promise<SyncResult> {
  return client.request(syncResultSchema, { method: 'POST', path: '/saved-places/sync', body });
}

export function listSavedPlaces(client: ApiClient, { cursor, signal }: RequestOptions = {}): Promise<Page<SavedPlace>> {
  return client.request(savedPlacePageSchema, { method: 'GET', path: '/saved-places', query: { cursor }, signal });
}

export function getSavedPlacesDelta(client: ApiClient, sinceVersion: number): Promise<SavedPlacesDelta> {
  const query = { sinceVersion };
  return client.request(savedPlacesDeltaSchema, { method: 'GET', path: '/saved-places/delta', query });
}
