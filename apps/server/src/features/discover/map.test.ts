import { getViewport } from '@halal/contracts/discover';
import { getDistanceMeters } from '@halal/domain/distance';
import * as fc from 'fast-check';
import { expect, onTestFinished, test } from 'vitest';
import { getPositionAtDistance, LONDON } from '../../../../../test/factories/businesses.ts';
import { createBusinesses, getIds, getJson, listAllItems } from '../../../../../test/factories/discover.ts';
import { setUpTestServer } from '../../../../../test/harness/vitest-server.ts';
import { mergeMapCellChanges } from './map-cells.ts';

const server = await setUpTestServer();

const CITY_BOX = { west: -0.5, south: 51.2, east: 0.3, north: 51.8 };
const WORLD_BOX = { west: -180, south: -90, east: 180, north: 90 };

function createBusinessesAtOneAddress(length, columns = {}) {
  return createBusinesses(
    server,
    Array.from({ length }, () => columns),
  );
}

function countBusinesses({ pins, clusters }) {
  return clusters.reduce((sum, cluster) => sum + cluster.businessCount, pins.length);
}

function wrapLng(lng) {
  return ((lng + 540) % 360) - 180;
}

/** Coordinates up to `stepCount` steps of `stepDegrees` from `center`. Large steps make ties and cell edges common. */
function generateCoordinates(center, stepDegrees, stepCount) {
  const step = fc.noBias(fc.integer({ min: -stepCount, max: stepCount }));
  return fc.tuple(step, step).map(([latStep, lngStep]) => ({
    lat: center.lat + latStep * stepDegrees,
    lng: wrapLng(center.lng + lngStep * stepDegrees),
  }));
}

test('a viewport with 300 businesses returns pins', async () => {
  await createBusinessesAtOneAddress(300);

  const { pins, clusters } = await getViewport(server.guestClient, CITY_BOX, {});

  expect(pins).toHaveLength(300);
  expect(clusters).toEqual([]);
});

test('a viewport with 301 businesses returns clusters', async () => {
  await createBusinessesAtOneAddress(301);

  const viewport = await getViewport(server.guestClient, CITY_BOX, {});

  expect(viewport).toEqual({ pins: [], clusters: [{ ...LONDON, businessCount: 301 }] });
});

test.each([52, 400])('a fully zoomed viewport has a pin for each of %i businesses at one address', async (count) => {
  const businesses = await createBusinessesAtOneAddress(count);
  const box = { west: -0.0735, south: 51.5135, east: -0.0705, north: 51.5165 };

  const { pins } = await getViewport(server.guestClient, box, {});

  expect(new Set(getIds(pins))).toEqual(new Set(getIds(businesses)));
});

test('a viewport from 177 to -179 includes longitudes 178.4 and -179.5, and excludes 0', async () => {
  await createBusinesses(
    server,
    [178.4, -179.5, 0].map((lng) => ({ lat: -18, lng })),
  );

  const { pins } = await getViewport(server.guestClient, { west: 177, south: -20, east: -179, north: -16 }, {});

  expect(new Set(pins.map((pin) => pin.lng))).toEqual(new Set([178.4, -179.5]));
});

test.each([
  [{ category: 'cafe' }, { category: 'cafe' }],
  [{ prayerSpace: true }, { has_prayer_space: true }],
])('clusters with filters %o count only matching businesses, merged or not', async (filters, columns) => {
  await createBusinesses(server, [columns, {}]);
  await mergeMapCellChanges(server.context);
  await createBusinesses(server, [...Array.from({ length: 300 }, () => columns), {}]);

  expect(countBusinesses(await getViewport(server.guestClient, WORLD_BOX, filters))).toBe(301);
});

test.each([
  ['suspended', { status: 'suspended' }],
  ['moved away', { lat: 40 }],
  ['in another category', { category: 'cafe' }],
])('clusters exclude a business as soon as it is %s', async (_description, changes) => {
  const [business] = await createBusinessesAtOneAddress(302);
  await mergeMapCellChanges(server.context);

  await server.database('businesses').where({ id: business.id }).update(changes);

  const { clusters } = await getViewport(server.guestClient, CITY_BOX, { category: 'restaurant' });
  expect(clusters).toEqual([{ ...LONDON, businessCount: 301 }]);
});

