import { addDays, getLocalDate } from '@halal/domain/time';
import type { Context } from '../../infrastructure/context.ts';
import { queryRows } from '../../infrastructure/database.ts';
import { createNotifications } from '../notifications/service.ts';
import type { DealRow } from './rows.ts';

interface DueDealRow extends Pick<DealRow, 'id' | 'business_id' | 'title'> {
  business_name: string;
  owner_id: string;
}

function findDueDeals({ database, clock }: Context): Promise<DueDealRow[]> {
  return queryRows<DueDealRow>(
    database,
    `select deals.id, business_id, title, businesses.name as business_name, owner_id
     from deals join businesses on businesses.id = business_id
     where is_published and announced_at is null and ends_on >= :earliestDate
       and status = 'approved' and owner_id is not null
       and timezone(time_zone, cast(:now as timestamptz))::date between starts_on and ends_on`,
    // No time zone is a whole day behind UTC, so the bound only keeps ended deals out of the index scan.
    { now: clock.now(), earliestDate: addDays(getLocalDate(clock.now(), 'UTC'), -1) },
  );
}

async function announceDeal(context: Context, deal: DueDealRow): Promise<void> {
  await context.database.transaction(async (transaction) => {
    // Of two concurrent runs, the second waits for the row lock and then matches no row.
    const updatedCount = await transaction<DealRow>('deals')
      .where({ id: deal.id, is_published: true, announced_at: null })
      .update({ announced_at: context.clock.now() });
    if (updatedCount === 0) return;

    const userIds: string[] = await transaction('saved_places')
      .where({ business_id: deal.business_id, favorite: true })
      .whereNot({ user_id: deal.owner_id })
      .pluck('user_id');
    await createNotifications(context, transaction, {
      userIds,
      type: 'deal',
      title: `New deal at ${deal.business_name}`,
      body: deal.title,
      subjectId: deal.business_id,
    });
  });
}

/** Notifies the users who favorited a business, once for each published deal that has started. */
export async function announceStartedDeals(context: Context): Promise<void> {
  for (const deal of await findDueDeals(context)) await announceDeal(context, deal);
}
