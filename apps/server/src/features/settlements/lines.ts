import { calculateFee } from '@halal/domain/settlements';
import type { Context } from '../../infrastructure/context.ts';
import { getOnlyRow, type DatabaseTransaction } from '../../infrastructure/database.ts';
import { getFeeBasisPoints } from './fee-rates.ts';
import { lockPayee } from './payees.ts';
import { ensureOpenSettlement } from './periods.ts';
import type { SettlementLineRow } from './rows.ts';
import { addToSalesBucket } from './sales-buckets.ts';

/** The columns of a `transactions` row that a line needs. */
export interface SettledPayment {
  id: string;
  payee_id: string | null;
  amount_minor: number;
}

type NewLine = Omit<SettlementLineRow, 'id' | 'settlement_id' | 'created_at'>;

async function appendLine(
  context: Context,
  transaction: DatabaseTransaction,
  line: NewLine,
): Promise<SettlementLineRow> {
  const payee = await lockPayee(transaction, line.payee_id);
  // Read under the lock: the week may have closed while this transaction waited.
  const now = context.clock.now();
  const settlement = await ensureOpenSettlement(transaction, payee, now);

  const isRefund = line.kind === 'refund';
  await transaction('settlements')
    .where({ id: settlement.id })
    .increment({
      gross_minor: line.gross_minor,
      fee_minor: line.fee_minor,
      refunded_minor: isRefund ? -line.gross_minor : 0,
      payment_count: isRefund ? 0 : 1,
      refund_count: isRefund ? 1 : 0,
    });
  const rows = await transaction<SettlementLineRow>('settlement_lines')
    .insert({ ...line, settlement_id: settlement.id, created_at: now })
    .returning('*');
  return getOnlyRow(rows);
}

/** Credits a payment that has just succeeded to its payee, less the fee at the current rate. */
export async function recordPaymentLine(
  context: Context,
  transaction: DatabaseTransaction,
  payment: SettledPayment,
): Promise<void> {
  if (payment.payee_id === null) throw new Error(`Transaction id=${payment.id} has payee_id=null`);

  const basisPoints = await getFeeBasisPoints(transaction);
  const line = await appendLine(context, transaction, {
    payee_id: payment.payee_id,
    transaction_id: payment.id,
    kind: 'payment',
    gross_minor: payment.amount_minor,
    fee_minor: calculateFee(payment.amount_minor, basisPoints),
    fee_basis_points: basisPoints,
  });
  await addToSalesBucket(transaction, line, 1);
}

/** Debits a refunded payment from its payee's open settlement, and returns the fee that the payment was charged. */
export async function recordRefundLine(
  context: Context,
  transaction: DatabaseTransaction,
  payment: SettledPayment,
): Promise<void> {
  const paymentLine = getOnlyRow(
    await transaction<SettlementLineRow>('settlement_lines').where({ transaction_id: payment.id, kind: 'payment' }),
  );
  await appendLine(context, transaction, {
    payee_id: paymentLine.payee_id,
    transaction_id: payment.id,
    kind: 'refund',
    gross_minor: -paymentLine.gross_minor,
    fee_minor: -paymentLine.fee_minor,
    fee_basis_points: paymentLine.fee_basis_points,
  });
  await addToSalesBucket(transaction, paymentLine, -1);
}
