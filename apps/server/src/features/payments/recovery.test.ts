import { randomUUID } from 'node:crypto';
import { listAdminTransactions, requestReconciliation } from '@halal/contracts/admin-transactions';
import { createPayment, getTransaction } from '@halal/contracts/payments';
import { HOUR_MS, MINUTE_MS } from '@halal/domain/time';
import { beforeEach, describe, expect, test, vi } from 'vitest';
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
import { createHttpPaymentProvider } from '../../infrastructure/http-payment-provider.ts';
import { prepareTransaction } from './pending-transactions.ts';
import { getChargeExpiryTime } from './rows.ts';

const server = await setUpPaymentsServer();
const backend = server.paymentBackend;
let member;
let merchant;

beforeEach(async () => {
  member = await server.createMember();
  merchant = await createMerchant(server);
});

async function getStatus(payment) {
  return (await getTransaction(member.client, payment.id)).status;
}

/** Returns a pending payment that the backend has charged, and the callback that it has not yet delivered. */
async function createUnconfirmedPayment() {
  backend.setBehavior({ callbacks: 'hold', responses: 'pending' });
  const payment = await payMerchant(member, merchant, 1240);
  backend.setBehavior({});
  return { payment, callback: backend.takeHeldCallbacks()[0] };
}

/** Leaves the state of a server that crashed between the commit and the charge. */
async function commitPendingPayment() {
  const request = {
    type: 'payment',
    userId: member.id,
    idempotencyKey: 'key',
    qrCode: merchant.code,
    amountMinor: 1240,
  };
  return (await prepareTransaction(server.context, request)).row;
}

describe('callbacks', () => {
  test('a callback before charge returns is not undone by the pending response', async () => {
    backend.setBehavior({ callbacks: 'send', responses: 'pending' });

    expect(await payMerchant(member, merchant)).toMatchObject({ status: 'succeeded', pointsAwarded: 12 });
  });

  test('a repeated callback takes effect once', async () => {
    const { callback } = await createUnconfirmedPayment();

    const statuses = await Promise.all([1, 2, 3].map(() => backend.postCallback(callback)));

    expect(statuses).toEqual([204, 204, 204]);
    expect(await getPointsBalance(member)).toBe(12);
    expect(await listNotificationTitles(member)).toEqual(['Payment sent']);
  });

  test('a forged callback is refused', async () => {
    const { payment, callback } = await createUnconfirmedPayment();

    expect(await backend.postCallback(callback, { secret: `whsec_${'A'.repeat(32)}` })).toBe(401);
    expect(await getStatus(payment)).toBe('pending');
  });

  test('an unsigned callback is refused', async () => {
    const { callback } = await createUnconfirmedPayment();
    const request = { method: 'POST', path: '/callbacks/payments', body: { type: 'charge.updated', data: callback } };

    await expect(server.guestClient.send(request)).rejects.toMatchObject({ status: 401, code: 'invalid_signature' });
  });

  test('a callback with a stale signature is refused', async () => {
    const { payment, callback } = await createUnconfirmedPayment();

    expect(await backend.postCallback(callback, { signedAt: new Date(Date.now() - 6 * MINUTE_MS) })).toBe(401);
    expect(await getStatus(payment)).toBe('pending');
  });

  test.each([{ amountMinor: 1241 }, { currency: 'EUR' }, { processorRef: 'ch_other' }])(
    'a callback with a wrong %j is refused',
    async (wrongFields) => {
      const { payment, callback } = await createUnconfirmedPayment();

      expect(await backend.postCallback({ ...callback, ...wrongFields })).toBe(409);
      expect(await getStatus(payment)).toBe('pending');
    },
  );

  test('a callback with an unknown reference answers 404', async () => {
    const { callback } = await createUnconfirmedPayment();

    expect(await backend.postCallback({ ...callback, reference: randomUUID() })).toBe(404);
  });

  test.each(['pending', 'declined', 'expired'])('a late callback with status=%s leaves a success', async (status) => {
    const payment = await payMerchant(member, merchant);

    await backend.postCallback({ ...server.findCharge(payment.id), status });

    expect(await getStatus(payment)).toBe('succeeded');
  });

  test("a refund's callback before the success's ends as refunded", async () => {
    const { payment, callback } = await createUnconfirmedPayment();

    await backend.setChargeStatus(payment.id, 'refunded');
    await backend.postCallback(callback);

    expect(await getStatus(payment)).toBe('refunded');
    expect(await getPointsBalance(member)).toBe(0);
  });

  test('a pending payment of a deleted user finishes without points', async () => {
    const { callback } = await createUnconfirmedPayment();
    await server.database('users').where({ id: member.id }).delete();

    await backend.postCallback(callback);

    expect(await server.database('transactions')).toMatchObject([
      { status: 'succeeded', user_id: null, points_awarded: 0 },
    ]);
  });
});

