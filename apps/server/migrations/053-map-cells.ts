import type { Knex } from 'knex';

export { down } from '../src/infrastructure/irreversible-migration.ts';

export async function up(database: Knex): Promise<void> {
  await database.raw(`
    -- Totals of approved businesses in square cells of cell_size degrees, whose south-west corner is (west, south).
    create table map_cells (
      -- A business counts in its own category and in 'all'.
      category text not null,
      cell_size double precision not null,
      west double precision not null,
      south double precision not null,
      business_count integer not null,
      lat_sum double precision not null,
      lng_sum double precision not null,
      primary key (category, cell_size, west, south)
    );

    -- Changes that map_cells does not include yet. Writers only append here, so they never wait for a cell's lock.
    create table map_cell_changes (
      category text not null,
      lat double precision not null,
      lng double precision not null,
      count_delta integer not null check (count_delta in (-1, 1))
    );

    create function record_map_cell_change() returns trigger
    language plpgsql as $$
    begin
      if (old.status, old.category, old.lat, old.lng) = (new.status, new.category, new.lat, new.lng) then
        return null;
      end if;
      if old.status = 'approved' then
        insert into map_cell_changes values (old.category, old.lat, old.lng, -1);
      end if;
      if new.status = 'approved' then
        insert into map_cell_changes values (new.category, new.lat, new.lng, 1);
      end if;
      return null;
    end $$;

    create trigger record_map_cell_change after insert or delete or update of status, category, lat, lng on businesses
      for each row execute function record_map_cell_change();
  `);
}
