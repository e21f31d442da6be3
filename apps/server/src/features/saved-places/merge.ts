import type { RejectionCode, SavedPlaceChange } from '@halal/contracts/saved-places';
import { MAX_VISIT_AGE_MS } from '@halal/domain/visits';
import type { Context } from '../../infrastructure/context.ts';
import type { DatabaseTransaction } from '../../infrastructure/database.ts';
import type { BusinessRow } from '../businesses/rows.ts';
import { recordTrendEvent, withdrawTrendEvent } from '../trending/events.ts';
import type { SavedPlaceRow } from './rows.ts';
import { recordVisit } from './visits.ts';

const FLAG_NAMES = ['favorite', 'reacted'] as const;
type FlagName = (typeof FLAG_NAMES)[number];

const TREND_KINDS = { favorite: 'favorite', reacted: 'reaction' } as const;

/** What the changes of one sync request share. */
export interface SyncBatch {
  transaction: DatabaseTransaction;
  userId: string;
  deviceId: string | null;
  receivedAt: Date;
  /** Server time minus device time. It includes the request's latency. */
  clockOffsetMs: number;
}

/** Converts a device's timestamp to server time, never in the future and never before 1970. */
function correctTime({ receivedAt, clockOffsetMs }: SyncBatch, deviceTimestamp: string): Date {
  return new Date(Math.max(0, Math.min(Date.parse(deviceTimestamp) + clockOffsetMs, receivedAt.getTime())));
}

async function mergeFlag(
  batch: SyncBatch,
  place: SavedPlaceRow,
  business: BusinessRow,
  flag: { name: FlagName; value: boolean; updatedAt: Date },
): Promise<void> {
  const { transaction, userId, deviceId } = batch;
  const storedTime = place[`${flag.name}_updated_at`];
  const isOlder = storedTime !== null && flag.updatedAt < storedTime;
  // A slow request shifts its changes later, so the device's next change can look older than its previous one.
  const isSameDevice = deviceId !== null && deviceId === place[`${flag.name}_device_id`];
  if (isOlder && !isSameDevice) return;

  place[flag.name] = flag.value;
  place[`${flag.name}_updated_at`] = isOlder ? storedTime : flag.updatedAt;
  place[`${flag.name}_device_id`] = deviceId;

  const event = { kind: TREND_KINDS[flag.name], referenceId: `${userId}:${business.id}` };
  if (flag.value) await recordTrendEvent(transaction, { ...event, business, userId, occurredAt: flag.updatedAt });
  else await withdrawTrendEvent(transaction, event);
}

async function mergeVisit(
  context: Context,
  { transaction, userId }: SyncBatch,
  place: SavedPlaceRow,
  business: BusinessRow,
  visitedAt: Date,
): Promise<void> {
  if (!(await recordVisit(context, transaction, { userId, business, visitedAt }))) return;
  place.visit_count += 1;
  if (place.visited_at === null || visitedAt > place.visited_at) place.visited_at = visitedAt;
}

/**
 * Applies each field of `change` to `place`, which the caller stores, and writes the visit and trend events.
 * Returns why a field was refused, or null. Losing to a later change is not a refusal.
 */
export async function mergeChange(
  context: Context,
  batch: SyncBatch,
  place: SavedPlaceRow,
  business: BusinessRow,
  change: SavedPlaceChange,
): Promise<RejectionCode | null> {
  const isAvailable = business.status === 'approved';
  const updatedAt = correctTime(batch, change.updatedAt);
  let rejectionCode: RejectionCode | null = null;

  for (const name of FLAG_NAMES) {
    const value = change[name];
    if (value === undefined) continue;
    // A suspended business can be removed from a list, but not added to one.
    if (value && !place[name] && !isAvailable) rejectionCode = 'business_unavailable';
    else await mergeFlag(batch, place, business, { name, value, updatedAt });
  }

  if (!change.visitedAt) return rejectionCode;
  if (!isAvailable) return 'business_unavailable';
  const visitedAt = correctTime(batch, change.visitedAt);
  if (batch.receivedAt.getTime() - visitedAt.getTime() > MAX_VISIT_AGE_MS) return 'visit_too_old';
  await mergeVisit(context, batch, place, business, visitedAt);
  return null;
}
