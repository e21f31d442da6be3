import type { AdminTransaction } from '@halal/contracts/admin-transactions';
import type { Refund, Transaction } from '@halal/contracts/transactions';
import type { Context } from '../../infrastructure/context.ts';
import type { Database } from '../../infrastructure/database.ts';
import type { BusinessRow } from '../businesses/rows.ts';
import type { CauseRow } from '../causes/service.ts';
import { MERCHANT_COLUMNS, toMerchant, type MerchantRow } from '../merchant-codes/merchants.ts';
import { getStaleCutoffTime, type TransactionRow } from './rows.ts';

interface Recipients {
  businesses: MerchantRow[];
  causes: Pick<CauseRow, 'id' | 'title' | 'photo'>[];
}

async function loadRecipients(database: Database, rows: TransactionRow[]): Promise<Recipients> {
  const businessIds = rows.flatMap((row) => row.business_id ?? []);
  const causeIds = rows.flatMap((row) => row.cause_id ?? []);
  const businessQuery = database<BusinessRow>('businesses').whereIn('id', businessIds);
  const causeQuery = database<CauseRow>('causes').whereIn('id', causeIds);
  return {
    businesses: businessIds.length > 0 ? await businessQuery.select(...MERCHANT_COLUMNS) : [],
    causes: causeIds.length > 0 ? await causeQuery.select('id', 'title', 'photo') : [],
  };
}

export function toRefund(row: TransactionRow): Refund | null {
  if (row.refund_reason === null || row.refund_requested_at === null) return null;
  return {
    reason: row.refund_reason,
    requestedAt: row.refund_requested_at.toISOString(),
    refundedAt: row.refunded_at?.toISOString() ?? null,
  };
}

function toSharedFields(row: TransactionRow, recipients: Recipients): Omit<Transaction, 'checkoutUrl' | 'badgeKey'> {
  const business = recipients.businesses.find(({ id }) => id === row.business_id);
  return {
    id: row.id,
    type: row.type,
    status: row.status,
    amountMinor: row.amount_minor,
    currency: row.currency,
    business: business ? toMerchant(business) : null,
    cause: recipients.causes.find(({ id }) => id === row.cause_id) ?? null,
    confirmationCode: row.confirmation_code,
    failureReason: row.failure_reason,
    pointsAwarded: row.points_awarded,
    refund: toRefund(row),
    createdAt: row.created_at.toISOString(),
    succeededAt: row.succeeded_at?.toISOString() ?? null,
  };
}

/** Maps `rows` to what their payer sees. */
export async function loadTransactions(context: Context, rows: TransactionRow[]): Promise<Transaction[]> {
  const recipients = await loadRecipients(context.database, rows);
  return rows.map((row) => ({
    ...toSharedFields(row, recipients),
    checkoutUrl: row.checkout_url,
    badgeKey: row.badge_key,
  }));
}

/** Maps `rows` to what an administrator sees, which omits the payer. */
export async function loadAdminTransactions(context: Context, rows: TransactionRow[]): Promise<AdminTransaction[]> {
  const recipients = await loadRecipients(context.database, rows);
  const staleCutoffTime = getStaleCutoffTime(context.clock.now());
  return rows.map((row) => ({
    ...toSharedFields(row, recipients),
    processorRef: row.processor_ref,
    isStale: row.status === 'pending' && row.created_at < staleCutoffTime,
  }));
}
