import { listAdminTransactions, refundTransaction } from '@halal/contracts/admin-transactions';
import { getCause, getContributions } from '@halal/contracts/causes';
import { getTransaction, refundPayment } from '@halal/contracts/payments';
import { MINUTE_MS } from '@halal/domain/time';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  createActiveCause,
  createMerchant,
  donateToCause,
  payMerchant,
} from '../../../../../test/factories/payments.ts';
import {
  getPointsBalance,
  listNotificationTitles,
  setUpPaymentsServer,
} from '../../../../../test/harness/payments-server.ts';
import { listBadges } from '../rewards/badges.ts';
import { reversePoints } from '../rewards/points.ts';

const server = await setUpPaymentsServer();
const backend = server.paymentBackend;
let admin;
let member;
let merchant;
let payment;

beforeEach(async () => {
  admin = await server.createAdmin();
  member = await server.createMember();
  merchant = await createMerchant(server);
  payment = await payMerchant(member, merchant, 1240);
});

function refundAsOwner(transactionId = payment.id) {
  return refundPayment(merchant.owner.client, merchant.business.id, transactionId);
}

describe("owner's refund", () => {
  test('it returns the money and reverses the points', async () => {
    expect(await refundAsOwner()).toMatchObject({ status: 'refunded', refund: { reason: 'owner' } });

    expect(server.findCharge(payment.id).status).toBe('refunded');
    expect(await getPointsBalance(member)).toBe(0);
  });

  test('it withdraws the trend event and notifies the payer', async () => {
    await refundAsOwner();

    expect(await server.database('trend_events')).toMatchObject([{ is_withdrawn: true }]);
    expect(await listNotificationTitles(member)).toEqual(['Payment refunded', 'Payment sent']);
  });

  test('concurrent refunds take effect once', async () => {
    await payMerchant(member, merchant, 3000);

    await Promise.all(Array.from({ length: 10 }, () => refundAsOwner()));

    expect(await getPointsBalance(member)).toBe(30);
    expect(await server.database('settlement_lines').where({ kind: 'refund' })).toMatchObject([{ gross_minor: -1240 }]);
  });

  test('with too few points left, the balance stops at zero', async () => {
    const deduction = { userId: member.id, referenceId: merchant.business.id, points: 7, description: 'Deduction' };
    await server.database.transaction((transaction) => reversePoints(server.context, transaction, deduction));

    await refundAsOwner();

    expect(await getPointsBalance(member)).toBe(0);
    expect(await server.database('points_entries').where({ reference_id: payment.id, reason: 'refund' })).toMatchObject(
      [{ delta: -5 }],
    );
  });

  test('it is final only when the backend confirms', async () => {
    backend.setBehavior({ callbacks: 'hold', responses: 'pending' });

    expect(await refundAsOwner()).toMatchObject({ status: 'succeeded', refund: { refundedAt: null } });
    expect(await getPointsBalance(member)).toBe(12);
    await backend.postCallback(backend.takeHeldCallbacks()[0]);

    expect((await getTransaction(member.client, payment.id)).status).toBe('refunded');
  });

  test.each(['unavailable', 'reset'])('after responses=%s, reconciliation completes it', async (responses) => {
    backend.setBehavior({ callbacks: 'drop', responses });
    expect((await refundAsOwner()).status).toBe('succeeded');
    backend.setBehavior({ callbacks: 'drop' });

    await server.reconcileAfter(MINUTE_MS);

    expect((await getTransaction(member.client, payment.id)).status).toBe('refunded');
  });

  test.each([1213, 1277])('an uncharged payment of %i is not refundable', async (amountMinor) => {
    const { id } = await payMerchant(member, merchant, amountMinor);

    await expect(refundAsOwner(id)).rejects.toMatchObject({ status: 409, code: 'not_refundable' });
  });

  test("another business's payment answers 404", async () => {
    const { id } = await payMerchant(member, await createMerchant(server));

    await expect(refundAsOwner(id)).rejects.toMatchObject({ status: 404 });
  });

  test('a donation answers 404 to an owner who was never paid', async () => {
    const { id } = await donateToCause(member, await createActiveCause(server));
    const { owner, business } = await createMerchant(server);

    await expect(refundPayment(owner.client, business.id, id)).rejects.toMatchObject({ status: 404 });
  });

  test("the previous owner's payment answers 404 to a new owner", async () => {
    const newOwner = await server.createMember();
    await server.database('businesses').update({ owner_id: newOwner.id });
    await payMerchant(member, merchant);

    await expect(refundPayment(newOwner.client, merchant.business.id, payment.id)).rejects.toMatchObject({
      status: 404,
    });
  });
});

describe("administrator's refund", () => {
  test('of a donation, it reverses the cause total, the contributions and the badge progress', async () => {
    const cause = await createActiveCause(server);
    const donation = await donateToCause(member, cause);

    await refundTransaction(admin.client, donation.id);

    expect(await getCause(member.client, cause.id)).toMatchObject({ raisedMinor: 0, donationCount: 0 });
    expect(await getContributions(member.client)).toMatchObject({ totalMinor: 0, causeCount: 0 });
    expect(await listBadges(server.database, member.id)).toContainEqual(
      expect.objectContaining({ key: 'communityGiver', progress: 0 }),
    );
  });

  test('the second of two administrators is told, and only the first is audited', async () => {
    const clients = [admin.client, (await server.createAdmin()).client];

    const results = await Promise.allSettled(clients.map((client) => refundTransaction(client, payment.id)));

    expect(results.flatMap((result) => result.reason?.code ?? [])).toEqual(['already_decided']);
    expect(await server.database('audit_entries')).toMatchObject([{ action: 'transaction.refund' }]);
  });

  test('a refused refund is not audited', async () => {
    const { id } = await payMerchant(member, merchant, 1213);

    await expect(refundTransaction(admin.client, id)).rejects.toMatchObject({ code: 'not_refundable' });
    expect(await server.database('audit_entries')).toEqual([]);
  });
});

test('a chargeback reverses a payment like a refund', async () => {
  await backend.setChargeStatus(payment.id, 'refunded');

  expect(await getTransaction(member.client, payment.id)).toMatchObject({
    status: 'refunded',
    refund: { reason: 'chargeback' },
  });
  expect(await getPointsBalance(member)).toBe(0);
});

describe("administrator's search", () => {
  async function listIds(query) {
    return (await listAdminTransactions(admin.client, query)).items.map(({ id }) => id);
  }

  beforeEach(() => payMerchant(member, merchant, 1213));

  test('it finds a transaction by id', async () => {
    expect(await listIds({ search: payment.id })).toEqual([payment.id]);
  });

  test('it finds a payment by confirmation code, in any case', async () => {
    expect(await listIds({ search: payment.confirmationCode.toLowerCase() })).toEqual([payment.id]);
  });

  test('it treats a wildcard as text', async () => {
    expect(await listIds({ search: '%' })).toEqual([]);
  });

  test('it filters by status', async () => {
    expect(await listIds({ status: 'succeeded' })).toEqual([payment.id]);
  });

  test('it lists the refunds that the backend has not confirmed', async () => {
    backend.setBehavior({ responses: 'unavailable' });
    await refundAsOwner();

    expect(await listIds({ status: 'refundPending' })).toEqual([payment.id]);
  });
});
