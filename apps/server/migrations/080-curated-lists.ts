import type { Knex } from 'knex';

export { down } from '../src/infrastructure/irreversible-migration.ts';

export async function up(database: Knex): Promise<void> {
  await database.raw(`
    create table curated_lists (
      id uuid primary key default gen_random_uuid(),
      title text not null,
      sort_order integer not null,
      created_at timestamptz(3) not null
    );

    create table curated_list_entries (
      list_id uuid not null references curated_lists on delete cascade,
      business_id uuid not null references businesses on delete cascade,
      sort_order integer not null,
      primary key (list_id, business_id)
    );
    create index on curated_list_entries (business_id);
  `);
}
