import type { Application } from '@halal/contracts/applications';
import {
  approveApplication,
  rejectApplication,
  startApplicationReview,
} from '@halal/server/features/applications/decisions';
import { submitApplication } from '@halal/server/features/applications/service';
import { upsertUser } from '@halal/server/features/auth/users';
import { getBusiness } from '@halal/server/features/businesses/access';
import type { BusinessRow } from '@halal/server/features/businesses/rows';
import { submitListingChange } from '@halal/server/features/listings/service';
import type { Context } from '@halal/server/infrastructure/context';
import type { DemoAccounts } from './accounts.ts';
import {
  createDemoApplicationBody,
  createDemoCertificate,
  DECLARED_DECISION,
  DEMO_HALAL_CLAIM,
  NOODLE_BAR_DETAILS,
  type DemoDetails,
} from './applications/details.ts';
import { createDemoEvidence } from './applications/evidence.ts';
import { backdateContext } from './past-context.ts';

/** By the state in which the seed leaves their application. */
const DEMO_APPLICANT_EMAILS = {
  submitted: 'bilal@example.com',
  inReview: 'safiya@example.com',
  rejected: 'idris@example.com',
  approved: 'hana@example.com',
};

async function submitAsApplicant(
  context: Context,
  email: string,
  details: DemoDetails,
  claimedBusinessId: string | null = null,
): Promise<Application & { userId: string }> {
  const displayName = email.charAt(0).toUpperCase() + email.slice(1, email.indexOf('@'));
  const { id: userId } = await upsertUser(context.database, email, displayName, context.clock.now());
  const body = await createDemoApplicationBody(context, userId, details);
  return { ...(await submitApplication(context, userId, { ...body, claimedBusinessId })), userId };
}

async function seedClaimInReview(context: Context, adminId: string): Promise<void> {
  const listing = await context
    .database<BusinessRow>('businesses')
    .where({ owner_id: null, status: 'approved', category: 'restaurant', halal_status: 'declared' })
    .orderBy('created_at', 'desc')
    .first();
  if (!listing) throw new Error('The demo directory has no unowned restaurant to claim');

  const { name, category, cuisines, lat, lng } = listing;
  const details = { name, category, cuisines, lat, lng, address: listing.address ?? '9 Sample Row, London E1' };
  const { id } = await submitAsApplicant(
    backdateContext(context, 3),
    DEMO_APPLICANT_EMAILS.inReview,
    details,
    listing.id,
  );
  await startApplicationReview(backdateContext(context, 1), adminId, id);
}

async function seedRejectedApplication(context: Context, adminId: string): Promise<void> {
  const { id } = await submitAsApplicant(backdateContext(context, 6), DEMO_APPLICANT_EMAILS.rejected, {
    name: 'Sahel Suya Spot',
    category: 'restaurant',
    cuisines: ['nigerian'],
    address: '73 Sample Lane, London E3',
    lat: 51.5262,
    lng: -0.0301,
  });
  await startApplicationReview(backdateContext(context, 5), adminId, id);
  const note = 'The registration is for another address. Please add a lease or utility bill for 73 Sample Lane.';
  await rejectApplication(backdateContext(context, 4), adminId, id, note);
}

async function seedOwnerWithListingChanges(context: Context, adminId: string): Promise<void> {
  const name = 'Tamarind Bakehouse';
  const identity = { name, category: 'cafe' as const, cuisines: ['bakery'] };
  const location = { address: '21 Sample Yard, London E1', lat: 51.5189, lng: -0.0612 };
  const { id, userId, businessId } = await submitAsApplicant(
    backdateContext(context, 12),
    DEMO_APPLICANT_EMAILS.approved,
    {
      ...identity,
      ...location,
    },
  );
  await startApplicationReview(backdateContext(context, 11), adminId, id);
  await approveApplication(backdateContext(context, 10), adminId, id, DECLARED_DECISION);

  const access = { userId, business: await getBusiness(context.database, businessId) };
  await submitListingChange(backdateContext(context, 2), access, {
    kind: 'name',
    values: { ...identity, name: 'Tamarind Bakehouse & Tea Room' },
  });
  await submitListingChange(backdateContext(context, 1), access, {
    kind: 'halal',
    values: { ...DEMO_HALAL_CLAIM, ...createDemoCertificate(context) },
    evidence: [await createDemoEvidence(context, userId, 'Halal certificate', name)],
  });
}

export async function seedApplications(context: Context, { admin }: DemoAccounts): Promise<void> {
  await seedOwnerWithListingChanges(context, admin.id);
  await seedRejectedApplication(context, admin.id);
  await seedClaimInReview(context, admin.id);
  await submitAsApplicant(backdateContext(context, 1), DEMO_APPLICANT_EMAILS.submitted, {
    ...NOODLE_BAR_DETAILS,
    ...createDemoCertificate(context),
  });
}
