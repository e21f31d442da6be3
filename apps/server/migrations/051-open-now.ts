import type { Knex } from 'knex';

export { down } from '../src/infrastructure/irreversible-migration.ts';

/** The SQL form of `getIntervalsOn` and `getOpenState`. A property test keeps the two equal. */
export async function up(database: Knex): Promise<void> {
  await database.raw(`
    -- minute_of_day exceeds 1440 for the day after local_date, which an overnight interval reaches into.
    create function has_interval_at(hours jsonb, local_date date, minute_of_day integer) returns boolean
    language plpgsql immutable strict parallel safe as $$
    declare
      intervals jsonb := hours -> 'weekly' -> (date_part('isodow', local_date)::integer - 1);
      override jsonb;
    begin
      for override_index in 0 .. jsonb_array_length(hours -> 'overrides') - 1 loop
        override := hours -> 'overrides' -> override_index;
        if local_date between (override ->> 'startsOn')::date and (override ->> 'endsOn')::date then
          intervals := override -> 'intervals';
        end if;
      end loop;
      for interval_index in 0 .. jsonb_array_length(intervals) - 1 loop
        if minute_of_day >= (intervals -> interval_index -> 'opensAt')::integer
          and minute_of_day < (intervals -> interval_index -> 'closesAt')::integer then
          return true;
        end if;
      end loop;
      return false;
    end $$;

    -- Null for unknown hours.
    create function is_open_at(hours jsonb, local_time timestamp) returns boolean
    language plpgsql immutable strict parallel safe as $$
    declare
      minute_of_day integer := date_part('hour', local_time) * 60 + date_part('minute', local_time);
    begin
      return has_interval_at(hours, local_time::date, minute_of_day)
        or has_interval_at(hours, local_time::date - 1, minute_of_day + 1440);
    end $$;
  `);
}
