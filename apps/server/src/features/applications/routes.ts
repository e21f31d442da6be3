import { applicationBodySchema, resubmissionBodySchema } from '@halal/contracts/applications';
import { idParamsSchema, pageQuerySchema } from '@halal/contracts/common';
import { DAY_MS } from '@halal/domain/time';
import { Router } from 'express';
import type { Context } from '../../infrastructure/context.ts';
import { consumeRateLimit, type RateLimit } from '../../infrastructure/rate-limits.ts';
import { parseInput } from '../../infrastructure/validation.ts';
import { authenticateUser } from '../auth/authentication.ts';
import { getApplicationRow, toApplication } from './rows.ts';
import { listUserApplications, resubmitApplication, submitApplication, withdrawApplication } from './service.ts';

const SUBMISSIONS_PER_USER: RateLimit = { name: 'applications-per-user', maxCount: 20, windowMs: DAY_MS };

export function createApplicationsRouter(context: Context): Router {
  const router = Router();

  router.get('/applications', async (request, response) => {
    const user = await authenticateUser(context, request);
    const { cursor } = parseInput(pageQuerySchema, request.query);
    response.json(await listUserApplications(context, user.id, cursor));
  });

  router.post('/applications', async (request, response) => {
    const user = await authenticateUser(context, request);
    const body = parseInput(applicationBodySchema, request.body);
    await consumeRateLimit(context, SUBMISSIONS_PER_USER, user.id);
    response.status(201).json(await submitApplication(context, user.id, body));
  });

  router.get('/applications/:id', async (request, response) => {
    const user = await authenticateUser(context, request);
    const { id } = parseInput(idParamsSchema, request.params);
    response.json(toApplication(context, await getApplicationRow(context.database, { id, user_id: user.id })));
  });

  router.put('/applications/:id', async (request, response) => {
    const user = await authenticateUser(context, request);
    const { id } = parseInput(idParamsSchema, request.params);
    const body = parseInput(resubmissionBodySchema, request.body);
    await consumeRateLimit(context, SUBMISSIONS_PER_USER, user.id);
    response.json(await resubmitApplication(context, user.id, id, body));
  });

  router.post('/applications/:id/withdraw', async (request, response) => {
    const user = await authenticateUser(context, request);
    const { id } = parseInput(idParamsSchema, request.params);
    response.json(await withdrawApplication(context, user.id, id));
  });

  return router;
}
