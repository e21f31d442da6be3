import type { Knex } from 'knex';

export { down } from '../src/infrastructure/irreversible-migration.ts';

export async function up(database: Knex): Promise<void> {
  await database.raw(`
    create table recommendations (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users on delete cascade,
      status text not null check (status in ('pending', 'accepted', 'duplicate', 'rejected')),
      name text not null,
      category text not null check (category in ('restaurant', 'cafe', 'grocery', 'fashion', 'services', 'other')),
      halal_claim text not null check (halal_claim in ('certified', 'declared', 'muslimOwned')),
      address text,
      lat double precision not null check (lat between -90 and 90),
      lng double precision not null check (lng between -180 and 180),
      note text,
      photo text,
      -- The created listing when accepted; the existing one when a duplicate.
      business_id uuid references businesses on delete set null,
      decision_note text,
      -- Null until an administrator decides, so also for a duplicate that the server detected.
      decided_at timestamptz(3),
      idempotency_key text,
      created_at timestamptz(3) not null
    );
    create unique index on recommendations (user_id, idempotency_key) where idempotency_key is not null;
    create index on recommendations (user_id, created_at, id);
    create index on recommendations (status, created_at, id);
    create index on recommendations (created_at, id);
    create index on recommendations (business_id);
  `);
}
