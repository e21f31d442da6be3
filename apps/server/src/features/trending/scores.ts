import { DAY_MS, SECOND_MS } from '@halal/domain/time';
import type { Context } from '../../infrastructure/context.ts';
import type { TrendEventKind } from './events.ts';

const EVENT_WEIGHTS: Record<TrendEventKind, number> = { visit: 3, payment: 5, reaction: 1, favorite: 2 };
const HALF_LIFE_MS = 3 * DAY_MS;
export const TREND_WINDOW_MS = 7 * DAY_MS;

/** Replaces every score in one transaction, so readers see either the old ranking or the new one. */
export async function recomputeTrendScores({ database, clock }: Pick<Context, 'database' | 'clock'>): Promise<void> {
  const now = clock.now();
  const windowStart = new Date(now.getTime() - TREND_WINDOW_MS);

  await database.transaction(async (transaction) => {
    // A retry that overlaps the next run would insert the same keys. This mode does not block readers.
    await transaction.raw('lock table trend_scores in exclusive mode');
    await transaction('trend_scores').delete();
    // The owner is tested again here, since a user can claim a listing after visiting it.
    await transaction.raw(
      `insert into trend_scores (business_id, score, position)
       select businesses.id,
         sum((cast(:weights as jsonb) -> kind)::double precision
           * 0.5 ^ (date_part('epoch', cast(:now as timestamptz) - occurred_at) / :halfLifeSeconds)),
         position
       from trend_events join businesses on businesses.id = business_id
       where occurred_at between :windowStart and :now and not is_withdrawn and (user_id = owner_id) is not true
       group by businesses.id`,
      { weights: JSON.stringify(EVENT_WEIGHTS), now, windowStart, halfLifeSeconds: HALF_LIFE_MS / SECOND_MS },
    );
  });

  // Favorites and reactions stay, since their rows record when they were first set.
  await database('trend_events').whereIn('kind', ['visit', 'payment']).where('occurred_at', '<', windowStart).delete();
}
