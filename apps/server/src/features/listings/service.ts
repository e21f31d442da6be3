import type { Listing, ListingChangeBody, ListingEditBody } from '@halal/contracts/listings';
import { isAwaitingDecision } from '@halal/contracts/reviews';
import type { Context } from '../../infrastructure/context.ts';
import type { Database, DatabaseTransaction } from '../../infrastructure/database.ts';
import { NotFoundError } from '../../infrastructure/http-errors.ts';
import { lockOwnedBusiness, type OwnerAccess } from '../businesses/owner-access.ts';
import { toBusinessProfile, type BusinessRow } from '../businesses/rows.ts';
import { editBusiness } from '../businesses/writes.ts';
import { encryptPayoutDetails, maskPayoutDetails } from '../settlements/payout-details.ts';
import { attachUploads, detachUploads, replaceUploads } from '../uploads/service.ts';
import { formatMaskedPayoutAccount } from './reviews.ts';
import { loadCurrentValues, loadMaskedPayoutAccount, toListingChange, type ListingChangeRow } from './rows.ts';

export async function loadListing(context: Context, database: Database, business: BusinessRow): Promise<Listing> {
  const changeRows = await database<ListingChangeRow>('listing_changes')
    .where({ business_id: business.id, is_shown_to_owner: true })
    .orderBy('created_at');
  return {
    business: toBusinessProfile(business, context.clock.now()),
    maskedPayoutAccount: await loadMaskedPayoutAccount(context, database, business),
    changes: changeRows.map(toListingChange),
  };
}

/** Removes a change from the listing editor. An open one also leaves the review queue. */
async function hideChange(context: Context, transaction: DatabaseTransaction, row: ListingChangeRow): Promise<void> {
  const withdrawalColumns: Partial<ListingChangeRow> = isAwaitingDecision(row.status)
    ? { status: 'withdrawn', encrypted_payout_details: null, decided_at: context.clock.now() }
    : {};
  await transaction<ListingChangeRow>('listing_changes')
    .where({ id: row.id })
    .update({ ...withdrawalColumns, is_shown_to_owner: false, evidence: [] });
  await detachUploads(transaction, row.evidence);
}

function toProposalColumns(
  context: Context,
  body: ListingChangeBody,
): Pick<ListingChangeRow, 'new_values' | 'evidence' | 'encrypted_payout_details'> {
  if (body.kind === 'payout') {
    return {
      new_values: { maskedPayoutAccount: formatMaskedPayoutAccount(maskPayoutDetails(body.values)) },
      evidence: [],
      encrypted_payout_details: encryptPayoutDetails(context, body.values),
    };
  }
  const evidence = body.kind === 'halal' ? body.evidence : [];
  return { new_values: body.values, evidence, encrypted_payout_details: null };
}

export function editListing(context: Context, access: OwnerAccess, body: ListingEditBody): Promise<Listing> {
  return context.database.transaction(async (transaction) => {
    const business = await lockOwnedBusiness(transaction, access);
    if (body.photos) await replaceUploads(transaction, access.userId, business.photos, body.photos);
    return loadListing(context, transaction, await editBusiness(transaction, business, body));
  });
}

/**
 * Replaces the previous change of the same kind with a new row, so that an administrator who is still looking at the
 * previous one cannot approve values that they have not seen.
 */
export function submitListingChange(context: Context, access: OwnerAccess, body: ListingChangeBody): Promise<Listing> {
  return context.database.transaction(async (transaction) => {
    const business = await lockOwnedBusiness(transaction, access);
    const changeKey = { business_id: business.id, kind: body.kind, is_shown_to_owner: true };
    const previousChange = await transaction<ListingChangeRow>('listing_changes').where(changeKey).first();
    if (previousChange) await hideChange(context, transaction, previousChange);

    const proposalColumns = toProposalColumns(context, body);
    await attachUploads(transaction, access.userId, proposalColumns.evidence);
    await transaction<ListingChangeRow>('listing_changes').insert({
      ...changeKey,
      ...proposalColumns,
      user_id: access.userId,
      status: 'submitted',
      old_values: await loadCurrentValues(context, transaction, business, body.kind),
      created_at: context.clock.now(),
    });
    return loadListing(context, transaction, business);
  });
}

export function withdrawListingChange(context: Context, access: OwnerAccess, changeId: string): Promise<Listing> {
  return context.database.transaction(async (transaction) => {
    const business = await lockOwnedBusiness(transaction, access);
    const change = await transaction<ListingChangeRow>('listing_changes')
      .where({ id: changeId, business_id: business.id, is_shown_to_owner: true })
      .first();
    if (!change) throw new NotFoundError('Listing change', changeId);
    await hideChange(context, transaction, change);
    return loadListing(context, transaction, business);
  });
}
