import type { DirectoryFilters } from '@halal/contracts/discover';
import type { Coordinates } from '@halal/domain/distance';
import type { Knex } from 'knex';
import type { Context } from '../../infrastructure/context.ts';
import { getOnlyRow, queryRows, type Database } from '../../infrastructure/database.ts';
import { runBroadQuery } from './broad-queries.ts';
import {
  buildAfterCondition,
  buildAreaBindings,
  buildEarlyLimitSql,
  buildListingCondition,
  buildPosition,
  hasFilter,
  type SortKey,
} from './conditions.ts';
import { SUMMARY_COLUMNS_SQL, type SortedBusinessRow } from './rows.ts';

/** Bounds the scan for a word that is common, but not near the origin. */
const MAX_SCAN_COUNT = 5000;
/** Businesses that a filter rejects do not count toward `MAX_SCAN_COUNT`, so a filtered scan needs its own bound. */
const FILTERED_SCAN_RADIUS_KM = 500;
const WHOLE_EARTH_RADIUS_KM = 20_000;

interface MatchRequest {
  filters: DirectoryFilters;
  origin: Coordinates | undefined;
  /** A tsquery over the words of the name. */
  nameQuery: string;
  excludedNameQuery?: string;
  after: SortKey | undefined;
  rowCount: number;
}

function buildMatchBindings(context: Context, request: MatchRequest): Knex.ValueDict {
  const { database } = context;
  const { filters, nameQuery, excludedNameQuery, after } = request;
  const matchSql = 'search_words @@ cast(? as tsquery)';
  return {
    listingCondition: buildListingCondition(context, filters),
    nameCondition: excludedNameQuery
      ? database.raw(`${matchSql} and not ${matchSql}`, [nameQuery, excludedNameQuery])
      : database.raw(matchSql, [nameQuery]),
    afterCondition: buildAfterCondition(database, 'sort_key, id', after),
  };
}

async function isCommonSearch(database: Database, { nameQuery, rowCount }: MatchRequest): Promise<boolean> {
  const sql = 'select is_common_search(:nameQuery, :rowCount) as is_common';
  return getOnlyRow(await queryRows<{ is_common: boolean }>(database, sql, { nameQuery, rowCount })).is_common;
}

/** Tests the nearest businesses in order of distance. Fast for a common word; may return too few rows. */
function scanNearestBusinesses(
  context: Context,
  origin: Coordinates,
  request: MatchRequest,
): Promise<SortedBusinessRow[]> {
  const radiusKm = hasFilter(request.filters) ? FILTERED_SCAN_RADIUS_KM : WHOLE_EARTH_RADIUS_KM;
  return queryRows<SortedBusinessRow>(
    context.database,
    `select * from (
       select * from (
         select ${SUMMARY_COLUMNS_SQL}, search_words, position <-> :origin as sort_key
         from businesses
         where :listingCondition and position <@ :areaBounds
         order by sort_key
         fetch first ${buildEarlyLimitSql(MAX_SCAN_COUNT)} rows with ties
       ) as nearest
       where :nameCondition and :afterCondition and sort_key <= :radius
       order by sort_key
       fetch first ${request.rowCount} rows with ties
     ) as matches
     order by sort_key, id
     limit ${request.rowCount}`,
    {
      ...buildAreaBindings(context.database, { ...origin, radiusKm }),
      ...buildMatchBindings(context, request),
    },
  );
}

/** Reads every match through the word index and sorts them. Fast for a rare word, and always complete. */
function sortAllMatches(context: Context, request: MatchRequest): Promise<SortedBusinessRow[]> {
  const { database } = context;
  // cube_distance equals `<->`, but keeps the planner from scanning the whole position index.
  const sortKey = request.origin
    ? database.raw('cube_distance(position, ?)', [buildPosition(database, request.origin)])
    : database.raw('length(search_name)');
  return queryRows<SortedBusinessRow>(
    database,
    `select * from (
       select ${SUMMARY_COLUMNS_SQL}, :sortKey as sort_key from businesses where :listingCondition and :nameCondition
     ) as matches
     where :afterCondition
     order by sort_key, id
     limit ${request.rowCount}`,
    { sortKey, ...buildMatchBindings(context, request) },
  );
}

/**
 * Returns the first `rowCount` matches after `after`. The choice of strategy is not left to the planner, which would
 * scan the whole directory by distance for a word that is common only in another country.
 */
export async function findMatches(context: Context, request: MatchRequest): Promise<SortedBusinessRow[]> {
  if (!(await isCommonSearch(context.database, request))) return sortAllMatches(context, request);

  const nearestRows = request.origin ? await scanNearestBusinesses(context, request.origin, request) : [];
  if (nearestRows.length === request.rowCount) return nearestRows;
  return runBroadQuery(context, (limitedContext) => sortAllMatches(limitedContext, request));
}
