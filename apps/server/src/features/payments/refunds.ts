import type { RefundReason } from '@halal/contracts/transactions';
import type { Context } from '../../infrastructure/context.ts';
import type { DatabaseTransaction } from '../../infrastructure/database.ts';
import { ConflictError, NotFoundError } from '../../infrastructure/http-errors.ts';
import { recordAuditEntry } from '../audit/service.ts';
import { getOwnedBusiness } from '../businesses/access.ts';
import { findPayee } from '../settlements/payees.ts';
import { finalizeTransaction, isBackendError } from './finalization.ts';
import {
  getNextReconcileTime,
  getTransactionRow,
  isRefundPending,
  lockTransactionRow,
  updateTransactionRow,
  type TransactionRow,
} from './rows.ts';

function persistRefundRequest(
  context: Context,
  transaction: DatabaseTransaction,
  lockedRow: TransactionRow,
  reason: RefundReason,
): Promise<TransactionRow> {
  if (lockedRow.status !== 'succeeded') {
    throw new ConflictError('not_refundable', `Transaction ${lockedRow.id} has status=${lockedRow.status}`);
  }
  const now = context.clock.now();
  return updateTransactionRow(transaction, lockedRow.id, {
    refund_reason: reason,
    refund_requested_at: now,
    reconcile_at: getNextReconcileTime(now),
  });
}

/** Sends the persisted refund request of `row`, if it has one that the payment backend has not confirmed. */
export async function sendPendingRefund(context: Context, row: TransactionRow): Promise<TransactionRow> {
  if (!isRefundPending(row)) return row;
  if (row.processor_ref === null) throw new Error(`Transaction id=${row.id} was charged but has processor_ref=null`);
  return finalizeTransaction(context, row.id, await context.paymentProvider.refund(row.processor_ref));
}

/** The request is already persisted, so a failure of the payment backend only delays it. */
async function attemptRefund(context: Context, row: TransactionRow): Promise<TransactionRow> {
  try {
    return await sendPendingRefund(context, row);
  } catch (error) {
    if (!isBackendError(error)) throw error;
    context.logger.warn({ err: error, transactionId: row.id }, 'Refund is left to reconciliation');
    return getTransactionRow(context.database, row.id);
  }
}

/** A repeated request returns the existing refund. */
export async function refundAsOwner(
  context: Context,
  ownerId: string,
  businessId: string,
  transactionId: string,
): Promise<TransactionRow> {
  const business = await getOwnedBusiness(context.database, ownerId, businessId);
  // Comparing payees keeps a new owner from refunding what the previous owner was paid.
  const payee = await findPayee(context.database, business.id, ownerId);
  const requestedRow = await context.database.transaction(async (transaction) => {
    const row = await lockTransactionRow(transaction, transactionId);
    if (row.payee_id !== payee?.id) throw new NotFoundError('Transaction', transactionId);
    return row.refund_reason === null ? persistRefundRequest(context, transaction, row, 'owner') : row;
  });
  return attemptRefund(context, requestedRow);
}

export async function refundAsAdmin(context: Context, adminId: string, transactionId: string): Promise<TransactionRow> {
  const requestedRow = await context.database.transaction(async (transaction) => {
    const row = await lockTransactionRow(transaction, transactionId);
    if (row.refund_reason !== null) {
      throw new ConflictError('already_decided', `Transaction ${row.id} has a refund with reason=${row.refund_reason}`);
    }
    const details = { amountMinor: row.amount_minor, currency: row.currency };
    await recordAuditEntry(context, transaction, { adminId, action: 'transaction.refund', subjectId: row.id, details });
    return persistRefundRequest(context, transaction, row, 'admin');
  });
  return attemptRefund(context, requestedRow);
}
