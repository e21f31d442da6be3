import type {
  FailureReason,
  RefundReason,
  Transaction,
  TransactionStatus,
  TransactionType,
} from '@halal/contracts/transactions';
import { MINUTE_MS, SECOND_MS, type LocalDate } from '@halal/domain/time';
import { getOnlyRow, type Database, type DatabaseTransaction } from '../../infrastructure/database.ts';
import { NotFoundError } from '../../infrastructure/http-errors.ts';

const CHARGE_LIFETIME_MS = 15 * MINUTE_MS;
const STALE_AGE_MS = CHARGE_LIFETIME_MS + 15 * MINUTE_MS;
const RECONCILE_DELAY_MS = 30 * SECOND_MS;

export interface TransactionRow {
  id: string;
  /** Null after the payer has deleted their account. */
  user_id: string | null;
  idempotency_key: string | null;
  type: TransactionType;
  business_id: string | null;
  payee_id: string | null;
  merchant_code: string | null;
  cause_id: string | null;
  amount_minor: number;
  currency: string;
  status: TransactionStatus;
  failure_reason: FailureReason | null;
  processor_ref: string | null;
  checkout_url: string | null;
  confirmation_code: string | null;
  confirmation_date: LocalDate | null;
  points_awarded: number;
  badge_key: Transaction['badgeKey'];
  refund_reason: RefundReason | null;
  created_at: Date;
  succeeded_at: Date | null;
  refund_requested_at: Date | null;
  refunded_at: Date | null;
  reconcile_at: Date | null;
}

export function getChargeExpiryTime(row: TransactionRow): Date {
  return new Date(row.created_at.getTime() + CHARGE_LIFETIME_MS);
}

/** A pending transaction created before this time is stale: reconciliation should have finalized it. */
export function getStaleCutoffTime(now: Date): Date {
  return new Date(now.getTime() - STALE_AGE_MS);
}

/** Leaves a request to the payment backend time to finish before reconciliation asks about it. */
export function getNextReconcileTime(now: Date): Date {
  return new Date(now.getTime() + RECONCILE_DELAY_MS);
}

export function isRefundPending(row: TransactionRow): boolean {
  return row.refund_requested_at !== null && row.refunded_at === null;
}

export async function getTransactionRow(database: Database, id: string): Promise<TransactionRow> {
  const row = await database<TransactionRow>('transactions').where({ id }).first();
  if (!row) throw new NotFoundError('Transaction', id);
  return row;
}

/** Serializes the request handler, callbacks and the reconciliation job, which may all report one result. */
export async function lockTransactionRow(transaction: DatabaseTransaction, id: string): Promise<TransactionRow> {
  const row = await transaction<TransactionRow>('transactions').where({ id }).forUpdate().first();
  if (!row) throw new NotFoundError('Transaction', id);
  return row;
}

export async function updateTransactionRow(
  database: Database,
  id: string,
  changes: Partial<TransactionRow>,
): Promise<TransactionRow> {
  return getOnlyRow(await database<TransactionRow>('transactions').where({ id }).update(changes).returning('*'));
}
