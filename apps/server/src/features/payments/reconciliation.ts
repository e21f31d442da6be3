import { SECOND_MS } from '@halal/domain/time';
import type { Context } from '../../infrastructure/context.ts';
import { queryRows } from '../../infrastructure/database.ts';
import { recordAuditEntry } from '../audit/service.ts';
import { failUnchargedTransaction, finalizeTransaction } from './finalization.ts';
import { sendPendingRefund } from './refunds.ts';
import { getChargeExpiryTime, getNextReconcileTime, getTransactionRow, type TransactionRow } from './rows.ts';

/** A batch is reconciled concurrently. This leaves half of the default connection pool to requests. */
const BATCH_SIZE = 5;
const MAX_RUN_DURATION_MS = 50 * SECOND_MS;

/** Applies the payment backend's state of `row`, and sends its refund if one is pending. It never charges. */
async function reconcileTransaction(context: Context, row: TransactionRow): Promise<TransactionRow> {
  // Read before the request: "unknown" is final only if it was asked after the expiry.
  const isExpired = context.clock.now() > getChargeExpiryTime(row);
  const charge = await context.paymentProvider.getChargeStatus(row.id);
  if (charge) return sendPendingRefund(context, await finalizeTransaction(context, row.id, charge));
  return isExpired ? failUnchargedTransaction(context, row.id, 'expired') : row;
}

async function reconcileClaimedTransaction(context: Context, row: TransactionRow): Promise<void> {
  await reconcileTransaction(context, row);
  if (row.status !== 'failed') return;
  // That was the one recheck of a failure. A late success has a `refund_reason`, and stays scheduled.
  await context.database('transactions').where({ id: row.id, refund_reason: null }).update({ reconcile_at: null });
}

/** Postpones and returns the rows due by `dueTime`, so that another run skips them and a crash only delays them. */
function claimDueTransactions(context: Context, dueTime: Date): Promise<TransactionRow[]> {
  return queryRows<TransactionRow>(
    context.database,
    `with due as materialized (
       select id from transactions where reconcile_at <= :dueTime
       order by reconcile_at limit :batchSize for update skip locked
     )
     update transactions set reconcile_at = :nextTime from due where transactions.id = due.id
     returning transactions.*`,
    { dueTime, batchSize: BATCH_SIZE, nextTime: getNextReconcileTime(context.clock.now()) },
  );
}

/** Reconciles pending charges, pending refunds and recent failures. A row that fails is retried by the next run. */
export async function reconcileTransactions(context: Context): Promise<void> {
  const startTime = context.clock.now();
  let rows: TransactionRow[];
  do {
    rows = await claimDueTransactions(context, startTime);
    await Promise.all(
      rows.map((row) =>
        reconcileClaimedTransaction(context, row).catch((error: unknown) => {
          context.logger.error({ err: error, transactionId: row.id }, 'Reconciliation of a transaction failed');
        }),
      ),
    );
    // A slow backend must not make runs pile up: the next scheduled run continues with the oldest due rows.
  } while (rows.length > 0 && context.clock.now().getTime() - startTime.getTime() < MAX_RUN_DURATION_MS);
}

/** Finds what scheduled reconciliation cannot, such as a chargeback whose callback never arrived. */
export async function reconcileAsAdmin(
  context: Context,
  adminId: string,
  transactionId: string,
): Promise<TransactionRow> {
  const row = await getTransactionRow(context.database, transactionId);
  await recordAuditEntry(context, context.database, { adminId, action: 'transaction.reconcile', subjectId: row.id });
  return reconcileTransaction(context, row);
}
