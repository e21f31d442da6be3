import type { Context } from '../../infrastructure/context.ts';
import { PaymentProviderError } from '../../infrastructure/payment-provider.ts';
import { failUnchargedTransaction, finalizeTransaction, isBackendError } from './finalization.ts';
import { prepareTransaction, type ChargeRequest } from './pending-transactions.ts';
import { getChargeExpiryTime, getTransactionRow, type TransactionRow } from './rows.ts';

async function sendCharge(context: Context, row: TransactionRow): Promise<TransactionRow> {
  try {
    const charge = await context.paymentProvider.charge(
      row.amount_minor,
      row.currency,
      row.id,
      getChargeExpiryTime(row),
    );
    return await finalizeTransaction(context, row.id, charge);
  } catch (error) {
    if (!isBackendError(error)) throw error;
    if (error instanceof PaymentProviderError && error.outcome === 'notProcessed') {
      // Failing now lets the payer try again at once, instead of waiting for the expiry.
      const currentRow = await failUnchargedTransaction(context, row.id, 'unavailable');
      if (currentRow.status === 'failed') throw error;
    }
    // A timeout never means failed: a callback or the reconciliation job decides.
    context.logger.warn({ err: error, transactionId: row.id }, 'Outcome of a charge is unknown');
    return getTransactionRow(context.database, row.id);
  }
}

/** Makes a payment or a donation. Only the request that created the transaction calls the payment backend. */
export async function createCharge(context: Context, request: ChargeRequest): Promise<TransactionRow> {
  const { row, isNew } = await prepareTransaction(context, request);
  return isNew ? sendCharge(context, row) : row;
}
