import { z } from 'zod';
import { applicationSchema } from './applications.ts';
import { businessProfileSchema } from './businesses.ts';
import type { ApiClient } from './client.ts';
import { createPageSchema, timestampSchema, type Page } from './common.ts';
import { payoutDetailsSchema, type PayoutDetails } from './payout-details.ts';
import { halalDecisionSchema, submitterSchema, type RejectionBody, type ReviewQuery } from './reviews.ts';

const BASE_PATH = '/admin/api/applications';

const applicationSummarySchema = applicationSchema.extend({ applicant: submitterSchema });
export type ApplicationSummary = z.infer<typeof applicationSummarySchema>;
const applicationSummaryPageSchema = createPageSchema(applicationSummarySchema);

const applicationReviewSchema = applicationSummarySchema.extend({
  /** The claimed listing as it is now, to show beside `details`. Null for a new business. */
  claimedListing: businessProfileSchema.nullable(),
  /** Other open claims of the same listing. Approving this one rejects them. */
  competingClaimCount: z.int(),
});
export type ApplicationReview = z.infer<typeof applicationReviewSchema>;

export const applicationApprovalSchema = halalDecisionSchema.safeExtend({
  /** Identifies the submission that was reviewed. After a resubmission, the answer is 409 `already_decided`. */
  submittedAt: timestampSchema.optional(),
});
export type ApplicationApproval = z.infer<typeof applicationApprovalSchema>;

export function listApplications(client: ApiClient, query: ReviewQuery = {}): Promise<Page<ApplicationSummary>> {
  return client.request(applicationSummaryPageSchema, { method: 'GET', path: BASE_PATH, query });
}

export function getApplicationReview(client: ApiClient, id: string): Promise<ApplicationReview> {
  return client.request(applicationReviewSchema, { method: 'GET', path: `${BASE_PATH}/${id}` });
}

/** Each call is recorded in the audit log. Only an open application has payout details. */
export function revealApplicationPayoutDetails(client: ApiClient, id: string): Promise<PayoutDetails> {
  return client.request(payoutDetailsSchema, { method: 'GET', path: `${BASE_PATH}/${id}/payout-details` });
}

export function startApplicationReview(client: ApiClient, id: string): Promise<ApplicationReview> {
  return client.request(applicationReviewSchema, { method: 'POST', path: `${BASE_PATH}/${id}/start-review` });
}

export function approveApplication(
  client: ApiClient,
  id: string,
  body: ApplicationApproval,
): Promise<ApplicationReview> {
  return client.request(applicationReviewSchema, { method: 'POST', path: `${BASE_PATH}/${id}/approve`, body });
}

export function rejectApplication(client: ApiClient, id: string, body: RejectionBody): Promise<ApplicationReview> {
  return client.request(applicationReviewSchema, { method: 'POST', path: `${BASE_PATH}/${id}/reject`, body });
}
