import type { DatabaseTransaction } from '../../infrastructure/database.ts';
import type { UserRow } from '../auth/users.ts';

/**
 * Serializes changes to one user's points, badges and saved places. Returns undefined for a deleted user.
 * `for update` would deadlock two transactions that each inserted a row referencing the user first.
 */
export function lockUser(transaction: DatabaseTransaction, userId: string): Promise<UserRow | undefined> {
  return transaction<UserRow>('users').where({ id: userId }).forNoKeyUpdate().first();
}
