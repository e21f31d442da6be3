import { hash } from 'node:crypto';
import type { RejectionCode, SavedPlaceChange } from '@halal/contracts/saved-places';
import { DAY_MS } from '@halal/domain/time';
import type { DatabaseTransaction } from '../../infrastructure/database.ts';

/** Three times a session's idle timeout, which bounds how long a signed-in device waits to retry. */
const RECEIPT_RETENTION_MS = 90 * DAY_MS;

interface ReceiptRow {
  user_id: string;
  change_hash: string;
  rejection_code: RejectionCode | null;
  created_at: Date;
}

/** The outcome of each processed change by its hash: a rejection code, or null when it was accepted. */
export type Receipts = Map<string, RejectionCode | null>;

/**
 * Identifies a change by its uncorrected values. The measured clock offset differs between tries, so a replay
 * recognized only by its corrected time could overtake a later change from another device.
 */
export function hashChange({ id, businessId, updatedAt, favorite, reacted, visitedAt }: SavedPlaceChange): string {
  return hash('sha256', JSON.stringify([id, businessId, updatedAt, favorite, reacted, visitedAt]), 'base64url');
}

export async function loadReceipts(
  transaction: DatabaseTransaction,
  userId: string,
  changes: SavedPlaceChange[],
): Promise<Receipts> {
  const rows = await transaction<ReceiptRow>('sync_receipts')
    .where({ user_id: userId })
    .whereIn('change_hash', changes.map(hashChange));
  return new Map(rows.map((row) => [row.change_hash, row.rejection_code]));
}

/** Stores the new `receipts`, and deletes the user's expired ones. */
export async function saveReceipts(
  transaction: DatabaseTransaction,
  userId: string,
  receipts: Receipts,
  now: Date,
): Promise<void> {
  await transaction<ReceiptRow>('sync_receipts')
    .where({ user_id: userId })
    .where('created_at', '<', new Date(now.getTime() - RECEIPT_RETENTION_MS))
    .delete();
  if (receipts.size === 0) return;
  const rows = [...receipts].map(([changeHash, rejectionCode]) => ({
    user_id: userId,
    change_hash: changeHash,
    rejection_code: rejectionCode,
    created_at: now,
  }));
  await transaction<ReceiptRow>('sync_receipts').insert(rows).onConflict().ignore();
}
