import type { Context } from '../../infrastructure/context.ts';
import type { DatabaseTransaction } from '../../infrastructure/database.ts';
import type { BusinessRow } from '../businesses/rows.ts';

/**
 * Removes a user's traces from the directory, before their account is deleted. Their listings stay, without an owner,
 * payments, deals or the photos that they uploaded. The caller then detaches the uploads that no listing shows.
 */
export async function releaseOwnedBusinesses(
  _context: Context,
  transaction: DatabaseTransaction,
  userId: string,
): Promise<void> {
  const businessIds = await transaction<BusinessRow>('businesses')
    .where({ owner_id: userId })
    .update({
      owner_id: null,
      accepts_payments: false,
      photos: transaction.raw(
        `array(
           select photo from unnest(photos) with ordinality as listed (photo, photo_index)
           where not exists (select from uploads where path = photo and user_id = ?)
           order by photo_index
         )`,
        [userId],
      ),
    })
    .returning('id');
  await transaction('deals')
    .whereIn(
      'business_id',
      businessIds.map(({ id }) => id),
    )
    .delete();
  await transaction('businesses')
    .whereIn('id', transaction('applications').where({ user_id: userId, is_claim: false }).select('business_id'))
    .whereIn('status', ['pending', 'rejected'])
    .delete();
}
