import type { FailureReason, Transaction, TransactionStatus } from '@halal/contracts/transactions';
import { formatMoney } from '@halal/domain/money';
import { formatDate, formatTime } from '../../ui/format.ts';
import type { TagProps } from '../../ui/tag.tsx';
import type { Payee } from './payee-cover.tsx';

export const STATUS_TAGS: Record<TransactionStatus, TagProps> = {
  pending: { label: 'Processing', tone: 'accent' },
  succeeded: { label: 'Paid', tone: 'brand' },
  failed: { label: 'Failed', tone: 'danger' },
  refunded: { label: 'Refunded', tone: 'info' },
};

export const FAILURE_TEXTS: Record<FailureReason, { title: string; message: string }> = {
  declined: { title: 'Payment declined', message: "You haven't been charged. Try again, or pay another way." },
  expired: { title: 'Payment timed out', message: "It wasn't completed in time, so you haven't been charged." },
  unavailable: {
    title: "Payments aren't available right now",
    message: "You haven't been charged. Try again in a moment.",
  },
};

export function getPayeeName({ business, cause }: Payee): string {
  return business?.name ?? cause?.title ?? '';
}

/** Returns the time that the owner sees too: the confirmation's, or the request's while there is none. */
export function getTransactionTime({ succeededAt, createdAt }: Transaction): string {
  return succeededAt ?? createdAt;
}

export function formatDeduction(amountMinor: number, currency: string): string {
  // Subtracting from 0 avoids -0, which is formatted with its sign.
  return formatMoney(0 - amountMinor, currency);
}

export function formatTransactionType({ type }: Transaction): string {
  return type === 'payment' ? 'Payment' : 'Donation';
}

/** Returns what the status alone does not say, or null. */
export function explainStatus({ status, checkoutUrl, refund, failureReason }: Transaction): string | null {
  if (checkoutUrl) return "Finish paying on the secure payment page. If you already have, don't pay again.";
  if (status === 'pending') return "We're waiting for the payment to be confirmed. Don't pay again.";
  if (refund?.reason === 'lateSuccess') {
    return `This went through after it had already failed, so the money ${refund.refundedAt ? 'has been' : 'is being'} returned to you.`;
  }
  if (refund?.refundedAt)
    return `Refunded in full on ${formatDate(refund.refundedAt)}. Any points it earned were taken back.`;
  if (refund) return 'A full refund is on its way.';
  return failureReason && `${FAILURE_TEXTS[failureReason].title}. You haven't been charged.`;
}

export function formatReceiptText(transaction: Transaction): string {
  const { id, amountMinor, currency, status, business, confirmationCode } = transaction;
  const time = getTransactionTime(transaction);
  const lines = [
    'Halal Directory receipt',
    `${formatTransactionType(transaction)} to ${getPayeeName(transaction)}`,
    business?.address,
    `Amount: ${formatMoney(amountMinor, currency)}`,
    `Status: ${STATUS_TAGS[status].label}`,
    `Date: ${formatDate(time)}, ${formatTime(time)}`,
    confirmationCode && `Confirmation code: ${confirmationCode}`,
    `Reference: ${id}`,
  ];
  return lines.filter(Boolean).join('\n');
}
