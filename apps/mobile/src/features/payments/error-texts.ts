import type { ErrorTexts } from '../../data/error-text.ts';

export const OFFLINE_PAYMENT_TEXT = "You're offline. A connection is needed to pay.";

export const REFUSAL_TEXTS: ErrorTexts = {
  merchant_not_accepting: "This merchant can't take payments in the app.",
  merchant_code_not_found: "This code isn't in use. Ask at the counter for the current one.",
  fixed_amount_mismatch: 'This code is for a different amount. Scan it again.',
  amount_out_of_range: 'That amount is outside the limits for paying in the app.',
  cause_inactive: 'This cause is no longer taking donations.',
  payment_backend_unavailable: "Payments aren't available right now. Try again in a moment.",
};
