import type { DatabaseTransaction } from '../../infrastructure/database.ts';
import { HttpError } from '../../infrastructure/http-errors.ts';
import type { TransactionRow } from './rows.ts';

// An advisory lock orders a new transaction and its payer's deletion. The user's row lock cannot, because it comes last
// in the lock order.
function getPayerLockKey(userId: string): string {
  return `payer:${userId}`;
}

/** Makes the deletion of `userId` wait for `transaction`. Answers 401 if the deletion came first. */
export async function lockPayer(transaction: DatabaseTransaction, userId: string): Promise<void> {
  await transaction.raw('select pg_advisory_xact_lock_shared(hashtextextended(?, 0))', [getPayerLockKey(userId)]);
  const user = await transaction('users').where({ id: userId }).first('id');
  if (!user) throw new HttpError(401, 'unauthenticated', `User ${userId} was deleted during the request`);
}

/** The first step of deleting `userId`. The user gets no further transaction until `transaction` ends. */
export async function anonymizeTransactions(transaction: DatabaseTransaction, userId: string): Promise<void> {
  await transaction.raw('select pg_advisory_xact_lock(hashtextextended(?, 0))', [getPayerLockKey(userId)]);
  await transaction<TransactionRow>('transactions')
    .where({ user_id: userId })
    .update({ user_id: null, idempotency_key: null });
}
