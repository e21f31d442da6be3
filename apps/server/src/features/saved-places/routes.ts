import { pageQuerySchema } from '@halal/contracts/common';
import { deltaQuerySchema, syncBodySchema } from '@halal/contracts/saved-places';
import { Router } from 'express';
import type { Context } from '../../infrastructure/context.ts';
import { parseInput } from '../../infrastructure/validation.ts';
import { authenticateUser } from '../auth/authentication.ts';
import { getSavedPlacesDelta, listSavedPlaces } from './lists.ts';
import { syncSavedPlaces } from './sync.ts';

export function createSavedPlacesRouter(context: Context): Router {
  const router = Router();

  router.post('/saved-places/sync', async (request, response) => {
    const user = await authenticateUser(context, request);
    response.json(await syncSavedPlaces(context, user.id, parseInput(syncBodySchema, request.body)));
  });

  router.get('/saved-places', async (request, response) => {
    const user = await authenticateUser(context, request);
    const { cursor } = parseInput(pageQuerySchema, request.query);
    response.json(await listSavedPlaces(context, user.id, cursor));
  });

  router.get('/saved-places/delta', async (request, response) => {
    const user = await authenticateUser(context, request);
    const { sinceVersion } = parseInput(deltaQuerySchema, request.query);
    response.json(await getSavedPlacesDelta(context, user.id, sinceVersion));
  });

  return router;
}
