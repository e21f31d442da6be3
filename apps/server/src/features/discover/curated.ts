import type { Page } from '@halal/contracts/common';
import {
  MAX_RADIUS_KM,
  type CuratedListPreview,
  type NearbyBusiness,
  type OriginQuery,
} from '@halal/contracts/discover';
import type { Context } from '../../infrastructure/context.ts';
import { queryRows } from '../../infrastructure/database.ts';
import { buildPage, mapPage, PAGE_SIZE } from '../../infrastructure/paging.ts';
import type { BusinessSummaryRow } from '../businesses/rows.ts';
import { getCuratedListRow } from '../curated-lists/service.ts';
import { buildAfterCondition, buildAreaBindings, buildListingCondition } from './conditions.ts';
import { decodeSortKey, getSortKey, SUMMARY_COLUMNS_SQL, toNearbyBusiness, type SortedBusinessRow } from './rows.ts';

type PreviewRow = BusinessSummaryRow & { list_id: string; title: string };

/** Returns the lists that have matching businesses within `MAX_RADIUS_KM`, each with the first of those. */
export async function listCuratedPreviews(
  context: Context,
  query: OriginQuery,
  businessCount: number,
): Promise<CuratedListPreview[]> {
  const rows = await queryRows<PreviewRow>(
    context.database,
    `select curated_lists.id as list_id, title, previews.*
     from curated_lists, lateral (
       select ${SUMMARY_COLUMNS_SQL}, sort_order as entry_order
       from curated_list_entries join businesses on businesses.id = business_id
       where list_id = curated_lists.id and :listingCondition and position <-> :origin <= :radius
       order by sort_order
       limit :businessCount
     ) as previews
     order by curated_lists.sort_order, curated_lists.id, entry_order`,
    {
      ...buildAreaBindings(context.database, { ...query, radiusKm: MAX_RADIUS_KM }),
      listingCondition: buildListingCondition(context, query),
      businessCount,
    },
  );

  const now = context.clock.now();
  const previewsById = new Map<string, CuratedListPreview>();
  for (const row of rows) {
    const preview = previewsById.get(row.list_id) ?? { id: row.list_id, title: row.title, businesses: [] };
    preview.businesses.push(toNearbyBusiness(row, query, now));
    previewsById.set(row.list_id, preview);
  }
  return [...previewsById.values()];
}

/** Pages the list's matching businesses, at any distance, in the administrator's order. */
export async function listCuratedBusinesses(
  context: Context,
  listId: string,
  query: OriginQuery,
): Promise<Page<NearbyBusiness>> {
  const { database, clock } = context;
  const list = await getCuratedListRow(database, listId);
  const rows = await queryRows<SortedBusinessRow>(
    database,
    `select ${SUMMARY_COLUMNS_SQL}, sort_order as sort_key
     from curated_list_entries join businesses on businesses.id = business_id
     where list_id = :listId and :listingCondition and :afterCondition
     order by sort_order, id
     limit ${PAGE_SIZE + 1}`,
    {
      listId: list.id,
      listingCondition: buildListingCondition(context, query),
      afterCondition: buildAfterCondition(database, 'sort_order, id', decodeSortKey(query.cursor)),
    },
  );
  const now = clock.now();
  return mapPage(buildPage(rows, getSortKey), (row) => toNearbyBusiness(row, query, now));
}
