import { connectDatabase, type Database } from '@halal/server/infrastructure/database';

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  return Object.assign(new URL(databaseUrl), { pathname: `/${databaseName}` }).href;
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

async function runOnMaintenanceDatabase(
  databaseUrl: string,
  run: (database: Database) => Promise<unknown>,
): Promise<void> {
  const database = await connectDatabase(replaceDatabaseName(databaseUrl, 'postgres'));
  try {
    await run(database);
  } finally {
    await database.destroy();
  }
}

/** Creates the database that `databaseUrl` names unless it exists, empty or as a copy of the one at `templateUrl`. */
export async function createDatabaseIfMissing(databaseUrl: string, templateUrl?: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  const templateName = templateUrl ? getDatabaseName(templateUrl) : 'template0';
  await runOnMaintenanceDatabase(databaseUrl, async (database) => {
    if (await database('pg_database').where({ datname: name }).first('oid')) return;
    await database.raw("create database ?? template ?? encoding 'UTF8'", [name, templateName]);
  });
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await runOnMaintenanceDatabase(databaseUrl, (database) =>
    database.raw('drop database if exists ?? with (force)', [getDatabaseName(databaseUrl)]),
  );
}
