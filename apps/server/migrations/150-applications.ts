import type { Knex } from 'knex';

export { down } from '../src/infrastructure/irreversible-migration.ts';

export async function up(database: Knex): Promise<void> {
  await database.raw(`
    create table applications (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users on delete cascade,
      -- The claimed listing, or the unlisted business row that approval publishes.
      business_id uuid not null references businesses on delete cascade,
      is_claim boolean not null,
      status text not null check (status in ('submitted', 'inReview', 'approved', 'rejected')),
      -- The applicant closed it, not an administrator.
      is_withdrawn boolean not null default false,
      details jsonb not null,
      ownership_evidence text[] not null,
      halal_evidence text[] not null,
      encrypted_payout_details text,
      reviewer_note text,
      -- The time of the latest submission, which orders the review queue.
      created_at timestamptz(3) not null,
      review_started_at timestamptz(3),
      decided_at timestamptz(3),
      constraint withdrawn_is_rejected check (status = 'rejected' or not is_withdrawn),
      constraint payout_details_only_while_open
        check ((encrypted_payout_details is not null) = (status in ('submitted', 'inReview')))
    );
    create index on applications (user_id, created_at, id);
    create index on applications (business_id);
    create index on applications (created_at, id);
    create index on applications (status, created_at, id);
  `);
}
