import type { Knex } from 'knex';

export { down } from '../src/infrastructure/irreversible-migration.ts';

export async function up(database: Knex): Promise<void> {
  await database.raw(`
    create table points_entries (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users on delete cascade,
      delta bigint not null,
      reason text not null check (reason in ('payment', 'visit', 'recommendationApproved', 'donation', 'refund')),
      reference_id uuid not null,
      description text not null,
      created_at timestamptz(3) not null,
      unique (reference_id, reason),
      constraint only_refunds_subtract check ((reason = 'refund') = (delta <= 0))
    );
    create index on points_entries (user_id, created_at, id);

    -- Depth 0 is a direct statement, so the cascade from a deleted user still passes.
    create function reject_points_entry_change() returns trigger language plpgsql as $$
      begin raise exception 'points_entries is append-only: % of id=% refused', tg_op, old.id; end
    $$;
    create trigger append_only before update or delete on points_entries
      for each row when (pg_trigger_depth() = 0) execute function reject_points_entry_change();

    create table badge_events (
      user_id uuid not null references users on delete cascade,
      badge_key text not null,
      reference_id uuid not null,
      primary key (user_id, badge_key, reference_id)
    );

    create table earned_badges (
      user_id uuid not null references users on delete cascade,
      badge_key text not null,
      earned_at timestamptz(3) not null,
      primary key (user_id, badge_key)
    );
  `);
}
