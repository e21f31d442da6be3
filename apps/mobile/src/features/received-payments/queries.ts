import { getReceivedPayment, listReceivedPayments, type ReceivedPayment } from '@halal/contracts/dashboard';
import { refundPayment } from '@halal/contracts/payments';
import { SECOND_MS } from '@halal/domain/time';
import { invalidateResources } from '../../data/invalidation.ts';
import { useApiQuery, usePagedQuery, type PagedQuery, type Query } from '../../data/queries.ts';
import type { UserScope } from '../../data/scope.ts';

export const POLL_INTERVAL_MS = 3 * SECOND_MS;

/** An empty `confirmationCode` lists every payment. */
export function useReceivedPayments(businessId: string, confirmationCode: string): PagedQuery<ReceivedPayment> {
  return usePagedQuery(
    ['received-payments', businessId, confirmationCode],
    (client, { cursor }) =>
      listReceivedPayments(client, businessId, { cursor, confirmationCode: confirmationCode || undefined }),
    { isSuperseding: true },
  );
}

/** Polls, because the payment backend may confirm a refund while the screen is open. */
export function useReceivedPayment(businessId: string, transactionId: string): Query<ReceivedPayment> {
  return useApiQuery(
    ['received-payment', transactionId],
    (client) => getReceivedPayment(client, businessId, transactionId),
    {
      pollIntervalMs: POLL_INTERVAL_MS,
    },
  );
}

export async function refundReceivedPayment(
  scope: UserScope,
  businessId: string,
  transactionId: string,
): Promise<void> {
  await refundPayment(scope.client, businessId, transactionId);
  invalidateResources(scope, ['dashboard', 'received-payments', 'settlements']);
}
