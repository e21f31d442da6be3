import { idParamsSchema } from '@halal/contracts/common';
import { areaQuerySchema, originQuerySchema, searchQuerySchema, viewportQuerySchema } from '@halal/contracts/discover';
import { Router, type Request } from 'express';
import type { z } from 'zod';
import type { Context } from '../../infrastructure/context.ts';
import { parseInput } from '../../infrastructure/validation.ts';
import { listCuratedBusinesses } from './curated.ts';
import { getBusinessDetail } from './detail.ts';
import { getFeed } from './feed.ts';
import { listLimitedTimeDeals } from './live-deals.ts';
import { listNearby } from './nearby.ts';
import { searchBusinesses } from './search.ts';
import { listTrending } from './trending.ts';
import { getViewport } from './viewport.ts';

/** A parameter with an empty value, as in `&category=&cuisine=`, counts as absent. */
function parseQuery<Query>(schema: z.ZodType<Query>, request: Request): Query {
  return parseInput(schema, Object.fromEntries(Object.entries(request.query).filter(([, value]) => value !== '')));
}

/** Guests browse the directory, so these routes need no token. */
export function createDiscoverRouter(context: Context): Router {
  const router = Router();

  router.get('/businesses', async (request, response) => {
    response.json(await getViewport(context, parseQuery(viewportQuerySchema, request)));
  });

  router.get('/businesses/nearby', async (request, response) => {
    response.json(await listNearby(context, parseQuery(areaQuerySchema, request)));
  });

  router.get('/businesses/search', async (request, response) => {
    response.json(await searchBusinesses(context, parseQuery(searchQuerySchema, request)));
  });

  router.get('/businesses/trending', async (request, response) => {
    response.json({ items: await listTrending(context, parseQuery(areaQuerySchema, request)), nextCursor: null });
  });

  router.get('/businesses/:id', async (request, response) => {
    const { id } = parseInput(idParamsSchema, request.params);
    response.json(await getBusinessDetail(context, id));
  });

  router.get('/deals/limited-time', async (request, response) => {
    response.json(await listLimitedTimeDeals(context, parseQuery(areaQuerySchema, request)));
  });

  router.get('/curated-lists/:id/businesses', async (request, response) => {
    const { id } = parseInput(idParamsSchema, request.params);
    response.json(await listCuratedBusinesses(context, id, parseQuery(originQuerySchema, request)));
  });

  router.get('/discover', async (request, response) => {
    response.json(await getFeed(context, parseQuery(areaQuerySchema, request)));
  });

  return router;
}
