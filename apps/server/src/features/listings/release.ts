import type { DatabaseTransaction } from '../../infrastructure/database.ts';
import type { BusinessRow } from '../businesses/rows.ts';

/**
 * Prepares the deletion of a user's account. Their listings stay, without an owner, payments or deals, and the
 * businesses of their unapproved applications go. Applications and listing changes cascade with the user's row.
 */
export async function releaseOwnedBusinesses(transaction: DatabaseTransaction, userId: string): Promise<void> {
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
