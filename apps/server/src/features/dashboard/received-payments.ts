import type { Page } from '@halal/contracts/common';
import type { ReceivedPayment, ReceivedPaymentsQuery } from '@halal/contracts/dashboard';
import type { Knex } from 'knex';
import type { Database } from '../../infrastructure/database.ts';
import { NotFoundError } from '../../infrastructure/http-errors.ts';
import { fetchNewestFirst, mapPage } from '../../infrastructure/paging.ts';
import type { BusinessRow } from '../businesses/rows.ts';
import { findCurrentPayee } from '../settlements/payees.ts';
import type { SettlementLineDetailRow } from '../settlements/rows.ts';

interface ReceivedPaymentRow extends SettlementLineDetailRow {
  currency: string;
  refund_requested_at: Date | null;
  refunded_at: Date | null;
}

/** Reads the payee's own lines, so that a new owner sees none of the previous owner's payments. */
function selectReceivedPayments(database: Database, payeeId: string): Knex.QueryBuilder {
  return database('settlement_lines')
    .join('transactions', 'transactions.id', 'settlement_lines.transaction_id')
    .where({ 'settlement_lines.payee_id': payeeId, kind: 'payment' })
    .select('settlement_lines.*', 'confirmation_code', 'currency', 'refund_requested_at', 'refunded_at');
}

function getStatus(row: ReceivedPaymentRow): ReceivedPayment['status'] {
  if (row.refunded_at) return 'refunded';
  return row.refund_requested_at ? 'refundPending' : 'succeeded';
}

function toReceivedPayment(row: ReceivedPaymentRow, timeZone: string): ReceivedPayment {
  return {
    id: row.transaction_id,
    confirmationCode: row.confirmation_code,
    status: getStatus(row),
    currency: row.currency,
    amountMinor: row.gross_minor,
    feeMinor: row.fee_minor,
    feeBasisPoints: row.fee_basis_points,
    paidAt: row.created_at.toISOString(),
    refundedAt: row.refunded_at?.toISOString() ?? null,
    timeZone,
  };
}

export async function listPayments(
  database: Database,
  business: BusinessRow,
  { cursor, confirmationCode, since }: ReceivedPaymentsQuery & { since?: Date },
): Promise<Page<ReceivedPayment>> {
  const payee = await findCurrentPayee(database, business);
  if (!payee) return { items: [], nextCursor: null };

  const query = selectReceivedPayments(database, payee.id);
  if (confirmationCode) query.where({ confirmation_code: confirmationCode, business_id: business.id });
  if (since) query.where('settlement_lines.created_at', '>=', since);
  const page = await fetchNewestFirst<ReceivedPaymentRow>(query, 'settlement_lines', cursor);
  return mapPage(page, (row) => toReceivedPayment(row, business.time_zone));
}

export async function getPayment(
  database: Database,
  business: BusinessRow,
  transactionId: string,
): Promise<ReceivedPayment> {
  const payee = await findCurrentPayee(database, business);
  const [row]: ReceivedPaymentRow[] = payee
    ? await selectReceivedPayments(database, payee.id).where({ transaction_id: transactionId })
    : [];
  if (!row) throw new NotFoundError('Payment', transactionId);
  return toReceivedPayment(row, business.time_zone);
}
