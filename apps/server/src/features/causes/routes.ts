import { idParamsSchema, pageQuerySchema } from '@halal/contracts/common';
import { toSupportedTimeZone } from '@halal/domain/time';
import { Router } from 'express';
import { z } from 'zod';
import type { Context } from '../../infrastructure/context.ts';
import { parseInput } from '../../infrastructure/validation.ts';
import { authenticateUser } from '../auth/authentication.ts';
import { summarizeContributions } from './contributions.ts';
import { getCauseRow, listCausePage, toCause } from './service.ts';

const contributionsQuerySchema = z.object({
  // Formatters are cached per name, so every spelling of a time zone is reduced to one.
  timeZone: z.string().default('UTC').transform(toSupportedTimeZone).pipe(z.string('expected an IANA time zone')),
});

export function createCausesRouter(context: Context): Router {
  const router = Router();

  router.get('/causes', async (request, response) => {
    const { cursor } = parseInput(pageQuerySchema, request.query);
    response.json(await listCausePage(context, 'active', cursor));
  });

  router.get('/causes/:id', async (request, response) => {
    const { id } = parseInput(idParamsSchema, request.params);
    response.json(toCause(await getCauseRow(context.database, id), context.config.CURRENCY));
  });

  router.get('/me/contributions', async (request, response) => {
    const user = await authenticateUser(context, request);
    const { timeZone } = parseInput(contributionsQuerySchema, request.query);
    response.json(await summarizeContributions(context, user.id, timeZone));
  });

  return router;
}
