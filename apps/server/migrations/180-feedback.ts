import type { Knex } from 'knex';

export { down } from '../src/infrastructure/irreversible-migration.ts';

export async function up(database: Knex): Promise<void> {
  await database.raw(`
    create table feedback (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users on delete cascade,
      topic text not null check (topic in ('bug', 'idea', 'businessInfo')),
      message text not null,
      business_id uuid references businesses on delete set null,
      problem text check (problem in ('closed', 'notHalal', 'wrongDetails')),
      resolved_at timestamptz(3),
      idempotency_key text,
      created_at timestamptz(3) not null,
      constraint report_is_business_info check (business_id is null or topic = 'businessInfo')
    );
    create unique index on feedback (user_id, idempotency_key) where idempotency_key is not null;
    create index on feedback (user_id);
    create index on feedback (business_id, created_at, id) where business_id is not null;
    create index on feedback (created_at, id);
    create index on feedback (topic, created_at, id);
    create index on feedback (created_at, id) where resolved_at is null;
  `);
}
