import { z } from 'zod';
import type { ApiClient } from './client.ts';

export const MAX_UPLOAD_BYTES = 10_000_000;
export const MAX_UPLOAD_PIXELS = 50_000_000;

const UPLOAD_TIMEOUT_MS = 120_000;

export const uploadPurposeSchema = z.enum(['photo', 'evidence']);
export type UploadPurpose = z.infer<typeof uploadPurposeSchema>;

export const photoPathSchema = z.string().regex(/^\/uploads\/photos\/[0-9a-f-]{36}\.jpg$/);
export const evidencePathSchema = z.string().regex(/^\/uploads\/evidence\/[0-9a-f-]{36}\.(jpg|pdf)$/);

export const uploadSchema = z.object({ path: z.string() });
export type Upload = z.infer<typeof uploadSchema>;

/** Every stored image has a thumbnail beside it. */
export function getThumbnailPath(imagePath: string): string {
  return imagePath.replace(/\.jpg$/, '.thumbnail.jpg');
}

export function uploadFile(client: ApiClient, file: Blob, purpose: UploadPurpose): Promise<Upload> {
  const form = new FormData();
  form.append('purpose', purpose);
  form.append('file', file);
  return client.request(uploadSchema, { method: 'POST', path: '/uploads', form, timeoutMs: UPLOAD_TIMEOUT_MS });
}
