import type { Context } from '../../infrastructure/context.ts';

/** In degrees, descending. Powers of two divide coordinates without rounding, and nest in every cluster grid. */
export const CELL_SIZES = [4, 1, 1 / 4, 1 / 16, 1 / 64, 1 / 256];

/** Moves `map_cell_changes` into `map_cells`. It is one statement, so a reader sees each change exactly once. */
export async function mergeMapCellChanges({ database }: Pick<Context, 'database'>): Promise<void> {
  await database.raw(
    `with changes as (delete from map_cell_changes returning *)
     insert into map_cells (category, cell_size, west, south, business_count, lat_sum, lng_sum)
     select cell_category, cell_size,
       floor(lng / cell_size) * cell_size as west, floor(lat / cell_size) * cell_size as south,
       sum(count_delta), sum(lat * count_delta), sum(lng * count_delta)
     from changes,
       unnest(array[category, 'all']) as cell_category,
       unnest(cast(:cellSizes as double precision[])) as cell_size
     group by cell_category, cell_size, west, south
     order by cell_category, cell_size, west, south
     on conflict (category, cell_size, west, south) do update set
       business_count = map_cells.business_count + excluded.business_count,
       lat_sum = map_cells.lat_sum + excluded.lat_sum,
       lng_sum = map_cells.lng_sum + excluded.lng_sum`,
    { cellSizes: CELL_SIZES },
  );
}
