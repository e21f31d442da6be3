import { isWeekend } from '@halal/domain/badges';
import { MAX_REWARDED_VISITS_PER_DAY, VISIT_POINTS } from '@halal/domain/points';
import { getLocalDate, type LocalDate } from '@halal/domain/time';
import { MIN_VISIT_INTERVAL_MS } from '@halal/domain/visits';
import type { Context } from '../../infrastructure/context.ts';
import { getOnlyRow, type DatabaseTransaction } from '../../infrastructure/database.ts';
import type { BusinessRow } from '../businesses/rows.ts';
import { recordBadgeEvent } from '../rewards/badges.ts';
import { awardPoints } from '../rewards/points.ts';
import { recordTrendEvent } from '../trending/events.ts';

interface VisitRow {
  id: string;
  user_id: string;
  business_id: string;
  visited_at: Date;
  /** The date of `visited_at` in the business's time zone. */
  local_date: LocalDate;
  is_rewarded: boolean;
}

interface NewVisit {
  userId: string;
  business: BusinessRow;
  visitedAt: Date;
}

/** Looks both ways in time, because an offline device can report a visit that precedes a recorded one. */
async function hasAdjacentVisit(
  transaction: DatabaseTransaction,
  { userId, business, visitedAt }: NewVisit,
): Promise<boolean> {
  const row = await transaction<VisitRow>('visits')
    .where({ user_id: userId, business_id: business.id })
    .where('visited_at', '>', new Date(visitedAt.getTime() - MIN_VISIT_INTERVAL_MS))
    .where('visited_at', '<', new Date(visitedAt.getTime() + MIN_VISIT_INTERVAL_MS))
    .first('id');
  return row !== undefined;
}

async function insertVisit(
  transaction: DatabaseTransaction,
  { userId, business, visitedAt }: NewVisit,
): Promise<VisitRow> {
  const dayColumns = { user_id: userId, local_date: getLocalDate(visitedAt, business.time_zone) };
  const rewardedVisits = await transaction<VisitRow>('visits').where({ ...dayColumns, is_rewarded: true });
  const isRewarded = business.owner_id !== userId && rewardedVisits.length < MAX_REWARDED_VISITS_PER_DAY;
  const rows = await transaction<VisitRow>('visits')
    .insert({ ...dayColumns, business_id: business.id, visited_at: visitedAt, is_rewarded: isRewarded })
    .returning('*');
  return getOnlyRow(rows);
}

/**
 * Records a visit with its points, badge progress and trend event. Returns false, and records nothing, within
 * 24 hours of another visit to the business. The caller holds `lockUser`, or concurrent visits would pass both limits.
 */
export async function recordVisit(
  context: Context,
  transaction: DatabaseTransaction,
  visit: NewVisit,
): Promise<boolean> {
  if (await hasAdjacentVisit(transaction, visit)) return false;

  const { userId, business, visitedAt } = visit;
  const { id: referenceId, is_rewarded: isRewarded } = await insertVisit(transaction, visit);
  if (isRewarded) {
    const description = business.name;
    await awardPoints(context, transaction, {
      userId,
      reason: 'visit',
      referenceId,
      points: VISIT_POINTS,
      description,
    });
  }
  if (business.category === 'restaurant') {
    await recordBadgeEvent(context, transaction, { userId, badgeKey: 'culinaryExplorer', referenceId: business.id });
  }
  if (isWeekend(visitedAt, business.time_zone)) {
    await recordBadgeEvent(context, transaction, { userId, badgeKey: 'weekendWarrior', referenceId });
  }
  await recordTrendEvent(transaction, { business, userId, kind: 'visit', referenceId, occurredAt: visitedAt });
  return true;
}
