import type { AreaQuery, DirectoryFilters } from '@halal/contracts/discover';
import { normalizeCuisine } from '@halal/domain/cuisines';
import { EARTH_RADIUS_METERS, type Coordinates } from '@halal/domain/distance';
import type { Knex } from 'knex';
import type { Context } from '../../infrastructure/context.ts';
import type { Database } from '../../infrastructure/database.ts';

const METERS_PER_KM = 1000;

/** The business's own calendar date at `:now`. */
export const LOCAL_DATE_SQL = '(cast(:now as timestamptz) at time zone time_zone)::date';

export function hasFilter(filters: DirectoryFilters): boolean {
  return listFilterConditions(filters).length > 0;
}

function listFilterConditions(filters: DirectoryFilters): string[] {
  return [
    filters.category && 'category = :category',
    filters.cuisine && ':cuisine = any(cuisines)',
    filters.certified &&
      `halal_status = 'certified' and (certificate_expires_on is null or certificate_expires_on >= ${LOCAL_DATE_SQL})`,
    filters.muslimOwned && 'is_muslim_owned',
    filters.noAlcohol && 'serves_alcohol is false',
    filters.prayerSpace && 'has_prayer_space',
    filters.openNow && 'is_open_at(hours, cast(:now as timestamptz) at time zone time_zone)',
  ].filter((condition) => typeof condition === 'string');
}

/** The condition on a `businesses` row to be listed: it is approved and matches `filters`. */
export function buildListingCondition({ database, clock }: Context, filters: DirectoryFilters): Knex.Raw {
  // The status is a literal, so that the planner matches the partial indexes.
  return database.raw(["status = 'approved'", ...listFilterConditions(filters)].join(' and '), {
    category: filters.category ?? null,
    cuisine: normalizeCuisine(filters.cuisine ?? ''),
    now: clock.now(),
  });
}

/**
 * Returns a row limit that makes the planner choose an index scan that can stop early. PostgreSQL estimates that
 * any area holds 0.1% of the rows, so with a constant limit it may read and sort a whole city instead.
 */
export function buildEarlyLimitSql(rowCount: number): string {
  return `(select ${rowCount})`;
}

export function buildPosition(database: Database, { lat, lng }: Coordinates): Knex.Raw {
  return database.raw('to_position(?, ?)', [lat, lng]);
}

export type Area = Pick<AreaQuery, 'lat' | 'lng' | 'radiusKm'>;

/** Bindings for `position <@ :areaBounds`, which an index serves, and the exact `position <-> :origin <= :radius`. */
export function buildAreaBindings(database: Database, area: Area): Knex.ValueDict {
  const origin = buildPosition(database, area);
  // Distances between positions are chords, which are shorter than distances along the surface.
  const radius = 2 * EARTH_RADIUS_METERS * Math.sin((area.radiusKm * METERS_PER_KM) / (2 * EARTH_RADIUS_METERS));
  return { origin, radius, areaBounds: database.raw('cube_enlarge(?, ?, 3)', [origin, radius]) };
}

/** The last row of the previous page, in the order of `sort_key` and `id`. */
export type SortKey = [sortKey: number, id: string];

/** `keySql` names the sort key and id of a row, such as `sort_key, id`. */
export function buildAfterCondition(database: Database, keySql: string, after: SortKey | undefined): Knex.Raw {
  return after ? database.raw(`(${keySql}) > (cast(? as double precision), ?)`, after) : database.raw('true');
}
