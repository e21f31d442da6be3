import { approveApplication } from '@halal/contracts/admin-applications';
import { approveListingChange } from '@halal/contracts/admin-listings';
import { submitApplication } from '@halal/contracts/applications';
import { createDeal } from '@halal/contracts/deals';
import { submitListingChange } from '@halal/contracts/listings';
import { expect, test } from 'vitest';
import { deleteUserAccount } from '../../../../../test/factories/account.ts';
import {
  buildApplicationBody,
  createApplication,
  createApprovedOwner,
  DECLARED_DECISION,
  PAYOUT_DETAILS,
} from '../../../../../test/factories/applications.ts';
import { createBusiness } from '../../../../../test/factories/businesses.ts';
import { createMerchant, payMerchant } from '../../../../../test/factories/payments.ts';
import { runWhileRowIsLocked } from '../../../../../test/harness/database-locks.ts';
import { setUpPaymentsServer } from '../../../../../test/harness/payments-server.ts';

const server = await setUpPaymentsServer();

/** Deletion detaches the user's uploads just before it deletes the user, so a lock on one pauses it there. */
async function insertUpload(user) {
  const path = '/uploads/photos/example.jpg';
  await server.database('uploads').insert({ path, user_id: user.id, purpose: 'photo', created_at: server.clock.now() });
  return { path };
}

test("a payment during its payer's deletion is refused", async () => {
  const merchant = await createMerchant(server);
  const payer = await server.createMember();

  const [, paymentResult] = await runWhileRowIsLocked(server, 'uploads', await insertUpload(payer), [
    () => deleteUserAccount(server, payer),
    () => payMerchant(payer, merchant),
  ]);

  expect(paymentResult).toMatchObject({ code: 'account_deleted' });
});

test("a payment that started before its payer's deletion succeeds anonymously", async () => {
  const merchant = await createMerchant(server);
  const payer = await server.createMember();

  await runWhileRowIsLocked(server, 'businesses', { id: merchant.business.id }, [
    () => payMerchant(payer, merchant),
    () => deleteUserAccount(server, payer),
  ]);

  expect(await server.database('transactions')).toMatchObject([
    { status: 'succeeded', user_id: null, idempotency_key: null },
  ]);
});

test("a payment during its payee's deletion is refused", async () => {
  const merchant = await createMerchant(server);
  const payer = await server.createMember();
  await payMerchant(payer, merchant);

  const [, paymentResult] = await runWhileRowIsLocked(server, 'uploads', await insertUpload(merchant.owner), [
    () => deleteUserAccount(server, merchant.owner),
    () => payMerchant(payer, merchant),
  ]);

  expect(paymentResult).toMatchObject({ code: 'merchant_not_accepting' });
});

test("a deal created during its owner's deletion is not left for the next owner", async () => {
  const { owner, business } = await createMerchant(server);
  const dates = { startsOn: '2099-01-01', endsOn: '2099-01-02' };
  const deal = { ...dates, title: 'Tea', description: 'Free tea.', code: null, photo: null, isPublished: true };

  await runWhileRowIsLocked(server, 'uploads', await insertUpload(owner), [
    () => deleteUserAccount(server, owner),
    () => createDeal(owner.client, business.id, deal),
  ]);

  expect(await server.database('deals')).toEqual([]);
});

test("the approval of a payout change does not deadlock with its owner's deletion", async () => {
  const { owner, admin, businessId } = await createApprovedOwner(server);
  const { changes } = await submitListingChange(owner.client, businessId, { kind: 'payout', values: PAYOUT_DETAILS });

  const results = await runWhileRowIsLocked(server, 'listing_changes', { id: changes[0].id }, [
    () => approveListingChange(admin.client, changes[0].id),
    () => deleteUserAccount(server, owner),
  ]);

  expect(results.map((result) => result?.code)).not.toContain('database_unavailable');
});

test("a claim approved just before its applicant's deletion leaves a listing without an owner or payments", async () => {
  const [applicant, admin] = [await server.createMember(), await server.createAdmin()];
  const { id } = await createApplication(applicant, { claimedBusinessId: (await createBusiness(server)).id });

  await runWhileRowIsLocked(server, 'applications', { id }, [
    () => approveApplication(admin.client, id, DECLARED_DECISION),
    () => deleteUserAccount(server, applicant),
  ]);

  expect(await server.database('audit_entries')).toMatchObject([{ action: 'application.approve' }]);
  expect(await server.database('businesses')).toMatchObject([{ owner_id: null, accepts_payments: false }]);
});

test("the approval of a claim during its applicant's deletion finds no application", async () => {
  const [applicant, admin] = [await server.createMember(), await server.createAdmin()];
  const { id } = await createApplication(applicant, { claimedBusinessId: (await createBusiness(server)).id });

  const results = await runWhileRowIsLocked(server, 'applications', { id }, [
    () => deleteUserAccount(server, applicant),
    () => approveApplication(admin.client, id, DECLARED_DECISION),
  ]);

  expect(results.map((result) => result?.code)).toEqual([undefined, 'not_found']);
});

test("the approval of a claim does not deadlock with a competing applicant's deletion", async () => {
  const [competitor, admin] = [await server.createMember(), await server.createAdmin()];
  const claim = { claimedBusinessId: (await createBusiness(server)).id };
  const { id } = await createApplication(await server.createMember(), claim);
  const competingClaim = await createApplication(competitor, claim);

  const results = await runWhileRowIsLocked(server, 'applications', { id: competingClaim.id }, [
    () => approveApplication(admin.client, id, DECLARED_DECISION),
    () => deleteUserAccount(server, competitor),
  ]);

  expect(results.map((result) => result?.code)).toEqual([undefined, undefined]);
});

test("an application sent just before its applicant's deletion leaves no pending business", async () => {
  const applicant = await server.createMember();
  const body = await buildApplicationBody(applicant);

  await runWhileRowIsLocked(server, 'uploads', { path: body.ownershipEvidence[0] }, [
    () => submitApplication(applicant.client, body),
    () => deleteUserAccount(server, applicant),
  ]);

  expect(await server.database('businesses')).toEqual([]);
});
