import { deleteAccount, downloadPersonalData } from '@halal/contracts/account';
import { markSettlementPaid } from '@halal/contracts/admin-settlements';
import { getCurrentUser, requestSignInCode } from '@halal/contracts/auth';
import { sendFeedback } from '@halal/contracts/feedback';
import { editListing, submitListingChange } from '@halal/contracts/listings';
import { createRecommendation } from '@halal/contracts/recommendations';
import { getThumbnailPath } from '@halal/contracts/uploads';
import { DAY_MS } from '@halal/domain/time';
import { describe, expect, test } from 'vitest';
import { deleteUserAccount } from '../../../../../test/factories/account.ts';
import {
  createApplication,
  createApprovedOwner,
  createPhoto,
  PAYOUT_DETAILS,
} from '../../../../../test/factories/applications.ts';
import { createDeal, LONDON } from '../../../../../test/factories/businesses.ts';
import {
  createActiveCause,
  createMerchant,
  donateToCause,
  payMerchant,
} from '../../../../../test/factories/payments.ts';
import { sendChanges, sendVisit } from '../../../../../test/factories/saved-places.ts';
import { setUpTestServer } from '../../../../../test/harness/vitest-server.ts';
import { closeEndedSettlements } from '../settlements/periods.ts';
import { attachUploads } from '../uploads/service.ts';

const server = await setUpTestServer();

const PENDING_AMOUNT_MINOR = 1277;

async function deleteWithFreshCode(user) {
  await deleteUserAccount(server, user);
  await server.runQueuedJobs();
}

/** A member who has used every feature. */
async function createActiveMember() {
  const member = await server.createMember({ display_name: 'Amina Rahman' });
  const merchant = await createMerchant(server);
  await sendChanges(server, member, [{ businessId: merchant.business.id, favorite: true }]);
  await sendVisit(server, member, merchant.business);
  await payMerchant(member, merchant, 1240);
  await donateToCause(member, await createActiveCause(server), 2000);
  await sendFeedback(member.client, { topic: 'idea', message: 'Please add prayer times.' });
  await createRecommendation(member.client, {
    name: 'Noor Bakery',
    category: 'cafe',
    halalClaim: 'declared',
    position: LONDON,
    photo: await createPhoto(member),
  });
  await createApplication(member);
  return member;
}

async function createPayableOwner() {
  const approval = await createApprovedOwner(server);
  const { code } = await server.database('merchant_codes').where({ business_id: approval.businessId }).first();
  return { ...approval, code };
}

async function findTablesContaining(texts) {
  const tableNames = await server.database('pg_tables').where({ schemaname: 'public' }).pluck('tablename');
  const matchingTables = [];
  for (const tableName of tableNames) {
    const content = JSON.stringify(await server.database(tableName));
    if (texts.some((text) => content.includes(text))) matchingTables.push(tableName);
  }
  return matchingTables;
}

