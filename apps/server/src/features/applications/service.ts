import type { Application, ApplicationBody, ApplicationDetails, ResubmissionBody } from '@halal/contracts/applications';
import type { Page } from '@halal/contracts/common';
import { OPEN_REVIEW_STATUSES } from '@halal/contracts/reviews';
import type { Context } from '../../infrastructure/context.ts';
import { getOnlyRow, type DatabaseTransaction } from '../../infrastructure/database.ts';
import { ConflictError } from '../../infrastructure/http-errors.ts';
import { fetchNewestFirst, mapPage } from '../../infrastructure/paging.ts';
import { lockBusiness } from '../businesses/access.ts';
import type { BusinessRow } from '../businesses/rows.ts';
import { editBusiness, insertBusiness, type NewBusiness } from '../businesses/writes.ts';
import { assertAwaitingDecision } from '../listings/reviews.ts';
import { encryptPayoutDetails } from '../settlements/payout-details.ts';
import { eraseUploads } from '../uploads/jobs.ts';
import { attachUploads, replaceUploads } from '../uploads/service.ts';
import {
  assertClaimable,
  getApplicationRow,
  lockApplicant,
  lockApplication,
  toApplication,
  type ApplicationRow,
} from './rows.ts';

/** A new business has an unlisted row from its submission on, so that a recommendation of it counts as a duplicate. */
function toPendingBusiness(context: Context, details: ApplicationDetails): NewBusiness {
  const { name, category, address, lat, lng, halalStatus } = details;
  const halalColumns = { halal_status: halalStatus, is_declared_by_owner: halalStatus === 'declared' };
  return { status: 'pending', name, category, address, lat, lng, ...halalColumns, created_at: context.clock.now() };
}

function toSubmissionColumns(context: Context, body: ResubmissionBody): Partial<ApplicationRow> {
  return {
    status: 'submitted',
    is_withdrawn: false,
    details: body.details,
    ownership_evidence: body.ownershipEvidence,
    halal_evidence: body.halalEvidence,
    encrypted_payout_details: encryptPayoutDetails(context, body.payoutDetails),
    reviewer_note: null,
    created_at: context.clock.now(),
    review_started_at: null,
    decided_at: null,
  };
}

/** Refuses a second open application for one business, such as a retry after a lost response. */
async function assertNotApplied(
  transaction: DatabaseTransaction,
  userId: string,
  { claimedBusinessId, details }: Pick<ApplicationBody, 'claimedBusinessId' | 'details'>,
): Promise<void> {
  await lockApplicant(transaction, userId);
  const openRows = await transaction<ApplicationRow>('applications')
    .where({ user_id: userId })
    .whereIn('status', OPEN_REVIEW_STATUSES);
  const duplicate = openRows.find(
    (row) =>
      row.business_id === claimedBusinessId ||
      (row.details.name === details.name && row.details.address === details.address),
  );
  if (duplicate) throw new ConflictError('already_applied', `Application ${duplicate.id} is open for this business`);
}

async function resolveBusiness(
  context: Context,
  transaction: DatabaseTransaction,
  { claimedBusinessId, details }: ApplicationBody,
): Promise<BusinessRow> {
  if (!claimedBusinessId) return await insertBusiness(transaction, toPendingBusiness(context, details));
  const business = await lockBusiness(transaction, claimedBusinessId);
  assertClaimable(business);
  return business;
}

export async function listUserApplications(
  context: Context,
  userId: string,
  cursor: string | undefined,
): Promise<Page<Application>> {
  const query = context.database('applications').where({ user_id: userId });
  const page = await fetchNewestFirst<ApplicationRow>(query, 'applications', cursor);
  return mapPage(page, (row) => toApplication(context, row));
}

export function submitApplication(context: Context, userId: string, body: ApplicationBody): Promise<Application> {
  return context.database.transaction(async (transaction) => {
    await assertNotApplied(transaction, userId, body);
    const business = await resolveBusiness(context, transaction, body);
    await attachUploads(transaction, userId, [...body.ownershipEvidence, ...body.halalEvidence]);
    const rows = await transaction<ApplicationRow>('applications')
      .insert({
        ...toSubmissionColumns(context, body),
        user_id: userId,
        business_id: business.id,
        is_claim: body.claimedBusinessId !== null,
      })
      .returning('*');
    return toApplication(context, getOnlyRow(rows));
  });
}

export function resubmitApplication(
  context: Context,
  userId: string,
  id: string,
  body: ResubmissionBody,
): Promise<Application> {
  return context.database.transaction(async (transaction) => {
    const { business_id } = await getApplicationRow(transaction, { id, user_id: userId });
    await assertNotApplied(transaction, userId, { claimedBusinessId: business_id, details: body.details });
    const { application, business } = await lockApplication(transaction, { id });
    if (application.status !== 'rejected') {
      throw new ConflictError(
        'already_decided',
        `Application ${id} has status=${application.status}; expected rejected`,
      );
    }

    // An administrator may have listed the business since the rejection, which turns the application into a claim.
    const isClaim = application.is_claim || business.status !== 'rejected';
    if (isClaim) assertClaimable(business);
    else await editBusiness(transaction, business, toPendingBusiness(context, body.details));

    await replaceUploads(
      transaction,
      userId,
      [...application.ownership_evidence, ...application.halal_evidence],
      [...body.ownershipEvidence, ...body.halalEvidence],
    );
    const rows = await transaction<ApplicationRow>('applications')
      .where({ id })
      .update({ ...toSubmissionColumns(context, body), is_claim: isClaim })
      .returning('*');
    return toApplication(context, getOnlyRow(rows));
  });
}

/** The row stays as `rejected`, so that a later decision answers 409 and the applicant can send it again. */
export function withdrawApplication(context: Context, userId: string, id: string): Promise<Application> {
  return context.database.transaction(async (transaction) => {
    const { application, business } = await lockApplication(transaction, { id, user_id: userId });
    if (application.is_withdrawn) return toApplication(context, application);
    assertAwaitingDecision(application);

    if (business.status === 'pending') await editBusiness(transaction, business, { status: 'rejected' });
    await eraseUploads(context, transaction, [...application.ownership_evidence, ...application.halal_evidence]);
    const rows = await transaction<ApplicationRow>('applications')
      .where({ id })
      .update({
        status: 'rejected',
        is_withdrawn: true,
        ownership_evidence: [],
        halal_evidence: [],
        encrypted_payout_details: null,
        decided_at: context.clock.now(),
      })
      .returning('*');
    return toApplication(context, getOnlyRow(rows));
  });
}
