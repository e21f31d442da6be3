import { loadDatabaseUrl } from '../infrastructure/config.ts';
import { connectDatabase, getDatabaseAddress, migrateDatabase, type Database } from '../infrastructure/database.ts';
import { runEntryPoint } from '../infrastructure/startup-error.ts';

/** Runs an operator command against the migrated database at `DATABASE_URL`. */
export async function runCommand(command: (database: Database) => Promise<void>): Promise<void> {
  await runEntryPoint(async () => {
    const databaseUrl = loadDatabaseUrl(process.env);
    const database = await connectDatabase(databaseUrl);
    // In a full checkout, the npm scripts fall back to the development database when `DATABASE_URL` is not set.
    console.error(`Database: ${getDatabaseAddress(databaseUrl)}`);
    try {
      await migrateDatabase(database);
      await command(database);
    } finally {
      await database.destroy();
    }
  });
}