describe('account deletion', () => {
  test('a wrong code deletes nothing', async () => {
    const member = await server.createMember();
    await requestSignInCode(member.client, { email: member.email });
    const code = server.getSignInCode(member.email) === '000000' ? '000001' : '000000';

    await expect(deleteAccount(member.client, { code })).rejects.toMatchObject({ code: 'code_incorrect' });
    await expect(getCurrentUser(member.client)).resolves.toMatchObject({ id: member.id });
  });

  test('the code of another address is refused', async () => {
    const member = await server.createMember();
    await requestSignInCode(server.guestClient, { email: 'other@example.com' });

    const deletion = deleteAccount(member.client, { code: server.getSignInCode('other@example.com') });

    await expect(deletion).rejects.toMatchObject({ code: 'code_expired' });
  });

  test("no table keeps the member's id, address, name or writing", async () => {
    const member = await createActiveMember();

    await deleteWithFreshCode(member);

    const personalTexts = [member.id, member.email, 'Amina Rahman', 'prayer times', 'Noor Bakery', 'Saffron House'];
    expect(await findTablesContaining(personalTexts)).toEqual([]);
  });

  test("no table keeps an owner's id, address or account holder", async () => {
    const { owner, businessId } = await createApprovedOwner(server);
    await submitListingChange(owner.client, businessId, { kind: 'payout', values: PAYOUT_DETAILS });

    await deleteWithFreshCode(owner);

    expect(await findTablesContaining([owner.id, owner.email, PAYOUT_DETAILS.accountHolder])).toEqual([]);
  });

  test('uploaded files and their thumbnails are deleted', async () => {
    const member = await createActiveMember();
    const paths = await server.database('uploads').pluck('path');

    await deleteWithFreshCode(member);

    const keys = paths.flatMap((path) => [path, getThumbnailPath(path)]);
    expect(await Promise.all(keys.map((key) => server.context.fileStorage.readFile(key)))).toEqual([
      null,
      null,
      null,
      null,
    ]);
  });

  test("a listing's photo stays, without its uploader", async () => {
    const { owner, businessId } = await createApprovedOwner(server);
    const path = await createPhoto(owner);
    await editListing(owner.client, businessId, { photos: [path] });

    await deleteWithFreshCode(owner);

    expect(await server.database('uploads')).toMatchObject([{ path, user_id: null }]);
    expect(await server.context.fileStorage.readFile(path)).not.toBeNull();
  });

  test("a cause's photo outlives the administrator who uploaded it", async () => {
    const admin = await server.createAdmin();
    const photo = await createPhoto(admin);
    await attachUploads(server.database, admin.id, [photo]);
    await createActiveCause(server, { photo });

    await deleteWithFreshCode(admin);

    expect(await server.context.fileStorage.readFile(photo)).not.toBeNull();
  });

  test('transactions keep their amounts without a user', async () => {
    const member = await createActiveMember();

    await deleteWithFreshCode(member);

    expect(await server.database('transactions').orderBy('amount_minor')).toMatchObject([
      { amount_minor: 1240, status: 'succeeded', user_id: null, idempotency_key: null },
      { amount_minor: 2000, status: 'succeeded', user_id: null, idempotency_key: null },
    ]);
  });

  test('a pending payment succeeds later without points', async () => {
    const member = await server.createMember();
    const payment = await payMerchant(member, await createMerchant(server), PENDING_AMOUNT_MINOR);
    await deleteWithFreshCode(member);

    await server.paymentBackend.setChargeStatus(payment.id, 'succeeded');

    expect(await server.database('transactions')).toMatchObject([{ status: 'succeeded', points_awarded: 0 }]);
  });

  test('payments that are confirmed during the deletion all succeed', async () => {
    const member = await server.createMember();
    const merchant = await createMerchant(server);
    const payments = await Promise.all([1, 2, 3, 4].map(() => payMerchant(member, merchant, PENDING_AMOUNT_MINOR)));
    await requestSignInCode(member.client, { email: member.email });

    await Promise.all([
      deleteAccount(member.client, { code: server.getSignInCode(member.email) }),
      ...payments.map((payment) => server.paymentBackend.setChargeStatus(payment.id, 'succeeded')),
    ]);

    expect(await server.database('transactions').distinct('status', 'user_id')).toEqual([
      { status: 'succeeded', user_id: null },
    ]);
  });

  test("an owner's listing stays without an owner, payments or deals", async () => {
    const { owner, business } = await createMerchant(server);
    await createDeal(server, business);

    await deleteWithFreshCode(owner);

    expect(await server.database('businesses')).toMatchObject([
      { status: 'approved', owner_id: null, accepts_payments: false },
    ]);
    expect(await server.database('deals')).toEqual([]);
  });

  test('payout details are erased at once when nothing is owed', async () => {
    const { owner } = await createApprovedOwner(server);

    await deleteWithFreshCode(owner);

    expect(await server.database('payees').pluck('encrypted_payout_details')).toEqual([null]);
  });

  test('payout details are kept until the last settlement is paid', async () => {
    const merchant = await createPayableOwner();
    await payMerchant(await server.createMember(), merchant);
    await deleteWithFreshCode(merchant.owner);
    server.clock.advanceTime(8 * DAY_MS);
    await closeEndedSettlements(server.context);
    expect(await server.database('payees').pluck('encrypted_payout_details')).toEqual([expect.any(String)]);

    const settlement = await server.database('settlements').first();
    await markSettlementPaid((await server.createAdmin()).client, settlement.id, { bankReference: 'FP-1' });

    expect(await server.database('payees').pluck('encrypted_payout_details')).toEqual([null]);
  });
});

describe('data export', () => {
  test('it answers 401 without a token', async () => {
    await expect(downloadPersonalData(server.guestClient)).rejects.toMatchObject({ status: 401 });
  });

  test('it holds what the member did in each feature', async () => {
    const member = await createActiveMember();

    expect(JSON.parse(await downloadPersonalData(member.client))).toMatchObject({
      profile: { email: member.email, displayName: 'Amina Rahman', pointsBalance: 27 },
      savedPlaces: [{ businessName: 'Olive Grill', favorite: true }],
      visits: [{ businessName: 'Olive Grill' }],
      points: expect.arrayContaining([expect.objectContaining({ reason: 'payment', delta: 12 })]),
      transactions: [{ businessName: 'Olive Grill', amountMinor: 1240 }, { causeTitle: 'Winter food parcels' }],
      feedback: [{ message: 'Please add prayer times.' }],
      recommendations: [{ name: 'Noor Bakery' }],
      applications: [{ details: { name: 'Saffron House' } }],
      uploads: [{ purpose: 'photo' }, { purpose: 'evidence' }],
    });
  });

  test('it holds nothing of other users', async () => {
    await createActiveMember();
    const newMember = await server.createMember();

    const personalData = JSON.parse(await downloadPersonalData(newMember.client));

    const filledSections = Object.keys(personalData).filter(
      (name) => Array.isArray(personalData[name]) && personalData[name].length > 0,
    );
    expect(filledSections).toEqual(['sessions']);
  });

  test("an owner's payout account appears only masked", async () => {
    const { owner, businessId } = await createApprovedOwner(server);
    await submitListingChange(owner.client, businessId, { kind: 'payout', values: PAYOUT_DETAILS });

    const text = await downloadPersonalData(owner.client);

    expect(JSON.parse(text).payoutAccounts).toMatchObject([{ maskedAccountNumber: '•••• 6819' }]);
    expect(text).not.toContain(PAYOUT_DETAILS.accountNumber);
  });

  test("an owner's export does not identify who paid", async () => {
    const merchant = await createMerchant(server);
    const payer = await server.createMember();
    await payMerchant(payer, merchant);

    const text = await downloadPersonalData(merchant.owner.client);

    expect(JSON.parse(text).settlements).toMatchObject([{ grossMinor: 1240 }]);
    expect(text).not.toContain(payer.id);
  });
});
