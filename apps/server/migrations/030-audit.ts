import type { Knex } from 'knex';

export { down } from '../src/infrastructure/irreversible-migration.ts';

export async function up(database: Knex): Promise<void> {
  await database.raw(`
    create table audit_entries (
      id uuid primary key default gen_random_uuid(),
      admin_id uuid references users on delete set null,
      action text not null,
      subject_id text not null,
      details jsonb not null,
      created_at timestamptz(3) not null
    );
    create index on audit_entries (created_at, id);
    create index on audit_entries (action, created_at, id);
    create index on audit_entries (admin_id, created_at, id);
  `);
}
