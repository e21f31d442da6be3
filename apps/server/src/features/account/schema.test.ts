import { expect, test } from 'vitest';
import { setUpTestServer } from '../../../../../test/harness/vitest-server.ts';
import { queryRows } from '../../infrastructure/database.ts';
import { EXPORT_SECTIONS } from './export-sections.ts';

const server = await setUpTestServer();

/** Tables that refer to a user but are left out of the export, each with the reason. */
const EXPORT_EXEMPTIONS = {
  audit_entries: "The team's record of an administrator's actions",
  fee_rates: "The team's record of an administrator's actions",
  imports: "The team's record of an administrator's actions",
  sync_receipts: 'Only hashes, of changes that savedPlaces holds',
};

const USER_COLUMN_PATTERN =
  '(user|owner|admin|member|applicant|author|reviewer|payer|donor|recipient|creator)_ids?$|_by(_id)?$';

function listUserReferences(database) {
  return queryRows(
    database,
    `select conrelid::regclass::text as table_name, attname as column_name,
       confdeltype = 'c' or (confdeltype = 'n' and not attnotnull) as has_deletion_rule,
       exists (select from pg_index where indrelid = conrelid and indkey[0] = attnum) as is_indexed
     from pg_constraint join pg_attribute on attrelid = conrelid and attnum = conkey[1]
     where confrelid = 'users'::regclass`,
  );
}

function getQualifiedName(column) {
  return `${column.table_name}.${column.column_name}`;
}

async function listColumnsMatching(database, pattern) {
  const columns = await database('information_schema.columns')
    .where({ table_schema: 'public' })
    .whereRaw('column_name ~ ?', [pattern]);
  return columns.map(getQualifiedName).sort();
}

/** Returns the columns that refer to a user, by foreign key or by name, and would outlive or block a deletion. */
async function findColumnsWithoutDeletionRule(database) {
  const references = await listUserReferences(database);
  const coveredColumns = new Set(references.filter((column) => column.has_deletion_rule).map(getQualifiedName));
  const userColumns = new Set([
    ...references.map(getQualifiedName),
    ...(await listColumnsMatching(database, USER_COLUMN_PATTERN)),
  ]);
  return [...userColumns.difference(coveredColumns)];
}

test('every column that refers to a user has a deletion rule', async () => {
  expect(await findColumnsWithoutDeletionRule(server.database)).toEqual([]);
});

test.each([
  ['a foreign key without on delete', 'writer uuid references users', 'reviews.writer'],
  [
    'on delete set null on a not null column',
    'writer uuid not null references users on delete set null',
    'reviews.writer',
  ],
  ['a user id without a foreign key', 'author_id uuid', 'reviews.author_id'],
])('the deletion rule check reports %s', async (_description, columnDefinition, expectedColumn) => {
  const transaction = await server.database.transaction();
  await transaction.raw(`create table reviews (${columnDefinition})`);

  const columns = await findColumnsWithoutDeletionRule(transaction);
  await transaction.rollback();

  expect(columns).toEqual([expectedColumn]);
});

test('every foreign key to users leads an index, so a deletion scans no table', async () => {
  const references = await listUserReferences(server.database);

  expect(references.filter((column) => !column.is_indexed).map(getQualifiedName)).toEqual([]);
});

test('only users and sign_in_codes store an e-mail address', async () => {
  expect(await listColumnsMatching(server.database, 'email')).toEqual(['sign_in_codes.email', 'users.email']);
});

test('every table that refers to a user is exported or exempt', async () => {
  const userTables = new Set((await listUserReferences(server.database)).map((column) => column.table_name));
  const handledTables = new Set([
    ...EXPORT_SECTIONS.map((section) => section.tableName),
    ...Object.keys(EXPORT_EXEMPTIONS),
  ]);

  expect([...userTables.difference(handledTables)]).toEqual([]);
});
