import type { ListingChange, ListingChangeKind, ReviewedValues } from '@halal/contracts/listings';
import type { Context } from '../../infrastructure/context.ts';
import type { Database } from '../../infrastructure/database.ts';
import type { BusinessRow } from '../businesses/rows.ts';
import { findMaskedPayoutAccount } from '../settlements/payees.ts';
import { formatMaskedPayoutAccount } from './reviews.ts';

export interface ListingChangeRow {
  id: string;
  business_id: string;
  user_id: string;
  kind: ListingChangeKind;
  status: ListingChange['status'];
  old_values: ReviewedValues;
  new_values: ReviewedValues;
  evidence: string[];
  encrypted_payout_details: string | null;
  reviewer_note: string | null;
  is_shown_to_owner: boolean;
  created_at: Date;
  decided_at: Date | null;
}

export function toListingChange(row: ListingChangeRow): ListingChange {
  return {
    id: row.id,
    businessId: row.business_id,
    kind: row.kind,
    status: row.status,
    oldValues: row.old_values,
    newValues: row.new_values,
    evidence: row.evidence,
    reviewerNote: row.reviewer_note,
    submittedAt: row.created_at.toISOString(),
    decidedAt: row.decided_at?.toISOString() ?? null,
  };
}

export async function loadMaskedPayoutAccount(
  context: Context,
  database: Database,
  business: BusinessRow,
): Promise<string | null> {
  const details = await findMaskedPayoutAccount(context, database, business);
  return details ? formatMaskedPayoutAccount(details) : null;
}

/** Returns the values of `business` that a change of `kind` replaces. */
export async function loadCurrentValues(
  context: Context,
  database: Database,
  business: BusinessRow,
  kind: ListingChangeKind,
): Promise<ReviewedValues> {
  switch (kind) {
    case 'name':
      return { name: business.name, category: business.category, cuisines: business.cuisines };
    case 'location':
      return { address: business.address, lat: business.lat, lng: business.lng };
    case 'halal':
      return {
        halalStatus: business.halal_status,
        isMuslimOwned: business.is_muslim_owned,
        menuScope: business.menu_scope,
        servesAlcohol: business.serves_alcohol,
        isHandSlaughtered: business.is_hand_slaughtered,
        hasPrayerSpace: business.has_prayer_space,
        certifier: business.certifier,
        certificateNumber: business.certificate_number,
        certificateExpiresOn: business.certificate_expires_on,
      };
    case 'payout':
      return { maskedPayoutAccount: await loadMaskedPayoutAccount(context, database, business) };
  }
}
