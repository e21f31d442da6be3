import { randomUUID } from 'node:crypto';
import type { SavedPlaceChange, SyncBody, SyncResult } from '@halal/contracts/saved-places';
import type { Context } from '../../infrastructure/context.ts';
import type { DatabaseTransaction } from '../../infrastructure/database.ts';
import { HttpError } from '../../infrastructure/http-errors.ts';
import { hasBeenListed, type BusinessRow } from '../businesses/rows.ts';
import { lockUser } from '../rewards/user-lock.ts';
import { mergeChange, type SyncBatch } from './merge.ts';
import { hashChange, loadReceipts, saveReceipts } from './receipts.ts';
import { loadBusinessesById, toSavedPlaces, type SavedPlaceRow } from './rows.ts';

function createEmptyPlace({ userId, receivedAt }: SyncBatch, businessId: string): SavedPlaceRow {
  return {
    id: randomUUID(),
    user_id: userId,
    business_id: businessId,
    favorite: false,
    favorite_updated_at: null,
    favorite_device_id: null,
    reacted: false,
    reacted_updated_at: null,
    reacted_device_id: null,
    visited_at: null,
    visit_count: 0,
    version: 0,
    created_at: receivedAt,
  };
}

/** Returns a row for each business that the directory lists or once listed. */
async function loadPlaces(batch: SyncBatch, businesses: BusinessRow[]): Promise<Map<string, SavedPlaceRow>> {
  const businessIds = businesses.filter(hasBeenListed).map(({ id }) => id);
  const storedRows = await batch
    .transaction<SavedPlaceRow>('saved_places')
    .where({ user_id: batch.userId })
    .whereIn('business_id', businessIds);
  const rows = [...businessIds.map((id) => createEmptyPlace(batch, id)), ...storedRows];
  return new Map(rows.map((row) => [row.business_id, row]));
}

async function savePlaces({ transaction, userId }: SyncBatch, places: SavedPlaceRow[]): Promise<void> {
  if (places.length === 0) return;
  const latestRow = await transaction<SavedPlaceRow>('saved_places')
    .where({ user_id: userId })
    .orderBy('version', 'desc')
    .first('version');
  const firstVersion = (latestRow?.version ?? 0) + 1;
  await transaction<SavedPlaceRow>('saved_places')
    .insert(places.map((place, index) => ({ ...place, version: firstVersion + index })))
    .onConflict(['business_id', 'user_id'])
    .merge();
}

async function applyChanges(
  context: Context,
  batch: SyncBatch,
  changes: SavedPlaceChange[],
): Promise<Pick<SyncResult, 'items' | 'rejections'>> {
  const { transaction, userId, receivedAt } = batch;
  const businessIds = changes.map((change) => change.businessId);
  const businessesById = await loadBusinessesById(transaction, businessIds);
  const placesByBusinessId = await loadPlaces(batch, [...businessesById.values()]);
  const receipts = await loadReceipts(transaction, userId, changes);
  const changedPlaces = new Set<SavedPlaceRow>();

  for (const change of changes) {
    const changeHash = hashChange(change);
    if (receipts.has(changeHash)) continue;
    const business = businessesById.get(change.businessId);
    const place = placesByBusinessId.get(change.businessId);
    if (business && place) {
      receipts.set(changeHash, await mergeChange(context, batch, place, business, change));
      changedPlaces.add(place);
    } else {
      receipts.set(changeHash, 'business_not_found');
    }
  }
  await savePlaces(batch, [...changedPlaces]);
  await saveReceipts(transaction, userId, receipts, receivedAt);

  return {
    items: toSavedPlaces([...placesByBusinessId.values()], businessesById, receivedAt),
    rejections: changes.flatMap((change, index) => {
      const code = receipts.get(hashChange(change));
      return code ? [{ index, businessId: change.businessId, code }] : [];
    }),
  };
}

async function lockPointsBalance(transaction: DatabaseTransaction, userId: string): Promise<number> {
  const user = await lockUser(transaction, userId);
  if (!user) throw new HttpError(401, 'unauthenticated', `User ${userId} was deleted during the request`);
  return user.points_balance;
}

/** Merges a device's changes in one transaction. Sending them again changes nothing and repeats the rejections. */
export function syncSavedPlaces(context: Context, userId: string, body: SyncBody): Promise<SyncResult> {
  // Read before waiting for the lock, so that the wait does not count as clock offset.
  const receivedAt = context.clock.now();
  const clockOffsetMs = receivedAt.getTime() - Date.parse(body.deviceTime);

  return context.database.transaction(async (transaction) => {
    const initialBalance = await lockPointsBalance(transaction, userId);
    const batch = { transaction, userId, deviceId: body.deviceId ?? null, receivedAt, clockOffsetMs };
    const result = await applyChanges(context, batch, body.changes);
    return { ...result, pointsAwarded: (await lockPointsBalance(transaction, userId)) - initialBalance };
  });
}
