import type { AdminTransaction, AdminTransactionsQuery } from '@halal/contracts/admin-transactions';
import { idSchema, type Page } from '@halal/contracts/common';
import type { Transaction, TransactionsQuery } from '@halal/contracts/transactions';
import type { Context } from '../../infrastructure/context.ts';
import type { Database } from '../../infrastructure/database.ts';
import { NotFoundError } from '../../infrastructure/http-errors.ts';
import { fetchNewestFirst } from '../../infrastructure/paging.ts';
import { loadAdminTransactions, loadTransactions } from './responses.ts';
import { getStaleCutoffTime, getTransactionRow, type TransactionRow } from './rows.ts';

export async function getOwnTransactionRow(database: Database, userId: string, id: string): Promise<TransactionRow> {
  const row = await getTransactionRow(database, id);
  if (row.user_id !== userId) throw new NotFoundError('Transaction', id);
  return row;
}

export async function listOwnTransactions(
  context: Context,
  userId: string,
  { type, cursor }: TransactionsQuery,
): Promise<Page<Transaction>> {
  const query = context.database('transactions').where({ user_id: userId });
  if (type) query.where({ type });
  const { items, nextCursor } = await fetchNewestFirst<TransactionRow>(query, 'transactions', cursor);
  return { items: await loadTransactions(context, items), nextCursor };
}

export async function searchTransactions(
  context: Context,
  { search, type, status, cursor }: AdminTransactionsQuery,
): Promise<Page<AdminTransaction>> {
  const query = context.database('transactions');
  if (search) {
    query.where(idSchema.safeParse(search).success ? { id: search } : { confirmation_code: search.toUpperCase() });
  }
  if (type) query.where({ type });
  if (status === 'stale') {
    query.where({ status: 'pending' }).where('created_at', '<', getStaleCutoffTime(context.clock.now()));
  } else if (status === 'refundPending') {
    query.whereNotNull('refund_requested_at').whereNull('refunded_at');
  } else if (status) {
    query.where({ status });
  }
  const { items, nextCursor } = await fetchNewestFirst<TransactionRow>(query, 'transactions', cursor);
  return { items: await loadAdminTransactions(context, items), nextCursor };
}
