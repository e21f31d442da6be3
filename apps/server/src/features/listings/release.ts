import type { DatabaseTransaction } from '../../infrastructure/database.ts';
import type { BusinessRow } from '../businesses/rows.ts';

/**
 * Locks the businesses that the user owns or has applied for. A decision holds its business's lock before it touches an
 * applicant, so it either ends first, or finds the application gone. The order by id keeps two deletions from deadlocking.
 */
async function lockUserBusinesses(transaction: DatabaseTransaction, userId: string): Promise<void> {
  await transaction.raw(
    `select from businesses
     where id in (
       select id from businesses where owner_id = :userId
       union select business_id from applications where user_id = :userId
     )
     order by id for no key update`,
    { userId },
  );
}

/**
 * Prepares the deletion of a user's account. Their listings stay, without an owner, payments or deals, and the
 * businesses of their unapproved applications go. Applications and listing changes cascade with the user's row.
 */
export async function releaseOwnedBusinesses(transaction: DatabaseTransaction, userId: string): Promise<void> {
  await lockUserBusinesses(transaction, userId);
  const releasedRows = await transaction<BusinessRow>('businesses')
    .where({ owner_id: userId })
    .update({ owner_id: null, accepts_payments: false })
    .returning('id');
  const releasedIds = releasedRows.map(({ id }) => id);
  await transaction('deals').whereIn('business_id', releasedIds).delete();
  // The open-amount code stays, so that scanning the counter card says that the business takes no payments.
  await transaction('merchant_codes').whereIn('business_id', releasedIds).whereNotNull('fixed_amount_minor').delete();
  await transaction('businesses')
    .whereIn('id', transaction('applications').where({ user_id: userId, is_claim: false }).select('business_id'))
    .whereIn('status', ['pending', 'rejected'])
    .delete();
}
