import type { Application, ApplicationDetails } from '@halal/contracts/applications';
import type { ReviewStatus } from '@halal/contracts/reviews';
import type { Context } from '../../infrastructure/context.ts';
import type { Database, DatabaseTransaction } from '../../infrastructure/database.ts';
import { ConflictError, NotFoundError } from '../../infrastructure/http-errors.ts';
import { lockBusiness } from '../businesses/access.ts';
import type { BusinessRow } from '../businesses/rows.ts';
import { formatMaskedPayoutAccount, readPayoutDetails } from '../listings/reviews.ts';
import { maskPayoutDetails } from '../settlements/payout-details.ts';

export interface ApplicationRow {
  id: string;
  user_id: string;
  business_id: string;
  is_claim: boolean;
  status: ReviewStatus;
  is_withdrawn: boolean;
  details: ApplicationDetails;
  ownership_evidence: string[];
  halal_evidence: string[];
  encrypted_payout_details: string | null;
  reviewer_note: string | null;
  created_at: Date;
  review_started_at: Date | null;
  decided_at: Date | null;
}

export interface LockedApplication {
  application: ApplicationRow;
  business: BusinessRow;
}

/** With `user_id`, another user's application counts as missing. */
interface ApplicationKey {
  id: string;
  user_id?: string;
}

export function toApplication(context: Context, row: ApplicationRow): Application {
  const payoutDetails = row.encrypted_payout_details && readPayoutDetails(context, row);
  return {
    id: row.id,
    businessId: row.business_id,
    isClaim: row.is_claim,
    status: row.status,
    isWithdrawn: row.is_withdrawn,
    details: row.details,
    ownershipEvidence: row.ownership_evidence,
    halalEvidence: row.halal_evidence,
    maskedPayoutAccount: payoutDetails ? formatMaskedPayoutAccount(maskPayoutDetails(payoutDetails)) : null,
    reviewerNote: row.reviewer_note,
    submittedAt: row.created_at.toISOString(),
    reviewStartedAt: row.review_started_at?.toISOString() ?? null,
    decidedAt: row.decided_at?.toISOString() ?? null,
  };
}

export async function getApplicationRow(database: Database, key: ApplicationKey): Promise<ApplicationRow> {
  const row = await database<ApplicationRow>('applications').where(key).first();
  if (!row) throw new NotFoundError('Application', key.id);
  return row;
}

/**
 * Serializes one user's submissions and the deletion of their account. It is not the user's row lock, which comes after
 * a business's in the lock order.
 */
export async function lockApplicant(transaction: DatabaseTransaction, userId: string): Promise<void> {
  await transaction.raw('select pg_advisory_xact_lock(hashtextextended(?, 0))', [`application:${userId}`]);
}

/** The business's lock guards all its applications, so that two competing claims cannot both be approved. */
export async function lockApplication(
  transaction: DatabaseTransaction,
  key: ApplicationKey,
): Promise<LockedApplication> {
  const business = await lockBusiness(transaction, (await getApplicationRow(transaction, key)).business_id);
  return { business, application: await getApplicationRow(transaction, key) };
}

export function assertClaimable(business: BusinessRow): void {
  if (business.owner_id !== null) throw new ConflictError('listing_has_owner', `Business ${business.id} has an owner`);
  if (business.status !== 'approved') {
    throw new ConflictError('listing_unavailable', `Business ${business.id} is not in the directory`);
  }
}
