import { MAX_PIN_COUNT, type Pin, type Viewport, type ViewportQuery } from '@halal/contracts/discover';
import { toRadians, type BoundingBox } from '@halal/domain/distance';
import type { Context } from '../../infrastructure/context.ts';
import { queryRows } from '../../infrastructure/database.ts';
import { buildBoxesCondition, getLngSpan, getSpan, splitAtAntimeridian } from './boxes.ts';
import { runBroadQuery } from './broad-queries.ts';
import { listClusters } from './clusters.ts';
import { buildEarlyLimitSql, buildListingCondition, hasFilter } from './conditions.ts';

/** About 550 m. Zooming further cannot separate businesses at one address, so this viewport has no clusters. */
const FULL_ZOOM_SPAN_DEGREES = 0.005;
const MAX_FULL_ZOOM_PIN_COUNT = 5000;
const MAX_CITY_SPAN_DEGREES = 1;

function isFullyZoomed(box: BoundingBox): boolean {
  const width = getLngSpan(box) * Math.cos(toRadians((box.south + box.north) / 2));
  return Math.max(width, box.north - box.south) <= FULL_ZOOM_SPAN_DEGREES;
}

async function listPins(context: Context, query: ViewportQuery, maxCount: number): Promise<Pin[]> {
  const pins: Pin[] = [];
  for (const box of splitAtAntimeridian(query.bbox)) {
    const boxPins = await queryRows<Pin>(
      context.database,
      `select id, name, lat, lng, category from businesses
       where :listingCondition and :boxCondition
       limit ${buildEarlyLimitSql(maxCount - pins.length)}`,
      {
        listingCondition: buildListingCondition(context, query),
        boxCondition: buildBoxesCondition(context.database, [box]),
      },
    );
    pins.push(...boxPins);
  }
  return pins;
}

async function loadViewport(context: Context, query: ViewportQuery): Promise<Viewport> {
  if (isFullyZoomed(query.bbox)) {
    return { pins: await listPins(context, query, MAX_FULL_ZOOM_PIN_COUNT), clusters: [] };
  }
  const pins = await listPins(context, query, MAX_PIN_COUNT + 1);
  if (pins.length <= MAX_PIN_COUNT) return { pins, clusters: [] };
  return { pins: [], clusters: await listClusters(context, query) };
}

export function getViewport(context: Context, query: ViewportQuery): Promise<Viewport> {
  // A filter may have to test every business in the viewport.
  if (hasFilter(query) && getSpan(query.bbox) > MAX_CITY_SPAN_DEGREES) {
    return runBroadQuery(context, (limitedContext) => loadViewport(limitedContext, query));
  }
  return loadViewport(context, query);
}
