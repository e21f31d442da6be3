import type { Knex } from 'knex';

export { down } from '../src/infrastructure/irreversible-migration.ts';

export async function up(database: Knex): Promise<void> {
  await database.raw(`
    -- The purge of uploads looks up which detached photos a listing still shows.
    create index on businesses using gin (photos) where photos <> '{}';
  `);
}
