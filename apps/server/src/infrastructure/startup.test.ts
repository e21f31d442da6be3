import { expect, onTestFinished, test } from 'vitest';
import { createDatabaseIfMissing, dropDatabase } from '../../../../dev/databases.ts';
import { createTestDatabaseUrl } from '../../../../test/harness/template-database.ts';
import { loadConfig, loadDatabaseUrl } from './config.ts';
import { connectDatabase, migrateDatabase } from './database.ts';
import { prepareStorageDirectory } from './file-storage.ts';
import { startHttpListener } from './http-listener.ts';

test('a missing setting is named', () => {
  expect(() => loadConfig({})).toThrow(/DATABASE_URL is not set.*SECRET_KEY is not set/);
});

test('an empty setting counts as not set', () => {
  expect(() => loadDatabaseUrl({ DATABASE_URL: '' })).toThrow('DATABASE_URL is not set');
});

test('a pool that is too small for migrations is refused', () => {
  expect(() => loadConfig({ DATABASE_POOL_SIZE: '1' })).toThrow('DATABASE_POOL_SIZE is invalid');
});

test('an upload directory that cannot be created is named', async () => {
  const pathBelowFile = `${import.meta.filename}/uploads`;

  await expect(prepareStorageDirectory(pathBelowFile)).rejects.toThrow(`UPLOAD_DIRECTORY=${pathBelowFile}`);
});

test('an invalid setting is named without its value', () => {
  expect(() => loadDatabaseUrl({ DATABASE_URL: 'mysql://user:secret@localhost/app' })).toThrow(
    /^(?!.*secret).*DATABASE_URL is invalid/,
  );
});

test('an unreachable database gets one line with its address and without its password', async () => {
  const closedListener = await startHttpListener(() => undefined, 0, '127.0.0.1');
  await closedListener.close();
  const address = `127.0.0.1:${closedListener.port}/app`;

  const error = await connectDatabase(`postgres://user:secret@${address}`).catch((reason) => reason);

  expect(error.message).toMatch(new RegExp(`^Cannot connect to PostgreSQL at ${address} .* Check DATABASE_URL\\.$`));
  expect(error.message).not.toContain('secret');
});

test('instances that migrate together apply each migration once', async () => {
  const databaseUrl = createTestDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  const databases = await Promise.all([1, 2, 3].map(() => connectDatabase(databaseUrl)));
  onTestFinished(async () => {
    await Promise.all(databases.map((database) => database.destroy()));
    await dropDatabase(databaseUrl);
  });

  await Promise.all(databases.map((database) => migrateDatabase(database)));

  const names = await databases[0]('knex_migrations').pluck('name');
  expect(names).toContain('010-auth.ts');
  expect(new Set(names).size).toBe(names.length);
});
