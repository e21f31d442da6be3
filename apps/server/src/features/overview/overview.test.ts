import { getActivity, getQueues, getSystemHealth } from '@halal/contracts/admin-overview';
import { refundPayment } from '@halal/contracts/payments';
import { DAY_MS } from '@halal/domain/time';
import { describe, expect, test } from 'vitest';
import { createApplication, createApprovedOwner } from '../../../../../test/factories/applications.ts';
import {
  createActiveCause,
  createMerchant,
  donateToCause,
  payMerchant,
} from '../../../../../test/factories/payments.ts';
import { createPayoutDue } from '../../../../../test/factories/payouts.ts';
import { setUpTestServer } from '../../../../../test/harness/vitest-server.ts';
import { enqueueUserMail } from '../../infrastructure/mailer.ts';
import { rollUpActivity } from './activity.ts';

const server = await setUpTestServer();

/** A console session lasts 12 hours, so a test that moves the clock needs a new one. */
async function createAdminClient() {
  return (await server.createAdmin({ created_at: new Date('2020-01-01') })).client;
}

describe('queues', () => {
  test('a queue counts its open items, and dates the oldest', async () => {
    server.clock.setTime('2030-03-01T10:00:00.000Z');
    await createApprovedOwner(server, { details: { name: 'Decided Already' } });
    server.clock.setTime('2030-03-02T10:00:00.000Z');
    await createApplication(await server.createMember(), { details: { name: 'Cedar Cafe' } });
    server.clock.setTime('2030-03-03T10:00:00.000Z');
    await createApplication(await server.createMember(), { details: { name: 'Noor Fabrics' } });

    const queues = await getQueues(await createAdminClient());

    expect(queues.applications).toEqual({ count: 2, oldestAt: '2030-03-02T10:00:00.000Z' });
    expect(queues.feedback).toEqual({ count: 0, oldestAt: null });
  });

  test('a closed settlement is a payout due', async () => {
    await createPayoutDue(server);

    expect(await getQueues(await createAdminClient())).toMatchObject({
      payoutsDue: { count: 1 },
      failedPayouts: { count: 0 },
    });
  });

  test('a pending transaction counts only once it is stale', async () => {
    await payMerchant(await server.createMember(), await createMerchant(server), 1277);
    expect((await getQueues(await createAdminClient())).staleTransactions.count).toBe(0);

    server.clock.advanceTime(DAY_MS);

    expect((await getQueues(await createAdminClient())).staleTransactions.count).toBe(1);
  });
});

describe('activity', () => {
  async function seedTwoDays() {
    server.clock.setTime('2030-03-01T23:59:59.999Z');
    const merchant = await createMerchant(server);
    const member = await server.createMember();
    const payment = await payMerchant(member, merchant, 1240);
    server.clock.setTime('2030-03-02T00:00:00.000Z');
    await payMerchant(member, merchant, 500);
    await payMerchant(member, merchant, 913);
    await donateToCause(member, await createActiveCause(server), 2000);
    return { merchant, payment };
  }

  test('each day in UTC totals its succeeded transactions and new members', async () => {
    await seedTwoDays();

    const { days } = await getActivity(await createAdminClient(), 3);

    expect(days).toEqual([
      { date: '2030-02-28', paymentMinor: 0, paymentCount: 0, donationMinor: 0, donationCount: 0, newMemberCount: 0 },
      {
        date: '2030-03-01',
        paymentMinor: 1240,
        paymentCount: 1,
        donationMinor: 0,
        donationCount: 0,
        newMemberCount: 2,
      },
      {
        date: '2030-03-02',
        paymentMinor: 500,
        paymentCount: 1,
        donationMinor: 2000,
        donationCount: 1,
        newMemberCount: 0,
      },
    ]);
  });

  test('the previous totals cover the period before', async () => {
    await seedTwoDays();

    expect(await getActivity(await createAdminClient(), 1)).toMatchObject({
      totals: { paymentMinor: 500 },
      previousTotals: { paymentMinor: 1240 },
    });
  });

  test('stored days equal computed ones, also after a later refund', async () => {
    const { merchant, payment } = await seedTwoDays();
    server.clock.setTime('2030-03-02T12:00:00Z');
    await rollUpActivity(server.context);
    await refundPayment(merchant.owner.client, merchant.business.id, payment.id);
    const client = await createAdminClient();

    const storedActivity = await getActivity(client, 7);
    await server.database('daily_activity').delete();

    expect(storedActivity).toEqual(await getActivity(client, 7));
  });

  test('a day is not stored until an hour after its end', async () => {
    server.clock.setTime('2030-03-02T00:59:00Z');

    await rollUpActivity(server.context);

    expect(await server.database('daily_activity').max('date').first()).toEqual({ max: '2030-02-28' });
  });

  test('dayCount above 90 is refused', async () => {
    await expect(getActivity(await createAdminClient(), 91)).rejects.toMatchObject({ status: 400 });
  });
});

describe('system health', () => {
  test('failed jobs are grouped by name', async () => {
    const mail = { userId: (await server.createMember()).id, subject: 'Subject', text: 'Text' };
    for (let index = 0; index < 2; index++)
      await server.database.transaction((transaction) => enqueueUserMail(server.context, transaction, mail));
    await server
      .database('pgboss.job')
      .update({ state: 'failed', completed_on: server.clock.now(), output: { message: 'SMTP is down' } });

    expect((await getSystemHealth(await createAdminClient())).failedJobs).toMatchObject([
      { name: 'send-user-mail', count: 2, lastError: 'SMTP is down' },
    ]);
  });

  test('the newest ledger verification is reported, as overdue after a missed night', async () => {
    server.clock.setTime('2030-03-04T03:00:00Z');
    await server.database('ledger_verifications').insert([
      { mismatch_count: 0, mismatches: [], created_at: '2030-03-01T03:00:00Z' },
      { mismatch_count: 1, mismatches: ['cause total differs'], created_at: '2030-03-02T03:00:00Z' },
    ]);

    expect((await getSystemHealth(await createAdminClient())).ledger).toMatchObject({
      isOverdue: true,
      mismatches: ['cause total differs'],
    });
  });
});
