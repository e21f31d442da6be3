import type { Knex } from 'knex';

export { down } from '../src/infrastructure/irreversible-migration.ts';

export async function up(database: Knex): Promise<void> {
  await database.raw(`
    create table notifications (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users on delete cascade,
      type text not null,
      title text not null,
      body text not null,
      -- What it identifies depends on type; see notificationTypeSchema.
      subject_id text not null,
      is_read boolean not null default false,
      created_at timestamptz(3) not null
    );
    create index on notifications (user_id, created_at, id);
    create index on notifications (user_id) where not is_read;
    create index on notifications (created_at);
  `);
}
