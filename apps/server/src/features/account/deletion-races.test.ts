import { deleteAccount } from '@halal/contracts/account';
import { approveListingChange } from '@halal/contracts/admin-listings';
import { requestSignInCode } from '@halal/contracts/auth';
import { createDeal } from '@halal/contracts/deals';
import { submitListingChange } from '@halal/contracts/listings';
import { expect, test } from 'vitest';
import { createApprovedOwner, PAYOUT_DETAILS } from '../../../../../test/factories/applications.ts';
import { createMerchant, payMerchant } from '../../../../../test/factories/payments.ts';
import { waitForBlockedQueries } from '../../../../../test/harness/database-locks.ts';
import { setUpPaymentsServer } from '../../../../../test/harness/payments-server.ts';

const server = await setUpPaymentsServer();

async function deleteUser(user) {
  await requestSignInCode(user.client, { email: user.email });
  await deleteAccount(user.client, { code: server.getSignInCode(user.email) });
}

/** Starts each of `requests` once the previous one waits for a lock, then releases the row. Returns their results. */
async function runWhileRowIsLocked(tableName, key, requests) {
  const blocker = await server.database.transaction();
  await blocker(tableName).where(key).forUpdate();
  const results = [];
  try {
    for (const sendRequest of requests) {
      results.push(sendRequest().catch((error) => error));
      await waitForBlockedQueries(server, results.length);
    }
  } finally {
    await blocker.rollback();
  }
  return Promise.all(results);
}

/** Deletion detaches the user's uploads just before it deletes the user, so a lock on one pauses it there. */
async function insertUpload(user) {
  const path = '/uploads/photos/example.jpg';
  await server.database('uploads').insert({ path, user_id: user.id, purpose: 'photo', created_at: server.clock.now() });
  return { path };
}

test("a payment during its payer's deletion is refused", async () => {
  const merchant = await createMerchant(server);
  const payer = await server.createMember();

  const [, paymentResult] = await runWhileRowIsLocked('uploads', await insertUpload(payer), [
    () => deleteUser(payer),
    () => payMerchant(payer, merchant),
  ]);

  expect(paymentResult).toMatchObject({ code: 'account_deleted' });
});

test("a payment that started before its payer's deletion succeeds anonymously", async () => {
  const merchant = await createMerchant(server);
  const payer = await server.createMember();

  await runWhileRowIsLocked('businesses', { id: merchant.business.id }, [
    () => payMerchant(payer, merchant),
    () => deleteUser(payer),
  ]);

  expect(await server.database('transactions')).toMatchObject([
    { status: 'succeeded', user_id: null, idempotency_key: null },
  ]);
});

test("a payment during its payee's deletion is refused", async () => {
  const merchant = await createMerchant(server);
  const payer = await server.createMember();
  await payMerchant(payer, merchant);

  const [, paymentResult] = await runWhileRowIsLocked('uploads', await insertUpload(merchant.owner), [
    () => deleteUser(merchant.owner),
    () => payMerchant(payer, merchant),
  ]);

  expect(paymentResult).toMatchObject({ code: 'merchant_not_accepting' });
});

test("a deal created during its owner's deletion is not left for the next owner", async () => {
  const { owner, business } = await createMerchant(server);
  const dates = { startsOn: '2099-01-01', endsOn: '2099-01-02' };
  const deal = { ...dates, title: 'Tea', description: 'Free tea.', code: null, photo: null, isPublished: true };

  await runWhileRowIsLocked('uploads', await insertUpload(owner), [
    () => deleteUser(owner),
    () => createDeal(owner.client, business.id, deal),
  ]);

  expect(await server.database('deals')).toEqual([]);
});

test("the approval of a payout change does not deadlock with its owner's deletion", async () => {
  const { owner, admin, businessId } = await createApprovedOwner(server);
  const { changes } = await submitListingChange(owner.client, businessId, { kind: 'payout', values: PAYOUT_DETAILS });

  const results = await runWhileRowIsLocked('listing_changes', { id: changes[0].id }, [
    () => approveListingChange(admin.client, changes[0].id),
    () => deleteUser(owner),
  ]);

  expect(results.map((result) => result?.code)).not.toContain('database_unavailable');
});
