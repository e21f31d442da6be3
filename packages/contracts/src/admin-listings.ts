import { z } from 'zod';
import type { ApiClient } from './client.ts';
import { createPageSchema, type Page } from './common.ts';
import { listingChangeSchema } from './listings.ts';
import { payoutDetailsSchema, type PayoutDetails } from './payout-details.ts';
import { halalDecisionSchema, submitterSchema, type RejectionBody, type ReviewQuery } from './reviews.ts';

const BASE_PATH = '/admin/api/listing-changes';

const listingChangeReviewSchema = listingChangeSchema.extend({ businessName: z.string(), owner: submitterSchema });
export type ListingChangeReview = z.infer<typeof listingChangeReviewSchema>;
const listingChangeReviewPageSchema = createPageSchema(listingChangeReviewSchema);

/** `halal` is required for a change of kind `halal`, and ignored for the others. */
export const changeApprovalBodySchema = z.object({ halal: halalDecisionSchema.optional() });
export type ChangeApprovalBody = z.infer<typeof changeApprovalBodySchema>;

export function listListingChanges(client: ApiClient, query: ReviewQuery = {}): Promise<Page<ListingChangeReview>> {
  return client.request(listingChangeReviewPageSchema, { method: 'GET', path: BASE_PATH, query });
}

export function getListingChangeReview(client: ApiClient, id: string): Promise<ListingChangeReview> {
  return client.request(listingChangeReviewSchema, { method: 'GET', path: `${BASE_PATH}/${id}` });
}

/** Each call is recorded in the audit log. Only an open change of kind `payout` has payout details. */
export function revealChangePayoutDetails(client: ApiClient, id: string): Promise<PayoutDetails> {
  return client.request(payoutDetailsSchema, { method: 'GET', path: `${BASE_PATH}/${id}/payout-details` });
}

export function startListingChangeReview(client: ApiClient, id: string): Promise<ListingChangeReview> {
  return client.request(listingChangeReviewSchema, { method: 'POST', path: `${BASE_PATH}/${id}/start-review` });
}

export function approveListingChange(
  client: ApiClient,
  id: string,
  body: ChangeApprovalBody = {},
): Promise<ListingChangeReview> {
  return client.request(listingChangeReviewSchema, { method: 'POST', path: `${BASE_PATH}/${id}/approve`, body });
}

export function rejectListingChange(client: ApiClient, id: string, body: RejectionBody): Promise<ListingChangeReview> {
  return client.request(listingChangeReviewSchema, { method: 'POST', path: `${BASE_PATH}/${id}/reject`, body });
}
