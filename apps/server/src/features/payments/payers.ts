import type { DatabaseTransaction } from '../../infrastructure/database.ts';
import type { TransactionRow } from './rows.ts';

// An advisory lock orders a new transaction and its payer's deletion. The user's row lock cannot, because it comes last
// in the lock order.
function getPayerLockKey(userId: string): string {
  return `payer:${userId}`;
}

/** Waits for a running deletion of `userId`, and makes a later one wait for `transaction`. */
export async function lockPayer(transaction: DatabaseTransaction, userId: string): Promise<void> {
  await transaction.raw('select pg_advisory_xact_lock_shared(hashtextextended(?, 0))', [getPayerLockKey(userId)]);
}

/** The first step of deleting `userId`. The user gets no further transaction until `transaction` ends. */
export async function anonymizeTransactions(transaction: DatabaseTransaction, userId: string): Promise<void> {
  await transaction.raw('select pg_advisory_xact_lock(hashtextextended(?, 0))', [getPayerLockKey(userId)]);
  await transaction<TransactionRow>('transactions')
    .where({ user_id: userId })
    .update({ user_id: null, idempotency_key: null });
}
