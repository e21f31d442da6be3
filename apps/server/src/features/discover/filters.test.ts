import { getOpenState } from '@halal/domain/opening-hours';
import { addDays, DAY_MS, MINUTE_MS } from '@halal/domain/time';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { createBusiness, createDeal, LONDON } from '../../../../../test/factories/businesses.ts';
import {
  createBusinesses,
  createCuratedList,
  createTrendEvent,
  getIds,
  getJson,
  listAllItems,
} from '../../../../../test/factories/discover.ts';
import { setUpTestServer } from '../../../../../test/harness/vitest-server.ts';
import { recomputeTrendScores } from '../trending/scores.ts';

const server = await setUpTestServer();

const SINGAPORE = { lat: 1.3, lng: 103.85 };
const CERTIFIED = { halal_status: 'certified', certifier: 'Sample Halal Board' };

function createDailyHours(opensAt, closesAt) {
  return { weekly: Array.from({ length: 7 }, () => [{ opensAt, closesAt }]), overrides: [] };
}

/** Puts both businesses in every list, and returns the ids that each route then shows for `filters`. */
async function listIdsByRoute(columnsList, filters) {
  const owner = await server.createMember();
  const businesses = await createBusinesses(
    server,
    columnsList.map((columns) => ({ ...columns, owner_id: owner.id })),
  );
  for (const business of businesses) {
    await createDeal(server, business);
    await createTrendEvent(server, business);
  }
  const list = await createCuratedList(server, businesses);
  await recomputeTrendScores(server.context);

  const query = { ...LONDON, bbox: '-1,51,1,52', query: 'olive', ...filters };
  const feed = await getJson(server, '/discover', query);
  const deals = await listAllItems(server, '/deals/limited-time', query);
  const idsByRoute = {
    viewport: getIds((await getJson(server, '/businesses', query)).pins),
    nearby: getIds(await listAllItems(server, '/businesses/nearby', query)),
    search: getIds(await listAllItems(server, '/businesses/search', query)),
    misspelledSearch: getIds(await listAllItems(server, '/businesses/search', { ...query, query: 'olvie' })),
    trending: getIds(await listAllItems(server, '/businesses/trending', query)),
    limitedTime: deals.map((deal) => deal.business.id),
    curatedList: getIds(await listAllItems(server, `/curated-lists/${list.id}/businesses`, query)),
    feedTrending: getIds(feed.trending),
    feedLimitedTime: feed.limitedTime.map((deal) => deal.business.id),
    feedCuratedList: getIds(feed.curatedLists[0].businesses),
  };
  return { businesses, idsByRoute };
}

async function listOpenIds() {
  return getIds((await getJson(server, '/businesses', { bbox: '-180,-90,180,90', openNow: true })).pins);
}

test.each([
  [{}, {}, { status: 'suspended' }],
  [{}, {}, { status: 'pending' }],
  [{ category: '', cuisine: '', certified: '', cursor: '' }, {}, { status: 'rejected' }],
  [{ certified: false, openNow: false }, {}, { status: 'draft' }],
  [{ category: 'cafe' }, { category: 'cafe' }, { category: 'grocery' }],
  [{ cuisine: 'Malay' }, { cuisines: ['Thai', 'Malay'] }, { cuisines: ['Turkish'] }],
  [{ certified: true }, CERTIFIED, { halal_status: 'declared' }],
  [{ certified: true }, CERTIFIED, { ...CERTIFIED, certificate_expires_on: '2020-01-01' }],
  [{ muslimOwned: true }, { ...CERTIFIED, is_muslim_owned: true }, CERTIFIED],
  [{ noAlcohol: true }, { serves_alcohol: false }, { serves_alcohol: null }],
  [{ prayerSpace: true }, { has_prayer_space: true }, { has_prayer_space: false }],
  [{ openNow: true }, { hours: createDailyHours(0, 1440) }, { hours: null }],
])('with filters %o, every route shows %o and omits %o', async (filters, matchingColumns, otherColumns) => {
  const { businesses, idsByRoute } = await listIdsByRoute([matchingColumns, otherColumns], filters);

  for (const [routeName, ids] of Object.entries(idsByRoute)) expect(ids, routeName).toEqual([businesses[0].id]);
});

