import { listingChangeBodySchema, listingChangeParamsSchema, listingEditBodySchema } from '@halal/contracts/listings';
import { DAY_MS } from '@halal/domain/time';
import { Router } from 'express';
import type { Context } from '../../infrastructure/context.ts';
import { consumeRateLimit, type RateLimit } from '../../infrastructure/rate-limits.ts';
import { parseInput } from '../../infrastructure/validation.ts';
import { authenticateOwner } from '../businesses/owner-access.ts';
import { editListing, loadListing, submitListingChange, withdrawListingChange } from './service.ts';

const CHANGES_PER_BUSINESS: RateLimit = { name: 'listing-changes-per-business', maxCount: 30, windowMs: DAY_MS };

export function createListingsRouter(context: Context): Router {
  const router = Router();

  router.get('/owner/businesses/:id/listing', async (request, response) => {
    const { business } = await authenticateOwner(context, request);
    response.json(await loadListing(context, context.database, business));
  });

  router.patch('/owner/businesses/:id/listing', async (request, response) => {
    const access = await authenticateOwner(context, request);
    response.json(await editListing(context, access, parseInput(listingEditBodySchema, request.body)));
  });

  router.post('/owner/businesses/:id/listing/changes', async (request, response) => {
    const access = await authenticateOwner(context, request);
    const body = parseInput(listingChangeBodySchema, request.body);
    await consumeRateLimit(context, CHANGES_PER_BUSINESS, access.business.id);
    response.status(201).json(await submitListingChange(context, access, body));
  });

  router.delete('/owner/businesses/:id/listing/changes/:changeId', async (request, response) => {
    const access = await authenticateOwner(context, request);
    const { changeId } = parseInput(listingChangeParamsSchema, request.params);
    response.json(await withdrawListingChange(context, access, changeId));
  });

  return router;
}
