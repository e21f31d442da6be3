import { randomUUID } from 'node:crypto';
import {
  getBusinessDetail,
  getFeed,
  listCuratedBusinesses,
  listLimitedTimeDeals,
  listTrending,
} from '@halal/contracts/discover';
import { beforeEach, expect, test } from 'vitest';
import {
  createBusiness,
  createDeal,
  getPositionAtDistance,
  getRelativeDate,
  LONDON,
} from '../../../../../test/factories/businesses.ts';
import {
  createBusinesses,
  createCuratedList,
  createTrendEvent,
  getIds,
  listAllItems,
} from '../../../../../test/factories/discover.ts';
import { setUpTestServer } from '../../../../../test/harness/vitest-server.ts';
import { recomputeTrendScores } from '../trending/scores.ts';

const server = await setUpTestServer();

beforeEach(() => server.clock.setTime('2027-01-13T12:00Z'));

const REQUEST = { origin: LONDON, filters: {} };
const PARIS = { lat: 48.857, lng: 2.352 };

async function createOwnedBusiness(columns = {}) {
  return createBusiness(server, { owner_id: (await server.createMember()).id, ...columns });
}

async function createMerchantCode(business, columns) {
  await server
    .database('merchant_codes')
    .insert({ business_id: business.id, created_at: server.clock.now(), ...columns });
}

test('trending returns the 20 highest scores, in descending order', async () => {
  const businesses = await createBusinesses(
    server,
    Array.from({ length: 22 }, () => ({})),
  );
  for (const [index, business] of businesses.entries()) {
    await createTrendEvent(server, business, { occurred_at: new Date(server.clock.now() - index * 60_000) });
  }
  await recomputeTrendScores(server.context);

  const page = await listTrending(server.guestClient, REQUEST);

  expect(getIds(page.items)).toEqual(getIds(businesses.slice(0, 20)));
});

test('trending omits businesses outside the radius', async () => {
  const businesses = await createBusinesses(server, [getPositionAtDistance(1900), getPositionAtDistance(2100)]);
  for (const business of businesses) await createTrendEvent(server, business);
  await recomputeTrendScores(server.context);

  const page = await listTrending(server.guestClient, { ...REQUEST, radiusKm: 2 });

  expect(getIds(page.items)).toEqual([businesses[0].id]);
});

test.each([
  ['ended yesterday', -7, -1, 0],
  ['ends today', -7, 0, 1],
  ['ends in 14 days', 0, 14, 1],
  ['ends in 15 days', 0, 15, 0],
  ['starts tomorrow', 1, 3, 0],
])('limited time with a deal that %s (days %i to %i) has %i items', async (_description, startDay, endDay, count) => {
  const dates = { starts_on: getRelativeDate(server, startDay), ends_on: getRelativeDate(server, endDay) };
  await createDeal(server, await createOwnedBusiness(), dates);

  expect((await listLimitedTimeDeals(server.guestClient, REQUEST)).items).toHaveLength(count);
});

test('a deal is limited time from 14 local days before its end, also where the date is ahead of UTC', async () => {
  const auckland = { lat: -36.848, lng: 174.763 };
  await createDeal(server, await createOwnedBusiness(auckland), { starts_on: '2027-02-01', ends_on: '2027-03-16' });
  server.clock.setTime('2027-03-01T11:00:00Z');

  expect((await listLimitedTimeDeals(server.guestClient, { origin: auckland, filters: {} })).items).toHaveLength(1);
});

test('a deal runs through its end date in the time zone of its business', async () => {
  const honolulu = { lat: 21.307, lng: -157.858 };
  await createDeal(server, await createOwnedBusiness(honolulu), { starts_on: '2027-03-01', ends_on: '2027-03-01' });
  server.clock.setTime('2027-03-02T09:59:00Z');

  expect((await listLimitedTimeDeals(server.guestClient, { origin: honolulu, filters: {} })).items).toHaveLength(1);
});

test.each([
  ['is unpublished', {}, { is_published: false }],
  ['has no owner', { owner_id: null }, {}],
  ['is outside the radius', getPositionAtDistance(10_100), {}],
])('limited time omits a deal that %s', async (_description, businessColumns, dealColumns) => {
  await createDeal(server, await createOwnedBusiness(businessColumns), dealColumns);

  expect((await listLimitedTimeDeals(server.guestClient, REQUEST)).items).toEqual([]);
});

