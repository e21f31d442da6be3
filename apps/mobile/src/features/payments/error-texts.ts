import type { TransactionType } from '@halal/contracts/transactions';
import type { ErrorTexts } from '../../data/error-text.ts';

export const OFFLINE_TEXTS: Record<TransactionType, string> = {
  payment: "You're offline. A connection is needed to pay.",
  donation: "You're offline. Connect to donate.",
};

export const INACTIVE_CAUSE_TEXT = 'This cause is no longer taking donations.';

export const REFUSAL_TEXTS: ErrorTexts = {
  merchant_not_accepting: "This merchant can't take payments in the app.",
  merchant_code_not_found: "This code isn't in use. Check it, or ask at the counter for the current one.",
  fixed_amount_mismatch: 'This code is for a different amount. Scan it again.',
  amount_out_of_range: 'That amount is outside the limits for paying in the app.',
  cause_inactive: INACTIVE_CAUSE_TEXT,
  payment_backend_unavailable: "Payments aren't available right now. Try again in a moment.",
};