describe('reconciliation', () => {
  test('it recovers a lost callback without charging again', async () => {
    const { payment } = await createUnconfirmedPayment();
    const charge = vi.spyOn(server.context.paymentProvider, 'charge');

    await server.reconcileAfter(MINUTE_MS);

    expect(await getStatus(payment)).toBe('succeeded');
    expect(charge).not.toHaveBeenCalled();
  });

  test('a timeout leaves a payment pending', async () => {
    const provider = createHttpPaymentProvider({ ...server.context.config, PAYMENT_BACKEND_TIMEOUT_MS: 100 });
    vi.spyOn(server.context.paymentProvider, 'charge').mockImplementation(provider.charge);
    backend.setBehavior({ callbacks: 'drop', responses: 'timeout' });

    expect((await payMerchant(member, merchant)).status).toBe('pending');
  });

  test.each(['reset', 'gatewayError'])('responses=%s leaves a payment pending', async (responses) => {
    backend.setBehavior({ callbacks: 'drop', responses });

    expect((await payMerchant(member, merchant)).status).toBe('pending');
  });

  test('after a crash before the charge, a retry finds the payment and does not charge', async () => {
    const row = await commitPendingPayment();

    const payment = await createPayment(member.client, { qrCode: merchant.code, amountMinor: 1240 }, 'key');

    expect(payment).toMatchObject({ id: row.id, status: 'pending' });
    expect(server.findCharge(row.id)).toBeUndefined();
  });

  test('after a crash before the charge, the payment fails only once it has expired', async () => {
    const row = await commitPendingPayment();

    await server.reconcileAfter(14 * MINUTE_MS);
    expect(await getStatus(row)).toBe('pending');
    await server.reconcileAfter(2 * MINUTE_MS);

    expect(await getTransaction(member.client, row.id)).toMatchObject({ status: 'failed', failureReason: 'expired' });
    expect(server.findCharge(row.id)).toBeUndefined();
  });

  test('after a crash following the charge, the payment succeeds', async () => {
    backend.setBehavior({ callbacks: 'drop' });
    const row = await commitPendingPayment();
    await server.context.paymentProvider.charge(1240, 'GBP', row.id, getChargeExpiryTime(row));

    await server.reconcileAfter(MINUTE_MS);

    expect(await getStatus(row)).toBe('succeeded');
  });

  test('an abandoned checkout expires', async () => {
    backend.setBehavior({ callbacks: 'drop' });
    const payment = await payMerchant(member, merchant, 1277);

    await server.reconcileAfter(16 * MINUTE_MS);

    expect(await getTransaction(member.client, payment.id)).toMatchObject({
      failureReason: 'expired',
      checkoutUrl: null,
    });
  });

  test('a payment stays pending past its expiry while the backend is down, and is listed as stale', async () => {
    const admin = await server.createAdmin();
    const { payment } = await createUnconfirmedPayment();
    backend.setBehavior({ responses: 'unavailable' });

    await server.reconcileAfter(HOUR_MS);
    const { items } = await listAdminTransactions(admin.client, { status: 'stale' });
    backend.setBehavior({});
    await server.reconcileAfter(MINUTE_MS);

    expect(items).toMatchObject([{ id: payment.id, status: 'pending', isStale: true }]);
    expect(await getStatus(payment)).toBe('succeeded');
  });

  test('one run reconciles more transactions than a batch holds', async () => {
    backend.setBehavior({ callbacks: 'drop', responses: 'pending' });
    await Promise.all(Array.from({ length: 12 }, () => payMerchant(member, merchant, 100)));

    await server.reconcileAfter(MINUTE_MS);

    expect(await getPointsBalance(member)).toBe(12);
  });

  test('a failed payment is rechecked once', async () => {
    await payMerchant(member, merchant, 1213);
    const getChargeStatus = vi.spyOn(server.context.paymentProvider, 'getChargeStatus');

    await server.reconcileAfter(2 * HOUR_MS);
    await server.reconcileAfter(2 * HOUR_MS);

    expect(getChargeStatus).toHaveBeenCalledOnce();
  });

  test("an administrator's reconciliation finds a chargeback whose callback was lost", async () => {
    const admin = await server.createAdmin();
    const payment = await payMerchant(member, merchant);
    backend.setBehavior({ callbacks: 'drop' });
    await backend.setChargeStatus(payment.id, 'refunded');

    expect(await requestReconciliation(admin.client, payment.id)).toMatchObject({ refund: { reason: 'chargeback' } });
  });
});

describe('success after failure', () => {
  test('the payment stays failed and is refunded, without points or a settlement line', async () => {
    const payment = await payMerchant(member, merchant, 1213);

    await backend.setChargeStatus(payment.id, 'succeeded');
    await server.reconcileAfter(MINUTE_MS);

    expect(await getTransaction(member.client, payment.id)).toMatchObject({
      status: 'failed',
      refund: { reason: 'lateSuccess', refundedAt: expect.any(String) },
    });
    expect(server.findCharge(payment.id).status).toBe('refunded');
    expect(await getPointsBalance(member)).toBe(0);
    expect(await server.database('settlement_lines')).toEqual([]);
  });

  test('a donation adds nothing to its cause', async () => {
    const donation = await donateToCause(member, await createActiveCause(server), 2013);

    await backend.setChargeStatus(donation.id, 'succeeded');
    await server.reconcileAfter(MINUTE_MS);

    expect(await server.database('causes')).toMatchObject([{ raised_minor: 0, donation_count: 0 }]);
  });

  test('the payer and the administrators are each told once', async () => {
    const admin = await server.createAdmin();
    const payment = await payMerchant(member, merchant, 1213);
    backend.setBehavior({ callbacks: 'repeat' });

    await backend.setChargeStatus(payment.id, 'succeeded');
    await server.runQueuedJobs();

    expect(await listNotificationTitles(member)).toEqual(["We're returning your money", 'Payment declined']);
    expect(await listNotificationTitles(admin)).toEqual(['A failed payment was charged']);
    expect(server.mailbox.listMessages(admin.email)).toMatchObject([{ text: expect.stringContaining(payment.id) }]);
  });

  test('it is refunded even when its callback is lost', async () => {
    const payment = await payMerchant(member, merchant, 1213);
    backend.setBehavior({ callbacks: 'drop' });
    await backend.setChargeStatus(payment.id, 'succeeded');

    await server.reconcileAfter(2 * HOUR_MS);

    expect(server.findCharge(payment.id).status).toBe('refunded');
  });
});
