import type { Context } from '../../infrastructure/context.ts';
import type { Database, DatabaseTransaction } from '../../infrastructure/database.ts';
import { ConflictError } from '../../infrastructure/http-errors.ts';
import { IdempotencyKeyReusedError } from '../../infrastructure/idempotency.ts';
import { assertAmountInRange } from '../../infrastructure/payment-settings.ts';
import { getCauseRow } from '../causes/service.ts';
import { getPayableCode, MerchantNotAcceptingError } from '../merchant-codes/merchants.ts';
import { ensurePayee } from '../settlements/payees.ts';
import { lockPayer } from './payers.ts';
import { getNextReconcileTime, type TransactionRow } from './rows.ts';

export type RecipientParameters = { type: 'payment'; qrCode: string } | { type: 'donation'; causeId: string };

export type ChargeRequest = RecipientParameters & { userId: string; amountMinor: number; idempotencyKey?: string };

export interface PreparedTransaction {
  row: TransactionRow;
  /** False when an earlier request with the same key created `row`. */
  isNew: boolean;
}

export function findTransactionByKey(
  database: Database,
  userId: string,
  idempotencyKey: string,
): Promise<TransactionRow | undefined> {
  return database<TransactionRow>('transactions').where({ user_id: userId, idempotency_key: idempotencyKey }).first();
}

function hasSameParameters(row: TransactionRow, request: ChargeRequest): boolean {
  const hasSameRecipient =
    request.type === 'payment' ? row.merchant_code === request.qrCode : row.cause_id === request.causeId.toLowerCase();
  return hasSameRecipient && row.amount_minor === request.amountMinor;
}

async function resolveRecipientColumns(
  transaction: DatabaseTransaction,
  request: ChargeRequest,
): Promise<Partial<TransactionRow>> {
  if (request.type === 'donation') {
    const cause = await getCauseRow(transaction, request.causeId);
    if (!cause.is_active) throw new ConflictError('cause_inactive', `Cause ${cause.id} takes no new donations`);
    return { cause_id: cause.id };
  }

  const { merchantCode, business } = await getPayableCode(transaction, request.qrCode);
  const fixedAmountMinor = merchantCode.fixed_amount_minor;
  if (fixedAmountMinor !== null && fixedAmountMinor !== request.amountMinor) {
    const message = `amountMinor=${request.amountMinor} differs from the code's fixed amount of ${fixedAmountMinor}`;
    throw new ConflictError('fixed_amount_mismatch', message);
  }
  const payeeId = await ensurePayee(transaction, business);
  if (!payeeId) throw new MerchantNotAcceptingError(business.id);
  return { business_id: business.id, payee_id: payeeId, merchant_code: merchantCode.code };
}

/** Returns undefined when a concurrent request with the same key has inserted its row first. */
function insertPendingTransaction(context: Context, request: ChargeRequest): Promise<TransactionRow | undefined> {
  assertAmountInRange(context.config, 'amountMinor', request.amountMinor);
  return context.database.transaction(async (transaction) => {
    await lockPayer(transaction, request.userId);
    const now = context.clock.now();
    const [row] = await transaction<TransactionRow>('transactions')
      .insert({
        ...(await resolveRecipientColumns(transaction, request)),
        user_id: request.userId,
        idempotency_key: request.idempotencyKey,
        type: request.type,
        amount_minor: request.amountMinor,
        currency: context.config.CURRENCY,
        status: 'pending',
        created_at: now,
        reconcile_at: getNextReconcileTime(now),
      })
      .onConflict()
      .ignore()
      .returning('*');
    return row;
  });
}

/** Commits a pending transaction, or returns the one that the request's idempotency key already has. */
export async function prepareTransaction(context: Context, request: ChargeRequest): Promise<PreparedTransaction> {
  const { userId, idempotencyKey } = request;
  // The key is looked up before any rule is checked: a retry must find its payment even if the code is revoked by now.
  const existingRow = idempotencyKey && (await findTransactionByKey(context.database, userId, idempotencyKey));
  if (existingRow) {
    if (hasSameParameters(existingRow, request)) return { row: existingRow, isNew: false };
    throw new IdempotencyKeyReusedError(idempotencyKey);
  }

  const row = await insertPendingTransaction(context, request);
  return row ? { row, isNew: true } : prepareTransaction(context, request);
}
