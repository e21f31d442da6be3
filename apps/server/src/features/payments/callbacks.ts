import type { Request } from 'express';
import { Webhook, WebhookVerificationError } from 'standardwebhooks';
import { z } from 'zod';
import type { Context } from '../../infrastructure/context.ts';
import { BadRequestError, HttpError } from '../../infrastructure/http-errors.ts';
import { chargeSchema } from '../../infrastructure/payment-provider.ts';
import { parseInput } from '../../infrastructure/validation.ts';
import { finalizeTransaction } from './finalization.ts';

const SIGNATURE_HEADERS = ['webhook-id', 'webhook-timestamp', 'webhook-signature'];

const eventSchema = z.object({ type: z.string() });
const chargeEventSchema = z.object({ data: chargeSchema });

/** Returns the parsed body of a request that the payment backend signed within the last five minutes. */
function verifyCallback(secret: string, request: Request): unknown {
  const headers = Object.fromEntries(SIGNATURE_HEADERS.map((name) => [name, request.get(name) ?? '']));
  try {
    return new Webhook(secret).verify(Buffer.isBuffer(request.body) ? request.body : '', headers);
  } catch (error) {
    if (error instanceof WebhookVerificationError) throw new HttpError(401, 'invalid_signature', error.message);
    if (error instanceof SyntaxError) throw new BadRequestError('invalid_request', 'Callback body is not JSON');
    throw error;
  }
}

export async function handleCallback(context: Context, request: Request): Promise<void> {
  const event = verifyCallback(context.config.PAYMENT_CALLBACK_SECRET, request);
  // Other types are acknowledged, so that the backend can add one without causing endless redelivery.
  if (parseInput(eventSchema, event).type !== 'charge.updated') return;

  const { data: charge } = parseInput(chargeEventSchema, event);
  await finalizeTransaction(context, charge.reference, charge);
}
