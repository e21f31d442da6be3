import { auditQuerySchema } from '@halal/contracts/admin-audit';
import { Router } from 'express';
import type { Context } from '../../infrastructure/context.ts';
import { parseInput } from '../../infrastructure/validation.ts';
import { authenticateAdmin } from '../auth/authentication.ts';
import { searchAuditEntries } from './admin-queries.ts';

export function createAuditAdminRouter(context: Context): Router {
  const router = Router();

  router.get('/admin/api/audit-entries', async (request, response) => {
    await authenticateAdmin(context, request);
    response.json(await searchAuditEntries(context.database, parseInput(auditQuerySchema, request.query)));
  });

  return router;
}
