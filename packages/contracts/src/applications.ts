import { roundCoordinates, type Coordinates } from '@halal/domain/distance';
import { z } from 'zod';
import { businessSummarySchema, type BusinessSummary } from './businesses.ts';
import type { ApiClient } from './client.ts';
import { createPageSchema, idSchema, timestampSchema, type Page, type RequestOptions } from './common.ts';
import { contactSchema, halalClaimSchema, hoursSchema, identitySchema, locationSchema } from './listings.ts';
import { payoutDetailsSchema } from './payout-details.ts';
import { evidenceListSchema, reviewStatusSchema } from './reviews.ts';

/** What the listing will show once approved. The keys are those of `BusinessProfile`. */
export const applicationDetailsSchema = z.object({
  ...identitySchema.shape,
  ...locationSchema.shape,
  ...contactSchema.shape,
  ...halalClaimSchema.shape,
  ...hoursSchema.shape,
});
export type ApplicationDetails = z.infer<typeof applicationDetailsSchema>;

export const evidenceSchema = z.object({
  ownershipEvidence: evidenceListSchema.min(1, 'Add a document that shows you run this business.'),
  halalEvidence: evidenceListSchema,
});
export type Evidence = z.infer<typeof evidenceSchema>;

export const resubmissionBodySchema = evidenceSchema.extend({
  details: applicationDetailsSchema,
  payoutDetails: payoutDetailsSchema,
});
export type ResubmissionBody = z.infer<typeof resubmissionBodySchema>;

export const applicationBodySchema = resubmissionBodySchema.extend({
  /** The listing that the applicant claims, or null for a business that is not listed yet. */
  claimedBusinessId: idSchema.nullable(),
});
export type ApplicationBody = z.infer<typeof applicationBodySchema>;

export const applicationSchema = z.object({
  id: idSchema,
  businessId: idSchema,
  isClaim: z.boolean(),
  status: reviewStatusSchema,
  /** The status is `rejected` because the applicant withdrew it. It has no note and no evidence. */
  isWithdrawn: z.boolean(),
  details: applicationDetailsSchema,
  ownershipEvidence: z.array(z.string()),
  halalEvidence: z.array(z.string()),
  /** Null after the decision, which moves the payout details to the business or erases them. */
  maskedPayoutAccount: z.string().nullable(),
  reviewerNote: z.string().nullable(),
  submittedAt: timestampSchema,
  reviewStartedAt: timestampSchema.nullable(),
  decidedAt: timestampSchema.nullable(),
});
export type Application = z.infer<typeof applicationSchema>;
const applicationPageSchema = createPageSchema(applicationSchema);

const listingPageSchema = createPageSchema(businessSummarySchema);

/** Searches the directory by name. An applicant may have no `origin`, since only Discover reads the position. */
export function searchListingsToClaim(
  client: ApiClient,
  query: string,
  origin: Coordinates | null,
  { cursor, signal }: RequestOptions = {},
): Promise<Page<BusinessSummary>> {
  const parameters = { ...(origin && roundCoordinates(origin)), query, cursor };
  return client.request(listingPageSchema, { method: 'GET', path: '/businesses/search', query: parameters, signal });
}

export function listMyApplications(
  client: ApiClient,
  { cursor, signal }: RequestOptions = {},
): Promise<Page<Application>> {
  return client.request(applicationPageSchema, { method: 'GET', path: '/applications', query: { cursor }, signal });
}

export function getMyApplication(client: ApiClient, id: string): Promise<Application> {
  return client.request(applicationSchema, { method: 'GET', path: `/applications/${id}` });
}

export function submitApplication(client: ApiClient, body: ApplicationBody): Promise<Application> {
  return client.request(applicationSchema, { method: 'POST', path: '/applications', body });
}

export function resubmitApplication(client: ApiClient, id: string, body: ResubmissionBody): Promise<Application> {
  return client.request(applicationSchema, { method: 'PUT', path: `/applications/${id}`, body });
}

/** Safe to repeat. Error: 409 `already_decided`. */
export function withdrawApplication(client: ApiClient, id: string): Promise<Application> {
  return client.request(applicationSchema, { method: 'POST', path: `/applications/${id}/withdraw` });
}
