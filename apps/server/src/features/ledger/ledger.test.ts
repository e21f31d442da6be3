import { spawnSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { DAY_MS, HOUR_MS } from '@halal/domain/time';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  createActiveCause,
  createMerchant,
  donateToCause,
  payMerchant,
} from '../../../../../test/factories/payments.ts';
import { setUpTestServer } from '../../../../../test/harness/vitest-server.ts';
import { assertValidAmountLimits, recordCurrency } from '../../infrastructure/payment-settings.ts';
import { recordLedgerVerification } from './jobs.ts';
import { verifyLedger } from './verification.ts';

const COMMAND_PATH = fileURLToPath(new URL('../../commands/verify-ledger.ts', import.meta.url));

const server = await setUpTestServer();
const { database, context } = server;
let member;
let payment;

beforeEach(async () => {
  member = await server.createMember();
  payment = await payMerchant(member, await createMerchant(server), 1240);
  await donateToCause(member, await createActiveCause(server), 2000);
});

function updatePayment(columns) {
  return database('transactions').where({ id: payment.id }).update(columns);
}

function runVerifyCommand() {
  return spawnSync(process.execPath, [COMMAND_PATH], { env: { DATABASE_URL: server.databaseUrl }, encoding: 'utf8' });
}

describe('verifyLedger', () => {
  test.each([
    ['users', { points_balance: 23 }, /points_balance=23, but the ledger sums to 22/],
    ['causes', { raised_minor: 2001 }, /raised_minor=2001/],
    ['causes', { donation_count: 2 }, /donation_count=2/],
    ['settlements', { gross_minor: 1241 }, /gross_minor=1241/],
    ['transactions', { points_awarded: 3 }, /points_awarded=3, but its ledger entry has 12/],
    ['transactions', { amount_minor: 999 }, /amount_minor=999 has a payment line of 1240/],
    ['transactions', { currency: 'EUR' }, /currency=EUR/],
  ])('it reports %s changed to %j', async (tableName, columns, expectedMessage) => {
    await database(tableName).update(columns);

    expect(await verifyLedger(context)).toContainEqual(expect.stringMatching(expectedMessage));
  });

  test('it reports a refund whose points were not reversed', async () => {
    await updatePayment({ status: 'refunded', refunded_at: server.clock.now() });

    expect(await verifyLedger(context)).toContainEqual(expect.stringMatching(/its reversal is missing/));
  });

  test('it reports a transaction that is pending long past its expiry', async () => {
    server.clock.advanceTime(-HOUR_MS);
    const { id } = await payMerchant(member, await createMerchant(server), 1277);

    const clock = { now: () => new Date() };

    expect(await verifyLedger({ database, clock })).toEqual([expect.stringContaining(`${id} has been pending`)]);
  });

  test('it reports a refund that is unconfirmed after 7 days', async () => {
    await updatePayment({ refund_reason: 'owner', refund_requested_at: server.clock.now() });

    server.clock.advanceTime(8 * DAY_MS);

    expect(await verifyLedger(context)).toEqual([expect.stringContaining('unconfirmed refund')]);
  });
});

test('the command exits 0 on a consistent ledger', () => {
  expect(runVerifyCommand()).toMatchObject({ status: 0, stdout: 'The ledger is consistent.\n' });
});

test('the command exits 1 and names a mismatch', async () => {
  await database('causes').update({ raised_minor: 1 });

  expect(runVerifyCommand()).toMatchObject({ status: 1, stderr: expect.stringContaining('raised_minor=1') });
});

test('the nightly job stores its result', async () => {
  await database('causes').update({ raised_minor: 1 });

  await recordLedgerVerification(context);

  expect(await database('ledger_verifications')).toMatchObject([
    { mismatch_count: 1, mismatches: [expect.stringContaining('raised_minor=1')] },
  ]);
});

test.each([{ status: 'pending' }, { status: 'refunded' }, { amount_minor: 0 }, { payee_id: null }])(
  'a constraint refuses to change a succeeded payment to %j',
  async (columns) => {
    await expect(updatePayment(columns)).rejects.toThrow(/violates check constraint/);
  },
);

test('the server refuses to start with another currency', async () => {
  await expect(recordCurrency(database, 'EUR')).rejects.toThrow('CURRENCY=EUR, but the database holds amounts in GBP');
});

test('the server refuses to start with a minimum above the maximum', () => {
  expect(() => assertValidAmountLimits({ ...context.config, MAX_AMOUNT_MINOR: 10 })).toThrow('MAX_AMOUNT_MINOR=10');
});
