import { getDistanceMeters, type Coordinates } from '@halal/domain/distance';
import { areNamesSimilar, DUPLICATE_RADIUS_METERS } from '@halal/domain/name-similarity';
import { queryRows, type Database } from '../../infrastructure/database.ts';
import type { BusinessRow } from './rows.ts';

export interface BusinessWithDistance {
  business: BusinessRow;
  distanceMeters: number;
}

/** Returns the listed or pending businesses within `radiusMeters` of `center`, nearest first. */
export async function findBusinessesAround(
  database: Database,
  center: Coordinates,
  radiusMeters: number,
): Promise<BusinessWithDistance[]> {
  // Each half of the union reads one partial index.
  const rows = await queryRows<BusinessRow>(
    database,
    `select * from businesses
     where status = 'approved' and position <@ cube_enlarge(to_position(:lat, :lng), :radiusMeters, 3)
     union all
     select * from businesses
     where status = 'pending' and position <@ cube_enlarge(to_position(:lat, :lng), :radiusMeters, 3)`,
    { lat: center.lat, lng: center.lng, radiusMeters },
  );
  return rows
    .map((business) => ({ business, distanceMeters: getDistanceMeters(center, business) }))
    .filter(({ distanceMeters }) => distanceMeters <= radiusMeters)
    .toSorted((first, second) => first.distanceMeters - second.distanceMeters);
}

/** The duplicate rule: returns the listed or pending businesses within 100 m that have a similar name, nearest first. */
export async function findSimilarBusinesses(
  database: Database,
  candidate: Coordinates & { name: string },
): Promise<BusinessRow[]> {
  const nearbyBusinesses = await findBusinessesAround(database, candidate, DUPLICATE_RADIUS_METERS);
  return nearbyBusinesses.map(({ business }) => business).filter(({ name }) => areNamesSimilar(candidate.name, name));
}
