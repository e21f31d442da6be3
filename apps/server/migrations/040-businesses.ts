import type { Knex } from 'knex';

export { down } from '../src/infrastructure/irreversible-migration.ts';

export async function up(database: Knex): Promise<void> {
  await database.raw(`
    create table businesses (
      id uuid primary key default gen_random_uuid(),
      owner_id uuid references users on delete set null,
      status text not null check (status in ('draft', 'pending', 'approved', 'rejected', 'suspended')),
      name text not null,
      search_name text not null,
      category text not null check (category in ('restaurant', 'cafe', 'grocery', 'fashion', 'services', 'other')),
      cuisines text[] not null default '{}',
      halal_status text not null check (halal_status in ('certified', 'declared', 'muslimOwned')),
      is_declared_by_owner boolean not null default false,
      is_muslim_owned boolean not null default false,
      certifier text,
      certificate_number text,
      certificate_expires_on date,
      menu_scope text check (menu_scope in ('whole', 'partial')),
      serves_alcohol boolean,
      is_hand_slaughtered boolean,
      has_prayer_space boolean,
      checked_on date,
      source_attribution text,
      lat double precision not null check (lat between -90 and 90),
      lng double precision not null check (lng between -180 and 180),
      time_zone text not null,
      address text,
      phone text,
      website text,
      hours jsonb,
      photos text[] not null default '{}',
      accepts_payments boolean not null default false,
      edited_columns text[] not null default '{}',
      created_at timestamptz(3) not null,
      constraint certified_has_certifier check (halal_status <> 'certified' or certifier is not null),
      constraint muslim_owned_status_has_flag check (halal_status <> 'muslimOwned' or is_muslim_owned)
    );
    create index on businesses (owner_id) where owner_id is not null;
  `);
}