test.each([
  ['London', { lat: 51.5, lng: 0 }],
  ['the antimeridian', { lat: -17, lng: 180 }],
])('any viewport around %s counts exactly the businesses inside it', async (_name, center) => {
  const positions = await fc.sample(generateCoordinates(center, 1 / 128, 40), { seed: 1, numRuns: 1200 });
  await createBusinesses(server, positions.slice(0, 800));
  await mergeMapCellChanges(server.context);
  await createBusinesses(server, positions.slice(800));
  const offset = fc.oneof(fc.integer({ min: 0, max: 50 }), fc.integer({ min: 10, max: 5000 })).map((n) => n / 128);

  await fc.assert(
    fc.asyncProperty(offset, offset, offset, offset, async (westOffset, southOffset, eastOffset, northOffset) => {
      const [west, east] = [wrapLng(center.lng - westOffset), wrapLng(center.lng + eastOffset)];
      const [south, north] = [center.lat - southOffset, Math.min(90, center.lat + northOffset)];
      const isInLngRange = (lng) => (west <= east ? lng >= west && lng <= east : lng >= west || lng <= east);
      const expected = positions.filter(({ lat, lng }) => lat >= south && lat <= north && isInLngRange(lng));

      const viewport = await getJson(server, '/businesses', { bbox: [west, south, east, north].join(',') });

      expect(countBusinesses(viewport)).toBe(expected.length);
    }),
    { seed: 1, numRuns: 60 },
  );
});

test('a filtered world viewport that exceeds the statement timeout answers 422', async () => {
  await server.database.transaction(async (transaction) => {
    await transaction.raw('lock table businesses');

    const request = getViewport(server.guestClient, WORLD_BOX, { openNow: true });

    await expect(request).rejects.toMatchObject({ status: 422, code: 'query_too_broad' });
  });
});

test('a filtered world viewport needs no connection of the pool that payments use', async () => {
  const { DATABASE_POOL_SIZE } = server.context.config;
  const transactions = await Promise.all(
    Array.from({ length: DATABASE_POOL_SIZE }, () => server.database.transaction()),
  );
  onTestFinished(() => Promise.all(transactions.map((transaction) => transaction.rollback())));

  expect(await getViewport(server.guestClient, WORLD_BOX, { openNow: true })).toEqual({ pins: [], clusters: [] });
});

test('a filtered viewport across the antimeridian counts the businesses on both sides', async () => {
  await createBusinessesAtOneAddress(301, { lat: -18, lng: 178.4, cuisines: ['malay'] });
  await createBusinessesAtOneAddress(2, { lat: -18, lng: -179.5, cuisines: ['malay'] });
  const box = { west: 177, south: -20, east: -179, north: -16 };

  expect(countBusinesses(await getViewport(server.guestClient, box, { cuisine: 'malay' }))).toBe(303);
});

test.each(['', '1,2,3', '0,60,1,50', '-200,0,0,1', 'a,b,c,d'])('bbox=%s answers 400', async (bbox) => {
  await expect(getJson(server, '/businesses', { bbox })).rejects.toMatchObject({ status: 400 });
});

test.each([
  ['London', LONDON],
  ['the antimeridian', { lat: -17, lng: 180 }],
  ['the North Pole', { lat: 89.5, lng: 0 }],
])('nearby around %s equals brute-force haversine across pages', async (_name, center) => {
  const positions = await fc.sample(generateCoordinates(center, 0.05, 5), { seed: 1, numRuns: 150 });
  const businesses = await createBusinesses(server, positions);
  const originArbitrary = generateCoordinates(center, 0.001_37, 150);

  await fc.assert(
    fc.asyncProperty(originArbitrary, fc.integer({ min: 1, max: 50 }), async (origin, radiusKm) => {
      const expected = businesses
        .filter((business) => getDistanceMeters(origin, business) <= radiusKm * 1000)
        .toSorted((first, second) => getDistanceMeters(origin, first) - getDistanceMeters(origin, second));
      const listDistances = (items) => items.map((item) => expect.closeTo(getDistanceMeters(origin, item), 6));

      const items = await listAllItems(server, '/businesses/nearby', { ...origin, radiusKm });

      expect(getIds(items).toSorted()).toEqual(getIds(expected).toSorted());
      expect(items.map((item) => getDistanceMeters(origin, item))).toEqual(listDistances(expected));
    }),
    { seed: 1, numRuns: 15 },
  );
});

test('nearby pages hold each of 52 businesses at one address once', async () => {
  const businesses = await createBusinessesAtOneAddress(52, getPositionAtDistance(300));

  const items = await listAllItems(server, '/businesses/nearby', LONDON);

  expect(getIds(items)).toEqual(getIds(businesses).toSorted());
});

test('the radius of nearby is 10 km by default', async () => {
  const [inside] = await createBusinesses(server, [getPositionAtDistance(9990), getPositionAtDistance(10_010)]);

  expect(getIds(await listAllItems(server, '/businesses/nearby', LONDON))).toEqual([inside.id]);
});

test.each([{ radiusKm: 0.5 }, { radiusKm: 51 }, { lat: 91 }, { lng: '' }, { category: 'bar' }, { cursor: 'abc' }])(
  'nearby with %o answers 400',
  async (query) => {
    await expect(getJson(server, '/businesses/nearby', { ...LONDON, ...query })).rejects.toMatchObject({ status: 400 });
  },
);
