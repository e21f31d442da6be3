import { z } from 'zod';
import {
  addressSchema,
  businessNameSchema,
  businessSummarySchema,
  categorySchema,
  halalStatusSchema,
} from './businesses.ts';
import type { ApiClient } from './client.ts';
import {
  createPageSchema,
  idSchema,
  latSchema,
  lngSchema,
  timestampSchema,
  toIdempotencyHeaders,
  type Page,
  type RequestOptions,
} from './common.ts';
import { photoPathSchema } from './uploads.ts';

export const MAX_RECOMMENDATION_NOTE_LENGTH = 500;

const RECOMMENDATION_STATUSES = ['pending', 'accepted', 'duplicate', 'rejected'] as const;
export const recommendationStatusSchema = z.enum(RECOMMENDATION_STATUSES);
export type RecommendationStatus = z.infer<typeof recommendationStatusSchema>;

export const recommendationNoteSchema = z
  .string()
  .trim()
  .max(MAX_RECOMMENDATION_NOTE_LENGTH, `Use at most ${MAX_RECOMMENDATION_NOTE_LENGTH} characters.`);

export const positionSchema = z.object({ lat: latSchema, lng: lngSchema }, 'Place the pin on the map.');

/** Without `position`, `address` must match at street level; otherwise the answer is 400 `position_required`. */
export const createRecommendationBodySchema = z.object({
  name: businessNameSchema,
  category: categorySchema,
  halalClaim: halalStatusSchema,
  address: addressSchema.optional(),
  position: positionSchema.optional(),
  note: recommendationNoteSchema.optional(),
  photo: photoPathSchema.nullish(),
});
export type CreateRecommendationBody = z.infer<typeof createRecommendationBodySchema>;

export const recommendationSchema = z.object({
  id: idSchema,
  status: recommendationStatusSchema,
  name: z.string(),
  category: categorySchema,
  halalClaim: halalStatusSchema,
  address: z.string().nullable(),
  lat: latSchema,
  lng: lngSchema,
  note: z.string().nullable(),
  photo: z.string().nullable(),
  /** The created listing when accepted; the existing one when a duplicate. Members see only a public listing. */
  business: businessSummarySchema.nullable(),
  decisionNote: z.string().nullable(),
  createdAt: timestampSchema,
});
export type Recommendation = z.infer<typeof recommendationSchema>;
const recommendationPageSchema = createPageSchema(recommendationSchema);

export function createRecommendation(
  client: ApiClient,
  body: CreateRecommendationBody,
  idempotencyKey?: string,
): Promise<Recommendation> {
  const headers = toIdempotencyHeaders(idempotencyKey);
  return client.request(recommendationSchema, { method: 'POST', path: '/recommendations', body, headers });
}

export function listRecommendations(client: ApiClient, { cursor }: RequestOptions = {}): Promise<Page<Recommendation>> {
  return client.request(recommendationPageSchema, { method: 'GET', path: '/recommendations', query: { cursor } });
}
