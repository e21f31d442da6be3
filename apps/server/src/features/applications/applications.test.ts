import {
  approveApplication,
  getApplicationReview,
  listApplications,
  rejectApplication,
  revealApplicationPayoutDetails,
  startApplicationReview,
} from '@halal/contracts/admin-applications';
import { getMyApplication, resubmitApplication, submitApplication } from '@halal/contracts/applications';
import { getCurrentUser } from '@halal/contracts/auth';
import { getBusinessDetail } from '@halal/contracts/discover';
import { getListing } from '@halal/contracts/listings';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  buildApplicationBody,
  createApplication,
  createEvidence,
  DECLARED_DECISION,
  PAYOUT_DETAILS,
} from '../../../../../test/factories/applications.ts';
import { createBusiness, getRelativeDate } from '../../../../../test/factories/businesses.ts';
import { setUpTestServer } from '../../../../../test/harness/vitest-server.ts';

const server = await setUpTestServer();
const REJECTION = { note: 'The lease is unreadable.' };

let applicant;
let admin;

beforeEach(async () => {
  applicant = await server.createMember();
  admin = await server.createAdmin();
});

function listNotifications(user) {
  return server.database('notifications').where({ user_id: user.id });
}

describe('submission', () => {
  test('a new business is not public before approval', async () => {
    const { businessId } = await createApplication(applicant);

    await expect(getBusinessDetail(server.guestClient, businessId)).rejects.toMatchObject({ status: 404 });
  });

  test('a claim leaves the listing unchanged before approval', async () => {
    const business = await createBusiness(server);

    await createApplication(applicant, { claimedBusinessId: business.id });

    expect(await server.database('businesses').where({ id: business.id }).first()).toEqual(business);
  });

  test('payout details are encrypted at rest and masked in the response', async () => {
    const application = await createApplication(applicant);

    expect(application.maskedPayoutAccount).toBe('Saffron House Ltd •••• 6819');
    expect(JSON.stringify(await server.database('applications'))).not.toContain(PAYOUT_DETAILS.accountNumber);
  });

  test.each([
    ['the halal status certified', { details: { halalStatus: 'certified' } }],
    ['no ownership evidence', { ownershipEvidence: [] }],
  ])('an application with %s is refused', async (_description, fields) => {
    await expect(createApplication(applicant, fields)).rejects.toMatchObject({ code: 'invalid_request' });
  });

  test("an application with another user's evidence is refused and leaves no business", async () => {
    const halalEvidence = [await createEvidence(await server.createMember())];

    const submission = createApplication(applicant, { halalEvidence });

    await expect(submission).rejects.toMatchObject({ code: 'upload_not_found' });
    expect(await server.database('businesses')).toEqual([]);
  });

  test('a listing that has an owner cannot be claimed', async () => {
    const business = await createBusiness(server, { owner_id: admin.id });

    const submission = createApplication(applicant, { claimedBusinessId: business.id });

    await expect(submission).rejects.toMatchObject({ code: 'listing_has_owner' });
  });

  test('concurrent repeats of a submission create one application', async () => {
    const body = await buildApplicationBody(applicant);

    await Promise.allSettled([1, 2, 3].map(() => submitApplication(applicant.client, body)));

    expect(await server.database('applications')).toHaveLength(1);
  });
});

describe('approval', () => {
  test('makes the applicant the owner of a public listing that takes payments', async () => {
    const { id, businessId } = await createApplication(applicant);

    await approveApplication(admin.client, id, DECLARED_DECISION);

    expect((await getCurrentUser(applicant.client)).roles).toContain('owner');
    expect(await getBusinessDetail(server.guestClient, businessId)).toMatchObject({
      name: 'Saffron House',
      cuisines: ['persian'],
      halalStatus: 'declared',
      isDeclaredByOwner: true,
      merchantCode: expect.any(String),
    });
  });

  test('moves the payout details from the application to the business', async () => {
    const { id, businessId } = await createApplication(applicant);

    const review = await approveApplication(admin.client, id, DECLARED_DECISION);

    expect(review.maskedPayoutAccount).toBeNull();
    expect((await getListing(applicant.client, businessId)).maskedPayoutAccount).toBe('Saffron House Ltd •••• 6819');
  });

  test("takes the certificate from the administrator's decision, not from the applicant", async () => {
    const { id, businessId } = await createApplication(applicant, { details: { certifier: 'Self-issued' } });
    const decision = {
      halalStatus: 'certified',
      certifier: 'Sample Halal Board',
      certificateNumber: 'SHB-1',
      certificateExpiresOn: getRelativeDate(server, 90),
    };

    await approveApplication(admin.client, id, decision);

    expect(await getBusinessDetail(server.guestClient, businessId)).toMatchObject(decision);
  });

  test('as declared audits no certifier', async () => {
    const { id } = await createApplication(applicant);

    await approveApplication(admin.client, id, { ...DECLARED_DECISION, certifier: 'Sample Halal Board' });

    expect(await server.database('audit_entries').pluck('details')).toMatchObject([{ certifier: null }]);
  });

  test('is refused with a certificate that has expired', async () => {
    const { id } = await createApplication(applicant);
    const certificate = { certifier: 'Sample Halal Board', certificateExpiresOn: getRelativeDate(server, -1) };

    const approval = approveApplication(admin.client, id, {
      ...DECLARED_DECISION,
      ...certificate,
      halalStatus: 'certified',
    });

    await expect(approval).rejects.toMatchObject({ code: 'certificate_expired' });
  });

  test('notifies and e-mails the applicant', async () => {
    const { id } = await createApplication(applicant);

    await approveApplication(admin.client, id, DECLARED_DECISION);
    await server.runQueuedJobs();

    expect(await listNotifications(applicant)).toMatchObject([{ type: 'applicationDecision', subject_id: id }]);
    expect(server.mailbox.listMessages(applicant.email)).toMatchObject([{ subject: 'Your application was approved' }]);
  });

  test('by two administrators at once is applied once', async () => {
    const { id } = await createApplication(applicant);

    const results = await Promise.allSettled([1, 2].map(() => approveApplication(admin.client, id, DECLARED_DECISION)));

    expect(results.flatMap((result) => result.reason?.code ?? [])).toEqual(['already_decided']);
    expect(await listNotifications(applicant)).toHaveLength(1);
  });

  test('of two competing claims at once approves one and rejects the other', async () => {
    const claim = { claimedBusinessId: (await createBusiness(server)).id };
    const first = await createApplication(applicant, claim);
    const second = await createApplication(await server.createMember(), claim);

    await Promise.allSettled([first, second].map(({ id }) => approveApplication(admin.client, id, DECLARED_DECISION)));

    expect(await server.database('applications').orderBy('status').pluck('status')).toEqual(['approved', 'rejected']);
  });

  test('does not restore a listing that was suspended after the claim', async () => {
    const business = await createBusiness(server);
    const { id } = await createApplication(applicant, { claimedBusinessId: business.id });
    await server.database('businesses').update({ status: 'suspended' });

    const approval = approveApplication(admin.client, id, DECLARED_DECISION);

    await expect(approval).rejects.toMatchObject({ code: 'listing_unavailable' });
  });
});

