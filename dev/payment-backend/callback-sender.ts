import { randomUUID } from 'node:crypto';
import type { Charge } from '@halal/server/infrastructure/payment-provider';
import { Webhook } from 'standardwebhooks';
import type { Behavior } from './behavior.ts';
import { PAYMENT_BACKEND_CREDENTIALS } from './credentials.ts';

const DELIVERY_TIMEOUT_MS = 10_000;
const REPEAT_COUNT = 3;

/** Overrides that produce a forged or a stale callback. */
interface SigningOptions {
  secret?: string;
  signedAt?: Date;
}

export interface CallbackSender {
  /** Posts one callback, and resolves with the API's HTTP status. */
  postCallback: (charge: Charge, options?: SigningOptions) => Promise<number>;
  dispatchCallback: (charge: Charge, mode: Behavior['callbacks']) => Promise<void>;
  /** Removes and returns the held callbacks, oldest first. */
  takeHeldCallbacks: () => Charge[];
  /** Tries again each callback that got no answer or a 5xx. */
  redeliverCallbacks: () => Promise<void>;
}

export function createCallbackSender(getCallbackUrl: () => string): CallbackSender {
  const heldCallbacks: Charge[] = [];
  const undeliveredCallbacks: Charge[] = [];

  async function postCallback(charge: Charge, options: SigningOptions = {}): Promise<number> {
    const { secret = PAYMENT_BACKEND_CREDENTIALS.PAYMENT_CALLBACK_SECRET, signedAt = new Date() } = options;
    const messageId = `msg_${randomUUID()}`;
    const body = JSON.stringify({ type: 'charge.updated', timestamp: signedAt, data: charge });
    const response = await fetch(getCallbackUrl(), {
      method: 'POST',
      body,
      headers: {
        'content-type': 'application/json',
        'webhook-id': messageId,
        'webhook-timestamp': String(Math.floor(signedAt.getTime() / 1000)),
        'webhook-signature': new Webhook(secret).sign(messageId, signedAt, body),
      },
      signal: AbortSignal.timeout(DELIVERY_TIMEOUT_MS),
    });
    await response.arrayBuffer();
    return response.status;
  }

  async function deliverCallback(charge: Charge): Promise<void> {
    const status = await postCallback(charge).catch(() => null);
    if (status === null || status >= 500) undeliveredCallbacks.push(charge);
  }

  return {
    postCallback,
    takeHeldCallbacks: () => heldCallbacks.splice(0),
    async dispatchCallback(charge, mode) {
      if (mode === 'send') await deliverCallback(charge);
      if (mode === 'repeat') await Promise.all(Array.from({ length: REPEAT_COUNT }, () => deliverCallback(charge)));
      if (mode === 'hold') heldCallbacks.push(charge);
    },
    async redeliverCallbacks() {
      for (const charge of undeliveredCallbacks.splice(0)) await deliverCallback(charge);
    },
  };
}
