import type { AreaQuery, NearbyBusiness } from '@halal/contracts/discover';
import type { Context } from '../../infrastructure/context.ts';
import { queryRows } from '../../infrastructure/database.ts';
import type { BusinessSummaryRow } from '../businesses/rows.ts';
import { buildAreaBindings, buildListingCondition } from './conditions.ts';
import { SUMMARY_COLUMNS_SQL, toNearbyBusiness } from './rows.ts';

const TRENDING_COUNT = 20;

export async function listTrending(context: Context, query: AreaQuery): Promise<NearbyBusiness[]> {
  // Sorting the scores before the join lets the query stop reading businesses at the limit.
  const rows = await queryRows<BusinessSummaryRow>(
    context.database,
    `select ${SUMMARY_COLUMNS_SQL}
     from (
       select business_id, score from trend_scores where position <@ :areaBounds order by score desc, business_id
     ) as scores
     join businesses on businesses.id = business_id
     where :listingCondition and position <-> :origin <= :radius
     order by score desc, business_id
     limit ${TRENDING_COUNT}`,
    { ...buildAreaBindings(context.database, query), listingCondition: buildListingCondition(context, query) },
  );
  const now = context.clock.now();
  return rows.map((row) => toNearbyBusiness(row, query, now));
}
