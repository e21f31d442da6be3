import { idempotencyKeySchema } from '@halal/contracts/common';
import type { Request } from 'express';
import { z } from 'zod';
import type { Database } from './database.ts';
import { ConflictError } from './http-errors.ts';
import { parseInput } from './validation.ts';

const headersSchema = z.object({ 'idempotency-key': idempotencyKeySchema.optional() });

export class IdempotencyKeyReusedError extends ConflictError {
  constructor(idempotencyKey: string | null) {
    super('idempotency_key_reused', `Idempotency-Key ${JSON.stringify(idempotencyKey)} was used with other parameters`);
  }
}

export function parseIdempotencyKey(request: Request): string | undefined {
  return parseInput(headersSchema, request.headers)['idempotency-key'];
}

interface KeyedRow {
  idempotency_key: string | null;
}

interface Insertion<Row> {
  /** What a retry repeats: the key, the column that the key is unique with, and the request's parameters. */
  requestColumns: Partial<Row> & KeyedRow;
  /** What may differ on a retry, such as the time. */
  derivedColumns: Partial<Row>;
}

/** Inserts a row, or returns the one that an earlier or concurrent request with the same key has inserted. */
export async function insertOncePerKey<Row extends KeyedRow>(
  database: Database,
  tableName: string,
  { requestColumns, derivedColumns }: Insertion<Row>,
): Promise<Row> {
  const [insertedRow]: Row[] = await database(tableName)
    .insert({ ...requestColumns, ...derivedColumns })
    .onConflict()
    .ignore()
    .returning('*');
  const row: Row | undefined = insertedRow ?? (await database(tableName).where(requestColumns).first());
  if (!row) throw new IdempotencyKeyReusedError(requestColumns.idempotency_key);
  return row;
}
