import { MINUTE_MS } from '@halal/domain/time';
import type { Database, DatabaseTransaction } from '../../infrastructure/database.ts';
import type { SettlementLineRow } from './rows.ts';

const BUCKET_DURATION_MS = 15 * MINUTE_MS;

/** Running totals, so that polling the dashboard reads at most 100 rows however many payments a day has. */
export interface SalesBucketRow {
  payee_id: string;
  starts_at: Date;
  total_minor: number;
  payment_count: number;
}

/** Adds `paymentLine` to the bucket of its time, or takes it out again with `sign` -1. */
export async function addToSalesBucket(
  transaction: DatabaseTransaction,
  paymentLine: SettlementLineRow,
  sign: 1 | -1,
): Promise<void> {
  const bucketIndex = Math.floor(paymentLine.created_at.getTime() / BUCKET_DURATION_MS);
  await transaction<SalesBucketRow>('sales_buckets')
    .insert({
      payee_id: paymentLine.payee_id,
      starts_at: new Date(bucketIndex * BUCKET_DURATION_MS),
      total_minor: sign * paymentLine.gross_minor,
      payment_count: sign,
    })
    .onConflict(['payee_id', 'starts_at'])
    .merge({
      total_minor: transaction.raw('sales_buckets.total_minor + excluded.total_minor'),
      payment_count: transaction.raw('sales_buckets.payment_count + excluded.payment_count'),
    });
}

export function listSalesBucketsSince(database: Database, payeeId: string, since: Date): Promise<SalesBucketRow[]> {
  return database<SalesBucketRow>('sales_buckets').where({ payee_id: payeeId }).where('starts_at', '>=', since);
}
