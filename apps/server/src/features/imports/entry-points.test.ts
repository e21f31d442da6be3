import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import {
  confirmImport,
  createImport,
  downloadImportReport,
  getImport,
  listImportResults,
  listImports,
} from '@halal/contracts/admin-imports';
import { DAY_MS } from '@halal/domain/time';
import { describe, expect, onTestFinished, test } from 'vitest';
import { setUpTestServer } from '../../../../../test/harness/vitest-server.ts';
import { purgeImportsJob } from './jobs.ts';
import { getStorageKey } from './rows.ts';

const server = await setUpTestServer();

const CSV_TEXT = 'name,lat,lng,halal\nOlive Grill,51.5,-0.07,yes\n=1+1,51.6,-0.07,maybe\n';

function listListingNames() {
  return server.database('businesses').pluck('name');
}

describe('console', () => {
  async function checkFile(admin, content = CSV_TEXT) {
    const { id } = await createImport(admin.client, new File([content], 'listings.csv'), { category: 'restaurant' });
    await server.runQueuedJobs();
    return getImport(admin.client, id);
  }

  test('an upload gets a dry run, which creates no listing', async () => {
    const businessImport = await checkFile(await server.createAdmin());

    expect(businessImport).toMatchObject({
      status: 'checked',
      summary: { outcomeCounts: { created: 1, rejected: 1 } },
    });
    expect(await listListingNames()).toEqual([]);
  });

  test('a confirmed import creates the listings and records its progress', async () => {
    const admin = await server.createAdmin();
    const { id } = await checkFile(admin);

    await confirmImport(admin.client, id);
    await server.runQueuedJobs();

    expect((await listImports(admin.client)).items).toMatchObject([
      { status: 'imported', rowCount: 2, processedRowCount: 2 },
    ]);
    expect(await listListingNames()).toEqual(['Olive Grill']);
  });

  test('a second confirmation answers 409', async () => {
    const admin = await server.createAdmin();
    const { id } = await checkFile(admin);
    await confirmImport(admin.client, id);

    await expect(confirmImport(admin.client, id)).rejects.toMatchObject({ status: 409, code: 'already_decided' });
  });

  test('an unreadable file fails with its cause', async () => {
    const businessImport = await checkFile(await server.createAdmin(), Buffer.from('Café', 'latin1'));

    expect(businessImport).toMatchObject({ status: 'failed', failureReason: expect.stringContaining('UTF-8') });
  });

  test('results filter by outcome and page in row order', async () => {
    const admin = await server.createAdmin();
    const { id } = await checkFile(admin, CSV_TEXT + 'No Position,,,yes\n'.repeat(20));

    const { nextCursor } = await listImportResults(admin.client, id, { outcome: 'rejected' });
    const lastPage = await listImportResults(admin.client, id, { outcome: 'rejected', cursor: nextCursor });

    expect(lastPage).toMatchObject({ items: [{ rowNumber: 23 }], nextCursor: null });
  });

  test('a formula stays text in the report', async () => {
    const admin = await server.createAdmin();
    const { id } = await checkFile(admin);

    const report = await (await downloadImportReport(admin.client, id)).text();

    expect(report).toContain(`3,"'=1+1",rejected`);
  });

  test('the uploaded file is deleted after 30 days', async () => {
    const { id } = await checkFile(await server.createAdmin());

    server.clock.advanceTime(31 * DAY_MS);
    await purgeImportsJob.run(server.context);

    expect(await server.context.fileStorage.readFile(getStorageKey(id))).toBeNull();
  });
});

describe('command', () => {
  const COMMAND_PATH = path.join(import.meta.dirname, '../../commands/import-businesses.ts');

  async function createWorkingDirectory() {
    const directory = await mkdtemp(path.join(tmpdir(), 'halal-import-test-'));
    onTestFinished(() => rm(directory, { recursive: true }));
    await writeFile(path.join(directory, 'listings.csv'), CSV_TEXT);
    return directory;
  }

  function runCommand(directory, commandArguments) {
    const env = { DATABASE_URL: server.databaseUrl, INIT_CWD: directory };
    return promisify(execFile)(process.execPath, [COMMAND_PATH, ...commandArguments], { env });
  }

  test('prints the totals and writes the report', async () => {
    const directory = await createWorkingDirectory();

    const { stdout } = await runCommand(directory, ['listings.csv', '--category', 'cafe', '--report', 'report.csv']);

    expect(stdout).toContain('2 rows: 1 created, 0 updated, 0 unchanged, 0 duplicate, 1 rejected');
    expect(await readFile(path.join(directory, 'report.csv'), 'utf8')).toContain('2,Olive Grill,created');
  });

  test('an invalid option exits with status 1 and names it', async () => {
    const command = runCommand(await createWorkingDirectory(), ['listings.csv', '--category', 'pub']);

    await expect(command).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining('category="pub" is invalid'),
    });
  });
});
