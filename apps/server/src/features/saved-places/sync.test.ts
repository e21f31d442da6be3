import { randomUUID } from 'node:crypto';
import { getSavedPlacesDelta, listSavedPlaces, syncSavedPlaces } from '@halal/contracts/saved-places';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@halal/domain/time';
import { beforeEach, describe, expect, test } from 'vitest';
import { createBusiness } from '../../../../../test/factories/businesses.ts';
import { createNumberedBusinesses, sendChanges } from '../../../../../test/factories/saved-places.ts';
import { setUpTestServer } from '../../../../../test/harness/vitest-server.ts';

const NOW = '2027-01-13T12:00:00.000Z';
const server = await setUpTestServer();
let member;
let businessId;

beforeEach(async () => {
  server.clock.setTime(NOW);
  member = await server.createMember();
  businessId = (await createBusiness(server)).id;
});

const getTimeAgo = (durationMs) => new Date(server.clock.now().getTime() - durationMs).toISOString();
const listItems = async () => (await listSavedPlaces(member.client)).items;
const suspendBusiness = () => server.database('businesses').where({ id: businessId }).update({ status: 'suspended' });

describe('merge', () => {
  test('a favorite is listed with its business summary', async () => {
    await sendChanges(server, member, [{ businessId, favorite: true }]);

    expect(await listItems()).toMatchObject([
      { businessId, favorite: true, reacted: false, visitedAt: null, business: { name: 'Olive Grill' } },
    ]);
  });

  test('a favorite from a clock in 2099 loses to an unfavorite 10 minutes later', async () => {
    const deviceTime = '2099-01-01T00:00:00Z';
    await sendChanges(server, member, [{ businessId, favorite: true, updatedAt: deviceTime }], { deviceTime });
    server.clock.advanceTime(10 * MINUTE_MS);

    await sendChanges(server, member, [{ businessId, favorite: false }]);

    expect(await listItems()).toEqual([]);
  });

  test('an offline favorite and an offline reaction to one business both survive', async () => {
    await sendChanges(server, member, [{ businessId, reacted: true, updatedAt: getTimeAgo(HOUR_MS) }]);
    await sendChanges(server, member, [{ businessId, favorite: true, updatedAt: getTimeAgo(2 * HOUR_MS) }]);

    expect(await listItems()).toMatchObject([{ favorite: true, reacted: true }]);
  });

  test('an older favorite that arrives after a newer unfavorite loses', async () => {
    await sendChanges(server, member, [{ businessId, favorite: false }]);

    await sendChanges(server, member, [{ businessId, favorite: true, updatedAt: getTimeAgo(HOUR_MS) }]);

    expect(await listItems()).toEqual([]);
  });

  test('a change from a clock that is a day behind counts at server time', async () => {
    const deviceTime = getTimeAgo(DAY_MS);

    await sendChanges(server, member, [{ businessId, favorite: true, updatedAt: deviceTime }], { deviceTime });

    expect(await listItems()).toMatchObject([{ favoriteUpdatedAt: NOW }]);
  });

  test('times after deviceTime are stored as the present', async () => {
    const futureTime = '2099-01-01T00:00:00Z';

    await sendChanges(server, member, [{ businessId, favorite: true, updatedAt: futureTime, visitedAt: futureTime }]);

    expect(await listItems()).toMatchObject([{ favoriteUpdatedAt: NOW, visitedAt: NOW }]);
  });

  test('a corrected time before 1970 is stored as 1970', async () => {
    const change = { businessId, favorite: true, updatedAt: '0001-01-01T00:00:00Z' };

    await sendChanges(server, member, [change], { deviceTime: '9999-01-01T00:00:00Z' });

    expect(await listItems()).toMatchObject([{ favoriteUpdatedAt: '1970-01-01T00:00:00.000Z' }]);
  });

  test("a device's second change wins although latency dated its first one later", async () => {
    const deviceId = randomUUID();
    server.clock.advanceTime(5 * SECOND_MS);
    await sendChanges(server, member, [{ businessId, favorite: true, updatedAt: NOW }], { deviceId, deviceTime: NOW });

    const secondChange = { businessId, favorite: false, updatedAt: getTimeAgo(4 * SECOND_MS) };
    await sendChanges(server, member, [secondChange], { deviceId });

    expect(await listItems()).toEqual([]);
  });
});

describe('replay', () => {
  test('a delayed replay does not overtake a later change', async () => {
    const body = { deviceTime: NOW, changes: [{ businessId, favorite: true, updatedAt: NOW }] };
    await syncSavedPlaces(member.client, body);
    server.clock.advanceTime(MINUTE_MS);
    await sendChanges(server, member, [{ businessId, favorite: false }]);
    server.clock.advanceTime(MINUTE_MS);

    await syncSavedPlaces(member.client, body);

    expect(await listItems()).toEqual([]);
  });

  test('a visit replayed with a clock offset of two days counts once', async () => {
    const body = { deviceTime: NOW, changes: [{ businessId, visitedAt: NOW, updatedAt: NOW }] };
    await syncSavedPlaces(member.client, body);
    server.clock.advanceTime(2 * DAY_MS);

    const result = await syncSavedPlaces(member.client, body);

    expect(result).toMatchObject({ pointsAwarded: 0, items: [{ visitCount: 1, visitedAt: NOW }] });
  });

  test('a replay repeats the rejection', async () => {
    const change = { businessId, visitedAt: getTimeAgo(8 * DAY_MS) };
    await sendChanges(server, member, [change]);

    const { rejections } = await sendChanges(server, member, [change]);

    expect(rejections).toEqual([{ index: 0, businessId, code: 'visit_too_old' }]);
  });
});

