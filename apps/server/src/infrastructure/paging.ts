import { idSchema, type Page } from '@halal/contracts/common';
import type { Knex } from 'knex';
import { z } from 'zod';
import { BadRequestError } from './http-errors.ts';
import { parseInput } from './validation.ts';

export const PAGE_SIZE = 20;

// Exactly what `Date.toJSON` writes: PostgreSQL refuses large offsets, long fractions and the year 0.
const creationKeySchema = z.tuple([z.iso.datetime({ precision: 3 }).refine((time) => time >= '1970'), idSchema]);

/** Returns the sort key that `buildPage` encoded in `cursor`. */
export function decodeCursor<Key>(keySchema: z.ZodType<Key>, cursor: string): Key {
  try {
    return parseInput(keySchema, JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new BadRequestError('invalid_request', `cursor=${JSON.stringify(cursor)} was not issued by this route`);
  }
}

/** `rows` is the result of a query limited to `PAGE_SIZE + 1`; the extra row shows that a next page exists. */
export function buildPage<Row>(rows: Row[], getKey: (row: Row) => unknown): Page<Row> {
  const items = rows.slice(0, PAGE_SIZE);
  const lastRow = items.at(-1);
  if (rows.length <= PAGE_SIZE || lastRow === undefined) return { items, nextCursor: null };
  return { items, nextCursor: Buffer.from(JSON.stringify(getKey(lastRow))).toString('base64url') };
}

export function mapPage<Row, Item>(page: Page<Row>, toItem: (row: Row) => Item): Page<Item> {
  return { items: page.items.map((row) => toItem(row)), nextCursor: page.nextCursor };
}

/** Pages `query` by `created_at` and `id` of `tableName`, descending. `created_at` must be `timestamptz(3)`. */
export async function fetchNewestFirst<Row extends { id: string; created_at: Date }>(
  query: Knex.QueryBuilder,
  tableName: string,
  cursor: string | undefined,
): Promise<Page<Row>> {
  const createdAtColumn = `${tableName}.created_at`;
  const idColumn = `${tableName}.id`;
  if (cursor !== undefined) {
    query.whereRaw('(??, ??) < (?, ?)', [createdAtColumn, idColumn, ...decodeCursor(creationKeySchema, cursor)]);
  }
  const rows: Row[] = await query
    .orderBy(createdAtColumn, 'desc')
    .orderBy(idColumn, 'desc')
    .limit(PAGE_SIZE + 1);
  return buildPage(rows, (row) => [row.created_at, row.id]);
}
