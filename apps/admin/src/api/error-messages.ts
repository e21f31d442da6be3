import { ApiError } from '@halal/contracts/client';

const MESSAGES_BY_CODE: Record<string, string> = {
  admin_required: "This account isn't an administrator.",
  already_decided:
    'Someone else has already dealt with this, so nothing was changed. The page now shows what they decided.',
  business_not_approved: "That business isn't listed at the moment.",
  business_not_listed: "This business isn't listed yet. Its details come from its application.",
  certificate_expired: 'That certificate has already expired. Choose another status, or correct the date.',
  certifier_required: 'Name the certifier of a certified business.',
  code_expired: 'That code no longer works. Ask for a new one.',
  code_incorrect: "That code isn't right. Check the e-mail and try again.",
  file_too_large: 'That file is too large.',
  invalid_request: "Something in what you entered can't be saved. Check it and try again.",
  list_full: 'This list is full. Remove a business first.',
  listing_has_owner: 'This listing already has an owner.',
  listing_unavailable: 'This listing is suspended. Restore it first.',
  mail_unavailable: "We can't send e-mail right now. Try again in a moment.",
  network_error: "Can't reach the server. Check your connection and try again.",
  not_found: 'This no longer exists.',
  not_refundable: 'Only a payment or donation that succeeded can be refunded.',
  payment_backend_unavailable: "The payment backend isn't answering. Try again in a moment.",
  rate_limited: 'Too many tries. Wait a few minutes and try again.',
  stale_order: 'Someone else has just changed this list. It now shows their change, so try again.',
  storage_unavailable: "The file couldn't be stored. Try again in a moment.",
  too_many_lists: "There's no room for another list. Delete one first.",
  unauthenticated: 'Your session has ended. Sign in again.',
  unsupported_file: "That file isn't a JPEG, PNG or WebP image.",
  upload_not_found: 'A photo is no longer available. Remove it and add it again.',
  write_off_not_allowed: 'Only the debt of an owner who has left can be written off.',
};

const FALLBACK_MESSAGE = 'Something went wrong on our side. Try again in a moment.';

export function getErrorMessage(error: unknown): string {
  return (error instanceof ApiError && MESSAGES_BY_CODE[error.code]) || FALLBACK_MESSAGE;
}
