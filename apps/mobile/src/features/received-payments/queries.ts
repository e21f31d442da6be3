import { getReceivedPayment, listReceivedPayments, type ReceivedPayment } from '@halal/contracts/dashboard';
import { refundPayment } from '@halal/contracts/payments';
import { SECOND_MS } from '@halal/domain/time';
import { invalidateResources } from '../../data/invalidation.ts';
import { useApiQuery, usePagedQuery, type PagedQuery, type Query } from '../../data/queries.ts';
import type { UserScope } from '../../data/scope.ts';

export const POLL_INTERVAL_MS = 3 * SECOND_MS;

/** An empty `confirmationCode` lists every payment. `isSuperseding` would show another code's result as this one's. */
export function useReceivedPayments(businessId: string, confirmationCode: string): PagedQuery<ReceivedPayment> {
  return usePagedQuery(['received-payments', businessId, confirmationCode], (client, { cursor }) =>
    listReceivedPayments(client, businessId, { cursor, confirmationCode: confirmationCode || undefined }),
  );
}

function getRefundPollIntervalMs(payment: ReceivedPayment | undefined): number {
  return payment?.status === 'refundPending' ? POLL_INTERVAL_MS : 0;
}

/** Polls until the payment backend has confirmed a requested refund. */
export function useReceivedPayment(businessId: string, transactionId: string): Query<ReceivedPayment> {
  return useApiQuery(
    ['received-payment', transactionId],
    (client) => getReceivedPayment(client, businessId, transactionId),
    { pollIntervalMs: getRefundPollIntervalMs },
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