test('limited time pages hold each deal once, the soonest to end first', async () => {
  const business = await createOwnedBusiness();
  const deals = await Promise.all(
    Array.from({ length: 25 }, (_, index) =>
      createDeal(server, business, { ends_on: getRelativeDate(server, index % 3) }),
    ),
  );

  const items = await listAllItems(server, '/deals/limited-time', LONDON);

  const expectedKeys = deals.map((deal) => `${deal.ends_on} ${deal.id}`).toSorted();
  expect(items.map((deal) => `${deal.endsOn} ${deal.id}`)).toEqual(expectedKeys);
});

test('a curated list pages its businesses at any distance, in the curated order', async () => {
  const businesses = await createBusinesses(server, [PARIS, ...Array.from({ length: 24 }, () => LONDON)]);
  const list = await createCuratedList(server, businesses);

  const items = await listAllItems(server, `/curated-lists/${list.id}/businesses`, LONDON);

  expect(getIds(items)).toEqual(getIds(businesses));
});

test('an unknown curated list answers 404', async () => {
  await expect(listCuratedBusinesses(server.guestClient, randomUUID(), REQUEST)).rejects.toMatchObject({ status: 404 });
});

test('the feed shows, in order, the curated lists that have a business within 50 km', async () => {
  const [near, distant] = await createBusinesses(server, [getPositionAtDistance(45_000), PARIS]);
  await createCuratedList(server, [distant, near], { title: 'Second', sort_order: 2 });
  await createCuratedList(server, [near], { title: 'First', sort_order: 1 });
  await createCuratedList(server, [distant], { title: 'Paris' });

  const { curatedLists } = await getFeed(server.guestClient, REQUEST);

  expect(curatedLists).toMatchObject([
    { title: 'First', businesses: [{ id: near.id }] },
    { title: 'Second', businesses: [{ id: near.id }] },
  ]);
});

test('the feed lists cuisines within the radius, most common first, whichever cuisine is selected', async () => {
  await createBusinesses(server, [
    { cuisines: ['Turkish', 'Malay'] },
    { cuisines: ['Turkish'] },
    { cuisines: ['Moroccan'], ...PARIS },
  ]);

  const { cuisines } = await getFeed(server.guestClient, { origin: LONDON, filters: { cuisine: 'malay' } });

  expect(cuisines).toEqual(['turkish', 'malay']);
});

test('the detail has only live deals', async () => {
  const business = await createOwnedBusiness();
  const liveDeal = await createDeal(server, business, { ends_on: getRelativeDate(server, 60) });
  await createDeal(server, business, { ends_on: getRelativeDate(server, -1) });
  await createDeal(server, business, { is_published: false });

  expect(getIds((await getBusinessDetail(server.guestClient, business.id)).deals)).toEqual([liveDeal.id]);
});

test('the detail has the unrevoked code without a fixed amount', async () => {
  const business = await createOwnedBusiness({ accepts_payments: true });
  await createMerchantCode(business, { code: 'REVOKED2', revoked_at: server.clock.now() });
  await createMerchantCode(business, { code: 'FIXED234', fixed_amount_minor: 500 });
  await createMerchantCode(business, { code: 'CURRENT2' });

  const detail = await getBusinessDetail(server.guestClient, business.id);

  expect(detail).toMatchObject({ acceptsPayments: true, merchantCode: 'CURRENT2' });
});

test.each([{ accepts_payments: false }, { owner_id: null }, { status: 'suspended' }])(
  'the detail of a business with %o has no merchant code',
  async (columns) => {
    const business = await createOwnedBusiness({ accepts_payments: true, ...columns });
    await createMerchantCode(business, { code: 'CURRENT2' });

    const detail = await getBusinessDetail(server.guestClient, business.id);

    expect(detail.acceptsPayments).toBe(false);
    expect(detail).not.toHaveProperty('merchantCode');
  },
);

test('the detail of a suspended business is unavailable and has no deals', async () => {
  const business = await createOwnedBusiness({ status: 'suspended' });
  await createDeal(server, business);

  expect(await getBusinessDetail(server.guestClient, business.id)).toMatchObject({ isAvailable: false, deals: [] });
});

test.each(['draft', 'pending', 'rejected'])('the detail of a %s business answers 404', async (status) => {
  const business = await createBusiness(server, { status });

  await expect(getBusinessDetail(server.guestClient, business.id)).rejects.toMatchObject({ status: 404 });
});
