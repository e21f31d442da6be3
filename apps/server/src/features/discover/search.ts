import type { BusinessSummary } from '@halal/contracts/businesses';
import { idSchema, type Page } from '@halal/contracts/common';
import type { SearchQuery } from '@halal/contracts/discover';
import type { Coordinates } from '@halal/domain/distance';
import { z } from 'zod';
import type { Context } from '../../infrastructure/context.ts';
import { buildPage, decodeCursor, mapPage, PAGE_SIZE } from '../../infrastructure/paging.ts';
import { toBusinessSummary } from '../businesses/rows.ts';
import type { SortKey } from './conditions.ts';
import { getSortKey, toNearbyBusiness, type SortedBusinessRow } from './rows.ts';
import { findMatches } from './search-matches.ts';
import { buildApproximateQuery, buildPrefixQuery, parseSearchWords } from './search-terms.ts';

const searchKeySchema = z.tuple([z.enum(['good', 'approximate']), z.number(), idSchema]);

type MatchRow = SortedBusinessRow & { quality: z.infer<typeof searchKeySchema>[0] };

/** `distanceMeters` is null in a search without an origin. */
type SearchResult = BusinessSummary & { distanceMeters: number | null };

function getOrigin({ lat, lng }: SearchQuery): Coordinates | undefined {
  return lat === undefined || lng === undefined ? undefined : { lat, lng };
}

/** Returns up to `PAGE_SIZE + 1` rows after the cursor: good matches first, then approximate ones. */
async function findPageRows(context: Context, query: SearchQuery, words: string[]): Promise<MatchRow[]> {
  const key = query.cursor === undefined ? undefined : decodeCursor(searchKeySchema, query.cursor);
  const after: SortKey | undefined = key && [key[1], key[2]];
  const hasPassedGoodMatches = key?.[0] === 'approximate';
  const goodQuery = buildPrefixQuery(words);
  const scope = { filters: query, origin: getOrigin(query) };

  const goodRows = hasPassedGoodMatches
    ? []
    : await findMatches(context, { ...scope, nameQuery: goodQuery, after, rowCount: PAGE_SIZE + 1 });
  const rows = goodRows.map((row): MatchRow => ({ ...row, quality: 'good' }));
  if (rows.length > PAGE_SIZE) return rows;

  const approximateRows = await findMatches(context, {
    ...scope,
    nameQuery: await buildApproximateQuery(context.database, words),
    excludedNameQuery: goodQuery,
    after: hasPassedGoodMatches ? after : undefined,
    rowCount: PAGE_SIZE + 1 - rows.length,
  });
  return [...rows, ...approximateRows.map((row): MatchRow => ({ ...row, quality: 'approximate' }))];
}

/** Within each match quality, the nearest business is first; without an origin, the shortest name. */
export async function searchBusinesses(context: Context, query: SearchQuery): Promise<Page<SearchResult>> {
  const words = parseSearchWords(query.query);
  if (words.length === 0) return { items: [], nextCursor: null };

  const page = buildPage(await findPageRows(context, query, words), (row) => [row.quality, ...getSortKey(row)]);
  const origin = getOrigin(query);
  const now = context.clock.now();
  return mapPage(page, (row) =>
    origin ? toNearbyBusiness(row, origin, now) : { ...toBusinessSummary(row, now), distanceMeters: null },
  );
}