describe('rejection', () => {
  test('shows the note to the applicant and erases the payout details', async () => {
    const { id } = await createApplication(applicant);

    await rejectApplication(admin.client, id, REJECTION);

    expect(await getMyApplication(applicant.client, id)).toMatchObject({
      status: 'rejected',
      reviewerNote: REJECTION.note,
      maskedPayoutAccount: null,
    });
  });

  test('allows a resubmission, whose details are the ones approved', async () => {
    const { id, businessId } = await createApplication(applicant);
    await rejectApplication(admin.client, id, REJECTION);
    const body = await buildApplicationBody(applicant, { details: { name: 'Saffron Kitchen' } });

    const resubmitted = await resubmitApplication(applicant.client, id, body);
    await approveApplication(admin.client, id, DECLARED_DECISION);

    expect(resubmitted).toMatchObject({ status: 'submitted', reviewerNote: null, decidedAt: null });
    expect(await getBusinessDetail(server.guestClient, businessId)).toMatchObject({ name: 'Saffron Kitchen' });
  });

  test('and a resubmission make an approval of the earlier submission fail', async () => {
    const { id, submittedAt } = await createApplication(applicant);
    await rejectApplication(admin.client, id, REJECTION);
    await resubmitApplication(applicant.client, id, await buildApplicationBody(applicant));

    const approval = approveApplication(admin.client, id, { ...DECLARED_DECISION, submittedAt });

    await expect(approval).rejects.toMatchObject({ code: 'already_decided' });
  });

  test('is required before a resubmission', async () => {
    const { id } = await createApplication(applicant);
    await approveApplication(admin.client, id, DECLARED_DECISION);

    const resubmission = resubmitApplication(applicant.client, id, await buildApplicationBody(applicant));

    await expect(resubmission).rejects.toMatchObject({ status: 409 });
  });
});

describe('review', () => {
  test('starting it is visible to the applicant', async () => {
    const { id } = await createApplication(applicant);

    await startApplicationReview(admin.client, id);

    expect(await getMyApplication(applicant.client, id)).toMatchObject({
      status: 'inReview',
      reviewStartedAt: expect.any(String),
    });
  });

  test('the open queue omits decided applications', async () => {
    const rejected = await createApplication(applicant, { details: { name: 'Rejected Cafe' } });
    await rejectApplication(admin.client, rejected.id, REJECTION);
    const open = await createApplication(applicant);

    const { items } = await listApplications(admin.client, { status: 'open' });

    expect(items).toMatchObject([{ id: open.id, applicant: { email: applicant.email } }]);
  });

  test('a claim shows the current listing and the number of competing claims', async () => {
    const claim = { claimedBusinessId: (await createBusiness(server)).id };
    const { id } = await createApplication(applicant, claim);
    await createApplication(await server.createMember(), claim);

    expect(await getApplicationReview(admin.client, id)).toMatchObject({
      claimedListing: { name: 'Olive Grill' },
      competingClaimCount: 1,
    });
  });

  test('a view of the payout details is audited', async () => {
    const { id } = await createApplication(applicant);

    expect(await revealApplicationPayoutDetails(admin.client, id)).toEqual(PAYOUT_DETAILS);
    expect(await server.database('audit_entries')).toMatchObject([
      { action: 'application.viewPayoutDetails', subject_id: id, admin_id: admin.id },
    ]);
  });
});
