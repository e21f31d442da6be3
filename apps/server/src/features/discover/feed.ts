import type { AreaQuery, Feed } from '@halal/contracts/discover';
import type { Context } from '../../infrastructure/context.ts';
import { listCuratedPreviews } from './curated.ts';
import { listLimitedTimeDeals } from './live-deals.ts';
import { listNearbyCuisines } from './nearby.ts';
import { listTrending } from './trending.ts';

const PREVIEW_ITEM_COUNT = 10;

export async function getFeed(context: Context, query: AreaQuery): Promise<Feed> {
  const [cuisines, trending, limitedTimePage, curatedLists] = await Promise.all([
    listNearbyCuisines(context, query),
    listTrending(context, query),
    listLimitedTimeDeals(context, { ...query, cursor: undefined }),
    listCuratedPreviews(context, query, PREVIEW_ITEM_COUNT),
  ]);
  return {
    cuisines,
    trending: trending.slice(0, PREVIEW_ITEM_COUNT),
    limitedTime: limitedTimePage.items.slice(0, PREVIEW_ITEM_COUNT),
    curatedLists,
  };
}
