import { idSchema, localDateSchema, type Page } from '@halal/contracts/common';
import type { AreaQuery, LimitedTimeDeal, LiveDeal } from '@halal/contracts/discover';
import { LIMITED_TIME_DAY_COUNT } from '@halal/domain/deals';
import { addDays, getLocalDate } from '@halal/domain/time';
import { z } from 'zod';
import type { Context } from '../../infrastructure/context.ts';
import { queryRows } from '../../infrastructure/database.ts';
import { buildPage, decodeCursor, mapPage, PAGE_SIZE } from '../../infrastructure/paging.ts';
import type { BusinessRow, BusinessSummaryRow } from '../businesses/rows.ts';
import type { DealRow } from '../deals/rows.ts';
import { buildAreaBindings, buildListingCondition, LOCAL_DATE_SQL } from './conditions.ts';
import { SUMMARY_COLUMNS_SQL, toNearbyBusiness } from './rows.ts';

const DEAL_COLUMNS_SQL = 'deals.id as deal_id, title, description, starts_on, ends_on, code, photo';
const IS_PUBLIC_SQL = "status = 'approved' and owner_id is not null and is_published";
/** The dates on which a deal is live and ends within `LIMITED_TIME_DAY_COUNT` days. */
const LIMITED_TIME_DATES_SQL = `daterange(greatest(starts_on, ends_on - ${LIMITED_TIME_DAY_COUNT}), ends_on, '[]')`;

const dealKeySchema = z.tuple([localDateSchema, idSchema]);

type LiveDealRow = Pick<DealRow, 'title' | 'description' | 'starts_on' | 'ends_on' | 'code' | 'photo'> & {
  deal_id: string;
};

function toLiveDeal(row: LiveDealRow): LiveDeal {
  return {
    id: row.deal_id,
    title: row.title,
    description: row.description,
    startsOn: row.starts_on,
    endsOn: row.ends_on,
    code: row.code,
    photo: row.photo,
  };
}

/** Returns the business's live deals, the soonest to end first. */
export async function listLiveDeals({ database, clock }: Context, business: BusinessRow): Promise<LiveDeal[]> {
  // Most listings are imported and have no owner, so this saves a query for most detail requests.
  if (business.owner_id === null) return [];

  const rows = await queryRows<LiveDealRow>(
    database,
    `select ${DEAL_COLUMNS_SQL}
     from deals join businesses on businesses.id = business_id
     where business_id = :businessId and ${IS_PUBLIC_SQL} and ${LOCAL_DATE_SQL} between starts_on and ends_on
     order by ends_on, deals.id`,
    { businessId: business.id, now: clock.now() },
  );
  return rows.map(toLiveDeal);
}

/** Pages the live deals within the radius that end within `LIMITED_TIME_DAY_COUNT` days, the soonest to end first. */
export async function listLimitedTimeDeals(context: Context, query: AreaQuery): Promise<Page<LimitedTimeDeal>> {
  const now = context.clock.now();
  const utcDate = getLocalDate(now, 'UTC');
  const after = query.cursor === undefined ? undefined : decodeCursor(dealKeySchema, query.cursor);
  const rows = await queryRows<BusinessSummaryRow & LiveDealRow>(
    context.database,
    `select ${DEAL_COLUMNS_SQL}, ${SUMMARY_COLUMNS_SQL}
     from deals join businesses on businesses.id = business_id
     where :listingCondition and position <@ :areaBounds and position <-> :origin <= :radius
       and ${IS_PUBLIC_SQL} and ends_on between :minEndsOn and :maxEndsOn
       and ${LOCAL_DATE_SQL} <@ ${LIMITED_TIME_DATES_SQL}
       ${after ? 'and (ends_on, deals.id) > (:afterEndsOn, :afterId)' : ''}
     order by ends_on, deals.id
     limit ${PAGE_SIZE + 1}`,
    {
      ...buildAreaBindings(context.database, query),
      listingCondition: buildListingCondition(context, query),
      now,
      // These bounds hold in every time zone, so the costly local date is computed only for the deals within them.
      minEndsOn: addDays(utcDate, -1),
      maxEndsOn: addDays(utcDate, LIMITED_TIME_DAY_COUNT + 1),
      afterEndsOn: after?.[0] ?? null,
      afterId: after?.[1] ?? null,
    },
  );
  const page = buildPage(rows, (row) => [row.ends_on, row.deal_id]);
  return mapPage(page, (row) => ({ ...toLiveDeal(row), business: toNearbyBusiness(row, query, now) }));
}
