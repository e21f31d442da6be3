import { searchBusinesses } from '@halal/contracts/discover';
import { expect, onTestFinished, test } from 'vitest';
import { dropDatabase } from '../../../../../dev/databases.ts';
import { createBusiness, getPositionAtDistance, LONDON } from '../../../../../test/factories/businesses.ts';
import { createBusinesses, getIds, getJson, listAllItems } from '../../../../../test/factories/discover.ts';
import { createTestDatabaseUrl } from '../../../../../test/harness/template-database.ts';
import { setUpTestServer } from '../../../../../test/harness/vitest-server.ts';
import { connectDatabase, migrateDatabase } from '../../infrastructure/database.ts';
import { editBusiness } from '../businesses/writes.ts';
import * as searchService from './search.ts';

const server = await setUpTestServer();

const NAMES = [
  "Ali's Grill",
  'Yesil Fırın',
  'İlkim Döner',
  'مَطْعَم الأمل',
  'Café Zahra',
  'Anatolia Kebab',
  'Beirut Shawarma',
  'Dhaka Biryani',
  'Olive Grill',
  'Al-Noor Books',
  'Smashburger',
  'Fish & Chips 786',
  'Mediterranean Table',
  '兰州清真拉面',
  'Халяль Маркет',
];

async function searchNames(query) {
  const { items } = await searchBusinesses(server.guestClient, { origin: LONDON, filters: {}, query });
  return items.map((item) => item.name);
}

test.each([
  ['Ali’s', "Ali's Grill"],
  ['alis', "Ali's Grill"],
  ['firin', 'Yesil Fırın'],
  ['FIRIN', 'Yesil Fırın'],
  ['ilkim', 'İlkim Döner'],
  ['مطعم الامل', 'مَطْعَم الأمل'],
  ['امل', 'مَطْعَم الأمل'],
  ['مطعن', 'مَطْعَم الأمل'],
  ['Caf\u00e9', 'Café Zahra'],
  ['Cafe\u0301', 'Café Zahra'],
  ['cafe', 'Café Zahra'],
  ['kebap', 'Anatolia Kebab'],
  ['shwarma', 'Beirut Shawarma'],
  ['anatolya', 'Anatolia Kebab'],
  ['shwar', 'Beirut Shawarma'],
  ['biriyani', 'Dhaka Biryani'],
  ['olvie', 'Olive Grill'],
  ['grill olive', 'Olive Grill'],
  ['o', 'Olive Grill'],
  ['olive gr', 'Olive Grill'],
  ['olvie gril', 'Olive Grill'],
  ['the olive restaurant', 'Olive Grill'],
  ['ali s', "Ali's Grill"],
  ['fish n chips', 'Fish & Chips 786'],
  ['٧٨٦', 'Fish & Chips 786'],
  ['alnoor', 'Al-Noor Books'],
  ['smash burger', 'Smashburger'],
  ['mediterannean', 'Mediterranean Table'],
  ['清真', '兰州清真拉面'],
  ['халял', 'Халяль Маркет'],
  ['маркте', 'Халяль Маркет'],
])('search for %s finds only %s', async (query, expectedName) => {
  await createBusinesses(
    server,
    NAMES.map((name) => ({ name })),
  );

  expect(await searchNames(query)).toEqual([expectedName]);
});

test.each(['%', '_', '\\', "'", ':* | !', '?', 'o%e', '🍔', '𠮷𠮷𠮷𠮷𠮷', 'zzzz'])(
  'search for %s matches no unrelated name',
  async (query) => {
    await createBusiness(server, { name: 'Olive Grill' });

    expect(await searchNames(query)).toEqual([]);
  },
);

test.each([
  ['a NUL character', { query: 'olive\0' }],
  ['101 characters', { query: 'a'.repeat(101) }],
  ['lat but no lng', { query: 'olive', lat: 51 }],
  ['a cursor that the route did not issue', { query: 'olive', cursor: 'abc' }],
])('search with %s answers 400', async (_description, query) => {
  await expect(getJson(server, '/businesses/search', query)).rejects.toMatchObject({ status: 400 });
});

