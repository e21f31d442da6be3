import type { Charge } from '@halal/server/infrastructure/payment-provider';
import express, { Router, type RequestHandler, type Response } from 'express';
import { z } from 'zod';
import type { Behavior } from './behavior.ts';
import { getReference, type ChargeStore, type StoredCharge } from './charge-store.ts';
import { PAYMENT_BACKEND_CREDENTIALS } from './credentials.ts';

const chargeBodySchema = z.object({
  reference: z.uuid(),
  amountMinor: z.int().positive(),
  currency: z.string().length(3),
  expiresAt: z.iso.datetime().transform((time) => new Date(time)),
});
const refundBodySchema = z.object({ processorRef: z.string() });

export interface ApiRouterOptions {
  store: ChargeStore;
  toCharge: (charge: StoredCharge) => Charge;
  /** Called once for each request. */
  getResponseMode: () => Behavior['responses'];
}

function sendError(response: Response, status: number, code: string): void {
  response.status(status).json({ error: { code } });
}

/** Implements the server side of docs/payment-backend.md. */
export function createApiRouter({ store, toCharge, getResponseMode }: ApiRouterOptions): Router {
  const router = Router();

  const admitRequest: RequestHandler = (request, response, next) => {
    const mode = getResponseMode();
    response.locals.mode = mode;
    if (request.get('authorization') !== `Bearer ${PAYMENT_BACKEND_CREDENTIALS.PAYMENT_BACKEND_API_KEY}`) {
      return sendError(response, 401, 'unauthenticated');
    }
    if (mode === 'unavailable') return sendError(response, 503, 'unavailable');
    if (mode === 'gatewayError') return void response.status(502).send('Bad Gateway');
    return next();
  };

  function sendCharge(response: Response, previousState: Charge, charge: StoredCharge): void {
    const mode: Behavior['responses'] = response.locals.mode;
    if (mode === 'reset') response.destroy();
    else if (mode !== 'timeout') response.json(mode === 'pending' ? previousState : toCharge(charge));
  }

  router.use(['/charges', '/refunds'], admitRequest, express.json());

  router.post('/charges', async (request, response) => {
    const body = chargeBodySchema.safeParse(request.body).data;
    if (!body) return sendError(response, 400, 'invalid_request');
    const charge = store.insertCharge(body);
    if (charge.amountMinor !== body.amountMinor || charge.currency !== body.currency) {
      return sendError(response, 409, 'reference_reused');
    }
    const previousState = toCharge(charge);
    await store.processCharge(charge);
    return sendCharge(response, previousState, charge);
  });

  router.get('/charges/:reference', async (request, response) => {
    const charge = await store.findCharge(request.params.reference);
    if (!charge) return sendError(response, 404, 'charge_not_found');
    await store.processCharge(charge);
    return sendCharge(response, toCharge(charge), charge);
  });

  router.post('/refunds', async (request, response) => {
    const body = refundBodySchema.safeParse(request.body).data;
    if (!body) return sendError(response, 400, 'invalid_request');
    const charge = await store.findCharge(getReference(body.processorRef));
    if (!charge) return sendError(response, 404, 'charge_not_found');
    if (charge.status !== 'succeeded' && charge.status !== 'refunded')
      return sendError(response, 409, 'not_refundable');
    const previousState = toCharge(charge);
    await store.setStatus(charge, 'refunded');
    return sendCharge(response, previousState, charge);
  });

  return router;
}
