import path from 'node:path';
import { MAX_UPLOAD_BYTES, uploadPurposeSchema } from '@halal/contracts/uploads';
import { HOUR_MS } from '@halal/domain/time';
import { Router, type Response } from 'express';
import { z } from 'zod';
import type { Context } from '../../infrastructure/context.ts';
import { NotFoundError } from '../../infrastructure/http-errors.ts';
import { receiveFile } from '../../infrastructure/multipart.ts';
import { consumeRateLimit, type RateLimit } from '../../infrastructure/rate-limits.ts';
import { parseInput } from '../../infrastructure/validation.ts';
import { authenticateUser, hasAdminAccess } from '../auth/authentication.ts';
import { storeUpload, type UploadRow } from './service.ts';

const UPLOADS_PER_USER: RateLimit = { name: 'uploads-per-user', maxCount: 100, windowMs: HOUR_MS };

const uploadFieldsSchema = z.object({ purpose: uploadPurposeSchema });
const fileParamsSchema = z.object({ name: z.string().regex(/^[0-9a-f-]{36}\.(jpg|thumbnail\.jpg|pdf)$/) });

async function sendStoredFile(context: Context, response: Response, key: string, cacheControl: string): Promise<void> {
  const content = await context.fileStorage.readFile(key);
  if (!content) throw new NotFoundError('Upload', key);
  response.set('cache-control', cacheControl).type(path.extname(key)).send(content);
}

export function createUploadsRouter(context: Context): Router {
  const router = Router();

  router.post('/uploads', async (request, response) => {
    const user = await authenticateUser(context, request);
    await consumeRateLimit(context, UPLOADS_PER_USER, user.id);
    const file = await receiveFile(request, response, MAX_UPLOAD_BYTES);
    const { purpose } = parseInput(uploadFieldsSchema, request.body);
    response.status(201).json({ path: await storeUpload(context, { userId: user.id, purpose, content: file.buffer }) });
  });

  router.get('/uploads/photos/:name', async (request, response) => {
    const { name } = parseInput(fileParamsSchema, request.params);
    await sendStoredFile(context, response, `/uploads/photos/${name}`, 'public, max-age=31536000, immutable');
  });

  router.get('/uploads/evidence/:name', async (request, response) => {
    const user = await authenticateUser(context, request);
    const { name } = parseInput(fileParamsSchema, request.params);
    const key = `/uploads/evidence/${name}`;
    const upload = await context
      .database<UploadRow>('uploads')
      .where({ path: key.replace('.thumbnail', '') })
      .first();
    if (upload?.user_id !== user.id && !hasAdminAccess(user)) throw new NotFoundError('Upload', key);
    await sendStoredFile(context, response, key, 'no-store');
  });

  return router;
}
