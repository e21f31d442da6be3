import type { Page } from '@halal/contracts/common';
import type { PointsEntry } from '@halal/contracts/rewards';
import type { PointsReason } from '@halal/domain/points';
import type { Context } from '../../infrastructure/context.ts';
import type { Database, DatabaseTransaction } from '../../infrastructure/database.ts';
import { fetchNewestFirst, mapPage } from '../../infrastructure/paging.ts';
import { lockUser } from './user-lock.ts';

interface PointsEntryRow {
  id: string;
  user_id: string;
  delta: number;
  reason: PointsReason;
  reference_id: string;
  description: string;
  created_at: Date;
}

interface PointsChange {
  userId: string;
  /** The id of the transaction, visit or recommendation. */
  referenceId: string;
  /** Not negative, also for a reversal. */
  points: number;
  /** The name of the business or cause. The app adds the reason. */
  description: string;
}

interface PointsAward extends PointsChange {
  reason: Exclude<PointsReason, 'refund'>;
}

async function appendEntry(
  context: Context,
  transaction: DatabaseTransaction,
  { userId, referenceId, description }: PointsChange,
  reason: PointsReason,
  delta: number,
): Promise<void> {
  const insertedRows = await transaction<PointsEntryRow>('points_entries')
    .insert({ user_id: userId, delta, reason, reference_id: referenceId, description, created_at: context.clock.now() })
    .onConflict(['reference_id', 'reason'])
    .ignore()
    .returning('id');
  if (insertedRows.length > 0) await transaction('users').where({ id: userId }).increment('points_balance', delta);
}

/** Adds points once per `reason` and `referenceId`. Zero points, or a deleted user, write no entry. */
export async function awardPoints(
  context: Context,
  transaction: DatabaseTransaction,
  award: PointsAward,
): Promise<void> {
  if (award.points === 0 || !(await lockUser(transaction, award.userId))) return;
  await appendEntry(context, transaction, award, award.reason, award.points);
}

/** Writes one `refund` entry per `referenceId`, clamped so that the balance stays at or above zero. */
export async function reversePoints(
  context: Context,
  transaction: DatabaseTransaction,
  reversal: PointsChange,
): Promise<void> {
  if (reversal.points === 0) return;
  const user = await lockUser(transaction, reversal.userId);
  if (!user) return;
  await appendEntry(context, transaction, reversal, 'refund', -Math.min(reversal.points, user.points_balance));
}

function toPointsEntry(row: PointsEntryRow): PointsEntry {
  return {
    id: row.id,
    delta: row.delta,
    reason: row.reason,
    referenceId: row.reference_id,
    description: row.description,
    createdAt: row.created_at.toISOString(),
  };
}

export async function listPointsEntries(
  database: Database,
  userId: string,
  cursor: string | undefined,
): Promise<Page<PointsEntry>> {
  const query = database('points_entries').where({ user_id: userId });
  return mapPage(await fetchNewestFirst<PointsEntryRow>(query, 'points_entries', cursor), toPointsEntry);
}
