import { getTransaction } from '@halal/contracts/payments';
import {
  listTransactions,
  transactionTypeSchema,
  type Transaction,
  type TransactionType,
} from '@halal/contracts/transactions';
import { useMemo } from 'react';
import { readPersistedQuery } from '../../data/persisted-queries.ts';
import { useApiQuery, usePagedQuery, type PagedQuery, type Query } from '../../data/queries.ts';
import { useUserScope, type UserScope } from '../../data/scope.ts';

export const PENDING_POLL_INTERVAL_MS = 2000;
export const RESOURCES_CHANGED_BY_PAYING = ['me', 'rewards', 'transactions', 'contributions', 'causes'];

export function useTransactions(type: TransactionType | undefined): PagedQuery<Transaction> {
  return usePagedQuery(['transactions', type], (client, options) => listTransactions(client, { type, ...options }), {
    isPersisted: true,
  });
}

function getPollIntervalMs(transaction: Transaction | undefined): number {
  const isUnsettled = transaction?.status === 'pending' || transaction?.refund?.refundedAt === null;
  return isUnsettled ? PENDING_POLL_INTERVAL_MS : 0;
}

function findPersistedTransaction(scope: UserScope, id: string): Transaction | undefined {
  return [undefined, ...transactionTypeSchema.options]
    .flatMap((type) => readPersistedQuery<Transaction[]>(scope, ['transactions', type]) ?? [])
    .find((transaction) => transaction.id === id);
}

/** Starts from the copy in a persisted list, and polls while the transaction or its refund is pending. */
export function useTransaction(id: string): Query<Transaction> {
  const scope = useUserScope();
  const persistedTransaction = useMemo(() => findPersistedTransaction(scope, id), [scope, id]);
  const query = useApiQuery(['transactions', 'detail', id], (client) => getTransaction(client, id), {
    pollIntervalMs: getPollIntervalMs,
  });
  return { ...query, data: query.data ?? persistedTransaction };
}
