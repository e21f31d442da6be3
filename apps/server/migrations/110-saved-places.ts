import type { Knex } from 'knex';

export { down } from '../src/infrastructure/irreversible-migration.ts';

export async function up(database: Knex): Promise<void> {
  await database.raw(`
    -- A row with nothing set stays, so that an older offline change cannot bring it back.
    create table saved_places (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users on delete cascade,
      business_id uuid not null references businesses on delete cascade,
      favorite boolean not null default false,
      favorite_updated_at timestamptz(3),
      favorite_device_id uuid,
      reacted boolean not null default false,
      reacted_updated_at timestamptz(3),
      reacted_device_id uuid,
      visited_at timestamptz(3),
      visit_count integer not null default 0,
      version integer not null default 1,
      created_at timestamptz(3) not null,
      unique (business_id, user_id)
    );
    create index on saved_places (user_id, version);
    create index on saved_places (user_id, created_at, id) where favorite or reacted or visited_at is not null;

    create table visits (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users on delete cascade,
      business_id uuid not null references businesses on delete cascade,
      visited_at timestamptz(3) not null,
      local_date date not null,
      is_rewarded boolean not null
    );
    create index on visits (business_id, user_id, visited_at);
    create index on visits (user_id, local_date);

    create table sync_receipts (
      user_id uuid not null references users on delete cascade,
      change_hash text not null,
      rejection_code text,
      created_at timestamptz(3) not null,
      primary key (user_id, change_hash)
    );
    create index on sync_receipts (user_id, created_at);
  `);
}
