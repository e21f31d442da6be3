import type { Context } from '../../infrastructure/context.ts';
import { lockApplicant } from '../applications/rows.ts';
import { redeemSignInCode } from '../auth/sign-in-codes.ts';
import type { UserRow } from '../auth/users.ts';
import { releaseOwnedBusinesses } from '../listings/release.ts';
import { anonymizeTransactions } from '../payments/payers.ts';
import { releasePayees } from '../settlements/payees.ts';
import { purgeUploadsJob } from '../uploads/jobs.ts';
import { detachUserUploads } from '../uploads/service.ts';

export interface DeletionRequest {
  user: UserRow;
  code: string;
  ipAddress: string;
}

/** Personal rows go with the user's row, by the `on delete` rules that schema.test.ts enforces. */
export async function deleteAccount(context: Context, { user, code, ipAddress }: DeletionRequest): Promise<void> {
  await redeemSignInCode(context, { email: user.email, code, ipAddress });

  await context.database.transaction(async (transaction) => {
    // Payments, applications and decisions also lock in this order: transaction, applicant, business, payee, user.
    await anonymizeTransactions(transaction, user.id);
    await lockApplicant(transaction, user.id);
    await releaseOwnedBusinesses(transaction, user.id);
    await releasePayees(transaction, user.id);
    await detachUserUploads(transaction, user.id);
    await transaction('users').where({ id: user.id }).delete();
    await context.jobQueue.enqueueJob(purgeUploadsJob, {}, transaction);
  });
}
