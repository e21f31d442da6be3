import { cityQuerySchema, geocodeBodySchema } from '@halal/contracts/places';
import { Router } from 'express';
import type { Context } from '../../infrastructure/context.ts';
import { parseInput } from '../../infrastructure/validation.ts';
import { authenticateUser } from '../auth/authentication.ts';
import { searchCities, suggestCities } from './cities.ts';

export function createPlacesRouter(context: Context): Router {
  const router = Router();

  router.get('/places/cities', async (request, response) => {
    const { query } = parseInput(cityQuerySchema, request.query);
    const items = query ? await searchCities(query) : await suggestCities(context.database);
    response.json({ items, nextCursor: null });
  });

  router.post('/places/geocode', async (request, response) => {
    await authenticateUser(context, request);
    const { address } = parseInput(geocodeBodySchema, request.body);
    response.json({ place: await context.geocoder.lookup(address) });
  });

  return router;
}
