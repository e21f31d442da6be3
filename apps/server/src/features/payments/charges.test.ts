import { listCauses } from '@halal/contracts/causes';
import { createDonation, createPayment, getTransaction, getTransactionByKey } from '@halal/contracts/payments';
import { listTransactions } from '@halal/contracts/transactions';
import { buildQrPayload, formatMerchantCode } from '@halal/domain/merchant-codes';
import { SECOND_MS } from '@halal/domain/time';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { LONDON } from '../../../../../test/factories/businesses.ts';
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
import * as codes from '../merchant-codes/codes.ts';
import { listBadges } from '../rewards/badges.ts';

const server = await setUpPaymentsServer();
let member;
let merchant;

beforeEach(async () => {
  member = await server.createMember();
  merchant = await createMerchant(server);
});

function payWithKey(idempotencyKey, amountMinor = 1240, payer = member) {
  return createPayment(payer.client, { qrCode: merchant.code, amountMinor }, idempotencyKey);
}

async function getBadgeProgress(badgeKey) {
  return (await listBadges(server.database, member.id)).find(({ key }) => key === badgeKey).progress;
}

describe('payment', () => {
  test('a payment of 12.40 succeeds and earns 12 points', async () => {
    const payment = await payMerchant(member, merchant, 1240);

    expect(payment).toMatchObject({ status: 'succeeded', pointsAwarded: 12, business: { name: 'Olive Grill' } });
    expect(await getPointsBalance(member)).toBe(12);
  });

  test('a success writes a settlement line, a trend event and a notification', async () => {
    const payment = await payMerchant(member, merchant, 1240);

    expect(await server.database('settlement_lines')).toMatchObject([{ transaction_id: payment.id, fee_minor: 31 }]);
    expect(await server.database('trend_events')).toMatchObject([{ kind: 'payment', reference_id: payment.id }]);
    expect(await listNotificationTitles(member)).toEqual(['Payment sent']);
  });

  test.each([buildQrPayload, formatMerchantCode])('qrCode may come from %o', async (encodeCode) => {
    await expect(payMerchant(member, { code: encodeCode(merchant.code) })).resolves.toMatchObject({
      status: 'succeeded',
    });
  });

  test('a declined payment fails without points', async () => {
    const payment = await payMerchant(member, merchant, 1213);

    expect(payment).toMatchObject({ status: 'failed', failureReason: 'declined', confirmationCode: null });
    expect(await getPointsBalance(member)).toBe(0);
  });

  test('a slow payment is pending until the backend confirms it', async () => {
    const payment = await payMerchant(member, merchant, 1231);
    expect(payment.status).toBe('pending');

    server.clock.advanceTime(45 * SECOND_MS);
    await server.paymentBackend.runBackgroundTasks();

    expect((await getTransaction(member.client, payment.id)).status).toBe('succeeded');
  });

  test.each([
    ['approve', 'succeeded'],
    ['decline', 'failed'],
  ])('decision=%s on the checkout page ends as %s', async (decision, status) => {
    const payment = await payMerchant(member, merchant, 1277);

    await fetch(payment.checkoutUrl, { method: 'POST', body: new URLSearchParams({ decision }) });

    expect(await getTransaction(member.client, payment.id)).toMatchObject({ status, checkoutUrl: null });
  });

  test('an owner earns neither points nor score at their own business', async () => {
    await payMerchant(merchant.owner, merchant);

    expect(await getPointsBalance(merchant.owner)).toBe(0);
    expect(await server.database('trend_events')).toEqual([]);
  });

  test.each([
    ['2027-01-08T14:59:00Z', 0],
    ['2027-01-08T15:00:00Z', 1],
  ])('a payment in Tokyo at %s gives Weekend Warrior progress %i', async (time, expectedProgress) => {
    server.clock.setTime(time);
    member = await server.createMember();

    await payMerchant(member, await createMerchant(server, { lat: 35.68, lng: 139.69 }));

    expect(await getBadgeProgress('weekendWarrior')).toBe(expectedProgress);
  });

  test('a confirmation code that the business already has today is not reused', async () => {
    server.clock.setTime(server.clock.now());
    const firstPayment = await payMerchant(member, merchant);
    vi.spyOn(codes, 'generateCode').mockReturnValueOnce(firstPayment.confirmationCode).mockReturnValueOnce('NEXT');

    expect((await payMerchant(member, merchant)).confirmationCode).toBe('NEXT');
  });

  test.each([{ accepts_payments: false }, { status: 'suspended' }, { status: 'pending' }, { owner_id: null }])(
    'a business with %j cannot be paid, and no transaction is created',
    async (columns) => {
      const payment = payMerchant(member, await createMerchant(server, columns));

      await expect(payment).rejects.toMatchObject({ status: 409, code: 'merchant_not_accepting' });
      expect(await server.database('transactions')).toEqual([]);
    },
  );

  test("another user's payment answers 404", async () => {
    const payment = await payMerchant(member, merchant);

    await expect(getTransaction(merchant.owner.client, payment.id)).rejects.toMatchObject({ status: 404 });
  });

  test('no response, log or row links a position to a transaction', async () => {
    const body = { qrCode: merchant.code, amountMinor: 1240, ...LONDON };
    const response = await member.client.send({ method: 'POST', path: '/payments', body, query: LONDON });

    const rows = await server.database('transactions');
    expect(JSON.stringify([await response.json(), rows, server.logLines])).not.toMatch(
      /"(lat|lng)\b|51\.515\b|-0\.072/,
    );
  });
});

