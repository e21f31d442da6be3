import type { ApplicationApproval } from '@halal/contracts/admin-applications';
import type { HalalDecision } from '@halal/contracts/reviews';
import type { Context } from '../../infrastructure/context.ts';
import type { DatabaseTransaction } from '../../infrastructure/database.ts';
import { ConflictError } from '../../infrastructure/http-errors.ts';
import { enqueueUserMail } from '../../infrastructure/mailer.ts';
import { recordAuditEntry } from '../audit/service.ts';
import { editBusiness } from '../businesses/writes.ts';
import {
  assertAwaitingDecision,
  normalizeHalalDecision,
  readPayoutDetails,
  toHalalColumns,
} from '../listings/reviews.ts';
import { ensureMerchantCode } from '../merchant-codes/codes.ts';
import { createNotification } from '../notifications/service.ts';
import { setPayoutAccount } from '../settlements/payees.ts';
import { findCompetingClaims } from './admin-queries.ts';
import { assertClaimable, lockApplication, type ApplicationRow, type LockedApplication } from './rows.ts';

const COMPETING_CLAIM_NOTE =
  'We verified someone else as the owner of this listing. If that is a mistake, tell us through Feedback.';

async function lockOpenApplication(transaction: DatabaseTransaction, id: string): Promise<LockedApplication> {
  const lockedApplication = await lockApplication(transaction, { id });
  assertAwaitingDecision(lockedApplication.application);
  return lockedApplication;
}

/** Closes the application and tells the applicant. A `rejectionNote` of null means that it is approved. */
async function recordDecision(
  context: Context,
  transaction: DatabaseTransaction,
  { id, user_id: userId, details }: ApplicationRow,
  rejectionNote: string | null,
): Promise<void> {
  const isApproved = rejectionNote === null;
  await transaction<ApplicationRow>('applications')
    .where({ id })
    .update({
      status: isApproved ? 'approved' : 'rejected',
      reviewer_note: rejectionNote,
      encrypted_payout_details: null,
      decided_at: context.clock.now(),
    });

  const title = isApproved ? 'Your application was approved' : "Your application wasn't approved";
  const body = isApproved
    ? `You now manage ${details.name}. Open the Business tab for your QR code, deals and settlements.`
    : `We couldn't approve ${details.name}. ${rejectionNote}`;
  await createNotification(context, transaction, { userId, type: 'applicationDecision', title, body, subjectId: id });
  await enqueueUserMail(context, transaction, { userId, subject: title, text: body });
}

async function transferBusiness(
  context: Context,
  transaction: DatabaseTransaction,
  { application, business }: LockedApplication,
  decision: HalalDecision,
): Promise<void> {
  const { details, user_id: ownerId } = application;
  const { name, category, cuisines, address, lat, lng, phone, website, hours } = details;
  const listingColumns = { name, category, cuisines, address, lat, lng, phone, website, hours };
  await editBusiness(transaction, business, {
    ...listingColumns,
    ...toHalalColumns(context, business, details, decision),
    status: 'approved',
    owner_id: ownerId,
    accepts_payments: true,
  });
  const payoutDetails = readPayoutDetails(context, application);
  await setPayoutAccount(context, transaction, { businessId: business.id, ownerId, details: payoutDetails });
  await ensureMerchantCode(context, transaction, business.id);
}

export async function startApplicationReview(context: Context, adminId: string, id: string): Promise<void> {
  await context.database.transaction(async (transaction) => {
    const { application } = await lockOpenApplication(transaction, id);
    if (application.status === 'inReview') return;
    await transaction<ApplicationRow>('applications')
      .where({ id })
      .update({ status: 'inReview', review_started_at: context.clock.now() });
    await recordAuditEntry(context, transaction, { adminId, action: 'application.startReview', subjectId: id });
  });
}

export async function approveApplication(
  context: Context,
  adminId: string,
  id: string,
  { submittedAt, ...decision }: ApplicationApproval,
): Promise<void> {
  await context.database.transaction(async (transaction) => {
    const { application, business } = await lockOpenApplication(transaction, id);
    // A resubmission keeps the id, so a page opened before the rejection would approve details that it never showed.
    if (submittedAt && Date.parse(submittedAt) !== application.created_at.getTime()) {
      throw new ConflictError('already_decided', `Application ${id} was resubmitted after submittedAt=${submittedAt}`);
    }
    if (business.status !== 'pending') assertClaimable(business);

    await transferBusiness(context, transaction, { application, business }, decision);
    await recordDecision(context, transaction, application, null);
    for (const claim of await findCompetingClaims(transaction, application)) {
      await recordDecision(context, transaction, claim, COMPETING_CLAIM_NOTE);
    }
    const details = { businessId: business.id, ...normalizeHalalDecision(decision) };
    await recordAuditEntry(context, transaction, { adminId, action: 'application.approve', subjectId: id, details });
  });
}

export async function rejectApplication(context: Context, adminId: string, id: string, note: string): Promise<void> {
  await context.database.transaction(async (transaction) => {
    const { application, business } = await lockOpenApplication(transaction, id);
    if (business.status === 'pending') await editBusiness(transaction, business, { status: 'rejected' });
    await recordDecision(context, transaction, application, note);
    await recordAuditEntry(context, transaction, { adminId, action: 'application.reject', subjectId: id });
  });
}
