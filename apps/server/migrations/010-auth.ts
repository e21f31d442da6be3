import type { Knex } from 'knex';

export { down } from '../src/infrastructure/irreversible-migration.ts';

export async function up(database: Knex): Promise<void> {
  await database.raw(`
    create table users (
      id uuid primary key default gen_random_uuid(),
      email text not null unique check (email = lower(email)),
      display_name text,
      is_admin boolean not null default false,
      points_balance bigint not null default 0 check (points_balance >= 0),
      created_at timestamptz(3) not null
    );
    create index on users (created_at);

    create table sessions (
      token_hash text primary key,
      user_id uuid not null references users on delete cascade,
      kind text not null check (kind in ('app', 'console')),
      expires_at timestamptz(3) not null
    );
    create index on sessions (user_id);

    create table sign_in_codes (
      email text primary key,
      code_hash text not null,
      attempt_count integer not null,
      expires_at timestamptz(3) not null
    );

    -- rate-limiter-flexible fixes these column names.
    create table rate_limits (
      key varchar(255) primary key,
      points integer not null default 0,
      expire bigint
    );
  `);
}
