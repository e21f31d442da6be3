import { setFeeRate } from '@halal/contracts/admin-settlements';
import { listSettlementLines } from '@halal/contracts/settlements';
import { expect, test } from 'vitest';
import { payMerchant } from '../../../../../test/factories/payments.ts';
import {
  closeWeekAt,
  createPayee,
  listMerchantSettlements,
  receivePayment,
  refundReceivedPayment,
  reportChargeStatus,
} from '../../../../../test/factories/settlements.ts';
import { waitForBlockedQueries } from '../../../../../test/harness/database-locks.ts';
import { setUpPaymentsServer } from '../../../../../test/harness/payments-server.ts';

const server = await setUpPaymentsServer();

async function createPayeeAt(time, columns) {
  server.clock.setTime(time);
  return createPayee(server, columns);
}

function receivePaymentAt(time, merchant, amountMinor) {
  server.clock.setTime(time);
  return receivePayment(server, merchant, amountMinor);
}

test('a week stays open until Monday begins in the business’s time zone', async () => {
  const merchant = await createPayeeAt('2027-01-06T12:00Z', { lat: 40.71, lng: -74 });
  await receivePayment(server, merchant, 1000);

  await closeWeekAt(server, '2027-01-11T04:59:59.999Z');
  expect(await listMerchantSettlements(merchant)).toMatchObject([{ status: 'open' }]);

  await closeWeekAt(server, '2027-01-11T05:00Z');
  expect(await listMerchantSettlements(merchant)).toMatchObject([
    { status: 'processing', periodStart: '2027-01-04', periodEnd: '2027-01-11', netMinor: 975 },
  ]);
});

test('a fee change in midweek applies only to later payments', async () => {
  const merchant = await createPayeeAt('2027-01-05T12:00Z');
  await receivePayment(server, merchant, 10_000);
  server.clock.setTime('2027-01-06T12:00Z');
  await setFeeRate((await server.createAdmin()).client, { basisPoints: 300 });
  await receivePaymentAt('2027-01-07T12:00Z', merchant, 10_000);

  const [settlement] = await listMerchantSettlements(merchant);
  const lines = await listSettlementLines(merchant.owner.client, settlement.id);

  expect(lines.items.map((line) => line.feeMinor)).toEqual([300, 250]);
  expect(settlement).toMatchObject({ grossMinor: 20_000, feeMinor: 550, netMinor: 19_450 });
});

test('a refund after a fee change returns the original fee', async () => {
  const merchant = await createPayeeAt('2027-01-05T12:00Z');
  const payment = await receivePayment(server, merchant, 10_000);
  await setFeeRate((await server.createAdmin()).client, { basisPoints: 900 });

  await refundReceivedPayment(merchant, payment);

  expect(await listMerchantSettlements(merchant)).toMatchObject([{ feeMinor: 0, netMinor: 0, refundedMinor: 10_000 }]);
});

test('a week whose net is zero closes without a payout', async () => {
  const merchant = await createPayeeAt('2027-01-05T12:00Z');
  await refundReceivedPayment(merchant, await receivePayment(server, merchant, 1000));

  await closeWeekAt(server, '2027-01-11T00:00Z');

  expect(await listMerchantSettlements(merchant)).toMatchObject([{ status: 'paid', bankReference: null }]);
});

test('a negative week stays open until later payments cover it', async () => {
  const merchant = await createPayeeAt('2027-01-05T12:00Z');
  const payment = await receivePayment(server, merchant, 4000);
  server.clock.setTime('2027-01-12T12:00Z');
  await refundReceivedPayment(merchant, payment);

  await closeWeekAt(server, '2027-01-18T00:00Z');
  const [negative] = await listMerchantSettlements(merchant);
  expect(negative).toMatchObject({ status: 'open', periodEnd: '2027-01-25', netMinor: -3900 });

  await receivePaymentAt('2027-01-19T12:00Z', merchant, 10_000);
  await closeWeekAt(server, '2027-01-25T00:00Z');
  const [covered] = await listMerchantSettlements(merchant);
  expect(covered).toMatchObject({ id: negative.id, status: 'processing', periodStart: '2027-01-11', netMinor: 5850 });
});

test.each([
  { hourCount: 167, start: '2027-03-22T00:00Z', lastInstant: '2027-03-28T22:59:59.999Z', end: '2027-03-28T23:00Z' },
  { hourCount: 169, start: '2027-10-24T23:00Z', lastInstant: '2027-10-31T23:59:59.999Z', end: '2027-11-01T00:00Z' },
])('a daylight-saving week in London lasts $hourCount hours', async ({ start, lastInstant, end }) => {
  const merchant = await createPayeeAt(start);

  await receivePaymentAt(start, merchant, 1000);
  await receivePaymentAt(lastInstant, merchant, 2000);
  await receivePaymentAt(end, merchant, 4000);

  expect(await listMerchantSettlements(merchant)).toMatchObject([
    { status: 'open', grossMinor: 4000 },
    { status: 'processing', grossMinor: 3000 },
  ]);
});

