import type { HalalClaim } from '@halal/contracts/listings';
import type { MaskedPayoutDetails, PayoutDetails } from '@halal/contracts/payout-details';
import {
  isAwaitingDecision,
  OPEN_REVIEW_STATUSES,
  type HalalDecision,
  type ReviewQuery,
} from '@halal/contracts/reviews';
import { getLocalDate } from '@halal/domain/time';
import type { Knex } from 'knex';
import type { Context } from '../../infrastructure/context.ts';
import { BadRequestError, ConflictError, NotFoundError } from '../../infrastructure/http-errors.ts';
import { recordAuditEntry } from '../audit/service.ts';
import type { BusinessRow } from '../businesses/rows.ts';
import type { BusinessChanges } from '../businesses/writes.ts';
import { decryptPayoutDetails } from '../settlements/payout-details.ts';

// The review rules that listing changes share with applications.

interface ReviewedRow {
  id: string;
  status: string;
  encrypted_payout_details: string | null;
}

/** `row` must be locked, so that the second of two concurrent decisions sees the first. */
export function assertAwaitingDecision(row: ReviewedRow): void {
  if (!isAwaitingDecision(row.status)) {
    throw new ConflictError('already_decided', `${row.id} already has status=${row.status}`);
  }
}

export function filterByReviewStatus(query: Knex.QueryBuilder, tableName: string, status: ReviewQuery['status']): void {
  if (status) query.whereIn(`${tableName}.status`, status === 'open' ? OPEN_REVIEW_STATUSES : [status]);
}

export function formatMaskedPayoutAccount({ accountHolder, maskedAccountNumber }: MaskedPayoutDetails): string {
  return `${accountHolder} ${maskedAccountNumber}`;
}

export function readPayoutDetails(context: Context, row: ReviewedRow): PayoutDetails {
  if (!row.encrypted_payout_details) throw new NotFoundError('Payout details of', row.id);
  return decryptPayoutDetails(context, row.encrypted_payout_details);
}

/** Returns the unmasked payout details of `row`, and records the view as `auditAction`. */
export async function revealPayoutDetails(
  context: Context,
  adminId: string,
  row: ReviewedRow,
  auditAction: string,
): Promise<PayoutDetails> {
  const details = readPayoutDetails(context, row);
  await recordAuditEntry(context, context.database, { adminId, action: auditAction, subjectId: row.id });
  return details;
}

/** Returns `decision` as it is stored and audited: only the status `certified` keeps its certificate. */
export function normalizeHalalDecision(decision: HalalDecision): HalalDecision {
  const { halalStatus } = decision;
  if (halalStatus === 'certified') return decision;
  return { halalStatus, certifier: null, certificateNumber: null, certificateExpiresOn: null };
}

/** Combines an owner's claim with the administrator's decision, which alone sets the status and certificate. */
export function toHalalColumns(
  context: Context,
  business: BusinessRow,
  claim: HalalClaim,
  decision: HalalDecision,
): BusinessChanges {
  const today = getLocalDate(context.clock.now(), business.time_zone);
  const certificate = normalizeHalalDecision(decision);
  if (certificate.certificateExpiresOn && certificate.certificateExpiresOn < today) {
    throw new BadRequestError(
      'certificate_expired',
      `certificateExpiresOn=${certificate.certificateExpiresOn} is before ${today}`,
    );
  }

  // The status `muslimOwned` makes no claim about food.
  const foodClaim = decision.halalStatus === 'muslimOwned' ? null : claim;
  return {
    halal_status: decision.halalStatus,
    certifier: certificate.certifier,
    certificate_number: certificate.certificateNumber,
    certificate_expires_on: certificate.certificateExpiresOn,
    is_declared_by_owner: claim.halalStatus === 'declared',
    is_muslim_owned: claim.isMuslimOwned || claim.halalStatus === 'muslimOwned',
    menu_scope: foodClaim?.menuScope ?? null,
    is_hand_slaughtered: foodClaim?.isHandSlaughtered ?? null,
    serves_alcohol: claim.servesAlcohol,
    has_prayer_space: claim.hasPrayerSpace,
    checked_on: today,
  };
}
