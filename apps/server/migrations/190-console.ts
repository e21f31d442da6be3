import type { Knex } from 'knex';

export { down } from '../src/infrastructure/irreversible-migration.ts';

export async function up(database: Knex): Promise<void> {
  await database.raw(`
    create index on businesses (created_at, id);
    create index on businesses (status, created_at, id) where status <> 'approved';
    create index on businesses using gin (search_words) where status <> 'approved';
    create index on businesses (certificate_expires_on, id) include (time_zone, created_at)
      where status = 'approved' and halal_status = 'certified' and certificate_expires_on is not null;

    create index on audit_entries (subject_id, created_at, id);
    create index on audit_entries ((details ->> 'businessId'));

    create index on transactions (succeeded_at) include (type, amount_minor) where succeeded_at is not null;

    -- The totals of finished days in UTC, so that the overview's charts read one row per day.
    create table daily_activity (
      date date primary key,
      payment_minor bigint not null,
      payment_count integer not null,
      donation_minor bigint not null,
      donation_count integer not null,
      new_member_count integer not null
    );
  `);
}
