import type { Knex } from 'knex';

export { down } from '../src/infrastructure/irreversible-migration.ts';

export async function up(database: Knex): Promise<void> {
  await database.raw(`
    create table uploads (
      path text primary key,
      -- The row outlives its user until the purge job has deleted the file.
      user_id uuid references users on delete set null,
      purpose text not null check (purpose in ('photo', 'evidence')),
      is_attached boolean not null default false,
      created_at timestamptz(3) not null
    );
    create index on uploads (user_id);
    create index on uploads (created_at) where not is_attached;
  `);
}
