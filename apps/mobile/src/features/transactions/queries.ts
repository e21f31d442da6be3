import { getTransaction } from '@halal/contracts/payments';
import { listTransactions, type Transaction, type TransactionType } from '@halal/contracts/transactions';
import { useApiQuery, usePagedQuery, type PagedQuery, type Query } from '../../data/queries.ts';

export const PENDING_POLL_INTERVAL_MS = 2000;

export function useTransactions(type: TransactionType | undefined): PagedQuery<Transaction> {
  return usePagedQuery(['transactions', type], (client, options) => listTransactions(client, { type, ...options }), {
    isPersisted: true,
  });
}

function getPollIntervalMs(transaction: Transaction | undefined): number {
  const isUnsettled = transaction?.status === 'pending' || transaction?.refund?.refundedAt === null;
  return isUnsettled ? PENDING_POLL_INTERVAL_MS : 0;
}

/** Polls while the transaction or its refund is pending. */
export function useTransaction(id: string): Query<Transaction> {
  return useApiQuery(['transactions', 'detail', id], (client) => getTransaction(client, id), {
    pollIntervalMs: getPollIntervalMs,
  });
}
