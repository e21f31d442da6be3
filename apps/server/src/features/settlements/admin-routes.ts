import {
  adminSettlementsQuerySchema,
  markFailedBodySchema,
  markPaidBodySchema,
  setFeeRateBodySchema,
} from '@halal/contracts/admin-settlements';
import { idParamsSchema, pageQuerySchema } from '@halal/contracts/common';
import { getLocalDate } from '@halal/domain/time';
import { Router, type Request } from 'express';
import type { Context } from '../../infrastructure/context.ts';
import { sendCsv } from '../../infrastructure/csv.ts';
import { mapPage } from '../../infrastructure/paging.ts';
import { parseInput } from '../../infrastructure/validation.ts';
import { authenticateAdmin } from '../auth/authentication.ts';
import { markFailed, markPaid, retryPayout, writeOffBalance, type Decision } from './decisions.ts';
import { changeFeeRate, getFeeBasisPoints, listFeeRateHistory } from './fee-rates.ts';
import { exportDuePayouts, revealPayoutDetails } from './payout-export.ts';
import { getSettlementRow, listAllSettlements, listLines, summarizePayouts } from './queries.ts';
import { toAdminSettlement, toSettlementLine } from './rows.ts';

async function authorizeDecision(context: Context, request: Request): Promise<Decision> {
  const admin = await authenticateAdmin(context, request);
  return { adminId: admin.id, settlementId: parseInput(idParamsSchema, request.params).id };
}

export function createSettlementsAdminRouter(context: Context): Router {
  const router = Router();
  const { database, config } = context;

  router.get('/admin/api/settlements', async (request, response) => {
    await authenticateAdmin(context, request);
    const page = await listAllSettlements(database, parseInput(adminSettlementsQuerySchema, request.query));
    response.json(mapPage(page, (row) => toAdminSettlement(row, config.CURRENCY)));
  });

  router.get('/admin/api/settlements/:id', async (request, response) => {
    await authenticateAdmin(context, request);
    const settlement = await getSettlementRow(database, parseInput(idParamsSchema, request.params).id);
    response.json(toAdminSettlement(settlement, config.CURRENCY));
  });

  router.get('/admin/api/settlements/:id/lines', async (request, response) => {
    await authenticateAdmin(context, request);
    const settlement = await getSettlementRow(database, parseInput(idParamsSchema, request.params).id);
    const { cursor } = parseInput(pageQuerySchema, request.query);
    response.json(mapPage(await listLines(database, settlement.id, cursor), toSettlementLine));
  });

  router.get('/admin/api/settlements/:id/payout-details', async (request, response) => {
    const admin = await authenticateAdmin(context, request);
    const details = await revealPayoutDetails(context, admin.id, parseInput(idParamsSchema, request.params).id);
    response.json(details);
  });

  router.post('/admin/api/settlements/:id/mark-paid', async (request, response) => {
    const decision = await authorizeDecision(context, request);
    const { bankReference } = parseInput(markPaidBodySchema, request.body);
    response.json(toAdminSettlement(await markPaid(context, decision, bankReference), config.CURRENCY));
  });

  router.post('/admin/api/settlements/:id/mark-failed', async (request, response) => {
    const decision = await authorizeDecision(context, request);
    const { reason } = parseInput(markFailedBodySchema, request.body);
    response.json(toAdminSettlement(await markFailed(context, decision, reason), config.CURRENCY));
  });

  router.post('/admin/api/settlements/:id/retry', async (request, response) => {
    const decision = await authorizeDecision(context, request);
    response.json(toAdminSettlement(await retryPayout(context, decision), config.CURRENCY));
  });

  router.post('/admin/api/settlements/:id/write-off', async (request, response) => {
    const decision = await authorizeDecision(context, request);
    response.json(toAdminSettlement(await writeOffBalance(context, decision), config.CURRENCY));
  });

  router.get('/admin/api/payouts/summary', async (request, response) => {
    await authenticateAdmin(context, request);
    response.json(await summarizePayouts(context));
  });

  router.post('/admin/api/payouts/export', async (request, response) => {
    const admin = await authenticateAdmin(context, request);
    const rows = await exportDuePayouts(context, admin.id);
    await sendCsv(response, `payouts-${getLocalDate(context.clock.now(), 'UTC')}.csv`, [rows]);
  });

  router.get('/admin/api/fee-rate', async (request, response) => {
    await authenticateAdmin(context, request);
    response.json({ basisPoints: await getFeeBasisPoints(database) });
  });

  router.put('/admin/api/fee-rate', async (request, response) => {
    const admin = await authenticateAdmin(context, request);
    const { basisPoints } = parseInput(setFeeRateBodySchema, request.body);
    await changeFeeRate(context, admin.id, basisPoints);
    response.json({ basisPoints });
  });

  router.get('/admin/api/fee-rate/history', async (request, response) => {
    await authenticateAdmin(context, request);
    const { cursor } = parseInput(pageQuerySchema, request.query);
    response.json(await listFeeRateHistory(database, cursor));
  });

  return router;
}
