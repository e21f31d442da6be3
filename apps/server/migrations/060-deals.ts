import type { Knex } from 'knex';

export { down } from '../src/infrastructure/irreversible-migration.ts';

export async function up(database: Knex): Promise<void> {
  await database.raw(`
    create table deals (
      id uuid primary key default gen_random_uuid(),
      business_id uuid not null references businesses,
      title text not null,
      description text not null,
      -- Dates in the business's time zone, both inclusive.
      starts_on date not null,
      ends_on date not null,
      code text,
      photo text,
      is_published boolean not null default false,
      -- An administrator unpublished it, and its content has not changed since.
      is_taken_down boolean not null default false,
      -- When users who favorited the business were notified.
      announced_at timestamptz(3),
      idempotency_key text,
      created_at timestamptz(3) not null,
      constraint deal_ends_after_start check (ends_on >= starts_on)
    );
    create unique index on deals (business_id, idempotency_key) where idempotency_key is not null;
    create index on deals (business_id, created_at, id);
    create index on deals (business_id, ends_on) where is_published;
    create index on deals (ends_on) where is_published and announced_at is null;
  `);
}
