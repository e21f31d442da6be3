import type { Knex } from 'knex';

export { down } from '../src/infrastructure/irreversible-migration.ts';

export async function up(database: Knex): Promise<void> {
  await database.raw(`
    create extension if not exists cube;

    -- Earth-centered x, y and z in meters. The chord between two positions grows with their haversine distance,
    -- with no special case at the antimeridian or the poles.
    create function to_position(lat double precision, lng double precision) returns cube
    language sql immutable parallel safe
    return cube(array[
      6371000 * cos(radians(lat)) * cos(radians(lng)),
      6371000 * cos(radians(lat)) * sin(radians(lng)),
      6371000 * sin(radians(lat))
    ]);

    alter table businesses
      add position cube not null generated always as (to_position(lat, lng)) stored,
      -- Unlike to_tsvector and pg_trgm, array_to_tsvector does not depend on the database's locale.
      add search_words tsvector not null
        generated always as (array_to_tsvector(string_to_array(search_name, ' '))) stored;

    create index businesses_position_index on businesses using gist (position) where status = 'approved';
    -- With the included columns, filtered clusters are counted without reading the table.
    create index businesses_point_index on businesses using gist (point(lng, lat))
      include (lat, lng, category, cuisines, is_muslim_owned, halal_status, certificate_expires_on, time_zone,
        serves_alcohol, has_prayer_space)
      where status = 'approved';
    create index businesses_owned_position_index on businesses using gist (position)
      where status = 'approved' and owner_id is not null;
    -- With fastupdate, every search after an import would scan the list of pending entries.
    create index businesses_search_index on businesses using gin (search_words) with (fastupdate = off)
      where status = 'approved';
  `);
}
