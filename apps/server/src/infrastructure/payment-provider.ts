import { z } from 'zod';
import { ServiceUnavailableError } from './http-errors.ts';

/** The payment backend's record of one charge. Responses and callbacks carry the same object. */
export const chargeSchema = z.object({
  /** The transaction's id. */
  reference: z.uuid(),
  processorRef: z.string().regex(/^[\w-]{1,255}$/),
  status: z.enum(['pending', 'succeeded', 'declined', 'expired', 'refunded']),
  amountMinor: z.int(),
  currency: z.string(),
  checkoutUrl: z.url({ protocol: /^https?$/ }).nullish(),
});
export type Charge = z.infer<typeof chargeSchema>;

/** Each method rejects with `PaymentProviderError`. Call none of them inside a database transaction. */
export interface PaymentProvider {
  /** Idempotent per `reference`. The backend moves no money after `expiresAt`. */
  charge: (amountMinor: number, currency: string, reference: string, expiresAt: Date) => Promise<Charge>;
  /** Refunds in full. Idempotent. The status stays `succeeded` until the refund is final. */
  refund: (processorRef: string) => Promise<Charge>;
  /** Resolves with null when the backend has no charge with `reference`. */
  getChargeStatus: (reference: string) => Promise<Charge | null>;
}

/** `notProcessed`: the backend certainly did not act on the request. `unknown`: it may have. */
export type RequestOutcome = 'notProcessed' | 'unknown';

export class PaymentProviderError extends ServiceUnavailableError {
  readonly outcome: RequestOutcome;

  constructor(outcome: RequestOutcome, message: string, cause?: unknown) {
    super('payment_backend_unavailable', message, cause);
    this.outcome = outcome;
  }
}
