import { idSchema } from '@halal/contracts/common';
import { getChargeExpiryTime, type TransactionRow } from '@halal/server/features/payments/rows';
import type { Database } from '@halal/server/infrastructure/database';
import type { StoredCharge } from './charge-store.ts';

function getChargeStatus(row: TransactionRow): StoredCharge['status'] {
  if (row.refunded_at !== null) return 'refunded';
  if (row.refund_reason !== null) return 'succeeded';
  if (row.status !== 'failed') return row.status;
  return row.failure_reason === 'declined' ? 'declined' : 'expired';
}

/** The fake has no storage of its own, so it rebuilds a charge that it once reported from the API's transaction. */
export async function restoreCharge(database: Database, reference: string): Promise<StoredCharge | undefined> {
  if (!idSchema.safeParse(reference).success) return undefined;
  const row = await database<TransactionRow>('transactions').where({ id: reference }).first();
  if (!row?.processor_ref) return undefined;
  return {
    reference,
    processorRef: row.processor_ref,
    status: getChargeStatus(row),
    amountMinor: row.amount_minor,
    currency: row.currency,
    createdAt: row.created_at,
    expiresAt: getChargeExpiryTime(row),
  };
}
