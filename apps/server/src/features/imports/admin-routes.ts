import { importOptionsSchema, importResultQuerySchema, MAX_IMPORT_BYTES } from '@halal/contracts/admin-imports';
import { idParamsSchema, pageQuerySchema } from '@halal/contracts/common';
import { Router } from 'express';
import { z } from 'zod';
import type { Context } from '../../infrastructure/context.ts';
import { sendCsv } from '../../infrastructure/csv.ts';
import { receiveFile } from '../../infrastructure/multipart.ts';
import { mapPage } from '../../infrastructure/paging.ts';
import { parseInput } from '../../infrastructure/validation.ts';
import { authenticateAdmin } from '../auth/authentication.ts';
import { listResults, readReportBatches } from './results.ts';
import { toBusinessImport } from './rows.ts';
import { confirmImport, createImport, getImport, listImports } from './service.ts';

const fileNameSchema = z.object({ fileName: z.string().min(1).max(255) });

export function createImportsAdminRouter(context: Context): Router {
  const router = Router();

  router.post('/admin/api/imports', async (request, response) => {
    const admin = await authenticateAdmin(context, request);
    const file = await receiveFile(request, response, MAX_IMPORT_BYTES);
    const options = parseInput(importOptionsSchema, { ...request.body });
    const { fileName } = parseInput(fileNameSchema, { fileName: file.originalname });
    const row = await createImport(context, admin.id, { fileName, content: file.buffer, options });
    response.status(201).json(toBusinessImport(row));
  });

  router.get('/admin/api/imports', async (request, response) => {
    await authenticateAdmin(context, request);
    const { cursor } = parseInput(pageQuerySchema, request.query);
    response.json(mapPage(await listImports(context.database, cursor), toBusinessImport));
  });

  router.get('/admin/api/imports/:id', async (request, response) => {
    await authenticateAdmin(context, request);
    const { id } = parseInput(idParamsSchema, request.params);
    response.json(toBusinessImport(await getImport(context.database, id)));
  });

  router.post('/admin/api/imports/:id/confirm', async (request, response) => {
    const admin = await authenticateAdmin(context, request);
    const { id } = parseInput(idParamsSchema, request.params);
    response.json(toBusinessImport(await confirmImport(context, admin.id, id)));
  });

  router.get('/admin/api/imports/:id/results', async (request, response) => {
    await authenticateAdmin(context, request);
    const { id } = await getImport(context.database, parseInput(idParamsSchema, request.params).id);
    response.json(await listResults(context.database, id, parseInput(importResultQuerySchema, request.query)));
  });

  router.get('/admin/api/imports/:id/report', async (request, response) => {
    await authenticateAdmin(context, request);
    const { id } = await getImport(context.database, parseInput(idParamsSchema, request.params).id);
    await sendCsv(response, 'import-report.csv', readReportBatches(context.database, id));
  });

  return router;
}
