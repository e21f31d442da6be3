import type { BusinessSummary } from '@halal/contracts/businesses';
import { idSchema, type Page } from '@halal/contracts/common';
import type { SearchQuery } from '@halal/contracts/discover';
import type { Coordinates } from '@halal/domain/distance';
import type { Knex } from 'knex';
import { z } from 'zod';
import type { Context } from '../../infrastructure/context.ts';
import { queryRows } from '../../infrastructure/database.ts';
import { buildPage, decodeCursor, mapPage, PAGE_SIZE } from '../../infrastructure/paging.ts';
import { toBusinessSummary } from '../businesses/rows.ts';
import {
  buildAfterCondition,
  buildAreaBindings,
  buildEarlyLimitSql,
  buildListingCondition,
  buildPosition,
  type SortKey,
} from './conditions.ts';
import { getSortKey, SUMMARY_COLUMNS_SQL, toNearbyBusiness, type SortedBusinessRow } from './rows.ts';
import { buildApproximateQuery, buildPrefixQuery, parseSearchWords } from './search-terms.ts';

// How many of the nearest businesses are tested before the word index is used. Later pages reach further.
const FIRST_PAGE_SCAN_COUNT = 1000;
const LATER_PAGE_SCAN_COUNT = 10_000;
const SCAN_RADIUS_KM = 300;

const searchKeySchema = z.tuple([z.enum(['good', 'approximate']), z.number(), idSchema]);

type MatchRow = SortedBusinessRow & { quality: z.infer<typeof searchKeySchema>[0] };

/** `distanceMeters` is null in a search without an origin. */
type SearchResult = BusinessSummary & { distanceMeters: number | null };

interface MatchRequest {
  query: SearchQuery;
  nameCondition: Knex.Raw;
  after: SortKey | undefined;
  rowCount: number;
}

function getOrigin({ lat, lng }: SearchQuery): Coordinates | undefined {
  return lat === undefined || lng === undefined ? undefined : { lat, lng };
}

/** Tests the nearest businesses in order of distance. Fast for a common word; may return too few rows. */
function scanNearestBusinesses(
  context: Context,
  origin: Coordinates,
  { query, nameCondition, after, rowCount }: MatchRequest,
): Promise<SortedBusinessRow[]> {
  return queryRows<SortedBusinessRow>(
    context.database,
    `select * from (
       select * from (
         select ${SUMMARY_COLUMNS_SQL}, search_words, position <-> :origin as sort_key
         from businesses
         where :listingCondition and position <@ :areaBounds
         order by sort_key
         fetch first ${buildEarlyLimitSql(after ? LATER_PAGE_SCAN_COUNT : FIRST_PAGE_SCAN_COUNT)} rows with ties
       ) as nearest
       where :nameCondition and :afterCondition and sort_key <= :radius
       order by sort_key
       fetch first ${rowCount} rows with ties
     ) as matches
     order by sort_key, id
     limit ${rowCount}`,
    {
      ...buildAreaBindings(context.database, { ...origin, radiusKm: SCAN_RADIUS_KM }),
      listingCondition: buildListingCondition(context, query),
      nameCondition,
      afterCondition: buildAfterCondition(context.database, 'sort_key, id', after),
    },
  );
}

/** Reads every match through the word index and sorts them. Fast for a rare word, and always complete. */
function sortAllMatches(
  context: Context,
  origin: Coordinates | undefined,
  { query, nameCondition, after, rowCount }: MatchRequest,
): Promise<SortedBusinessRow[]> {
  const { database } = context;
  // cube_distance equals `<->`, but keeps the planner from scanning the whole position index.
  const sortKey = origin
    ? database.raw('cube_distance(position, ?)', [buildPosition(database, origin)])
    : database.raw('length(search_name)');
  return queryRows<SortedBusinessRow>(
    database,
    `select * from (
       select ${SUMMARY_COLUMNS_SQL}, :sortKey as sort_key from businesses where :listingCondition and :nameCondition
     ) as matches
     where :afterCondition
     order by sort_key, id
     limit ${rowCount}`,
    {
      sortKey,
      listingCondition: buildListingCondition(context, query),
      nameCondition,
      afterCondition: buildAfterCondition(database, 'sort_key, id', after),
    },
  );
}

/** The planner cannot choose between the two strategies: it does not know how common a word is near the origin. */
async function findMatches(context: Context, request: MatchRequest): Promise<SortedBusinessRow[]> {
  const origin = getOrigin(request.query);
  const nearestRows = origin ? await scanNearestBusinesses(context, origin, request) : [];
  return nearestRows.length === request.rowCount ? nearestRows : sortAllMatches(context, origin, request);
}

/** Returns up to `PAGE_SIZE + 1` rows after the cursor: good matches first, then approximate ones. */
async function findPageRows(context: Context, query: SearchQuery, words: string[]): Promise<MatchRow[]> {
  const { database } = context;
  const key = query.cursor === undefined ? undefined : decodeCursor(searchKeySchema, query.cursor);
  const after: SortKey | undefined = key && [key[1], key[2]];
  const hasPassedGoodMatches = key?.[0] === 'approximate';
  const goodCondition = database.raw('search_words @@ cast(? as tsquery)', [buildPrefixQuery(words)]);

  const rows: MatchRow[] = [];
  if (!hasPassedGoodMatches) {
    const goodRows = await findMatches(context, {
      query,
      nameCondition: goodCondition,
      after,
      rowCount: PAGE_SIZE + 1,
    });
    rows.push(...goodRows.map((row): MatchRow => ({ ...row, quality: 'good' })));
  }
  if (rows.length > PAGE_SIZE) return rows;

  const approximateQuery = await buildApproximateQuery(database, words);
  const approximateRows = await findMatches(context, {
    query,
    nameCondition: database.raw('search_words @@ cast(? as tsquery) and not ?', [approximateQuery, goodCondition]),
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
