import { z } from 'zod';
import { businessBodySchema } from './admin-businesses.ts';
import {
  addressSchema,
  businessNameSchema,
  businessSummarySchema,
  categorySchema,
  cuisinesSchema,
  halalStatusSchema,
} from './businesses.ts';
import type { ApiClient } from './client.ts';
import { createPageSchema, idSchema, localDateSchema, pageQuerySchema, timestampSchema, type Page } from './common.ts';
import { recommendationNoteSchema, recommendationSchema, recommendationStatusSchema } from './recommendations.ts';

const adminRecommendationSchema = recommendationSchema.extend({
  member: z.object({ id: idSchema, displayName: z.string().nullable(), email: z.string() }),
  /** Null while it can be decided: when pending, and when the server marked it as a duplicate. */
  decidedAt: timestampSchema.nullable(),
});
export type AdminRecommendation = z.infer<typeof adminRecommendationSchema>;
const adminRecommendationPageSchema = createPageSchema(adminRecommendationSchema);

const adminRecommendationDetailSchema = adminRecommendationSchema.extend({
  /** Listed and pending businesses within 300 m: similar names first, then nearest first. */
  nearbyBusinesses: z.array(businessSummarySchema.extend({ distanceMeters: z.number(), isSimilar: z.boolean() })),
});
export type AdminRecommendationDetail = z.infer<typeof adminRecommendationDetailSchema>;

export const recommendationQuerySchema = pageQuerySchema.extend({ status: recommendationStatusSchema.optional() });
export type RecommendationQuery = z.infer<typeof recommendationQuerySchema>;

/** The listing to create, as the administrator has edited it. */
export const acceptRecommendationBodySchema = z
  .object({
    name: businessNameSchema,
    category: categorySchema,
    cuisines: cuisinesSchema,
    address: addressSchema.nullable(),
    lat: businessBodySchema.shape.lat,
    lng: businessBodySchema.shape.lng,
    halalStatus: halalStatusSchema,
    isMuslimOwned: z.boolean(),
    certifier: z.string().trim().max(120, 'Use at most 120 characters.').nullish(),
    certificateNumber: z.string().trim().max(60, 'Use at most 60 characters.').nullish(),
    certificateExpiresOn: localDateSchema.nullish(),
    /** Whether the member's photo becomes the listing's cover. */
    usesPhoto: z.boolean(),
  })
  .refine(({ halalStatus, certifier }) => halalStatus !== 'certified' || Boolean(certifier), {
    message: 'Name the certifier.',
    path: ['certifier'],
  });
export type AcceptRecommendationBody = z.infer<typeof acceptRecommendationBodySchema>;

export const markDuplicateBodySchema = z.object({ businessId: idSchema });

/** The member sees `note`. */
export const rejectRecommendationBodySchema = z.object({ note: recommendationNoteSchema.optional() });
export type RejectRecommendationBody = z.infer<typeof rejectRecommendationBodySchema>;

const BASE_PATH = '/admin/api/recommendations';

export function listAdminRecommendations(
  client: ApiClient,
  query: RecommendationQuery = {},
): Promise<Page<AdminRecommendation>> {
  return client.request(adminRecommendationPageSchema, { method: 'GET', path: BASE_PATH, query });
}

export function getAdminRecommendation(client: ApiClient, id: string): Promise<AdminRecommendationDetail> {
  return client.request(adminRecommendationDetailSchema, { method: 'GET', path: `${BASE_PATH}/${id}` });
}

export async function acceptRecommendation(
  client: ApiClient,
  id: string,
  body: AcceptRecommendationBody,
): Promise<void> {
  await client.send({ method: 'POST', path: `${BASE_PATH}/${id}/accept`, body });
}

export async function markRecommendationDuplicate(client: ApiClient, id: string, businessId: string): Promise<void> {
  await client.send({ method: 'POST', path: `${BASE_PATH}/${id}/mark-duplicate`, body: { businessId } });
}

export async function rejectRecommendation(
  client: ApiClient,
  id: string,
  body: RejectRecommendationBody,
): Promise<void> {
  await client.send({ method: 'POST', path: `${BASE_PATH}/${id}/reject`, body });
}
