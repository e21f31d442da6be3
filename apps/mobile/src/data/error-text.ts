import { ApiError } from '@halal/contracts/client';

/** Text in users' words, by error code. */
export type ErrorTexts = Partial<Record<string, string>>;

const COMMON_ERROR_TEXTS: ErrorTexts = {
  network_error: "We can't reach the server. Check your connection and try again.",
  rate_limited: 'Too many tries. Wait a few minutes, then try again.',
  unauthenticated: 'Please sign in again.',
  not_found: "We couldn't find that. It may have been removed.",
  invalid_request: "Something you entered wasn't accepted. Check it and try again.",
  query_too_broad: 'There are too many places to check. Zoom in, or type more of the name.',
  upload_not_found: 'One of your files has expired. Remove it and add it again.',
};

const FALLBACK_TEXT = 'Something went wrong on our side. Please try again.';

export function getErrorText(error: unknown, featureTexts: ErrorTexts = {}): string {
  if (!(error instanceof ApiError)) return FALLBACK_TEXT;
  return featureTexts[error.code] ?? COMMON_ERROR_TEXTS[error.code] ?? FALLBACK_TEXT;
}
