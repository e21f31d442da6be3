import { getDistanceMeters, type Coordinates } from '@halal/domain/distance';
import { areNamesSimilar, DUPLICATE_RADIUS_METERS } from '@halal/domain/name-similarity';
import { queryRows, type Database } from '../../infrastructure/database.ts';
import type { BusinessRow } from './rows.ts';

export interface NearbyBusiness {
  business: BusinessRow;
  distanceMeters: number;
}

/**
 * Returns, for each of `positions`, the businesses of any status within `radiusMeters`, nearest first.
 * One statement serves a whole batch of imported rows.
 */
export async function findBusinessesAround(
  database: Database,
  positions: Coordinates[],
  radiusMeters: number,
): Promise<NearbyBusiness[][]> {
  // Each half of the union reads one partial index.
  const rows = await queryRows<BusinessRow & { position_index: number }>(
    database,
    `select nearby.*, origin.number - 1 as position_index
     from unnest(cast(:lats as float8[]), cast(:lngs as float8[])) with ordinality as origin (lat, lng, number),
       cube_enlarge(to_position(origin.lat, origin.lng), :radiusMeters, 3) as bounds,
       lateral (
         select * from businesses where status = 'approved' and position <@ bounds
         union all
         select * from businesses where status <> 'approved' and position <@ bounds
       ) as nearby`,
    { lats: positions.map(({ lat }) => lat), lngs: positions.map(({ lng }) => lng), radiusMeters },
  );
  const rowsByPositionIndex = Map.groupBy(rows, (row) => row.position_index);
  return positions.map((position, index) =>
    (rowsByPositionIndex.get(index) ?? [])
      .map((business) => ({ business, distanceMeters: getDistanceMeters(position, business) }))
      .filter(({ distanceMeters }) => distanceMeters <= radiusMeters)
      .sort((first, second) => first.distanceMeters - second.distanceMeters),
  );
}

export function isListedOrPending(business: BusinessRow): boolean {
  return business.status === 'approved' || business.status === 'pending';
}

/** The duplicate rule: returns the listed or pending businesses within 100 m that have a similar name, nearest first. */
export async function findSimilarBusinesses(
  database: Database,
  candidate: Coordinates & { name: string },
): Promise<BusinessRow[]> {
  const [nearbyBusinesses = []] = await findBusinessesAround(database, [candidate], DUPLICATE_RADIUS_METERS);
  return nearbyBusinesses
    .map(({ business }) => business)
    .filter((business) => isListedOrPending(business) && areNamesSimilar(candidate.name, business.name));
}
