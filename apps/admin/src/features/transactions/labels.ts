import type { AdminTransaction, AdminTransactionsQuery } from '@halal/contracts/admin-transactions';
import type { FailureReason, RefundReason, TransactionType } from '@halal/contracts/transactions';
import type { StatusStyle } from '../../ui/status-badge.tsx';

export const TRANSACTION_TYPE_LABELS: Record<TransactionType, string> = { payment: 'Payment', donation: 'Donation' };

export const TRANSACTION_STATUS_STYLES: Record<NonNullable<AdminTransactionsQuery['status']>, StatusStyle> = {
  succeeded: { label: 'Succeeded', tone: 'brand' },
  pending: { label: 'Pending', tone: 'info' },
  stale: { label: 'Stuck', tone: 'danger' },
  failed: { label: 'Failed', tone: 'danger' },
  refundPending: { label: 'Refund pending', tone: 'accent' },
  refunded: { label: 'Refunded', tone: 'neutral' },
};

export const FAILURE_LABELS: Record<FailureReason, string> = {
  declined: 'The card was declined',
  expired: "The payer didn't finish in time",
  unavailable: 'The payment backend was unavailable',
};

export const REFUND_REASON_LABELS: Record<RefundReason, string> = {
  owner: 'Asked for by the owner',
  admin: 'Asked for by the team',
  chargeback: 'Chargeback',
  lateSuccess: 'Charged after it had failed, so it is returned',
};

export function isRefundPending({ refund }: AdminTransaction): boolean {
  return refund !== null && refund.refundedAt === null;
}

export function getTransactionStatusStyle(transaction: AdminTransaction): StatusStyle {
  if (isRefundPending(transaction)) return TRANSACTION_STATUS_STYLES.refundPending;
  return TRANSACTION_STATUS_STYLES[transaction.isStale ? 'stale' : transaction.status];
}

export function getPayeeName({ business, cause }: AdminTransaction): string {
  return business?.name ?? cause?.title ?? '';
}
