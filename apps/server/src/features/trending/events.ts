import type { Database } from '../../infrastructure/database.ts';
import type { BusinessRow } from '../businesses/rows.ts';

export type TrendEventKind = 'visit' | 'payment' | 'favorite' | 'reaction';

export interface TrendEventKey {
  kind: TrendEventKind;
  /** The visit's id, the transaction's id, or `${userId}:${businessId}` for a favorite or reaction. */
  referenceId: string;
}

export interface TrendEvent extends TrendEventKey {
  business: Pick<BusinessRow, 'id' | 'owner_id'>;
  /** Null for a payment that succeeds after its user's account was deleted. */
  userId: string | null;
  occurredAt: Date;
}

/** Idempotent. A favorite or reaction that is set again counts from the time at which it was first set. */
export async function recordTrendEvent(database: Database, event: TrendEvent): Promise<void> {
  const { business, userId, kind, referenceId, occurredAt } = event;
  if (userId !== null && userId === business.owner_id) return;

  await database('trend_events')
    .insert({ kind, reference_id: referenceId, business_id: business.id, user_id: userId, occurred_at: occurredAt })
    .onConflict(['kind', 'reference_id'])
    .merge({ is_withdrawn: false })
    // A refund is final, so a replayed payment stays withdrawn.
    .whereIn('trend_events.kind', ['favorite', 'reaction']);
}

/** Excludes the event from later scores. An unknown event is ignored. */
export async function withdrawTrendEvent(database: Database, { kind, referenceId }: TrendEventKey): Promise<void> {
  await database('trend_events').where({ kind, reference_id: referenceId }).update({ is_withdrawn: true });
}
