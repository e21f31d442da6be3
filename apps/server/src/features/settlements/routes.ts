import { idParamsSchema, pageQuerySchema } from '@halal/contracts/common';
import type { PayoutTerms } from '@halal/contracts/settlements';
import { Router } from 'express';
import type { Context } from '../../infrastructure/context.ts';
import { sendCsv } from '../../infrastructure/csv.ts';
import { mapPage } from '../../infrastructure/paging.ts';
import { parseInput } from '../../infrastructure/validation.ts';
import { authenticateUser } from '../auth/authentication.ts';
import { authenticateOwner } from '../businesses/owner-access.ts';
import { getFeeBasisPoints } from './fee-rates.ts';
import { findMaskedPayoutAccount } from './payees.ts';
import { getOwnedSettlement, listLines, listOwnedSettlements } from './queries.ts';
import { toSettlement, toSettlementLine } from './rows.ts';
import { generateStatementRows } from './statement-csv.ts';

export function createSettlementsRouter(context: Context): Router {
  const router = Router();
  const { database, config } = context;

  router.get('/owner/businesses/:id/payout-terms', async (request, response) => {
    const { business } = await authenticateOwner(context, request);
    const terms: PayoutTerms = {
      feeBasisPoints: await getFeeBasisPoints(database),
      payoutAccount: await findMaskedPayoutAccount(context, database, business),
    };
    response.json(terms);
  });

  router.get('/owner/businesses/:id/settlements', async (request, response) => {
    const { userId, business } = await authenticateOwner(context, request);
    const { cursor } = parseInput(pageQuerySchema, request.query);
    const page = await listOwnedSettlements(database, userId, business.id, cursor);
    response.json(mapPage(page, (row) => toSettlement(row, config.CURRENCY)));
  });

  router.get('/owner/settlements/:id', async (request, response) => {
    const user = await authenticateUser(context, request);
    const settlement = await getOwnedSettlement(database, user.id, parseInput(idParamsSchema, request.params).id);
    response.json(toSettlement(settlement, config.CURRENCY));
  });

  router.get('/owner/settlements/:id/lines', async (request, response) => {
    const user = await authenticateUser(context, request);
    const settlement = await getOwnedSettlement(database, user.id, parseInput(idParamsSchema, request.params).id);
    const { cursor } = parseInput(pageQuerySchema, request.query);
    response.json(mapPage(await listLines(database, settlement.id, cursor), toSettlementLine));
  });

  router.get('/owner/settlements/:id/export', async (request, response) => {
    const user = await authenticateUser(context, request);
    const settlement = await getOwnedSettlement(database, user.id, parseInput(idParamsSchema, request.params).id);
    await sendCsv(response, `settlement-${settlement.period_start}.csv`, generateStatementRows(context, settlement));
  });

  return router;
}