describe('amount limits', () => {
  test.each([50, 500_000])('amountMinor=%i is accepted', async (amountMinor) => {
    expect((await payMerchant(member, merchant, amountMinor)).status).toBe('succeeded');
  });

  test.each([49, 500_001])('amountMinor=%i is refused for a payment', async (amountMinor) => {
    await expect(payMerchant(member, merchant, amountMinor)).rejects.toMatchObject({ code: 'amount_out_of_range' });
  });

  test.each([49, 500_001])('amountMinor=%i is refused for a donation', async (amountMinor) => {
    const donation = donateToCause(member, await createActiveCause(server), amountMinor);

    await expect(donation).rejects.toMatchObject({ code: 'amount_out_of_range' });
  });

  test.each([12.4, -1240, '1240', null, 1e21])('amountMinor=%j answers 400', async (amountMinor) => {
    await expect(payMerchant(member, merchant, amountMinor)).rejects.toMatchObject({ status: 400 });
  });
});

describe('idempotency', () => {
  test('20 concurrent requests with one key charge once', async () => {
    const charge = vi.spyOn(server.context.paymentProvider, 'charge');

    const payments = await Promise.all(Array.from({ length: 20 }, () => payWithKey('key')));

    expect(new Set(payments.map((payment) => payment.id)).size).toBe(1);
    expect(charge).toHaveBeenCalledOnce();
    expect(await getPointsBalance(member)).toBe(12);
  });

  test('a key with another amount answers 409', async () => {
    await payWithKey('key', 1240);

    await expect(payWithKey('key', 1250)).rejects.toMatchObject({ status: 409, code: 'idempotency_key_reused' });
  });

  test("a payment's key on a donation answers 409", async () => {
    await payWithKey('key', 1240);
    const body = { causeId: (await createActiveCause(server)).id, amountMinor: 1240 };

    await expect(createDonation(member.client, body, 'key')).rejects.toMatchObject({ code: 'idempotency_key_reused' });
  });

  test('two users may use the same key', async () => {
    const payment = await payWithKey('key');

    expect((await payWithKey('key', 1240, await server.createMember())).id).not.toBe(payment.id);
  });

  test('a retry returns its payment after the merchant has paused payments', async () => {
    const payment = await payWithKey('key');
    await server.database('businesses').update({ accepts_payments: false });

    expect(await payWithKey('key')).toEqual(payment);
  });

  test('each request without a key is a new payment', async () => {
    const request = { method: 'POST', path: '/payments', body: { qrCode: merchant.code, amountMinor: 1240 } };

    await member.client.send(request);
    await member.client.send(request);

    expect(await getPointsBalance(member)).toBe(24);
  });

  test("getTransactionByKey finds only the caller's transaction", async () => {
    const payment = await payWithKey('key/1');

    expect(await getTransactionByKey(member.client, 'key/1')).toEqual(payment);
    await expect(getTransactionByKey(merchant.owner.client, 'key/1')).rejects.toMatchObject({ status: 404 });
  });
});

describe('donation', () => {
  test('a donation of 20.00 raises the cause total and earns 10 points', async () => {
    await donateToCause(member, await createActiveCause(server), 2000);

    expect((await listCauses(server.guestClient)).items).toMatchObject([{ raisedMinor: 2000, donationCount: 1 }]);
    expect(await getPointsBalance(member)).toBe(10);
  });

  test('a donation counts towards Community Giver', async () => {
    await donateToCause(member, await createActiveCause(server));

    expect(await getBadgeProgress('communityGiver')).toBe(1);
  });

  test('concurrent donations all count, also past the goal', async () => {
    const cause = await createActiveCause(server, { goal_minor: 5000 });

    await Promise.all(Array.from({ length: 12 }, () => donateToCause(member, cause, 2000)));

    expect((await listCauses(server.guestClient)).items).toMatchObject([{ raisedMinor: 24_000 }]);
  });

  test('an inactive cause takes no donation', async () => {
    const cause = await createActiveCause(server, { is_active: false });

    await expect(donateToCause(member, cause)).rejects.toMatchObject({ status: 409, code: 'cause_inactive' });
  });
});

describe('transaction list', () => {
  test("it holds only the caller's transactions of the requested type", async () => {
    const cause = await createActiveCause(server);
    const donation = await donateToCause(member, cause);
    await payMerchant(member, merchant);
    await donateToCause(merchant.owner, cause);

    expect((await listTransactions(member.client, { type: 'donation' })).items).toEqual([donation]);
  });

  test('its pages cover transactions with equal times exactly once', async () => {
    server.clock.setTime(server.clock.now());
    await Promise.all(Array.from({ length: 21 }, () => payMerchant(member, merchant, 1213)));

    const firstPage = await listTransactions(member.client);
    const secondPage = await listTransactions(member.client, { cursor: firstPage.nextCursor });

    expect(new Set([...firstPage.items, ...secondPage.items].map(({ id }) => id)).size).toBe(21);
    expect(secondPage).toMatchObject({ items: { length: 1 }, nextCursor: null });
  });

  test('a receipt remains after its business is suspended, marked unavailable', async () => {
    await payMerchant(member, merchant);
    await server.database('businesses').update({ status: 'suspended' });

    expect((await listTransactions(member.client)).items).toMatchObject([{ business: { isAvailable: false } }]);
  });
});
