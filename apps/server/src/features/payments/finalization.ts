import type { FailureReason } from '@halal/contracts/transactions';
import type { Context } from '../../infrastructure/context.ts';
import type { DatabaseTransaction } from '../../infrastructure/database.ts';
import { ConflictError } from '../../infrastructure/http-errors.ts';
import { PaymentProviderError, type Charge } from '../../infrastructure/payment-provider.ts';
import { lockTransactionRow, updateTransactionRow, type TransactionRow } from './rows.ts';
import { recordFailure, recordLateSuccess, recordRefund, recordSuccess } from './transitions.ts';

class ChargeMismatchError extends ConflictError {
  constructor(row: TransactionRow, charge: Charge) {
    super(
      'charge_mismatch',
      `Charge ${charge.processorRef} of ${charge.amountMinor} ${charge.currency} does not match transaction ${row.id}`,
    );
  }
}

/** Returns true when the payment backend failed or contradicted a transaction. Reconciliation retries either. */
export function isBackendError(error: unknown): boolean {
  return error instanceof PaymentProviderError || error instanceof ChargeMismatchError;
}

function isChargeOfRow(charge: Charge, row: TransactionRow): boolean {
  return (
    charge.reference === row.id &&
    charge.amountMinor === row.amount_minor &&
    charge.currency === row.currency &&
    (row.processor_ref === null || row.processor_ref === charge.processorRef)
  );
}

async function applySuccess(
  context: Context,
  transaction: DatabaseTransaction,
  row: TransactionRow,
): Promise<TransactionRow> {
  if (row.status === 'pending') return recordSuccess(context, transaction, row);
  if (row.status === 'failed' && row.refund_reason === null) return recordLateSuccess(context, transaction, row);
  return row;
}

async function applyCharge(
  context: Context,
  transaction: DatabaseTransaction,
  row: TransactionRow,
  charge: Charge,
): Promise<TransactionRow> {
  switch (charge.status) {
    case 'pending':
      if (row.status !== 'pending' || !charge.checkoutUrl) return row;
      return updateTransactionRow(transaction, row.id, { checkout_url: charge.checkoutUrl });
    case 'declined':
    case 'expired':
      return row.status === 'pending' ? recordFailure(context, transaction, row, charge.status) : row;
    case 'succeeded':
      return applySuccess(context, transaction, row);
    case 'refunded':
      if (row.refunded_at !== null) return row;
      // A refund implies a success, whose own report may be lost or still on its way.
      return recordRefund(context, transaction, await applySuccess(context, transaction, row));
  }
}

/**
 * Applies the payment backend's report of a charge, from a response, a callback or reconciliation. A transaction only
 * moves forward, so repeated and reordered reports change nothing.
 */
export function finalizeTransaction(context: Context, transactionId: string, charge: Charge): Promise<TransactionRow> {
  return context.database.transaction(async (transaction) => {
    let row = await lockTransactionRow(transaction, transactionId);
    if (!isChargeOfRow(charge, row)) {
      context.logger.error({ transactionId }, 'Payment backend reported a charge that does not match its transaction');
      throw new ChargeMismatchError(row, charge);
    }
    if (row.processor_ref === null) {
      row = await updateTransactionRow(transaction, row.id, { processor_ref: charge.processorRef });
    }
    return applyCharge(context, transaction, row, charge);
  });
}

/** Fails a transaction for which the payment backend has no charge, unless a callback has finalized it meanwhile. */
export function failUnchargedTransaction(
  context: Context,
  transactionId: string,
  reason: FailureReason,
): Promise<TransactionRow> {
  return context.database.transaction(async (transaction) => {
    const row = await lockTransactionRow(transaction, transactionId);
    return row.status === 'pending' ? recordFailure(context, transaction, row, reason) : row;
  });
}
