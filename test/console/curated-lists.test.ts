import { addCuratedBusiness, createCuratedList } from '@halal/contracts/admin-curated-lists';
import { getFeed, listCuratedBusinesses } from '@halal/contracts/discover';
import { expect, test } from 'vitest';
import { createBusiness, LONDON } from '../factories/businesses.ts';
import { clickButton, fillField, getDialog, holdRequests, openDialog, setUpConsole, submitDialog } from './harness.ts';

const { server, openConsole } = await setUpConsole();

const AROUND_LONDON = { origin: LONDON, filters: {} };

async function createListOf(title, businesses) {
  const { client } = await server.createAdmin();
  const list = await createCuratedList(client, { title });
  for (const business of businesses) await addCuratedBusiness(client, list.id, business.id);
  return list;
}

async function listFeedTitles() {
  return (await getFeed(server.guestClient, AROUND_LONDON)).curatedLists.map((list) => list.title);
}

test('a new list shows in Discover once it has a business', async () => {
  await createBusiness(server);
  const page = await openConsole('curated-lists');

  await openDialog(page, 'New list');
  await fillField(page, 'Title', 'Best for iftar');
  await submitDialog(page, 'Create list');
  await fillField(page, 'Add a business by name', 'oli');
  await page.getByRole('option', { name: 'Olive Grill' }).click();
  await page.getByRole('button', { name: 'Remove Olive Grill' }).waitFor();

  expect(await listFeedTitles()).toEqual(['Best for iftar']);
});

test('members see the lists in the order set here', async () => {
  const business = await createBusiness(server);
  await createListOf('Brunch', [business]);
  await createListOf('Iftar', [business]);
  const page = await openConsole('curated-lists');

  await clickButton(page, 'Move Iftar up');
  await page.getByRole('button', { name: 'Move Iftar up', disabled: true }).waitFor();

  expect(await listFeedTitles()).toEqual(['Iftar', 'Brunch']);
});

test("members see a list's businesses in the order set here", async () => {
  const businesses = [await createBusiness(server), await createBusiness(server, { name: 'Cedar Cafe' })];
  const list = await createListOf('Brunch', businesses);
  const page = await openConsole(`curated-lists/${list.id}`);

  await clickButton(page, 'Move Olive Grill down');
  await page.getByRole('button', { name: 'Move Olive Grill down', disabled: true }).waitFor();

  const { items } = await listCuratedBusinesses(server.guestClient, list.id, AROUND_LONDON);
  expect(items).toMatchObject([{ name: 'Cedar Cafe' }, { name: 'Olive Grill' }]);
});

test('members see the new title of a renamed list', async () => {
  await createListOf('Brunch', [await createBusiness(server)]);
  const page = await openConsole('curated-lists');

  await openDialog(page, 'Rename');
  await fillField(page, 'Title', 'Weekend brunch');
  await submitDialog(page, 'Rename');

  expect(await listFeedTitles()).toEqual(['Weekend brunch']);
});

test('a removed business leaves the list that members see', async () => {
  const businesses = [await createBusiness(server), await createBusiness(server, { name: 'Cedar Cafe' })];
  const list = await createListOf('Brunch', businesses);
  const page = await openConsole(`curated-lists/${list.id}`);

  await clickButton(page, 'Remove Olive Grill');
  await submitDialog(page, 'Remove');

  const { items } = await listCuratedBusinesses(server.guestClient, list.id, AROUND_LONDON);
  expect(items).toMatchObject([{ name: 'Cedar Cafe' }]);
});

test('a deleted list leaves Discover', async () => {
  await createListOf('Brunch', [await createBusiness(server)]);
  const page = await openConsole('curated-lists');

  await clickButton(page, 'Delete');
  await submitDialog(page, 'Delete');

  expect(await listFeedTitles()).toEqual([]);
});

test('a request that ends after its dialog was cancelled leaves the next dialog open', async () => {
  await createListOf('Brunch', []);
  const page = await openConsole('curated-lists');
  const releaseRename = await holdRequests(page, /api\/curated-lists\/./);
  await openDialog(page, 'Rename');
  await fillField(page, 'Title', 'Weekend brunch');
  await clickButton(getDialog(page), 'Rename');
  await submitDialog(page, 'Cancel');
  await openDialog(page, 'New list');
  await fillField(page, 'Title', 'Iftar');

  releaseRename();
  await page.getByRole('heading', { name: 'Weekend brunch' }).waitFor();
  await page.getByRole('link', { name: 'Weekend brunch' }).waitFor();
  await submitDialog(page, 'Create list');

  expect(await server.database('curated_lists').orderBy('title').pluck('title')).toEqual(['Iftar', 'Weekend brunch']);
});
