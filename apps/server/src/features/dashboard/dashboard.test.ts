import {
  getDashboard,
  getReceivedPayment,
  listOwnedBusinesses,
  listReceivedPayments,
} from '@halal/contracts/dashboard';
import { MINUTE_MS } from '@halal/domain/time';
import { beforeEach, expect, test } from 'vitest';
import { createBusiness } from '../../../../../test/factories/businesses.ts';
import { createMerchant, payMerchant } from '../../../../../test/factories/payments.ts';
import { receivePayment, refundReceivedPayment } from '../../../../../test/factories/settlements.ts';
import { setUpTestServer } from '../../../../../test/harness/vitest-server.ts';
import { PAGE_SIZE } from '../../infrastructure/paging.ts';

const server = await setUpTestServer();
const KATHMANDU = { lat: 27.71, lng: 85.32 };

beforeEach(() => server.clock.setTime('2027-01-05T12:00Z'));

function getMerchantDashboard({ owner, business }) {
  return getDashboard(owner.client, business.id);
}

test('an owner’s businesses are listed oldest first, without those of others', async () => {
  const { owner } = await createMerchant(server, { name: 'Olive Grill' });
  server.clock.advanceTime(MINUTE_MS);
  await createBusiness(server, { name: 'Cardamom Café', owner_id: owner.id });
  await createMerchant(server, { name: 'Another Owner’s Shop' });

  const businesses = await listOwnedBusinesses(owner.client);

  expect(businesses.map((business) => business.name)).toEqual(['Olive Grill', 'Cardamom Café']);
});

test('a business without payments has an empty dashboard', async () => {
  const dashboard = await getMerchantDashboard(await createMerchant(server));

  expect(dashboard).toMatchObject({ today: { totalMinor: 0, paymentCount: 0 }, nextPayout: null, payments: [] });
});

test('today starts at midnight in the business’s time zone', async () => {
  const merchant = await createMerchant(server, KATHMANDU);
  server.clock.setTime('2027-01-05T18:14:59Z');
  await receivePayment(server, merchant, 1000);
  server.clock.setTime('2027-01-05T18:15Z');
  await receivePayment(server, merchant, 2000);

  expect(await getMerchantDashboard(merchant)).toMatchObject({
    today: { date: '2027-01-06', totalMinor: 2000, paymentCount: 1 },
    payments: [{ amountMinor: 2000 }],
  });
});

test('payments are summed per local hour', async () => {
  const merchant = await createMerchant(server, KATHMANDU);
  for (const localTime of ['12:00', '12:59', '13:00']) {
    server.clock.setTime(`2027-01-05T${localTime}+05:45`);
    await receivePayment(server, merchant, 1000);
  }

  const { today } = await getMerchantDashboard(merchant);

  expect(today.hourlyTotalsMinor.slice(11, 15)).toEqual([0, 2000, 1000, 0]);
});

test('a refunded payment stays listed and leaves today’s total', async () => {
  const merchant = await createMerchant(server);
  await refundReceivedPayment(merchant, await receivePayment(server, merchant, 950));

  expect(await getMerchantDashboard(merchant)).toMatchObject({
    today: { totalMinor: 0, paymentCount: 0 },
    payments: [{ status: 'refunded', amountMinor: 950 }],
  });
});

test('declined and pending payments are not shown', async () => {
  const merchant = await createMerchant(server);
  await receivePayment(server, merchant, 1013);
  await receivePayment(server, merchant, 1077);

  expect((await getMerchantDashboard(merchant)).payments).toEqual([]);
});

test('the next payout is the open settlement’s net, on Monday', async () => {
  const merchant = await createMerchant(server);
  await receivePayment(server, merchant, 1240);

  expect((await getMerchantDashboard(merchant)).nextPayout).toEqual({ date: '2027-01-11', netMinor: 1209 });
});

test.each(['dashboard', 'payments'])('the %s route shows the confirmation code but not the payer', async (route) => {
  const merchant = await createMerchant(server);
  const payer = await server.createMember({ display_name: 'Amina' });
  const payment = await payMerchant(payer, merchant);

  const path = `/owner/businesses/${merchant.business.id}/${route}`;
  const body = await (await merchant.owner.client.send({ method: 'GET', path })).text();

  expect(body).toContain(payment.confirmationCode);
  expect([payer.id, payer.email, 'Amina'].filter((value) => body.includes(value))).toEqual([]);
});

test('earlier payments are paged newest first', async () => {
  const { owner, business, code } = await createMerchant(server);
  const firstPayment = await receivePayment(server, { code }, 1000);
  server.clock.advanceTime(MINUTE_MS);
  await Promise.all(Array.from({ length: PAGE_SIZE }, () => receivePayment(server, { code }, 1000)));

  const firstPage = await listReceivedPayments(owner.client, business.id);
  const secondPage = await listReceivedPayments(owner.client, business.id, { cursor: firstPage.nextCursor });

  expect(secondPage).toMatchObject({ items: [{ id: firstPayment.id }], nextCursor: null });
});

test('a payment is found by its confirmation code in any case', async () => {
  const merchant = await createMerchant(server);
  const payment = await receivePayment(server, merchant, 1000);
  await receivePayment(server, merchant, 2000);

  const query = { confirmationCode: payment.confirmationCode.toLowerCase() };
  const page = await listReceivedPayments(merchant.owner.client, merchant.business.id, query);

  expect(page.items).toMatchObject([{ id: payment.id }]);
});

test('another business’s payment answers 404', async () => {
  const { owner, business, code } = await createMerchant(server);
  await receivePayment(server, { code }, 1000);
  const payment = await receivePayment(server, await createMerchant(server), 1000);

  await expect(getReceivedPayment(owner.client, business.id, payment.id)).rejects.toMatchObject({ status: 404 });
});