describe('rejections', () => {
  test('an unknown business is rejected without stopping the other changes', async () => {
    const unknownId = randomUUID();

    const { rejections } = await sendChanges(server, member, [
      { businessId: unknownId, favorite: true },
      { businessId, favorite: true },
    ]);

    expect(rejections).toEqual([{ index: 0, businessId: unknownId, code: 'business_not_found' }]);
    expect(await listItems()).toMatchObject([{ businessId }]);
  });

  test('a pending business is not revealed', async () => {
    const pendingBusiness = await createBusiness(server, { status: 'pending' });

    const result = await sendChanges(server, member, [{ businessId: pendingBusiness.id, favorite: true }]);

    expect(result).toMatchObject({ items: [], rejections: [{ code: 'business_not_found' }] });
  });

  test('a suspended business cannot be added', async () => {
    await suspendBusiness();

    const { rejections } = await sendChanges(server, member, [{ businessId, favorite: true }]);

    expect(rejections).toMatchObject([{ code: 'business_unavailable' }]);
  });

  test('a suspended business can be removed', async () => {
    await sendChanges(server, member, [{ businessId, favorite: true }]);
    await suspendBusiness();

    await sendChanges(server, member, [{ businessId, favorite: false }]);

    expect(await listItems()).toEqual([]);
  });

  test('a batch of 501 changes answers 400 and names the limit', async () => {
    const changes = Array.from({ length: 501 }, () => ({ businessId, favorite: true }));

    await expect(sendChanges(server, member, changes)).rejects.toMatchObject({
      status: 400,
      message: expect.stringContaining('at most 500'),
    });
  });

  test('a guest gets 401', async () => {
    await expect(sendChanges(server, { client: server.guestClient }, [])).rejects.toMatchObject({ status: 401 });
  });
});

describe('trending', () => {
  test('a favorite, a reaction and a visit each record a trend event', async () => {
    await sendChanges(server, member, [{ businessId, favorite: true, reacted: true, visitedAt: NOW }]);

    const kinds = await server.database('trend_events').orderBy('kind').pluck('kind');
    expect(kinds).toEqual(['favorite', 'reaction', 'visit']);
  });

  test('an unfavorite withdraws its trend event', async () => {
    await sendChanges(server, member, [{ businessId, favorite: true }]);

    await sendChanges(server, member, [{ businessId, favorite: false }]);

    expect(await server.database('trend_events')).toMatchObject([{ is_withdrawn: true }]);
  });
});

describe('reads', () => {
  async function createFavorites(favoriteCount) {
    const businesses = await createNumberedBusinesses(server, favoriteCount);
    const changes = businesses.map(({ id }) => ({ businessId: id, favorite: true }));
    await sendChanges(server, member, changes);
  }

  test("another user's places are not listed", async () => {
    await sendChanges(server, await server.createMember(), [{ businessId, favorite: true }]);

    expect(await listItems()).toEqual([]);
    expect((await getSavedPlacesDelta(member.client, 0)).items).toEqual([]);
  });

  test('paging returns each place once', async () => {
    await createFavorites(25);

    const firstPage = await listSavedPlaces(member.client);
    const lastPage = await listSavedPlaces(member.client, { cursor: firstPage.nextCursor });

    expect(new Set([...firstPage.items, ...lastPage.items].map((item) => item.businessId)).size).toBe(25);
    expect(lastPage.nextCursor).toBeNull();
  });

  test('the delta holds only what changed after sinceVersion, removals included', async () => {
    await createFavorites(3);
    await sendChanges(server, member, [{ businessId, favorite: true }]);
    const { version } = await getSavedPlacesDelta(member.client, 0);
    await sendChanges(server, member, [{ businessId, favorite: false }]);

    const delta = await getSavedPlacesDelta(member.client, version);

    expect(delta.items).toMatchObject([{ businessId, favorite: false }]);
  });

  test('a delta of more than 200 entries continues on a second page', async () => {
    await createFavorites(201);

    const firstPage = await getSavedPlacesDelta(member.client, 0);
    const lastPage = await getSavedPlacesDelta(member.client, firstPage.version);

    expect([firstPage.hasMore, lastPage.hasMore, lastPage.items.length]).toEqual([true, false, 1]);
  });

  test('a saved business that is suspended stays, marked unavailable', async () => {
    await sendChanges(server, member, [{ businessId, favorite: true }]);
    const { version } = await getSavedPlacesDelta(member.client, 0);

    await suspendBusiness();

    expect(await listItems()).toMatchObject([{ business: { isAvailable: false } }]);
    expect((await getSavedPlacesDelta(member.client, version)).unavailableBusinessIds).toEqual([businessId]);
  });
});
