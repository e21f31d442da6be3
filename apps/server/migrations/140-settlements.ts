import type { Knex } from 'knex';

export { down } from '../src/infrastructure/irreversible-migration.ts';

export async function up(database: Knex): Promise<void> {
  await database.raw(`
    -- One owner's tenure of one business. It outlives the owner's account, so that what is owed can still be paid.
    create table payees (
      id uuid primary key default gen_random_uuid(),
      business_id uuid not null references businesses,
      owner_id uuid references users on delete set null,
      encrypted_payout_details text,
      unique (business_id, owner_id)
    );
    create index on payees (owner_id);
    create index on payees (id) where owner_id is null and encrypted_payout_details is not null;

    alter table transactions add foreign key (payee_id) references payees;

    create table fee_rates (
      id bigint generated always as identity primary key,
      basis_points integer not null check (basis_points between 0 and 10000),
      admin_id uuid references users on delete set null,
      created_at timestamptz(3) not null
    );
    create index on fee_rates (admin_id);

    create table settlements (
      id uuid primary key default gen_random_uuid(),
      payee_id uuid not null references payees,
      status text not null check (status in ('open', 'processing', 'paid', 'failed', 'writtenOff')),
      period_start date not null check (extract(isodow from period_start) = 1),
      period_end date not null check (extract(isodow from period_end) = 1),
      closes_at timestamptz(3) not null,
      gross_minor bigint not null default 0,
      fee_minor bigint not null default 0,
      net_minor bigint generated always as (gross_minor - fee_minor) stored,
      refunded_minor bigint not null default 0,
      payment_count integer not null default 0,
      refund_count integer not null default 0,
      exported_at timestamptz(3),
      paid_at timestamptz(3),
      bank_reference text,
      failure_reason text,
      created_at timestamptz(3) not null,
      unique (payee_id, period_start),
      constraint period_is_not_empty check (period_end > period_start),
      constraint payout_is_not_negative check (status in ('open', 'writtenOff') or gross_minor >= fee_minor),
      constraint paid_has_time check ((status = 'paid') = (paid_at is not null))
    );
    create unique index on settlements (payee_id) where status = 'open';
    create index on settlements (closes_at) where status = 'open';
    create index on settlements (created_at, id);
    create index on settlements (status, created_at, id) include (net_minor);
    create index on settlements (created_at, id) where status = 'open' and net_minor < 0;

    create table settlement_lines (
      id uuid primary key default gen_random_uuid(),
      settlement_id uuid not null references settlements,
      payee_id uuid not null references payees,
      transaction_id uuid not null references transactions,
      kind text not null check (kind in ('payment', 'refund')),
      gross_minor bigint not null,
      fee_minor bigint not null,
      fee_basis_points integer not null,
      created_at timestamptz(3) not null,
      unique (transaction_id, kind),
      constraint signs_match_kind check (
        case kind
          when 'payment' then gross_minor > 0 and fee_minor between 0 and gross_minor
          else gross_minor < 0 and fee_minor between gross_minor and 0
        end
      )
    );
    create index on settlement_lines (settlement_id, created_at, id);
    create index on settlement_lines (payee_id, created_at, id) where kind = 'payment';

    -- Payments that were not refunded, per quarter of an hour. Every time zone's hour is a whole number of these.
    create table sales_buckets (
      payee_id uuid not null references payees,
      starts_at timestamptz(3) not null,
      total_minor bigint not null,
      payment_count integer not null,
      primary key (payee_id, starts_at)
    );

    create function reject_settlement_change() returns trigger language plpgsql as $$
    begin
      raise exception '% id=% is immutable', tg_table_name, old.id;
    end $$;

    create trigger lines_are_immutable before update or delete on settlement_lines
      for each row execute function reject_settlement_change();

    create trigger closed_totals_are_immutable before update of gross_minor, fee_minor on settlements
      for each row when (old.status <> 'open') execute function reject_settlement_change();
  `);
}
