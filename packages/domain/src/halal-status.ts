import type { LocalDate } from './time.ts';

export const HALAL_STATUSES = ['certified', 'declared', 'muslimOwned'] as const;
export type HalalStatus = (typeof HALAL_STATUSES)[number];

/** A certificate is valid through the whole of `expiresOn`, in the business's time zone. */
export function isCertificateExpired(expiresOn: LocalDate | null, today: LocalDate): boolean {
  return expiresOn !== null && expiresOn < today;
}
