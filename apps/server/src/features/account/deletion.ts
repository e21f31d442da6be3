import type { Context } from '../../infrastructure/context.ts';
import type { DatabaseTransaction } from '../../infrastructure/database.ts';
import { redeemSignInCode } from '../auth/sign-in-codes.ts';
import type { UserRow } from '../auth/users.ts';
import { releaseOwnedBusinesses } from '../listings/release.ts';
import { anonymizeTransactions } from '../payments/payers.ts';
import { releasePayees } from '../settlements/payees.ts';
import { purgeUploadsJob } from '../uploads/jobs.ts';

export interface DeletionRequest {
  user: UserRow;
  code: string;
  ipAddress: string;
}

/** Hands the user's files to the purge job, except photos that a listing or a cause still shows. */
async function detachPersonalUploads(transaction: DatabaseTransaction, userId: string): Promise<void> {
  await transaction.raw(
    `update uploads set is_attached = false
     where user_id = :userId and is_attached
       and not exists (select from businesses where photos <> '{}' and photos @> array[uploads.path])
       and not exists (select from causes where photo = uploads.path)`,
    { userId },
  );
}

/** Personal rows go with the user's row, by the `on delete` rules that schema.test.ts enforces. */
export async function deleteAccount(context: Context, { user, code, ipAddress }: DeletionRequest): Promise<void> {
  await redeemSignInCode(context, { email: user.email, code, ipAddress });

  await context.database.transaction(async (transaction) => {
    // Payments and administrators' decisions also lock in this order: transaction, business, payee, user.
    await anonymizeTransactions(transaction, user.id);
    await releaseOwnedBusinesses(transaction, user.id);
    await releasePayees(transaction, user.id);
    await detachPersonalUploads(transaction, user.id);
    await transaction('users').where({ id: user.id }).delete();
    await context.jobQueue.enqueueJob(purgeUploadsJob, {}, transaction);
  });
}
