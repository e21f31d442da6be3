import { randomUUID } from 'node:crypto';
import { deriveBusinessColumns } from '@halal/server/features/businesses/writes';
import { LONDON } from './businesses.ts';

/** Inserts many businesses in one statement. Each of `columnsList` overrides the defaults. */
export function createBusinesses(server, columnsList) {
  const defaults = { status: 'approved', name: 'Olive Grill', category: 'restaurant', halal_status: 'declared' };
  const rows = columnsList.map((columns) =>
    deriveBusinessColumns({ ...defaults, created_at: server.clock.now(), ...LONDON, ...columns }),
  );
  return server.database('businesses').insert(rows).returning('*');
}

export async function createCuratedList(server, businesses, columns = {}) {
  const [list] = await server
    .database('curated_lists')
    .insert({ title: 'Family dinners', sort_order: 1, created_at: server.clock.now(), ...columns })
    .returning('*');
  await server.database.batchInsert(
    'curated_list_entries',
    businesses.map((business, index) => ({ list_id: list.id, business_id: business.id, sort_order: index })),
  );
  return list;
}

export async function createTrendEvent(server, business, columns = {}) {
  await server.database('trend_events').insert({
    kind: 'visit',
    reference_id: randomUUID(),
    business_id: business.id,
    occurred_at: server.clock.now(),
    ...columns,
  });
}

/** Sends a GET request as a guest, without the typed client's rounding of coordinates. */
export async function getJson(server, path, query) {
  return (await server.guestClient.send({ method: 'GET', path, query })).json();
}

/** Follows `nextCursor` to the last page, and returns the items of all pages. */
export async function listAllItems(server, path, query) {
  const items = [];
  let cursor;
  do {
    const page = await getJson(server, path, { ...query, cursor });
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}

export function getIds(items) {
  return items.map((item) => item.id);
}
