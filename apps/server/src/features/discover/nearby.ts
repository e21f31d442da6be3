import type { Page } from '@halal/contracts/common';
import type { AreaQuery, NearbyBusiness } from '@halal/contracts/discover';
import type { Context } from '../../infrastructure/context.ts';
import { queryRows } from '../../infrastructure/database.ts';
import { buildPage, mapPage, PAGE_SIZE } from '../../infrastructure/paging.ts';
import { buildAreaBindings, buildEarlyLimitSql, buildListingCondition } from './conditions.ts';
import { decodeSortKey, getSortKey, SUMMARY_COLUMNS_SQL, toNearbyBusiness, type SortedBusinessRow } from './rows.ts';

const CUISINE_SAMPLE_SIZE = 1000;
const MAX_CUISINE_COUNT = 30;

export async function listNearby(context: Context, query: AreaQuery): Promise<Page<NearbyBusiness>> {
  const { database, clock } = context;
  const after = decodeSortKey(query.cursor);
  // The index orders by distance only. WITH TIES completes the last distance, and the outer query orders it by id.
  const rows = await queryRows<SortedBusinessRow>(
    database,
    `select * from (
       select ${SUMMARY_COLUMNS_SQL}, position <-> :origin as sort_key
       from businesses
       where :listingCondition and position <@ :areaBounds
         ${after ? 'and (position <-> :origin, id) > (:afterDistance, :afterId)' : ''}
       order by sort_key
       fetch first ${buildEarlyLimitSql(PAGE_SIZE + 1)} rows with ties
     ) as nearest
     where sort_key <= :radius
     order by sort_key, id
     limit ${PAGE_SIZE + 1}`,
    {
      ...buildAreaBindings(database, query),
      listingCondition: buildListingCondition(context, query),
      afterDistance: after?.[0] ?? null,
      afterId: after?.[1] ?? null,
    },
  );
  const now = clock.now();
  return mapPage(buildPage(rows, getSortKey), (row) => toNearbyBusiness(row, query, now));
}

/** Returns the cuisines of the nearest businesses within the radius, most common first. */
export async function listNearbyCuisines(context: Context, query: AreaQuery): Promise<string[]> {
  const rows = await queryRows<{ cuisine: string }>(
    context.database,
    `select cuisine
     from (
       select cuisines, position <-> :origin as distance
       from businesses
       where :listingCondition and position <@ :areaBounds
       order by distance
       limit ${buildEarlyLimitSql(CUISINE_SAMPLE_SIZE)}
     ) as nearest, unnest(cuisines) as cuisine
     where distance <= :radius
     group by cuisine
     order by count(*) desc, cuisine
     limit ${MAX_CUISINE_COUNT}`,
    {
      ...buildAreaBindings(context.database, query),
      listingCondition: buildListingCondition(context, { ...query, cuisine: undefined }),
    },
  );
  return rows.map((row) => row.cuisine);
}