test('a word that is two edits from a short query does not match', async () => {
  await createBusiness(server, { name: 'Movie Snacks' });

  expect(await searchNames('olvie')).toEqual([]);
});

test('good matches nearby precede distant ones, which precede approximate ones', async () => {
  await createBusiness(server, { name: 'Falcan Corner', ...getPositionAtDistance(100) });
  await createBusiness(server, { name: 'Falcon Lumpur', lat: 3.139, lng: 101.687 });
  await createBusiness(server, { name: 'Falcon Express', ...getPositionAtDistance(5000) });

  expect(await searchNames('falcon')).toEqual(['Falcon Express', 'Falcon Lumpur', 'Falcan Corner']);
});

test('another established spelling nearby precedes the typed spelling far away', async () => {
  await createBusiness(server, { name: 'Berlin Kebap', lat: 52.52, lng: 13.405 });
  await createBusiness(server, { name: 'Anatolia Kebab', ...getPositionAtDistance(500) });

  expect(await searchNames('kebap')).toEqual(['Anatolia Kebab', 'Berlin Kebap']);
});

test('a result has its distance from the origin', async () => {
  await createBusiness(server, { name: 'Olive Grill', ...getPositionAtDistance(2000) });

  const { items } = await searchBusinesses(server.guestClient, { origin: LONDON, filters: {}, query: 'olive' });

  expect(items).toMatchObject([{ distanceMeters: 2000 }]);
});

test('pages hold each match once, in order, across tied distances and match qualities', async () => {
  const createGroup = async (name, distanceMeters, length) => {
    const columnsList = Array.from({ length }, () => ({ name, ...getPositionAtDistance(distanceMeters) }));
    return getIds(await createBusinesses(server, columnsList)).toSorted();
  };
  const nearIds = await createGroup('Falcon House', 1000, 45);
  const distantIds = await createGroup('Falcon House', 900_000, 10);
  const approximateIds = await createGroup('Falcan House', 500, 30);

  const items = await listAllItems(server, '/businesses/search', { query: 'falcon', ...LONDON });

  expect(getIds(items)).toEqual([...nearIds, ...distantIds, ...approximateIds]);
});

test('search without an origin returns the shortest name first, without a distance', async () => {
  await createBusinesses(server, [{ name: 'Olive Grill and Garden' }, { name: 'Olive Grill' }]);

  const { items } = await getJson(server, '/businesses/search', { query: 'olive' });

  expect(items).toMatchObject([
    { name: 'Olive Grill', distanceMeters: null },
    { name: 'Olive Grill and Garden', distanceMeters: null },
  ]);
});

test('a misspelling finds a business by the name that it was just given', async () => {
  const business = await createBusiness(server, { name: 'Olive Grill' });

  await editBusiness(server.database, business, { name: 'Saffron House' });

  expect(await searchNames('safron')).toEqual(['Saffron House']);
});

test('a misspelled Arabic name is found in a database with the C locale', async () => {
  const databaseUrl = createTestDatabaseUrl();
  const databaseName = new URL(databaseUrl).pathname.slice(1);
  await server.database.raw("create database ?? template template0 encoding 'UTF8' locale 'C'", [databaseName]);
  const database = await connectDatabase(databaseUrl);
  onTestFinished(async () => {
    await database.destroy();
    await dropDatabase(databaseUrl);
  });
  await migrateDatabase(database);
  await createBusinesses({ ...server, database }, [{ name: 'مَطْعَم الأمل' }, { name: 'مخبز النور' }]);

  const context = { ...server.context, database, broadQueryDatabase: database };
  const { items } = await searchService.searchBusinesses(context, { query: 'مطعن الامل' });

  expect(items).toMatchObject([{ name: 'مَطْعَم الأمل' }]);
});
