import type { Coordinates } from '@halal/domain/distance';
import { DUPLICATE_RADIUS_METERS } from '@halal/domain/name-similarity';
import { queryRows, type Database } from '../../infrastructure/database.ts';
import type { BusinessRow } from '../businesses/rows.ts';
import type { IndexedListing } from './listing-index.ts';
import type { SourceKey } from './parsing/parse-record.ts';

/** Every column that a row can change. */
export const IMPORTED_COLUMNS = [
  'name',
  'search_name',
  'category',
  'cuisines',
  'halal_status',
  'is_muslim_owned',
  'certifier',
  'certificate_number',
  'certificate_expires_on',
  'menu_scope',
  'serves_alcohol',
  'is_hand_slaughtered',
  'has_prayer_space',
  'checked_on',
  'lat',
  'lng',
  'time_zone',
  'address',
  'phone',
  'website',
  'hours',
] as const;

const IMPORTED_COLUMN_LIST = IMPORTED_COLUMNS.join(', ');

export interface SourceIdRow extends SourceKey, Coordinates {
  business_id: string;
  name: string;
}

// Batches travel as one JSON parameter: the query builder takes longer to bind 25,000 values than PostgreSQL to store them.

export function findSourceIds(database: Database, keys: SourceKey[]): Promise<SourceIdRow[]> {
  return queryRows<SourceIdRow>(
    database,
    `select stored.*
     from jsonb_to_recordset(:keys) as requested (source text, source_id text)
     join business_source_ids as stored using (source, source_id)`,
    { keys: JSON.stringify(keys) },
  );
}

export async function saveSourceIds(database: Database, rows: SourceIdRow[]): Promise<void> {
  await database.raw(
    `insert into business_source_ids
     select * from jsonb_populate_recordset(cast(null as business_source_ids), :rows)
     on conflict (source, source_id) do update set name = excluded.name, lat = excluded.lat, lng = excluded.lng`,
    { rows: JSON.stringify(rows) },
  );
}

/** Includes suspended listings, which an import must not bring back under a new id. */
export function findListingsNear(database: Database, positions: Coordinates[]): Promise<IndexedListing[]> {
  // Each half of the union reads one partial index.
  return queryRows<IndexedListing>(
    database,
    `select distinct on (listing.id) listing.*
     from unnest(cast(:lats as float8[]), cast(:lngs as float8[])) as origin (lat, lng),
       cube_enlarge(to_position(origin.lat, origin.lng), :radiusMeters, 3) as bounds,
       lateral (
         select id, name, lat, lng from businesses where status = 'approved' and position <@ bounds
         union all
         select id, name, lat, lng from businesses where status in ('pending', 'suspended') and position <@ bounds
       ) as listing`,
    {
      lats: positions.map(({ lat }) => lat),
      lngs: positions.map(({ lng }) => lng),
      radiusMeters: DUPLICATE_RADIUS_METERS,
    },
  );
}

export async function insertListings(database: Database, rows: Partial<BusinessRow>[]): Promise<void> {
  const columnList = `id, status, source_attribution, created_at, ${IMPORTED_COLUMN_LIST}`;
  await database.raw(
    `insert into businesses (${columnList})
     select ${columnList} from jsonb_populate_recordset(cast(null as businesses), :rows)`,
    { rows: JSON.stringify(rows) },
  );
}

export function lockListings(database: Database, ids: string[]): Promise<BusinessRow[]> {
  return queryRows<BusinessRow>(
    database,
    `select id, owner_id, status, source_attribution, edited_columns, created_at, ${IMPORTED_COLUMN_LIST}
     from businesses where id = any(:ids) order by id for no key update`,
    { ids },
  );
}

/** `rows` must have been read with `lockListings` in the same transaction. */
export async function updateListings(database: Database, rows: BusinessRow[]): Promise<void> {
  const newValueList = IMPORTED_COLUMNS.map((column) => `changed.${column}`).join(', ');
  await database.raw(
    `update businesses set (${IMPORTED_COLUMN_LIST}) = (${newValueList})
     from jsonb_populate_recordset(cast(null as businesses), :rows) as changed
     where businesses.id = changed.id`,
    { rows: JSON.stringify(rows) },
  );
}
