import type { ErrorTexts } from '../../data/error-text.ts';

const UNREACHABLE_TEXT = "Can't sign in right now, try again.";

export const CODE_ERROR_TEXTS: ErrorTexts = {
  code_incorrect: "That code isn't right. Check the e-mail and try again.",
  code_expired: 'That code has expired or was tried too often. Ask for a new one.',
};

export const SIGN_IN_ERROR_TEXTS: ErrorTexts = {
  ...CODE_ERROR_TEXTS,
  network_error: UNREACHABLE_TEXT,
  unexpected_response: UNREACHABLE_TEXT,
  internal_error: UNREACHABLE_TEXT,
  database_unavailable: UNREACHABLE_TEXT,
  mail_unavailable: UNREACHABLE_TEXT,
};
