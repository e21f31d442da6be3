import type { Knex } from 'knex';

export { down } from '../src/infrastructure/irreversible-migration.ts';

export async function up(database: Knex): Promise<void> {
  await database.raw(`
    create table deployment_currency (
      is_only_row boolean primary key default true check (is_only_row),
      currency text not null
    );

    create table causes (
      id uuid primary key default gen_random_uuid(),
      title text not null,
      description text not null,
      photo text,
      goal_minor bigint not null check (goal_minor > 0),
      raised_minor bigint not null default 0 check (raised_minor >= 0),
      donation_count integer not null default 0 check (donation_count >= 0),
      is_active boolean not null,
      created_at timestamptz(3) not null
    );
    create index on causes (created_at, id);
    create index on causes (is_active, created_at, id);

    create table merchant_codes (
      code text primary key,
      business_id uuid not null references businesses,
      fixed_amount_minor bigint check (fixed_amount_minor > 0),
      label text,
      created_at timestamptz(3) not null,
      revoked_at timestamptz(3)
    );
    create index on merchant_codes (business_id);
    create unique index one_open_amount_code_per_business on merchant_codes (business_id)
      where fixed_amount_minor is null and revoked_at is null;

    create table transactions (
      id uuid primary key default gen_random_uuid(),
      user_id uuid references users on delete set null,
      idempotency_key text,
      type text not null check (type in ('payment', 'donation')),
      business_id uuid references businesses,
      payee_id uuid,
      merchant_code text,
      cause_id uuid references causes,
      amount_minor bigint not null check (amount_minor > 0),
      currency text not null,
      status text not null check (status in ('pending', 'succeeded', 'failed', 'refunded')),
      failure_reason text check (failure_reason in ('declined', 'expired', 'unavailable')),
      processor_ref text,
      checkout_url text,
      confirmation_code text,
      confirmation_date date,
      points_awarded bigint not null default 0 check (points_awarded >= 0),
      badge_key text,
      refund_reason text check (refund_reason in ('owner', 'admin', 'chargeback', 'lateSuccess')),
      created_at timestamptz(3) not null,
      succeeded_at timestamptz(3),
      refund_requested_at timestamptz(3),
      refunded_at timestamptz(3),
      -- When the reconciliation job next asks the payment backend about this row.
      reconcile_at timestamptz(3),
      constraint payment_has_business check ((type = 'payment') = (business_id is not null)),
      constraint payment_has_payee check ((type = 'payment') = (payee_id is not null)),
      constraint donation_has_cause check ((type = 'donation') = (cause_id is not null)),
      constraint success_has_time check ((status in ('succeeded', 'refunded')) = (succeeded_at is not null)),
      constraint failure_has_reason check ((status = 'failed') = (failure_reason is not null)),
      constraint refunded_has_time check (status = 'failed' or (status = 'refunded') = (refunded_at is not null)),
      constraint refund_has_reason check ((refund_requested_at is null) = (refund_reason is null)),
      constraint points_need_success check (points_awarded = 0 or succeeded_at is not null)
    );
    create unique index on transactions (user_id, idempotency_key) where idempotency_key is not null;
    create unique index unique_confirmation_code on transactions (confirmation_code, business_id, confirmation_date)
      where confirmation_code is not null;
    create index on transactions (user_id, created_at, id);
    create index on transactions (user_id, created_at, id) where type = 'donation';
    create index on transactions (business_id, succeeded_at, id) where succeeded_at is not null;
    create index on transactions (created_at, id);
    create index on transactions (status, type, created_at, id);
    create index on transactions (created_at, id) where status <> 'succeeded';
    create index on transactions (created_at, id) where type = 'donation';
    create index on transactions (created_at, id) where refund_requested_at is not null and refunded_at is null;
    create index on transactions (reconcile_at) where reconcile_at is not null;
    create index on transactions (payee_id) where status = 'pending';

    create table ledger_verifications (
      id uuid primary key default gen_random_uuid(),
      mismatch_count integer not null,
      -- The first mismatches, as lines of text.
      mismatches text[] not null,
      created_at timestamptz(3) not null
    );
    create index on ledger_verifications (created_at);
  `);
}