test('each week that the closing job missed gets its own settlement', async () => {
  const merchant = await createPayeeAt('2027-01-05T12:00Z');
  await receivePaymentAt('2027-01-05T12:00Z', merchant, 1000);
  await receivePaymentAt('2027-01-12T12:00Z', merchant, 2000);
  await receivePaymentAt('2027-01-19T12:00Z', merchant, 3000);

  await closeWeekAt(server, '2027-02-02T09:00Z');

  expect(await listMerchantSettlements(merchant)).toMatchObject([
    { status: 'processing', periodStart: '2027-01-18', periodEnd: '2027-01-25', grossMinor: 3000 },
    { status: 'processing', periodStart: '2027-01-11', periodEnd: '2027-01-18', grossMinor: 2000 },
    { status: 'processing', periodStart: '2027-01-04', periodEnd: '2027-01-11', grossMinor: 1000 },
  ]);
});

test('a negative balance is carried across missed weeks to the current one', async () => {
  const merchant = await createPayeeAt('2027-01-05T12:00Z');
  const payment = await receivePayment(server, merchant, 4000);
  server.clock.setTime('2027-01-12T12:00Z');
  await refundReceivedPayment(merchant, payment);

  await closeWeekAt(server, '2027-02-02T09:00Z');

  const [settlement] = await listMerchantSettlements(merchant);
  expect(settlement).toMatchObject({ status: 'open', periodStart: '2027-01-11', periodEnd: '2027-02-08' });
});

test('a payment that succeeds while its week is closing is included in that week', async () => {
  const merchant = await createPayeeAt('2027-01-10T23:59:59Z');
  await receivePayment(server, merchant, 1000);
  const payer = await server.createMember();
  const pendingPayment = await payMerchant(payer, merchant, 2077);
  // Finalization writes its line before it awards points, so this lock pauses it with the line uncommitted.
  const blocker = await server.database.transaction();
  await blocker('users').where({ id: payer.id }).forNoKeyUpdate();

  const finalization = reportChargeStatus(server, pendingPayment, 'succeeded');
  await waitForBlockedQueries(server, 1);
  const closing = closeWeekAt(server, '2027-01-11T00:00Z');
  await waitForBlockedQueries(server, 2);
  await blocker.rollback();
  await Promise.all([finalization, closing]);

  expect(await listMerchantSettlements(merchant)).toMatchObject([{ status: 'processing', grossMinor: 3077 }]);
});

test('a payment that succeeds after its week has closed goes to the next week', async () => {
  const merchant = await createPayeeAt('2027-01-10T23:59:59Z');
  await receivePayment(server, merchant, 1000);
  const pendingPayment = await receivePayment(server, merchant, 2077);
  await closeWeekAt(server, '2027-01-11T00:00Z');

  await reportChargeStatus(server, pendingPayment, 'succeeded');

  expect(await listMerchantSettlements(merchant)).toMatchObject([
    { status: 'open', grossMinor: 2077 },
    { status: 'processing', grossMinor: 1000 },
  ]);
});

test('a payment from an instance whose clock is behind does not reopen a closed week', async () => {
  const merchant = await createPayeeAt('2027-01-10T12:00Z');
  await receivePayment(server, merchant, 1000);
  await closeWeekAt(server, '2027-01-11T00:00Z');

  await receivePaymentAt('2027-01-10T23:59:59.900Z', merchant, 2000);

  expect(await listMerchantSettlements(merchant)).toMatchObject([
    { status: 'open', periodStart: '2027-01-11', grossMinor: 2000 },
    { status: 'processing', periodStart: '2027-01-04', grossMinor: 1000 },
  ]);
});

test('concurrent first payments of a week share one settlement', async () => {
  const merchant = await createPayeeAt('2027-01-05T12:00Z');

  await Promise.all(Array.from({ length: 6 }, () => receivePayment(server, merchant, 1000)));

  expect(await listMerchantSettlements(merchant)).toMatchObject([{ paymentCount: 6, grossMinor: 6000 }]);
});

test('the database rejects a change to a line', async () => {
  await receivePayment(server, await createPayee(server), 1000);

  await expect(server.database('settlement_lines').update({ fee_minor: 0 })).rejects.toThrow('is immutable');
});

test('the database rejects a change to the totals of a closed settlement', async () => {
  await receivePayment(server, await createPayeeAt('2027-01-05T12:00Z'), 1000);
  await closeWeekAt(server, '2027-01-11T00:00Z');

  await expect(server.database('settlements').update({ fee_minor: 0 })).rejects.toThrow('is immutable');
});