test.each([
  ['2027-03-01T15:59:00Z', 1],
  ['2027-03-01T16:00:00Z', 0],
])('at %s, the certified filter finds %i Singapore certificate that expires on 1 March', async (time, count) => {
  await createBusiness(server, { ...CERTIFIED, ...SINGAPORE, certificate_expires_on: '2027-03-01' });
  server.clock.setTime(time);

  expect(await listAllItems(server, '/businesses/nearby', { ...SINGAPORE, certified: true })).toHaveLength(count);
});

test.each([
  ['2027-01-16T01:00:00Z', 1],
  ['2027-01-16T02:00:00Z', 0],
])('on Saturday %s, open now finds %i business with hours Friday 18:00 to 02:00', async (time, count) => {
  const weekly = [[], [], [], [], [{ opensAt: 18 * 60, closesAt: 26 * 60 }], [], []];
  await createBusiness(server, { hours: { weekly, overrides: [] } });
  server.clock.setTime(time);

  expect(await listOpenIds()).toHaveLength(count);
});

test('at 15:00 UTC, hours of 10:00 to 22:00 are open in London and closed in Singapore', async () => {
  const hours = createDailyHours(10 * 60, 22 * 60);
  const [london] = await createBusinesses(server, [{ hours }, { hours, ...SINGAPORE }]);
  server.clock.setTime('2027-01-15T15:00:00Z');

  expect(await listOpenIds()).toEqual([london.id]);
});

test('open now equals getOpenState for any hours, overrides, time zone and time', async () => {
  // These three weeks include the start of daylight saving time in New York and in London.
  const firstDate = '2027-03-10';
  const halfHours = (min, max) => fc.noBias(fc.integer({ min, max })).map((count) => count * 30);
  const interval = fc
    .tuple(halfHours(0, 47), halfHours(1, 48))
    .map(([opensAt, duration]) => ({ opensAt, closesAt: opensAt + duration }));
  const intervals = fc.array(interval, { maxLength: 2 });
  const override = fc.tuple(fc.nat(20), fc.nat(6), intervals).map(([startDay, dayCount, dayIntervals]) => ({
    startsOn: addDays(firstDate, startDay),
    endsOn: addDays(firstDate, startDay + dayCount),
    label: 'Ramadan',
    intervals: dayIntervals,
  }));
  const hours = fc.record({
    weekly: fc.array(intervals, { minLength: 7, maxLength: 7 }),
    overrides: fc.array(override, { maxLength: 3 }),
  });
  const kathmandu = { lat: 27.7, lng: 85.3 };
  const position = fc.constantFrom(LONDON, SINGAPORE, kathmandu, { lat: 40.7, lng: -74 }, { lat: -36.8, lng: 174.8 });
  const columns = fc
    .tuple(hours, position)
    .map(([openingHours, coordinates]) => ({ hours: openingHours, ...coordinates }));
  const businesses = await createBusinesses(server, await fc.sample(columns, { seed: 1, numRuns: 100 }));

  await fc.assert(
    fc.asyncProperty(fc.noBias(fc.nat(20)), halfHours(0, 47), async (day, minute) => {
      server.clock.setTime(new Date(Date.parse(firstDate) + day * DAY_MS + minute * MINUTE_MS));
      const now = server.clock.now();
      const expected = businesses.filter((row) => getOpenState(row.hours, row.time_zone, now).status === 'open');

      expect((await listOpenIds()).toSorted()).toEqual(getIds(expected).toSorted());
    }),
    { seed: 1, numRuns: 60 },
  );
});
