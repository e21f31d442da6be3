import type { Cluster, ViewportQuery } from '@halal/contracts/discover';
import type { BoundingBox } from '@halal/domain/distance';
import type { Knex } from 'knex';
import type { Context } from '../../infrastructure/context.ts';
import { queryRows } from '../../infrastructure/database.ts';
import { buildBoxesCondition, getSpan, splitAtAntimeridian } from './boxes.ts';
import { buildListingCondition, hasFilter } from './conditions.ts';
import { CELL_SIZES } from './map-cells.ts';

/** The viewport's longer side has between half this many grid squares and this many. */
const MAX_GRID_SQUARES_PER_SIDE = 12;
/** Smaller cells leave fewer businesses in the margins to count, but there are more cells to read. */
const MIN_CELLS_PER_SIDE = 24;

interface Interior extends BoundingBox {
  cellSize: number;
}

/** Returns the side of a grid square in degrees. */
export function getClusterGridSize(box: BoundingBox): number {
  return 2 ** Math.ceil(Math.log2(getSpan(box) / MAX_GRID_SQUARES_PER_SIDE));
}

/** Returns the largest box of whole cells inside `box`, if there is one. */
function findInterior(box: BoundingBox, maxCellSize: number): Interior | undefined {
  const cellSize = CELL_SIZES.find((size) => size <= maxCellSize);
  if (cellSize === undefined) return undefined;

  const interior = {
    cellSize,
    west: Math.ceil(box.west / cellSize) * cellSize,
    south: Math.ceil(box.south / cellSize) * cellSize,
    east: Math.floor(box.east / cellSize) * cellSize,
    north: Math.floor(box.north / cellSize) * cellSize,
  };
  return interior.west < interior.east && interior.south < interior.north ? interior : undefined;
}

function listMargins(box: BoundingBox, interior: BoundingBox): BoundingBox[] {
  return [
    { ...box, north: interior.south },
    { ...box, south: interior.north },
    { ...box, east: interior.west },
    { ...box, west: interior.east },
  ];
}

/** Selects each business in `box` as a total of one. */
function selectBusinessTotals(context: Context, query: ViewportQuery, box: BoundingBox): Knex.Raw {
  return context.database.raw('select lng, lat, 1, lat, lng from businesses where ? and ?', [
    buildListingCondition(context, query),
    buildBoxesCondition(context.database, [box]),
  ]);
}

/** Selects the same totals from precomputed cells for `interior`, and from businesses only for the margins. */
function selectCellTotals(context: Context, query: ViewportQuery, box: BoundingBox, interior: Interior): Knex.Raw {
  // A cell includes its west and south edges, and excludes the other two.
  const isInteriorSql = 'lng >= :west and lng < :east and lat >= :south and lat < :north';
  return context.database.raw(
    `select west, south, business_count, lat_sum, lng_sum from map_cells
     where category = :category and cell_size = :cellSize
       and west >= :west and west < :east and south >= :south and south < :north
     union all
     select lng, lat, count_delta, lat * count_delta, lng * count_delta from map_cell_changes
     where :category in (category, 'all') and ${isInteriorSql}
     union all
     select lng, lat, 1, lat, lng from businesses
     where :listingCondition and :marginCondition and not (${isInteriorSql})`,
    {
      ...interior,
      category: query.category ?? 'all',
      listingCondition: buildListingCondition(context, query),
      marginCondition: buildBoxesCondition(context.database, listMargins(box, interior)),
    },
  );
}

function selectTotals(context: Context, query: ViewportQuery, box: BoundingBox): Knex.Raw {
  // Cells have totals per category, and for no other filter.
  const canUseCells = !hasFilter({ ...query, category: undefined });
  const interior = canUseCells ? findInterior(box, getSpan(query.bbox) / MIN_CELLS_PER_SIDE) : undefined;
  return interior ? selectCellTotals(context, query, box, interior) : selectBusinessTotals(context, query, box);
}

/** Groups the viewport's businesses by a grid that is fixed to the globe, so clusters stay in place while panning. */
export async function listClusters(context: Context, query: ViewportQuery): Promise<Cluster[]> {
  const clusters: Cluster[] = [];
  for (const box of splitAtAntimeridian(query.bbox)) {
    // Rounding removes the error of the sums, which could put a cluster past 90 or 180 degrees.
    const boxClusters = await queryRows<Cluster>(
      context.database,
      `select round(sum(lat_sum) / sum(business_count) * 1e6) / 1e6 as lat,
         round(sum(lng_sum) / sum(business_count) * 1e6) / 1e6 as lng,
         sum(business_count) as "businessCount"
       from (:totals) as totals (west, south, business_count, lat_sum, lng_sum)
       group by floor(west / :gridSize), floor(south / :gridSize)
       having sum(business_count) > 0`,
      { totals: selectTotals(context, query, box), gridSize: getClusterGridSize(query.bbox) },
    );
    clusters.push(...boxClusters);
  }
  return clusters;
}
