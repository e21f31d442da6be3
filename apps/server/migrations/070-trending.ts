import type { Knex } from 'knex';

export { down } from '../src/infrastructure/irreversible-migration.ts';

export async function up(database: Knex): Promise<void> {
  await database.raw(`
    create table trend_events (
      kind text not null check (kind in ('visit', 'payment', 'favorite', 'reaction')),
      reference_id text not null,
      business_id uuid not null references businesses on delete cascade,
      user_id uuid references users on delete cascade,
      occurred_at timestamptz(3) not null,
      -- A withdrawn favorite or reaction keeps its row, so that setting it again does not renew occurred_at.
      is_withdrawn boolean not null default false,
      primary key (kind, reference_id)
    );
    create index on trend_events (occurred_at);
    create index on trend_events (business_id);
    create index on trend_events (user_id);

    -- Separate from businesses, where an hourly update would also write to every directory index.
    create table trend_scores (
      business_id uuid primary key references businesses on delete cascade,
      score double precision not null,
      -- A copy of businesses.position, so that ranking an area reads only the businesses that have a score.
      position cube not null
    );
    create index on trend_scores using gist (position);
  `);
}
