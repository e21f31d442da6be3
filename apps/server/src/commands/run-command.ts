import { loadDatabaseUrl } from '../infrastructure/config.ts';
import { connectDatabase, migrateDatabase, type Database } from '../infrastructure/database.ts';
import { runEntryPoint } from '../infrastructure/startup-error.ts';

/** Runs an operator command against the migrated database at `DATABASE_URL`. */
export async function runCommand(command: (database: Database) => Promise<void>): Promise<void> {
  await runEntryPoint(async () => {
    const database = await connectDatabase(loadDatabaseUrl(process.env));
    try {
      await migrateDatabase(database);
      await command(database);
    } finally {
      await database.destroy();
    }
  });
}
