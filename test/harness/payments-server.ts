import { getCurrentUser } from '@halal/contracts/auth';
import { listNotifications } from '@halal/contracts/notifications';
import { MINUTE_MS } from '@halal/domain/time';
import { verifyLedger } from '@halal/server/features/ledger/verification';
import { reconcileTransactions } from '@halal/server/features/payments/reconciliation';
import { afterEach, beforeEach, expect } from 'vitest';
import { setUpTestServer } from './vitest-server.ts';

/** Like `setUpTestServer`, and fails any test that leaves the ledger inconsistent. */
export async function setUpPaymentsServer(options) {
  const server = await setUpTestServer(options);
  beforeEach(() => {
    server.paymentBackend.setBehavior({});
    server.paymentBackend.takeHeldCallbacks();
  });
  afterEach(async () => {
    expect(await verifyLedger(server.context)).toEqual([]);
  });

  return {
    ...server,
    findCharge: (transactionId) =>
      server.paymentBackend.listCharges().find(({ reference }) => reference === transactionId),
    async reconcileAfter(durationMs = MINUTE_MS) {
      server.clock.advanceTime(durationMs);
      await reconcileTransactions(server.context);
    },
  };
}

export async function getPointsBalance(member) {
  return (await getCurrentUser(member.client)).pointsBalance;
}

export async function listNotificationTitles(user) {
  return (await listNotifications(user.client)).items.map((notification) => notification.title);
}
