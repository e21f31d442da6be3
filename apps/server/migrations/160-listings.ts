import type { Knex } from 'knex';

export { down } from '../src/infrastructure/irreversible-migration.ts';

export async function up(database: Knex): Promise<void> {
  await database.raw(`
    create table listing_changes (
      id uuid primary key default gen_random_uuid(),
      business_id uuid not null references businesses,
      user_id uuid not null references users on delete cascade,
      kind text not null check (kind in ('name', 'location', 'halal', 'payout')),
      status text not null check (status in ('submitted', 'inReview', 'approved', 'rejected', 'withdrawn')),
      old_values jsonb not null,
      new_values jsonb not null,
      evidence text[] not null,
      encrypted_payout_details text,
      reviewer_note text,
      -- Whether the listing editor shows it: it is open, or was rejected and is neither dismissed nor replaced.
      is_shown_to_owner boolean not null,
      created_at timestamptz(3) not null,
      decided_at timestamptz(3),
      constraint payout_details_only_while_open
        check ((encrypted_payout_details is not null) = (kind = 'payout' and status in ('submitted', 'inReview')))
    );
    create unique index on listing_changes (business_id, kind) where is_shown_to_owner;
    create index on listing_changes (business_id);
    create index on listing_changes (user_id);
    create index on listing_changes (created_at, id);
    create index on listing_changes (status, created_at, id);
  `);
}
