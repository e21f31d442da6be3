import { z } from 'zod';
import type { Config } from './config.ts';
import { chargeSchema, PaymentProviderError, type Charge, type PaymentProvider } from './payment-provider.ts';

/** The error codes with which the backend states that it recorded nothing. A proxy's error page has none of them. */
const rejectionSchema = z.object({
  error: z.object({ code: z.enum(['invalid_request', 'unauthenticated', 'charge_not_found', 'unavailable']) }),
});

/** A `fetch` error from before the connection existed. */
const connectErrorSchema = z.object({
  cause: z.object({ code: z.enum(['ECONNREFUSED', 'ENOTFOUND', 'EAI_AGAIN', 'UND_ERR_CONNECT_TIMEOUT']) }),
});

/** Names the backend's answer in the log, which keeps an error's `code` and omits its message. */
class BackendResponseError extends Error {
  readonly code: string;

  constructor(code: string) {
    super(`Payment backend answered ${code}`);
    this.code = code;
  }
}

async function fetchCharge(url: string, request: RequestInit): Promise<Charge> {
  let response: Response;
  try {
    response = await fetch(url, request);
  } catch (error) {
    const outcome = connectErrorSchema.safeParse(error).success ? 'notProcessed' : 'unknown';
    throw new PaymentProviderError(outcome, 'The payment backend at PAYMENT_BACKEND_URL did not answer', error);
  }

  const body: unknown = await response.json().catch(() => null);
  const charge = chargeSchema.safeParse(body).data;
  if (response.ok && charge) return charge;

  const rejectionCode = rejectionSchema.safeParse(body).data?.error.code;
  const cause = new BackendResponseError(rejectionCode ?? `HTTP ${response.status} without a charge`);
  throw new PaymentProviderError(rejectionCode ? 'notProcessed' : 'unknown', cause.message, cause);
}

/** Every request is idempotent, so one whose outcome is unknown, such as on a reset connection, is sent once more. */
async function fetchChargeWithRetry(url: string, request: RequestInit): Promise<Charge> {
  try {
    return await fetchCharge(url, request);
  } catch (firstError) {
    if (!(firstError instanceof PaymentProviderError) || firstError.outcome === 'notProcessed') throw firstError;
    // A rejected retry says nothing about the first attempt, so the first error stands.
    return fetchCharge(url, request).catch(() => Promise.reject(firstError));
  }
}

function isChargeNotFound(error: unknown): boolean {
  return (
    error instanceof Error && error.cause instanceof BackendResponseError && error.cause.code === 'charge_not_found'
  );
}

/** Implements the client side of docs/payment-backend.md. */
export function createHttpPaymentProvider(config: Config): PaymentProvider {
  const baseUrl = config.PAYMENT_BACKEND_URL.replace(/\/$/, '');

  function sendRequest(method: 'GET' | 'POST', path: string, body?: object): Promise<Charge> {
    return fetchChargeWithRetry(baseUrl + path, {
      method,
      headers: { authorization: `Bearer ${config.PAYMENT_BACKEND_API_KEY}`, 'content-type': 'application/json' },
      body: JSON.stringify(body),
      redirect: 'error',
      // One timeout covers both attempts.
      signal: AbortSignal.timeout(config.PAYMENT_BACKEND_TIMEOUT_MS),
    });
  }

  return {
    charge: (amountMinor, currency, reference, expiresAt) =>
      sendRequest('POST', '/charges', { reference, amountMinor, currency, expiresAt }),
    refund: (processorRef) => sendRequest('POST', '/refunds', { processorRef }),
    async getChargeStatus(reference) {
      try {
        return await sendRequest('GET', `/charges/${reference}`);
      } catch (error) {
        if (isChargeNotFound(error)) return null;
        throw error;
      }
    },
  };
}
