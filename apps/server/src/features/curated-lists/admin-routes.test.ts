import * as api from '@halal/contracts/admin-curated-lists';
import { expect, test } from 'vitest';
import { createBusiness } from '../../../../../test/factories/businesses.ts';
import { createBusinesses, createCuratedList, getIds } from '../../../../../test/factories/discover.ts';
import { setUpTestServer } from '../../../../../test/harness/vitest-server.ts';

const server = await setUpTestServer();

async function listBusinessIds(client, list) {
  return getIds((await api.getCuratedList(client, list.id)).businesses);
}

test('a new list is appended', async () => {
  const { client } = await server.createAdmin();
  await createCuratedList(server, [await createBusiness(server)], { title: 'Family dinners', sort_order: 7 });

  await api.createCuratedList(client, { title: ' Open late ' });

  expect(await api.listCuratedLists(client)).toMatchObject([
    { title: 'Family dinners', businessCount: 1 },
    { title: 'Open late', businessCount: 0 },
  ]);
});

test('a list past the limit is refused', async () => {
  const { client } = await server.createAdmin();
  await Promise.all(Array.from({ length: api.MAX_CURATED_LIST_COUNT }, () => createCuratedList(server, [])));

  await expect(api.createCuratedList(client, { title: 'Extra' })).rejects.toMatchObject({ code: 'too_many_lists' });
});

test('a list can be renamed', async () => {
  const { client } = await server.createAdmin();
  const list = await createCuratedList(server, []);

  await api.renameCuratedList(client, list.id, { title: 'Iftar' });

  expect(await api.getCuratedList(client, list.id)).toMatchObject({ title: 'Iftar' });
});

test('a deleted list answers 404', async () => {
  const { client } = await server.createAdmin();
  const list = await createCuratedList(server, [await createBusiness(server)]);

  await api.deleteCuratedList(client, list.id);

  await expect(api.getCuratedList(client, list.id)).rejects.toMatchObject({ status: 404 });
});

test('lists can be reordered', async () => {
  const { client } = await server.createAdmin();
  const first = await createCuratedList(server, [], { sort_order: 1 });
  const second = await createCuratedList(server, [], { sort_order: 2 });

  await api.orderCuratedLists(client, [second.id, first.id]);

  expect(getIds(await api.listCuratedLists(client))).toEqual([second.id, first.id]);
});

test('an order that omits a list is refused', async () => {
  const { client } = await server.createAdmin();
  const list = await createCuratedList(server, []);
  await createCuratedList(server, []);

  await expect(api.orderCuratedLists(client, [list.id, list.id])).rejects.toMatchObject({ code: 'stale_order' });
});

test('a business that is added twice at once is appended once', async () => {
  const { client } = await server.createAdmin();
  const [listed, added] = await createBusinesses(server, [{}, {}]);
  const list = await createCuratedList(server, [listed]);

  await Promise.all([1, 2].map(() => api.addCuratedBusiness(client, list.id, added.id)));

  expect(await listBusinessIds(client, list)).toEqual([listed.id, added.id]);
});

test('an unapproved business cannot be added', async () => {
  const { client } = await server.createAdmin();
  const list = await createCuratedList(server, []);
  const business = await createBusiness(server, { status: 'pending' });

  await expect(api.addCuratedBusiness(client, list.id, business.id)).rejects.toMatchObject({
    code: 'business_not_approved',
  });
});

test('a business past the limit of a list is refused', async () => {
  const { client } = await server.createAdmin();
  const columnsList = Array.from({ length: api.MAX_CURATED_BUSINESS_COUNT + 1 }, () => ({}));
  const [extra, ...listed] = await createBusinesses(server, columnsList);
  const list = await createCuratedList(server, listed);

  await expect(api.addCuratedBusiness(client, list.id, extra.id)).rejects.toMatchObject({ code: 'list_full' });
});

test('a business can be removed', async () => {
  const { client } = await server.createAdmin();
  const [removed, kept] = await createBusinesses(server, [{}, {}]);
  const list = await createCuratedList(server, [removed, kept]);

  await api.removeCuratedBusiness(client, list.id, removed.id);

  expect(await listBusinessIds(client, list)).toEqual([kept.id]);
});

test('the businesses of a list can be reordered', async () => {
  const { client } = await server.createAdmin();
  const businesses = await createBusinesses(server, [{}, {}, { status: 'suspended' }]);
  const list = await createCuratedList(server, businesses);

  await api.orderCuratedBusinesses(client, list.id, getIds(businesses).toReversed());

  expect(await listBusinessIds(client, list)).toEqual(getIds(businesses).toReversed());
});

test('every change is recorded in the audit log', async () => {
  const admin = await server.createAdmin();
  const business = await createBusiness(server);

  const list = await api.createCuratedList(admin.client, { title: 'Iftar' });
  await api.renameCuratedList(admin.client, list.id, { title: 'Suhoor' });
  await api.orderCuratedLists(admin.client, [list.id]);
  await api.addCuratedBusiness(admin.client, list.id, business.id);
  await api.orderCuratedBusinesses(admin.client, list.id, [business.id]);
  await api.removeCuratedBusiness(admin.client, list.id, business.id);
  await api.deleteCuratedList(admin.client, list.id);

  expect(await server.database('audit_entries').where({ admin_id: admin.id }).distinct('action')).toHaveLength(7);
});
