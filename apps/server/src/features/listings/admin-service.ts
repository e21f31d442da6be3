import type { ChangeApprovalBody, ListingChangeReview } from '@halal/contracts/admin-listings';
import type { Page } from '@halal/contracts/common';
import { halalClaimSchema, identitySchema, locationSchema, type ListingChangeKind } from '@halal/contracts/listings';
import { isAwaitingDecision, type ReviewQuery } from '@halal/contracts/reviews';
import type { Knex } from 'knex';
import type { Context } from '../../infrastructure/context.ts';
import type { Database, DatabaseTransaction } from '../../infrastructure/database.ts';
import { BadRequestError, NotFoundError } from '../../infrastructure/http-errors.ts';
import { enqueueUserMail } from '../../infrastructure/mailer.ts';
import { fetchNewestFirst, mapPage } from '../../infrastructure/paging.ts';
import { recordAuditEntry } from '../audit/service.ts';
import { getBusiness, lockBusiness } from '../businesses/access.ts';
import type { BusinessRow } from '../businesses/rows.ts';
import { editBusiness } from '../businesses/writes.ts';
import { createNotification } from '../notifications/service.ts';
import { setPayoutAccount } from '../settlements/payees.ts';
import {
  assertAwaitingDecision,
  filterByReviewStatus,
  normalizeHalalDecision,
  readPayoutDetails,
  toHalalColumns,
} from './reviews.ts';
import { loadCurrentValues, toListingChange, type ListingChangeRow } from './rows.ts';

const KIND_LABELS: Record<ListingChangeKind, string> = {
  name: 'name and category',
  location: 'location',
  halal: 'halal details',
  payout: 'payout details',
};

interface ReviewRow extends ListingChangeRow {
  business_name: string;
  display_name: string | null;
  email: string;
}

interface LockedChange {
  business: BusinessRow;
  change: ListingChangeRow;
}

function selectReviewRows(database: Database): Knex.QueryBuilder {
  return database('listing_changes')
    .join('businesses', 'businesses.id', 'business_id')
    .join('users', 'users.id', 'user_id')
    .select('listing_changes.*', 'businesses.name as business_name', 'display_name', 'email');
}

function toReview(row: ReviewRow): ListingChangeReview {
  return {
    ...toListingChange(row),
    businessName: row.business_name,
    owner: { displayName: row.display_name, email: row.email },
  };
}

export async function getChangeRow(database: Database, id: string): Promise<ReviewRow> {
  const row: ReviewRow | undefined = await selectReviewRows(database).where('listing_changes.id', id).first();
  if (!row) throw new NotFoundError('Listing change', id);
  return row;
}

export async function listChanges(
  context: Context,
  { status, cursor }: ReviewQuery,
): Promise<Page<ListingChangeReview>> {
  const query = selectReviewRows(context.database);
  filterByReviewStatus(query, 'listing_changes', status);
  return mapPage(await fetchNewestFirst<ReviewRow>(query, 'listing_changes', cursor), toReview);
}

export async function getChangeReview(context: Context, id: string): Promise<ListingChangeReview> {
  const row = await getChangeRow(context.database, id);
  if (!isAwaitingDecision(row.status)) return toReview(row);

  // An administrator or an import may have changed the listing since the submission.
  const business = await getBusiness(context.database, row.business_id);
  return toReview({ ...row, old_values: await loadCurrentValues(context, context.database, business, row.kind) });
}

/** The business's lock guards its changes, so the change is read again once that is held. */
async function lockOpenChange(transaction: DatabaseTransaction, id: string): Promise<LockedChange> {
  const business = await lockBusiness(transaction, (await getChangeRow(transaction, id)).business_id);
  const change = await getChangeRow(transaction, id);
  assertAwaitingDecision(change);
  return { business, change };
}

async function applyChange(
  context: Context,
  transaction: DatabaseTransaction,
  { business, change }: LockedChange,
  { halal }: ChangeApprovalBody,
): Promise<void> {
  switch (change.kind) {
    case 'name':
      await editBusiness(transaction, business, identitySchema.parse(change.new_values));
      return;
    case 'location':
      await editBusiness(transaction, business, locationSchema.parse(change.new_values));
      return;
    case 'halal': {
      if (!halal) throw new BadRequestError('invalid_request', 'halal is required for a change with kind=halal');
      const claim = halalClaimSchema.parse(change.new_values);
      await editBusiness(transaction, business, toHalalColumns(context, business, claim, halal));
      return;
    }
    case 'payout': {
      const details = readPayoutDetails(context, change);
      await setPayoutAccount(context, transaction, { businessId: business.id, ownerId: change.user_id, details });
    }
  }
}

/** Closes the change and tells its owner. A `rejectionNote` of null means that it is approved. */
async function recordDecision(
  context: Context,
  transaction: DatabaseTransaction,
  { business, change }: LockedChange,
  rejectionNote: string | null,
): Promise<void> {
  const isApproved = rejectionNote === null;
  await transaction<ListingChangeRow>('listing_changes')
    .where({ id: change.id })
    .update({
      status: isApproved ? 'approved' : 'rejected',
      old_values: await loadCurrentValues(context, transaction, business, change.kind),
      reviewer_note: rejectionNote,
      is_shown_to_owner: !isApproved,
      encrypted_payout_details: null,
      decided_at: context.clock.now(),
    });

  const userId = change.user_id;
  const title = isApproved ? 'Your change was approved' : "Your change wasn't approved";
  const body = isApproved
    ? `We've updated the ${KIND_LABELS[change.kind]} of ${business.name}.`
    : `We couldn't update the ${KIND_LABELS[change.kind]} of ${business.name}. ${rejectionNote}`;
  await createNotification(context, transaction, {
    userId,
    type: 'listingChangeDecision',
    title,
    body,
    subjectId: business.id,
  });
  await enqueueUserMail(context, transaction, { userId, subject: title, text: body });
}

export async function startChangeReview(context: Context, adminId: string, id: string): Promise<void> {
  await context.database.transaction(async (transaction) => {
    const { change } = await lockOpenChange(transaction, id);
    if (change.status === 'inReview') return;
    await transaction<ListingChangeRow>('listing_changes').where({ id }).update({ status: 'inReview' });
    await recordAuditEntry(context, transaction, { adminId, action: 'listingChange.startReview', subjectId: id });
  });
}

export async function approveChange(
  context: Context,
  adminId: string,
  id: string,
  body: ChangeApprovalBody,
): Promise<void> {
  await context.database.transaction(async (transaction) => {
    const lockedChange = await lockOpenChange(transaction, id);
    // The decision comes first, because it records the values that the change replaces.
    await recordDecision(context, transaction, lockedChange, null);
    await applyChange(context, transaction, lockedChange, body);
    const { kind } = lockedChange.change;
    const halalDecision = kind === 'halal' && body.halal ? normalizeHalalDecision(body.halal) : {};
    const details = { businessId: lockedChange.business.id, kind, ...halalDecision };
    await recordAuditEntry(context, transaction, { adminId, action: 'listingChange.approve', subjectId: id, details });
  });
}

export async function rejectChange(context: Context, adminId: string, id: string, note: string): Promise<void> {
  await context.database.transaction(async (transaction) => {
    await recordDecision(context, transaction, await lockOpenChange(transaction, id), note);
    await recordAuditEntry(context, transaction, { adminId, action: 'listingChange.reject', subjectId: id });
  });
}
