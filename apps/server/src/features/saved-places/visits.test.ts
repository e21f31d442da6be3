import { getCurrentUser } from '@halal/contracts/auth';
import { getRewards, listPointsEntries } from '@halal/contracts/rewards';
import { DAY_MS, HOUR_MS } from '@halal/domain/time';
import { beforeEach, expect, test } from 'vitest';
import { createBusiness } from '../../../../../test/factories/businesses.ts';
import { createNumberedBusinesses, sendVisit } from '../../../../../test/factories/saved-places.ts';
import { setUpTestServer } from '../../../../../test/harness/vitest-server.ts';

const WEDNESDAY_NOON = '2027-01-13T12:00:00.000Z';
const SINGAPORE = { lat: 1.3, lng: 103.85 };
const server = await setUpTestServer();
let member;

beforeEach(async () => {
  server.clock.setTime(WEDNESDAY_NOON);
  member = await server.createMember();
});

const getTimeAgo = (durationMs) => new Date(Date.parse(WEDNESDAY_NOON) - durationMs).toISOString();
const getPointsBalance = async () => (await getCurrentUser(member.client)).pointsBalance;
const getBadgeProgress = async (key) =>
  (await getRewards(member.client)).badges.find((badge) => badge.key === key).progress;

test('a visit writes a ledger entry of 5 points that names the business', async () => {
  const { pointsAwarded } = await sendVisit(server, member, await createBusiness(server));

  expect(pointsAwarded).toBe(5);
  expect((await listPointsEntries(member.client)).items).toMatchObject([
    { delta: 5, reason: 'visit', description: 'Olive Grill' },
  ]);
});

test('twenty concurrent visits to different businesses award exactly 15 points', async () => {
  const businesses = await createNumberedBusinesses(server, 20);

  await Promise.all(businesses.map((business) => sendVisit(server, member, business)));

  expect(await getPointsBalance()).toBe(15);
  expect(await server.database('visits')).toHaveLength(20);
});

test('twenty concurrent visits to one business record one visit', async () => {
  const business = await createBusiness(server);

  // Distinct times, so that none is recognized as a replay.
  await Promise.all(Array.from({ length: 20 }, (_, index) => sendVisit(server, member, business, getTimeAgo(index))));

  expect(await server.database('visits')).toHaveLength(1);
  expect(await getPointsBalance()).toBe(5);
});

test.each([
  { intervalMs: DAY_MS - 1, visitCount: 1 },
  { intervalMs: DAY_MS, visitCount: 2 },
])('two visits $intervalMs ms apart count as $visitCount', async ({ intervalMs, visitCount }) => {
  const business = await createBusiness(server);
  await sendVisit(server, member, business, getTimeAgo(intervalMs));

  const { items } = await sendVisit(server, member, business);

  expect(items).toMatchObject([{ visitCount }]);
});

test('a late-arriving visit within 24 hours before a recorded one does not count', async () => {
  const business = await createBusiness(server);
  await sendVisit(server, member, business);

  const result = await sendVisit(server, member, business, getTimeAgo(HOUR_MS));

  expect(result).toMatchObject({ items: [{ visitCount: 1 }], rejections: [] });
});

test('a late-arriving earlier visit leaves visitedAt at the latest one', async () => {
  const business = await createBusiness(server);
  await sendVisit(server, member, business);

  const { items } = await sendVisit(server, member, business, getTimeAgo(2 * DAY_MS));

  expect(items).toMatchObject([{ visitCount: 2, visitedAt: WEDNESDAY_NOON }]);
});

test.each([
  { ageMs: 7 * DAY_MS, rejections: [] },
  { ageMs: 7 * DAY_MS + 1, rejections: [{ code: 'visit_too_old' }] },
])('a visit $ageMs ms old has the rejections $rejections', async ({ ageMs, rejections }) => {
  const result = await sendVisit(server, member, await createBusiness(server), getTimeAgo(ageMs));

  expect(result.rejections).toMatchObject(rejections);
});

test("the daily points limit restarts at midnight in the business's time zone", async () => {
  const [lastBusiness, ...businesses] = await createNumberedBusinesses(server, 4, SINGAPORE);
  await Promise.all(businesses.map((business) => sendVisit(server, member, business)));
  server.clock.setTime('2027-01-13T16:00:00Z');

  await sendVisit(server, member, lastBusiness);

  expect(await getPointsBalance()).toBe(20);
});

test('an owner earns no points at their own business', async () => {
  const business = await createBusiness(server, { owner_id: member.id });

  const result = await sendVisit(server, member, business);

  expect(result).toMatchObject({ pointsAwarded: 0, items: [{ visitCount: 1 }] });
});

test('Culinary Explorer counts each restaurant once', async () => {
  const restaurant = await createBusiness(server);

  await sendVisit(server, member, restaurant, getTimeAgo(DAY_MS));
  await sendVisit(server, member, restaurant);

  expect(await getBadgeProgress('culinaryExplorer')).toBe(1);
});

test('Culinary Explorer ignores other categories', async () => {
  await sendVisit(server, member, await createBusiness(server, { category: 'cafe' }));

  expect(await getBadgeProgress('culinaryExplorer')).toBe(0);
});

test.each([
  { city: 'Singapore', position: SINGAPORE, progress: 1 },
  { city: 'London', position: {}, progress: 0 },
])('Friday 17:00 UTC in $city adds $progress to Weekend Warrior', async ({ position, progress }) => {
  await sendVisit(server, member, await createBusiness(server, position), '2027-01-08T17:00:00Z');

  expect(await getBadgeProgress('weekendWarrior')).toBe(progress);
});
