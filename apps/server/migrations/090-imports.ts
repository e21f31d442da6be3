import type { Knex } from 'knex';

export { down } from '../src/infrastructure/irreversible-migration.ts';

export async function up(database: Knex): Promise<void> {
  await database.raw(`
    -- Set when an import reports an edited listing as not halal; an administrator clears it.
    alter table businesses add column review_reason text;
    create index on businesses (created_at, id) where review_reason is not null;

    -- The duplicate rule also covers businesses that the directory's index leaves out.
    create index on businesses using gist (position) where status <> 'approved';

    -- The id that a data source uses for a listing.
    create table business_source_ids (
      source text not null,
      source_id text not null,
      business_id uuid not null references businesses on delete cascade,
      -- As the source last gave them, to tell a changed business from another one that reuses the id.
      name text not null,
      lat double precision not null,
      lng double precision not null,
      primary key (source, source_id)
    );
    create index on business_source_ids (business_id);

    -- Imports started in the console.
    create table imports (
      id uuid primary key default gen_random_uuid(),
      admin_id uuid references users on delete set null,
      file_name text not null,
      options jsonb not null,
      status text not null check (status in ('checking', 'checked', 'importing', 'imported', 'failed')),
      row_count integer,
      processed_row_count integer not null default 0,
      summary jsonb,
      failure_reason text,
      created_at timestamptz(3) not null
    );
    create index on imports (created_at, id);
    create index on imports (admin_id);

    create table import_results (
      import_id uuid not null references imports on delete cascade,
      row_number integer not null,
      name text not null,
      outcome text not null check (outcome in ('created', 'updated', 'unchanged', 'duplicate', 'rejected')),
      reason text not null,
      -- Not a foreign key: a report is a record of what happened.
      business_id uuid,
      primary key (import_id, row_number)
    );
    create index on import_results (import_id, outcome, row_number);
  `);
}
