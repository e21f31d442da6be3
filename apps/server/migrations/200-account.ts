import type { Knex } from 'knex';

export { down } from '../src/infrastructure/irreversible-migration.ts';

export async function up(database: Knex): Promise<void> {
  await database.raw(`
    -- Account deletion looks up which of a user's uploads a listing still shows.
    create index on businesses using gin (photos) where photos <> '{}';
  `);
}
