import { pageQuerySchema } from '@halal/contracts/common';
import type { Rewards } from '@halal/contracts/rewards';
import { Router } from 'express';
import type { Context } from '../../infrastructure/context.ts';
import { parseInput } from '../../infrastructure/validation.ts';
import { authenticateUser } from '../auth/authentication.ts';
import { listBadges } from './badges.ts';
import { listPointsEntries } from './points.ts';

export function createRewardsRouter(context: Context): Router {
  const router = Router();

  router.get('/rewards', async (request, response) => {
    const user = await authenticateUser(context, request);
    const badges = await listBadges(context.database, user.id);
    response.json({ pointsBalance: user.points_balance, badges } satisfies Rewards);
  });

  router.get('/rewards/points', async (request, response) => {
    const user = await authenticateUser(context, request);
    const { cursor } = parseInput(pageQuerySchema, request.query);
    response.json(await listPointsEntries(context.database, user.id, cursor));
  });

  return router;
}
