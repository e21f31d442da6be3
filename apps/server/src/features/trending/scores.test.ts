import { DAY_MS } from '@halal/domain/time';
import { beforeEach, expect, test } from 'vitest';
import { createBusiness } from '../../../../../test/factories/businesses.ts';
import { setUpTestServer } from '../../../../../test/harness/vitest-server.ts';
import { recordTrendEvent, withdrawTrendEvent } from './events.ts';
import { recomputeTrendScores } from './scores.ts';

const server = await setUpTestServer();

beforeEach(() => server.clock.setTime('2027-01-13T12:00Z'));

async function createEvent(kind) {
  const business = await createBusiness(server);
  const member = await server.createMember();
  return { business, userId: member.id, kind, referenceId: 'reference', occurredAt: server.clock.now() };
}

async function computeScore(business) {
  await recomputeTrendScores(server.context);
  const row = await server.database('trend_scores').where({ business_id: business.id }).first();
  return row?.score ?? 0;
}

test.each([
  ['visit', 0, 3],
  ['payment', 0, 5],
  ['reaction', 0, 1],
  ['favorite', 0, 2],
  ['payment', 3, 2.5],
  ['payment', 1.5, 5 * Math.SQRT1_2],
  ['payment', 6.9, 5 * 0.5 ** 2.3],
  ['payment', 7.1, 0],
])('a %s aged %f days scores %f', async (kind, ageDays, expectedScore) => {
  const event = await createEvent(kind);
  await recordTrendEvent(server.database, event);

  server.clock.advanceTime(ageDays * DAY_MS);

  expect(await computeScore(event.business)).toBeCloseTo(expectedScore, 3);
});

test('the events of a business add up', async () => {
  const event = await createEvent('visit');

  await recordTrendEvent(server.database, event);
  await recordTrendEvent(server.database, { ...event, kind: 'payment' });

  expect(await computeScore(event.business)).toBeCloseTo(8, 3);
});

test('an event that is recorded twice counts once', async () => {
  const event = await createEvent('visit');

  await recordTrendEvent(server.database, event);
  await recordTrendEvent(server.database, event);

  expect(await computeScore(event.business)).toBeCloseTo(3, 3);
});

test('a withdrawn event loses its earlier score', async () => {
  const event = await createEvent('favorite');
  await recordTrendEvent(server.database, event);
  await recomputeTrendScores(server.context);

  await withdrawTrendEvent(server.database, event);

  expect(await computeScore(event.business)).toBe(0);
});

test.each([
  [3, 1],
  [8, 0],
])('a favorite that is set again after %i days scores %i, from when it was first set', async (dayCount, score) => {
  const event = await createEvent('favorite');
  await recordTrendEvent(server.database, event);
  await withdrawTrendEvent(server.database, event);
  server.clock.advanceTime(dayCount * DAY_MS);
  await recomputeTrendScores(server.context);

  await recordTrendEvent(server.database, { ...event, occurredAt: server.clock.now() });

  expect(await computeScore(event.business)).toBeCloseTo(score, 3);
});

test('a refunded payment stays withdrawn when it is recorded again', async () => {
  const event = await createEvent('payment');
  await recordTrendEvent(server.database, event);
  await withdrawTrendEvent(server.database, event);

  await recordTrendEvent(server.database, event);

  expect(await computeScore(event.business)).toBe(0);
});

test("an owner's event at their own business is not recorded", async () => {
  const event = await createEvent('visit');

  await recordTrendEvent(server.database, { ...event, business: { ...event.business, owner_id: event.userId } });

  expect(await server.database('trend_events')).toEqual([]);
});

test('an event stops counting when its user becomes the owner', async () => {
  const event = await createEvent('visit');
  await recordTrendEvent(server.database, event);

  await server.database('businesses').update({ owner_id: event.userId });

  expect(await computeScore(event.business)).toBe(0);
});

test('concurrent runs leave one score', async () => {
  await recordTrendEvent(server.database, await createEvent('visit'));

  await Promise.all([recomputeTrendScores(server.context), recomputeTrendScores(server.context)]);

  expect(await server.database('trend_scores')).toHaveLength(1);
});
