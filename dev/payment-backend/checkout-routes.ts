import express, { Router } from 'express';
import { getReference, isCheckoutNeeded, type ChargeStore, type StoredCharge } from './charge-store.ts';
import { renderCheckoutPage } from './checkout-page.ts';

export function createCheckoutRouter(store: ChargeStore): Router {
  const router = Router();

  async function findCurrentCharge(processorRef: string): Promise<StoredCharge | undefined> {
    const charge = await store.findCharge(getReference(processorRef));
    if (charge) await store.processCharge(charge);
    return charge;
  }

  router.get('/checkout/:processorRef', async (request, response) => {
    const charge = await findCurrentCharge(request.params.processorRef);
    response.status(charge ? 200 : 404).send(renderCheckoutPage(charge));
  });

  router.post('/checkout/:processorRef', express.urlencoded(), async (request, response) => {
    const charge = await findCurrentCharge(request.params.processorRef);
    if (charge && isCheckoutNeeded(charge)) {
      await store.setStatus(charge, request.body?.decision === 'approve' ? 'succeeded' : 'declined');
    }
    response.redirect(303, request.path);
  });

  return router;
}
