import type { Badge } from '@halal/contracts/rewards';
import { BADGE_KEYS, BADGES, type BadgeKey } from '@halal/domain/badges';
import type { Context } from '../../infrastructure/context.ts';
import type { Database, DatabaseTransaction } from '../../infrastructure/database.ts';
import { createNotification } from '../notifications/service.ts';
import { lockUser } from './user-lock.ts';

interface BadgeEventRow {
  user_id: string;
  badge_key: BadgeKey;
  reference_id: string;
}

interface EarnedBadgeRow {
  user_id: string;
  badge_key: BadgeKey;
  earned_at: Date;
}

interface BadgeEvent {
  userId: string;
  badgeKey: BadgeKey;
  /** What counts once: the id of a restaurant, visit, transaction or recommendation. */
  referenceId: string;
}

/** Counts `referenceId` once. The event that reaches the target earns the badge and notifies the user. */
export async function recordBadgeEvent(
  context: Context,
  transaction: DatabaseTransaction,
  { userId, badgeKey, referenceId }: BadgeEvent,
): Promise<void> {
  if (!(await lockUser(transaction, userId))) return;
  const badgeColumns = { user_id: userId, badge_key: badgeKey };
  // An earned badge is permanent, so later events are not stored and a user has at most `target` rows per badge.
  if (await transaction<EarnedBadgeRow>('earned_badges').where(badgeColumns).first()) return;

  await transaction<BadgeEventRow>('badge_events')
    .insert({ ...badgeColumns, reference_id: referenceId })
    .onConflict()
    .ignore();
  const events = await transaction<BadgeEventRow>('badge_events').where(badgeColumns);
  const { name, target, achievement } = BADGES[badgeKey];
  if (events.length < target) return;

  await transaction<EarnedBadgeRow>('earned_badges').insert({ ...badgeColumns, earned_at: context.clock.now() });
  await createNotification(context, transaction, {
    userId,
    type: 'badgeEarned',
    title: `You earned the ${name} badge`,
    body: achievement,
    subjectId: badgeKey,
  });
}

/** Removes a refunded transaction from the badge's progress. An earned badge stays. */
export async function withdrawBadgeEvent(
  transaction: DatabaseTransaction,
  { userId, badgeKey, referenceId }: BadgeEvent,
): Promise<void> {
  await lockUser(transaction, userId);
  await transaction<BadgeEventRow>('badge_events')
    .where({ user_id: userId, badge_key: badgeKey, reference_id: referenceId })
    .delete();
}

export async function listBadges(database: Database, userId: string): Promise<Badge[]> {
  const events = await database<BadgeEventRow>('badge_events').where({ user_id: userId });
  const earnedBadges = await database<EarnedBadgeRow>('earned_badges').where({ user_id: userId });
  return BADGE_KEYS.map((key) => {
    const { target } = BADGES[key];
    const earnedAt = earnedBadges.find((row) => row.badge_key === key)?.earned_at.toISOString() ?? null;
    const progress = earnedAt ? target : events.filter((row) => row.badge_key === key).length;
    return { key, progress, target, earnedAt };
  });
}
