import { promisify } from 'node:util';
import type { Request, Response } from 'express';
import multer, { MulterError } from 'multer';
import { BadRequestError, HttpError } from './http-errors.ts';

const FIELD_LIMITS = { files: 1, fields: 10, fieldSize: 1000 };
/** More than the other fields and the part headers can take. */
const MAX_FORM_OVERHEAD_BYTES = 100_000;

function createFileTooLargeError(maxBytes: number): HttpError {
  return new HttpError(413, 'file_too_large', `file exceeds the limit of ${maxBytes} bytes`);
}

/** Reads the multipart field `file` into memory, and the other fields into `request.body`. */
export async function receiveFile(
  request: Request,
  response: Response,
  maxBytes: number,
): Promise<Express.Multer.File> {
  // Multer reports an oversized file only after it has received the whole body.
  if (Number(request.get('content-length')) > maxBytes + MAX_FORM_OVERHEAD_BYTES)
    throw createFileTooLargeError(maxBytes);

  const parseForm = multer({ limits: { ...FIELD_LIMITS, fileSize: maxBytes }, defParamCharset: 'utf8' }).single('file');
  try {
    await promisify(parseForm)(request, response);
  } catch (error) {
    if (error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE') throw createFileTooLargeError(maxBytes);
    throw new BadRequestError('invalid_request', `Multipart body is invalid (${String(error)})`);
  }
  if (!request.file) throw new BadRequestError('invalid_request', 'Multipart field "file" is missing');
  return request.file;
}
