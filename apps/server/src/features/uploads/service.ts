import { randomUUID } from 'node:crypto';
import { getThumbnailPath, type UploadPurpose } from '@halal/contracts/uploads';
import type { Context } from '../../infrastructure/context.ts';
import type { Database } from '../../infrastructure/database.ts';
import { BadRequestError } from '../../infrastructure/http-errors.ts';
import { encodeImage } from './images.ts';

const PDF_SIGNATURE = Buffer.from('%PDF-');
const PATH_PREFIXES: Record<UploadPurpose, string> = { photo: '/uploads/photos', evidence: '/uploads/evidence' };

export interface UploadRow {
  /** The URL path, which is also the storage key. */
  path: string;
  user_id: string | null;
  purpose: UploadPurpose;
  is_attached: boolean;
  created_at: Date;
}

export interface NewUpload {
  userId: string;
  purpose: UploadPurpose;
  content: Buffer;
}

export async function deleteUploadFiles({ fileStorage }: Context, path: string): Promise<void> {
  await fileStorage.deleteFile(path);
  await fileStorage.deleteFile(getThumbnailPath(path));
}

/** Stores a file and returns its path. It is purged unless `attachUploads` is called for it. */
export async function storeUpload(context: Context, { userId, purpose, content }: NewUpload): Promise<string> {
  const isPdf = purpose === 'evidence' && content.subarray(0, PDF_SIGNATURE.length).equals(PDF_SIGNATURE);
  const encoded = isPdf ? null : await encodeImage(content);
  const path = `${PATH_PREFIXES[purpose]}/${randomUUID()}.${isPdf ? 'pdf' : 'jpg'}`;

  // The row comes first, so that the purge job finds the remains of a failed write.
  await context
    .database<UploadRow>('uploads')
    .insert({ path, user_id: userId, purpose, created_at: context.clock.now() });
  try {
    await context.fileStorage.writeFile(path, encoded?.image ?? content);
    if (encoded) await context.fileStorage.writeFile(getThumbnailPath(path), encoded.thumbnail);
  } catch (error) {
    // On a full disk, partial files would hold the space that a retry needs until the purge.
    await deleteUploadFiles(context, path).catch((deletionError: unknown) =>
      context.logger.warn({ err: deletionError }, 'Partial upload is left for the purge job'),
    );
    throw error;
  }
  return path;
}

/** Marks `paths` as in use. Each must be an upload of `userId`. */
export async function attachUploads(database: Database, userId: string, paths: string[]): Promise<void> {
  const attachedRows = await database<UploadRow>('uploads')
    .whereIn('path', paths)
    .where({ user_id: userId })
    .update({ is_attached: true })
    .returning('path');
  const foreignPath = paths.find((path) => !attachedRows.some((row) => row.path === path));
  if (foreignPath) throw new BadRequestError('upload_not_found', `path ${foreignPath} is not an upload of this user`);
}

/** Hands `paths` to the purge job, which keeps those that another record refers to. */
export async function detachUploads(database: Database, paths: string[]): Promise<void> {
  await database<UploadRow>('uploads').whereIn('path', paths).update({ is_attached: false });
}

/** Like `detachUploads`, for every file of a user who is being deleted. A listing's or cause's photo is thus kept. */
export async function detachUserUploads(database: Database, userId: string): Promise<void> {
  await database<UploadRow>('uploads').where({ user_id: userId }).update({ is_attached: false });
}

/** For an edit of a record's files: attaches the added paths and detaches the removed ones. */
export async function replaceUploads(
  database: Database,
  userId: string,
  oldPaths: string[],
  newPaths: string[],
): Promise<void> {
  await attachUploads(
    database,
    userId,
    newPaths.filter((path) => !oldPaths.includes(path)),
  );
  await detachUploads(
    database,
    oldPaths.filter((path) => !newPaths.includes(path)),
  );
}
