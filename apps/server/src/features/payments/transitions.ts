// Each function takes a row that `transaction` has locked, and writes one status change with all that follows from it.
// They lock in one order, which prevents deadlocks: transaction, payee or cause, user.
import type { FailureReason } from '@halal/contracts/transactions';
import { isWeekend } from '@halal/domain/badges';
import { getLocalDate, HOUR_MS } from '@halal/domain/time';
import { calculateTransactionPoints } from '@halal/domain/transaction-points';
import type { Context } from '../../infrastructure/context.ts';
import type { DatabaseTransaction } from '../../infrastructure/database.ts';
import { adjustCauseTotals } from '../causes/service.ts';
import { recordBadgeEvent, withdrawBadgeEvent } from '../rewards/badges.ts';
import { awardPoints, reversePoints } from '../rewards/points.ts';
import { recordPaymentLine, recordRefundLine } from '../settlements/lines.ts';
import { recordTrendEvent, withdrawTrendEvent } from '../trending/events.ts';
import { assignConfirmationCode } from './confirmation-codes.ts';
import { notifyAdminsOfLateSuccess, notifyPayer } from './notices.ts';
import { loadRecipient, type Recipient } from './recipients.ts';
import { updateTransactionRow, type TransactionRow } from './rows.ts';

/** A failed transaction is reconciled once more, in case it succeeded late and that callback was lost. */
const FAILURE_RECHECK_DELAY_MS = HOUR_MS;

type Rewards = Pick<TransactionRow, 'points_awarded' | 'badge_key'>;

function calculateRewards(row: TransactionRow, recipient: Recipient): Rewards {
  const isOwnBusiness = recipient.type === 'payment' && recipient.business.owner_id === row.user_id;
  if (row.user_id === null || isOwnBusiness) return { points_awarded: 0, badge_key: null };

  const points = calculateTransactionPoints(row.type, row.amount_minor, row.currency);
  if (recipient.type === 'donation') return { points_awarded: points, badge_key: 'communityGiver' };
  const isWeekendPayment = isWeekend(row.created_at, recipient.business.time_zone);
  return { points_awarded: points, badge_key: isWeekendPayment ? 'weekendWarrior' : null };
}

export async function recordSuccess(
  context: Context,
  transaction: DatabaseTransaction,
  pendingRow: TransactionRow,
): Promise<TransactionRow> {
  const { id: referenceId, user_id: userId } = pendingRow;
  const now = context.clock.now();
  const recipient = await loadRecipient(transaction, pendingRow);
  if (recipient.type === 'payment') {
    await assignConfirmationCode(transaction, pendingRow.id, getLocalDate(now, recipient.business.time_zone));
  }
  const row = await updateTransactionRow(transaction, pendingRow.id, {
    ...calculateRewards(pendingRow, recipient),
    status: 'succeeded',
    succeeded_at: now,
    checkout_url: null,
    reconcile_at: null,
  });

  if (recipient.type === 'payment') {
    const { business } = recipient;
    await recordPaymentLine(context, transaction, row);
    await recordTrendEvent(transaction, { business, userId, kind: 'payment', referenceId, occurredAt: now });
  } else {
    await adjustCauseTotals(transaction, recipient.causeId, row.amount_minor);
  }

  await notifyPayer(context, transaction, 'succeeded', row, recipient);
  if (userId !== null) {
    const award = { userId, referenceId, reason: row.type, points: row.points_awarded, description: recipient.name };
    await awardPoints(context, transaction, award);
    if (row.badge_key) await recordBadgeEvent(context, transaction, { userId, referenceId, badgeKey: row.badge_key });
  }
  return row;
}

export async function recordFailure(
  context: Context,
  transaction: DatabaseTransaction,
  pendingRow: TransactionRow,
  reason: FailureReason,
): Promise<TransactionRow> {
  const row = await updateTransactionRow(transaction, pendingRow.id, {
    status: 'failed',
    failure_reason: reason,
    checkout_url: null,
    reconcile_at: new Date(context.clock.now().getTime() + FAILURE_RECHECK_DELAY_MS),
  });
  await notifyPayer(context, transaction, reason, row, await loadRecipient(transaction, row));
  return row;
}

/** The payer may have paid another way by now, so the charge is returned. The reconciliation job sends the refund. */
export async function recordLateSuccess(
  context: Context,
  transaction: DatabaseTransaction,
  failedRow: TransactionRow,
): Promise<TransactionRow> {
  const now = context.clock.now();
  const row = await updateTransactionRow(transaction, failedRow.id, {
    refund_reason: 'lateSuccess',
    refund_requested_at: now,
    reconcile_at: now,
  });
  await notifyPayer(context, transaction, 'lateSuccess', row, await loadRecipient(transaction, row));
  await notifyAdminsOfLateSuccess(context, transaction, row);
  return row;
}

async function reverseSuccess(
  context: Context,
  transaction: DatabaseTransaction,
  row: TransactionRow,
  recipient: Recipient,
): Promise<void> {
  const { id: referenceId, user_id: userId } = row;
  if (recipient.type === 'payment') {
    await recordRefundLine(context, transaction, row);
    await withdrawTrendEvent(transaction, { kind: 'payment', referenceId });
  } else {
    await adjustCauseTotals(transaction, recipient.causeId, -row.amount_minor);
  }

  if (userId === null) return;
  const reversal = { userId, referenceId, points: row.points_awarded, description: recipient.name };
  await reversePoints(context, transaction, reversal);
  if (row.badge_key) await withdrawBadgeEvent(transaction, { userId, referenceId, badgeKey: row.badge_key });
}

/** `chargedRow` has succeeded, or has failed and was charged late. A refund that nobody requested is a chargeback. */
export async function recordRefund(
  context: Context,
  transaction: DatabaseTransaction,
  chargedRow: TransactionRow,
): Promise<TransactionRow> {
  const now = context.clock.now();
  const hasSucceeded = chargedRow.status === 'succeeded';
  const row = await updateTransactionRow(transaction, chargedRow.id, {
    status: hasSucceeded ? 'refunded' : 'failed',
    refund_reason: chargedRow.refund_reason ?? 'chargeback',
    refund_requested_at: chargedRow.refund_requested_at ?? now,
    refunded_at: now,
    reconcile_at: null,
  });
  const recipient = await loadRecipient(transaction, row);
  if (hasSucceeded) await reverseSuccess(context, transaction, row, recipient);
  await notifyPayer(context, transaction, 'refunded', row, recipient);
  return row;
}
