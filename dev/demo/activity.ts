import type { BusinessRow } from '@halal/server/features/businesses/rows';
import { recordTrendEvent, type TrendEventKind } from '@halal/server/features/trending/events';
import { recomputeTrendScores, TREND_WINDOW_MS } from '@halal/server/features/trending/scores';
import type { Context } from '@halal/server/infrastructure/context';
import { queryRows } from '@halal/server/infrastructure/database';
import type { DemoAccounts } from './accounts.ts';

const ACTIVE_BUSINESS_COUNT = 60;
const MAX_EVENT_COUNT = 16;
const EVENT_KINDS: TrendEventKind[] = ['visit', 'favorite', 'reaction'];

/** Adds a week of fictional activity by anonymous users, and computes the scores so that Trending is full at once. */
export async function seedActivity(context: Context, accounts: DemoAccounts): Promise<void> {
  const { database, clock } = context;
  // The hash spreads the activity over the city, the same way in every run.
  const businesses = await queryRows<BusinessRow>(
    database,
    `select * from businesses where status = 'approved'
     order by photos = '{}', owner_id is distinct from :ownerId, md5(name)
     limit ${ACTIVE_BUSINESS_COUNT}`,
    { ownerId: accounts.owner.id },
  );

  for (const [rank, business] of businesses.entries()) {
    const eventCount = Math.ceil(MAX_EVENT_COUNT * (1 - rank / ACTIVE_BUSINESS_COUNT) ** 2);
    for (let eventIndex = 0; eventIndex < eventCount; eventIndex++) {
      await recordTrendEvent(database, {
        business,
        userId: null,
        kind: EVENT_KINDS[eventIndex % EVENT_KINDS.length] ?? 'visit',
        referenceId: `demo:${business.id}:${eventIndex}`,
        occurredAt: new Date(clock.now().getTime() - (TREND_WINDOW_MS * eventIndex) / eventCount),
      });
    }
  }
  await recomputeTrendScores(context);
}
